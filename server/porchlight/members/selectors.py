from importlib.resources import files

from django.db.models import QuerySet
from django.utils import timezone

from porchlight.accounts.models import User
from porchlight.families.models import Member, MemberStatus, Role
from porchlight.families.selectors import get_visible_members
from porchlight.members.models import Invite


def get_memberships(user: User) -> QuerySet[Member]:
    return (
        user.memberships.filter(status=MemberStatus.ACTIVE, family__deletion_requested_at=None)
        .select_related("family")
        .order_by("created_at")
    )


def get_members_with_accounts(member: Member) -> QuerySet[Member]:
    return get_visible_members(member).select_related("user")


def has_child_membership(user: User) -> bool:
    return get_memberships(user).filter(role=Role.CHILD).exists()


def list_regional_time_zones() -> list[str]:
    """The Region/City names in zone.tab, which omits aliases such as Asia/Calcutta and EST5EDT."""
    lines = files("tzdata.zoneinfo").joinpath("zone.tab").read_text("utf-8").splitlines()
    return sorted(line.split("\t")[2] for line in lines if not line.startswith("#"))


def get_visible_invites(member: Member) -> QuerySet[Invite]:
    if not member.is_parent:
        return Invite.objects.none()
    return Invite.objects.filter(family_id=member.family_id)


def filter_unexpired_invites(invites: QuerySet[Invite], member: Member) -> QuerySet[Invite]:
    return invites.filter(expires_at__gt=timezone.now())
