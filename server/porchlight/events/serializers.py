from datetime import timedelta
from typing import Any

from django.utils.translation import gettext as _
from rest_framework import serializers

from porchlight.core.date_fields import CalendarDateField, WeekdaysField, validate_date_range
from porchlight.events.models import (
    LAST_WEEK_OF_MONTH,
    MAX_DURATION_DAYS,
    MAX_EXCLUDED_DATE_COUNT,
    MAX_RECURRENCE_INTERVAL,
    MAX_REMINDER_MINUTES,
    Event,
    Recurrence,
    Scope,
)
from porchlight.sync.serializers import MemberIdsField, RecordSerializer

DATE_FIELDS = ("start_date", "end_date")
INSTANT_FIELDS = ("start_at", "end_at")


def validate_span(event: Event) -> None:
    start_name, end_name = DATE_FIELDS if event.all_day else INSTANT_FIELDS
    for name in (start_name, end_name):
        if getattr(event, name) is None:
            raise serializers.ValidationError({name: _("Choose when the event starts and ends.")})
    duration = getattr(event, end_name) - getattr(event, start_name)
    if duration < timedelta(0):
        raise serializers.ValidationError({end_name: _("The end can’t be before the start.")})
    if duration > timedelta(days=MAX_DURATION_DAYS):
        raise serializers.ValidationError({end_name: _("An event can last up to a year.")})


def validate_recurrence_end(event: Event) -> None:
    end_date = event.recurrence_end_date
    if event.recurrence != Recurrence.NONE and end_date and end_date < event.first_date:
        raise serializers.ValidationError(
            {"recurrence_end_date": _("The last repeat can’t be before the start.")}
        )


class EventSerializer(RecordSerializer):
    assignee_ids = MemberIdsField(required=False)
    recurrence_weekdays = WeekdaysField(required=False)
    recurrence_week_of_month = serializers.ChoiceField(
        [1, 2, 3, 4, LAST_WEEK_OF_MONTH], allow_null=True, required=False
    )
    excluded_dates = serializers.ListField(
        child=CalendarDateField(),
        max_length=MAX_EXCLUDED_DATE_COUNT,
        required=False,
    )
    series_id = serializers.UUIDField(read_only=True, allow_null=True)
    created_by_id = serializers.UUIDField(read_only=True)

    class Meta:
        model = Event
        fields = [
            "id",
            "title",
            "location",
            "notes",
            "category",
            "assignee_ids",
            "reminder_minutes",
            "all_day",
            "start_at",
            "end_at",
            "time_zone",
            "start_date",
            "end_date",
            "recurrence",
            "recurrence_interval",
            "recurrence_weekdays",
            "recurrence_week_of_month",
            "recurrence_day_of_month",
            "recurrence_end_date",
            "excluded_dates",
            "series_id",
            "original_date",
            "created_by_id",
        ]
        read_only_fields = ["original_date"]
        extra_kwargs = {
            "reminder_minutes": {"max_value": MAX_REMINDER_MINUTES},
            "start_at": {"validators": [validate_date_range]},
            "end_at": {"validators": [validate_date_range]},
            "time_zone": {"required": False, "help_text": "Defaults to the family's zone."},
            "start_date": {"validators": [validate_date_range]},
            "end_date": {"validators": [validate_date_range]},
            "recurrence_interval": {"min_value": 1, "max_value": MAX_RECURRENCE_INTERVAL},
            "recurrence_day_of_month": {"min_value": 1, "max_value": 31},
            "recurrence_end_date": {"validators": [validate_date_range]},
        }

    def validate_recurrence_week_of_month(self, week_of_month: int | str | None) -> int | None:
        # ChoiceField passes an empty string through.
        return int(week_of_month) if week_of_month else None

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        """Check the event as it will be stored, and clear the fields of the other kind of span."""
        if self.instance is None:
            attrs.setdefault("time_zone", self.context["member"].family.time_zone)
        event = Event()
        for name in EventSerializer.Meta.fields:
            setattr(event, name, attrs.get(name, getattr(self.instance or event, name)))
        for name in INSTANT_FIELDS if event.all_day else DATE_FIELDS:
            attrs[name] = None
            setattr(event, name, None)
        validate_span(event)
        validate_recurrence_end(event)
        return attrs


class DeleteOccurrencesSerializer(serializers.Serializer):
    occurrence_date = CalendarDateField()
    scope = serializers.ChoiceField(Scope.choices)


class EditOccurrencesSerializer(DeleteOccurrencesSerializer, EventSerializer):
    """The occurrences to replace, and the new event that replaces them."""

    class Meta(EventSerializer.Meta):
        fields = [*EventSerializer.Meta.fields, "occurrence_date", "scope"]


class EventFilterSerializer(serializers.Serializer):
    from_date = serializers.DateField(source="span_end__gte", required=False)
    to_date = serializers.DateField(source="span_start__lte", required=False)
