from typing import Any

from django.db.models import QuerySet
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from porchlight.events import collections, selectors, serializers, services
from porchlight.sync.viewsets import WritableCollectionViewSet


class EventViewSet(WritableCollectionViewSet):
    """Single events and series. PATCH and DELETE apply to a whole series."""

    collection = collections.EVENTS
    filter_serializer_class = serializers.EventFilterSerializer
    create_service = services.create_event
    update_service = services.update_event
    delete_service = services.delete_event

    def get_queryset(self) -> QuerySet[Any]:
        return selectors.alias_date_span(super().get_queryset())

    @action(
        detail=True,
        methods=["post"],
        url_path="edit-occurrences",
        serializer_class=serializers.EditOccurrencesSerializer,
    )
    def edit_occurrences(self, request: Request, **kwargs: Any) -> Response:
        return self.run_action(services.edit_occurrences)

    @action(
        detail=True,
        methods=["post"],
        url_path="delete-occurrences",
        serializer_class=serializers.DeleteOccurrencesSerializer,
    )
    def delete_occurrences(self, request: Request, **kwargs: Any) -> Response:
        return self.run_action(services.delete_occurrences)
