from django.db.models import QuerySet

from porchlight.families.models import Member, MemberStatus, Role
from porchlight.health.models import DoseLog, HealthItem, HealthItemType
from porchlight.sync.registry import get_history_cutoff


def get_visible_health_items(member: Member) -> QuerySet[HealthItem]:
    """A removed member's records reach nobody."""
    items = HealthItem.objects.filter(
        family_id=member.family_id, member__status=MemberStatus.ACTIVE
    )
    if member.is_parent or (member.role == Role.ADULT and member.health_visible):
        return items
    if member.role == Role.CHILD and member.health_visible:
        return items.filter(member=member)
    return items.none()


def get_visible_medications(member: Member) -> QuerySet[HealthItem]:
    return get_visible_health_items(member).filter(type=HealthItemType.MEDICATION)


def get_visible_dose_logs(member: Member) -> QuerySet[DoseLog]:
    return DoseLog.objects.filter(health_item__in=get_visible_health_items(member))


def filter_recent_dose_logs(logs: QuerySet[DoseLog], member: Member) -> QuerySet[DoseLog]:
    return logs.filter(scheduled_at__gte=get_history_cutoff())
