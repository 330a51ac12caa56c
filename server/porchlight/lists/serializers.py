from rest_framework import serializers

from porchlight.lists.models import ItemSuggestion, List, ListItem
from porchlight.lists.selectors import MAX_CACHED_SUGGESTION_COUNT, get_visible_lists
from porchlight.sync.serializers import MemberIdsField, RecordIdField, RecordSerializer

MAX_CLEARED_ITEM_COUNT = 10_000


class ListSerializer(RecordSerializer):
    shared_with_ids = MemberIdsField(required=False)
    created_by_id = serializers.UUIDField(read_only=True)

    create_only_fields = ("kind",)

    class Meta:
        model = List
        fields = [
            "id",
            "title",
            "kind",
            "is_family_visible",
            "shared_with_ids",
            "created_by_id",
            "created_at",
        ]


class ListItemSerializer(RecordSerializer):
    list_id = RecordIdField(get_visible_lists)
    checked_by_id = serializers.UUIDField(read_only=True, allow_null=True)

    create_only_fields = ("list_id",)

    class Meta:
        model = ListItem
        fields = [
            "id",
            "list_id",
            "name",
            "quantity",
            "aisle",
            "position",
            "checked",
            "checked_by_id",
        ]
        read_only_fields = ["checked"]


class ItemSuggestionSerializer(RecordSerializer):
    list_id = serializers.UUIDField(read_only=True, allow_null=True)

    class Meta:
        model = ItemSuggestion
        fields = ["id", "list_id", "name", "aisle", "use_count", "last_used_at"]


class CheckSerializer(serializers.Serializer):
    device_id = serializers.UUIDField()


class UncheckSerializer(CheckSerializer):
    seen_revision = serializers.IntegerField(
        min_value=0, help_text="The family revision of the phone's cache when the user unchecked."
    )


class ClearCheckedSerializer(serializers.Serializer):
    item_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=MAX_CLEARED_ITEM_COUNT
    )


class DeleteSuggestionsSerializer(serializers.Serializer):
    suggestion_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=MAX_CACHED_SUGGESTION_COUNT
    )
