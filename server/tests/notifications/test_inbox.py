from datetime import timedelta

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from porchlight.families.models import MemberStatus, Role
from porchlight.notifications.collections import COLLECTIONS
from porchlight.notifications.models import Notification, NotificationSettings
from porchlight.sync.writes import lock_family
from tests.notifications.support import create_list, notify_members, turn_off_category
from tests.support.clients import FamilyClient
from tests.support.families import update_access


@pytest.fixture
def record(parent_client):
    """A list that parents, adults and children see."""
    return create_list(parent_client)


def list_notifications(client):
    return sorted(client.pull_records("notifications").values(), key=lambda row: row["created_at"])


def test_notification_arrives_as_a_type_and_params(demo, record, child_client):
    notify_members(record, demo.child, actor=demo.parent, params={"count": 2})

    [notification] = list_notifications(child_client)
    assert (notification["type"], notification["params"]) == ("list_shared", {"count": 2})
    assert notification["ref_id"] == str(record.id)


def test_only_other_readers_with_a_login_are_notified_once(demo, record):
    notify_members(record, *demo.get_members().values(), demo.child, actor=demo.parent)

    names = Notification.objects.values_list("member__display_name", flat=True)
    assert sorted(names) == ["Emir", "Jonas", "Lena"]


def test_deleting_the_record_removes_its_notification(demo, record, parent_client, child_client):
    notify_members(record, demo.child)
    child_client.pull_changes()

    parent_client.delete(f"lists/{record.id}")

    assert list_notifications(child_client) == []


def test_hiding_the_record_removes_only_the_excluded_members_rows(demo, record, parent_client):
    notify_members(record, demo.child, demo.co_parent)

    parent_client.patch(f"lists/{record.id}", {"is_family_visible": False})

    assert [row.member for row in Notification.objects.all()] == [demo.co_parent]


def test_role_change_removes_rows_about_hidden_records(demo, record):
    notify_members(record, demo.adult)

    update_access(demo.adult, role=Role.OBSERVER)

    assert not Notification.objects.filter(ref_id=record.id).exists()


def test_removal_deletes_the_members_inbox(demo, record):
    notify_members(record, demo.adult)

    update_access(demo.adult, status=MemberStatus.REMOVED)

    assert not Notification.objects.filter(member=demo.adult).exists()


def test_purge_erases_the_members_rows_and_settings(demo, record):
    notify_members(record, demo.adult)
    notify_members(record, demo.child, actor=demo.adult)

    with lock_family(demo.family.id) as write:
        for collection in COLLECTIONS:
            collection.purge_member(write, demo.adult)

    assert not Notification.objects.exists()
    assert not NotificationSettings.objects.filter(member=demo.adult).exists()


def test_unrelated_write_costs_one_notification_query(demo, record, parent_client):
    notify_members(record, demo.child)

    with CaptureQueriesContext(connection) as queries:
        parent_client.patch(f"members/{demo.pet.id}", {"emoji": "🐱"})

    assert len([query for query in queries if "notifications_" in query["sql"]]) == 1


def test_read_state_reaches_the_members_other_phone(demo, record, child_client):
    notify_members(record, demo.child)
    other_phone = FamilyClient(demo.child)
    [notification] = list_notifications(other_phone)

    child_client.post(f"notifications/{notification['id']}/read")

    assert list_notifications(other_phone)[0]["read_at"] is not None


def test_mark_all_read_leaves_later_arrivals_unread(demo, record, child_client):
    notify_members(record, demo.child)
    [seen] = list_notifications(child_client)
    notify_members(record, demo.child)

    child_client.post("notifications/read-all", {"created_until": seen["created_at"]})

    assert [row["read_at"] is None for row in list_notifications(child_client)] == [False, True]


def test_mark_all_read_leaves_other_members_unread(demo, record, child_client):
    notify_members(record, demo.child, demo.adult)

    child_client.post("notifications/read-all", {"created_until": timezone.now()})

    assert Notification.objects.get(read_at=None).member == demo.adult


@pytest.mark.parametrize(
    ("category", "expected_count"), [("tasks", 0), ("family", 0), ("health", 1), ("safety", 1)]
)
def test_category_that_is_off_adds_a_row_only_for_alerts(
    demo, record, child_client, category, expected_count
):
    turn_off_category(child_client, category)

    notify_members(record, demo.child, category=category)

    assert len(list_notifications(child_client)) == expected_count


def test_old_notification_is_paged_and_not_in_the_snapshot(demo, record, child_client):
    notify_members(record, demo.child)
    Notification.objects.update(created_at=timezone.now() - timedelta(days=31))

    page = child_client.get("notifications", {"created_before": timezone.now()}).json()

    assert (len(page["results"]), list_notifications(child_client)) == (1, [])
