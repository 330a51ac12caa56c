from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from porchlight.accounts.authentication import get_request_user
from porchlight.members.serializers.accounts import ConfirmDeletionSerializer, MeSerializer
from porchlight.members.services.accounts import update_settings
from porchlight.members.services.deletion import delete_account


class MeView(APIView):
    """The signed-in user, their settings and their memberships."""

    serializer_class = MeSerializer

    def get(self, request: Request) -> Response:
        return Response(MeSerializer(request.user).data)

    def patch(self, request: Request) -> Response:
        user = get_request_user(request)
        serializer = MeSerializer(user, data=request.data, partial=True)
        serializer.is_valid(raise_exception=True)
        update_settings(user, **serializer.validated_data)
        return Response(serializer.data)


class DeleteAccountView(APIView):
    @extend_schema(request=ConfirmDeletionSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """End the user's access now, and queue the account for the purge."""
        ConfirmDeletionSerializer(data=request.data).is_valid(raise_exception=True)
        delete_account(get_request_user(request))
        return Response(status=204)
