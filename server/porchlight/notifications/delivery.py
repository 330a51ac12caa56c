"""Builds one device's push message and passes it to the sender that PUSH_SENDER names."""

from dataclasses import dataclass
from functools import cache
from typing import Protocol, TypedDict
from uuid import UUID

from django.conf import settings
from django.utils import translation
from django.utils.module_loading import import_string
from django.utils.translation import gettext_lazy as _

from porchlight.core.errors import ApiError
from porchlight.families.selectors import get_acting_member
from porchlight.notifications import selectors
from porchlight.notifications.models import Device, NotificationCategory

# A push passes through Apple or Google, so its text never holds family content.
GENERIC_LINES = {
    NotificationCategory.CALENDAR: _("Something changed in your calendar."),
    NotificationCategory.TASKS: _("There’s news about a task."),
    NotificationCategory.REWARDS: _("There’s news about a reward."),
    NotificationCategory.CHAT: _("You have a new message."),
    NotificationCategory.HEALTH: _("There’s a health update."),
    NotificationCategory.SAFETY: _("There’s a safety update. Open Porchlight to see it."),
    NotificationCategory.FAMILY: _("There’s news from your family."),
}


class PushData(TypedDict):
    """What the app receives with a push, and uses to open the record."""

    family_id: str
    type: str
    category: str
    ref_id: str


@dataclass(frozen=True)
class PushMessage:
    platform: str
    token: str
    text: str
    badge_count: int
    data: PushData


class DeadTokenError(Exception):
    """The gateway reports that the token will never work again."""


class RetryablePushError(Exception):
    """The gateway is unreachable, overloaded or throttling."""

    def __init__(self, reason: str, retry_after_seconds: int = 0) -> None:
        super().__init__(reason)
        self.retry_after_seconds = retry_after_seconds


class PushRefusedError(Exception):
    """The gateway refused the request for a cause that the operator must fix."""


class PushSender(Protocol):
    def send_message(self, message: PushMessage) -> None:
        """Raises DeadTokenError, RetryablePushError or PushRefusedError."""


@cache
def get_push_sender() -> PushSender:
    return import_string(settings.PUSH_SENDER)()


def deliver_push(*, device_id: str, collection_name: str, data: PushData) -> None:
    """Checks access again, because a push can wait in the queue or between retries."""
    device = selectors.get_live_devices().select_related("user").filter(id=device_id).first()
    if device is None:
        return
    try:
        member = get_acting_member(user_id=device.user_id, family_id=UUID(data["family_id"]))
    except ApiError:
        return
    if not selectors.get_readable_ids(member, collection_name, [UUID(data["ref_id"])]):
        return

    with translation.override(device.user.locale):
        text = str(GENERIC_LINES[NotificationCategory(data["category"])])
    message = PushMessage(
        platform=device.platform,
        token=device.token,
        text=text,
        badge_count=selectors.count_unread_notifications(device.user_id),
        data=data,
    )
    try:
        get_push_sender().send_message(message)
    except DeadTokenError:
        device.delete()


def delete_signed_out_devices() -> None:
    Device.objects.exclude(id__in=selectors.get_live_devices()).delete()
