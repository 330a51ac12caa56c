from datetime import datetime, timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from porchlight.safety.models import SafetyAlert
from porchlight.safety.services.alerts import MAX_DAILY_ALERT_COUNT
from tests.safety.support import (
    PLACE,
    pull_notification_types,
    pull_single_record,
    report_permission,
    report_transition,
)
from tests.support.clients import FamilyClient
from tests.support.families import update_access


@pytest.fixture
def place_id(parent_client):
    return parent_client.create_record("safe-places", **PLACE)


def pull_occurred_at(client):
    return datetime.fromisoformat(pull_single_record(client, "safety-alerts")["occurred_at"])


@pytest.mark.parametrize("kind", ["pickup", "arrived"])
def test_manual_alert_needs_neither_safety_nor_permission(demo, parent_client, child_client, kind):
    report_permission(child_client, "denied")
    update_access(demo.child, safety_enabled=False)

    child_client.create_record("safety-alerts", kind=kind)

    assert pull_single_record(parent_client, "safety-alerts")["kind"] == kind


def test_alert_notifies_every_parent(demo, child_client):
    child_client.create_record("safety-alerts", kind="pickup")

    assert pull_notification_types(FamilyClient(demo.co_parent)) == ["safety_alert"]


def test_automatic_kind_cannot_be_sent_manually(child_client):
    response = child_client.post("safety-alerts", {"id": uuid4(), "kind": "entered_place"})

    assert list(response.json()["fields"]) == ["kind"]


@pytest.mark.parametrize(("kind", "expected_status"), [("arrived", 409), ("pickup", 201)])
def test_daily_limit_applies_per_kind(demo, child_client, kind, expected_status):
    SafetyAlert.objects.bulk_create(
        SafetyAlert(family=demo.family, child=demo.child, kind="arrived")
        for _ in range(MAX_DAILY_ALERT_COUNT)
    )

    response = child_client.post("safety-alerts", {"id": uuid4(), "kind": kind})

    assert response.status_code == expected_status


def test_first_answer_to_a_pickup_stays(demo, parent_client, child_client):
    alert_id = child_client.create_record("safety-alerts", kind="pickup")
    parent_client.post(f"safety-alerts/{alert_id}/answer")

    FamilyClient(demo.co_parent).post(f"safety-alerts/{alert_id}/answer")

    alert = pull_single_record(child_client, "safety-alerts")
    assert alert["answered_by_id"] == str(demo.parent.id)


def test_child_is_notified_of_the_answer(parent_client, child_client):
    alert_id = child_client.create_record("safety-alerts", kind="pickup")

    parent_client.post(f"safety-alerts/{alert_id}/answer")

    assert pull_notification_types(child_client) == ["pickup_answered"]


def test_answer_covers_earlier_pickups_but_not_later_ones(parent_client, child_client):
    alert_ids = [child_client.create_record("safety-alerts", kind="pickup") for _ in range(3)]

    parent_client.post(f"safety-alerts/{alert_ids[1]}/answer")

    alerts = child_client.pull_records("safety-alerts")
    assert [bool(alerts[id]["answered_at"]) for id in alert_ids] == [True, True, False]


@pytest.mark.parametrize(
    ("is_inside", "expected_kind"), [(True, "entered_place"), (False, "left_place")]
)
def test_transition_becomes_an_alert(
    parent_client, child_client, place_id, is_inside, expected_kind
):
    report_transition(child_client, place_id, is_inside=is_inside)

    assert pull_single_record(parent_client, "safety-alerts")["kind"] == expected_kind


def test_queued_transition_keeps_its_time(parent_client, child_client, place_id):
    occurred_at = timezone.now() - timedelta(hours=3)

    report_transition(child_client, place_id, occurred_at=occurred_at)

    assert pull_occurred_at(parent_client) == occurred_at


def test_transition_is_never_dated_in_the_future(parent_client, child_client, place_id):
    report_transition(child_client, place_id, occurred_at=timezone.now() + timedelta(days=400))

    assert pull_occurred_at(parent_client) <= timezone.now()


def test_transition_is_dropped_once_safety_is_off(demo, parent_client, child_client, place_id):
    update_access(demo.child, safety_enabled=False)

    response = report_transition(child_client, place_id)

    assert response.status_code == 200
    assert parent_client.pull_records("safety-alerts") == {}
