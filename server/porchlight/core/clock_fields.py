"""Serializer fields for wall-clock times and calendar dates."""

from datetime import date, time
from typing import Any

from django.utils.translation import gettext as _
from rest_framework import serializers

MIN_YEAR = 1900
MAX_YEAR = 2100


class ClockTimeField(serializers.TimeField):
    """Accepts HH:mm or HH:mm:ss, and drops the seconds."""

    def to_internal_value(self, value: Any) -> time:
        parsed = super().to_internal_value(value)
        return time(parsed.hour, parsed.minute)


class CalendarDateField(serializers.DateField):
    def to_internal_value(self, value: Any) -> date:
        parsed = super().to_internal_value(value)
        if not MIN_YEAR <= parsed.year <= MAX_YEAR:
            raise serializers.ValidationError(_("Choose a date between 1900 and 2100."))
        return parsed
