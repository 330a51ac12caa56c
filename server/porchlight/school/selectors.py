from django.db.models import QuerySet

from porchlight.families.models import Member, Role
from porchlight.families.selectors import get_active_members
from porchlight.school.models import Grade, SchoolContact, SchoolNote, SchoolPeriod


def get_visible_children(member: Member) -> QuerySet[Member]:
    """The children whose school records member may read."""
    children = get_active_members(member.family_id).filter(role=Role.CHILD)
    if member.is_parent:
        return children
    if member.role == Role.CHILD and member.school_visible:
        return children.filter(id=member.id)
    return children.none()


def get_visible_periods(member: Member) -> QuerySet[SchoolPeriod]:
    return SchoolPeriod.objects.filter(child__in=get_visible_children(member))


def get_visible_grades(member: Member) -> QuerySet[Grade]:
    return Grade.objects.filter(child__in=get_visible_children(member))


def get_visible_contacts(member: Member) -> QuerySet[SchoolContact]:
    return SchoolContact.objects.filter(child__in=get_visible_children(member))


def get_visible_notes(member: Member) -> QuerySet[SchoolNote]:
    return SchoolNote.objects.filter(child__in=get_visible_children(member))
