from uuid import UUID

from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from porchlight.sync.pull import pull_changes
from porchlight.sync.registry import get_collections
from porchlight.sync.viewsets import FamilyView


class SyncRecordsSerializer(serializers.Serializer):
    """Records by collection name. A delta omits collections without changes."""

    def get_fields(self) -> dict[str, serializers.Field]:
        return {
            name: collection.serializer_class(many=True, required=False)
            for name, collection in get_collections().items()
        }


class SyncSerializer(serializers.Serializer):
    cursor = serializers.CharField()
    revision = serializers.IntegerField()
    is_snapshot = serializers.BooleanField()
    records = SyncRecordsSerializer()
    removed_ids = serializers.ListField(child=serializers.UUIDField())


class SyncView(FamilyView):
    @extend_schema(parameters=[OpenApiParameter("cursor", str)], responses=SyncSerializer)
    def get(self, request: Request, family_id: UUID) -> Response:
        """The member's records: a delta since cursor, or a snapshot that replaces the cache."""
        cursor_text = request.query_params.get("cursor", "")
        changes = pull_changes(member=self.member, cursor_text=cursor_text)
        return Response(changes, headers={"Cache-Control": "no-store"})
