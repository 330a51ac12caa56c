from random import Random

import pytest
from django.db import IntegrityError

from porchlight.rewards.models import PointTransaction, Redemption
from porchlight.rewards.points import get_balance
from porchlight.routines.models import RoutineRun
from porchlight.tasks.models import Task
from tests.media.support import upload_image
from tests.rewards.support import (
    assert_balances_equal_transactions,
    get_amounts,
    give_points,
    post_redemption,
    request_reward,
)
from tests.routines.support import create_routine, set_step
from tests.support.clients import FamilyClient
from tests.support.threads import run_concurrently
from tests.tasks.support import create_task, submit_photo_task

OPERATION_COUNT = 150


def compute_expected_balance(member):
    """From the state of tasks, runs and redemptions alone, without reading transactions."""
    tasks = Task.objects.filter(assignee=member, status="approved")
    runs = RoutineRun.objects.filter(routine__assignee=member, is_awarded=True)
    redemptions = Redemption.objects.filter(member=member, status="approved")
    earned = sum(task.points for task in tasks) + sum(run.routine.points for run in runs)
    return earned - sum(redemption.cost for redemption in redemptions)


@pytest.mark.parametrize("seed", range(3))
def test_any_order_of_operations_keeps_balances_equal_to_transactions(
    demo, parent_client, child_client, seed
):
    random = Random(seed)
    children = [demo.child, demo.young_child]
    photo_key = upload_image(child_client)
    for index in range(6):
        create_task(
            parent_client,
            children[index % 2],
            points=random.randint(1, 20),
            requires_photo=index % 3 == 0,
            repeat=random.choice(["none", "daily"]),
            rotation_ids=[child.id for child in children],
        )
    routine = create_routine(parent_client, demo.child)
    reward_id = parent_client.create_record("rewards", name="Ice cream", cost=9)

    def change_task(client):
        task = random.choice(Task.objects.order_by("created_at"))
        action = random.choice(["complete", "complete", "reopen", "approve", "send-back"])
        body = {"reason": "Again", "photo_key": photo_key if client is child_client else None}
        return client.post(f"tasks/{task.id}/{action}", body)

    def change_step(client):
        return set_step(client, routine, random.randrange(3), checked=random.random() < 0.8)

    def redeem_or_decide(client):
        redemptions = Redemption.objects.order_by("created_at")
        if not redemptions or random.random() < 0.5:
            return post_redemption(client, reward_id, random.choice(children))
        action = random.choice(["approve", "reject"])
        return parent_client.post(f"redemptions/{random.choice(redemptions).id}/{action}")

    for _ in range(OPERATION_COUNT):
        operation = random.choice([change_task, change_task, change_step, redeem_or_decide])
        assert operation(random.choice([parent_client, child_client])).status_code < 500

    assert PointTransaction.objects.count() >= 10
    assert_balances_equal_transactions(demo.family)
    for child in children:
        assert get_balance(child.id) == compute_expected_balance(child)


def test_demo_balances_equal_their_transactions(filled_demo):
    assert get_balance(filled_demo.child.id) == 85
    assert_balances_equal_transactions(filled_demo.family)


def test_database_refuses_a_second_award(demo, parent_client):
    parent_client.post(f"{create_task(parent_client, demo.child, points=5)}/complete")
    award = PointTransaction.objects.values("family_id", "member_id", "kind", "source_id").get()

    with pytest.raises(IntegrityError, match="transaction_one_per_source"):
        PointTransaction.objects.create(**award, amount=5, title="Again")


@pytest.mark.django_db(transaction=True)
def test_two_parents_approving_at_once_award_once(demo, parent_client, child_client):
    route = submit_photo_task(parent_client, child_client, points=7)
    co_parent_client = FamilyClient(demo.co_parent)

    responses = run_concurrently(
        lambda: parent_client.post(f"{route}/approve"),
        lambda: co_parent_client.post(f"{route}/approve"),
    )

    assert [response.status_code for response in responses] == [200, 200]
    assert get_balance(demo.child.id) == 7


@pytest.mark.django_db(transaction=True)
def test_two_phones_completing_at_once_create_one_successor(demo, parent_client, child_client):
    route = create_task(parent_client, demo.child, points=4, repeat="daily")

    run_concurrently(
        lambda: parent_client.post(f"{route}/complete"),
        lambda: child_client.post(f"{route}/complete"),
    )

    assert Task.objects.count() == 2
    assert get_amounts(demo.child) == [4]


@pytest.mark.django_db(transaction=True)
def test_last_two_steps_at_once_award_once(demo, parent_client, child_client):
    routine = create_routine(parent_client, demo.child)
    set_step(child_client, routine, 0)

    run_concurrently(
        lambda: set_step(parent_client, routine, 1), lambda: set_step(child_client, routine, 2)
    )

    assert get_amounts(demo.child) == [10]


@pytest.mark.django_db(transaction=True)
def test_two_approvals_at_once_cannot_overdraw(demo, parent_client, child_client):
    give_points(parent_client, demo.child, 30)
    first_id, second_id = [request_reward(parent_client, child_client, cost=20) for _ in range(2)]
    co_parent_client = FamilyClient(demo.co_parent)

    responses = run_concurrently(
        lambda: parent_client.post(f"redemptions/{first_id}/approve"),
        lambda: co_parent_client.post(f"redemptions/{second_id}/approve"),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert get_balance(demo.child.id) == 10
