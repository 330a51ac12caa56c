from datetime import date, timedelta
from typing import Any

from django.utils.translation import gettext as _
from rest_framework import serializers

from porchlight.core.date_fields import CalendarDateField, ClockTimeField, WeekdaysField
from porchlight.health.models import DoseLog, HealthItem, HealthItemType
from porchlight.health.selectors import get_visible_medications
from porchlight.sync.serializers import MemberIdField, RecordIdField, RecordSerializer

MAX_SCHEDULE_TIME_COUNT = 12
MAX_REMINDER_MINUTES = 7 * 24 * 60


class HealthItemSerializer(RecordSerializer):
    member_id = MemberIdField()
    date = CalendarDateField(required=False, allow_null=True)
    end_date = CalendarDateField(required=False, allow_null=True)
    schedule_times = serializers.ListField(
        child=ClockTimeField(), max_length=MAX_SCHEDULE_TIME_COUNT, required=False
    )
    weekdays = WeekdaysField(
        min_length=1,
        required=False,
        help_text="ISO weekdays: 1 is Monday and 7 is Sunday.",
    )
    time = ClockTimeField(required=False, allow_null=True)
    reminder_minutes = serializers.IntegerField(
        min_value=0, max_value=MAX_REMINDER_MINUTES, required=False, allow_null=True
    )

    create_only_fields = ("member_id", "type")

    class Meta:
        model = HealthItem
        fields = [
            "id",
            "member_id",
            "type",
            "name",
            "details",
            "date",
            "end_date",
            "schedule_times",
            "weekdays",
            "time",
            "reminder_minutes",
            "created_at",
        ]

    def validate_schedule_times(self, schedule_times: list[Any]) -> list[Any]:
        return sorted(set(schedule_times))

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        item_type, start_date, end_date = (
            attrs.get(name, getattr(self.instance, name, None))
            for name in ("type", "date", "end_date")
        )
        if item_type == HealthItemType.APPOINTMENT and start_date is None:
            raise serializers.ValidationError({"date": _("An appointment needs a date.")})
        if start_date and end_date and end_date < start_date:
            message = _("The last day can’t be before the first day.")
            raise serializers.ValidationError({"end_date": message})
        return attrs


class DoseLogSerializer(RecordSerializer):
    """scheduled_time need not be in the schedule: a queued mark may predate an edit."""

    health_item_id = RecordIdField(get_visible_medications)
    scheduled_date = CalendarDateField()
    scheduled_time = ClockTimeField()
    marked_by_id = serializers.UUIDField(read_only=True)

    class Meta:
        model = DoseLog
        fields = [
            "id",
            "health_item_id",
            "scheduled_date",
            "scheduled_time",
            "scheduled_at",
            "taken_at",
            "marked_by_id",
        ]
        read_only_fields = ["scheduled_at"]

    def validate_scheduled_date(self, scheduled_date: date) -> date:
        # Tomorrow is allowed for a dose just after midnight that is given a little early.
        if scheduled_date > self.context["member"].family.get_today() + timedelta(days=1):
            raise serializers.ValidationError(_("This dose isn’t due yet."))
        return scheduled_date


class DoseLogFilterSerializer(serializers.Serializer):
    health_item_id = serializers.UUIDField(required=False)
    before = CalendarDateField(required=False, source="scheduled_date__lt")
