from typing import Any, cast

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import BaseAuthentication
from rest_framework.request import Request

from porchlight.accounts.models import User
from porchlight.accounts.tokens import find_token_user


class BearerAuthentication(BaseAuthentication):
    """Unlike the toolkit's class, refuses inactive users and tokens outside the header."""

    def authenticate(self, request: Request) -> tuple[User, str] | None:
        scheme, _, token = request.headers.get("Authorization", "").partition(" ")
        user = find_token_user(token) if scheme.lower() == "bearer" else None
        return (user, token) if user else None

    def authenticate_header(self, request: Request) -> str:
        return "Bearer"


class BearerScheme(OpenApiAuthenticationExtension):
    target_class = BearerAuthentication
    name = "bearer"

    def get_security_definition(self, auto_schema: Any) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer"}


def get_request_user(request: Request) -> User:
    """Return the user of a request that passed IsAuthenticated."""
    return cast(User, request.user)
