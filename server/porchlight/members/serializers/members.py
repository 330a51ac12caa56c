from typing import Any

from django.core.validators import RegexValidator
from django.utils.translation import gettext_lazy as _
from rest_framework import serializers

from porchlight.accounts.passwords import validate_new_password
from porchlight.core.date_fields import MIN_DATE
from porchlight.families.models import Member, Role
from porchlight.families.roles import PERMISSION_NAMES
from porchlight.sync.serializers import RecordSerializer

PRIVATE_MEMBER_FIELDS = ("username", "permissions", "birth_year", "points_balance")

validate_emoji = RegexValidator(r"^[^\w\s]+$", _("Choose an emoji."))


class PermissionsSerializer(serializers.Serializer):
    """In a request, an omitted permission keeps its value."""

    def get_fields(self) -> dict[str, serializers.Field]:
        return {name: serializers.BooleanField(required=False) for name in PERMISSION_NAMES}


class MemberSerializer(RecordSerializer):
    """Only parents and the member get username, permissions, birth_year and points_balance."""

    user_id = serializers.UUIDField(read_only=True, allow_null=True)
    username = serializers.SerializerMethodField()
    permissions = PermissionsSerializer(source="*", read_only=True, allow_null=True)
    points_balance = serializers.IntegerField(read_only=True, allow_null=True)

    create_only_fields = ("role",)

    class Meta:
        model = Member
        fields = [
            "id",
            "user_id",
            "username",
            "role",
            "status",
            "is_deleted",
            "display_name",
            "color",
            "emoji",
            "birth_year",
            "permissions",
            "points_balance",
            "created_at",
        ]
        read_only_fields = ["status", "is_deleted"]
        extra_kwargs = {
            "color": {"required": False},
            "emoji": {"required": False, "validators": [validate_emoji]},
        }

    def get_username(self, member: Member) -> str | None:
        """Null unless the member signs in with a username. An email address is never sent."""
        user = member.user
        return user.username if user and user.is_username_account else None

    def validate_birth_year(self, birth_year: int | None) -> int | None:
        current_year = self.context["member"].family.get_today().year
        if birth_year is not None and not MIN_DATE.year <= birth_year <= current_year:
            raise serializers.ValidationError(_("Enter a year between 1900 and this year."))
        return birth_year

    def to_representation(self, instance: Member) -> dict[str, Any]:
        representation = super().to_representation(instance)
        reader: Member = self.context["member"]
        if not reader.is_parent and reader.id != instance.id:
            representation.update(dict.fromkeys(PRIVATE_MEMBER_FIELDS))
        return representation


class ChangeRoleSerializer(serializers.Serializer):
    role = serializers.ChoiceField(Role.values)


class ChildLoginSerializer(serializers.Serializer):
    password = serializers.CharField(
        write_only=True, trim_whitespace=False, validators=[validate_new_password]
    )
    username = serializers.CharField(read_only=True)
