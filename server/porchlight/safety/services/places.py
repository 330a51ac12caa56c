from typing import Any

from porchlight.families.models import Member
from porchlight.families.roles import require_parent
from porchlight.families.tiers import require_capacity
from porchlight.safety.models import SafePlace
from porchlight.sync.writes import FamilyWrite


def create_place(*, write: FamilyWrite, actor: Member, **fields: Any) -> SafePlace:
    require_parent(actor)
    place_count = SafePlace.objects.filter(family=write.family).count()
    require_capacity(family=write.family, limit_name="safe_places", current_count=place_count)
    return write.create_record(SafePlace, **fields)


def update_place(place: SafePlace, *, write: FamilyWrite, actor: Member, **fields: Any) -> None:
    require_parent(actor)
    write.update_record(place, **fields)


def delete_place(place: SafePlace, *, write: FamilyWrite, actor: Member) -> None:
    require_parent(actor)
    write.delete_record(place)
