from uuid import uuid4

import pytest

from porchlight.accounts.models import User
from porchlight.families.models import Tier
from tests.members.support import accept_invite, create_invite, get_error, post_role
from tests.support.clients import FamilyClient
from tests.support.families import create_user, update_family

NEW_PASSWORD = {"password": "purple giraffe"}


def post_profile(client, role):
    return client.post("members", {"id": uuid4(), "role": role, "display_name": "Mia"})


def give_child_an_email_address(demo):
    User.objects.filter(id=demo.child.user_id).update(email="lena@example.com")


@pytest.mark.parametrize("role", ["child", "pet"])
def test_parent_adds_a_member_without_a_login(parent_client, role):
    member_id = post_profile(parent_client, role).json()["id"]

    member = parent_client.pull_records("members")[member_id]
    assert (member["role"], member["user_id"]) == (role, None)


def test_adult_role_needs_an_invite(parent_client):
    assert get_error(post_profile(parent_client, "parent")) == (409, "invite_required")


def test_pet_counts_toward_the_member_limit(demo, parent_client):
    update_family(demo.family, tier=Tier.FREE)

    assert get_error(post_profile(parent_client, "pet")) == (403, "tier_limit_exceeded")


@pytest.mark.parametrize("emoji", ["🦄", "🐿️", "👩🏽‍🚀"])
def test_child_changes_their_own_emoji(demo, child_client, emoji):
    child_client.patch(f"members/{demo.child.id}", {"emoji": emoji})

    assert child_client.pull_records("members")[str(demo.child.id)]["emoji"] == emoji


@pytest.mark.parametrize("body", [{"display_name": "Boss"}, {"birth_year": 1990}])
def test_child_cannot_change_their_name_or_birth_year(demo, child_client, body):
    assert child_client.patch(f"members/{demo.child.id}", body).status_code == 403


def test_patch_changes_neither_role_nor_permissions(demo):
    body = {"role": "parent", "permissions": {"health_visible": True}, "points_balance": 99}

    FamilyClient(demo.adult).patch(f"members/{demo.adult.id}", body)

    member = demo.adult
    member.refresh_from_db()
    assert (member.role, member.health_visible, member.points_balance) == ("adult", False, 0)


@pytest.mark.parametrize(
    ("name", "value"),
    [("birth_year", 1899), ("birth_year", 2999), ("emoji", "text"), ("color", "#ff0000")],
)
def test_invalid_profile_field_gets_a_field_error(demo, parent_client, name, value):
    response = parent_client.patch(f"members/{demo.child.id}", {name: value})

    assert list(response.json()["fields"]) == [name]


def test_parent_gets_a_childs_username(demo, parent_client):
    member = parent_client.pull_records("members")[str(demo.child.id)]

    assert member["username"] == demo.child.user.username


@pytest.mark.parametrize(("reader_name", "member_name"), [("adult", "child"), ("parent", "adult")])
def test_other_logins_are_not_sent(demo, reader_name, member_name):
    members = FamilyClient(getattr(demo, reader_name)).pull_records("members")

    assert members[str(getattr(demo, member_name).id)]["username"] is None


def test_role_change_resets_permissions(demo, parent_client):
    post_role(parent_client, demo.co_parent, "adult")

    demo.co_parent.refresh_from_db()
    assert (demo.co_parent.role, demo.co_parent.health_visible) == ("adult", False)


def test_repeating_the_role_keeps_permissions(demo, parent_client):
    parent_client.post(f"members/{demo.adult.id}/set-permissions", {"health_visible": True})

    post_role(parent_client, demo.adult, "adult")

    demo.adult.refresh_from_db()
    assert demo.adult.health_visible


def test_demotion_empties_the_cache_of_what_only_parents_see(demo, parent_client):
    create_invite(parent_client)
    client = FamilyClient(demo.co_parent)
    assert client.pull_records("invites")

    post_role(parent_client, demo.co_parent, "observer")

    assert client.pull_records("invites") == {}
    assert client.cache["members"][str(demo.child.id)]["birth_year"] is None


@pytest.mark.parametrize(
    ("name", "role", "expected_code"),
    [
        ("adult", "child", "role_not_allowed"),
        ("adult", "pet", "role_not_allowed"),
        ("young_child", "parent", "login_required"),
        ("child", "adult", "email_required"),
        ("parent", "co_parent", "owner_protected"),
    ],
)
def test_refused_role_change(demo, name, role, expected_code):
    response = post_role(FamilyClient(demo.co_parent), getattr(demo, name), role)

    assert get_error(response) == (409, expected_code)


