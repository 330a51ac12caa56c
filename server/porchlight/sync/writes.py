"""Every write to a family's data runs under the family's row lock and enters the change feed."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from typing import Any, TypeVar
from uuid import UUID

from django.db import connection, models, transaction
from django.db.models import Model, Q, QuerySet

from porchlight.core.compiled_queries import CompiledQuery, CompiledRecordQuery, Parameter
from porchlight.families.models import Family, Member, MemberStatus
from porchlight.sync.broadcast import emit_to_sessions, get_session_ids
from porchlight.sync.changes import store_changes
from porchlight.sync.registry import find_collection, get_collections

RecordT = TypeVar("RecordT", bound=Model)

LOCKED_FAMILIES = CompiledRecordQuery(
    Family.objects.select_for_update(no_key=True).filter(id=Parameter("family_id"))
)
# A member removed at this revision gets this last hint, and their pull then erases the family.
RECIPIENT_SESSION_IDS = CompiledQuery(
    get_session_ids(
        Member.objects.filter(
            Q(status=MemberStatus.ACTIVE) | Q(access_revision=Parameter("revision")),
            family_id=Parameter("family_id"),
        )
    )
)


class FamilyWrite:
    """Writes records and notes which ones changed. Obtain one from lock_family."""

    def __init__(self, family: Family) -> None:
        self.family = family
        self.revision = family.revision + 1
        self.changed_ids: dict[str, set[UUID]] = defaultdict(set)

    def create_record(self, model: type[RecordT], **fields: Any) -> RecordT:
        record = model._default_manager.create(family=self.family, **fields)
        self.record_changes(model, [record.pk])
        return record

    def update_record(self, record: RecordT, **fields: Any) -> RecordT:
        for name, value in fields.items():
            setattr(record, name, value)
        record.save(update_fields=list(fields))
        self.record_changes(type(record), [record.pk])
        return record

    def update_records(self, records: QuerySet[Any], **fields: Any) -> None:
        self.record_queryset(records)
        records.update(**fields)

    def delete_record(self, record: Model) -> None:
        self.delete_records(type(record)._default_manager.filter(pk=record.pk))

    def delete_records(self, records: QuerySet[Any]) -> None:
        """Also records the dependents that Django deletes or sets to null with them."""
        record_ids = list(records.values_list("pk", flat=True))
        self._record_deletion(records.model, record_ids)
        records.model._default_manager.filter(pk__in=record_ids).delete()

    def record_queryset(self, records: QuerySet[Any]) -> None:
        """Resend records whose audience changed although their own row did not."""
        self.record_changes(records.model, records.values_list("pk", flat=True))

    def record_changes(self, model: type[Model], record_ids: Iterable[UUID]) -> None:
        if collection := find_collection(model):
            for record_id in record_ids:
                self.changed_ids[collection.name].add(record_id)

    def record_access_change(self, member: Member) -> None:
        """Call after adding or removing member, or changing their role or permissions.

        The member's phones get a snapshot, and each feature adjusts its own records.
        """
        self.update_record(member, access_revision=self.revision)
        for collection in get_collections().values():
            if collection.on_member_change:
                collection.on_member_change(self, member)

    def _record_deletion(self, model: type[Model], record_ids: list[UUID]) -> None:
        if not record_ids:
            return
        self.record_changes(model, record_ids)
        for relation in model._meta.get_fields(include_hidden=True):
            if not isinstance(relation, models.ManyToOneRel):
                continue
            dependents = relation.field.model._default_manager.filter(
                **{f"{relation.field.name}__in": record_ids}
            )
            if relation.on_delete is models.CASCADE:
                self._record_deletion(dependents.model, [*dependents.values_list("pk", flat=True)])
            else:
                self.record_queryset(dependents)


@contextmanager
def lock_family(family_id: UUID) -> Iterator[FamilyWrite]:
    """Open the family's write transaction. Keep network calls and image work outside it."""
    with transaction.atomic():
        with connection.cursor() as cursor:
            # One slow family must not hold every thread. The timeout becomes a retryable 503.
            cursor.execute("SET LOCAL lock_timeout = '2s'")
        families = LOCKED_FAMILIES.fetch_records(family_id=family_id)
        if not families:
            raise Family.DoesNotExist(f"no family has family_id={family_id}")
        write = FamilyWrite(families[0])
        yield write
        if write.changed_ids:
            publish_changes(write)


def publish_changes(write: FamilyWrite) -> None:
    for collection in get_collections().values():
        if collection.before_commit:
            collection.before_commit(write)

    family = write.family
    family.revision = write.revision
    store_changes(family, write.changed_ids)
    transaction.on_commit(lambda: emit_family_changed(family.id, write.revision), robust=True)


def emit_family_changed(family_id: UUID, revision: int) -> None:
    session_ids = RECIPIENT_SESSION_IDS.fetch_column(family_id=family_id, revision=revision)
    emit_to_sessions("family:changed", {"family_id": family_id, "revision": revision}, session_ids)
