import re
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import F, Q, QuerySet
from django.utils import timezone
from django.utils.crypto import get_random_string
from django.utils.translation import gettext as _

from porchlight.accounts.models import User
from porchlight.core.errors import ConflictError, NotFoundError
from porchlight.families.models import Member, Role
from porchlight.families.roles import require_parent
from porchlight.families.selectors import get_active_members, get_parents
from porchlight.members.models import INVITE_CODE_LENGTH, Invite
from porchlight.members.services.accounts import lock_user
from porchlight.members.services.families import require_can_join
from porchlight.members.services.members import add_member, require_member_capacity
from porchlight.notifications.models import NotificationCategory
from porchlight.notifications.services import send_notification
from porchlight.sync.writes import FamilyWrite, lock_family

# Without the look-alikes 0/O/Q, 1/I/L, 2/Z, 5/S, 8/B and U/V.
INVITE_ALPHABET = "34679ACDEFGHJKMNPRTWXY"
INVITE_LIFETIME = timedelta(days=7)
MAX_OPEN_INVITE_COUNT = 50


def generate_invite_code() -> str:
    while True:
        code = get_random_string(INVITE_CODE_LENGTH, INVITE_ALPHABET)
        if not Invite.objects.filter(code=code).exists():
            return code


def get_open_invites(family_id: UUID) -> QuerySet[Invite]:
    return Invite.objects.filter(
        family_id=family_id, used_by_member=None, expires_at__gt=timezone.now()
    )


def require_child_without_login(*, member_id: UUID, role: str) -> None:
    member = Member.objects.get(id=member_id)
    if not (member.is_active and member.user_id is None and member.role == role == Role.CHILD):
        raise ConflictError(
            code="login_not_attachable",
            message=_("A login can only be added for a child who doesn’t have one yet."),
        )


def create_invite(
    *, write: FamilyWrite, actor: Member, id: UUID, role: str, member_id: UUID | None = None
) -> Invite:
    """With member_id, the invite gives that child a login, and adds no member."""
    require_parent(actor)
    if member_id:
        require_child_without_login(member_id=member_id, role=role)
    else:
        require_member_capacity(write)
    if get_open_invites(write.family.id).count() >= MAX_OPEN_INVITE_COUNT:
        raise ConflictError(
            code="too_many_invites", message=_("A family can have up to 50 open invites.")
        )
    return write.create_record(
        Invite,
        id=id,
        role=role,
        member_id=member_id,
        code=generate_invite_code(),
        expires_at=timezone.now() + INVITE_LIFETIME,
        created_by=actor,
    )


def revoke_invite(invite: Invite, *, write: FamilyWrite, actor: Member) -> None:
    require_parent(actor)
    write.delete_record(invite)


def expire_obsolete_invites(write: FamilyWrite, member: Member) -> None:
    """Expire invites whose issuer is no longer a parent, or whose child needs no login any more."""
    obsolete = Q(pk__in=[])
    if not (member.is_active and member.is_parent):
        obsolete |= Q(created_by=member)
    if not member.is_active or member.user_id:
        obsolete |= Q(member=member)
    # A time well in the past, so that a phone with a slow clock also sees the invite as expired.
    invites = get_open_invites(write.family.id).filter(obsolete)
    write.update_records(invites, expires_at=F("created_at"))


def get_invite(code: str) -> Invite:
    normalized_code = re.sub(r"[\s-]", "", code).upper()
    invite = Invite.objects.filter(code=normalized_code, family__deletion_requested_at=None).first()
    if invite is None:
        raise NotFoundError(
            code="invite_not_found", message=_("We don’t know this code. Check it and try again.")
        )
    return invite


def require_usable_invite(invite: Invite) -> None:
    if invite.used_by_member_id:
        raise ConflictError(
            code="invite_already_used",
            message=_("This code was already used. Ask a parent for a new one."),
        )
    if invite.expires_at <= timezone.now():
        raise ConflictError(
            code="invite_expired", message=_("This code has expired. Ask a parent for a new one.")
        )


@transaction.atomic
def accept_invite(*, user: User, code: str, display_name: str) -> Member:
    lock_user(user)
    with lock_family(get_invite(code).family_id) as write:
        # Read again under the lock: another phone may have used or revoked it meanwhile.
        invite = get_invite(code)
        require_usable_invite(invite)
        if get_active_members(invite.family_id).filter(user=user).exists():
            raise ConflictError(
                code="already_member", message=_("You’re already a member of this family.")
            )
        require_can_join(user=user, role=invite.role)

        if member := invite.member:
            write.update_record(member, user=user)
            write.record_access_change(member)
        else:
            member = add_member(write=write, role=invite.role, user=user, display_name=display_name)
        write.update_record(invite, used_by_member=member)

        account = User.objects.filter(id=user.id)
        account.update(display_name=display_name)
        if member.role == Role.CHILD:
            account.update(analytics_opt_in=False)
        send_notification(
            write=write,
            type="member_joined",
            category=NotificationCategory.FAMILY,
            record=member,
            recipients=get_parents(invite.family_id),
            actor=member,
        )
        return member
