from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine
from django.utils import timezone

from porchlight.families.models import Tier
from porchlight.lists import services
from tests.support.clients import FamilyClient
from tests.support.families import update_family


@pytest.fixture
def list_id(parent_client):
    return parent_client.create_record("lists", title="Groceries", kind="shopping")


@pytest.fixture
def item_id(parent_client, list_id):
    return parent_client.create_record("list-items", list_id=list_id, name="Milk")


def check_item(client, item_id, device_id=None):
    client.post(f"list-items/{item_id}/check", {"device_id": device_id or uuid4()})


def uncheck_item(client, item_id, seen_revision, device_id=None):
    body = {"device_id": device_id or uuid4(), "seen_revision": seen_revision}
    client.post(f"list-items/{item_id}/uncheck", body)


def get_revision(client):
    return client.pull_changes()["revision"]


def is_checked(client, item_id):
    return client.pull_records("list-items")[item_id]["checked"]


def get_suggested_names(client):
    return [record["name"] for record in client.pull_records("item-suggestions").values()]


def test_uncheck_after_seeing_the_check_applies(parent_client, child_client, item_id):
    check_item(child_client, item_id)

    uncheck_item(parent_client, item_id, get_revision(parent_client))

    assert not is_checked(parent_client, item_id)


def test_uncheck_yields_to_another_phones_unseen_check(parent_client, child_client, item_id):
    device_id = uuid4()
    check_item(parent_client, item_id, device_id)
    seen_revision = get_revision(parent_client)
    check_item(child_client, item_id)

    uncheck_item(parent_client, item_id, seen_revision, device_id)

    assert is_checked(parent_client, item_id)


def test_uncheck_does_not_yield_to_the_same_phones_check(parent_client, item_id):
    device_id, seen_revision = uuid4(), get_revision(parent_client)
    check_item(parent_client, item_id, device_id)

    uncheck_item(parent_client, item_id, seen_revision, device_id)

    assert not is_checked(parent_client, item_id)


def test_rename_keeps_a_check(parent_client, child_client, item_id):
    check_item(child_client, item_id)

    parent_client.patch(f"list-items/{item_id}", {"name": "Oat milk", "checked": False})

    assert is_checked(parent_client, item_id)


def test_clear_checked_spares_items_that_the_user_did_not_see(parent_client, list_id, item_id):
    unseen_id = parent_client.create_record("list-items", list_id=list_id, name="Tea")
    check_item(parent_client, item_id)
    check_item(parent_client, unseen_id)

    parent_client.post(f"lists/{list_id}/clear-checked", {"item_ids": [item_id]})

    assert list(parent_client.pull_records("list-items")) == [unseen_id]


def test_reset_unchecks_items(parent_client, list_id, item_id):
    check_item(parent_client, item_id)
    body = {"device_id": uuid4(), "seen_revision": get_revision(parent_client)}

    parent_client.post(f"lists/{list_id}/reset", body)

    assert not is_checked(parent_client, item_id)


def test_unsharing_removes_the_list_and_withholds_later_items(
    demo, parent_client, list_id, item_id
):
    worker_client = FamilyClient(demo.service_worker)
    parent_client.patch(f"lists/{list_id}", {"shared_with_ids": [demo.service_worker.id]})
    assert item_id in worker_client.pull_records("list-items")

    parent_client.patch(f"lists/{list_id}", {"shared_with_ids": []})
    parent_client.create_record("list-items", list_id=list_id, name="Surprise")

    worker_client.pull_changes()
    assert [worker_client.cache[name] for name in ("lists", "list-items", "item-suggestions")] == [
        {}
    ] * 3
    assert worker_client.get("list-items").json()["results"] == []


@pytest.mark.parametrize(("kind", "expected_count"), [("shopping", 0), ("household", 1)])
def test_snapshot_keeps_old_checked_items_only_in_checklists(parent_client, kind, expected_count):
    list_id = parent_client.create_record("lists", title="List", kind=kind)
    check_item(parent_client, parent_client.create_record("list-items", list_id=list_id, name="A"))

    with time_machine.travel(timezone.now() + timedelta(days=31)):
        assert len(parent_client.pull_records("list-items")) == expected_count


def test_chosen_aisle_is_remembered(parent_client, item_id):
    parent_client.patch(f"list-items/{item_id}", {"aisle": "drinks"})

    [suggestion] = parent_client.pull_records("item-suggestions").values()

    assert (suggestion["name"], suggestion["aisle"]) == ("Milk", "drinks")


@pytest.mark.parametrize(("is_family_visible", "expected"), [(True, ["Milk"]), (False, [])])
def test_suggestions_outlive_only_a_family_visible_list(
    parent_client, child_client, list_id, item_id, is_family_visible, expected
):
    parent_client.patch(f"lists/{list_id}", {"is_family_visible": is_family_visible})

    parent_client.delete(f"lists/{list_id}")

    assert get_suggested_names(child_client) == expected


def delete_suggestions(client, list_id, suggestion_ids):
    body = {"suggestion_ids": list(suggestion_ids)}
    return client.post(f"lists/{list_id}/delete-suggestions", body)


def test_deleted_suggestion_leaves_every_phone(parent_client, child_client, list_id, item_id):
    suggestion_ids = list(child_client.pull_records("item-suggestions"))
    parent_client.create_record("list-items", list_id=list_id, name="Eggs")

    delete_suggestions(parent_client, list_id, suggestion_ids)

    assert get_suggested_names(child_client) == ["Eggs"]


def test_child_cannot_delete_a_suggestion(child_client, list_id, item_id):
    suggestion_ids = child_client.pull_records("item-suggestions")

    assert delete_suggestions(child_client, list_id, suggestion_ids).status_code == 403


def test_hidden_suggestion_is_not_deleted(demo, parent_client, list_id, item_id):
    parent_client.patch(f"lists/{list_id}", {"is_family_visible": False})
    adult_client = FamilyClient(demo.adult)
    own_list_id = adult_client.create_record("lists", title="Own", kind="shopping")

    delete_suggestions(adult_client, own_list_id, parent_client.pull_records("item-suggestions"))

    assert get_suggested_names(parent_client) == ["Milk"]


def test_free_family_is_refused_a_fourth_list(demo, parent_client):
    update_family(demo.family, tier=Tier.FREE)
    for title in "ABC":
        parent_client.create_record("lists", title=title, kind="shopping")

    response = parent_client.post("lists", {"id": uuid4(), "title": "D", "kind": "shopping"})

    assert (response.json()["code"], response.json()["limit"]) == ("tier_limit_exceeded", "lists")


def test_full_list_is_refused_another_item(parent_client, list_id, item_id, monkeypatch):
    monkeypatch.setattr(services, "MAX_OPEN_ITEM_COUNT", 1)

    response = parent_client.post("list-items", {"id": uuid4(), "list_id": list_id, "name": "Tea"})

    assert response.json()["code"] == "list_full"


@pytest.mark.parametrize("title", ["", "   ", "x" * 121])
def test_invalid_title_gets_a_field_error(parent_client, title):
    response = parent_client.post("lists", {"id": uuid4(), "title": title, "kind": "shopping"})

    assert list(response.json()["fields"]) == ["title"]
