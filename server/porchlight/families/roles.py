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


def require_owner(member: Member) -> None:
    if not member.is_owner:
        raise ForbiddenError(code="owner_only", message=_("Only the family’s owner can do this."))
