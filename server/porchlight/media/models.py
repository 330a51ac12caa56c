from django.db import models

from porchlight.families.models import FamilyRecord, Member


class StoredImage(FamilyRecord):
    """An uploaded image. Its id is the media key, which the app chooses."""

    uploader = models.ForeignKey(Member, on_delete=models.SET_NULL, null=True, related_name="+")
    full_file = models.FileField(max_length=200)
    thumbnail_file = models.FileField(max_length=200)
