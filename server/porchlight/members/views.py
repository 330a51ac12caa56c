from datetime import timedelta

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from porchlight.accounts.authentication import get_request_user
from porchlight.core.rate_limits import RateLimit
from porchlight.members import collections, serializers
from porchlight.members.services import families, invites
from porchlight.sync.viewsets import CollectionViewSet, CreateMixin, DeleteMixin

FAILED_CODES_PER_USER = RateLimit("invite-user", 10, timedelta(minutes=15))
FAILED_CODES_PER_ADDRESS = RateLimit("invite-address", 50, timedelta(minutes=15))


class MeView(APIView):
    """The signed-in user, their settings and their memberships."""

    serializer_class = serializers.MeSerializer

    def get(self, request: Request) -> Response:
        return Response(self.serializer_class(request.user).data)

    def patch(self, request: Request) -> Response:
        serializer = self.serializer_class(request.user, data=request.data, partial=True)
        serializer.is_valid(raise_exception=True)
        user = get_request_user(request)
        for name, value in serializer.validated_data.items():
            setattr(user, name, value)
        user.save(update_fields=list(serializer.validated_data))
        return Response(serializer.data)


class CreateFamilyView(APIView):
    @extend_schema(
        request=serializers.CreateFamilySerializer,
        responses={201: serializers.MembershipSerializer},
    )
    def post(self, request: Request) -> Response:
        serializer = serializers.CreateFamilySerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        member = families.create_family(user=get_request_user(request), **serializer.validated_data)
        return Response(serializers.MembershipSerializer(member).data, status=201)


class AcceptInviteView(APIView):
    @extend_schema(
        request=serializers.AcceptInviteSerializer,
        responses={201: serializers.MembershipSerializer},
    )
    def post(self, request: Request) -> Response:
        serializer = serializers.AcceptInviteSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        user = get_request_user(request)
        with (
            FAILED_CODES_PER_ADDRESS.count_failure(request.META["REMOTE_ADDR"]),
            FAILED_CODES_PER_USER.count_failure(user.id),
        ):
            member = invites.accept_invite(user=user, **serializer.validated_data)
        return Response(serializers.MembershipSerializer(member).data, status=201)


class MemberViewSet(CollectionViewSet):
    """The family's members, including removed ones."""

    collection = collections.MEMBERS


class InviteViewSet(CreateMixin, DeleteMixin, CollectionViewSet):
    """Single-use invite codes. Parents only."""

    collection = collections.INVITES
    create_service = invites.create_invite
    delete_service = invites.revoke_invite
