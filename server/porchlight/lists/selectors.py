from django.db.models import Q, QuerySet

from porchlight.families.models import HOUSEHOLD_ROLES, Member
from porchlight.lists.models import ItemSuggestion, List, ListItem, ListKind
from porchlight.sync.registry import get_history_cutoff

MAX_CACHED_SUGGESTION_COUNT = 500


def get_visible_lists(member: Member) -> QuerySet[List]:
    lists = List.objects.filter(family_id=member.family_id)
    if member.is_parent:
        return lists
    audience = Q(shared_with_ids__contains=[member.id])
    if member.role in HOUSEHOLD_ROLES:
        audience |= Q(is_family_visible=True) | Q(created_by=member)
    return lists.filter(audience)


def get_visible_items(member: Member) -> QuerySet[ListItem]:
    return ListItem.objects.filter(list__in=get_visible_lists(member))


def filter_current_items(items: QuerySet[ListItem], member: Member) -> QuerySet[ListItem]:
    """A checklist keeps its checked items, because it can be reset."""
    return items.filter(
        Q(checked_at=None)
        | Q(checked_at__gte=get_history_cutoff())
        | Q(list__kind=ListKind.HOUSEHOLD)
    )


def get_visible_suggestions(member: Member) -> QuerySet[ItemSuggestion]:
    audience = Q(list__in=get_visible_lists(member))
    if member.role in HOUSEHOLD_ROLES:
        audience |= Q(list=None)
    return ItemSuggestion.objects.filter(audience, family_id=member.family_id)


def filter_recent_suggestions(
    suggestions: QuerySet[ItemSuggestion], member: Member
) -> QuerySet[ItemSuggestion]:
    return suggestions.order_by("-last_used_at", "id")[:MAX_CACHED_SUGGESTION_COUNT]
