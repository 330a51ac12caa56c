from collections.abc import Iterable
from datetime import datetime
from typing import Any
from uuid import UUID

from django.utils import timezone
from django.utils.translation import gettext as _

from porchlight.core.errors import ApiError, ConflictError, ForbiddenError
from porchlight.core.limits import MAX_QUEUED_WRITE_AGE
from porchlight.families.models import AUTHOR_ROLES, Member
from porchlight.families.roles import require_parent, require_parent_or_creator, require_role
from porchlight.families.selectors import get_parents
from porchlight.notifications.models import NotificationCategory
from porchlight.notifications.services import send_notification
from porchlight.rewards.models import PointTransaction, TransactionKind
from porchlight.rewards.points import add_transaction, can_earn_points, get_balance
from porchlight.sync.writes import FamilyWrite
from porchlight.tasks.models import Repeat, Task, TaskStatus
from porchlight.tasks.recurrence import create_successor
from porchlight.tasks.selectors import is_assignable

MAX_OPEN_TASK_COUNT = 2000


def require_task_editor(task: Task, actor: Member) -> None:
    """An adult edits the tasks that they created, until a parent puts points on one."""
    require_parent_or_creator(actor, task.created_by_id)
    if task.points > 0:
        require_parent(actor)


def require_task_performer(task: Task, actor: Member) -> None:
    if task.assignee_id is None:
        require_task_editor(task, actor)
    elif task.assignee_id != actor.id:
        require_parent(actor)


def notify_members(
    task: Task, *, write: FamilyWrite, actor: Member, type: str, recipients: Iterable[Member]
) -> None:
    send_notification(
        write=write,
        type=type,
        category=NotificationCategory.TASKS,
        record=task,
        recipients=recipients,
        actor=actor,
    )


def notify_assignee(task: Task, *, write: FamilyWrite, actor: Member, type: str) -> None:
    if task.assignee:
        notify_members(task, write=write, actor=actor, type=type, recipients=[task.assignee])


def create_task(*, write: FamilyWrite, actor: Member, **fields: Any) -> Task:
    require_role(actor, *AUTHOR_ROLES)
    if fields.get("points"):
        require_parent(actor)
    open_tasks = Task.objects.filter(family=write.family, status=TaskStatus.OPEN)
    if open_tasks.count() >= MAX_OPEN_TASK_COUNT:
        raise ConflictError(
            code="too_many_tasks", message=_("A family can have up to 2,000 open tasks.")
        )
    task = write.create_record(Task, created_by=actor, **fields)
    if PointTransaction.objects.filter(source_id=task.id).exists():
        # The id belonged to a deleted task, whose award would block this task's.
        raise ConflictError(code="already_exists")
    notify_assignee(task, write=write, actor=actor, type="task_assigned")
    return task


def update_task(task: Task, *, write: FamilyWrite, actor: Member, **fields: Any) -> None:
    require_task_editor(task, actor)
    changes = {name: value for name, value in fields.items() if getattr(task, name) != value}
    if "points" in changes:
        require_parent(actor)
    if task.status != TaskStatus.OPEN and changes.keys() & {"points", "assignee_id"}:
        raise ConflictError(
            code="task_already_completed",
            message=_("This task is already done. Reopen it to change who does it or its points."),
        )
    if "due_at" in changes:
        changes |= {"repeat_day": None, "available_on": None}
    write.update_record(task, **changes)
    if "assignee_id" in changes:
        notify_assignee(task, write=write, actor=actor, type="task_assigned")


def delete_task(task: Task, *, write: FamilyWrite, actor: Member) -> None:
    require_task_editor(task, actor)
    write.delete_record(task)


