from celery import shared_task
from django.utils import timezone

from porchlight.safety.models import LocationRequest, RequestStatus
from porchlight.safety.services import locations, retention
from porchlight.sync.writes import lock_family


@shared_task
def expire_location_requests() -> None:
    overdue_requests = LocationRequest.objects.filter(
        status=RequestStatus.PENDING, expires_at__lte=timezone.now()
    )
    for family_id in set(overdue_requests.values_list("family_id", flat=True)):
        with lock_family(family_id) as write:
            locations.expire_overdue_requests(write)


@shared_task
def erase_old_safety_records() -> None:
    now = timezone.now()
    family_ids = {
        *retention.get_old_locations(now).values_list("family_id", flat=True),
        *retention.get_old_requests(now).values_list("family_id", flat=True),
        *retention.get_old_alerts(now).values_list("family_id", flat=True),
    }
    for family_id in family_ids:
        with lock_family(family_id) as write:
            retention.erase_old_records(write, now)
