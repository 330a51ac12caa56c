from typing import Any

from django.utils.translation import gettext as _

from porchlight.accounts.models import User
from porchlight.accounts.passwords import replace_password
from porchlight.core.errors import ConflictError, ForbiddenError
from porchlight.families.models import Member, MemberColor, MemberStatus, Role
from porchlight.families.roles import PERMISSION_NAMES, get_default_permissions, require_parent
from porchlight.families.selectors import get_active_members, get_parents
from porchlight.families.tiers import require_capacity
from porchlight.members.services.purge import purge_personal_records
from porchlight.notifications.selectors import get_notifications_with_copied_titles
from porchlight.sync.writes import FamilyWrite

DEFAULT_EMOJIS = ["🦉", "🐻", "🦊", "🦖", "🌻", "🐼", "🐙", "🦋", "🐝", "🐬"]
DEFAULT_PET_EMOJI = "🐶"

ROLES_WITHOUT_LOGIN = (Role.CHILD, Role.PET)
FIELDS_EDITABLE_BY_CHILD = {"color", "emoji"}
ADJUSTABLE_PERMISSIONS: dict[str, tuple[str, ...]] = {
    Role.ADULT: ("health_visible",),
    Role.CHILD: PERMISSION_NAMES,
    Role.SERVICE_WORKER: ("chat_enabled",),
}


def require_member_capacity(write: FamilyWrite) -> None:
    member_count = get_active_members(write.family.id).count()
    require_capacity(family=write.family, limit_name="members", current_count=member_count)


def require_active(member: Member) -> None:
    if not member.is_active:
        raise ConflictError(
            code="member_removed", message=_("This member is no longer in the family.")
        )


def require_child(member: Member) -> None:
    if member.role != Role.CHILD:
        raise ForbiddenError(code="child_only", message=_("This only works for a child."))


def require_demotable(member: Member) -> None:
    """Refuse to remove or demote the family's only parent, or its owner."""
    if not get_parents(member.family_id).exclude(id=member.id).exists():
        raise ConflictError(
            code="last_parent",
            message=_("A family needs at least one parent. Make someone else a parent first."),
        )
    if member.is_owner:
        raise ConflictError(
            code="owner_protected",
            message=_("The owner stays a parent in the family until they transfer ownership."),
        )


def add_member(*, write: FamilyWrite, role: str, **fields: Any) -> Member:
    """Add a member with the role's default permissions and the family's least used colour."""
    require_member_capacity(write)
    used_colors = list(get_active_members(write.family.id).values_list("color", flat=True))
    color = min(MemberColor.values, key=used_colors.count)
    emoji = DEFAULT_EMOJIS[MemberColor.values.index(color)]
    defaults = {
        "color": color,
        "emoji": DEFAULT_PET_EMOJI if role == Role.PET else emoji,
        **get_default_permissions(role),
    }
    member = write.create_record(Member, role=role, **{**defaults, **fields})
    write.record_access_change(member)
    return member


def add_profile(*, write: FamilyWrite, actor: Member, role: str, **fields: Any) -> Member:
    """Add a pet, or a child without a login."""
    require_parent(actor)
    if role not in ROLES_WITHOUT_LOGIN:
        raise ConflictError(
            code="invite_required", message=_("This role needs a login. Send an invite instead.")
        )
    return add_member(write=write, role=role, **fields)


def update_profile(member: Member, *, write: FamilyWrite, actor: Member, **fields: Any) -> None:
    is_allowed_on_self = actor.role != Role.CHILD or fields.keys() <= FIELDS_EDITABLE_BY_CHILD
    if member.id != actor.id or not is_allowed_on_self:
        require_parent(actor)
    require_active(member)
    write.update_record(member, **fields)


def change_role(member: Member, *, write: FamilyWrite, actor: Member, role: str) -> None:
    """Set the role, and reset the permissions to that role's defaults."""
    require_parent(actor)
    require_active(member)
    if role == member.role:
        return
    require_demotable(member)
    if member.user is None:
        raise ConflictError(
            code="login_required", message=_("A member without a login keeps their role.")
        )
    if role in ROLES_WITHOUT_LOGIN:
        # As a child, the member's account and location would be in the parents' hands.
        raise ConflictError(
            code="role_not_allowed",
            message=_("A member with their own login can’t be made a child or a pet."),
        )
    if member.user.is_username_account:
        raise ConflictError(
            code="email_required",
            message=_("An account without an email address stays a child’s account."),
        )
    write.update_record(member, role=role, **get_default_permissions(role))
    write.delete_records(get_notifications_with_copied_titles(member))
    write.record_access_change(member)


def set_permissions(
    member: Member, *, write: FamilyWrite, actor: Member, **permissions: bool
) -> None:
    require_parent(actor)
    require_active(member)
    changes = {name: value for name, value in permissions.items() if getattr(member, name) != value}
    if not changes.keys() <= set(ADJUSTABLE_PERMISSIONS.get(member.role, ())):
        raise ConflictError(
            code="permission_fixed", message=_("This permission can’t be changed for this role.")
        )
    if changes:
        write.update_record(member, **changes)
        write.record_access_change(member)


def end_membership(member: Member, *, write: FamilyWrite) -> None:
    write.update_record(member, status=MemberStatus.REMOVED)
    write.record_access_change(member)


def remove_member(member: Member, *, write: FamilyWrite, actor: Member) -> None:
    require_parent(actor)
    if member.is_active:
        require_demotable(member)
        end_membership(member, write=write)
    if member.role == Role.PET:
        # A pet has no account whose deletion would erase its health records later.
        purge_personal_records(member, write=write)


def leave_family(write: FamilyWrite, actor: Member) -> Member:
    if actor.role == Role.CHILD:
        raise ForbiddenError()
    require_demotable(actor)
    end_membership(actor, write=write)
    return actor


def reset_child_password(member: Member, *, actor: Member, password: str) -> User:
    """Changes no family record, so it runs, with its slow hash, outside the family lock."""
    require_parent(actor)
    require_active(member)
    require_child(member)
    if member.user is None or not member.user.is_username_account:
        raise ConflictError(
            code="username_account_only",
            message=_(
                "This only works for a login with a username. "
                "With an email address, use “Forgot your password?” on the sign-in page."
            ),
        )
    replace_password(user=member.user, password=password)
    return member.user
