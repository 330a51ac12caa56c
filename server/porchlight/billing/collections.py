from porchlight.billing.models import Subscription
from porchlight.billing.selectors import get_visible_subscriptions
from porchlight.billing.serializers import SubscriptionSerializer
from porchlight.sync.registry import Collection
from porchlight.sync.writes import FamilyWrite


def resend_after_family_change(write: FamilyWrite) -> None:
    """The audience is the family's owner, who may have changed."""
    if "families" in write.changed_ids:
        write.record_queryset(Subscription.objects.filter(family=write.family))


SUBSCRIPTIONS = Collection(
    "subscriptions",
    SubscriptionSerializer,
    get_visible_subscriptions,
    before_commit=resend_after_family_change,
)

COLLECTIONS = [SUBSCRIPTIONS]
