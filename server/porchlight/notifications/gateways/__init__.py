from django.conf import settings

from porchlight.notifications.delivery import PushMessage, PushSender
from porchlight.notifications.gateways.apns import ApnsSender
from porchlight.notifications.gateways.fcm import FcmSender
from porchlight.notifications.models import DevicePlatform


class GatewayPushSender:
    """Sends through the device's own gateway, and drops a message for one without credentials."""

    def __init__(self) -> None:
        self.senders: dict[str, PushSender] = {}
        if settings.APNS_KEY_FILE:
            self.senders[DevicePlatform.IOS] = ApnsSender()
        if settings.FCM_KEY_FILE:
            self.senders[DevicePlatform.ANDROID] = FcmSender()

    def send_message(self, message: PushMessage) -> None:
        if sender := self.senders.get(message.platform):
            sender.send_message(message)
