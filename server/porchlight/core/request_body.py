"""Reads a request body on the event loop, so that a slow upload never occupies a thread."""

from collections.abc import Awaitable, Callable
from typing import Any

import orjson
from django.utils import translation
from django.utils.translation.trans_real import parse_accept_lang_header

from porchlight.core.errors import RequestTooLargeError

Message = dict[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]

MAX_JSON_BYTES = 1024 * 1024
MAX_MULTIPART_BYTES = 21 * 1024 * 1024


class BufferedBodyMiddleware:
    def __init__(self, application: Callable[..., Awaitable[None]]) -> None:
        self.application = application

    async def __call__(self, scope: Message, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.application(scope, receive, send)
            return

        headers = dict(scope["headers"])
        is_multipart = headers.get(b"content-type", b"").startswith(b"multipart/")
        max_bytes = MAX_MULTIPART_BYTES if is_multipart else MAX_JSON_BYTES
        body = bytearray()
        has_more = True
        while has_more:
            message = await receive()
            if message["type"] == "http.disconnect":
                return
            body += message.get("body", b"")
            has_more = message.get("more_body", False)
            if max(len(body), int(headers.get(b"content-length", 0))) > max_bytes:
                await send_too_large(send, headers.get(b"accept-language", b"").decode("latin-1"))
                return

        async def receive_buffered_body() -> Message:
            return {"type": "http.request", "body": bytes(body), "more_body": False}

        # Django reads exactly Content-Length bytes, which a chunked request does not state.
        headers[b"content-length"] = str(len(body)).encode()
        await self.application(
            {**scope, "headers": list(headers.items())}, receive_buffered_body, send
        )


async def send_too_large(send: Send, accept_language: str) -> None:
    languages = parse_accept_lang_header(accept_language)
    with translation.override(languages[0][0][:2] if languages else None):
        body = orjson.dumps(RequestTooLargeError().get_body())
    headers = [(b"content-type", b"application/json")]
    await send({"type": "http.response.start", "status": 413, "headers": headers})
    await send({"type": "http.response.body", "body": body})
