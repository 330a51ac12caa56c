from typing import Any

from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from porchlight.chat import collections, serializers, services
from porchlight.sync.viewsets import CollectionViewSet, CreateMixin, DeleteMixin, UpdateMixin


class ThreadViewSet(CollectionViewSet):
    """The family thread and the member's direct threads."""

    collection = collections.THREADS


class MessageViewSet(CreateMixin, DeleteMixin, CollectionViewSet):
    """The messages of visible threads, newest first."""

    collection = collections.MESSAGES
    create_service = services.send_message
    delete_service = services.delete_message
    history_ordering = "-sequence"
    filter_serializer_class = serializers.MessageFilterSerializer

    @action(detail=False, methods=["post"], serializer_class=serializers.ReadPositionSerializer)
    def read(self, request: Request, **kwargs: Any) -> Response:
        """Mark a thread as read up to sequence."""
        return self.run_write(
            lambda write, actor: services.mark_thread_read(
                write=write, actor=actor, **self.get_validated_data()
            )
        )


class DirectMessagePermissionViewSet(UpdateMixin, CollectionViewSet):
    """Whom each child and service worker may message. Parents only."""

    collection = collections.DIRECT_MESSAGE_PERMISSIONS
    update_service = services.update_permission
