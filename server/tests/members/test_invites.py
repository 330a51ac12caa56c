from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from porchlight.families.models import Member, Tier
from porchlight.members.models import Invite
from porchlight.members.services import invites
from porchlight.members.views.invites import FAILED_CODES_PER_ADDRESS, FAILED_CODES_PER_USER
from porchlight.notifications.models import Notification
from tests.members.support import accept_invite, create_invite, get_error, post_invite, post_role
from tests.support.clients import FamilyClient, UserClient
from tests.support.families import create_family, create_user, update_family
from tests.support.threads import run_concurrently

UNKNOWN_CODE = "00000000"


def travel_by(**duration):
    return time_machine.travel(timezone.now() + timedelta(**duration))


def test_code_has_8_characters_without_look_alikes(parent_client):
    code = create_invite(parent_client).code

    assert len(code) == 8
    assert not set(code) & set("0O1IL5S8B")


@pytest.mark.parametrize("role", ["parent", "co_parent", "adult", "service_worker", "observer"])
def test_user_joins_with_the_invites_role(parent_client, role):
    response = accept_invite(create_user(), create_invite(parent_client, role).code)

    assert Member.objects.get(id=response.json()["member_id"]).role == role


def test_child_joins_with_school_and_chat_only(parent_client):
    response = accept_invite(create_user(is_child=True), create_invite(parent_client, "child").code)

    member_id = response.json()["member_id"]
    permissions = parent_client.pull_records("members")[member_id]["permissions"]
    assert {name for name, is_on in permissions.items() if is_on} == {
        "school_visible",
        "chat_enabled",
    }


def test_pet_cannot_be_invited(parent_client):
    assert list(post_invite(parent_client, "pet").json()["fields"]) == ["role"]


def test_code_ignores_case_and_spaces(parent_client):
    code = create_invite(parent_client).code.lower()

    assert accept_invite(create_user(), f" {code[:4]} {code[4:]} ").status_code == 201


def test_joining_notifies_the_parents(demo, parent_client):
    response = accept_invite(create_user(), create_invite(parent_client).code)

    rows = Notification.objects.filter(type="member_joined", ref_id=response.json()["member_id"])
    assert {row.member_id for row in rows} == {demo.parent.id, demo.co_parent.id}


def test_code_works_until_the_seventh_day_ends(parent_client):
    code = create_invite(parent_client).code

    with travel_by(days=6, hours=23):
        assert accept_invite(create_user(), code).status_code == 201


def test_code_expires_after_7_days(parent_client):
    code = create_invite(parent_client).code

    with travel_by(days=7, seconds=1):
        assert get_error(accept_invite(create_user(), code)) == (409, "invite_expired")


def test_already_used_outranks_expired(parent_client):
    code = create_invite(parent_client).code
    accept_invite(create_user(), code)

    with travel_by(days=8):
        assert get_error(accept_invite(create_user(), code)) == (409, "invite_already_used")


@pytest.mark.django_db(transaction=True)
def test_two_users_with_one_code_add_one_member(parent_client):
    code = create_invite(parent_client).code
    users = [create_user(), create_user()]

    responses = run_concurrently(*[lambda user=user: accept_invite(user, code) for user in users])

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_revoked_code_is_unknown(parent_client):
    invite = create_invite(parent_client)

    parent_client.delete(f"invites/{invite.id}")

    assert get_error(accept_invite(create_user(), invite.code)) == (404, "invite_not_found")


def test_code_stays_expired_once_its_issuer_was_demoted(demo, parent_client):
    code = create_invite(FamilyClient(demo.co_parent)).code

    post_role(parent_client, demo.co_parent, "adult")
    post_role(parent_client, demo.co_parent, "co_parent")

    assert get_error(accept_invite(create_user(), code)) == (409, "invite_expired")


def test_code_expires_when_its_issuer_leaves(demo):
    client = FamilyClient(demo.co_parent)
    code = create_invite(client).code

    client.post("leave")

    assert get_error(accept_invite(create_user(), code)) == (409, "invite_expired")


def test_code_outlasts_changes_to_other_members(demo, parent_client):
    code = create_invite(parent_client).code

    parent_client.delete(f"members/{demo.co_parent.id}")

    assert accept_invite(create_user(), code).status_code == 201


