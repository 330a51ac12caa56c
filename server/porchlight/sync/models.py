from django.db import models
from django.utils import timezone

from porchlight.families.models import Family, Member


class Change(models.Model):
    """The family revision at which a record was last written or deleted."""

    family = models.ForeignKey(Family, on_delete=models.CASCADE, related_name="+", db_index=False)
    collection = models.CharField(max_length=40)
    object_id = models.UUIDField()
    revision = models.BigIntegerField()
    changed_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["family", "collection", "object_id"], name="change_one_per_record"
            )
        ]
        indexes = [models.Index(fields=["family", "revision"])]


class IdempotencyRecord(models.Model):
    """The outcome of a committed write, returned when its Idempotency-Key is sent again."""

    member = models.ForeignKey(Member, on_delete=models.CASCADE, related_name="+", db_index=False)
    key = models.UUIDField()
    status_code = models.PositiveSmallIntegerField()
    object_id = models.UUIDField()
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["member", "key"], name="idempotency_one_per_key")
        ]
