import logging
from collections import deque

from porchlight.notifications.delivery import PushMessage

logger = logging.getLogger(__name__)

sent_messages: deque[PushMessage] = deque(maxlen=100)


class FakePushSender:
    """Logs each push, and keeps the latest in sent_messages."""

    def send_message(self, message: PushMessage) -> None:
        sent_messages.append(message)
        logger.warning("push to %s: %s %s", message.token, message.text, message.data)
