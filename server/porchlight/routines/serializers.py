from typing import Any
from uuid import UUID

from django.utils.translation import gettext as _
from rest_framework import serializers

from porchlight.core.date_fields import ClockTimeField, WeekdaysField
from porchlight.core.models import MAX_TITLE_LENGTH
from porchlight.families.models import HOUSEHOLD_ROLES, Member
from porchlight.routines.models import Routine, RoutineRun
from porchlight.sync.serializers import MemberIdField, RecordSerializer

MAX_STEP_COUNT = 20


class RoutineStepSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    title = serializers.CharField(max_length=MAX_TITLE_LENGTH)


class RoutineSerializer(RecordSerializer):
    assignee_id = MemberIdField(allow_null=True)
    weekdays = WeekdaysField(min_length=1)
    reminder_time = ClockTimeField(required=False, allow_null=True)
    steps = serializers.ListField(
        child=RoutineStepSerializer(), min_length=1, max_length=MAX_STEP_COUNT
    )

    class Meta:
        model = Routine
        fields = [
            "id",
            "name",
            "assignee_id",
            "weekdays",
            "steps",
            "points",
            "reminder_time",
            "created_at",
        ]

    def validate_assignee_id(self, member_id: UUID | None) -> UUID | None:
        """A removed member, whom a queued write may name, leaves the routine unassigned."""
        member = Member.objects.filter(id=member_id).first() if member_id else None
        if member is None or not member.is_active:
            return None
        if member.role not in HOUSEHOLD_ROLES:
            raise serializers.ValidationError(_("Routines are for children, parents and adults."))
        return member_id

    def validate_steps(self, steps: list[dict[str, Any]]) -> list[dict[str, str]]:
        # In a PATCH, DRF treats the fields of nested objects as optional too.
        titles_by_id = {step["id"]: step["title"] for step in steps if len(step) == 2}
        if len(titles_by_id) != len(steps):
            raise serializers.ValidationError(_("Each step needs a name, and can appear once."))
        return [{"id": str(step_id), "title": title} for step_id, title in titles_by_id.items()]


class RoutineRunSerializer(RecordSerializer):
    routine_id = serializers.UUIDField(read_only=True)

    class Meta:
        model = RoutineRun
        fields = [
            "id",
            "routine_id",
            "date",
            "completed_steps",
            "completed",
            "is_awarded",
            "streak",
        ]


class SetStepSerializer(serializers.Serializer):
    date = serializers.DateField(help_text="The family's date on which the user set the step.")
    step_id = serializers.UUIDField()
    checked = serializers.BooleanField()
    run_id = serializers.UUIDField(help_text="The id for the date's run, if there is none yet.")
