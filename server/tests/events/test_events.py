from uuid import uuid4

import pytest

from porchlight.events.collections import EVENTS
from porchlight.events.models import Event
from porchlight.sync.writes import lock_family
from tests.events.support import TIMED_FIELDS, create_event, get_times
from tests.support.clients import FamilyClient
from tests.support.families import update_access


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"title": ""}, "title"),
        ({"title": "   "}, "title"),
        ({"title": "x" * 121}, "title"),
        ({"end_at": "2027-03-03T14:59:00Z"}, "end_at"),
        ({"end_at": "2028-03-05T15:00:00Z"}, "end_at"),
        ({"start_at": None}, "start_at"),
        ({"start_at": "0001-01-01T00:00:00Z"}, "start_at"),
        ({"all_day": True}, "start_date"),
        ({"all_day": True, "start_date": "2027-05-14", "end_date": "2027-05-13"}, "end_date"),
        ({"time_zone": "Mars/Olympus"}, "time_zone"),
        ({"recurrence": "daily", "recurrence_end_date": "2027-03-02"}, "recurrence_end_date"),
        ({"recurrence_interval": 0}, "recurrence_interval"),
        ({"recurrence_weekdays": [0]}, "recurrence_weekdays"),
        ({"recurrence_week_of_month": 5}, "recurrence_week_of_month"),
        ({"reminder_minutes": -1}, "reminder_minutes"),
        ({"notes": "x" * 5001}, "notes"),
    ],
)
def test_invalid_event_gets_field_error(parent_client, fields, expected_field):
    response = parent_client.post("events", {"id": uuid4(), **TIMED_FIELDS, **fields})

    assert response.status_code == 400
    assert list(response.json()["fields"]) == [expected_field]


def test_event_at_the_limits_is_accepted(parent_client):
    event_id = create_event(parent_client, title="x" * 120, end_at=TIMED_FIELDS["start_at"])

    assert event_id in parent_client.pull_records("events")


def test_edit_is_checked_against_the_stored_fields(parent_client):
    event_id = create_event(parent_client)

    response = parent_client.patch(f"events/{event_id}", {"start_at": "2027-03-03T17:00:00Z"})

    assert list(response.json()["fields"]) == ["end_at"]


def test_time_zone_defaults_to_the_familys(parent_client):
    event_id = create_event(parent_client)

    assert Event.objects.get(id=event_id).time_zone == "Europe/Berlin"


def test_changing_to_all_day_clears_the_instants(parent_client):
    event_id = create_event(parent_client)

    parent_client.patch(
        f"events/{event_id}",
        {"all_day": True, "start_date": "2027-05-14", "end_date": "2027-05-14"},
    )

    event = parent_client.pull_records("events")[event_id]
    assert (event["start_at"], event["end_at"], event["start_date"]) == (None, None, "2027-05-14")


def test_unassigned_service_worker_loses_the_event(demo, parent_client):
    worker_client = FamilyClient(demo.service_worker)
    event_id = create_event(parent_client, assignee_ids=[demo.service_worker.id])
    assert event_id in worker_client.pull_records("events")

    parent_client.patch(f"events/{event_id}", {"assignee_ids": []})

    assert worker_client.pull_records("events") == {}


@pytest.mark.parametrize("name", ["adult", "child", "service_worker", "observer"])
def test_health_event_without_assignees_is_hidden(demo, parent_client, name):
    create_event(parent_client, category="health")

    assert FamilyClient(getattr(demo, name)).pull_records("events") == {}


@pytest.mark.parametrize("name", ["adult", "child", "service_worker", "observer"])
def test_health_event_reaches_its_assignee(demo, parent_client, name):
    member = getattr(demo, name)

    event_id = create_event(parent_client, category="health", assignee_ids=[member.id])

    assert event_id in FamilyClient(member).pull_records("events")


def test_health_event_reaches_its_author(demo):
    adult_client = FamilyClient(demo.adult)

    event_id = create_event(adult_client, category="health", assignee_ids=[demo.child.id])

    assert event_id in adult_client.pull_records("events")


@pytest.mark.parametrize(("name", "is_visible"), [("adult", True), ("child", False)])
def test_health_permission_opens_others_events_to_adults(demo, parent_client, name, is_visible):
    member = getattr(demo, name)
    update_access(member, health_visible=True)

    event_id = create_event(parent_client, category="health", assignee_ids=[demo.parent.id])

    assert (event_id in FamilyClient(member).pull_records("events")) == is_visible


@pytest.mark.parametrize(
    ("start_offset", "recurrence", "end_offset", "is_cached"),
    [
        (-365, "none", None, True),
        (-400, "none", None, False),
        (-900, "weekly", None, True),
        (-900, "weekly", -300, True),
        (-900, "weekly", -400, False),
    ],
)
def test_snapshot_holds_twelve_months_of_past_events(
    demo, parent_client, start_offset, recurrence, end_offset, is_cached
):
    event_id = create_event(
        parent_client,
        **get_times(demo.get_date(start_offset)),
        recurrence=recurrence,
        recurrence_end_date=end_offset and demo.get_date(end_offset),
    )

    assert (event_id in parent_client.pull_records("events")) == is_cached


def test_list_returns_the_events_that_overlap_a_date_range(parent_client):
    all_day_fields = {"all_day": True, "start_date": "2020-02-25", "end_date": "2020-03-02"}
    expected_ids = {
        create_event(parent_client, **get_times("2020-03-31")),
        create_event(parent_client, **all_day_fields),
        create_event(
            parent_client, **all_day_fields, recurrence="daily", recurrence_end_date="2020-02-27"
        ),
    }
    create_event(parent_client, **get_times("2020-02-29"))
    create_event(parent_client, **get_times("2020-04-01"), recurrence="daily")

    response = parent_client.get("events", {"from_date": "2020-03-01", "to_date": "2020-03-31"})

    assert {event["id"] for event in response.json()["results"]} == expected_ids


def test_purge_erases_only_the_members_health_data(demo, parent_client):
    child_id, parent_id = demo.child.id, demo.parent.id
    create_event(parent_client, title="Own", category="health", assignee_ids=[child_id])
    create_event(parent_client, title="Both", category="health", assignee_ids=[child_id, parent_id])
    create_event(parent_client, title="General", assignee_ids=[child_id])

    with lock_family(demo.family.id) as write:
        EVENTS.purge_member(write, demo.child)

    assert dict(Event.objects.values_list("title", "assignee_ids")) == {
        "Both": [parent_id],
        "General": [child_id],
    }
