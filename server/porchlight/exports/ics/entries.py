"""Reads one VEVENT into plain values."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from django.utils.translation import gettext as _
from icalendar import Component, vDDDLists, vDDDTypes

from porchlight.core.date_fields import MAX_DATE, MIN_DATE
from porchlight.core.models import MAX_TITLE_LENGTH
from porchlight.events import models
from porchlight.exports.ics.report import Remark, RemarkReason
from porchlight.exports.ics.zones import ZoneResolver

UTC_ZONE = ZoneInfo("UTC")
ALL_DAY_REMINDER_TIME = timedelta(hours=9)
CATEGORY_PROPERTY = "X-PORCHLIGHT-CATEGORY"


class InvalidDatesError(ValueError):
    pass


@dataclass
class Entry:
    """Times are wall-clock times in zone. An all-day entry's are midnights, with end inclusive."""

    title: str
    location: str
    notes: str
    is_health: bool
    reminder_minutes: int | None
    all_day: bool
    zone: ZoneInfo
    start: datetime
    end: datetime

    def convert_to_wall_time(self, value: date) -> datetime:
        """Express value, from this entry's EXDATE, RDATE or RECURRENCE-ID, as start is."""
        if not isinstance(value, datetime):
            return datetime.combine(value, self.start.time())
        if not self.all_day:
            local = value.astimezone(self.zone) if value.tzinfo else value
            return local.replace(tzinfo=None)
        # Outlook writes a local midnight in UTC. Others write the date with an edge of the UTC day.
        if value.tzinfo == UTC_ZONE and value.time() not in (time.min, time(23, 59, 59)):
            value = value.astimezone(self.zone)
        return datetime.combine(value.date(), time.min)

    def build_fields(self, start: datetime) -> dict[str, Any]:
        """Event's content and span fields, for the occurrence at start."""
        end = self.end if start == self.start else start + (self.end - self.start)
        start_at, end_at = (item.replace(tzinfo=self.zone).astimezone(UTC) for item in (start, end))
        return {
            "title": self.title,
            "location": self.location,
            "notes": self.notes,
            "all_day": self.all_day,
            "time_zone": self.zone.key,
            "start_at": None if self.all_day else start_at,
            # A start that daylight saving skips moves later, possibly past the end.
            "end_at": None if self.all_day else max(start_at, end_at),
            "start_date": start.date() if self.all_day else None,
            "end_date": end.date() if self.all_day else None,
        }


def get_values(component: Component, name: str) -> list[Any]:
    """A property can occur any number of times."""
    value = component.get(name, [])
    return value if isinstance(value, list) else [value]


def get_text(component: Component, name: str) -> str:
    values = get_values(component, name)
    return str(values[0]).replace("\0", "").strip() if values else ""


def get_title(component: Component) -> str:
    return " ".join(get_text(component, "SUMMARY").split()) or _("Untitled event")


def validate_date(value: Any) -> date:
    if not isinstance(value, date) or not (MIN_DATE.year <= value.year <= MAX_DATE.year):
        raise InvalidDatesError(f"Expected a date from 1900 to 2199, got {value!r}")
    return value


