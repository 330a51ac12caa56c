"""The change feed: a snapshot of the member's working set, or a delta since a cursor."""

import re
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db import connection, transaction
from django.utils import timezone

from porchlight.core.compiled_queries import CompiledQuery, Parameter
from porchlight.families.models import Member
from porchlight.families.selectors import get_acting_member
from porchlight.sync.models import Change
from porchlight.sync.registry import get_collections

MAX_SNAPSHOT_AGE = timedelta(days=30)
MAX_DELTA_SIZE = 2000

NEWER_CHANGES = CompiledQuery(
    Change.objects.filter(
        family_id=Parameter("family_id"), revision__gt=Parameter("revision")
    ).values_list("collection", "object_id")[: MAX_DELTA_SIZE + 1]
)


@dataclass(frozen=True)
class Cursor:
    revision: int
    snapshot_timestamp: int

    def __str__(self) -> str:
        return f"{self.revision}.{self.snapshot_timestamp}"


def parse_cursor(text: str) -> Cursor | None:
    match = re.fullmatch(r"([0-9]{1,18})\.([0-9]{1,18})", text)
    return Cursor(int(match[1]), int(match[2])) if match else None


def is_cursor_usable(cursor: Cursor, member: Member) -> bool:
    is_recent = cursor.snapshot_timestamp > (timezone.now() - MAX_SNAPSHOT_AGE).timestamp()
    return is_recent and member.access_revision <= cursor.revision <= member.family.revision


@contextmanager
def open_consistent_read() -> Iterator[None]:
    """Under READ COMMITTED, a write between two queries would be skipped or seen in part."""
    is_outermost = not connection.in_atomic_block
    with transaction.atomic():
        if is_outermost:
            with connection.cursor() as cursor:
                cursor.execute("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ READ ONLY")
        yield


def pull_changes(*, member: Member, cursor_text: str) -> dict[str, Any]:
    cursor = parse_cursor(cursor_text)
    if cursor and cursor.revision == member.family.revision and is_cursor_usable(cursor, member):
        return build_response(cursor, is_snapshot=False, records={}, removed_ids=[])

    assert member.user_id is not None
    with open_consistent_read():
        member = get_acting_member(user_id=member.user_id, family_id=member.family_id)
        delta = build_delta(member, cursor) if cursor and is_cursor_usable(cursor, member) else None
        return delta or build_snapshot(member)


def build_snapshot(member: Member) -> dict[str, Any]:
    records = {
        name: collection.serialize_records(collection.get_working_set(member), member)
        for name, collection in get_collections().items()
    }
    cursor = Cursor(member.family.revision, int(timezone.now().timestamp()))
    return build_response(cursor, is_snapshot=True, records=records, removed_ids=[])


def build_delta(member: Member, cursor: Cursor) -> dict[str, Any] | None:
    """Return None when more than MAX_DELTA_SIZE records changed."""
    rows = NEWER_CHANGES.fetch_rows(family_id=member.family_id, revision=cursor.revision)
    if len(rows) > MAX_DELTA_SIZE:
        return None

    changed_ids: dict[str, list[UUID]] = defaultdict(list)
    for name, object_id in rows:
        changed_ids[name].append(object_id)

    records = {}
    for name, record_ids in changed_ids.items():
        collection = get_collections()[name]
        visible = collection.get_visible(member).filter(id__in=record_ids)
        if serialized := collection.serialize_records(visible, member):
            records[name] = serialized

    sent_ids = {str(record["id"]) for serialized in records.values() for record in serialized}
    removed_ids = [object_id for _, object_id in rows if str(object_id) not in sent_ids]
    next_cursor = Cursor(member.family.revision, cursor.snapshot_timestamp)
    return build_response(next_cursor, is_snapshot=False, records=records, removed_ids=removed_ids)


def build_response(
    cursor: Cursor, *, is_snapshot: bool, records: dict[str, Any], removed_ids: list[UUID]
) -> dict[str, Any]:
    return {
        "cursor": str(cursor),
        "revision": cursor.revision,
        "is_snapshot": is_snapshot,
        "records": records,
        "removed_ids": removed_ids,
    }
