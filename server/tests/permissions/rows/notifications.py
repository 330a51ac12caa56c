from porchlight.notifications.models import Notification, NotificationSettings
from tests.permissions.table import build_read_row, build_write_row


def find_notification(demo):
    return Notification.objects.filter(member=demo.parent).earliest("created_at")


def find_settings(demo):
    return NotificationSettings.objects.get(member=demo.child)


def mark_read(demo, client):
    return client.post(f"notifications/{find_notification(demo).id}/read")


def turn_off_chat(demo, client):
    return client.patch(f"notification-settings/{find_settings(demo).id}", {"chat_enabled": False})


ROWS = [
    build_read_row("notifications", "the parent's notification", {"parent"}, find_notification),
    build_write_row("notifications", "mark the parent's as read", {"parent"}, mark_read),
    build_read_row("notification-settings", "the child's settings", {"child"}, find_settings),
    build_write_row("notification-settings", "change the child's", {"child"}, turn_off_chat),
]
