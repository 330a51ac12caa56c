import pytest

from porchlight.accounts.models import User
from porchlight.families.models import Family
from porchlight.health.models import HealthItem
from tests.members.support import (
    CONFIRMATION,
    accept_invite,
    create_invite,
    delete_account,
    get_error,
    post_family,
)
from tests.support.clients import FamilyClient, UserClient
from tests.support.families import create_user


@pytest.mark.parametrize("name", ["co_parent", "adult", "service_worker", "observer"])
def test_deleting_an_account_ends_access_and_membership_at_once(demo, parent_client, name):
    member = getattr(demo, name)
    client = FamilyClient(member)

    delete_account(client)

    assert client.get("/api/v1/me").status_code == 401
    assert parent_client.pull_records("members")[str(member.id)]["status"] == "removed"


@pytest.mark.parametrize("confirmation", ["", "delete", "yes"])
def test_deletion_needs_the_typed_word(demo, confirmation):
    response = FamilyClient(demo.adult).post("/api/v1/me/delete", {"confirmation": confirmation})

    assert list(response.json()["fields"]) == ["confirmation"]


def test_child_cannot_delete_their_own_account(child_client):
    assert get_error(delete_account(child_client)) == (403, "parent_required")


def test_username_account_without_a_family_deletes_itself():
    assert delete_account(UserClient(create_user(is_child=True))).status_code == 204


def test_owner_with_other_members_must_transfer_first(parent_client):
    assert get_error(delete_account(parent_client)) == (409, "ownership_transfer_required")


def test_refused_deletion_changes_no_other_family(parent_client):
    # The lowest id is locked, and so deleted, before the refusal.
    post_family(parent_client, id="00000000-0000-4000-8000-000000000000")

    delete_account(parent_client)

    assert len(parent_client.get("/api/v1/me").json()["memberships"]) == 2


def test_owner_deletes_their_account_after_a_transfer(demo, parent_client):
    parent_client.post("transfer", {"member_id": demo.co_parent.id})

    assert delete_account(parent_client).status_code == 204


def test_only_members_family_is_deleted_with_the_account():
    client = UserClient(create_user())
    post_family(client)

    delete_account(client)

    assert Family.objects.get().deletion_requested_at is not None


def test_deleting_a_family_needs_the_typed_word(parent_client):
    response = parent_client.post("delete", {"confirmation": "yes"})

    assert list(response.json()["fields"]) == ["confirmation"]


def test_deleting_a_family_ends_the_membership_and_keeps_adults_accounts(demo, parent_client):
    client = FamilyClient(demo.adult)

    parent_client.post("delete", CONFIRMATION)

    assert get_error(client.get("sync")) == (403, "membership_ended")
    assert client.get("/api/v1/me").json()["memberships"] == []


def test_deleting_a_family_closes_its_childrens_accounts(parent_client, child_client):
    parent_client.post("delete", CONFIRMATION)

    assert child_client.get("/api/v1/me").status_code == 401


def test_deleted_familys_code_is_unknown(parent_client):
    code = create_invite(parent_client).code

    parent_client.post("delete", CONFIRMATION)

    assert get_error(accept_invite(create_user(), code)) == (404, "invite_not_found")


def test_parent_deletes_a_childs_account(demo, parent_client, child_client):
    parent_client.post(f"members/{demo.child.id}/delete-account", CONFIRMATION)

    assert child_client.get("/api/v1/me").status_code == 401
    assert User.objects.get(id=demo.child.user_id).deletion_requested_at is not None


def test_child_without_a_login_is_erased_at_once(demo, parent_client):
    parent_client.post(f"members/{demo.young_child.id}/delete-account", CONFIRMATION)

    member = parent_client.pull_records("members")[str(demo.young_child.id)]
    assert (member["display_name"], member["birth_year"]) == ("Former member", None)


def test_removed_childs_records_are_erased_at_once(demo, parent_client):
    parent_client.create_record("health-items", member_id=demo.child.id, type="allergy", name="Nut")
    parent_client.delete(f"members/{demo.child.id}")

    parent_client.post(f"members/{demo.child.id}/delete-account", CONFIRMATION)

    assert not HealthItem.objects.exists()
    assert parent_client.pull_records("members")[str(demo.child.id)]["is_deleted"]


def test_erasing_a_removed_childs_records_keeps_the_account(demo, parent_client, child_client):
    parent_client.delete(f"members/{demo.child.id}")

    parent_client.post(f"members/{demo.child.id}/delete-account", CONFIRMATION)

    assert child_client.get("/api/v1/me").status_code == 200


def test_child_awaiting_the_purge_job_is_marked_deleted(demo, parent_client):
    parent_client.post(f"members/{demo.child.id}/delete-account", CONFIRMATION)

    assert parent_client.pull_records("members")[str(demo.child.id)]["is_deleted"]


def test_parent_cannot_delete_an_adults_account(demo, parent_client):
    response = parent_client.post(f"members/{demo.adult.id}/delete-account", CONFIRMATION)

    assert get_error(response) == (403, "child_only")
