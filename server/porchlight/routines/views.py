from typing import Any

from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from porchlight.routines import collections, serializers, services
from porchlight.sync.viewsets import CollectionViewSet, WritableCollectionViewSet


class RoutineViewSet(WritableCollectionViewSet):
    """Routines: ordered steps that a member repeats on chosen weekdays."""

    collection = collections.ROUTINES
    create_service = services.create_routine
    update_service = services.update_routine
    delete_service = services.delete_routine

    @action(
        detail=True,
        methods=["post"],
        url_path="set-step",
        serializer_class=serializers.SetStepSerializer,
    )
    def set_step(self, request: Request, **kwargs: Any) -> Response:
        return self.run_action(services.set_step)


class RoutineRunViewSet(CollectionViewSet):
    """The progress of visible routines, by date."""

    collection = collections.ROUTINE_RUNS
    history_ordering = "-date"
