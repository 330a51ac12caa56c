import uuid

from django.db import models
from django.utils import timezone

MAX_TITLE_LENGTH = 120


class BaseModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta:
        abstract = True


class Attempt(models.Model):
    """One counted use of a rate-limited action. Kept in PostgreSQL so limits survive Redis."""

    key_digest = models.CharField(max_length=64)
    expires_at = models.DateTimeField()

    class Meta:
        indexes = [models.Index(fields=["key_digest", "expires_at"])]
