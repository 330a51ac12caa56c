"""The only code that changes a balance."""

from typing import Any
from uuid import UUID

from django.db.models import F

from porchlight.families.models import HOUSEHOLD_ROLES, Member
from porchlight.rewards.models import PointTransaction, TransactionKind
from porchlight.sync.writes import FamilyWrite


def can_earn_points(member: Member) -> bool:
    return member.is_active and member.role in HOUSEHOLD_ROLES


def get_balance(member_id: UUID) -> int:
    """Read from the database: a Member instance may predate a transaction of the same write."""
    return Member.objects.values_list("points_balance", flat=True).get(id=member_id)


def add_transaction(
    *, write: FamilyWrite, member_id: UUID, kind: TransactionKind, amount: int, **fields: Any
) -> PointTransaction:
    Member.objects.filter(id=member_id).update(points_balance=F("points_balance") + amount)
    write.record_changes(Member, [member_id])
    return write.create_record(
        PointTransaction, member_id=member_id, kind=kind, amount=amount, **fields
    )
