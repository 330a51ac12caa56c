from datetime import date, datetime
from zoneinfo import ZoneInfo

from django.conf import settings
from django.db import models
from django.utils import timezone

from porchlight.accounts.models import MAX_DISPLAY_NAME_LENGTH
from porchlight.core.models import MAX_TITLE_LENGTH, BaseModel
from porchlight.core.validators import validate_time_zone


class Tier(models.TextChoices):
    FREE = "free"
    PREMIUM = "premium"
    FAMILY_PLUS = "family_plus"


class Role(models.TextChoices):
    PARENT = "parent"
    CO_PARENT = "co_parent"
    ADULT = "adult"
    CHILD = "child"
    SERVICE_WORKER = "service_worker"
    OBSERVER = "observer"
    PET = "pet"


PARENT_ROLES = (Role.PARENT, Role.CO_PARENT)
# Those who create events, tasks, lists and notes.
AUTHOR_ROLES = (*PARENT_ROLES, Role.ADULT)
# The audience of a record with is_family_visible.
HOUSEHOLD_ROLES = (*PARENT_ROLES, Role.ADULT, Role.CHILD)


class MemberStatus(models.TextChoices):
    ACTIVE = "active"
    REMOVED = "removed"


class MemberColor(models.TextChoices):
    """Keys into the app's theme, which has a light and a dark value for each."""

    MAGENTA = "magenta"
    BLUE = "blue"
    ORANGE = "orange"
    GREEN = "green"
    INDIGO = "indigo"
    AMBER = "amber"
    CYAN = "cyan"
    ROSE = "rose"
    PURPLE = "purple"
    TEAL = "teal"


class Family(BaseModel):
    name = models.CharField(max_length=MAX_TITLE_LENGTH)
    owner_user = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.PROTECT, related_name="owned_families"
    )
    time_zone = models.CharField(max_length=64, validators=[validate_time_zone])
    tier = models.CharField(max_length=16, choices=Tier, default=Tier.FREE)
    tier_expires_at = models.DateTimeField(null=True, blank=True)
    revision = models.BigIntegerField(default=0)
    deletion_requested_at = models.DateTimeField(null=True, blank=True)

    @property
    def effective_tier(self) -> Tier:
        is_expired = self.tier_expires_at is not None and self.tier_expires_at <= timezone.now()
        return Tier.FREE if is_expired else Tier(self.tier)

    def get_local_date(self, instant: datetime) -> date:
        return instant.astimezone(ZoneInfo(self.time_zone)).date()

    def get_today(self) -> date:
        return self.get_local_date(timezone.now())


class FamilyRecord(BaseModel):
    """The base of every model that belongs to one family."""

    family = models.ForeignKey(Family, on_delete=models.CASCADE, related_name="+")

    class Meta:
        abstract = True


class Member(FamilyRecord):
    family = models.ForeignKey(Family, on_delete=models.CASCADE, related_name="members")
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL,
        on_delete=models.SET_NULL,
        null=True,
        blank=True,
        related_name="memberships",
    )
    role = models.CharField(max_length=16, choices=Role)
    status = models.CharField(max_length=8, choices=MemberStatus, default=MemberStatus.ACTIVE)
    # True once a removed member's personal records are purged, or await the purge job.
    is_deleted = models.BooleanField(default=False)
    display_name = models.CharField(max_length=MAX_DISPLAY_NAME_LENGTH)
    color = models.CharField(max_length=8, choices=MemberColor)
    emoji = models.CharField(max_length=16)
    birth_year = models.PositiveSmallIntegerField(null=True, blank=True)
    points_balance = models.IntegerField(default=0)

    school_visible = models.BooleanField(default=False)
    chat_enabled = models.BooleanField(default=False)
    health_visible = models.BooleanField(default=False)
    safety_enabled = models.BooleanField(default=False)
    # The family revision at which the role or a permission last changed.
    access_revision = models.BigIntegerField(default=0)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["family", "user"],
                condition=models.Q(status=MemberStatus.ACTIVE),
                name="member_one_active_per_user",
            )
        ]

    @property
    def is_parent(self) -> bool:
        return self.role in PARENT_ROLES

    @property
    def is_owner(self) -> bool:
        return self.user_id == self.family.owner_user_id

    @property
    def is_active(self) -> bool:
        return self.status == MemberStatus.ACTIVE
