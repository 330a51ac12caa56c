from celery import shared_task

from porchlight.analytics.services import delete_old_events


@shared_task
def delete_expired_events() -> None:
    delete_old_events()
