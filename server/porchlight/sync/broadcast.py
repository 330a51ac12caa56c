"""Emits Socket.IO events from any process, through Redis."""

from collections.abc import Iterable
from functools import cache
from typing import Any
from uuid import UUID

import orjson
import socketio
from django.conf import settings
from django.db.models import QuerySet

from porchlight.accounts.tokens import get_live_sessions
from porchlight.families.models import Member


@cache
def get_publisher() -> socketio.RedisManager:
    timeout = settings.REDIS_TIMEOUT_SECONDS
    return socketio.RedisManager(
        settings.REDIS_URL,
        channel=settings.SOCKET_CHANNEL,
        write_only=True,
        redis_options={"socket_timeout": timeout, "socket_connect_timeout": timeout},
    )


def get_session_room(session_id: UUID) -> str:
    return f"session:{session_id}"


def get_session_ids(members: QuerySet[Member]) -> QuerySet[Any, UUID]:
    """Sockets outlive tokens and memberships, so evaluate this for every emit."""
    sessions = get_live_sessions().filter(user_id__in=members.values("user_id"))
    return sessions.values_list("token_family", flat=True)


def emit_to_sessions(event: str, payload: dict[str, Any], session_ids: Iterable[UUID]) -> None:
    """Call after commit."""
    if rooms := [get_session_room(session_id) for session_id in session_ids]:
        json_payload = orjson.loads(orjson.dumps(payload, option=orjson.OPT_UTC_Z))
        get_publisher().emit(event, json_payload, room=rooms)
