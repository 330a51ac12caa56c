import json
import time
from typing import Any

import httpx
import jwt
from django.conf import settings

from porchlight.notifications.delivery import (
    DeadTokenError,
    PushMessage,
    PushRefusedError,
    RetryablePushError,
)
from porchlight.notifications.gateways.http import TIME_TO_LIVE_SECONDS, post_request

SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_LIFETIME_SECONDS = 60 * 60
RENEWAL_MARGIN_SECONDS = 5 * 60


def is_token_dead(error: dict[str, Any]) -> bool:
    """INVALID_ARGUMENT also reports a bad payload, so it counts only when it names the token."""
    details = error.get("details", [])
    error_codes = [detail.get("errorCode") for detail in details]
    fields = [item["field"] for detail in details for item in detail.get("fieldViolations", [])]
    blames_token = "message.token" in fields or "registration token" in error.get("message", "")
    return "UNREGISTERED" in error_codes or (error["status"] == "INVALID_ARGUMENT" and blames_token)


class FcmSender:
    def __init__(self) -> None:
        self.client = httpx.Client()
        self.account: dict[str, str] = settings.FCM_SERVICE_ACCOUNT
        self.access_token = ""
        self.renew_at = 0

    def get_access_token(self) -> str:
        now = int(time.time())
        if now < self.renew_at:
            return self.access_token
        claims = {
            "iss": self.account["client_email"],
            "scope": SCOPE,
            "aud": self.account["token_uri"],
            "iat": now,
            "exp": now + ASSERTION_LIFETIME_SECONDS,
        }
        assertion = jwt.encode(claims, self.account["private_key"], algorithm="RS256")
        response = post_request(
            self.client,
            self.account["token_uri"],
            data={"grant_type": GRANT_TYPE, "assertion": assertion},
        )
        if not response.is_success:
            raise PushRefusedError(f"token_uri answered {response.status_code} {response.text}")
        self.access_token = response.json()["access_token"]
        self.renew_at = now + response.json()["expires_in"] - RENEWAL_MARGIN_SECONDS
        return self.access_token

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
            f"{settings.FCM_URL}/v1/projects/{self.account['project_id']}/messages:send",
            headers={"Authorization": f"Bearer {self.get_access_token()}"},
            json={"message": body},
        )
        if response.is_success:
            return
        if response.status_code == httpx.codes.UNAUTHORIZED:
            self.renew_at = 0
            raise RetryablePushError("FCM refused the access token")
        error = response.json()["error"]
        if is_token_dead(error):
            raise DeadTokenError(error["status"])
        raise PushRefusedError(f"FCM answered {response.status_code} {error['status']}")
