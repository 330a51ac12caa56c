from uuid import UUID

from django.utils.translation import gettext as _

from porchlight.core.errors import ForbiddenError
from porchlight.families.models import PARENT_ROLES, Member, Role

PERMISSION_NAMES = ("school_visible", "chat_enabled", "health_visible", "safety_enabled")

ENABLED_BY_DEFAULT: dict[str, tuple[str, ...]] = {
    Role.PARENT: PERMISSION_NAMES,
    Role.CO_PARENT: PERMISSION_NAMES,
    Role.ADULT: ("chat_enabled",),
    Role.CHILD: ("school_visible", "chat_enabled"),
}


def get_default_permissions(role: str) -> dict[str, bool]:
    return {name: name in ENABLED_BY_DEFAULT.get(role, ()) for name in PERMISSION_NAMES}


def require_role(member: Member, *roles: Role) -> None:
    if member.role not in roles:
        raise ForbiddenError()


def require_parent(member: Member) -> None:
    require_role(member, *PARENT_ROLES)


def require_parent_or_creator(member: Member, created_by_id: UUID) -> None:
    """An adult manages what they created. After a change to another role, they no longer do."""
    if member.role != Role.ADULT or member.id != created_by_id:
        require_parent(member)


def require_owner(member: Member) -> None:
    if not member.is_owner:
        raise ForbiddenError(code="owner_only", message=_("Only the family’s owner can do this."))
