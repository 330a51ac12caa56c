from typing import Any

from drf_spectacular.utils import extend_schema_field, inline_serializer
from rest_framework import serializers

from porchlight.accounts.models import MAX_DISPLAY_NAME_LENGTH, User
from porchlight.core.models import MAX_TITLE_LENGTH
from porchlight.core.validators import validate_time_zone
from porchlight.families.models import Family, Member, Role, Tier
from porchlight.families.tiers import TIER_LIMITS
from porchlight.members.models import Invite
from porchlight.members.selectors import get_memberships
from porchlight.sync.serializers import RecordSerializer

INVITE_ROLES = [role for role in Role.values if role != Role.PET]
PRIVATE_MEMBER_FIELDS = ("permissions", "birth_year", "points_balance")


class LimitsSerializer(serializers.Serializer):
    """Maximum counts. null means unlimited."""

    def get_fields(self) -> dict[str, serializers.Field]:
        return {name: serializers.IntegerField(allow_null=True) for name in TIER_LIMITS[Tier.FREE]}


class FamilySerializer(RecordSerializer):
    owner_user_id = serializers.UUIDField(read_only=True)
    tier_limits = serializers.SerializerMethodField()

    class Meta:
        model = Family
        fields = [
            "id",
            "name",
            "owner_user_id",
            "time_zone",
            "tier",
            "tier_expires_at",
            "tier_limits",
            "created_at",
        ]
        read_only_fields = ["tier", "tier_expires_at"]

    @extend_schema_field(
        inline_serializer("TierLimits", {tier: LimitsSerializer() for tier in Tier.values})
    )
    def get_tier_limits(self, family: Family) -> dict[str, Any]:
        return {tier.value: limits for tier, limits in TIER_LIMITS.items()}


class PermissionsSerializer(serializers.Serializer):
    school_visible = serializers.BooleanField()
    chat_enabled = serializers.BooleanField()
    health_visible = serializers.BooleanField()
    safety_enabled = serializers.BooleanField()


class MemberSerializer(RecordSerializer):
    """permissions, birth_year and points_balance are null except for parents and the member."""

    user_id = serializers.UUIDField(read_only=True, allow_null=True)
    permissions = PermissionsSerializer(source="*", read_only=True, allow_null=True)
    points_balance = serializers.IntegerField(read_only=True, allow_null=True)

    class Meta:
        model = Member
        fields = [
            "id",
            "user_id",
            "role",
            "status",
            "display_name",
            "color",
            "emoji",
            "birth_year",
            "permissions",
            "points_balance",
            "created_at",
        ]
        read_only_fields = ["status"]

    def to_representation(self, instance: Member) -> dict[str, Any]:
        representation = super().to_representation(instance)
        reader: Member = self.context["member"]
        if not reader.is_parent and reader.id != instance.id:
            representation.update(dict.fromkeys(PRIVATE_MEMBER_FIELDS))
        return representation


class InviteSerializer(RecordSerializer):
    role = serializers.ChoiceField(INVITE_ROLES)
    used_by_member_id = serializers.UUIDField(read_only=True, allow_null=True)

    class Meta:
        model = Invite
        fields = ["id", "code", "role", "expires_at", "used_by_member_id"]
        read_only_fields = ["code", "expires_at"]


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
        read_only_fields = ["id", "username", "display_name", "analytics_opt_in"]

    @extend_schema_field(MembershipSerializer(many=True))
    def get_memberships(self, user: User) -> Any:
        return MembershipSerializer(get_memberships(user), many=True).data


class CreateFamilySerializer(serializers.Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField(max_length=MAX_TITLE_LENGTH)
    display_name = serializers.CharField(max_length=MAX_DISPLAY_NAME_LENGTH)
    time_zone = serializers.CharField(validators=[validate_time_zone])


class AcceptInviteSerializer(serializers.Serializer):
    code = serializers.CharField(max_length=40)
    display_name = serializers.CharField(max_length=MAX_DISPLAY_NAME_LENGTH)
