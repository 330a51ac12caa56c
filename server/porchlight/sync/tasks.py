from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from porchlight.sync.models import Change, IdempotencyRecord
from porchlight.sync.pull import MAX_SNAPSHOT_AGE

IDEMPOTENCY_RETENTION = timedelta(days=90)
# No usable cursor predates MAX_SNAPSHOT_AGE. The extra day covers clock skew.
CHANGE_RETENTION = MAX_SNAPSHOT_AGE + timedelta(days=1)


@shared_task
def delete_expired_sync_records() -> None:
    now = timezone.now()
    Change.objects.filter(changed_at__lt=now - CHANGE_RETENTION).delete()
    IdempotencyRecord.objects.filter(created_at__lt=now - IDEMPOTENCY_RETENTION).delete()
