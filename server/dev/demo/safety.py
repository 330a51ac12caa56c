from datetime import timedelta

from django.utils import timezone

from dev.demo.family import DemoFamily
from porchlight.safety.models import (
    REQUEST_TIMEOUT,
    AlertKind,
    ChildLocation,
    LocationRequest,
    RequestStatus,
    SafePlace,
    SafetyAlert,
)
from porchlight.sync.writes import FamilyWrite

# The app's drawn map and location fake use the same coordinates.
SCHOOL = {"lat": 48.15, "lng": 11.56}
HOME = {"lat": 48.14828, "lng": 11.56837}


def add_demo_records(write: FamilyWrite, demo: DemoFamily) -> None:
    """No request is left pending, because it would cover every screen on the child's phone."""
    now = timezone.now()
    school = write.create_record(SafePlace, name="School", kind="school", radius_m=200, **SCHOOL)
    home = write.create_record(SafePlace, name="Home", kind="home", radius_m=150, **HOME)

    located_at = now - timedelta(minutes=12)
    location = ChildLocation.objects.get(child=demo.child)
    write.update_record(location, accuracy_m=20, located_at=located_at, **SCHOOL)
    requested_at = located_at - timedelta(minutes=1)
    write.create_record(
        LocationRequest,
        requester=demo.parent,
        child=demo.child,
        status=RequestStatus.SHARED,
        created_at=requested_at,
        expires_at=requested_at + REQUEST_TIMEOUT,
        responded_at=located_at,
    )

    for kind, place, age_minutes in [
        (AlertKind.ENTERED_PLACE, school, 55),
        (AlertKind.LEFT_PLACE, home, 70),
    ]:
        occurred_at = now - timedelta(minutes=age_minutes)
        write.create_record(
            SafetyAlert, child=demo.child, kind=kind, safe_place=place, occurred_at=occurred_at
        )
    write.create_record(
        SafetyAlert,
        child=demo.child,
        kind=AlertKind.PICKUP,
        occurred_at=demo.get_datetime(-1, 16, 40),
        answered_by=demo.co_parent,
        answered_at=demo.get_datetime(-1, 16, 42),
    )
