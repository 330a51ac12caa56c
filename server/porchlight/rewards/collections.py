from porchlight.rewards import selectors, serializers, services
from porchlight.sync.registry import Collection

REWARDS = Collection("rewards", serializers.RewardSerializer, selectors.get_visible_rewards)
REDEMPTIONS = Collection(
    "redemptions",
    serializers.RedemptionSerializer,
    selectors.get_visible_redemptions,
    filter_working_set=selectors.filter_current_redemptions,
    on_member_change=services.cancel_ineligible_redemptions,
)
POINT_TRANSACTIONS = Collection(
    "point-transactions",
    serializers.PointTransactionSerializer,
    selectors.get_visible_transactions,
    filter_working_set=selectors.filter_recent_transactions,
)

COLLECTIONS = [REWARDS, REDEMPTIONS, POINT_TRANSACTIONS]