def test_child_with_an_email_address_can_become_an_adult(demo, parent_client):
    give_child_an_email_address(demo)

    assert post_role(parent_client, demo.child, "adult").status_code == 200


def test_owner_cannot_be_removed(demo):
    response = FamilyClient(demo.co_parent).delete(f"members/{demo.parent.id}")

    assert get_error(response) == (409, "owner_protected")


def test_last_parent_cannot_step_down(demo, parent_client):
    parent_client.delete(f"members/{demo.co_parent.id}")

    assert get_error(post_role(parent_client, demo.parent, "adult")) == (409, "last_parent")


def test_permission_change_keeps_the_others_and_sends_a_snapshot(demo, parent_client, child_client):
    child_client.pull_changes()

    parent_client.post(f"members/{demo.child.id}/set-permissions", {"chat_enabled": False})

    assert child_client.pull_changes()["is_snapshot"]
    permissions = child_client.cache["members"][str(demo.child.id)]["permissions"]
    assert (permissions["chat_enabled"], permissions["school_visible"]) == (False, True)


@pytest.mark.parametrize(
    ("name", "body"),
    [
        ("observer", {"chat_enabled": True}),
        ("service_worker", {"health_visible": True}),
        ("adult", {"safety_enabled": True}),
        ("co_parent", {"chat_enabled": False}),
    ],
)
def test_permission_outside_the_role_is_refused(demo, parent_client, name, body):
    response = parent_client.post(f"members/{getattr(demo, name).id}/set-permissions", body)

    assert get_error(response) == (409, "permission_fixed")


def test_removal_ends_access_at_once(demo, parent_client, child_client):
    parent_client.delete(f"members/{demo.child.id}")

    assert get_error(child_client.get("sync")) == (403, "membership_ended")


def test_removed_member_keeps_their_name_for_history(demo, parent_client):
    parent_client.delete(f"members/{demo.adult.id}")

    member = parent_client.pull_records("members")[str(demo.adult.id)]
    assert (member["status"], member["display_name"]) == ("removed", "Emir")


def test_password_reset_sets_the_password_and_names_the_login(demo, parent_client):
    response = parent_client.post(f"members/{demo.child.id}/reset-password", NEW_PASSWORD)

    user = User.objects.get(id=demo.child.user_id)
    assert response.json() == {"username": user.username}
    assert user.check_password(NEW_PASSWORD["password"])


def test_password_reset_signs_the_child_out(demo, parent_client, child_client):
    parent_client.post(f"members/{demo.child.id}/reset-password", NEW_PASSWORD)

    assert child_client.get("sync").status_code == 401


def test_common_password_gets_a_field_error(demo, parent_client):
    route = f"members/{demo.child.id}/reset-password"

    assert "password" in parent_client.post(route, {"password": "password"}).json()["fields"]


def test_adults_password_cannot_be_reset(demo, parent_client):
    response = parent_client.post(f"members/{demo.adult.id}/reset-password", NEW_PASSWORD)

    assert get_error(response) == (403, "child_only")


def test_password_of_an_email_account_cannot_be_reset(demo, parent_client):
    give_child_an_email_address(demo)

    response = parent_client.post(f"members/{demo.child.id}/reset-password", NEW_PASSWORD)

    assert get_error(response) == (409, "username_account_only")


def test_removed_childs_password_cannot_be_reset(demo, parent_client):
    parent_client.delete(f"members/{demo.child.id}")

    response = parent_client.post(f"members/{demo.child.id}/reset-password", NEW_PASSWORD)

    assert get_error(response) == (409, "member_removed")


def test_each_refusal_has_its_own_message_in_each_language(demo, parent_client):
    used, expired = create_invite(parent_client), create_invite(FamilyClient(demo.co_parent))
    valid = create_invite(parent_client)
    accept_invite(create_user(), used.code)
    all_options = [{"headers": {"Accept-Language": code}} for code in ["en", "de", "bs", "es"]]

    responses = [parent_client.post("leave", **options) for options in all_options]
    parent_client.delete(f"members/{demo.co_parent.id}")
    update_family(demo.family, tier=Tier.FREE)
    for options in all_options:
        responses.append(parent_client.post("leave", **options))
        for invite in (used, expired, valid):
            responses.append(accept_invite(create_user(), invite.code, **options))

    errors = [response.json() for response in responses]
    assert {error["code"] for error in errors} == {
        "owner_protected",
        "last_parent",
        "invite_already_used",
        "invite_expired",
        "tier_limit_exceeded",
    }
    assert len({error["message"] for error in errors}) == 5 * 4
