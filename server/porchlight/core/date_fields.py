"""Serializer fields for wall-clock times, calendar dates and weekdays."""

from dataclasses import dataclass
from datetime import date, time
from typing import Any

from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

MIN_DATE = date(1900, 1, 1)
MAX_DATE = date(2199, 12, 31)


@dataclass(frozen=True)
class YearRangeValidator:
    """Accepts a date or datetime whose year is in [min_year, max_year]."""

    min_year: int
    max_year: int
    message: StrOrPromise

    def __call__(self, value: date) -> None:
        if not self.min_year <= value.year <= self.max_year:
            raise serializers.ValidationError(self.message)


validate_date_range = YearRangeValidator(
    MIN_DATE.year, MAX_DATE.year, _("Choose a date from 1900 to 2199.")
)


# OpenAPI's "time" format requires a UTC offset, which a wall-clock time does not have.
@extend_schema_field({"type": "string", "pattern": "^([01][0-9]|2[0-3])(:[0-5][0-9]){1,2}$"})
class ClockTimeField(serializers.TimeField):
    """Accepts HH:mm or HH:mm:ss, and drops the seconds."""

    def to_internal_value(self, value: Any) -> time:
        parsed = super().to_internal_value(value)
        return time(parsed.hour, parsed.minute)


class CalendarDateField(serializers.DateField):
    default_validators = [validate_date_range]


class WeekdaysField(serializers.ListField):
    """Distinct ISO weekdays in ascending order: 1 is Monday and 7 is Sunday."""

    def __init__(self, **kwargs: Any) -> None:
        child = serializers.IntegerField(min_value=1, max_value=7)
        super().__init__(child=child, max_length=7, **kwargs)

    def run_validation(self, *args: Any, **kwargs: Any) -> list[int]:
        return sorted(set(super().run_validation(*args, **kwargs)))
