from uuid import uuid4

import pytest

from porchlight.families.models import Family, Member
from porchlight.members.services import families
from tests.members.support import get_error, post_family
from tests.support.clients import FamilyClient, UserClient
from tests.support.families import create_user


def test_creator_becomes_the_owner_and_only_parent():
    user = create_user()

    membership = post_family(UserClient(user)).json()

    member = Member.objects.get(family_id=membership["family_id"])
    assert (member.role, member.display_name, member.is_owner) == ("parent", "Sam", True)
    assert member.family.tier == "free"


def test_repeated_create_returns_the_first_family():
    client, family_id = UserClient(create_user()), uuid4()

    responses = [post_family(client, id=family_id).json() for _ in range(2)]

    assert responses[0] == responses[1]
    assert Family.objects.count() == 1


def test_create_refuses_another_familys_id(demo):
    response = post_family(UserClient(create_user()), id=demo.family.id)

    assert get_error(response) == (409, "already_exists")


@pytest.mark.parametrize(
    ("name", "value"),
    [("name", " "), ("name", "x" * 121), ("display_name", ""), ("time_zone", "Mars/Olympus")],
)
def test_invalid_family_field_gets_a_field_error(name, value):
    response = post_family(UserClient(create_user()), **{name: value})

    assert list(response.json()["fields"]) == [name]


def test_username_account_cannot_create_a_family():
    response = post_family(UserClient(create_user(is_child=True)))

    assert get_error(response) == (403, "child_invite_required")


def test_adult_belongs_to_several_families(parent_client):
    post_family(parent_client)

    memberships = parent_client.get("/api/v1/me").json()["memberships"]

    assert [item["family_name"] for item in memberships] == ["Maple House", "Test Home"]


def test_family_count_is_limited(parent_client, monkeypatch):
    monkeypatch.setattr(families, "MAX_FAMILY_COUNT", 1)

    assert get_error(post_family(parent_client)) == (409, "too_many_families")


def test_new_name_and_time_zone_reach_other_phones(demo, parent_client, child_client):
    child_client.pull_changes()
    fields = {"name": "Oak House", "time_zone": "Europe/Sarajevo"}

    parent_client.patch(f"/api/v1/families/{demo.family.id}", fields)

    assert fields.items() <= child_client.pull_records("families")[str(demo.family.id)].items()


def test_patch_changes_neither_tier_nor_owner(demo, parent_client):
    body = {"tier": "family_plus", "owner_user_id": demo.adult.user_id}

    parent_client.patch(f"/api/v1/families/{demo.family.id}", body)

    demo.family.refresh_from_db()
    assert (demo.family.tier, demo.family.owner_user_id) == ("premium", demo.parent.user_id)


def test_time_zone_list_holds_cities_and_no_offsets(parent_client):
    names = parent_client.get("/api/v1/time-zones").json()["names"]

    assert "Europe/Sarajevo" in names
    assert "Etc/GMT+1" not in names


def test_time_zone_list_names_a_renamed_city_once(parent_client):
    names = parent_client.get("/api/v1/time-zones").json()["names"]

    assert {"Asia/Kolkata", "Asia/Calcutta"} & set(names) == {"Asia/Kolkata"}


def test_transfer_makes_the_co_parent_the_owning_parent(demo, parent_client):
    parent_client.post("transfer", {"member_id": demo.co_parent.id})

    successor = Member.objects.get(id=demo.co_parent.id)
    assert (successor.role, successor.is_owner) == ("parent", True)


def test_previous_owner_can_leave(demo, parent_client):
    parent_client.post("transfer", {"member_id": demo.co_parent.id})

    assert parent_client.post("leave").status_code == 200


@pytest.mark.parametrize("name", ["parent", "adult", "child", "pet"])
def test_transfer_needs_another_parent(demo, parent_client, name):
    response = parent_client.post("transfer", {"member_id": getattr(demo, name).id})

    assert get_error(response) == (409, "parent_successor_required")


def test_transfer_refuses_a_removed_parent(demo, parent_client):
    parent_client.delete(f"members/{demo.co_parent.id}")

    response = parent_client.post("transfer", {"member_id": demo.co_parent.id})

    assert get_error(response) == (409, "parent_successor_required")


def test_leaving_ends_access(demo):
    client = FamilyClient(demo.adult)

    client.post("leave")

    assert get_error(client.get("sync")) == (403, "membership_ended")
