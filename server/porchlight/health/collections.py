from porchlight.health import selectors, serializers, services
from porchlight.sync.registry import Collection

HEALTH_ITEMS = Collection(
    "health-items",
    serializers.HealthItemSerializer,
    selectors.get_visible_health_items,
    on_member_change=services.withdraw_removed_member_records,
    purge_member=services.purge_health_records,
)
DOSE_LOGS = Collection(
    "dose-logs",
    serializers.DoseLogSerializer,
    selectors.get_visible_dose_logs,
    filter_working_set=selectors.filter_recent_dose_logs,
)

COLLECTIONS = [HEALTH_ITEMS, DOSE_LOGS]
