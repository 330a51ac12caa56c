from datetime import datetime, timedelta

import pytest

from porchlight.safety.tasks import expire_location_requests
from tests.safety.support import (
    POSITION,
    make_overdue,
    post_request,
    pull_notification_types,
    pull_single_record,
    report_permission,
    share_position,
)
from tests.support.clients import FamilyClient
from tests.support.families import update_access
from tests.support.threads import run_concurrently


@pytest.fixture
def request_id(demo, parent_client):
    return parent_client.create_record("location-requests", child_id=demo.child.id)


def pull_status(client, request_id):
    return client.pull_records("location-requests")[request_id]["status"]


def test_child_sees_who_asks(demo, child_client, request_id):
    request = pull_single_record(child_client, "location-requests")

    assert (request["status"], request["requester_id"]) == ("pending", str(demo.parent.id))


def test_child_is_notified_of_a_request(child_client, request_id):
    assert pull_notification_types(child_client) == ["location_requested"]


def test_request_lasts_ten_minutes(parent_client, request_id):
    request = pull_single_record(parent_client, "location-requests")

    created_at = datetime.fromisoformat(request["created_at"])
    assert datetime.fromisoformat(request["expires_at"]) - created_at == timedelta(minutes=10)


@pytest.mark.parametrize(
    ("action", "expected_status"),
    [("share", "shared"), ("decline", "declined"), ("mark-unavailable", "unavailable")],
)
def test_answer_ends_the_request(parent_client, child_client, request_id, action, expected_status):
    child_client.post(f"location-requests/{request_id}/{action}", POSITION)

    assert pull_status(parent_client, request_id) == expected_status


def test_requester_is_notified_of_the_answer(parent_client, child_client, request_id):
    child_client.post(f"location-requests/{request_id}/decline")

    assert pull_notification_types(parent_client) == ["location_request_ended"]


def test_shared_position_reaches_the_parent(parent_client, child_client, request_id):
    child_client.post(f"location-requests/{request_id}/share", POSITION)

    assert pull_single_record(parent_client, "child-locations").items() >= POSITION.items()


def test_parent_cannot_answer_for_the_child(parent_client, request_id):
    response = parent_client.post(f"location-requests/{request_id}/share", POSITION)

    assert response.status_code == 403


def test_only_the_latest_position_is_kept(parent_client, child_client):
    share_position(child_client, lat=1)

    share_position(child_client, lat=2)

    assert pull_single_record(parent_client, "child-locations")["lat"] == 2


def test_unprompted_position_notifies_every_parent(demo, child_client):
    share_position(child_client)

    assert pull_notification_types(FamilyClient(demo.co_parent)) == ["location_shared"]


def test_unprompted_position_answers_an_open_request(parent_client, child_client, request_id):
    share_position(child_client)

    assert pull_status(parent_client, request_id) == "shared"


def test_denied_permission_makes_a_new_request_unavailable(demo, parent_client, child_client):
    report_permission(child_client, "denied")

    request_id = post_request(parent_client, demo.child).json()["id"]

    assert pull_status(parent_client, request_id) == "unavailable"


def test_denied_permission_ends_an_open_request(parent_client, child_client, request_id):
    report_permission(child_client, "denied")

    assert pull_status(parent_client, request_id) == "unavailable"


def test_unchanged_permission_does_not_advance_the_feed(child_client):
    report_permission(child_client, "foreground")
    expected_revision = child_client.pull_changes()["revision"]

    report_permission(child_client, "foreground")

    assert child_client.pull_changes()["revision"] == expected_revision


def test_child_with_safety_off_cannot_be_asked(demo, parent_client):
    update_access(demo.child, safety_enabled=False)

    assert post_request(parent_client, demo.child).json()["code"] == "safety_disabled"


@pytest.mark.parametrize("name", ["co_parent", "adult", "young_child", "pet"])
def test_only_a_child_with_a_login_can_be_asked(demo, parent_client, name):
    member = getattr(demo, name)
    update_access(member, safety_enabled=True)

    assert post_request(parent_client, member).json()["code"] == "safety_disabled"


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_leave_one_pending(demo, parent_client):
    co_parent_client = FamilyClient(demo.co_parent)

    responses = run_concurrently(
        lambda: post_request(parent_client, demo.child),
        lambda: post_request(co_parent_client, demo.child),
    )

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_worker_expires_an_overdue_request(parent_client, request_id):
    parent_client.pull_changes()
    make_overdue(request_id)

    expire_location_requests()

    assert pull_status(parent_client, request_id) == "expired"


def test_worker_keeps_an_open_request(parent_client, request_id):
    expire_location_requests()

    assert pull_status(parent_client, request_id) == "pending"


def test_late_answer_is_discarded_before_the_worker_runs(parent_client, child_client, request_id):
    make_overdue(request_id)

    response = child_client.post(f"location-requests/{request_id}/share", POSITION)

    assert response.json()["code"] == "request_ended"
    assert pull_single_record(parent_client, "child-locations")["lat"] is None


def test_overdue_request_does_not_block_the_next(demo, parent_client, request_id):
    make_overdue(request_id)

    response = post_request(parent_client, demo.child)

    assert response.status_code == 201
    assert pull_status(parent_client, request_id) == "expired"


@pytest.mark.parametrize(
    ("name", "value"), [("lat", 90.1), ("lat", "nan"), ("lng", -180.1), ("accuracy_m", -1)]
)
def test_position_out_of_range_gets_a_field_error(child_client, name, value):
    response = share_position(child_client, **{name: value})

    assert list(response.json()["fields"]) == [name]
