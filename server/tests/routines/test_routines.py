from uuid import uuid4

import pytest

from porchlight.rewards.points import get_balance
from porchlight.routines.models import Routine, RoutineRun
from tests.rewards.support import get_amounts
from tests.routines.support import (
    EVERY_DAY,
    build_routine_body,
    check_all_steps,
    create_routine,
    set_step,
)
from tests.support.families import update_access, update_family

STEP = {"id": str(uuid4()), "title": "Wash"}


@pytest.fixture
def routine(demo, parent_client):
    """The child's daily routine of three steps and 10 points, created two weeks ago."""
    routine = create_routine(parent_client, demo.child)
    Routine.objects.update(created_at=demo.get_datetime(-14, 12))
    return routine


def get_streaks():
    return list(RoutineRun.objects.order_by("date").values_list("streak", flat=True))


def test_points_are_added_once_per_date(demo, child_client, routine):
    check_all_steps(child_client, routine)

    set_step(child_client, routine, 1, checked=False)
    set_step(child_client, routine, 1)

    assert get_amounts(demo.child) == [10]


def test_unchecking_keeps_the_points(demo, child_client, routine):
    check_all_steps(child_client, routine)

    set_step(child_client, routine, 1, checked=False)

    assert not RoutineRun.objects.get().completed
    assert get_balance(demo.child.id) == 10


def test_unfinished_run_earns_nothing(demo, child_client, routine):
    set_step(child_client, routine, 0)
    set_step(child_client, routine, 1)

    assert get_amounts(demo.child) == []


def test_steps_from_two_phones_merge_into_one_run(parent_client, child_client, routine):
    set_step(child_client, routine, 0)
    set_step(parent_client, routine, 1)
    set_step(child_client, routine, 2)

    assert RoutineRun.objects.get().completed


def test_offline_check_counts_for_its_own_date(demo, child_client, routine):
    check_all_steps(child_client, routine, demo.get_date(-1))
    check_all_steps(child_client, routine)

    assert get_amounts(demo.child) == [10, 10]


@pytest.mark.parametrize("day_offset", [1, -15])
def test_future_date_or_one_before_creation_is_refused(demo, child_client, routine, day_offset):
    response = set_step(child_client, routine, 0, date=demo.get_date(day_offset))

    assert response.json()["code"] == "date_not_checkable"


def test_unscheduled_date_is_refused(demo, parent_client, child_client):
    weekdays = [day for day in EVERY_DAY if day != demo.get_date().isoweekday()]
    routine = create_routine(parent_client, demo.child, weekdays=weekdays)

    assert set_step(child_client, routine, 0).json()["code"] == "date_not_checkable"


def test_reordering_keeps_the_checked_step(parent_client, child_client, routine):
    set_step(child_client, routine, 0)

    parent_client.patch(f"routines/{routine.id}", {"steps": routine.steps[::-1]})

    [run] = child_client.pull_records("routine-runs").values()
    assert run["completed_steps"] == [routine.steps[0]["id"]]


def test_removing_the_last_open_step_completes_today(demo, parent_client, child_client, routine):
    set_step(child_client, routine, 0)

    parent_client.patch(f"routines/{routine.id}", {"steps": routine.steps[:1]})

    assert get_amounts(demo.child) == [10]


def test_check_of_a_removed_step_is_ignored(parent_client, child_client, routine):
    parent_client.patch(f"routines/{routine.id}", {"steps": routine.steps[:1]})

    response = set_step(child_client, routine, 2)

    assert response.status_code == 200
    assert not RoutineRun.objects.exists()


def test_run_id_of_another_record_is_replaced(demo, child_client, routine):
    body = {"date": demo.get_date(), "step_id": routine.steps[0]["id"], "checked": True}

    child_client.post(f"routines/{routine.id}/set-step", {**body, "run_id": routine.id})

    assert RoutineRun.objects.get().id != routine.id


def test_late_check_joins_two_streaks(demo, child_client, routine):
    for day_offset in [-3, -1, 0, -2]:
        check_all_steps(child_client, routine, demo.get_date(day_offset))

    assert get_streaks() == [1, 2, 3, 4]


def test_missed_date_restarts_the_streak(demo, child_client, routine):
    for day_offset in [-3, -2, 0]:
        check_all_steps(child_client, routine, demo.get_date(day_offset))

    assert get_streaks() == [1, 2, 1]


def test_streak_skips_unscheduled_dates(demo, parent_client):
    routine = create_routine(parent_client, demo.child, weekdays=[demo.get_date().isoweekday()])

    for day_offset in [-7, 0]:
        check_all_steps(parent_client, routine, demo.get_date(day_offset))

    assert get_streaks() == [1, 2]


def test_reassigning_removes_the_runs_from_the_childs_cache(
    demo, parent_client, child_client, routine
):
    set_step(child_client, routine, 0)
    child_client.pull_changes()

    parent_client.patch(f"routines/{routine.id}", {"assignee_id": demo.young_child.id})

    assert child_client.pull_records("routine-runs") == {}


def test_removed_members_routine_becomes_unassigned(demo, routine):
    update_access(demo.child, status="removed")

    assert Routine.objects.get().assignee is None


def test_free_allows_three_routines(demo, parent_client):
    update_family(demo.family, tier="free")
    for _ in range(3):
        create_routine(parent_client, demo.child)

    response = parent_client.post("routines", build_routine_body(demo.child))

    assert (response.json()["code"], response.json()["limit"]) == (
        "tier_limit_exceeded",
        "routines",
    )


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("points", 1001),
        ("points", -1),
        ("weekdays", []),
        ("weekdays", [0]),
        ("steps", []),
        ("steps", [STEP, STEP]),
        ("steps", [{"id": STEP["id"]}]),
        ("steps", [{"id": str(uuid4()), "title": "Wash"} for _ in range(21)]),
    ],
)
def test_invalid_field_is_refused(parent_client, routine, name, value):
    response = parent_client.patch(f"routines/{routine.id}", {name: value})

    assert list(response.json()["fields"]) == [name]


def test_service_worker_cannot_be_the_assignee(demo, parent_client):
    response = parent_client.post("routines", build_routine_body(demo.service_worker))

    assert list(response.json()["fields"]) == ["assignee_id"]
