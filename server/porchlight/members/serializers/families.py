from typing import Any

from drf_spectacular.utils import extend_schema_field, inline_serializer
from rest_framework import serializers

from porchlight.accounts.models import MAX_DISPLAY_NAME_LENGTH
from porchlight.core.models import MAX_TITLE_LENGTH
from porchlight.core.validators import validate_time_zone
from porchlight.families.models import Family, Tier
from porchlight.families.tiers import TIER_LIMITS
from porchlight.sync.serializers import MemberIdField, RecordSerializer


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


class CreateFamilySerializer(serializers.Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField(max_length=MAX_TITLE_LENGTH)
    display_name = serializers.CharField(max_length=MAX_DISPLAY_NAME_LENGTH)
    time_zone = serializers.CharField(validators=[validate_time_zone])


class TransferOwnershipSerializer(serializers.Serializer):
    member_id = MemberIdField()


class TimeZonesSerializer(serializers.Serializer):
    names = serializers.ListField(child=serializers.CharField())
