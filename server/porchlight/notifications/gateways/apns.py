import time
from pathlib import Path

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

# APNs refuses a provider token that is over an hour old, or renewed within 20 minutes.
PROVIDER_TOKEN_LIFETIME_SECONDS = 40 * 60


class ApnsSender:
    def __init__(self) -> None:
        # APNs speaks only HTTP/2.
        self.client = httpx.Client(http1=False, http2=True)
        self.key = jwt.Key.load(Path(settings.APNS_KEY_FILE).read_text(), "ES256")
        self.provider_token = ""
        self.issued_at = 0

    def get_provider_token(self) -> str:
        if time.time() - self.issued_at > PROVIDER_TOKEN_LIFETIME_SECONDS:
            self.issued_at = int(time.time())
            self.provider_token = jwt.encode(
                {"iss": settings.APNS_TEAM_ID, "iat": self.issued_at},
                self.key,
                algorithm="ES256",
                headers={"kid": settings.APNS_KEY_ID},
            )
        return self.provider_token

    def send_message(self, message: PushMessage) -> None:
        response = post_request(
            self.client,
            f"{settings.APNS_URL}/3/device/{message.token}",
            headers={
                "authorization": f"bearer {self.get_provider_token()}",
                "apns-topic": settings.APNS_TOPIC,
                "apns-push-type": "alert",
                "apns-expiration": str(int(time.time()) + TIME_TO_LIVE_SECONDS),
            },
            json={
                "aps": {
                    "alert": {"body": message.text},
                    "badge": message.badge_count,
                    "sound": "default",
                    "thread-id": message.data["category"],
                },
                # expo-notifications reads a push's data from this key.
                "body": message.data,
            },
        )
        if response.is_success:
            return
        reason = response.json()["reason"]
        if response.status_code == httpx.codes.GONE:
            raise DeadTokenError(reason)
        if reason == "ExpiredProviderToken":
            self.issued_at = 0
            raise RetryablePushError(reason)
        # BadDeviceToken can mean a wrong APNS_URL, so it does not remove the device.
        raise PushRefusedError(f"APNs answered {response.status_code} {reason}")
