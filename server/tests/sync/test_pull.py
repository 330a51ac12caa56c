from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from porchlight.families.models import MemberStatus, Role
from porchlight.sync import pull
from tests.support.clients import FamilyClient
from tests.support.families import update_access


def create_list(client):
    return client.create_record("lists", title="Groceries", kind="shopping")


def test_unchanged_family_costs_two_queries(parent_client, django_assert_num_queries):
    parent_client.pull_changes()

    with django_assert_num_queries(2):
        changes = parent_client.pull_changes()

    assert changes["records"] == {}


def test_delta_holds_only_changed_records(parent_client):
    parent_client.pull_changes()
    list_id = create_list(parent_client)

    changes = parent_client.pull_changes()

    assert {name: [row["id"] for row in rows] for name, rows in changes["records"].items()} == {
        "lists": [list_id]
    }


def test_deleting_a_record_removes_its_dependents(parent_client):
    list_id = create_list(parent_client)
    item_id = parent_client.create_record("list-items", list_id=list_id, name="Milk")
    parent_client.pull_changes()

    parent_client.delete(f"lists/{list_id}")

    assert {list_id, item_id} <= set(parent_client.pull_changes()["removed_ids"])


@pytest.mark.parametrize("cursor", ["", "nonsense", "999999.9999999999", "1.²", "9" * 40])
def test_unusable_cursor_gets_a_snapshot(parent_client, cursor):
    assert parent_client.get("sync", {"cursor": cursor}).json()["is_snapshot"]


def test_cursor_of_an_old_snapshot_gets_a_snapshot(parent_client):
    parent_client.pull_changes()

    with time_machine.travel(timezone.now() + timedelta(days=31)):
        assert parent_client.pull_changes()["is_snapshot"]


def test_access_change_forces_a_snapshot(demo, child_client):
    child_client.pull_changes()

    update_access(demo.child, role=Role.OBSERVER)

    assert child_client.pull_changes()["is_snapshot"]


def test_very_large_delta_becomes_a_snapshot(parent_client, monkeypatch):
    monkeypatch.setattr(pull, "MAX_DELTA_SIZE", 1)
    parent_client.pull_changes()
    create_list(parent_client)
    create_list(parent_client)

    assert parent_client.pull_changes()["is_snapshot"]


def test_removed_member_gets_membership_ended(demo):
    client = FamilyClient(demo.adult)
    update_access(demo.adult, status=MemberStatus.REMOVED)

    response = client.get("sync")

    assert (response.status_code, response.json()["code"]) == (403, "membership_ended")
