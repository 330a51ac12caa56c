from typing import Any

import httpx

from porchlight.notifications.delivery import RetryablePushError

TIMEOUT_SECONDS = 10
# How long a gateway keeps a push for a phone that is offline.
TIME_TO_LIVE_SECONDS = 24 * 60 * 60
MAX_RETRY_AFTER_SECONDS = 30 * 60


def post_request(client: httpx.Client, url: str, **options: Any) -> httpx.Response:
    """Raises RetryablePushError for a network failure, a 429 and a 5xx."""
    try:
        response = client.post(url, timeout=TIMEOUT_SECONDS, **options)
    except httpx.TransportError as error:
        raise RetryablePushError(f"Gateway is unreachable: {type(error).__name__}") from error
    if response.status_code == httpx.codes.TOO_MANY_REQUESTS or response.is_server_error:
        retry_after = response.headers.get("Retry-After", "")
        delay_seconds = (
            min(int(retry_after), MAX_RETRY_AFTER_SECONDS) if retry_after.isdigit() else 0
        )
        raise RetryablePushError(f"Gateway answered {response.status_code}", delay_seconds)
    return response
