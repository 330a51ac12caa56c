from django.contrib.postgres.fields import ArrayField
from django.db import models

from porchlight.core.models import MAX_TITLE_LENGTH
from porchlight.families.models import FamilyRecord, Member
from porchlight.rewards.models import POINTS_VALIDATORS


class Routine(FamilyRecord):
    name = models.CharField(max_length=MAX_TITLE_LENGTH)
    # Null once the assignee has left the household.
    assignee = models.ForeignKey(Member, on_delete=models.SET_NULL, null=True, related_name="+")
    # ISO weekdays: 1 is Monday and 7 is Sunday.
    weekdays = ArrayField(models.PositiveSmallIntegerField())
    # Ordered {"id", "title"} objects. A step keeps its id when it is renamed or moved.
    steps = models.JSONField()
    points = models.PositiveSmallIntegerField(default=0, validators=POINTS_VALIDATORS)
    reminder_time = models.TimeField(null=True, blank=True)

    @property
    def step_ids(self) -> set[str]:
        return {step["id"] for step in self.steps}


class RoutineRun(FamilyRecord):
    """A routine's progress on one date in the family's time zone."""

    routine = models.ForeignKey(Routine, on_delete=models.CASCADE, related_name="runs")
    date = models.DateField()
    completed_steps = ArrayField(models.UUIDField(), default=list)
    completed = models.BooleanField(default=False)
    # Set when the run is first completed, and kept when a step is unchecked.
    is_awarded = models.BooleanField(default=False)
    # Completed scheduled dates in a row, ending with this one. Phones cache only recent runs.
    streak = models.PositiveIntegerField(default=0)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["routine", "date"], name="run_one_per_date")]
