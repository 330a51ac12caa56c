"""Our exported calendar, read by our importer and by an independent RFC 5545 expander."""

from datetime import datetime

import icalendar
import pytest
from dateutil.rrule import rrulestr

from porchlight.events.models import Event
from porchlight.exports.ics.writer import write_calendar
from tests.exports.support import list_events, post_calendar
from tests.support.clients import FamilyClient
from tests.support.families import create_family

TIMED = {"start_at": "2027-03-13T09:00:00Z", "end_at": "2027-03-13T10:30:00Z"}
EVENTS = [
    {**TIMED, "title": "Tea; cake, and\\more", "notes": "Line 1\nLine 2 ćš", "location": "Café"},
    {**TIMED, "category": "health", "reminder_minutes": 0},
    # The second 02:30 of the night on which clocks go back.
    {"start_at": "2027-10-31T01:30:00Z", "end_at": "2027-10-31T01:45:00Z"},
    {**TIMED, "recurrence": "daily", "recurrence_interval": 3, "time_zone": "Pacific/Auckland"},
    {**TIMED, "recurrence": "daily", "time_zone": "UTC", "excluded_dates": ["2027-03-15"]},
    {
        **TIMED,
        "recurrence": "weekly",
        "recurrence_interval": 2,
        "recurrence_weekdays": [1, 6, 7],
        "recurrence_end_date": "2027-07-03",
        "excluded_dates": ["2027-03-14", "2027-04-10"],
        "time_zone": "America/Los_Angeles",
    },
    {**TIMED, "recurrence": "monthly", "recurrence_week_of_month": 2},
    {**TIMED, "recurrence": "yearly", "recurrence_week_of_month": 2},
    *[
        {"all_day": True, "start_date": start_date, "end_date": start_date, **fields}
        for start_date, fields in [
            ("2027-05-14", {"end_date": "2027-05-16", "reminder_minutes": 1440}),
            ("2027-03-31", {"recurrence": "monthly", "excluded_dates": ["2027-04-30"]}),
            ("2027-04-30", {"recurrence": "monthly", "recurrence_day_of_month": 31}),
            ("2028-02-29", {"recurrence": "yearly", "recurrence_end_date": "2033-02-28"}),
        ]
    ],
]


def export_event(client, fields):
    client.create_record("events", **{"title": "Swimming", **fields})
    return write_calendar("Maple House", Event.objects.all())


def remove_ids(event):
    return {name: value for name, value in event.items() if name not in ("id", "created_by_id")}


@pytest.mark.parametrize("fields", EVENTS)
def test_another_family_imports_an_identical_event(parent_client, fields):
    content = export_event(parent_client, fields)
    other_client = FamilyClient(create_family(with_records=False).parent)

    post_calendar(other_client, content)

    [expected], [imported] = list_events(parent_client), list_events(other_client)
    assert remove_ids(imported) == remove_ids(expected)


@pytest.mark.parametrize("fields", EVENTS)
def test_same_family_finds_the_event_unchanged(parent_client, fields):
    content = export_event(parent_client, fields)

    report = post_calendar(parent_client, content).json()

    assert (report["created_count"], report["unchanged_count"]) == (0, 1)


def test_other_calendars_put_the_31st_on_a_shorter_months_last_day(parent_client):
    fields = {"all_day": True, "start_date": "2027-01-31", "end_date": "2027-01-31"}
    content = export_event(parent_client, {**fields, "recurrence": "monthly"})

    [component] = icalendar.Calendar.from_ical(content).events
    first_start = datetime.fromisoformat("2027-01-31")
    starts = rrulestr(component["RRULE"].to_ical().decode(), dtstart=first_start)[:4]

    assert [start.day for start in starts] == [31, 28, 31, 30]
