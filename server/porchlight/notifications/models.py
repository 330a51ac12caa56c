from django.conf import settings
from django.db import models

from porchlight.core.models import BaseModel
from porchlight.families.models import FamilyRecord, Member

MAX_DEVICE_TOKEN_LENGTH = 1024


class NotificationCategory(models.TextChoices):
    CALENDAR = "calendar"
    TASKS = "tasks"
    REWARDS = "rewards"
    CHAT = "chat"
    HEALTH = "health"
    SAFETY = "safety"
    FAMILY = "family"


class Notification(FamilyRecord):
    """An inbox row. The app turns type and params into text in the reader's language."""

    member = models.ForeignKey(Member, on_delete=models.CASCADE, related_name="+", db_index=False)
    actor = models.ForeignKey(
        Member, on_delete=models.SET_NULL, null=True, blank=True, related_name="+"
    )
    category = models.CharField(max_length=16, choices=NotificationCategory)
    type = models.CharField(max_length=60)
    params = models.JSONField(default=dict)
    ref_collection = models.CharField(max_length=40)
    ref_id = models.UUIDField(db_index=True)
    read_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        indexes = [models.Index(fields=["member", "created_at"])]


class NotificationSettings(FamilyRecord):
    """One member's switches. There is one <category>_enabled field per NotificationCategory."""

    member = models.OneToOneField(Member, on_delete=models.CASCADE, related_name="+")
    calendar_enabled = models.BooleanField(default=True)
    tasks_enabled = models.BooleanField(default=True)
    rewards_enabled = models.BooleanField(default=True)
    chat_enabled = models.BooleanField(default=True)
    health_enabled = models.BooleanField(default=True)
    safety_enabled = models.BooleanField(default=True)
    family_enabled = models.BooleanField(default=True)


class DevicePlatform(models.TextChoices):
    IOS = "ios"
    ANDROID = "android"


class Device(BaseModel):
    """A phone's APNs or FCM token. It receives pushes only while its OAuth session is live."""

    user = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="+")
    # The token_family of the session's refresh tokens.
    session_id = models.UUIDField(db_index=True)
    platform = models.CharField(max_length=8, choices=DevicePlatform)
    token = models.CharField(max_length=MAX_DEVICE_TOKEN_LENGTH, unique=True)
