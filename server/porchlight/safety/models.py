from datetime import timedelta

from django.db import models
from django.utils import timezone

from porchlight.core.models import MAX_TITLE_LENGTH
from porchlight.families.models import FamilyRecord, Member

MIN_RADIUS_M = 50
MAX_RADIUS_M = 2000
REQUEST_TIMEOUT = timedelta(minutes=10)
POSITION_RETENTION = timedelta(days=7)
ALERT_RETENTION = timedelta(days=30)


class SafePlaceKind(models.TextChoices):
    HOME = "home"
    SCHOOL = "school"
    SPORTS = "sports"
    FRIENDS = "friends"
    OTHER = "other"


class LocationPermission(models.TextChoices):
    UNDETERMINED = "undetermined"
    DENIED = "denied"
    FOREGROUND = "foreground"
    # Precise location while the app is closed, which enter and leave alerts need.
    BACKGROUND = "background"


class RequestStatus(models.TextChoices):
    PENDING = "pending"
    SHARED = "shared"
    DECLINED = "declined"
    UNAVAILABLE = "unavailable"
    EXPIRED = "expired"


class AlertKind(models.TextChoices):
    PICKUP = "pickup"
    ARRIVED = "arrived"
    ENTERED_PLACE = "entered_place"
    LEFT_PLACE = "left_place"


class SafePlace(FamilyRecord):
    name = models.CharField(max_length=MAX_TITLE_LENGTH)
    kind = models.CharField(max_length=8, choices=SafePlaceKind, default=SafePlaceKind.OTHER)
    lat = models.FloatField()
    lng = models.FloatField()
    radius_m = models.PositiveSmallIntegerField()

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=models.Q(radius_m__range=(MIN_RADIUS_M, MAX_RADIUS_M)),
                name="safe_place_radius_in_range",
            )
        ]


class ChildLocation(FamilyRecord):
    """A child's latest position, and the only stored one. Exists while safety_enabled is true."""

    child = models.OneToOneField(Member, on_delete=models.CASCADE, related_name="+")
    # What the child's phone last reported.
    permission = models.CharField(
        max_length=16, choices=LocationPermission, default=LocationPermission.UNDETERMINED
    )
    lat = models.FloatField(null=True)
    lng = models.FloatField(null=True)
    accuracy_m = models.FloatField(null=True)
    located_at = models.DateTimeField(null=True)


class LocationRequest(FamilyRecord):
    """A pending request counts as expired from expires_at, whether or not status says so yet."""

    requester = models.ForeignKey(Member, on_delete=models.CASCADE, related_name="+")
    child = models.ForeignKey(Member, on_delete=models.CASCADE, related_name="+")
    status = models.CharField(max_length=16, choices=RequestStatus, default=RequestStatus.PENDING)
    expires_at = models.DateTimeField()
    responded_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["child"],
                condition=models.Q(status=RequestStatus.PENDING),
                name="location_request_one_pending_per_child",
            )
        ]


class SafetyAlert(FamilyRecord):
    child = models.ForeignKey(Member, on_delete=models.CASCADE, related_name="+")
    kind = models.CharField(max_length=16, choices=AlertKind)
    safe_place = models.ForeignKey(
        SafePlace, on_delete=models.SET_NULL, null=True, related_name="+"
    )
    # Earlier than created_at for an enter or leave alert that waited in the phone's queue.
    occurred_at = models.DateTimeField(default=timezone.now)
    # The parent who answered a pickup request with "On my way".
    answered_by = models.ForeignKey(Member, on_delete=models.SET_NULL, null=True, related_name="+")
    answered_at = models.DateTimeField(null=True)
