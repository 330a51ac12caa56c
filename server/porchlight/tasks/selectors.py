from django.db.models import Q, QuerySet

from porchlight.families.models import Member, Role
from porchlight.families.selectors import get_visible_members
from porchlight.sync.registry import get_history_cutoff
from porchlight.tasks.models import ASSIGNEE_ROLES, Task, TaskStatus


def is_assignable(member: Member) -> bool:
    return member.is_active and member.role in ASSIGNEE_ROLES


def get_visible_tasks(member: Member) -> QuerySet[Task]:
    if member.role not in ASSIGNEE_ROLES:
        return Task.objects.none()
    tasks = Task.objects.filter(family_id=member.family_id)
    return tasks if member.is_parent or member.role == Role.ADULT else tasks.filter(assignee=member)


def filter_current_tasks(tasks: QuerySet[Task], member: Member) -> QuerySet[Task]:
    is_unfinished = Q(status__in=[TaskStatus.OPEN, TaskStatus.DONE])
    return tasks.filter(is_unfinished | Q(completed_at__gte=get_history_cutoff()))


def get_visible_pets(member: Member) -> QuerySet[Member]:
    return get_visible_members(member).filter(role=Role.PET)
