from uuid import UUID

from django.db.models import QuerySet
from django.utils.translation import gettext as _

from porchlight.core.compiled_queries import CompiledRecordQuery, Parameter
from porchlight.core.errors import ForbiddenError, NotFoundError
from porchlight.families.models import PARENT_ROLES, Family, Member, MemberStatus

MEMBERSHIPS = CompiledRecordQuery(
    Member.objects.filter(user_id=Parameter("user_id"), family_id=Parameter("family_id")),
    select_related="family",
)


def get_acting_member(*, user_id: UUID, family_id: UUID) -> Member:
    """Return the user's active membership, with its family loaded."""
    memberships = MEMBERSHIPS.fetch_records(user_id=user_id, family_id=family_id)
    if not memberships:
        raise NotFoundError()
    for member in memberships:
        if member.is_active and member.family.deletion_requested_at is None:
            return member
    raise ForbiddenError(
        code="membership_ended", message=_("You’re no longer a member of this family.")
    )


def get_active_members(family_id: UUID) -> QuerySet[Member]:
    return Member.objects.filter(family_id=family_id, status=MemberStatus.ACTIVE)


def get_parents(family_id: UUID) -> QuerySet[Member]:
    return get_active_members(family_id).filter(role__in=PARENT_ROLES)


def get_visible_members(member: Member) -> QuerySet[Member]:
    """Removed members stay visible, because history refers to them."""
    return Member.objects.filter(family_id=member.family_id)


def get_visible_families(member: Member) -> QuerySet[Family]:
    return Family.objects.filter(id=member.family_id)
