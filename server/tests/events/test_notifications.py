import pytest

from porchlight.notifications.models import Notification
from tests.events.support import create_event, get_times
from tests.support.clients import FamilyClient


def get_notified_names(type):
    notifications = Notification.objects.filter(type=type)
    return sorted(notifications.values_list("member__display_name", flat=True))


def test_new_event_notifies_its_assignees_except_the_author(demo, parent_client):
    create_event(parent_client, assignee_ids=[demo.parent.id, demo.child.id, demo.pet.id])

    assert get_notified_names("event_assigned") == ["Lena"]


def test_whole_family_event_notifies_the_household(parent_client):
    create_event(parent_client)

    assert get_notified_names("event_added") == ["Emir", "Jonas", "Lena"]


def test_past_event_notifies_nobody(parent_client):
    event_id = create_event(parent_client, **get_times("2027-02-01"))

    parent_client.delete(f"events/{event_id}")

    assert not Notification.objects.filter(type__startswith="event_").exists()


@pytest.mark.parametrize(
    ("fields", "expected_names"),
    [(get_times("2027-03-04"), ["Lena"]), ({"location": "Lido"}, ["Lena"]), ({"notes": "Hi"}, [])],
)
def test_change_notifies_when_it_affects_plans(demo, parent_client, fields, expected_names):
    event_id = create_event(parent_client, assignee_ids=[demo.child.id])

    parent_client.patch(f"events/{event_id}", fields)

    assert get_notified_names("event_changed") == expected_names


def test_reassignment_notifies_both_members(demo, parent_client):
    event_id = create_event(parent_client, assignee_ids=[demo.service_worker.id])

    parent_client.patch(f"events/{event_id}", {"assignee_ids": [demo.co_parent.id]})

    assert get_notified_names("event_assigned") == ["Jonas"]
    assert get_notified_names("event_unassigned") == ["Rosa"]


def test_cancellation_outlives_the_event(demo, parent_client):
    event_id = create_event(parent_client, assignee_ids=[demo.child.id])

    parent_client.delete(f"events/{event_id}")

    (notification,) = FamilyClient(demo.child).pull_records("notifications").values()
    assert notification["type"] == "event_cancelled"
    assert notification["params"] == {"title": "Swimming", "date": "2027-03-03", "scope": "this"}


def test_role_change_deletes_the_title_of_a_cancelled_event(demo, parent_client):
    parent_client.delete(f"events/{create_event(parent_client)}")

    parent_client.post(f"members/{demo.adult.id}/change-role", {"role": "service_worker"})

    assert get_notified_names("event_cancelled") == ["Jonas", "Lena"]


def test_cancelled_occurrence_names_its_date(demo, parent_client):
    event_id = create_event(parent_client, assignee_ids=[demo.child.id], recurrence="weekly")

    parent_client.post(
        f"events/{event_id}/delete-occurrences", {"scope": "this", "occurrence_date": "2027-03-10"}
    )

    assert Notification.objects.get(type="event_cancelled").params["date"] == "2027-03-10"


def test_health_event_notifies_nobody_outside_its_audience(parent_client):
    event_id = create_event(parent_client, category="health")
    parent_client.patch(f"events/{event_id}", {"location": "Clinic"})
    assert get_notified_names("event_added") == get_notified_names("event_changed") == ["Jonas"]

    parent_client.delete(f"events/{event_id}")

    assert get_notified_names("event_cancelled") == ["Jonas"]


def test_cancelled_health_event_leaves_no_title(demo, parent_client):
    event_id = create_event(parent_client, category="health", assignee_ids=[demo.child.id])

    parent_client.delete(f"events/{event_id}")

    assert "title" not in Notification.objects.get(type="event_cancelled").params


def test_event_that_becomes_a_health_event_leaves_the_inbox(demo, parent_client):
    event_id = create_event(parent_client)

    parent_client.patch(f"events/{event_id}", {"category": "health", "title": "Therapy"})

    assert FamilyClient(demo.adult).pull_records("notifications") == {}
