from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from porchlight.accounts.authentication import get_request_user
from porchlight.accounts.tokens import find_token_session
from porchlight.core.errors import UnauthenticatedError
from porchlight.notifications import collections, serializers, services
from porchlight.sync.viewsets import CollectionViewSet, UpdateMixin, without_body


class NotificationViewSet(CollectionViewSet):
    """The caller's inbox."""

    collection = collections.NOTIFICATIONS
    filter_serializer_class = serializers.NotificationFilterSerializer

    @without_body
    @action(detail=True, methods=["post"])
    def read(self, request: Request, **kwargs: Any) -> Response:
        return self.run_action(services.mark_read)

    @action(
        detail=False,
        methods=["post"],
        url_path="read-all",
        serializer_class=serializers.MarkAllReadSerializer,
    )
    def read_all(self, request: Request, **kwargs: Any) -> Response:
        return self.run_write(
            lambda write, actor: services.mark_all_read(
                write=write, actor=actor, **self.get_validated_data()
            )
        )


class NotificationSettingsViewSet(UpdateMixin, CollectionViewSet):
    """The caller's switches by category, in this family."""

    collection = collections.NOTIFICATION_SETTINGS
    update_service = services.update_settings


class DeviceView(APIView):
    """Registers the push token of the phone that holds the caller's session."""

    @extend_schema(request=serializers.DeviceSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        serializer = serializers.DeviceSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        session = find_token_session(str(request.auth))
        if session is None:
            raise UnauthenticatedError()
        services.register_device(
            user=get_request_user(request),
            session_id=session.token_family,
            **serializer.validated_data,
        )
        return Response(status=204)
