from django.db.models import Q, QuerySet

from porchlight.families.models import Member, Role
from porchlight.safety.models import ChildLocation, LocationRequest, SafePlace, SafetyAlert


def build_audience_filter(member: Member) -> Q:
    """Parents read every child's records, and any other member only those about themselves.

    Only a child has any: they are erased when the member stops being one.
    """
    return Q(family_id=member.family_id) if member.is_parent else Q(child=member)


def get_visible_places(member: Member) -> QuerySet[SafePlace]:
    if member.is_parent or member.role == Role.CHILD:
        return SafePlace.objects.filter(family_id=member.family_id)
    return SafePlace.objects.none()


def get_visible_locations(member: Member) -> QuerySet[ChildLocation]:
    return ChildLocation.objects.filter(build_audience_filter(member))


def get_visible_requests(member: Member) -> QuerySet[LocationRequest]:
    return LocationRequest.objects.filter(build_audience_filter(member))


def get_visible_alerts(member: Member) -> QuerySet[SafetyAlert]:
    return SafetyAlert.objects.filter(build_audience_filter(member))


def is_active_child(member: Member) -> bool:
    return member.is_active and member.role == Role.CHILD


def can_share_location(member: Member) -> bool:
    return is_active_child(member) and member.safety_enabled
