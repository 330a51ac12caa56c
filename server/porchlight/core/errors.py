"""The API's single error shape: {code, message, fields?, limit?}."""

from typing import Any

from django.core.exceptions import RequestDataTooBig
from django.db import InterfaceError, OperationalError
from django.http import Http404
from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise
from rest_framework import exceptions
from rest_framework.response import Response


class ApiError(Exception):
    """An expected refusal. code is stable for programs, and message is shown to the user."""

    status_code = 400
    code = "invalid"
    message: StrOrPromise = _("Something in this request isn’t right.")

    def __init__(
        self, *, code: str | None = None, message: StrOrPromise | None = None, **details: Any
    ) -> None:
        self.code = code or self.code
        self.message = message or self.message
        self.details = details
        super().__init__(self.code)

    def get_body(self) -> dict[str, Any]:
        return {"code": self.code, "message": str(self.message), **self.details}


class UnauthenticatedError(ApiError):
    status_code = 401
    code = "unauthenticated"
    message = _("Please sign in again.")


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"
    message = _("Your role doesn’t allow this. Ask a parent.")


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"
    message = _("This was deleted, or isn’t shared with you.")


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"
    message = _("This has already been saved.")


class RequestTooLargeError(ApiError):
    status_code = 413
    code = "request_too_large"
    message = _("This is too large to send. Files can be up to 20 MB.")


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"
    message = _("Too many tries. Wait a few minutes, then try again.")


class InternalServerError(ApiError):
    status_code = 500
    code = "server_error"
    message = _("Porchlight had a problem. Try again in a moment.")


class UnavailableError(ApiError):
    status_code = 503
    code = "unavailable"
    message = _("Porchlight is busy. Try again in a moment.")


def get_first_message(detail: Any) -> str:
    """Return the first message in DRF's nested validation detail."""
    if isinstance(detail, dict):
        return get_first_message(list(detail.values()))
    if isinstance(detail, list):
        return next((get_first_message(item) for item in detail if item), "")
    return str(detail)


def convert_to_api_error(exception: Exception) -> ApiError | None:
    """Return None for an unexpected exception, which must surface as a 500."""
    match exception:
        case ApiError():
            return exception
        case exceptions.ValidationError(detail=detail):
            details = detail if isinstance(detail, dict) else {}
            fields = {name: get_first_message(value) for name, value in details.items()}
            return ApiError(message=get_first_message(detail), fields=fields)
        case Http404() | exceptions.NotFound():
            return NotFoundError()
        case exceptions.NotAuthenticated() | exceptions.AuthenticationFailed():
            return UnauthenticatedError()
        case exceptions.Throttled():
            return RateLimitedError()
        case RequestDataTooBig():
            return RequestTooLargeError()
        case exceptions.APIException():
            error = ApiError(code=exception.default_code)
            error.status_code = exception.status_code
            return error
        case OperationalError() | InterfaceError():
            # A lock timeout or a lost database connection. The client retries.
            return UnavailableError()
    return None


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    error = convert_to_api_error(exception)
    if error is None:
        return None
    headers = {"WWW-Authenticate": "Bearer"} if error.status_code == 401 else None
    return Response(error.get_body(), status=error.status_code, headers=headers)
