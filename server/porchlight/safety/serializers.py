import math
from typing import Any

from django.utils.translation import gettext_lazy as _
from rest_framework import serializers

from porchlight.safety.models import (
    MAX_RADIUS_M,
    MIN_RADIUS_M,
    ChildLocation,
    LocationPermission,
    LocationRequest,
    SafePlace,
    SafetyAlert,
)
from porchlight.safety.selectors import get_visible_places
from porchlight.sync.serializers import MemberIdField, RecordIdField, RecordSerializer

MAX_ACCURACY_M = 100_000
RADIUS_MESSAGE = _("Choose a radius between 50 and 2,000 m.")


class FiniteFloatField(serializers.FloatField):
    """Rejects the text "nan", which passes min_value and max_value."""

    def to_internal_value(self, data: Any) -> float:
        value = super().to_internal_value(data)
        if not math.isfinite(value):
            self.fail("invalid")
        return value


class CoordinatesSerializer(serializers.Serializer):
    lat = FiniteFloatField(min_value=-90, max_value=90)
    lng = FiniteFloatField(min_value=-180, max_value=180)


class PositionSerializer(CoordinatesSerializer):
    accuracy_m = FiniteFloatField(min_value=0, max_value=MAX_ACCURACY_M, allow_null=True)


class SafePlaceSerializer(RecordSerializer, CoordinatesSerializer):
    radius_m = serializers.IntegerField(
        min_value=MIN_RADIUS_M,
        max_value=MAX_RADIUS_M,
        error_messages={"min_value": RADIUS_MESSAGE, "max_value": RADIUS_MESSAGE},
    )

    class Meta:
        model = SafePlace
        fields = ["id", "name", "kind", "lat", "lng", "radius_m", "created_at"]


class ChildLocationSerializer(RecordSerializer):
    child_id = serializers.UUIDField(read_only=True)

    class Meta:
        model = ChildLocation
        fields = ["id", "child_id", "permission", "lat", "lng", "accuracy_m", "located_at"]


class LocationRequestSerializer(RecordSerializer):
    child_id = MemberIdField()
    requester_id = serializers.UUIDField(read_only=True)

    class Meta:
        model = LocationRequest
        fields = [
            "id",
            "child_id",
            "requester_id",
            "status",
            "expires_at",
            "responded_at",
            "created_at",
        ]
        read_only_fields = ["status", "expires_at", "responded_at"]


class SafetyAlertSerializer(RecordSerializer):
    child_id = serializers.UUIDField(read_only=True)
    safe_place_id = RecordIdField(get_visible_places, required=False, allow_null=True)
    answered_by_id = serializers.UUIDField(read_only=True, allow_null=True)

    class Meta:
        model = SafetyAlert
        fields = [
            "id",
            "child_id",
            "kind",
            "safe_place_id",
            "occurred_at",
            "answered_by_id",
            "answered_at",
        ]
        read_only_fields = ["occurred_at", "answered_at"]


class PermissionReportSerializer(serializers.Serializer):
    permission = serializers.ChoiceField(LocationPermission.choices)


class TransitionSerializer(serializers.Serializer):
    is_inside = serializers.BooleanField(help_text="True for entering, false for leaving.")
    occurred_at = serializers.DateTimeField()
