from django.contrib.postgres.fields import ArrayField
from django.db import models

from porchlight.core.models import MAX_TITLE_LENGTH
from porchlight.families.models import HOUSEHOLD_ROLES, FamilyRecord, Member, Role
from porchlight.rewards.models import POINTS_VALIDATORS

MAX_NOTES_LENGTH = 2000
MAX_REASON_LENGTH = 300
ASSIGNEE_ROLES = (*HOUSEHOLD_ROLES, Role.SERVICE_WORKER)


class TaskStatus(models.TextChoices):
    OPEN = "open"
    # Completed with a photo, and waiting for a parent.
    DONE = "done"
    APPROVED = "approved"


class Repeat(models.TextChoices):
    NONE = "none"
    DAILY = "daily"
    WEEKDAYS = "weekdays"
    WEEKLY = "weekly"
    BIWEEKLY = "biweekly"
    MONTHLY = "monthly"
    YEARLY = "yearly"


class Task(FamilyRecord):
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    notes = models.CharField(max_length=MAX_NOTES_LENGTH, blank=True)
    assignee = models.ForeignKey(Member, on_delete=models.SET_NULL, null=True, related_name="+")
    # The pet that the task is about.
    subject = models.ForeignKey(Member, on_delete=models.SET_NULL, null=True, related_name="+")
    created_by = models.ForeignKey(Member, on_delete=models.CASCADE, related_name="+")
    due_at = models.DateTimeField(null=True, blank=True)
    # When false, only due_at's date in the family's time zone counts.
    has_due_time = models.BooleanField(default=False)
    points = models.PositiveSmallIntegerField(default=0, validators=POINTS_VALIDATORS)
    requires_photo = models.BooleanField(default=False)

    repeat = models.CharField(max_length=8, choices=Repeat, default=Repeat.NONE)
    rotation_ids = ArrayField(models.UUIDField(), default=list, blank=True)
    # The series' day of the month, which a shorter month cannot hold. Null means due_at's day.
    repeat_day = models.PositiveSmallIntegerField(null=True)
    # Before this date only a parent can earn this repetition's points.
    available_on = models.DateField(null=True)
    has_successor = models.BooleanField(default=False)

    status = models.CharField(max_length=8, choices=TaskStatus, default=TaskStatus.OPEN)
    completed_at = models.DateTimeField(null=True)
    photo_key = models.UUIDField(null=True, db_index=True)
    send_back_reason = models.CharField(max_length=MAX_REASON_LENGTH, blank=True)
    awarded_points = models.PositiveSmallIntegerField(default=0)
    reopen_count = models.PositiveIntegerField(default=0)

    class Meta:
        indexes = [
            models.Index(fields=["family", "completed_at"]),
            models.Index(fields=["family", "status"]),
        ]
