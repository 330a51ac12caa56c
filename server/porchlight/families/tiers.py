"""The one table of tier limits. The app receives it with the family."""

from typing import Literal

from django.utils.translation import gettext_lazy as _

from porchlight.core.errors import ForbiddenError
from porchlight.families.models import Family, Tier

# health_records counts medications, vaccinations and appointments. Allergies have no limit.
LimitName = Literal["members", "lists", "routines", "safe_places", "health_records"]

# None means unlimited.
TIER_LIMITS: dict[Tier, dict[LimitName, int | None]] = {
    Tier.FREE: {"members": 5, "lists": 3, "routines": 3, "safe_places": 1, "health_records": 0},
    Tier.PREMIUM: {
        "members": 10,
        "lists": None,
        "routines": None,
        "safe_places": 5,
        "health_records": None,
    },
    Tier.FAMILY_PLUS: {
        "members": 20,
        "lists": None,
        "routines": None,
        "safe_places": 20,
        "health_records": None,
    },
}

LIMIT_MESSAGES = {
    "members": _("This family has as many members as its plan allows."),
    "lists": _("This family has as many lists as its plan allows."),
    "routines": _("This family has as many routines as its plan allows."),
    "safe_places": _("This family has as many Safe Places as its plan allows."),
    "health_records": _("Medications, vaccinations and appointments need Premium."),
}


def require_capacity(*, family: Family, limit_name: LimitName, current_count: int) -> None:
    """Refuse one more record when current_count has reached the limit. Requires the family lock."""
    max_count = TIER_LIMITS[family.effective_tier][limit_name]
    if max_count is not None and current_count >= max_count:
        raise ForbiddenError(
            code="tier_limit_exceeded", message=LIMIT_MESSAGES[limit_name], limit=limit_name
        )
