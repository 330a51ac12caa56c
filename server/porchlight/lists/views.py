from typing import Any

from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from porchlight.lists import collections, serializers, services
from porchlight.sync.viewsets import WritableCollectionViewSet


class ListViewSet(WritableCollectionViewSet):
    """Shopping lists and household checklists."""

    collection = collections.LISTS
    create_service = services.create_list
    update_service = services.update_list
    delete_service = services.delete_list

    @action(
        detail=True,
        methods=["post"],
        url_path="clear-checked",
        serializer_class=serializers.ClearCheckedSerializer,
    )
    def clear_checked(self, request: Request, **kwargs: Any) -> Response:
        return self.run_action(services.clear_checked_items)

    @action(
        detail=True,
        methods=["post"],
        url_path="delete-suggestions",
        serializer_class=serializers.DeleteSuggestionsSerializer,
    )
    def delete_suggestions(self, request: Request, **kwargs: Any) -> Response:
        return self.run_action(services.delete_suggestions)

    @action(detail=True, methods=["post"], serializer_class=serializers.UncheckSerializer)
    def reset(self, request: Request, **kwargs: Any) -> Response:
        return self.run_action(services.reset_list)


class ListItemViewSet(WritableCollectionViewSet):
    """The items of visible lists."""

    collection = collections.LIST_ITEMS
    create_service = services.add_item
    update_service = services.update_item
    delete_service = services.delete_item

    @action(detail=True, methods=["post"], serializer_class=serializers.CheckSerializer)
    def check(self, request: Request, **kwargs: Any) -> Response:
        return self.run_action(services.check_item)

    @action(detail=True, methods=["post"], serializer_class=serializers.UncheckSerializer)
    def uncheck(self, request: Request, **kwargs: Any) -> Response:
        return self.run_action(services.uncheck_item)
