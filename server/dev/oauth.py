from typing import Any
from urllib.parse import urlsplit

from porchlight.accounts.oauth import PorchlightValidator


class DevelopmentValidator(PorchlightValidator):
    """Also accepts the redirect URIs of Expo Go and the browser preview."""

    def validate_redirect_uri(
        self, client_id: str, redirect_uri: str, request: Any, *args: Any, **kwargs: Any
    ) -> bool:
        uri = urlsplit(redirect_uri)
        is_preview = uri.scheme == "http" and uri.hostname in ("localhost", "127.0.0.1")
        return (
            is_preview
            or uri.scheme == "exp"
            or super().validate_redirect_uri(client_id, redirect_uri, request, *args, **kwargs)
        )
