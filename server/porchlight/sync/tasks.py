from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from porchlight.core.limits import MAX_QUEUED_WRITE_AGE
from porchlight.sync.models import Change, IdempotencyRecord
from porchlight.sync.pull import MAX_SNAPSHOT_AGE

# No usable cursor predates MAX_SNAPSHOT_AGE. The extra day covers clock skew.
CHANGE_RETENTION = MAX_SNAPSHOT_AGE + timedelta(days=1)


@shared_task
def delete_expired_sync_records() -> None:
    now = timezone.now()
    Change.objects.filter(changed_at__lt=now - CHANGE_RETENTION).delete()
    IdempotencyRecord.objects.filter(created_at__lt=now - MAX_QUEUED_WRITE_AGE).delete()
