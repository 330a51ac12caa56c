from django.contrib.postgres.fields import ArrayField
from django.db import models

from porchlight.core.models import MAX_TITLE_LENGTH
from porchlight.families.models import FamilyRecord, Member


class HealthItemType(models.TextChoices):
    MEDICATION = "medication"
    ALLERGY = "allergy"
    VACCINATION = "vaccination"
    APPOINTMENT = "appointment"


def get_all_weekdays() -> list[int]:
    return [1, 2, 3, 4, 5, 6, 7]


class HealthItem(FamilyRecord):
    """Dates and times are wall-clock values in the family's time zone."""

    member = models.ForeignKey(Member, on_delete=models.CASCADE, related_name="+")
    type = models.CharField(max_length=16, choices=HealthItemType)
    name = models.CharField(max_length=MAX_TITLE_LENGTH)
    details = models.CharField(max_length=2000, blank=True)
    # The day of a vaccination or an appointment, or a medication's first day.
    date = models.DateField(null=True, blank=True)

    # Medications only. end_date is inclusive, and no schedule_times means "as needed".
    end_date = models.DateField(null=True, blank=True)
    schedule_times = ArrayField(models.TimeField(), default=list, blank=True)
    weekdays = ArrayField(models.PositiveSmallIntegerField(), default=get_all_weekdays)

    # Appointments only.
    time = models.TimeField(null=True, blank=True)
    reminder_minutes = models.PositiveIntegerField(null=True, blank=True)


class DoseLog(FamilyRecord):
    """One member's report that a dose was taken.

    The wall-clock date and time identify the dose, so a change of time zone does not reopen it.
    """

    health_item = models.ForeignKey(HealthItem, on_delete=models.CASCADE, related_name="dose_logs")
    scheduled_date = models.DateField()
    scheduled_time = models.TimeField()
    scheduled_at = models.DateTimeField()
    taken_at = models.DateTimeField()
    marked_by = models.ForeignKey(Member, on_delete=models.CASCADE, related_name="+")

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["health_item", "scheduled_date", "scheduled_time", "marked_by"],
                name="dose_log_one_per_dose_and_member",
            )
        ]
        indexes = [models.Index(fields=["health_item", "scheduled_at"])]
