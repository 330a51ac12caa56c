from uuid import uuid4

from porchlight.safety.models import ChildLocation, LocationRequest, SafePlace, SafetyAlert
from tests.permissions.table import PARENTS, build_read_row, build_write_row
from tests.safety.support import (
    PLACE,
    POSITION,
    get_location_route,
    post_request,
    report_transition,
)

CHILD = {"child"}
READERS = PARENTS | CHILD


def find_school(demo):
    return SafePlace.objects.get(name="School")


def find_pickup(demo):
    return SafetyAlert.objects.get(kind="pickup")


ROWS = [
    build_read_row("safe-places", "a place", READERS, find_school),
    build_read_row(
        "child-locations",
        "a child's position",
        READERS,
        lambda demo: ChildLocation.objects.get(child=demo.child),
    ),
    build_read_row(
        "location-requests", "a request", READERS, lambda demo: LocationRequest.objects.get()
    ),
    build_read_row("safety-alerts", "an alert", READERS, find_pickup),
    build_write_row(
        "safe-places",
        "create",
        PARENTS,
        lambda demo, client: client.post("safe-places", {"id": uuid4(), **PLACE}),
    ),
    build_write_row(
        "safe-places",
        "edit",
        PARENTS,
        lambda demo, client: client.patch(f"safe-places/{find_school(demo).id}", {"radius_m": 90}),
    ),
    build_write_row(
        "safe-places",
        "delete",
        PARENTS,
        lambda demo, client: client.delete(f"safe-places/{find_school(demo).id}"),
    ),
    build_write_row(
        "safe-places",
        "report a transition",
        CHILD,
        lambda demo, client: report_transition(client, find_school(demo).id),
    ),
    build_write_row(
        "child-locations",
        "share a position",
        CHILD,
        lambda demo, client: client.post(f"{get_location_route(demo.child)}/share", POSITION),
    ),
    build_write_row(
        "child-locations",
        "report the permission",
        CHILD,
        lambda demo, client: client.post(
            f"{get_location_route(demo.child)}/report-permission", {"permission": "denied"}
        ),
    ),
    build_write_row(
        "location-requests",
        "create",
        PARENTS,
        lambda demo, client: post_request(client, demo.child),
    ),
    build_write_row(
        "safety-alerts",
        "ask to be picked up",
        CHILD,
        lambda demo, client: client.post("safety-alerts", {"id": uuid4(), "kind": "pickup"}),
    ),
    build_write_row(
        "safety-alerts",
        "answer a pickup",
        PARENTS,
        lambda demo, client: client.post(f"safety-alerts/{find_pickup(demo).id}/answer"),
    ),
]
