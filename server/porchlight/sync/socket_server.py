import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from typing import Any, TypeVar
from uuid import UUID

import socketio
from django.conf import settings
from django.db import close_old_connections

from porchlight.accounts.tokens import find_token_session, find_token_user, get_live_sessions
from porchlight.core.errors import UnauthenticatedError
from porchlight.families.models import Member
from porchlight.families.selectors import get_acting_member
from porchlight.sync.broadcast import get_session_room

ResultT = TypeVar("ResultT")

database_executor = ThreadPoolExecutor(max_workers=4, thread_name_prefix="socket")


@dataclass(frozen=True)
class SocketIdentity:
    """Stored in the Socket.IO session under "identity"."""

    user_id: UUID
    session_id: UUID


async def run_with_database(function: Callable[[], ResultT]) -> ResultT:
    """Run ORM code off the event loop, with the connection upkeep of a Django request."""

    def run_function() -> ResultT:
        close_old_connections()
        try:
            return function()
        finally:
            close_old_connections()

    return await asyncio.get_running_loop().run_in_executor(database_executor, run_function)


def find_identity(auth: Any) -> SocketIdentity | None:
    token = auth.get("token") if isinstance(auth, dict) else None
    is_valid = isinstance(token, str) and find_token_user(token)
    session = find_token_session(str(token)) if is_valid else None
    return SocketIdentity(session.user_id, session.token_family) if session else None


def get_socket_member(identity: SocketIdentity, family_id: UUID) -> Member:
    """Authorize one incoming event. The session may have ended since the handshake."""
    if not get_live_sessions().filter(user=identity.user_id, token_family=identity.session_id):
        raise UnauthenticatedError()
    return get_acting_member(user_id=identity.user_id, family_id=family_id)


def create_socket_server() -> socketio.AsyncServer:
    server = socketio.AsyncServer(
        async_mode="asgi",
        transports=["websocket"],
        # The handshake is authorized by a bearer token and never by a cookie.
        cors_allowed_origins="*",
        client_manager=socketio.AsyncRedisManager(
            settings.REDIS_URL, channel=settings.SOCKET_CHANNEL
        ),
    )

    async def handle_connect(socket_id: str, environ: Any, auth: Any = None) -> None:
        identity = await run_with_database(lambda: find_identity(auth))
        if identity is None:
            raise socketio.exceptions.ConnectionRefusedError("unauthenticated")
        await server.save_session(socket_id, {"identity": identity})
        await server.enter_room(socket_id, get_session_room(identity.session_id))

    server.on("connect", handle_connect)
    return server
