from typing import Any

from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from porchlight.safety import collections, serializers
from porchlight.safety.services import alerts, locations, places
from porchlight.sync.viewsets import (
    CollectionViewSet,
    CreateMixin,
    WritableCollectionViewSet,
    without_body,
)


class SafePlaceViewSet(WritableCollectionViewSet):
    """Named circles for enter and leave alerts."""

    collection = collections.SAFE_PLACES
    create_service = places.create_place
    update_service = places.update_place
    delete_service = places.delete_place

    @action(
        detail=True,
        methods=["post"],
        url_path="report-transition",
        serializer_class=serializers.TransitionSerializer,
    )
    def report_transition(self, request: Request, **kwargs: Any) -> Response:
        return self.run_action(alerts.report_transition)


class ChildLocationViewSet(CollectionViewSet):
    """The latest position and location permission of each child whose safety is on."""

    collection = collections.CHILD_LOCATIONS

    @action(detail=True, methods=["post"], serializer_class=serializers.PositionSerializer)
    def share(self, request: Request, **kwargs: Any) -> Response:
        return self.run_action(locations.share_position)

    @action(
        detail=True,
        methods=["post"],
        url_path="report-permission",
        serializer_class=serializers.PermissionReportSerializer,
    )
    def report_permission(self, request: Request, **kwargs: Any) -> Response:
        return self.run_action(locations.report_permission)


class LocationRequestViewSet(CreateMixin, CollectionViewSet):
    """A parent's requests for a child's position."""

    collection = collections.LOCATION_REQUESTS
    create_service = locations.request_location

    @action(detail=True, methods=["post"], serializer_class=serializers.PositionSerializer)
    def share(self, request: Request, **kwargs: Any) -> Response:
        return self.run_action(locations.accept_request)

    @without_body
    @action(detail=True, methods=["post"])
    def decline(self, request: Request, **kwargs: Any) -> Response:
        return self.run_action(locations.decline_request)

    @without_body
    @action(detail=True, methods=["post"], url_path="mark-unavailable")
    def mark_unavailable(self, request: Request, **kwargs: Any) -> Response:
        return self.run_action(locations.mark_request_unavailable)


class SafetyAlertViewSet(CreateMixin, CollectionViewSet):
    """A child's alerts. Only the kinds pickup and arrived can be created here."""

    collection = collections.SAFETY_ALERTS
    create_service = alerts.send_manual_alert

    @without_body
    @action(detail=True, methods=["post"])
    def answer(self, request: Request, **kwargs: Any) -> Response:
        return self.run_action(alerts.answer_pickup)
