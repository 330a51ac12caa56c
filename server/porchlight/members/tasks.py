import logging
from collections.abc import Callable
from dataclasses import asdict
from typing import TypeVar

from celery import shared_task
from django.core.mail import send_mail
from django.db.models import Model, QuerySet

from porchlight.accounts.models import User
from porchlight.families.models import Family
from porchlight.members.services.purge import Confirmation, purge_account, purge_family

logger = logging.getLogger(__name__)

RecordT = TypeVar("RecordT", bound=Model)


@shared_task
def purge_deleted_data() -> None:
    # Families go first, because a family protects its owner's row.
    purge_each(Family.objects.exclude(deletion_requested_at=None), purge_family)
    users = User.objects.exclude(deletion_requested_at=None).order_by("deletion_requested_at")
    purge_each(users, purge_account)


def purge_each(records: QuerySet[RecordT], purge: Callable[[RecordT], Confirmation | None]) -> None:
    """One failure must not hold up the other records. The next run retries it."""
    for record in records:
        try:
            confirmation = purge(record)
        except Exception:
            logger.exception("Purge failed for %s id=%s", records.model.__name__, record.pk)
            continue
        if confirmation:
            send_confirmation.delay(**asdict(confirmation))


@shared_task(autoretry_for=(OSError,), retry_backoff=60, max_retries=10)
def send_confirmation(*, recipient: str, subject: str, body: str) -> None:
    send_mail(subject, body, from_email=None, recipient_list=[recipient])
