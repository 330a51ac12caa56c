from rest_framework import serializers

from porchlight.accounts.models import MAX_DISPLAY_NAME_LENGTH
from porchlight.families.models import Role
from porchlight.members.models import Invite
from porchlight.sync.serializers import MemberIdField, RecordSerializer

INVITE_ROLES = [role for role in Role.values if role != Role.PET]


class InviteSerializer(RecordSerializer):
    role = serializers.ChoiceField(INVITE_ROLES)
    member_id = MemberIdField(
        required=False, allow_null=True, help_text="A child without a login, who receives one."
    )
    used_by_member_id = serializers.UUIDField(read_only=True, allow_null=True)

    class Meta:
        model = Invite
        fields = ["id", "code", "role", "expires_at", "member_id", "used_by_member_id"]
        read_only_fields = ["code", "expires_at"]


class AcceptInviteSerializer(serializers.Serializer):
    code = serializers.CharField(max_length=40)
    display_name = serializers.CharField(max_length=MAX_DISPLAY_NAME_LENGTH)
