from django.db.models import Q, QuerySet

from porchlight.families.models import HOUSEHOLD_ROLES, Member
from porchlight.rewards.models import PointTransaction, Redemption, Reward
from porchlight.sync.registry import get_history_cutoff


def get_visible_rewards(member: Member) -> QuerySet[Reward]:
    if member.role not in HOUSEHOLD_ROLES:
        return Reward.objects.none()
    return Reward.objects.filter(family_id=member.family_id)


def get_visible_redemptions(member: Member) -> QuerySet[Redemption]:
    if member.role not in HOUSEHOLD_ROLES:
        return Redemption.objects.none()
    redemptions = Redemption.objects.filter(family_id=member.family_id)
    return redemptions if member.is_parent else redemptions.filter(member=member)


def filter_current_redemptions(
    redemptions: QuerySet[Redemption], member: Member
) -> QuerySet[Redemption]:
    return redemptions.filter(Q(decided_at=None) | Q(decided_at__gte=get_history_cutoff()))


def get_visible_transactions(member: Member) -> QuerySet[PointTransaction]:
    if member.role not in HOUSEHOLD_ROLES:
        return PointTransaction.objects.none()
    transactions = PointTransaction.objects.filter(family_id=member.family_id)
    return transactions if member.is_parent else transactions.filter(member=member)


def filter_recent_transactions(
    transactions: QuerySet[PointTransaction], member: Member
) -> QuerySet[PointTransaction]:
    return transactions.filter(created_at__gte=get_history_cutoff())
