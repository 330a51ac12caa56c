from celery import shared_task

from porchlight.billing.services import recheck_play_subscriptions, update_expired_tiers


@shared_task
def check_subscriptions() -> None:
    recheck_play_subscriptions()
    update_expired_tiers()
