from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cache, cached_property
from typing import TYPE_CHECKING, Any

from django.conf import settings
from django.db import connection
from django.db.models import Model, QuerySet
from django.utils import timezone
from django.utils.module_loading import import_string
from rest_framework.serializers import ModelSerializer

from porchlight.core.timestamp_loading import load_timestamps_natively
from porchlight.families.models import Member

if TYPE_CHECKING:
    from porchlight.sync.writes import FamilyWrite

HISTORY_WINDOW = timedelta(days=30)


@dataclass(frozen=True)
class Collection:
    """A model that reaches phones through the change feed."""

    # The URL segment, and the key in the feed's `records`.
    name: str
    serializer_class: type[ModelSerializer]
    # The single visibility rule: all records that the member may read.
    get_visible: Callable[[Member], QuerySet[Any]]
    # Narrows visible records to those that a snapshot holds. None keeps all.
    filter_working_set: Callable[[QuerySet[Any], Member], QuerySet[Any]] | None = None
    # True when every serializer field is a column or annotation, so .values() can replace it.
    is_flat: bool = True
    # Fields that hold a media key, or an array of them.
    media_fields: tuple[str, ...] = ()
    # Runs in the same write after a member is added or removed, or their access changes.
    on_member_change: Callable[["FamilyWrite", Member], None] | None = None
    # Erases a member's personal records when their account is purged.
    purge_member: Callable[["FamilyWrite", Member], None] | None = None
    # Runs at the end of every write that changed a record, and may change further records.
    before_commit: Callable[["FamilyWrite"], None] | None = None

    @property
    def model(self) -> type[Model]:
        return self.serializer_class.Meta.model

    @cached_property
    def field_names(self) -> list[str]:
        fields = self.serializer_class().fields
        return [name for name, field in fields.items() if not field.write_only]

    def get_working_set(self, member: Member) -> QuerySet[Any]:
        records = self.get_visible(member)
        return self.filter_working_set(records, member) if self.filter_working_set else records

    def serialize_records(self, records: QuerySet[Any], member: Member) -> list[dict[str, Any]]:
        if self.is_flat:
            with connection.execute_wrapper(load_timestamps_natively):
                return list(records.values(*self.field_names))
        return list(self.serializer_class(records, many=True, context={"member": member}).data)


@cache
def get_collections() -> dict[str, Collection]:
    return {collection.name: collection for collection in import_string(settings.SYNC_COLLECTIONS)}


@cache
def find_collection(model: type[Model]) -> Collection | None:
    return next((item for item in get_collections().values() if item.model is model), None)


def get_history_cutoff() -> datetime:
    """Finished records older than this leave the working set and are paged on demand."""
    return timezone.now() - HISTORY_WINDOW