def test_full_family_issues_no_code(demo, parent_client):
    update_family(demo.family, tier=Tier.FREE)

    assert get_error(post_invite(parent_client)) == (403, "tier_limit_exceeded")
    assert not Invite.objects.exists()


def test_limit_at_join_leaves_the_code_valid(demo, parent_client):
    user, code = create_user(), create_invite(parent_client).code
    update_family(demo.family, tier=Tier.FREE)

    assert get_error(accept_invite(user, code)) == (403, "tier_limit_exceeded")

    update_family(demo.family, tier=Tier.PREMIUM)
    assert accept_invite(user, code).status_code == 201


def test_open_invite_count_is_limited(parent_client, monkeypatch):
    monkeypatch.setattr(invites, "MAX_OPEN_INVITE_COUNT", 1)
    create_invite(parent_client)

    assert get_error(post_invite(parent_client)) == (409, "too_many_invites")


def test_member_cannot_join_again(demo, parent_client):
    response = accept_invite(demo.observer.user, create_invite(parent_client, "parent").code)

    assert get_error(response) == (409, "already_member")


def test_removed_member_can_be_invited_again(demo, parent_client):
    parent_client.delete(f"members/{demo.adult.id}")

    assert accept_invite(demo.adult.user, create_invite(parent_client).code).status_code == 201


def test_username_account_needs_a_child_invite(parent_client):
    response = accept_invite(create_user(is_child=True), create_invite(parent_client).code)

    assert get_error(response) == (403, "child_invite_required")


@pytest.mark.parametrize("name", ["child", "adult"])
def test_member_of_another_family_cannot_join_as_a_child(parent_client, name):
    user = getattr(create_family(with_records=False), name).user

    response = accept_invite(user, create_invite(parent_client, "child").code)

    assert get_error(response) == (403, "child_single_family")


def test_attached_login_keeps_the_member_even_in_a_full_family(demo, parent_client):
    update_family(demo.family, tier=Tier.FREE)
    invite = create_invite(parent_client, "child", member_id=demo.young_child.id)
    user = create_user(is_child=True)

    accept_invite(user, invite.code)

    member = user.memberships.get()
    assert (member.id, member.display_name) == (demo.young_child.id, "Mateo")


def test_second_code_for_the_same_child_expires(demo, parent_client):
    first, second = (
        create_invite(parent_client, "child", member_id=demo.young_child.id) for _ in range(2)
    )

    accept_invite(create_user(is_child=True), first.code)

    response = accept_invite(create_user(is_child=True), second.code)
    assert get_error(response) == (409, "invite_expired")


def test_code_for_a_removed_child_expires(demo, parent_client):
    invite = create_invite(parent_client, "child", member_id=demo.young_child.id)

    parent_client.delete(f"members/{demo.young_child.id}")

    response = accept_invite(create_user(is_child=True), invite.code)
    assert get_error(response) == (409, "invite_expired")


@pytest.mark.parametrize(
    ("name", "role"), [("child", "child"), ("pet", "child"), ("young_child", "adult")]
)
def test_login_attaches_only_to_a_child_without_one(demo, parent_client, name, role):
    response = post_invite(parent_client, role, member_id=getattr(demo, name).id)

    assert get_error(response) == (409, "login_not_attachable")


def guess_codes(user, attempt_count):
    client = UserClient(user)
    for _ in range(attempt_count):
        response = client.post("invites/accept", {"code": UNKNOWN_CODE, "display_name": "Sam"})
        assert response.status_code == 404


def test_guessing_blocks_even_a_valid_code(parent_client):
    user, code = create_user(), create_invite(parent_client).code
    guess_codes(user, FAILED_CODES_PER_USER.max_count)

    assert get_error(accept_invite(user, code)) == (429, "rate_limited")


def test_guessing_block_ends_after_15_minutes(parent_client):
    user, code = create_user(), create_invite(parent_client).code
    guess_codes(user, FAILED_CODES_PER_USER.max_count)

    with travel_by(minutes=16):
        assert accept_invite(user, code).status_code == 201


def test_guessing_with_many_accounts_blocks_the_address():
    for _ in range(FAILED_CODES_PER_ADDRESS.max_count // FAILED_CODES_PER_USER.max_count):
        guess_codes(create_user(), FAILED_CODES_PER_USER.max_count)

    assert get_error(accept_invite(create_user(), UNKNOWN_CODE)) == (429, "rate_limited")
