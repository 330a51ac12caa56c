from collections.abc import Callable
from dataclasses import dataclass
from uuid import UUID

from django.db.models import Model

from porchlight.core.compiled_queries import CompiledQuery, Parameter
from porchlight.families.models import Member
from porchlight.families.selectors import get_acting_member
from porchlight.sync.models import IdempotencyRecord
from porchlight.sync.writes import FamilyWrite, lock_family

# Receives the open write and the acting member, and returns the record that it wrote.
WriteOperation = Callable[[FamilyWrite, Member], Model]

EARLIER_RESULTS = CompiledQuery(
    IdempotencyRecord.objects.filter(
        member_id=Parameter("member_id"), key=Parameter("key")
    ).values_list("status_code", "object_id")
)


@dataclass(frozen=True)
class WriteResult:
    status_code: int
    object_id: UUID


def run_member_write(
    *, member: Member, key: UUID | None, operation: WriteOperation, status_code: int = 200
) -> WriteResult:
    """Run operation under the family lock, at most once per member and key."""
    with lock_family(member.family_id) as write:
        if write.family.revision != member.family.revision:
            # Another write committed while this one waited; it may have changed the member.
            assert member.user_id is not None
            member = get_acting_member(user_id=member.user_id, family_id=member.family_id)
        member.family = write.family

        if key:
            for earlier_result in EARLIER_RESULTS.fetch_rows(member_id=member.id, key=key):
                return WriteResult(*earlier_result)

        object_id = operation(write, member).pk
        if key:
            IdempotencyRecord.objects.create(
                member=member, key=key, status_code=status_code, object_id=object_id
            )
        return WriteResult(status_code, object_id)
