from datetime import date, timedelta
from typing import Any
from uuid import UUID, uuid4

from django.utils.translation import gettext as _

from porchlight.core.errors import ForbiddenError
from porchlight.core.limits import MAX_QUEUED_WRITE_AGE
from porchlight.families.models import Member
from porchlight.families.roles import require_parent
from porchlight.families.tiers import require_capacity
from porchlight.rewards.models import PointTransaction, TransactionKind
from porchlight.rewards.points import add_transaction, can_earn_points
from porchlight.routines.models import Routine, RoutineRun
from porchlight.sync.serializers import is_record_id_taken
from porchlight.sync.writes import FamilyWrite


def create_routine(*, write: FamilyWrite, actor: Member, **fields: Any) -> Routine:
    require_parent(actor)
    routine_count = Routine.objects.filter(family=write.family).count()
    require_capacity(family=write.family, limit_name="routines", current_count=routine_count)
    return write.create_record(Routine, **fields)


def update_routine(routine: Routine, *, write: FamilyWrite, actor: Member, **fields: Any) -> None:
    require_parent(actor)
    write.update_record(routine, **fields)
    if "assignee_id" in fields:
        write.record_queryset(routine.runs.all())
    if "steps" in fields and (run := routine.runs.filter(date=write.family.get_today()).first()):
        update_completion(run, write=write)


def delete_routine(routine: Routine, *, write: FamilyWrite, actor: Member) -> None:
    require_parent(actor)
    write.delete_record(routine)


def require_checkable_date(routine: Routine, *, actor: Member, run_date: date) -> None:
    today = actor.family.get_today()
    first_date = today - MAX_QUEUED_WRITE_AGE
    # A parent may have created the routine offline, days before the server stored it.
    if not actor.is_parent:
        first_date = max(first_date, actor.family.get_local_date(routine.created_at))
    if not first_date <= run_date <= today or run_date.isoweekday() not in routine.weekdays:
        raise ForbiddenError(
            code="date_not_checkable", message=_("This routine can’t be checked on that day.")
        )


def get_or_create_run(
    routine: Routine, *, write: FamilyWrite, run_date: date, run_id: UUID
) -> RoutineRun:
    if run := routine.runs.filter(date=run_date).first():
        return run
    if is_record_id_taken(run_id) or PointTransaction.objects.filter(source_id=run_id).exists():
        run_id = uuid4()
    return write.create_record(RoutineRun, id=run_id, routine=routine, date=run_date)


def set_step(
    routine: Routine,
    *,
    write: FamilyWrite,
    actor: Member,
    date: date,
    step_id: UUID,
    checked: bool,
    run_id: UUID,
) -> None:
    """Check or uncheck one step. Whoever can see a routine, its assignee or a parent, may."""
    require_checkable_date(routine, actor=actor, run_date=date)
    if str(step_id) not in routine.step_ids:
        # A parent removed the step while this write was queued.
        return
    run = get_or_create_run(routine, write=write, run_date=date, run_id=run_id)
    other_ids = [other_id for other_id in run.completed_steps if other_id != step_id]
    write.update_record(run, completed_steps=[*other_ids, step_id] if checked else other_ids)
    update_completion(run, write=write)


def update_completion(run: RoutineRun, *, write: FamilyWrite) -> None:
    routine = run.routine
    completed = routine.step_ids <= {str(step_id) for step_id in run.completed_steps}
    if completed == run.completed:
        return
    if completed and not run.is_awarded and routine.assignee_id and routine.points > 0:
        add_transaction(
            write=write,
            member_id=routine.assignee_id,
            kind=TransactionKind.ROUTINE,
            amount=routine.points,
            title=routine.name,
            source_id=run.id,
        )
    write.update_record(run, completed=completed, is_awarded=True)
    update_streaks(routine, write=write, first_date=run.date)


def get_previous_scheduled_date(routine: Routine, run_date: date) -> date:
    earlier_dates = (run_date - timedelta(days=offset) for offset in range(1, 8))
    return next(earlier for earlier in earlier_dates if earlier.isoweekday() in routine.weekdays)


def update_streaks(routine: Routine, *, write: FamilyWrite, first_date: date) -> None:
    """Recount from first_date on, because a check made offline can arrive after later dates'."""
    streaks_by_date: dict[date, int] = {}
    for run in routine.runs.filter(date__gte=first_date - timedelta(days=7)).order_by("date"):
        previous_streak = streaks_by_date.get(get_previous_scheduled_date(routine, run.date), 0)
        streak = previous_streak + 1 if run.completed else 0
        if run.date >= first_date and streak != run.streak:
            write.update_record(run, streak=streak)
        streaks_by_date[run.date] = run.streak


def unassign_ineligible_member(write: FamilyWrite, member: Member) -> None:
    if not can_earn_points(member):
        write.update_records(Routine.objects.filter(assignee=member), assignee=None)
