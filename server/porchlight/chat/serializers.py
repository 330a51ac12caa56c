from typing import Any

from django.utils.translation import gettext as _
from rest_framework import serializers

from porchlight.chat.models import DirectMessagePermission, Message, Thread, ThreadMember
from porchlight.chat.selectors import get_visible_threads
from porchlight.media.fields import MediaKeyField
from porchlight.sync.serializers import RecordIdField, RecordSerializer

MAX_SEQUENCE = 2**31 - 1


class ThreadSerializer(RecordSerializer):
    class Meta:
        model = Thread
        fields = ["id", "is_family", "member_ids", "is_writable", "last_sequence"]


class ThreadMemberSerializer(RecordSerializer):
    thread_id = serializers.UUIDField(read_only=True)
    member_id = serializers.UUIDField(read_only=True)

    class Meta:
        model = ThreadMember
        fields = ["id", "thread_id", "member_id", "joined_sequence", "read_sequence"]


class MessageSerializer(RecordSerializer):
    thread_id = RecordIdField(get_visible_threads)
    sender_id = serializers.UUIDField(read_only=True)
    image_key = MediaKeyField()

    class Meta:
        model = Message
        fields = ["id", "thread_id", "sender_id", "sequence", "text", "image_key", "sent_at"]
        read_only_fields = ["sequence", "sent_at"]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if not attrs.get("text") and not attrs.get("image_key"):
            raise serializers.ValidationError({"text": _("Write a message or add a photo.")})
        return attrs


class DirectMessagePermissionSerializer(RecordSerializer):
    class Meta:
        model = DirectMessagePermission
        fields = ["id", "member_ids", "is_allowed"]
        read_only_fields = ["member_ids"]


class ThreadReferenceSerializer(serializers.Serializer):
    """A hidden thread answers 404 and no field error, so the app can drop the request silently."""

    thread_id = serializers.UUIDField()


class ReadPositionSerializer(ThreadReferenceSerializer):
    sequence = serializers.IntegerField(
        min_value=0, max_value=MAX_SEQUENCE, help_text="The newest message that the member saw."
    )


class MessageFilterSerializer(serializers.Serializer):
    thread_id = serializers.UUIDField(required=False)
    before_sequence = serializers.IntegerField(
        source="sequence__lt", required=False, min_value=0, max_value=MAX_SEQUENCE
    )
