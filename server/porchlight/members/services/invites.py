import re
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import get_random_string
from django.utils.translation import gettext as _

from porchlight.accounts.models import User
from porchlight.core.errors import ConflictError, NotFoundError
from porchlight.families.models import Member
from porchlight.families.roles import require_parent
from porchlight.families.selectors import get_active_members
from porchlight.members.models import INVITE_CODE_LENGTH, Invite
from porchlight.members.services.families import lock_user, require_can_join
from porchlight.members.services.members import add_member, require_member_capacity
from porchlight.sync.writes import FamilyWrite, lock_family

# Without the look-alikes 0/O/Q, 1/I/L, 2/Z, 5/S, 8/B and U/V.
INVITE_ALPHABET = "34679ACDEFGHJKMNPRTWXY"
INVITE_LIFETIME = timedelta(days=7)


def generate_invite_code() -> str:
    while True:
        code = get_random_string(INVITE_CODE_LENGTH, INVITE_ALPHABET)
        if not Invite.objects.filter(code=code).exists():
            return code


def create_invite(*, write: FamilyWrite, actor: Member, id: UUID, role: str) -> Invite:
    require_parent(actor)
    require_member_capacity(write)
    return write.create_record(
        Invite,
        id=id,
        role=role,
        code=generate_invite_code(),
        expires_at=timezone.now() + INVITE_LIFETIME,
        created_by=actor,
    )


def revoke_invite(invite: Invite, *, write: FamilyWrite, actor: Member) -> None:
    require_parent(actor)
    write.delete_record(invite)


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
    issuer = invite.created_by
    if invite.expires_at <= timezone.now() or not (issuer.is_active and issuer.is_parent):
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

        member = add_member(write=write, role=invite.role, user=user, display_name=display_name)
        write.update_record(invite, used_by_member=member)
        User.objects.filter(id=user.id).update(display_name=display_name)
        return member
