"""The API process: Socket.IO around Django, which runs as WSGI on a fixed thread pool."""

import gc
import os

import socketio
from a2wsgi import WSGIMiddleware
from django.core.wsgi import get_wsgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "porchlight.config.settings")
django_application = get_wsgi_application()

# These modules import models, which requires the setup above.
from porchlight.chat.socket_events import register_chat_events  # noqa: E402
from porchlight.core.request_body import BufferedBodyMiddleware  # noqa: E402
from porchlight.sync.socket_server import create_socket_server  # noqa: E402

THREAD_COUNT = 8

socket_server = create_socket_server()
register_chat_events(socket_server)

application = socketio.ASGIApp(
    socket_server,
    BufferedBodyMiddleware(WSGIMiddleware(django_application, workers=THREAD_COUNT)),  # type: ignore[arg-type]
)

# A snapshot allocates thousands of short-lived rows. By default that triggers full collections,
# each of which scans every module loaded above.
gc.freeze()
gc.set_threshold(50_000)
