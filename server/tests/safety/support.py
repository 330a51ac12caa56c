from uuid import uuid4

from django.utils import timezone

from porchlight.safety.models import ChildLocation, LocationRequest

POSITION = {"lat": 48.15, "lng": 11.56, "accuracy_m": 20.0}
PLACE = {"name": "School", "lat": 48.15, "lng": 11.56, "radius_m": 200}


def get_location_route(child):
    return f"child-locations/{ChildLocation.objects.get(child=child).id}"


def share_position(child_client, **fields):
    route = get_location_route(child_client.member)
    return child_client.post(f"{route}/share", {**POSITION, **fields})


def report_permission(child_client, permission):
    route = get_location_route(child_client.member)
    return child_client.post(f"{route}/report-permission", {"permission": permission})


def report_transition(client, place_id, *, is_inside=True, occurred_at=None):
    body = {"is_inside": is_inside, "occurred_at": occurred_at or timezone.now()}
    return client.post(f"safe-places/{place_id}/report-transition", body)


def post_request(client, child):
    return client.post("location-requests", {"id": uuid4(), "child_id": child.id})


def make_overdue(request_id):
    LocationRequest.objects.filter(id=request_id).update(expires_at=timezone.now())


def pull_single_record(client, collection):
    [record] = client.pull_records(collection).values()
    return record


def pull_notification_types(client):
    return sorted(record["type"] for record in client.pull_records("notifications").values())
