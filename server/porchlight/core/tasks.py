from celery import shared_task
from django.utils import timezone

from porchlight.core.models import Attempt


@shared_task
def delete_expired_attempts() -> None:
    Attempt.objects.filter(expires_at__lt=timezone.now()).delete()
