"""Deletion requests. They end access at once, and leave the erasure to the purge job."""

from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext as _

from porchlight.accounts.models import User
from porchlight.accounts.tokens import revoke_all_tokens
from porchlight.core.errors import ConflictError, ForbiddenError
from porchlight.families.models import Family, Member, Role
from porchlight.families.roles import require_owner, require_parent
from porchlight.families.selectors import get_active_members
from porchlight.members.models import ChildDeletionRequest
from porchlight.members.selectors import get_memberships, has_child_membership
from porchlight.members.services.accounts import lock_user
from porchlight.members.services.members import end_membership, require_child
from porchlight.members.services.purge import purge_member
from porchlight.sync.writes import FamilyWrite, lock_family


class OwnershipTransferRequiredError(ConflictError):
    code = "ownership_transfer_required"


def deactivate_user(user: User) -> None:
    user.is_active = False
    user.deletion_requested_at = timezone.now()
    user.save(update_fields=["is_active", "deletion_requested_at"])
    revoke_all_tokens(user)


def delete_family(*, write: FamilyWrite, actor: Member) -> Family:
    """Close the family to all its members, and delete its children's accounts with it."""
    require_owner(actor)
    for child in get_active_members(write.family.id).filter(role=Role.CHILD).select_related("user"):
        if child.user:
            deactivate_user(child.user)
    return write.update_record(write.family, deletion_requested_at=timezone.now())


def delete_child_account(member: Member, *, write: FamilyWrite, actor: Member) -> None:
    """Without an account for the purge job to find, the member is purged at once.

    A removed child keeps their account, which may have joined another family since.
    """
    require_parent(actor)
    require_child(member)
    if member.is_deleted:
        return
    account = member.user if member.is_active else None
    if member.is_active:
        end_membership(member, write=write)
    if account is None:
        purge_member(member, write=write)
        return
    assert actor.user_id is not None
    write.update_record(member, is_deleted=True)
    deactivate_user(account)
    ChildDeletionRequest.objects.create(child=account, parent_id=actor.user_id)


@transaction.atomic
def delete_account(user: User, *, deletes_shared_families: bool = False) -> None:
    """Leave every family and deactivate user. A family with no other member is deleted too."""
    lock_user(user)
    if has_child_membership(user):
        raise ForbiddenError(
            code="parent_required",
            message=_("A child’s account is deleted by a parent, on the child’s page in Members."),
        )
    # A fixed lock order prevents a deadlock with another user's deletion.
    for family_id in get_memberships(user).order_by("family_id").values_list("family", flat=True):
        with lock_family(family_id) as write:
            # Read again under the lock: the membership or the owner may have changed.
            for member in get_memberships(user).filter(family_id=family_id):
                if not member.is_owner:
                    end_membership(member, write=write)
                    continue
                if not deletes_shared_families:
                    require_no_other_members(member)
                delete_family(write=write, actor=member)
    deactivate_user(user)


def require_no_other_members(owner: Member) -> None:
    if get_active_members(owner.family_id).exclude(id=owner.id).exists():
        message = _(
            "You own “%(name)s”. First transfer ownership in the app, or delete the family."
        )
        raise OwnershipTransferRequiredError(message=message % {"name": owner.family.name})
