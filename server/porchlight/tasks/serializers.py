from uuid import UUID

from django.utils.translation import gettext_lazy as _
from rest_framework import serializers

from porchlight.core.date_fields import YearRangeValidator
from porchlight.families.models import Member
from porchlight.media.fields import MediaKeyField
from porchlight.sync.serializers import (
    MemberIdField,
    MemberIdsField,
    RecordIdField,
    RecordSerializer,
)
from porchlight.tasks.models import MAX_REASON_LENGTH, Task
from porchlight.tasks.selectors import get_visible_pets, is_assignable

# Narrower than validate_date_range: create_successor iterates from due_at under the family lock.
validate_due_year = YearRangeValidator(2000, 2100, _("Choose a due date between 2000 and 2100."))


def filter_assignable_ids(member_ids: list[UUID]) -> list[UUID]:
    """Drop removed members, whom a queued write may name, and refuse pets and observers."""
    members = Member.objects.in_bulk(member_ids)
    if any(member.is_active and not is_assignable(member) for member in members.values()):
        raise serializers.ValidationError(_("Pets and observers can’t be given tasks."))
    return [member_id for member_id in member_ids if members[member_id].is_active]


class TaskSerializer(RecordSerializer):
    assignee_id = MemberIdField(required=False, allow_null=True)
    subject_id = RecordIdField(get_visible_pets, required=False, allow_null=True)
    rotation_ids = MemberIdsField(required=False)
    created_by_id = serializers.UUIDField(read_only=True)

    class Meta:
        model = Task
        read_only_fields = [
            "available_on",
            "status",
            "completed_at",
            "photo_key",
            "send_back_reason",
            "awarded_points",
            "reopen_count",
        ]
        fields = [
            "id",
            "title",
            "notes",
            "assignee_id",
            "subject_id",
            "due_at",
            "has_due_time",
            "points",
            "requires_photo",
            "repeat",
            "rotation_ids",
            "created_by_id",
            "created_at",
            *read_only_fields,
        ]
        extra_kwargs = {"due_at": {"validators": [validate_due_year]}}

    def validate_assignee_id(self, member_id: UUID | None) -> UUID | None:
        return member_id if member_id and filter_assignable_ids([member_id]) else None

    def validate_rotation_ids(self, member_ids: list[UUID]) -> list[UUID]:
        return filter_assignable_ids(member_ids)


class CompleteTaskSerializer(serializers.Serializer):
    photo_key = MediaKeyField()
    completed_at = serializers.DateTimeField(
        required=False, help_text="When the user completed the task. Defaults to now."
    )


class SendBackSerializer(serializers.Serializer):
    reason = serializers.CharField(max_length=MAX_REASON_LENGTH)


class TaskFilterSerializer(serializers.Serializer):
    assignee_id = serializers.UUIDField(required=False)
    completed_before = serializers.DateTimeField(required=False, source="completed_at__lt")