class EntryReader:
    """Reads the properties of one component, and adds remarks about what it had to change."""

    def __init__(self, component: Component, zones: ZoneResolver, remarks: list[Remark]) -> None:
        self.component = component
        self.zones = zones
        self.remarks = remarks
        self.title = get_title(component)
        self.reasons: set[RemarkReason] = set()

    def add_remark(self, reason: RemarkReason) -> None:
        if reason not in self.reasons:
            self.reasons.add(reason)
            self.remarks.append(Remark(reason, self.title[:MAX_TITLE_LENGTH]))

    def read_dates(self, name: str) -> list[date]:
        """Return dates, floating datetimes, and datetimes in a ZoneInfo."""
        dates = []
        for value in get_values(self.component, name):
            if not isinstance(value, vDDDLists | vDDDTypes):
                raise InvalidDatesError(f"{name} is unreadable")
            for item in value.dts if isinstance(value, vDDDLists) else [value]:
                # An RDATE period is a (start, end) tuple.
                moment = item.dt[0] if isinstance(item.dt, tuple) else item.dt
                dates.append(self.apply_zone(validate_date(moment), value.params))
        return dates

    def apply_zone(self, value: date, parameters: Any) -> date:
        if not isinstance(value, datetime):
            return value
        if parameters.get("VALUE") == "DATE":
            return value.date()
        if "TZID" not in parameters:
            return value.replace(tzinfo=UTC_ZONE if value.tzinfo else None)
        zone = self.zones.find_zone(str(parameters["TZID"]))
        if zone is None:
            self.add_remark(RemarkReason.UNKNOWN_TIME_ZONE)
        return value.replace(tzinfo=zone)

    def read_entry(self) -> Entry:
        starts = self.read_dates("DTSTART")
        if not starts:
            raise InvalidDatesError("DTSTART is missing")
        is_marked_all_day = get_text(self.component, "X-MICROSOFT-CDO-ALLDAYEVENT") == "TRUE"
        all_day = is_marked_all_day or not isinstance(starts[0], datetime)
        zone = getattr(starts[0], "tzinfo", None)
        # A rule in UTC repeats in UTC. For anything else, UTC only states the instant.
        if zone is None or (zone == UTC_ZONE and all_day):
            zone = self.zones.default_zone
        midnight = datetime.combine(starts[0], time.min)
        entry = Entry(
            title=self.shorten_text(self.title, MAX_TITLE_LENGTH),
            location=self.read_text("LOCATION", models.MAX_LOCATION_LENGTH),
            notes=self.read_text("DESCRIPTION", models.MAX_NOTES_LENGTH),
            is_health=get_text(self.component, CATEGORY_PROPERTY) == models.EventCategory.HEALTH,
            reminder_minutes=self.read_reminder_minutes(all_day),
            all_day=all_day,
            zone=zone,
            start=midnight,
            end=midnight,
        )
        entry.start = entry.convert_to_wall_time(starts[0])
        entry.end = self.read_end(entry)
        if get_text(self.component, "CLASS").upper() in ("PRIVATE", "CONFIDENTIAL"):
            self.add_remark(RemarkReason.PRIVATE)
        if self.component.errors:
            self.add_remark(RemarkReason.UNREADABLE_LINE)
        return entry

    def read_end(self, entry: Entry) -> datetime:
        if ends := self.read_dates("DTEND"):
            end = entry.convert_to_wall_time(ends[0])
        else:
            end = entry.start + self.read_duration()
        if not timedelta(0) <= end - entry.start <= timedelta(days=models.MAX_DURATION_DAYS):
            raise InvalidDatesError(f"end {end} is before start {entry.start}, or a year after it")
        # An all-day DTEND is exclusive.
        return max(entry.start, end - timedelta(days=1)) if entry.all_day else end

    def read_duration(self) -> timedelta:
        values = get_values(self.component, "DURATION")
        if not values:
            return timedelta(0)
        duration = values[0].dt if isinstance(values[0], vDDDTypes) else None
        if not isinstance(duration, timedelta) or abs(duration.days) > models.MAX_DURATION_DAYS:
            raise InvalidDatesError("DURATION is unreadable or over a year")
        return duration

    def read_text(self, name: str, max_length: int) -> str:
        return self.shorten_text(get_text(self.component, name), max_length)

    def shorten_text(self, text: str, max_length: int) -> str:
        if len(text) <= max_length:
            return text
        self.add_remark(RemarkReason.SHORTENED)
        return text[: max_length - 1] + "…"

    def read_reminder_minutes(self, all_day: bool) -> int | None:
        """Use the first alarm that is relative to the start and that Event can express."""
        for alarm in self.component.subcomponents:
            trigger = alarm.get("TRIGGER")
            if not isinstance(trigger, vDDDTypes) or not isinstance(trigger.dt, timedelta):
                continue
            lead_time = (ALL_DAY_REMINDER_TIME if all_day else timedelta(0)) - trigger.dt
            minutes = lead_time // timedelta(minutes=1)
            is_relative_to_start = trigger.params.get("RELATED", "START") == "START"
            if is_relative_to_start and 0 <= minutes <= models.MAX_REMINDER_MINUTES:
                return minutes
        return None
