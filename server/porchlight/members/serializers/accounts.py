from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from porchlight.accounts.models import User
from porchlight.members.selectors import get_memberships
from porchlight.members.validators import validate_confirmation


class MembershipSerializer(serializers.Serializer):
    member_id = serializers.UUIDField(source="id")
    family_id = serializers.UUIDField()
    family_name = serializers.CharField(source="family.name")


class MeSerializer(serializers.ModelSerializer):
    is_username_account = serializers.BooleanField(read_only=True)
    memberships = serializers.SerializerMethodField()

    class Meta:
        model = User
        fields = [
            "id",
            "username",
            "display_name",
            "locale",
            "analytics_opt_in",
            "is_username_account",
            "memberships",
        ]
        read_only_fields = ["id", "username", "display_name"]

    @extend_schema_field(MembershipSerializer(many=True))
    def get_memberships(self, user: User) -> Any:
        return MembershipSerializer(get_memberships(user), many=True).data


class ConfirmDeletionSerializer(serializers.Serializer):
    confirmation = serializers.CharField(
        validators=[validate_confirmation], help_text="The word DELETE, as the user typed it."
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        """The word only guards the request, so services do not receive it."""
        return {}
