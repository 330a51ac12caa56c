from django.db.models import QuerySet
from django.utils import timezone

from porchlight.accounts.models import User
from porchlight.families.models import Member, MemberStatus
from porchlight.members.models import Invite


def get_memberships(user: User) -> QuerySet[Member]:
    return (
        user.memberships.filter(status=MemberStatus.ACTIVE, family__deletion_requested_at=None)
        .select_related("family")
        .order_by("created_at")
    )


def get_visible_invites(member: Member) -> QuerySet[Invite]:
    if not member.is_parent:
        return Invite.objects.none()
    return Invite.objects.filter(family_id=member.family_id)


def filter_unexpired_invites(invites: QuerySet[Invite], member: Member) -> QuerySet[Invite]:
    return invites.filter(expires_at__gt=timezone.now())
