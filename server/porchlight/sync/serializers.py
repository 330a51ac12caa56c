from collections.abc import Callable
from typing import Any
from uuid import UUID

from django.db import connection
from django.db.models import QuerySet
from django.utils.translation import gettext as _
from rest_framework import serializers

from porchlight.core.errors import ConflictError, NotFoundError
from porchlight.families.models import Member
from porchlight.families.selectors import get_visible_members
from porchlight.sync.registry import get_collections

MAX_MEMBER_ID_COUNT = 100


def is_record_id_taken(record_id: UUID) -> bool:
    """Ids must be unique across collections, because removed_ids does not name the collection."""
    tables = [collection.model._meta.db_table for collection in get_collections().values()]
    query = " UNION ALL ".join(f'SELECT 1 FROM "{table}" WHERE id = %(id)s' for table in tables)
    with connection.cursor() as cursor:
        cursor.execute(query, {"id": record_id})
        return cursor.fetchone() is not None


class RecordSerializer(serializers.ModelSerializer):
    """The base of synced records. The client supplies the id. context["member"] is the caller."""

    id = serializers.UUIDField()

    # Accepted on create, and ignored on update.
    create_only_fields: tuple[str, ...] = ()

    def get_fields(self) -> dict[str, serializers.Field]:
        fields = super().get_fields()
        if self.partial:
            for name in ("id", *self.create_only_fields):
                del fields[name]
        return fields

    def validate_id(self, record_id: UUID) -> UUID:
        if is_record_id_taken(record_id):
            raise ConflictError(code="already_exists")
        return record_id


class RecordIdField(serializers.UUIDField):
    """A foreign key's id, which must name a record that get_visible returns for the caller."""

    def __init__(self, get_visible: Callable[[Member], QuerySet[Any]], **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.get_visible = get_visible

    def to_internal_value(self, data: Any) -> UUID:
        record_id = super().to_internal_value(data)
        if not self.get_visible(self.context["member"]).filter(id=record_id).exists():
            raise serializers.ValidationError(NotFoundError.message)
        return record_id


class MemberIdField(RecordIdField):
    """Accepts removed members too: a queued write may name one."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(get_visible_members, **kwargs)


class MemberIdsField(serializers.ListField):
    """Distinct ids of the family's members, in the order given."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(child=serializers.UUIDField(), max_length=MAX_MEMBER_ID_COUNT, **kwargs)

    def to_internal_value(self, data: Any) -> list[UUID]:
        member_ids = list(dict.fromkeys(super().to_internal_value(data)))
        members = get_visible_members(self.context["member"]).filter(id__in=member_ids)
        if members.count() != len(member_ids):
            raise serializers.ValidationError(_("Choose members of this family."))
        return member_ids


class WriteResultSerializer(serializers.Serializer):
    """Names the written record. Its new state arrives through the change feed."""

    id = serializers.UUIDField()
