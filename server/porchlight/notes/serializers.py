from rest_framework import serializers

from porchlight.media.fields import MediaKeysField
from porchlight.notes.models import Note
from porchlight.sync.serializers import MemberIdsField, RecordSerializer


class NoteSerializer(RecordSerializer):
    author_id = serializers.UUIDField(read_only=True)
    attachment_keys = MediaKeysField()
    visible_to_ids = MemberIdsField(required=False)

    class Meta:
        model = Note
        fields = [
            "id",
            "author_id",
            "title",
            "body",
            "attachment_keys",
            "is_family_visible",
            "visible_to_ids",
            "is_pinned",
            "edited_at",
        ]
        read_only_fields = ["edited_at"]
