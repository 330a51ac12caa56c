from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from porchlight.members import collections
from porchlight.members.serializers import members as serializers
from porchlight.members.serializers.accounts import ConfirmDeletionSerializer
from porchlight.members.services import deletion, members
from porchlight.sync.viewsets import WritableCollectionViewSet


class MemberViewSet(WritableCollectionViewSet):
    """The family's members, including removed ones. POST adds a pet or a child without a login."""

    collection = collections.MEMBERS
    create_service = members.add_profile
    update_service = members.update_profile
    delete_service = members.remove_member

    @action(
        detail=True,
        methods=["post"],
        url_path="change-role",
        serializer_class=serializers.ChangeRoleSerializer,
    )
    def change_role(self, request: Request, **kwargs: Any) -> Response:
        return self.run_action(members.change_role)

    @action(
        detail=True,
        methods=["post"],
        url_path="set-permissions",
        serializer_class=serializers.PermissionsSerializer,
    )
    def set_permissions(self, request: Request, **kwargs: Any) -> Response:
        return self.run_action(members.set_permissions)

    @extend_schema(responses=serializers.ChildLoginSerializer)
    @action(
        detail=True,
        methods=["post"],
        url_path="reset-password",
        serializer_class=serializers.ChildLoginSerializer,
    )
    def reset_password(self, request: Request, **kwargs: Any) -> Response:
        """Set a child's password, sign the child out everywhere, and return the username."""
        member = self.get_object()
        user = members.reset_child_password(member, actor=self.member, **self.get_validated_data())
        return Response({"username": user.username})

    @action(
        detail=True,
        methods=["post"],
        url_path="delete-account",
        serializer_class=ConfirmDeletionSerializer,
    )
    def delete_account(self, request: Request, **kwargs: Any) -> Response:
        """Erase a child's personal records and, unless already removed, the child's account."""
        return self.run_action(deletion.delete_child_account)
