from django.db.models import QuerySet

from porchlight.families.models import HOUSEHOLD_ROLES, Member
from porchlight.routines.models import Routine, RoutineRun
from porchlight.sync.registry import get_history_cutoff


def get_visible_routines(member: Member) -> QuerySet[Routine]:
    if member.role not in HOUSEHOLD_ROLES:
        return Routine.objects.none()
    routines = Routine.objects.filter(family_id=member.family_id)
    return routines if member.is_parent else routines.filter(assignee=member)


def get_visible_runs(member: Member) -> QuerySet[RoutineRun]:
    return RoutineRun.objects.filter(routine__in=get_visible_routines(member))


def filter_recent_runs(runs: QuerySet[RoutineRun], member: Member) -> QuerySet[RoutineRun]:
    return runs.filter(date__gte=get_history_cutoff().date())
