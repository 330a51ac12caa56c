"""Dates, zones and rules, as Google, Apple, Outlook and schools write them."""

import pytest

from tests.exports.support import (
    build_event,
    get_remarks,
    import_events,
    list_events,
    select_fields,
)

# A Saturday, the second of its month.
START = "DTSTART;TZID=Europe/Berlin:20270313T100000"


def build_custom_zone(standard_offset, daylight_offset, daylight_rule, standard_rule):
    return f"""BEGIN:VTIMEZONE
TZID:Customized Time Zone
BEGIN:STANDARD
DTSTART:16010101T030000
TZOFFSETFROM:{daylight_offset}
TZOFFSETTO:{standard_offset}
RRULE:FREQ=YEARLY;INTERVAL=1;{standard_rule}
END:STANDARD
BEGIN:DAYLIGHT
DTSTART:16010101T020000
TZOFFSETFROM:{standard_offset}
TZOFFSETTO:{daylight_offset}
RRULE:FREQ=YEARLY;INTERVAL=1;{daylight_rule}
END:DAYLIGHT
END:VTIMEZONE"""


@pytest.mark.parametrize(
    ("lines", "expected"),
    [
        (
            ["DTSTART;VALUE=DATE:20270514", "DTEND;VALUE=DATE:20270517"],
            {"all_day": True, "start_date": "2027-05-14", "end_date": "2027-05-16"},
        ),
        (["DTSTART;VALUE=DATE:20270514"], {"start_date": "2027-05-14", "end_date": "2027-05-14"}),
        (
            [
                "DTSTART:20270513T220000Z",
                "DTEND:20270514T220000Z",
                "X-MICROSOFT-CDO-ALLDAYEVENT:TRUE",
            ],
            {"all_day": True, "start_date": "2027-05-14", "end_date": "2027-05-14"},
        ),
        (
            ["DTSTART:20270701T100000", "DURATION:PT90M"],
            {"start_at": "2027-07-01T08:00:00Z", "end_at": "2027-07-01T09:30:00Z"},
        ),
        (
            ["DTSTART:20270701T100000Z"],
            {"start_at": "2027-07-01T10:00:00Z", "time_zone": "Europe/Berlin"},
        ),
        (
            ["DTSTART;TZID=Pacific Standard Time:20270701T100000"],
            {"start_at": "2027-07-01T17:00:00Z", "time_zone": "America/Los_Angeles"},
        ),
        (
            [START, "DTEND;TZID=America/New_York:20270313T130000"],
            {"start_at": "2027-03-13T09:00:00Z", "end_at": "2027-03-13T18:00:00Z"},
        ),
        (
            [START, "BEGIN:VALARM", "TRIGGER:-PT30M", "END:VALARM"],
            {"reminder_minutes": 30},
        ),
    ],
)
def test_span_is_read(parent_client, lines, expected):
    import_events(parent_client, build_event(*lines))

    [event] = list_events(parent_client)
    assert select_fields(event, expected) == expected


def test_custom_zone_name_means_what_each_file_defines(parent_client):
    start = "DTSTART;TZID=Customized Time Zone:20270701T100000"
    berlin = build_custom_zone("+0100", "+0200", "BYDAY=-1SU;BYMONTH=3", "BYDAY=-1SU;BYMONTH=10")
    new_york = build_custom_zone("-0500", "-0400", "BYDAY=2SU;BYMONTH=3", "BYDAY=1SU;BYMONTH=11")

    import_events(parent_client, berlin, build_event(start, uid="a"))
    import_events(parent_client, new_york, build_event(start, uid="b"))

    starts = [event["start_at"] for event in list_events(parent_client)]
    assert starts == ["2027-07-01T08:00:00Z", "2027-07-01T14:00:00Z"]


