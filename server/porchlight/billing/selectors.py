from datetime import timedelta
from uuid import UUID

from django.db.models import Q, QuerySet
from django.utils import timezone

from porchlight.billing.models import ENTITLED_STATUSES, Store, Subscription, SubscriptionStatus
from porchlight.families.models import Member, Tier

RECHECK_INTERVAL = timedelta(days=1)
# Longer than the hour between two runs of the job.
RECHECK_LEAD_TIME = timedelta(hours=2)
# Longer than Google's longest pause or account hold.
MAX_HOLD_DURATION = timedelta(days=120)


def get_visible_subscriptions(member: Member) -> QuerySet[Subscription]:
    if not member.is_owner:
        return Subscription.objects.none()
    return Subscription.objects.filter(family_id=member.family_id)


def find_best_subscription(family_id: UUID) -> Subscription | None:
    """Of the subscriptions in force: the highest tier, and then the latest end."""
    now = timezone.now()
    subscriptions = Subscription.objects.filter(family_id=family_id, status__in=ENTITLED_STATUSES)
    return max(
        (subscription for subscription in subscriptions if subscription.access_ends_at > now),
        key=lambda subscription: (
            Tier.values.index(subscription.tier),
            subscription.access_ends_at,
        ),
        default=None,
    )


def get_play_subscriptions_due_for_check() -> QuerySet[Subscription]:
    now = timezone.now()
    return Subscription.objects.filter(
        Q(reported_at__lte=now - RECHECK_INTERVAL) | Q(expires_at__lte=now + RECHECK_LEAD_TIME),
        store=Store.PLAY_STORE,
        expires_at__gt=now - MAX_HOLD_DURATION,
    ).exclude(status=SubscriptionStatus.ENDED)
