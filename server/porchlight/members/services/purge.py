"""Erases deleted accounts and families. Each function can run again after a failure."""

from dataclasses import dataclass

from django.utils import translation
from django.utils.translation import gettext as _

from porchlight.accounts.models import User
from porchlight.families.models import Family, Member
from porchlight.families.roles import PERMISSION_NAMES
from porchlight.media.services import purge_family_media, purge_member_media
from porchlight.members.models import ChildDeletionRequest
from porchlight.sync.models import IdempotencyRecord
from porchlight.sync.registry import get_collections
from porchlight.sync.writes import FamilyWrite, lock_family

FORMER_MEMBER_EMOJI = "👤"


@dataclass(frozen=True)
class Confirmation:
    """The mail that reports a finished purge, already in its recipient's language."""

    recipient: str
    subject: str
    body: str


def purge_personal_records(member: Member, *, write: FamilyWrite) -> None:
    for collection in get_collections().values():
        if collection.purge_member:
            collection.purge_member(write, member)


def purge_member(member: Member, *, write: FamilyWrite) -> None:
    """Erase member's personal records. The row stays, without identity, for shared records."""
    purge_personal_records(member, write=write)
    purge_member_media(write, member)
    IdempotencyRecord.objects.filter(member=member).delete()
    with translation.override(write.family.owner_user.locale):
        display_name = _("Former member")
    write.update_record(
        member,
        user=None,
        is_deleted=True,
        display_name=display_name,
        emoji=FORMER_MEMBER_EMOJI,
        birth_year=None,
        **dict.fromkeys(PERMISSION_NAMES, False),
    )


def purge_account(user: User) -> Confirmation | None:
    """Requires that the families that user owned have been purged."""
    confirmation = build_account_confirmation(user)
    for member in user.memberships.all():
        with lock_family(member.family_id) as write:
            purge_member(member, write=write)
    user.delete()
    return confirmation


def purge_family(family: Family) -> Confirmation:
    owner = family.owner_user
    # The cascade removes rows only. These hooks also delete a feature's own files, such as exports.
    with lock_family(family.id) as write:
        for member in write.family.members.all():
            purge_personal_records(member, write=write)
    purge_family_media(family.id)
    family.delete()
    with translation.override(owner.locale):
        body = _("The family “%(name)s” and everything in it have been erased.")
        subject = _("Your Porchlight family has been deleted")
        return Confirmation(owner.email, subject, body % {"name": family.name})


def build_account_confirmation(user: User) -> Confirmation | None:
    """Addressed to the parent who asked for the deletion, or else to user's own address."""
    request = ChildDeletionRequest.objects.filter(child=user).select_related("parent").first()
    recipient = request.parent if request else user
    if not recipient.email:
        return None
    with translation.override(recipient.locale):
        body = _("The account %(login)s and its personal data have been erased.")
        subject = _("A Porchlight account has been deleted")
        return Confirmation(recipient.email, subject, body % {"login": user.username})
