import json
from pathlib import Path
from typing import Any

import httpx
from django.conf import settings

from porchlight.core.service_accounts import get_access_token
from porchlight.notifications.delivery import (
    DeadTokenError,
    PushMessage,
    PushRefusedError,
    RetryablePushError,
)
from porchlight.notifications.gateways.http import TIME_TO_LIVE_SECONDS, post_request

SCOPE = "https://www.googleapis.com/auth/firebase.messaging"


def is_token_dead(error: dict[str, Any]) -> bool:
    """INVALID_ARGUMENT also reports a bad payload, so it counts only when it names the token."""
    details = error.get("details", [])
    error_codes = [detail.get("errorCode") for detail in details]
    fields = [item["field"] for detail in details for item in detail.get("fieldViolations", [])]
    blames_token = "message.token" in fields or "registration token" in error.get("message", "")
    return "UNREGISTERED" in error_codes or (error["status"] == "INVALID_ARGUMENT" and blames_token)


def fetch_access_token() -> str:
    try:
        return get_access_token(key_file=settings.FCM_KEY_FILE, scope=SCOPE)
    except httpx.HTTPError as error:
        if isinstance(error, httpx.HTTPStatusError) and error.response.is_client_error:
            raise PushRefusedError(f"Google refused FCM_KEY_FILE: {error.response.text}") from error
        raise RetryablePushError(f"No FCM access token: {type(error).__name__}") from error


class FcmSender:
    def __init__(self) -> None:
        self.client = httpx.Client()
        self.project_id = json.loads(Path(settings.FCM_KEY_FILE).read_text())["project_id"]

    def send_message(self, message: PushMessage) -> None:
        body = {
            "token": message.token,
            "android": {
                "priority": "HIGH",
                "ttl": f"{TIME_TO_LIVE_SECONDS}s",
                "notification": {
                    "title": "Porchlight",
                    "body": message.text,
                    "channel_id": message.data["category"],
                },
            },
            # Values must be strings. expo-notifications parses this one as the push's data.
            "data": {"body": json.dumps(message.data)},
        }
        response = post_request(
            self.client,
            f"{settings.FCM_URL}/v1/projects/{self.project_id}/messages:send",
            headers={"Authorization": f"Bearer {fetch_access_token()}"},
            json={"message": body},
        )
        if response.is_success:
            return
        error = response.json()["error"]
        if is_token_dead(error):
            raise DeadTokenError(error["status"])
        raise PushRefusedError(f"FCM answered {response.status_code} {error['status']}")
