from uuid import uuid4

import pytest

from porchlight.rewards.models import Redemption
from porchlight.rewards.points import get_balance
from tests.rewards.support import get_notified_names, give_points, post_redemption, request_reward
from tests.support.families import create_family, update_access


@pytest.fixture
def route(demo, parent_client, child_client):
    """A pending redemption that costs 20 of the child's 30 points."""
    give_points(parent_client, demo.child, 30)
    return f"redemptions/{request_reward(parent_client, child_client, cost=20)}"


def test_redeeming_needs_the_balance(demo, parent_client, child_client):
    give_points(parent_client, demo.child, 5)
    reward_id = parent_client.create_record("rewards", name="Ice cream", cost=20)

    response = post_redemption(child_client, reward_id, demo.child)

    assert response.json()["code"] == "insufficient_points"


def test_request_keeps_the_balance_and_notifies_the_parents(demo, route):
    assert get_balance(demo.child.id) == 30
    assert get_notified_names("redemption_requested") == {"Amina", "Jonas"}


@pytest.mark.parametrize(
    ("action", "status", "expected_balance"),
    [("approve", "approved", 10), ("reject", "rejected", 30)],
)
def test_only_approval_deducts(demo, parent_client, route, action, status, expected_balance):
    parent_client.post(f"{route}/{action}")

    assert get_balance(demo.child.id) == expected_balance
    assert get_notified_names(f"redemption_{status}") == {"Lena"}


@pytest.mark.parametrize(("first", "second"), [("approve", "reject"), ("reject", "approve")])
def test_first_decision_wins(parent_client, route, first, second):
    parent_client.post(f"{route}/{first}")

    response = parent_client.post(f"{route}/{second}")

    assert response.json()["code"] == "redemption_already_decided"


def test_cost_is_fixed_at_request_time(demo, parent_client, route):
    parent_client.patch(f"rewards/{Redemption.objects.get().reward_id}", {"cost": 25})

    parent_client.post(f"{route}/approve")

    assert get_balance(demo.child.id) == 10


def test_request_outlives_its_reward(demo, parent_client, route):
    parent_client.delete(f"rewards/{Redemption.objects.get().reward_id}")

    parent_client.post(f"{route}/approve")

    assert get_balance(demo.child.id) == 10


def test_approval_that_the_balance_no_longer_covers_is_refused(demo, parent_client, route):
    give_points(parent_client, demo.child, -15)

    response = parent_client.post(f"{route}/approve")

    assert response.json()["code"] == "insufficient_points"
    assert Redemption.objects.get().status == "pending"


def test_child_withdraws_a_pending_request(child_client, route):
    child_client.delete(route)

    assert not Redemption.objects.exists()


def test_approved_redemption_cannot_be_withdrawn(parent_client, child_client, route):
    parent_client.post(f"{route}/approve")

    assert child_client.delete(route).status_code == 409


def test_removal_withdraws_pending_requests(demo, route):
    update_access(demo.child, status="removed")

    assert not Redemption.objects.exists()


def test_parent_redeems_at_once_for_child_without_login(demo, parent_client):
    give_points(parent_client, demo.young_child, 25)
    reward_id = parent_client.create_record("rewards", name="Ice cream", cost=20)

    post_redemption(parent_client, reward_id, demo.young_child)

    assert get_balance(demo.young_child.id) == 5


def test_another_familys_member_is_a_field_error(parent_client):
    reward_id = parent_client.create_record("rewards", name="Hug", cost=0)

    response = post_redemption(parent_client, reward_id, create_family(with_records=False).child)

    assert list(response.json()["fields"]) == ["member_id"]


def test_pending_request_count_is_limited(demo, parent_client, child_client):
    reward_id = parent_client.create_record("rewards", name="Hug", cost=0)

    responses = [post_redemption(child_client, reward_id, demo.child) for _ in range(21)]

    assert [response.status_code for response in responses] == [201] * 20 + [409]


@pytest.mark.parametrize("cost", [-1, 1001])
def test_cost_outside_the_range_is_refused(parent_client, cost):
    response = parent_client.post("rewards", {"id": uuid4(), "name": "Pony", "cost": cost})

    assert list(response.json()["fields"]) == ["cost"]


@pytest.mark.parametrize(
    ("name", "value"), [("amount", 0), ("amount", 1001), ("amount", -1001), ("title", "")]
)
def test_invalid_adjustment_is_refused(demo, parent_client, name, value):
    body = {"id": uuid4(), "member_id": demo.child.id, "amount": 5, "title": "Helping out"}

    response = parent_client.post("point-transactions", {**body, name: value})

    assert list(response.json()["fields"]) == [name]


def test_adjustment_cannot_overdraw(demo, parent_client):
    body = {"id": uuid4(), "member_id": demo.child.id, "amount": -1, "title": "Oops"}

    assert parent_client.post("point-transactions", body).json()["code"] == "insufficient_points"
