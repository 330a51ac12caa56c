from porchlight.notifications import selectors, serializers, services
from porchlight.sync.registry import Collection

NOTIFICATIONS = Collection(
    "notifications",
    serializers.NotificationSerializer,
    selectors.get_visible_notifications,
    filter_working_set=selectors.filter_recent_notifications,
    on_member_change=services.apply_member_change,
    purge_member=services.purge_notifications,
    before_commit=services.apply_record_changes,
)
NOTIFICATION_SETTINGS = Collection(
    "notification-settings",
    serializers.NotificationSettingsSerializer,
    selectors.get_visible_settings,
    on_member_change=services.create_default_settings,
    purge_member=services.purge_settings,
)

COLLECTIONS = [NOTIFICATIONS, NOTIFICATION_SETTINGS]
