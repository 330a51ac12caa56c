"""Writes events as an RFC 5545 calendar. An exception is its own VEVENT, as it is its own row."""

from collections.abc import Iterable
from datetime import UTC, date, datetime, time, timedelta
from typing import Any
from zoneinfo import ZoneInfo

import icalendar
from django.utils import timezone

from porchlight.events.models import Event, Recurrence
from porchlight.exports.ics.entries import ALL_DAY_REMINDER_TIME, CATEGORY_PROPERTY
from porchlight.exports.ics.rules import WEEKDAY_CODES, build_day_filters

UID_SUFFIX = "@porchlight"


def write_calendar(name: str, events: Iterable[Event]) -> bytes:
    calendar = icalendar.Calendar()
    calendar.add("PRODID", "-//Porchlight//Family calendar//EN")
    calendar.add("VERSION", "2.0")
    calendar.add("X-WR-CALNAME", name)
    for event in events:
        calendar.add_component(build_component(event))
    calendar.add_missing_timezones()
    return calendar.to_ical()


def build_component(event: Event) -> icalendar.Event:
    component = icalendar.Event()
    component.add("UID", f"{event.id}{UID_SUFFIX}")
    component.add("DTSTAMP", timezone.now())
    component.add("SUMMARY", event.title)
    component.add(CATEGORY_PROPERTY, event.category)
    if event.location:
        component.add("LOCATION", event.location)
    if event.notes:
        component.add("DESCRIPTION", event.notes)

    start, end = get_span(event)
    component.add("DTSTART", start)
    component.add("DTEND", end)
    if event.recurrence != Recurrence.NONE:
        component.add("RRULE", build_rule(event))
        for day in event.excluded_dates:
            if isinstance(start, datetime):
                component.add("EXDATE", datetime.combine(day, start.timetz()))
            else:
                component.add("EXDATE", day, parameters={"VALUE": "DATE"})

    if event.reminder_minutes is not None:
        origin = ALL_DAY_REMINDER_TIME if event.all_day else timedelta(0)
        alarm = icalendar.Alarm()
        alarm.add("ACTION", "DISPLAY")
        alarm.add("DESCRIPTION", event.title)
        alarm.add("TRIGGER", origin - timedelta(minutes=event.reminder_minutes))
        component.add_component(alarm)
    return component


def get_span(event: Event) -> tuple[date, date]:
    if event.start_date and event.end_date:
        return event.start_date, event.end_date + timedelta(days=1)
    assert event.start_at is not None
    assert event.end_at is not None
    # A wall-clock time is ambiguous when clocks go back, so only a series uses one.
    zone = UTC if event.recurrence == Recurrence.NONE else ZoneInfo(event.time_zone)
    return event.start_at.astimezone(zone), event.end_at.astimezone(zone)


def build_rule(event: Event) -> dict[str, Any]:
    first_date = event.first_date
    rule: dict[str, Any] = {"FREQ": event.recurrence.upper(), "INTERVAL": event.recurrence_interval}
    if event.recurrence == Recurrence.WEEKLY and event.recurrence_weekdays:
        rule["BYDAY"] = [WEEKDAY_CODES[weekday - 1] for weekday in event.recurrence_weekdays]
        rule["WKST"] = "MO"
    if event.recurrence == Recurrence.YEARLY:
        rule["BYMONTH"] = first_date.month
    if event.recurrence in (Recurrence.MONTHLY, Recurrence.YEARLY):
        if event.recurrence_week_of_month:
            rule["BYDAY"] = f"{event.recurrence_week_of_month}{WEEKDAY_CODES[first_date.weekday()]}"
        else:
            rule.update(build_day_filters(event.recurrence_day_of_month or first_date.day))
    if end_date := event.recurrence_end_date:
        last_second = datetime.combine(end_date, time(23, 59, 59), ZoneInfo(event.time_zone))
        rule["UNTIL"] = end_date if event.all_day else last_second.astimezone(UTC)
    return rule
