from django.db import models

from porchlight.families.models import FamilyRecord, Member

STORAGE_DIRECTORY = "exports"


class ExportStatus(models.TextChoices):
    PENDING = "pending"
    READY = "ready"
    FAILED = "failed"
    EXPIRED = "expired"


ACTIVE_STATUSES = (ExportStatus.PENDING, ExportStatus.READY)


class Export(FamilyRecord):
    """A member's latest request for their data. Its file exists only while status is ready."""

    member = models.OneToOneField(Member, on_delete=models.CASCADE, related_name="+")
    status = models.CharField(max_length=8, choices=ExportStatus, default=ExportStatus.PENDING)
    size_bytes = models.BigIntegerField(null=True, blank=True)
    expires_at = models.DateTimeField(null=True, blank=True)
    # Random, because the client chooses id and could repeat one.
    file_name = models.CharField(max_length=80)

    @property
    def storage_name(self) -> str:
        return f"{STORAGE_DIRECTORY}/{self.file_name}"
