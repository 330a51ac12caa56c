from datetime import timedelta

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from porchlight.accounts.authentication import get_request_user
from porchlight.core.rate_limits import RateLimit, get_client_address
from porchlight.members import collections
from porchlight.members.serializers.accounts import MembershipSerializer
from porchlight.members.serializers.invites import AcceptInviteSerializer
from porchlight.members.services import invites
from porchlight.sync.viewsets import CollectionViewSet, CreateMixin, DeleteMixin

FAILED_CODES_PER_USER = RateLimit("invite-user", 10, timedelta(minutes=15))
FAILED_CODES_PER_ADDRESS = RateLimit("invite-address", 50, timedelta(minutes=15))


class InviteViewSet(CreateMixin, DeleteMixin, CollectionViewSet):
    """Single-use invite codes. Parents only."""

    collection = collections.INVITES
    create_service = invites.create_invite
    delete_service = invites.revoke_invite


class AcceptInviteView(APIView):
    @extend_schema(request=AcceptInviteSerializer, responses={201: MembershipSerializer})
    def post(self, request: Request) -> Response:
        serializer = AcceptInviteSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        user = get_request_user(request)
        with (
            FAILED_CODES_PER_ADDRESS.count_failure(get_client_address(request)),
            FAILED_CODES_PER_USER.count_failure(user.id),
        ):
            member = invites.accept_invite(user=user, **serializer.validated_data)
        return Response(MembershipSerializer(member).data, status=201)
