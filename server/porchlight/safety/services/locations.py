"""Location requests, and the position and permission that a child's phone reports."""

from typing import Any
from uuid import UUID

from django.utils import timezone
from django.utils.translation import gettext as _

from porchlight.core.errors import ConflictError
from porchlight.families.models import Member, Role
from porchlight.families.roles import require_parent, require_role
from porchlight.families.selectors import get_parents
from porchlight.notifications.models import NotificationCategory
from porchlight.notifications.services import send_notification
from porchlight.safety.models import (
    REQUEST_TIMEOUT,
    ChildLocation,
    LocationPermission,
    LocationRequest,
    RequestStatus,
)
from porchlight.safety.selectors import can_share_location
from porchlight.sync.writes import FamilyWrite


def find_open_request(child: Member) -> LocationRequest | None:
    return LocationRequest.objects.filter(
        child=child, status=RequestStatus.PENDING, expires_at__gt=timezone.now()
    ).first()


def request_location(
    *, write: FamilyWrite, actor: Member, id: UUID, child_id: UUID
) -> LocationRequest:
    require_parent(actor)
    child = Member.objects.get(id=child_id)
    if not can_share_location(child) or child.user_id is None:
        raise ConflictError(
            code="safety_disabled", message=_("Location sharing is off for this member.")
        )
    expire_overdue_requests(write)
    if LocationRequest.objects.filter(child=child, status=RequestStatus.PENDING).exists():
        raise ConflictError(
            code="request_pending", message=_("A request is already waiting for an answer.")
        )

    now = timezone.now()
    fields = {"id": id, "requester": actor, "child": child, "expires_at": now + REQUEST_TIMEOUT}
    if ChildLocation.objects.get(child=child).permission == LocationPermission.DENIED:
        fields |= {"status": RequestStatus.UNAVAILABLE, "responded_at": now}
    request = write.create_record(LocationRequest, created_at=now, **fields)
    send_notification(
        write=write,
        type="location_requested",
        category=NotificationCategory.SAFETY,
        record=request,
        recipients=[child],
        actor=actor,
    )
    return request


def finish_request(request: LocationRequest, *, write: FamilyWrite, status: RequestStatus) -> None:
    is_expired = status == RequestStatus.EXPIRED
    write.update_record(request, status=status, responded_at=None if is_expired else timezone.now())
    send_notification(
        write=write,
        type="location_request_ended",
        category=NotificationCategory.SAFETY,
        record=request,
        recipients=[request.requester],
        actor=None if is_expired else request.child,
    )


def expire_overdue_requests(write: FamilyWrite) -> None:
    overdue_requests = LocationRequest.objects.filter(
        family=write.family, status=RequestStatus.PENDING, expires_at__lte=timezone.now()
    )
    for request in overdue_requests.select_related("requester"):
        finish_request(request, write=write, status=RequestStatus.EXPIRED)


def require_open_request(request: LocationRequest, actor: Member) -> None:
    """A child sees only their own requests, so the role identifies the addressee."""
    require_role(actor, Role.CHILD)
    if request.status != RequestStatus.PENDING or request.expires_at <= timezone.now():
        raise ConflictError(code="request_ended", message=_("This request has already ended."))


def accept_request(
    request: LocationRequest, *, write: FamilyWrite, actor: Member, **position: Any
) -> None:
    require_open_request(request, actor)
    share_position(ChildLocation.objects.get(child=actor), write=write, actor=actor, **position)


def decline_request(request: LocationRequest, *, write: FamilyWrite, actor: Member) -> None:
    require_open_request(request, actor)
    finish_request(request, write=write, status=RequestStatus.DECLINED)


def mark_request_unavailable(
    request: LocationRequest, *, write: FamilyWrite, actor: Member
) -> None:
    require_open_request(request, actor)
    finish_request(request, write=write, status=RequestStatus.UNAVAILABLE)


def share_position(
    location: ChildLocation, *, write: FamilyWrite, actor: Member, **position: Any
) -> None:
    """Replace the stored position. This also answers an open request."""
    require_role(actor, Role.CHILD)
    write.update_record(location, located_at=timezone.now(), **position)
    if request := find_open_request(actor):
        finish_request(request, write=write, status=RequestStatus.SHARED)
        return
    send_notification(
        write=write,
        type="location_shared",
        category=NotificationCategory.SAFETY,
        record=location,
        recipients=get_parents(actor.family_id),
        actor=actor,
    )


def report_permission(
    location: ChildLocation, *, write: FamilyWrite, actor: Member, permission: str
) -> None:
    require_role(actor, Role.CHILD)
    if permission != location.permission:
        write.update_record(location, permission=permission)
    if permission == LocationPermission.DENIED and (request := find_open_request(actor)):
        finish_request(request, write=write, status=RequestStatus.UNAVAILABLE)
