"""Whole files: encodings, limits, and what is refused."""

import pytest

from porchlight.events.models import Event
from porchlight.exports.ics.reader import MAX_EVENT_COUNT, MAX_FILE_BYTES
from tests.exports.support import (
    build_calendar,
    build_event,
    get_remarks,
    import_events,
    list_events,
    post_calendar,
)

START = "DTSTART:20270301T100000Z"
TITLE = "Ćevapi u Baščaršiji, größer"
CLEAN_FILE = build_calendar(build_event(START, title=TITLE.replace(",", "\\,")))


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(CLEAN_FILE, id="clean"),
        pytest.param(b"\xef\xbb\xbf" + CLEAN_FILE, id="byte-order mark"),
        pytest.param(CLEAN_FILE.replace(b"\r\n", b"\n"), id="LF"),
        pytest.param(CLEAN_FILE.replace(b"\r\n", b"\r"), id="CR"),
        pytest.param(CLEAN_FILE.replace(b"\r\n", b"  \r\n"), id="trailing spaces"),
        pytest.param(CLEAN_FILE.replace(b"\xc4\x86", b"\xc4\r\n \x86"), id="fold in a character"),
        pytest.param(b"\r\n" + CLEAN_FILE.replace(b"\r\n", b"\r\n\r\n"), id="blank lines"),
    ],
)
def test_file_variants_give_the_same_event(parent_client, content):
    post_calendar(parent_client, content)

    [event] = list_events(parent_client)
    assert (event["title"], event["start_at"]) == (TITLE, "2027-03-01T10:00:00Z")


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"Subject,Start Date\nSwimming,2027-03-01", "not_a_calendar", id="CSV"),
        pytest.param(b"PK\x03\x04BEGIN:VCALENDAR", "not_a_calendar", id="ZIP"),
        pytest.param(b"", "invalid", id="empty"),
        pytest.param(build_calendar(), "calendar_empty", id="no events"),
        pytest.param(CLEAN_FILE[:-20], "calendar_damaged", id="truncated"),
        pytest.param(CLEAN_FILE.replace(b"END:VEVENT", b""), "calendar_damaged", id="unclosed"),
        pytest.param(CLEAN_FILE.replace(b"\xc3\xb6", b"\xf6"), "calendar_not_utf8", id="Latin-1"),
        pytest.param(CLEAN_FILE.decode().encode("utf-16"), "calendar_not_utf8", id="UTF-16"),
        pytest.param(CLEAN_FILE + b" " * MAX_FILE_BYTES, "calendar_too_large", id="over 10 MB"),
        pytest.param(
            build_calendar(*[build_event(START)] * (MAX_EVENT_COUNT + 1)),
            "too_many_events",
            id="too many events",
        ),
        pytest.param(
            build_calendar(build_event(START, uid="a"), build_event(START, "RRULE:FREQ=HOURLY")),
            "too_many_events",
            id="too many occurrences",
        ),
    ],
)
def test_refused_file_names_its_cause_and_stores_nothing(parent_client, content, expected_code):
    response = post_calendar(parent_client, content)

    assert (response.status_code, response.json()["code"]) == (400, expected_code)
    assert not Event.objects.exists()


@pytest.mark.parametrize(
    ("component", "expected_reason"),
    [
        (build_event(START, "STATUS:CANCELLED"), "cancelled"),
        (build_event(), "invalid_dates"),
        (build_event("DTSTART:tomorrow"), "invalid_dates"),
        (build_event("DTSTART:00010101T000000Z"), "invalid_dates"),
        (build_event(START, "DTEND:20270301T090000Z"), "invalid_dates"),
        (build_event(START, "DURATION:P999999W"), "invalid_dates"),
        (build_event(START, "RRULE:FREQ=DAILY", "EXDATE:never"), "invalid_dates"),
        (build_event(START, name="VTODO"), "not_an_event"),
        (
            build_event("DTSTART:20200301T100000Z", "RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30"),
            "no_upcoming_occurrence",
        ),
    ],
)
def test_skipped_entry_is_reported_and_others_import(parent_client, component, expected_reason):
    report = import_events(parent_client, component, build_event(START, uid="b", title="Choir"))

    assert get_remarks(report) == {expected_reason: ["Swimming"]}
    assert [event["title"] for event in list_events(parent_client)] == ["Choir"]


@pytest.mark.parametrize(
    ("lines", "expected_reason"),
    [
        ([START, "RRULE:FREQ=SECONDLY"], "unsupported_rule"),
        ([START, "RRULE:sometimes"], "unsupported_rule"),
        ([START, "RRULE:FREQ=DAILY;INTERVAL=0"], "unsupported_rule"),
        ([START, "RRULE:FREQ=DAILY;INTERVAL=x"], "unsupported_rule"),
        ([START, "RRULE:FREQ=YEARLY;RSCALE=HEBREW"], "unsupported_rule"),
        ([START, "DESCRIPTION:" + "x" * 6000], "shortened"),
        ([START, "CLASS:PRIVATE"], "private"),
        ([START, "a line without a colon"], "unreadable_line"),
        (["DTSTART;TZID=Atlantis:20270301T100000"], "unknown_time_zone"),
    ],
)
def test_adjusted_entry_is_imported_and_reported(parent_client, lines, expected_reason):
    report = import_events(parent_client, build_event(*lines))

    assert expected_reason in get_remarks(report)
    assert len(list_events(parent_client)) == 1


def test_dry_run_reports_and_stores_nothing(parent_client):
    report = import_events(parent_client, build_event(START), dry_run=True)

    assert (report["created_count"], report["events"][0]["title"]) == (1, "Swimming")
    assert not Event.objects.exists()


def test_unrelated_events_that_share_a_uid_all_import(parent_client):
    import_events(parent_client, build_event(START), build_event(START, title="Choir"))

    assert {event["title"] for event in list_events(parent_client)} == {"Swimming", "Choir"}


def test_higher_sequence_replaces_a_lower_one(parent_client):
    report = import_events(
        parent_client, build_event(START), build_event(START, "SEQUENCE:1", title="Diving")
    )

    assert [event["title"] for event in list_events(parent_client)] == ["Diving"]
    assert get_remarks(report) == {"duplicate": ["Swimming"]}


def test_query_count_does_not_grow_with_events(parent_client, django_assert_max_num_queries):
    events = [build_event(START, uid=index) for index in range(300)]

    with django_assert_max_num_queries(20):
        import_events(parent_client, *events)
