from datetime import date
from zoneinfo import ZoneInfo

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import F, Q

from porchlight.core.models import MAX_TITLE_LENGTH
from porchlight.core.validators import validate_time_zone
from porchlight.families.models import FamilyRecord, Member

MAX_LOCATION_LENGTH = 200
MAX_NOTES_LENGTH = 5000
MAX_RECURRENCE_INTERVAL = 99
MAX_EXCLUDED_DATE_COUNT = 2000
MAX_REMINDER_MINUTES = 28 * 24 * 60
MAX_DURATION_DAYS = 366
LAST_WEEK_OF_MONTH = -1


class Recurrence(models.TextChoices):
    NONE = "none"
    DAILY = "daily"
    WEEKLY = "weekly"
    MONTHLY = "monthly"
    YEARLY = "yearly"


class EventCategory(models.TextChoices):
    GENERAL = "general"
    SCHOOL = "school"
    HEALTH = "health"


class Scope(models.TextChoices):
    """The part of a series that a write applies to: one occurrence, or it and all later ones."""

    THIS = "this"
    FOLLOWING = "following"


class Event(FamilyRecord):
    """A single event, or a series that the app expands (src/features/calendar/recurrence.ts).

    An occurrence date is the calendar date on which an occurrence starts: in time_zone for a timed
    event, and in no zone for an all-day one. As in RFC 5545, the first date is always an
    occurrence unless it is excluded, even if it does not match the rule. Every occurrence starts
    and ends at the first one's wall-clock times, and spans the same number of dates.
    """

    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    location = models.CharField(max_length=MAX_LOCATION_LENGTH, blank=True)
    notes = models.TextField(max_length=MAX_NOTES_LENGTH, blank=True)
    category = models.CharField(max_length=8, choices=EventCategory, default=EventCategory.GENERAL)
    # Empty means the whole family.
    assignee_ids = ArrayField(models.UUIDField(), default=list, blank=True)
    # Minutes before the start. An all-day event counts back from 09:00 on its first date.
    reminder_minutes = models.PositiveIntegerField(null=True, blank=True)

    all_day = models.BooleanField(default=False)
    # The first occurrence of a timed event. Both are null when all_day.
    start_at = models.DateTimeField(null=True, blank=True)
    end_at = models.DateTimeField(null=True, blank=True)
    # An IANA name. It is always set, and has no effect when all_day.
    time_zone = models.CharField(max_length=64, validators=[validate_time_zone])
    # The first occurrence of an all-day event, both inclusive. Both are null unless all_day.
    start_date = models.DateField(null=True, blank=True)
    end_date = models.DateField(null=True, blank=True)

    recurrence = models.CharField(max_length=8, choices=Recurrence, default=Recurrence.NONE)
    # Every nth day, week, month or year from the first date. Weeks start on Monday (WKST=MO).
    recurrence_interval = models.PositiveSmallIntegerField(default=1)
    # Weekly only: ISO weekdays, 1 (Monday) to 7. Empty means the first date's weekday.
    recurrence_weekdays = ArrayField(models.PositiveSmallIntegerField(), default=list, blank=True)
    # Monthly and yearly: 1 to 4, or -1 for the last, selects that instance of the first date's
    # weekday in the month (BYDAY=2SA). Null repeats on a day of the month instead.
    # A yearly series stays in the first date's month.
    recurrence_week_of_month = models.SmallIntegerField(null=True, blank=True)
    # Monthly and yearly, without recurrence_week_of_month: the day of the month. Null means the
    # first date's day; it is set when a series on the 31st is split in a shorter month.
    # Unlike RFC 5545, a month that lacks the day uses its last day, and is not skipped.
    recurrence_day_of_month = models.PositiveSmallIntegerField(null=True, blank=True)
    # The last possible occurrence date, inclusive. Null repeats forever.
    recurrence_end_date = models.DateField(null=True, blank=True)
    # Occurrence dates that were deleted, or replaced by an exception (EXDATE).
    excluded_dates = ArrayField(models.DateField(), default=list, blank=True)

    # Set on an exception: a complete single event that replaces the occurrence of series on
    # original_date. The series excludes that date, so readers can ignore this link.
    series = models.ForeignKey(
        "self", on_delete=models.CASCADE, null=True, blank=True, related_name="exceptions"
    )
    original_date = models.DateField(null=True, blank=True)

    created_by = models.ForeignKey(Member, on_delete=models.CASCADE, related_name="+")
    # Identifies the event in the calendar file that it was imported from. Otherwise blank.
    import_uid = models.TextField(blank=True, default="")

    class Meta:
        indexes = [models.Index(fields=["family", "import_uid"])]
        constraints = [
            models.CheckConstraint(
                name="event_has_dates_or_instants",
                condition=Q(
                    all_day=True,
                    start_date__isnull=False,
                    end_date__isnull=False,
                    start_at=None,
                    end_at=None,
                )
                | Q(
                    all_day=False,
                    start_at__isnull=False,
                    end_at__isnull=False,
                    start_date=None,
                    end_date=None,
                ),
            ),
            models.CheckConstraint(
                name="event_end_not_before_start",
                condition=Q(end_at__gte=F("start_at")) & Q(end_date__gte=F("start_date")),
            ),
        ]

    @property
    def first_date(self) -> date:
        """The first occurrence date."""
        if self.start_at:
            return self.start_at.astimezone(ZoneInfo(self.time_zone)).date()
        assert self.start_date is not None
        return self.start_date
