from collections.abc import Callable
from typing import Any

import psycopg
from psycopg.pq import Format

TIMESTAMP_OID = psycopg.adapters.types["timestamptz"].oid
NATIVE_LOADER = psycopg.adapters.get_loader(TIMESTAMP_OID, Format.TEXT)


def load_timestamps_natively(
    execute: Callable[..., Any], sql: str, params: Any, many: bool, context: dict[str, Any]
) -> Any:
    """An execute wrapper for large results: psycopg's C loader replaces Django's Python one.

    Both return UTC datetimes, because Django sets the connection's time zone to UTC.
    """
    context["cursor"].adapters.register_loader(TIMESTAMP_OID, NATIVE_LOADER)
    return execute(sql, params, many, context)
