"""Emits Socket.IO events from any process, through Redis."""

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


def emit_to_members(event: str, payload: dict[str, Any], members: QuerySet[Member]) -> None:
    """Emit to the members' live sessions. Call after commit.

    Sockets outlive tokens and memberships, so recipients are resolved on every emit.
    """
    sessions = get_live_sessions().filter(user_id__in=members.values("user_id"))
    rooms = [get_session_room(value) for value in sessions.values_list("token_family", flat=True)]
    if rooms:
        json_payload = orjson.loads(orjson.dumps(payload, option=orjson.OPT_UTC_Z))
        get_publisher().emit(event, json_payload, room=rooms)
