from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from porchlight.sync.writes import lock_family
from porchlight.tasks.collections import TASKS
from porchlight.tasks.models import Task
from tests.rewards.support import get_notified_names
from tests.support.clients import FamilyClient
from tests.support.families import update_access
from tests.tasks.support import create_task, submit_photo_task


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("points", -1),
        ("points", 1001),
        ("points", 2.5),
        ("title", " "),
        ("title", "x" * 121),
        ("due_at", "9999-12-30T12:00:00Z"),
    ],
)
def test_invalid_field_is_refused(parent_client, name, value):
    response = parent_client.post("tasks", {"id": uuid4(), "title": "Dust", name: value})

    assert list(response.json()["fields"]) == [name]


@pytest.mark.parametrize(
    ("field_name", "member_name"),
    [("assignee_id", "pet"), ("assignee_id", "observer"), ("subject_id", "child")],
)
def test_member_of_the_wrong_role_is_refused(demo, parent_client, field_name, member_name):
    body = {"id": uuid4(), "title": "Dust", field_name: getattr(demo, member_name).id}

    assert list(parent_client.post("tasks", body).json()["fields"]) == [field_name]


def test_pet_can_be_the_subject(demo, parent_client):
    route = create_task(parent_client, demo.child, subject_id=demo.pet.id)

    assert parent_client.get(route).json()["subject_id"] == str(demo.pet.id)


def test_status_cannot_be_written(demo, parent_client):
    route = create_task(parent_client, demo.child, status="approved", awarded_points=50)

    task = parent_client.get(route).json()
    assert (task["status"], task["awarded_points"]) == ("open", 0)


def test_assignment_notifies_the_assignee(demo, parent_client):
    create_task(parent_client, demo.child)

    assert get_notified_names("task_assigned") == {"Lena"}


def test_reassigned_task_leaves_the_childs_cache(demo, parent_client, child_client):
    route = create_task(parent_client, demo.child)
    child_client.pull_changes()

    parent_client.patch(route, {"assignee_id": demo.young_child.id})

    assert child_client.pull_records("tasks") == {}


def test_adult_edits_own_task(demo):
    adult_client = FamilyClient(demo.adult)
    route = create_task(adult_client, demo.child)

    assert adult_client.patch(route, {"title": "Dust"}).status_code == 200


def test_adult_cannot_put_points_on_own_task(demo):
    adult_client = FamilyClient(demo.adult)
    route = create_task(adult_client, demo.adult)

    assert adult_client.patch(route, {"points": 5}).status_code == 403


def test_adult_cannot_take_over_points_that_a_parent_set(demo, parent_client):
    adult_client = FamilyClient(demo.adult)
    route = create_task(adult_client, demo.child)
    parent_client.patch(route, {"points": 50})

    assert adult_client.patch(route, {"assignee_id": demo.adult.id}).status_code == 403


def test_completed_task_keeps_its_assignee(demo, parent_client):
    route = create_task(parent_client, demo.child, points=5)
    parent_client.post(f"{route}/complete")

    response = parent_client.patch(route, {"assignee_id": demo.young_child.id})

    assert response.json()["code"] == "task_already_completed"


def test_id_of_a_deleted_awarded_task_cannot_be_reused(demo, parent_client):
    route = create_task(parent_client, demo.child, points=5)
    parent_client.post(f"{route}/complete")
    parent_client.delete(route)

    response = parent_client.post("tasks", {"id": route.removeprefix("tasks/"), "title": "Dust"})

    assert response.status_code == 409


@pytest.mark.parametrize("change", [{"status": "removed"}, {"role": "observer"}])
def test_ineligible_member_loses_open_tasks_and_keeps_history(demo, parent_client, change):
    open_route = create_task(parent_client, demo.adult, rotation_ids=[demo.adult.id, demo.child.id])
    done_route = create_task(parent_client, demo.adult)
    parent_client.post(f"{done_route}/complete")

    update_access(demo.adult, **change)

    open_task = parent_client.get(open_route).json()
    assert (open_task["assignee_id"], open_task["rotation_ids"]) == (None, [str(demo.child.id)])
    assert parent_client.get(done_route).json()["assignee_id"] == str(demo.adult.id)


def test_queued_task_for_a_removed_member_is_unassigned(demo, parent_client):
    update_access(demo.adult, status="removed")

    route = create_task(parent_client, demo.adult)

    assert parent_client.get(route).json()["assignee_id"] is None


def test_purge_keeps_the_task_and_drops_its_photo(demo, parent_client, child_client):
    route = submit_photo_task(parent_client, child_client)

    with lock_family(demo.family.id) as write:
        TASKS.purge_member(write, demo.child)

    assert parent_client.get(route).json()["photo_key"] is None


def test_old_tasks_leave_the_snapshot_and_are_paged_by_completion(demo, parent_client):
    now = timezone.now()
    for day_count in [50, 40, 60]:
        route = create_task(parent_client, demo.child, title=str(day_count))
        parent_client.post(f"{route}/complete", {"completed_at": now - timedelta(days=day_count)})

    page = parent_client.get("tasks", {"completed_before": now.isoformat()}).json()

    assert parent_client.pull_records("tasks") == {}
    assert [task["title"] for task in page["results"]] == ["40", "50", "60"]


def test_open_task_count_is_limited(demo, parent_client):
    Task.objects.bulk_create(
        Task(family=demo.family, title="Dust", created_by=demo.parent) for _ in range(2000)
    )

    response = parent_client.post("tasks", {"id": uuid4(), "title": "Dust"})

    assert response.json()["code"] == "too_many_tasks"
