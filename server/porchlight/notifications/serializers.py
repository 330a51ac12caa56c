from rest_framework import serializers

from porchlight.notifications.models import (
    MAX_DEVICE_TOKEN_LENGTH,
    DevicePlatform,
    Notification,
    NotificationCategory,
    NotificationSettings,
)
from porchlight.sync.serializers import RecordSerializer


class NotificationSerializer(RecordSerializer):
    member_id = serializers.UUIDField(read_only=True)
    actor_id = serializers.UUIDField(read_only=True, allow_null=True)
    params = serializers.DictField(read_only=True)

    class Meta:
        model = Notification
        fields = [
            "id",
            "member_id",
            "actor_id",
            "category",
            "type",
            "params",
            "ref_id",
            "read_at",
            "created_at",
        ]


class NotificationFilterSerializer(serializers.Serializer):
    created_before = serializers.DateTimeField(source="created_at__lt", required=False)


class NotificationSettingsSerializer(RecordSerializer):
    class Meta:
        model = NotificationSettings
        fields = ["id", *(f"{category}_enabled" for category in NotificationCategory)]


class MarkAllReadSerializer(serializers.Serializer):
    created_until = serializers.DateTimeField(
        help_text="created_at of the newest notification that the user saw."
    )


class DeviceSerializer(serializers.Serializer):
    platform = serializers.ChoiceField(DevicePlatform.choices)
    # An APNs token becomes a URL segment, so it is limited to the characters that tokens use.
    token = serializers.RegexField(r"^[A-Za-z0-9_:-]+$", max_length=MAX_DEVICE_TOKEN_LENGTH)
