"""Stores a write's revision and its Change rows."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from django.db import connection
from django.utils import timezone

from porchlight.families.models import Family

# Every write ends with this. The ORM cannot send an update and an upsert as one statement.
STORE_CHANGES_SQL = """
    WITH updated_family AS (
        UPDATE families_family SET revision = %(revision)s WHERE id = %(family_id)s
    )
    INSERT INTO sync_change (family_id, revision, changed_at, collection, object_id)
    SELECT %(family_id)s, %(revision)s, %(now)s, collection, object_id
    FROM unnest(%(collections)s::text[], %(object_ids)s::uuid[]) AS changed (collection, object_id)
    ON CONFLICT (family_id, collection, object_id)
    DO UPDATE SET revision = excluded.revision, changed_at = excluded.changed_at
"""


def store_changes(family: Family, changed_ids: Mapping[str, set[UUID]]) -> None:
    """Save family.revision, and mark changed_ids, by collection name, as changed at it."""
    parameters: dict[str, Any] = {
        "family_id": family.id,
        "revision": family.revision,
        "now": timezone.now(),
        "collections": [name for name, record_ids in changed_ids.items() for _ in record_ids],
        "object_ids": [record_id for ids in changed_ids.values() for record_id in ids],
    }
    with connection.cursor() as cursor:
        cursor.execute(STORE_CHANGES_SQL, parameters)
