"""The chat events that phones emit. Each is acknowledged with {status, body}, as over REST."""

import logging
from collections.abc import Callable
from functools import partial
from typing import Any
from uuid import UUID

import orjson
import socketio
from django.conf import settings
from django.db.models import Model
from django.shortcuts import get_object_or_404
from django.utils import translation
from django.utils.translation import gettext as _
from rest_framework import serializers
from rest_framework.throttling import UserRateThrottle

from porchlight.accounts.models import Locale
from porchlight.chat import services
from porchlight.chat.selectors import get_visible_threads
from porchlight.chat.serializers import (
    MessageSerializer,
    ReadPositionSerializer,
    ThreadReferenceSerializer,
)
from porchlight.core.errors import (
    ApiError,
    InternalServerError,
    RateLimitedError,
    RequestTooLargeError,
    convert_to_api_error,
)
from porchlight.families.models import Member
from porchlight.sync.idempotency import run_member_write
from porchlight.sync.socket_server import SocketIdentity, get_socket_member, run_with_database
from porchlight.sync.writes import FamilyWrite

logger = logging.getLogger(__name__)

MAX_PAYLOAD_BYTES = 64_000

Acknowledgement = dict[str, Any]
# Receives the acting member, the idempotency key and the body.
EventHandler = Callable[[Member, UUID | None, dict[str, Any]], Acknowledgement]


class EnvelopeSerializer(serializers.Serializer):
    """What REST carries in the URL, the headers and the body."""

    family_id = serializers.UUIDField()
    idempotency_key = serializers.UUIDField(default=None)
    language = serializers.ChoiceField(Locale.values, default=settings.LANGUAGE_CODE)
    body = serializers.DictField()


class SocketThrottle(UserRateThrottle):
    """Counts events against the user's REST rate limit. Takes a SocketIdentity as its request."""

    def get_cache_key(self, request: Any, view: Any) -> str:
        return self.cache_format % {"scope": self.scope, "ident": request.user_id}


def validate_data(
    serializer_class: type[serializers.Serializer], data: Any, member: Member | None = None
) -> dict[str, Any]:
    serializer = serializer_class(data=data, context={"member": member})
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


def send_message(member: Member, key: UUID | None, body: dict[str, Any]) -> Acknowledgement:
    def call_service(write: FamilyWrite, actor: Member) -> Model:
        fields = validate_data(MessageSerializer, body, actor)
        return services.send_message(write=write, actor=actor, **fields)

    result = run_member_write(member=member, key=key, operation=call_service, status_code=201)
    return {"status": result.status_code, "body": {"id": str(result.object_id)}}


def mark_thread_read(member: Member, key: UUID | None, body: dict[str, Any]) -> Acknowledgement:
    def call_service(write: FamilyWrite, actor: Member) -> Model:
        fields = validate_data(ReadPositionSerializer, body)
        return services.mark_thread_read(write=write, actor=actor, **fields)

    result = run_member_write(member=member, key=key, operation=call_service)
    return {"status": result.status_code, "body": {"id": str(result.object_id)}}


def join_thread(member: Member, key: UUID | None, body: dict[str, Any]) -> Acknowledgement:
    """Report the thread's last_sequence, so that the phone can fetch what it missed.

    There is no room per thread, because a room would outlive the member's access.
    """
    thread_id = validate_data(ThreadReferenceSerializer, body)["thread_id"]
    thread = get_object_or_404(get_visible_threads(member), id=thread_id)
    return {"status": 200, "body": {"last_sequence": thread.last_sequence}}


EVENT_HANDLERS: dict[str, EventHandler] = {
    "message:send": send_message,
    "message:read": mark_thread_read,
    "thread:join": join_thread,
}


def require_json_within_limit(payload: Any) -> None:
    try:
        byte_count = len(orjson.dumps(payload))
    except orjson.JSONEncodeError as error:
        # Socket.IO also delivers binary attachments and unpaired surrogates.
        raise ApiError(code="parse_error") from error
    if byte_count > MAX_PAYLOAD_BYTES:
        raise RequestTooLargeError(message=_("This message is too long to send."))


def process_event(event: str, identity: SocketIdentity, payload: Any) -> Acknowledgement:
    """Never raises: every failure becomes an acknowledgement, and the connection stays open."""
    with translation.override(settings.LANGUAGE_CODE):
        try:
            if not SocketThrottle().allow_request(identity, None):  # type: ignore[arg-type]
                raise RateLimitedError()
            envelope = validate_data(EnvelopeSerializer, payload)
            translation.activate(envelope["language"])
            require_json_within_limit(payload)
            member = get_socket_member(identity, envelope["family_id"])
            return EVENT_HANDLERS[event](member, envelope["idempotency_key"], envelope["body"])
        except Exception as exception:
            error = convert_to_api_error(exception)
            if error is None:
                logger.exception("Socket event %s failed", event)
                error = InternalServerError()
            return {"status": error.status_code, "body": error.get_body()}


def register_chat_events(server: socketio.AsyncServer) -> None:
    """Attach the chat event handlers to server."""

    async def handle_event(event: str, socket_id: str, *arguments: Any) -> Acknowledgement:
        identity = (await server.get_session(socket_id))["identity"]
        payload = arguments[0] if arguments else {}
        return await run_with_database(lambda: process_event(event, identity, payload))

    for event in EVENT_HANDLERS:
        server.on(event, partial(handle_event, event))
