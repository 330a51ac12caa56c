from typing import Any

from django.db.models import QuerySet
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from porchlight.sync.viewsets import WritableCollectionViewSet, without_body
from porchlight.tasks import collections, serializers, services


class TaskViewSet(WritableCollectionViewSet):
    """Tasks. With completed_before, the list is ordered by completion, newest first."""

    collection = collections.TASKS
    create_service = services.create_task
    update_service = services.update_task
    delete_service = services.delete_task
    filter_serializer_class = serializers.TaskFilterSerializer

    def paginate_queryset(self, queryset: QuerySet[Any] | Any) -> Any:
        if "completed_before" in self.request.query_params:
            self.history_ordering = "-completed_at"
        return super().paginate_queryset(queryset)

    @action(detail=True, methods=["post"], serializer_class=serializers.CompleteTaskSerializer)
    def complete(self, request: Request, **kwargs: Any) -> Response:
        return self.run_action(services.complete_task)

    @without_body
    @action(detail=True, methods=["post"])
    def reopen(self, request: Request, **kwargs: Any) -> Response:
        return self.run_action(services.reopen_task)

    @without_body
    @action(detail=True, methods=["post"])
    def approve(self, request: Request, **kwargs: Any) -> Response:
        return self.run_action(services.approve_task)

    @action(
        detail=True,
        methods=["post"],
        url_path="send-back",
        serializer_class=serializers.SendBackSerializer,
    )
    def send_back(self, request: Request, **kwargs: Any) -> Response:
        return self.run_action(services.send_back_task)
