"""One JSON object per log record, without the values that libraries copy from requests and rows."""

import logging
import traceback
from collections.abc import Mapping
from datetime import UTC, datetime
from typing import Any

import orjson
import psycopg


class RedactingJsonFormatter(logging.Formatter):
    """Writes a fixed set of keys. A record's extras hold task arguments and query strings."""

    def format(self, record: logging.LogRecord) -> str:
        entry: dict[str, Any] = {
            "time": datetime.fromtimestamp(record.created, UTC),
            "level": record.levelname,
            "logger": record.name,
            "message": format_message(record).encode(errors="replace").decode(),
        }
        if record.exc_info and record.exc_info[1]:
            entry["exceptions"] = [
                {"error": describe_exception(exception), "stack": list_frames(exception)}
                for exception in list_exception_chain(record.exc_info[1])
            ]
        return orjson.dumps(entry, option=orjson.OPT_UTC_Z).decode()


def format_message(record: logging.LogRecord) -> str:
    message = str(redact_argument(record.msg, record))
    if not record.args:
        return message
    if isinstance(record.args, Mapping):
        # Celery passes the repr of a task's exception as "exc".
        return message % {**record.args, "exc": "<redacted>"}
    return message % tuple(redact_argument(argument, record) for argument in record.args)


def redact_argument(argument: object, record: logging.LogRecord) -> object:
    if isinstance(argument, BaseException):
        return describe_exception(argument)
    request = getattr(record, "request", None)
    if request is not None and argument == getattr(request, "path", None):
        # A password-reset path holds its token, and the route holds only parameter names.
        return f"/{request.resolver_match.route}" if request.resolver_match else "<unresolved>"
    return argument


def describe_exception(exception: BaseException) -> str:
    """Only Porchlight's exceptions keep their text. A library's can quote a row or a URL."""
    type_name = f"{type(exception).__module__}.{type(exception).__qualname__}"
    if type_name.startswith("porchlight."):
        return f"{type_name}: {exception}"
    if isinstance(exception, psycopg.Error):
        constraint_name = exception.diag.constraint_name
        return f"{type_name}: sqlstate={exception.sqlstate} constraint={constraint_name}"
    return type_name


def list_exception_chain(exception: BaseException) -> list[BaseException]:
    """Return exception followed by its causes."""
    chain = [exception]
    while (cause := chain[-1].__cause__ or chain[-1].__context__) and cause not in chain:
        chain.append(cause)
    return chain


def list_frames(exception: BaseException) -> list[str]:
    frames = traceback.extract_tb(exception.__traceback__)
    return [f"{frame.filename}:{frame.lineno} in {frame.name}" for frame in frames]