@pytest.mark.parametrize(
    ("rule", "expected"),
    [
        ("FREQ=DAILY;INTERVAL=3", {"recurrence": "daily", "recurrence_interval": 3}),
        ("FREQ=DAILY;BYDAY=SA,SU", {"recurrence": "weekly", "recurrence_weekdays": [6, 7]}),
        ("FREQ=WEEKLY;INTERVAL=2;WKST=SU;BYDAY=TU,SA", {"recurrence_weekdays": [2, 6]}),
        ("FREQ=WEEKLY;COUNT=3", {"recurrence_end_date": "2027-03-27"}),
        ("FREQ=DAILY;UNTIL=20270320T090000Z", {"recurrence_end_date": "2027-03-20"}),
        ("FREQ=DAILY;UNTIL=20270320T085959Z", {"recurrence_end_date": "2027-03-19"}),
        ("FREQ=DAILY;UNTIL=20270320", {"recurrence_end_date": "2027-03-20"}),
        ("FREQ=MONTHLY;BYMONTHDAY=13", {"recurrence": "monthly", "recurrence_day_of_month": None}),
        ("FREQ=MONTHLY;BYMONTHDAY=-1", {"recurrence_day_of_month": 31}),
        ("FREQ=MONTHLY;BYDAY=2SA", {"recurrence_week_of_month": 2}),
        ("FREQ=MONTHLY;BYDAY=SA;BYSETPOS=2", {"recurrence_week_of_month": 2}),
        (
            "FREQ=YEARLY;BYMONTH=3;BYDAY=2SA",
            {"recurrence": "yearly", "recurrence_week_of_month": 2},
        ),
    ],
)
def test_exact_rule_stays_a_series(parent_client, rule, expected):
    import_events(parent_client, build_event(START, f"RRULE:{rule}"))

    [event] = list_events(parent_client)
    assert select_fields(event, expected) == expected


@pytest.mark.parametrize(
    ("start_date", "rule", "expected_dates"),
    [
        ("20270131", "FREQ=MONTHLY;COUNT=3", ["2027-01-31", "2027-03-31", "2027-05-31"]),
        ("20240229", "FREQ=YEARLY", ["2028-02-29"]),
        ("20270301", "FREQ=MONTHLY;BYDAY=1MO,3MO;COUNT=2", ["2027-03-01", "2027-03-15"]),
        (
            "20270302",
            "FREQ=WEEKLY;INTERVAL=2;WKST=SU;BYDAY=TU,SU;COUNT=3",
            ["2027-03-02", "2027-03-14", "2027-03-16"],
        ),
        (
            "20200301",
            "FREQ=YEARLY;BYMONTH=3,9",
            ["2027-03-01", "2027-09-01", "2028-03-01", "2028-09-01"],
        ),
    ],
)
def test_other_rule_becomes_single_events_for_two_years(
    parent_client, start_date, rule, expected_dates
):
    component = build_event(f"DTSTART;VALUE=DATE:{start_date}", f"RRULE:{rule}")

    report = import_events(parent_client, component)

    assert [event["start_date"] for event in list_events(parent_client)] == expected_dates
    assert get_remarks(report) == {"expanded": ["Swimming"]}


def test_expanded_events_keep_their_wall_clock_time(parent_client):
    import_events(parent_client, build_event(START, "RRULE:FREQ=MONTHLY;BYMONTHDAY=13,30;COUNT=2"))

    starts = [event["start_at"] for event in list_events(parent_client)]
    assert starts == ["2027-03-13T09:00:00Z", "2027-03-30T08:00:00Z"]


def test_excluded_moved_and_cancelled_occurrences_leave_the_series(parent_client):
    import_events(
        parent_client,
        build_event(START, "RRULE:FREQ=WEEKLY", "EXDATE:20270320T090000Z"),
        build_event("RECURRENCE-ID;TZID=Europe/Berlin:20270327T100000", "DTSTART:20270328T120000Z"),
        build_event("RECURRENCE-ID:20270403T080000Z", "STATUS:CANCELLED"),
    )

    series, moved = list_events(parent_client)
    assert series["excluded_dates"] == ["2027-03-20", "2027-03-27", "2027-04-03"]
    assert (moved["series_id"], moved["original_date"]) == (series["id"], "2027-03-27")
    assert moved["start_at"] == "2027-03-28T12:00:00Z"


def test_moved_occurrence_replaces_an_expanded_one(parent_client):
    import_events(
        parent_client,
        build_event(START, "RRULE:FREQ=MONTHLY;BYMONTHDAY=13,20;COUNT=2"),
        build_event("RECURRENCE-ID:20270320T090000Z", "DTSTART:20270321T090000Z"),
    )

    starts = [event["start_at"] for event in list_events(parent_client)]
    assert starts == ["2027-03-13T09:00:00Z", "2027-03-21T09:00:00Z"]


def test_extra_dates_become_single_events(parent_client):
    import_events(parent_client, build_event(START, "RDATE:20270313T090000Z,20270401T080000Z"))

    starts = [event["start_at"] for event in list_events(parent_client)]
    assert starts == ["2027-03-13T09:00:00Z", "2027-04-01T08:00:00Z"]
