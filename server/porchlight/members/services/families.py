from uuid import UUID

from django.db import transaction
from django.utils.translation import gettext as _

from porchlight.accounts.models import User
from porchlight.core.errors import ConflictError, ForbiddenError
from porchlight.families.models import Family, Member, Role
from porchlight.families.roles import require_owner, require_parent
from porchlight.members.selectors import get_memberships
from porchlight.members.services.accounts import lock_user
from porchlight.members.services.members import add_member
from porchlight.sync.serializers import is_record_id_taken
from porchlight.sync.writes import FamilyWrite, lock_family

MAX_FAMILY_COUNT = 20


def require_can_join(*, user: User, role: str) -> None:
    """A child's account belongs to one family, as a child, and to no other."""
    current_roles = list(get_memberships(user).values_list("role", flat=True))
    if user.is_username_account and role != Role.CHILD:
        raise ForbiddenError(
            code="child_invite_required",
            message=_("An account with a username can only join with a child’s invite."),
        )
    if Role.CHILD in current_roles or (role == Role.CHILD and current_roles):
        raise ForbiddenError(
            code="child_single_family",
            message=_("A child’s account can belong to only one family."),
        )
    if len(current_roles) >= MAX_FAMILY_COUNT:
        raise ConflictError(
            code="too_many_families", message=_("An account can belong to up to 20 families.")
        )


@transaction.atomic
def create_family(*, user: User, id: UUID, name: str, display_name: str, time_zone: str) -> Member:
    """Create the family with user as its owner. A repeat with the same id returns the first."""
    lock_user(user)
    if existing := get_memberships(user).filter(family_id=id, family__owner_user=user).first():
        return existing
    if is_record_id_taken(id):
        raise ConflictError(code="already_exists")
    require_can_join(user=user, role=Role.PARENT)

    Family.objects.create(id=id, name=name, time_zone=time_zone, owner_user=user)
    User.objects.filter(id=user.id).update(display_name=display_name)
    with lock_family(id) as write:
        return add_member(write=write, role=Role.PARENT, user=user, display_name=display_name)


def update_family(*, write: FamilyWrite, actor: Member, **fields: str) -> Family:
    require_parent(actor)
    return write.update_record(write.family, **fields)


def transfer_ownership(*, write: FamilyWrite, actor: Member, member_id: UUID) -> Family:
    """The previous owner stays a parent. A co-parent who takes over becomes a parent."""
    require_owner(actor)
    successor = Member.objects.get(id=member_id)
    if not (successor.is_active and successor.is_parent) or successor.id == actor.id:
        raise ConflictError(
            code="parent_successor_required",
            message=_("Ownership can only go to another parent or co-parent."),
        )
    write.update_record(write.family, owner_user_id=successor.user_id)
    write.update_record(successor, role=Role.PARENT)
    write.record_access_change(successor)
    write.record_access_change(actor)
    return write.family
