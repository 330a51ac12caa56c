from typing import Any
from uuid import UUID

from django.utils import timezone
from django.utils.translation import gettext as _

from porchlight.core.errors import ConflictError
from porchlight.families.models import AUTHOR_ROLES, HOUSEHOLD_ROLES, Member, Role
from porchlight.families.roles import require_parent_or_creator, require_role
from porchlight.families.tiers import require_capacity
from porchlight.lists.models import ItemSuggestion, List, ListItem, ListKind
from porchlight.lists.selectors import get_visible_suggestions
from porchlight.sync.writes import FamilyWrite

CONTRIBUTOR_ROLES = (*HOUSEHOLD_ROLES, Role.SERVICE_WORKER)
MAX_OPEN_ITEM_COUNT = 1000


def create_list(*, write: FamilyWrite, actor: Member, **fields: Any) -> List:
    require_role(actor, *AUTHOR_ROLES)
    list_count = List.objects.filter(family=write.family).count()
    require_capacity(family=write.family, limit_name="lists", current_count=list_count)
    return write.create_record(List, created_by=actor, **fields)


def update_list(item_list: List, *, write: FamilyWrite, actor: Member, **fields: Any) -> None:
    require_parent_or_creator(actor, item_list.created_by_id)
    write.update_record(item_list, **fields)
    if fields.keys() & {"is_family_visible", "shared_with_ids"}:
        write.record_queryset(item_list.items.all())
        write.record_queryset(item_list.suggestions.all())


def delete_list(item_list: List, *, write: FamilyWrite, actor: Member) -> None:
    require_parent_or_creator(actor, item_list.created_by_id)
    if item_list.is_family_visible:
        superseded = ItemSuggestion.objects.filter(
            family=write.family,
            list=None,
            normalized_name__in=item_list.suggestions.values("normalized_name"),
        )
        write.delete_records(superseded)
        write.update_records(item_list.suggestions.all(), list=None)
    write.delete_record(item_list)


def add_item(*, write: FamilyWrite, actor: Member, **fields: Any) -> ListItem:
    require_role(actor, *CONTRIBUTOR_ROLES)
    open_items = ListItem.objects.filter(list_id=fields["list_id"], checked_at=None)
    if open_items.count() >= MAX_OPEN_ITEM_COUNT:
        raise ConflictError(code="list_full", message=_("A list holds up to 1,000 open items."))
    item = write.create_record(ListItem, **fields)
    update_suggestion(item, write=write, added_use_count=1)
    return item


def update_item(item: ListItem, *, write: FamilyWrite, actor: Member, **fields: Any) -> None:
    require_role(actor, *AUTHOR_ROLES)
    write.update_record(item, **fields)
    if "aisle" in fields:
        update_suggestion(item, write=write, added_use_count=0)


def delete_item(item: ListItem, *, write: FamilyWrite, actor: Member) -> None:
    require_role(actor, *AUTHOR_ROLES)
    write.delete_record(item)


def update_suggestion(item: ListItem, *, write: FamilyWrite, added_use_count: int) -> None:
    if item.list.kind != ListKind.SHOPPING:
        return
    identity = {"list_id": item.list_id, "normalized_name": item.name.casefold()}
    fields = {"name": item.name, "aisle": item.aisle, "last_used_at": timezone.now()}
    if suggestion := ItemSuggestion.objects.filter(**identity).first():
        write.update_record(suggestion, use_count=suggestion.use_count + added_use_count, **fields)
    else:
        write.create_record(ItemSuggestion, **identity, **fields)


def delete_suggestions(
    item_list: List, *, write: FamilyWrite, actor: Member, suggestion_ids: list[UUID]
) -> None:
    """Delete those of suggestion_ids that actor can see. A name has one record for each list."""
    require_role(actor, *AUTHOR_ROLES)
    write.delete_records(get_visible_suggestions(actor).filter(id__in=suggestion_ids))


def check_item(item: ListItem, *, write: FamilyWrite, actor: Member, device_id: UUID) -> None:
    require_role(actor, *CONTRIBUTOR_ROLES)
    write.update_record(
        item,
        checked=True,
        checked_at=item.checked_at or timezone.now(),
        checked_by_id=item.checked_by_id or actor.id,
        check_revisions={**item.check_revisions, str(device_id): write.revision},
    )


def uncheck_item(
    item: ListItem, *, write: FamilyWrite, actor: Member, device_id: UUID, seen_revision: int
) -> None:
    """Uncheck item, unless another device checked it after seen_revision."""
    require_role(actor, *CONTRIBUTOR_ROLES)
    has_unseen_check = any(
        revision > seen_revision and checking_device_id != str(device_id)
        for checking_device_id, revision in item.check_revisions.items()
    )
    if not has_unseen_check:
        write.update_record(
            item, checked=False, checked_at=None, checked_by_id=None, check_revisions={}
        )


def clear_checked_items(
    item_list: List, *, write: FamilyWrite, actor: Member, item_ids: list[UUID]
) -> None:
    """Delete those of item_ids, the items that the user saw checked, that are still checked."""
    require_role(actor, *AUTHOR_ROLES)
    write.delete_records(item_list.items.filter(id__in=item_ids, checked=True))


def reset_list(
    item_list: List, *, write: FamilyWrite, actor: Member, device_id: UUID, seen_revision: int
) -> None:
    require_role(actor, *CONTRIBUTOR_ROLES)
    for item in item_list.items.filter(checked=True):
        uncheck_item(
            item, write=write, actor=actor, device_id=device_id, seen_revision=seen_revision
        )
