from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.utils import timezone

from porchlight.core.models import MAX_TITLE_LENGTH
from porchlight.families.models import FamilyRecord, Member

MAX_BODY_LENGTH = 20_000


class Note(FamilyRecord):
    """A note that is neither family-visible nor shared is private, from parents too."""

    author = models.ForeignKey(Member, on_delete=models.CASCADE, related_name="+")
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    body = models.CharField(max_length=MAX_BODY_LENGTH, blank=True)
    attachment_keys = ArrayField(models.UUIDField(), default=list, blank=True)
    is_family_visible = models.BooleanField(default=False)
    visible_to_ids = ArrayField(models.UUIDField(), default=list, blank=True)
    is_pinned = models.BooleanField(default=False)
    # The last change of the title, the body or the images.
    edited_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [GinIndex(fields=["attachment_keys"])]
