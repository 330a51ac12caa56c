from collections.abc import Callable
from datetime import timedelta
from functools import wraps
from typing import Any

from django.contrib.auth import logout
from django.db import DataError
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.utils import timezone
from oauth2_provider.models import AccessToken, RefreshToken
from oauth2_provider.oauth2_validators import OAuth2Validator
from oauth2_provider.views import AuthorizationView

from porchlight.accounts.tokens import compute_checksum


class PorchlightValidator(OAuth2Validator):
    def validate_refresh_token(
        self, refresh_token: str, client: Any, request: Any, *args: Any, **kwargs: Any
    ) -> bool:
        is_valid = super().validate_refresh_token(refresh_token, client, request, *args, **kwargs)
        return is_valid and request.user.is_active

    def save_bearer_token(
        self, token: dict[str, Any], request: Any, *args: Any, **kwargs: Any
    ) -> None:
        """A replayed refresh returns the earlier access token, so restart that token's lifetime."""
        super().save_bearer_token(token, request, *args, **kwargs)
        AccessToken.objects.filter(token_checksum=compute_checksum(token["access_token"])).update(
            expires=timezone.now() + timedelta(seconds=token["expires_in"])
        )

    def revoke_token(
        self, token: str, token_type_hint: str, request: Any, *args: Any, **kwargs: Any
    ) -> None:
        """End the whole session: a phone that lost a refresh response holds an earlier token."""
        refresh_token = RefreshToken.objects.filter(token_checksum=compute_checksum(token)).first()
        super().revoke_token(token, token_type_hint, request, *args, **kwargs)
        if refresh_token:
            RefreshToken.revoke_family(refresh_token.token_family)


class SingleUseAuthorizationView(AuthorizationView):
    """Ends the browser session with the redirect, so the phone's next user cannot inherit it."""

    def redirect(self, redirect_to: str, application: Any) -> HttpResponse:
        logout(self.request)
        return super().redirect(redirect_to, application)


def refuse_invalid_parameters(view: Callable[..., Any]) -> Callable[..., HttpResponse]:
    """The toolkit passes NUL characters to PostgreSQL, which rejects them."""

    @wraps(view)
    def handle_request(request: HttpRequest) -> HttpResponse:
        try:
            return view(request)
        except DataError:
            return JsonResponse({"error": "invalid_request"}, status=400)

    return handle_request
