from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
from django.utils import timezone

from porchlight.tasks.models import Task
from tests.rewards.support import get_notified_names
from tests.tasks.support import create_task

BERLIN = ZoneInfo("Europe/Berlin")


def get_open_task():
    return Task.objects.get(status="open")


def complete_open_task(client):
    return client.post(f"tasks/{get_open_task().id}/complete")


def test_chore_rotates_through_three_members(demo, parent_client):
    first, second, third = demo.child, demo.young_child, demo.adult
    create_task(parent_client, first, repeat="daily", rotation_ids=[first.id, second.id, third.id])

    assignees = []
    for _ in range(4):
        assignees.append(get_open_task().assignee)
        complete_open_task(parent_client)

    assert assignees == [first, second, third, first]


def test_next_member_is_told_of_their_turn(demo, parent_client, child_client):
    rotation_ids = [demo.child.id, demo.adult.id]
    create_task(parent_client, demo.child, repeat="daily", rotation_ids=rotation_ids)

    complete_open_task(child_client)

    assert get_notified_names("task_rotated") == {"Emir"}


def test_next_task_is_created_once(demo, parent_client, child_client):
    route = create_task(parent_client, demo.child, repeat="weekly", due_at=timezone.now())

    for action in ["complete", "complete", "reopen", "complete"]:
        child_client.post(f"{route}/{action}")

    assert Task.objects.count() == 2


@pytest.mark.parametrize(
    ("repeat", "first_date", "expected_dates"),
    [
        ("daily", "2090-02-28", ["2090-03-01", "2090-03-02"]),
        # 2090-03-02 is a Thursday.
        ("weekdays", "2090-03-02", ["2090-03-03", "2090-03-06"]),
        ("weekly", "2090-03-02", ["2090-03-09", "2090-03-16"]),
        ("biweekly", "2090-03-02", ["2090-03-16", "2090-03-30"]),
        ("monthly", "2090-01-31", ["2090-02-28", "2090-03-31", "2090-04-30"]),
        ("monthly", "2090-01-30", ["2090-02-28", "2090-03-30"]),
        ("yearly", "2092-02-29", ["2093-02-28", "2094-02-28", "2095-02-28", "2096-02-29"]),
    ],
)
def test_due_date_advances(demo, parent_client, repeat, first_date, expected_dates):
    create_task(parent_client, demo.child, repeat=repeat, due_at=f"{first_date}T11:00:00Z")

    dates = []
    for _ in expected_dates:
        complete_open_task(parent_client)
        dates.append(get_open_task().due_at.date().isoformat())

    assert dates == expected_dates


def test_due_time_keeps_its_wall_clock_across_daylight_saving(demo, parent_client):
    due_at = datetime(2037, 10, 24, 7, 30, tzinfo=BERLIN)
    create_task(parent_client, demo.child, repeat="daily", due_at=due_at, has_due_time=True)

    complete_open_task(parent_client)

    assert get_open_task().due_at == datetime(2037, 10, 25, 6, 30, tzinfo=UTC)


def test_overdue_series_skips_the_missed_dates(demo, parent_client):
    create_task(parent_client, demo.child, repeat="daily", due_at=demo.get_datetime(-5, 12))

    complete_open_task(parent_client)

    assert get_open_task().due_at == demo.get_datetime(1, 12)


def test_offline_completion_advances_from_its_own_date(demo, parent_client, child_client):
    due_at = demo.get_datetime(-1, 12)
    route = create_task(parent_client, demo.child, repeat="daily", due_at=due_at)

    child_client.post(f"{route}/complete", {"completed_at": due_at + timedelta(hours=1)})

    assert get_open_task().due_at == demo.get_datetime(0, 12)


def test_child_cannot_earn_tomorrows_repetition_today(demo, parent_client, child_client):
    create_task(parent_client, demo.child, repeat="daily", due_at=timezone.now(), points=10)
    complete_open_task(child_client)

    response = complete_open_task(child_client)

    assert response.json()["code"] == "task_not_available"
