"""What an import tells the user about entries that it skips or changes."""

from dataclasses import dataclass

from django.db.models import TextChoices


class RemarkReason(TextChoices):
    CANCELLED = "cancelled"
    INVALID_DATES = "invalid_dates"
    NOT_AN_EVENT = "not_an_event"
    DUPLICATE = "duplicate"
    NOT_EDITABLE = "not_editable"
    NO_UPCOMING_OCCURRENCE = "no_upcoming_occurrence"
    UNSUPPORTED_RULE = "unsupported_rule"
    RANGE_CHANGE = "range_change"
    EXPANDED = "expanded"
    UNKNOWN_TIME_ZONE = "unknown_time_zone"
    UNREADABLE_LINE = "unreadable_line"
    SHORTENED = "shortened"
    PRIVATE = "private"


@dataclass(frozen=True)
class Remark:
    reason: RemarkReason
    title: str
