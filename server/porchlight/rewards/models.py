from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models

from porchlight.core.models import MAX_TITLE_LENGTH
from porchlight.families.models import FamilyRecord, Member

MAX_POINTS = 1000
MAX_EMOJI_LENGTH = 16
POINTS_VALIDATORS = [MinValueValidator(0), MaxValueValidator(MAX_POINTS)]


class RedemptionStatus(models.TextChoices):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class TransactionKind(models.TextChoices):
    TASK = "task"
    TASK_REVERSAL = "task_reversal"
    ROUTINE = "routine"
    REDEMPTION = "redemption"
    ADJUSTMENT = "adjustment"


class Reward(FamilyRecord):
    name = models.CharField(max_length=MAX_TITLE_LENGTH)
    emoji = models.CharField(max_length=MAX_EMOJI_LENGTH, default="🎁")
    cost = models.PositiveSmallIntegerField(validators=POINTS_VALIDATORS)


class Redemption(FamilyRecord):
    """A request for a reward. name, emoji and cost are the reward's at request time."""

    reward = models.ForeignKey(Reward, on_delete=models.SET_NULL, null=True, related_name="+")
    member = models.ForeignKey(Member, on_delete=models.CASCADE, related_name="+")
    name = models.CharField(max_length=MAX_TITLE_LENGTH)
    emoji = models.CharField(max_length=MAX_EMOJI_LENGTH)
    cost = models.PositiveSmallIntegerField()
    status = models.CharField(
        max_length=8, choices=RedemptionStatus, default=RedemptionStatus.PENDING
    )
    decided_by = models.ForeignKey(Member, on_delete=models.SET_NULL, null=True, related_name="+")
    decided_at = models.DateTimeField(null=True)


class PointTransaction(FamilyRecord):
    """One change of a balance. Member.points_balance equals the sum of the member's amounts."""

    member = models.ForeignKey(Member, on_delete=models.CASCADE, related_name="+")
    kind = models.CharField(max_length=16, choices=TransactionKind)
    amount = models.SmallIntegerField()
    # The source's name, or an adjustment's reason.
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    # The task, routine run or redemption. Not a foreign key, because history outlives its source.
    source_id = models.UUIDField(null=True)
    # Task.reopen_count at the time of the award, and 0 for other sources.
    source_sequence = models.PositiveIntegerField(default=0)

    class Meta:
        indexes = [models.Index(fields=["family", "created_at"])]
        constraints = [
            models.UniqueConstraint(
                fields=["source_id", "source_sequence", "kind"], name="transaction_one_per_source"
            )
        ]
