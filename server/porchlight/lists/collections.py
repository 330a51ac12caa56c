from porchlight.lists import selectors, serializers
from porchlight.sync.registry import Collection

LISTS = Collection("lists", serializers.ListSerializer, selectors.get_visible_lists)
LIST_ITEMS = Collection(
    "list-items",
    serializers.ListItemSerializer,
    selectors.get_visible_items,
    filter_working_set=selectors.filter_current_items,
)
ITEM_SUGGESTIONS = Collection(
    "item-suggestions",
    serializers.ItemSuggestionSerializer,
    selectors.get_visible_suggestions,
    filter_working_set=selectors.filter_recent_suggestions,
)

COLLECTIONS = [LISTS, LIST_ITEMS, ITEM_SUGGESTIONS]
