from typing import Any

from porchlight.families.models import Member, MemberColor, Role
from porchlight.families.roles import get_default_permissions
from porchlight.families.selectors import get_active_members
from porchlight.families.tiers import require_capacity
from porchlight.sync.writes import FamilyWrite

DEFAULT_EMOJIS = ["🦉", "🐻", "🦊", "🦖", "🌻", "🐼", "🐙", "🦋", "🐝", "🐬"]
DEFAULT_PET_EMOJI = "🐶"


def require_member_capacity(write: FamilyWrite) -> None:
    member_count = get_active_members(write.family.id).count()
    require_capacity(family=write.family, limit_name="members", current_count=member_count)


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
