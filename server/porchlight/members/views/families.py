from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from porchlight.accounts.authentication import get_request_user
from porchlight.members.selectors import list_regional_time_zones
from porchlight.members.serializers import families as serializers
from porchlight.members.serializers.accounts import ConfirmDeletionSerializer, MembershipSerializer
from porchlight.members.services import deletion, families, members
from porchlight.sync.viewsets import FamilyView, without_body


class CreateFamilyView(APIView):
    @extend_schema(
        request=serializers.CreateFamilySerializer, responses={201: MembershipSerializer}
    )
    def post(self, request: Request) -> Response:
        serializer = serializers.CreateFamilySerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        member = families.create_family(user=get_request_user(request), **serializer.validated_data)
        return Response(MembershipSerializer(member).data, status=201)


class UpdateFamilyView(FamilyView):
    serializer_class = serializers.FamilySerializer

    def patch(self, request: Request, family_id: UUID) -> Response:
        """Rename the family, or set its time zone. Parents only."""
        return self.run_write(
            lambda write, actor: families.update_family(
                write=write, actor=actor, **self.get_validated_data(write.family)
            )
        )


class TransferOwnershipView(FamilyView):
    serializer_class = serializers.TransferOwnershipSerializer

    def post(self, request: Request, family_id: UUID) -> Response:
        """Make another parent the owner. Owner only."""
        return self.run_write(
            lambda write, actor: families.transfer_ownership(
                write=write, actor=actor, **self.get_validated_data()
            )
        )


class LeaveFamilyView(FamilyView):
    @without_body
    def post(self, request: Request, family_id: UUID) -> Response:
        """End the caller's membership. Neither the owner nor a child can leave."""
        return self.run_write(members.leave_family)


class DeleteFamilyView(FamilyView):
    serializer_class = ConfirmDeletionSerializer

    def post(self, request: Request, family_id: UUID) -> Response:
        """Close the family now, and queue it for the purge. Owner only."""
        self.get_validated_data()
        return self.run_write(lambda write, actor: deletion.delete_family(write=write, actor=actor))


class TimeZonesView(APIView):
    """The IANA time zones that the app offers."""

    serializer_class = serializers.TimeZonesSerializer

    def get(self, request: Request) -> Response:
        return Response({"names": list_regional_time_zones()})