def complete_task(
    task: Task,
    *,
    write: FamilyWrite,
    actor: Member,
    photo_key: UUID | None = None,
    completed_at: datetime | None = None,
) -> None:
    """Approve task at once, unless it requires a photo and actor is not a parent."""
    require_task_performer(task, actor)
    if task.status != TaskStatus.OPEN:
        return
    now = timezone.now()
    completed_at = max(min(completed_at or now, now), now - MAX_QUEUED_WRITE_AGE)
    completed_on = write.family.get_local_date(completed_at)
    is_early = task.available_on is not None and completed_on < task.available_on
    if is_early and task.points > 0 and not actor.is_parent:
        raise ForbiddenError(
            code="task_not_available", message=_("It’s too early for this one. Try another day.")
        )
    needs_approval = task.requires_photo and not actor.is_parent
    if needs_approval and photo_key is None:
        raise ApiError(code="photo_required", message=_("Add a photo to finish this task."))

    write.update_record(
        task,
        status=TaskStatus.DONE,
        completed_at=completed_at,
        photo_key=photo_key,
        send_back_reason="",
    )
    if needs_approval:
        parents = get_parents(write.family.id)
        notify_members(task, write=write, actor=actor, type="task_submitted", recipients=parents)
    else:
        award_task(task, write=write)

    if task.repeat != Repeat.NONE and not task.has_successor:
        successor = create_successor(task, write=write, completed_at=completed_at)
        if successor.assignee_id != task.assignee_id:
            notify_assignee(successor, write=write, actor=actor, type="task_rotated")


def add_task_transaction(
    task: Task, *, write: FamilyWrite, kind: TransactionKind, amount: int
) -> None:
    if task.assignee_id and amount != 0:
        add_transaction(
            write=write,
            member_id=task.assignee_id,
            kind=kind,
            amount=amount,
            title=task.title,
            source_id=task.id,
            source_sequence=task.reopen_count,
        )


def award_task(task: Task, *, write: FamilyWrite) -> None:
    points = task.points if task.assignee and can_earn_points(task.assignee) else 0
    write.update_record(task, status=TaskStatus.APPROVED, awarded_points=points)
    add_task_transaction(task, write=write, kind=TransactionKind.TASK, amount=points)


def build_already_decided_error() -> ConflictError:
    return ConflictError(
        code="task_already_decided", message=_("This task is no longer waiting for approval.")
    )


def approve_task(task: Task, *, write: FamilyWrite, actor: Member) -> None:
    require_parent(actor)
    if task.status == TaskStatus.OPEN:
        raise build_already_decided_error()
    if task.status == TaskStatus.DONE:
        award_task(task, write=write)
        notify_assignee(task, write=write, actor=actor, type="task_approved")


def send_back_task(task: Task, *, write: FamilyWrite, actor: Member, reason: str) -> None:
    require_parent(actor)
    if task.status != TaskStatus.DONE:
        raise build_already_decided_error()
    reset_task(task, write=write, send_back_reason=reason)
    notify_assignee(task, write=write, actor=actor, type="task_sent_back")


def reopen_task(task: Task, *, write: FamilyWrite, actor: Member) -> None:
    """Reverse the task's award. When a parent does so, the balance may become negative."""
    require_task_performer(task, actor)
    if task.status == TaskStatus.OPEN:
        return
    points = task.awarded_points
    if points > 0 and not actor.is_parent and get_balance(actor.id) < points:
        raise ForbiddenError(
            code="points_already_spent",
            message=_("These points are already spent. Ask a parent to reopen the task."),
        )
    add_task_transaction(task, write=write, kind=TransactionKind.TASK_REVERSAL, amount=-points)
    reset_task(task, write=write, send_back_reason="")


def reset_task(task: Task, *, write: FamilyWrite, send_back_reason: str) -> None:
    write.update_record(
        task,
        status=TaskStatus.OPEN,
        assignee=task.assignee if task.assignee and is_assignable(task.assignee) else None,
        completed_at=None,
        photo_key=None,
        send_back_reason=send_back_reason,
        awarded_points=0,
        reopen_count=task.reopen_count + 1,
    )


def unassign_ineligible_member(write: FamilyWrite, member: Member) -> None:
    if is_assignable(member):
        return
    tasks = Task.objects.filter(family=write.family)
    write.update_records(tasks.filter(assignee=member, status=TaskStatus.OPEN), assignee=None)
    for task in tasks.filter(rotation_ids__contains=[member.id], has_successor=False):
        remaining_ids = [member_id for member_id in task.rotation_ids if member_id != member.id]
        write.update_record(task, rotation_ids=remaining_ids)


def erase_member_photos(write: FamilyWrite, member: Member) -> None:
    tasks = Task.objects.filter(assignee=member, photo_key__isnull=False)
    write.update_records(tasks, photo_key=None)
