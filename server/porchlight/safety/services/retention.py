"""When safety records are erased."""

from datetime import datetime

from django.db.models import QuerySet

from porchlight.families.models import Member
from porchlight.safety.models import (
    ALERT_RETENTION,
    POSITION_RETENTION,
    ChildLocation,
    LocationRequest,
    RequestStatus,
    SafetyAlert,
)
from porchlight.safety.selectors import can_share_location, is_active_child
from porchlight.sync.writes import FamilyWrite


def erase_child_records(write: FamilyWrite, member: Member) -> None:
    write.delete_records(ChildLocation.objects.filter(child=member))
    write.delete_records(LocationRequest.objects.filter(child=member))
    write.delete_records(SafetyAlert.objects.filter(child=member))


def apply_member_change(write: FamilyWrite, member: Member) -> None:
    """Keep a ChildLocation for exactly the members who can share, and erase when sharing ends."""
    was_sharing = ChildLocation.objects.filter(child=member).exists()
    if can_share_location(member):
        if not was_sharing:
            write.create_record(ChildLocation, child=member)
    # A child whose safety was off already keeps their pickup requests.
    elif was_sharing or not is_active_child(member):
        erase_child_records(write, member)

    if not (member.is_active and member.is_parent):
        write.delete_records(
            LocationRequest.objects.filter(requester=member, status=RequestStatus.PENDING)
        )


def purge_member_records(write: FamilyWrite, member: Member) -> None:
    erase_child_records(write, member)
    apply_member_change(write, member)


def get_old_locations(now: datetime) -> QuerySet[ChildLocation]:
    return ChildLocation.objects.filter(located_at__lt=now - POSITION_RETENTION)


def get_old_requests(now: datetime) -> QuerySet[LocationRequest]:
    return LocationRequest.objects.filter(created_at__lt=now - ALERT_RETENTION)


def get_old_alerts(now: datetime) -> QuerySet[SafetyAlert]:
    return SafetyAlert.objects.filter(occurred_at__lt=now - ALERT_RETENTION)


def erase_old_records(write: FamilyWrite, now: datetime) -> None:
    write.update_records(
        get_old_locations(now).filter(family=write.family),
        lat=None,
        lng=None,
        accuracy_m=None,
        located_at=None,
    )
    write.delete_records(get_old_requests(now).filter(family=write.family))
    write.delete_records(get_old_alerts(now).filter(family=write.family))
