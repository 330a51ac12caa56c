"""Creates the next task of a repeating series."""

from datetime import datetime, time, timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from dateutil import rrule

from porchlight.sync.writes import FamilyWrite
from porchlight.tasks.models import Repeat, Task

COPIED_FIELD_NAMES = (
    "title",
    "notes",
    "subject_id",
    "created_by_id",
    "points",
    "requires_photo",
    "repeat",
    "rotation_ids",
)


def build_rule(repeat: str, start: datetime, repeat_day: int) -> rrule.rrule:
    # The earlier of repeat_day and the month's last day.
    month_day = {"bymonthday": (repeat_day, -1), "bysetpos": 1}
    options: dict[str, dict[str, Any]] = {
        Repeat.DAILY: {"freq": rrule.DAILY},
        Repeat.WEEKDAYS: {"freq": rrule.WEEKLY, "byweekday": range(5)},
        Repeat.WEEKLY: {"freq": rrule.WEEKLY},
        Repeat.BIWEEKLY: {"freq": rrule.WEEKLY, "interval": 2},
        Repeat.MONTHLY: {"freq": rrule.MONTHLY, **month_day},
        Repeat.YEARLY: {"freq": rrule.YEARLY, "bymonth": start.month, **month_day},
    }
    return rrule.rrule(dtstart=start, **options[repeat])


def get_next_assignee_id(task: Task) -> UUID | None:
    rotation_ids = task.rotation_ids
    if not rotation_ids:
        return task.assignee_id
    if task.assignee_id not in rotation_ids:
        return rotation_ids[0]
    return rotation_ids[(rotation_ids.index(task.assignee_id) + 1) % len(rotation_ids)]


def create_successor(task: Task, *, write: FamilyWrite, completed_at: datetime) -> Task:
    """The successor is due at the first repetition after both the due date and the completion."""
    zone = ZoneInfo(write.family.time_zone)
    due_at = (task.due_at or completed_at).astimezone(zone)
    repeat_day = task.repeat_day or due_at.day
    available_on = max(due_at, completed_at.astimezone(zone)).date() + timedelta(days=1)
    rule = build_rule(task.repeat, due_at, repeat_day)
    write.update_record(task, has_successor=True)
    return write.create_record(
        Task,
        assignee_id=get_next_assignee_id(task),
        due_at=rule.after(datetime.combine(available_on, time.min, zone), inc=True),
        has_due_time=task.has_due_time and task.due_at is not None,
        repeat_day=repeat_day if task.repeat in (Repeat.MONTHLY, Repeat.YEARLY) else None,
        available_on=available_on,
        **{name: getattr(task, name) for name in COPIED_FIELD_NAMES},
    )
