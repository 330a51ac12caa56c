from datetime import timedelta

import pytest
from django.utils import timezone

from porchlight.members.services.members import add_member
from porchlight.safety.collections import CHILD_LOCATIONS
from porchlight.safety.models import ChildLocation, LocationRequest, SafetyAlert
from porchlight.safety.tasks import erase_old_safety_records
from porchlight.sync.writes import lock_family
from tests.safety.support import POSITION, pull_single_record
from tests.support.clients import FamilyClient
from tests.support.families import create_user, update_access

PERSONAL_COLLECTIONS = ["child-locations", "location-requests", "safety-alerts"]


@pytest.fixture
def record_ids(demo, parent_client, child_client):
    """The ids of the child's position, request and alert, which parent_client has cached."""
    request_id = parent_client.create_record("location-requests", child_id=demo.child.id)
    child_client.post(f"location-requests/{request_id}/share", POSITION)
    child_client.create_record("safety-alerts", kind="pickup")
    return {name: pull_single_record(parent_client, name)["id"] for name in PERSONAL_COLLECTIONS}


@pytest.fixture
def sibling(demo):
    with lock_family(demo.family.id) as write:
        user = create_user(is_child=True)
        return add_member(
            write=write, role="child", display_name="Sam", user=user, safety_enabled=True
        )


def find_readable_ids(client, record_ids):
    """Return those of record_ids that a snapshot, the inbox, a list or a detail route reveals."""
    routes = ["sync", "notifications", *record_ids]
    routes += [f"{name}/{record_id}" for name, record_id in record_ids.items()]
    text = "".join(client.get(route).content.decode() for route in routes)
    return [record_id for record_id in record_ids.values() if record_id in text]


def test_co_parent_reads_every_record(demo, record_ids):
    assert find_readable_ids(FamilyClient(demo.co_parent), record_ids) == [*record_ids.values()]


@pytest.mark.parametrize("name", ["adult", "service_worker", "observer"])
def test_other_roles_read_nothing_even_with_safety_on(demo, record_ids, name):
    member = getattr(demo, name)
    update_access(member, safety_enabled=True)

    assert find_readable_ids(FamilyClient(member), record_ids) == []


def test_sibling_reads_nothing(record_ids, sibling):
    assert find_readable_ids(FamilyClient(sibling), record_ids) == []


def test_demoted_parent_reads_nothing(demo, record_ids):
    update_access(demo.co_parent, role="adult")

    assert find_readable_ids(FamilyClient(demo.co_parent), record_ids) == []


def test_demoted_parents_pending_request_is_withdrawn(demo, child_client):
    FamilyClient(demo.co_parent).create_record("location-requests", child_id=demo.child.id)

    update_access(demo.co_parent, role="adult")

    assert child_client.pull_records("location-requests") == {}


@pytest.mark.parametrize(
    "change", [{"safety_enabled": False}, {"role": "adult"}, {"status": "removed"}]
)
def test_end_of_sharing_erases_the_childs_records(demo, parent_client, record_ids, change):
    update_access(demo.child, **change)

    assert find_readable_ids(parent_client, record_ids) == []
    assert set(record_ids.values()) <= set(parent_client.pull_changes()["removed_ids"])


def test_unrelated_permission_change_keeps_a_pickup(demo, parent_client, child_client):
    update_access(demo.child, safety_enabled=False)
    alert_id = child_client.create_record("safety-alerts", kind="pickup")

    update_access(demo.child, chat_enabled=False)

    assert alert_id in parent_client.pull_records("safety-alerts")


def test_account_purge_erases_the_childs_records(demo, parent_client, record_ids):
    with lock_family(demo.family.id) as write:
        CHILD_LOCATIONS.purge_member(write, demo.child)

    assert find_readable_ids(parent_client, record_ids) == []


@pytest.mark.parametrize(("age_hours", "expected_lat"), [(7 * 24 - 1, 48.15), (7 * 24 + 1, None)])
def test_position_is_erased_after_7_days(parent_client, record_ids, age_hours, expected_lat):
    ChildLocation.objects.update(located_at=timezone.now() - timedelta(hours=age_hours))

    erase_old_safety_records()

    assert pull_single_record(parent_client, "child-locations")["lat"] == expected_lat


@pytest.mark.parametrize(("age_days", "expected_count"), [(29, 1), (31, 0)])
def test_alerts_and_requests_are_erased_after_30_days(
    parent_client, record_ids, age_days, expected_count
):
    timestamp = timezone.now() - timedelta(days=age_days)
    SafetyAlert.objects.update(occurred_at=timestamp)
    LocationRequest.objects.update(created_at=timestamp)

    erase_old_safety_records()

    assert len(parent_client.pull_records("safety-alerts")) == expected_count
    assert len(parent_client.pull_records("location-requests")) == expected_count
