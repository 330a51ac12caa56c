from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone

from porchlight.rewards.points import get_balance
from porchlight.tasks.models import Task
from tests.rewards.support import get_amounts, get_notified_names, give_points
from tests.support.clients import FamilyClient
from tests.tasks.support import create_task, submit_photo_task


def test_task_without_photo_proof_is_approved_and_awarded(demo, parent_client, child_client):
    route = create_task(parent_client, demo.child, points=10)

    child_client.post(f"{route}/complete")

    assert child_client.get(route).json()["status"] == "approved"
    assert child_client.pull_records("members")[str(demo.child.id)]["points_balance"] == 10


def test_completing_twice_awards_once(demo, parent_client, child_client):
    route = create_task(parent_client, demo.child, points=10)
    child_client.post(f"{route}/complete")

    response = parent_client.post(f"{route}/complete")

    assert response.status_code == 200
    assert get_amounts(demo.child) == [10]


def test_complete_reopen_complete_restores_the_award(demo, parent_client, child_client):
    route = create_task(parent_client, demo.child, points=8)

    for action in ["complete", "reopen", "complete"]:
        child_client.post(f"{route}/{action}")

    assert get_amounts(demo.child) == [8, -8, 8]
    assert get_balance(demo.child.id) == 8


@pytest.fixture
def spent_task_route(demo, parent_client, child_client):
    route = create_task(parent_client, demo.child, points=8)
    child_client.post(f"{route}/complete")
    give_points(parent_client, demo.child, -5)
    return route


def test_child_cannot_reopen_once_points_are_spent(child_client, spent_task_route):
    response = child_client.post(f"{spent_task_route}/reopen")

    assert response.json()["code"] == "points_already_spent"


def test_parent_reopens_spent_task_into_negative_balance(demo, parent_client, spent_task_route):
    parent_client.post(f"{spent_task_route}/reopen")

    assert get_balance(demo.child.id) == -5


def test_deleting_a_completed_task_keeps_its_points(demo, parent_client, child_client):
    route = create_task(parent_client, demo.child, points=8)
    child_client.post(f"{route}/complete")

    parent_client.delete(route)

    assert get_amounts(demo.child) == [8]


def test_parent_completes_photo_task_for_child_without_login(demo, parent_client):
    route = create_task(parent_client, demo.young_child, points=5, requires_photo=True)

    parent_client.post(f"{route}/complete")

    assert get_balance(demo.young_child.id) == 5


def test_service_worker_earns_no_points(demo, parent_client):
    route = create_task(parent_client, demo.service_worker, points=5)

    response = FamilyClient(demo.service_worker).post(f"{route}/complete")

    assert response.status_code == 200
    assert get_amounts(demo.service_worker) == []


def test_offline_completion_keeps_its_time(demo, parent_client, child_client):
    route = create_task(parent_client, demo.child)
    expected_time = timezone.now() - timedelta(days=2)

    child_client.post(f"{route}/complete", {"completed_at": expected_time})

    assert Task.objects.get().completed_at == expected_time


def test_completion_time_is_never_in_the_future(demo, parent_client, child_client):
    route = create_task(parent_client, demo.child)

    child_client.post(f"{route}/complete", {"completed_at": datetime(2999, 1, 1, tzinfo=UTC)})

    assert Task.objects.get().completed_at <= timezone.now()


def test_photo_task_needs_a_photo(demo, parent_client, child_client):
    route = create_task(parent_client, demo.child, requires_photo=True)

    response = child_client.post(f"{route}/complete")

    assert response.json()["code"] == "photo_required"


def test_photo_task_waits_without_points(demo, parent_client, child_client):
    route = submit_photo_task(parent_client, child_client)

    assert parent_client.get(route).json()["status"] == "done"
    assert get_balance(demo.child.id) == 0


def test_submitting_a_photo_notifies_the_parents(parent_client, child_client):
    submit_photo_task(parent_client, child_client)

    assert get_notified_names("task_submitted") == {"Amina", "Jonas"}


def test_approval_awards_and_notifies_the_assignee(demo, parent_client, child_client):
    route = submit_photo_task(parent_client, child_client, points=7)

    parent_client.post(f"{route}/approve")

    assert get_amounts(demo.child) == [7]
    assert get_notified_names("task_approved") == {"Lena"}


def test_sending_back_reopens_with_the_reason(parent_client, child_client):
    route = submit_photo_task(parent_client, child_client)

    parent_client.post(f"{route}/send-back", {"reason": "The bed too"})

    task = child_client.get(route).json()
    assert (task["status"], task["photo_key"]) == ("open", None)
    assert task["send_back_reason"] == "The bed too"


@pytest.mark.parametrize(("first", "second"), [("approve", "send-back"), ("send-back", "approve")])
def test_first_decision_wins(demo, parent_client, child_client, first, second):
    route = submit_photo_task(parent_client, child_client)
    parent_client.post(f"{route}/{first}", {"reason": "Again"})

    response = FamilyClient(demo.co_parent).post(f"{route}/{second}", {"reason": "Again"})

    assert response.json()["code"] == "task_already_decided"
