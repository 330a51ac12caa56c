from django.utils.translation import gettext as _
from rest_framework import serializers

from porchlight.rewards.models import MAX_POINTS, PointTransaction, Redemption, Reward
from porchlight.rewards.selectors import get_visible_rewards
from porchlight.sync.serializers import MemberIdField, RecordIdField, RecordSerializer


class RewardSerializer(RecordSerializer):
    class Meta:
        model = Reward
        fields = ["id", "name", "emoji", "cost"]


class RedemptionSerializer(RecordSerializer):
    reward_id = serializers.UUIDField(allow_null=True, help_text="Null once it is deleted.")
    member_id = serializers.UUIDField()
    decided_by_id = serializers.UUIDField(allow_null=True)

    class Meta:
        model = Redemption
        fields = [
            "id",
            "reward_id",
            "member_id",
            "name",
            "emoji",
            "cost",
            "status",
            "decided_by_id",
            "decided_at",
            "created_at",
        ]


class RedeemSerializer(RecordSerializer):
    reward_id = RecordIdField(get_visible_rewards)
    member_id = MemberIdField()

    class Meta:
        model = Redemption
        fields = ["id", "reward_id", "member_id"]


class PointTransactionSerializer(RecordSerializer):
    member_id = MemberIdField()
    amount = serializers.IntegerField(min_value=-MAX_POINTS, max_value=MAX_POINTS)

    class Meta:
        model = PointTransaction
        fields = [
            "id",
            "member_id",
            "kind",
            "amount",
            "title",
            "source_id",
            "source_sequence",
            "created_at",
        ]
        read_only_fields = ["kind", "source_id", "source_sequence"]
        # The unique constraint covers read-only fields only.
        validators: list[object] = []

    def validate_amount(self, amount: int) -> int:
        if amount == 0:
            raise serializers.ValidationError(_("Add or take away at least 1 point."))
        return amount


class TransactionFilterSerializer(serializers.Serializer):
    member_id = serializers.UUIDField(required=False)
    created_before = serializers.DateTimeField(required=False, source="created_at__lt")
