"""OAuth access tokens for Google's APIs, from a service account's JSON key file."""

import json
import time
from pathlib import Path

import httpx
import jwt
from django.core.cache import cache

REQUEST_TIMEOUT_SECONDS = 5
ASSERTION_LIFETIME_SECONDS = 3600
EXPIRY_MARGIN_SECONDS = 300


def get_access_token(*, key_file: str, scope: str) -> str:
    """Cached until shortly before it expires. Raises httpx.HTTPError."""
    cache_key = f"service-account/{key_file}/{scope}"
    if access_token := cache.get(cache_key):
        return access_token

    account = json.loads(Path(key_file).read_text())
    now = int(time.time())
    claims = {
        "iss": account["client_email"],
        "aud": account["token_uri"],
        "scope": scope,
        "iat": now,
        "exp": now + ASSERTION_LIFETIME_SECONDS,
    }
    form = {
        "grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer",
        "assertion": jwt.encode(claims, jwt.Key.load(account["private_key"], "RS256"), "RS256"),
    }
    response = httpx.post(account["token_uri"], data=form, timeout=REQUEST_TIMEOUT_SECONDS)
    grant = response.raise_for_status().json()
    cache.set(cache_key, grant["access_token"], grant["expires_in"] - EXPIRY_MARGIN_SECONDS)
    return grant["access_token"]
