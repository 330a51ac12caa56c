from datetime import UTC, date, datetime, time, timedelta

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from porchlight.health.models import DoseLog
from porchlight.health.services import get_dose_instant
from porchlight.notifications.models import Notification
from tests.health.support import mark_dose
from tests.support.clients import FamilyClient
from tests.support.families import update_access, update_family
from tests.support.threads import run_concurrently


def get_notified_member_ids():
    notifications = Notification.objects.filter(type="dose_marked_twice")
    return set(notifications.values_list("member_id", flat=True))


def test_other_parent_receives_who_marked_a_dose_and_when(demo, parent_client, medication_id):
    co_parent_client = FamilyClient(demo.co_parent)
    co_parent_client.pull_changes()

    mark_dose(parent_client, medication_id, taken_at="2025-01-12T07:02:00Z")

    [log] = co_parent_client.pull_records("dose-logs").values()
    assert (log["marked_by_id"], log["taken_at"]) == (str(demo.parent.id), "2025-01-12T07:02:00Z")


def test_marking_twice_records_once(parent_client, medication_id):
    first_id = mark_dose(parent_client, medication_id).json()["id"]

    second_id = mark_dose(parent_client, medication_id).json()["id"]

    assert second_id == first_id
    assert DoseLog.objects.count() == 1
    assert get_notified_member_ids() == set()


@pytest.mark.django_db(transaction=True)
def test_concurrent_marks_by_one_member_record_once(demo, medication_id):
    clients = [FamilyClient(demo.parent), FamilyClient(demo.parent)]

    responses = run_concurrently(
        lambda: mark_dose(clients[0], medication_id), lambda: mark_dose(clients[1], medication_id)
    )

    assert [response.status_code for response in responses] == [201, 201]
    assert DoseLog.objects.count() == 1


def test_marks_by_two_parents_both_stay_and_notify_both(demo, parent_client, medication_id):
    mark_dose(parent_client, medication_id)

    mark_dose(FamilyClient(demo.co_parent), medication_id)

    assert DoseLog.objects.count() == 2
    assert get_notified_member_ids() == {demo.parent.id, demo.co_parent.id}


def test_duplicate_mark_also_notifies_the_adult_who_made_one(demo, parent_client, medication_id):
    update_access(demo.adult, health_visible=True)
    update_access(demo.child, health_visible=True)
    mark_dose(FamilyClient(demo.adult), medication_id)

    mark_dose(parent_client, medication_id)

    assert get_notified_member_ids() == {demo.parent.id, demo.co_parent.id, demo.adult.id}


def test_duplicate_notification_holds_no_health_detail(demo, parent_client, medication_id):
    mark_dose(parent_client, medication_id)

    mark_dose(FamilyClient(demo.co_parent), medication_id)

    notifications = parent_client.pull_records("notifications").values()
    assert [item["params"] for item in notifications] == [{"item_id": medication_id}]


def test_undo_removes_the_mark_from_other_phones(demo, parent_client, medication_id):
    log_id = mark_dose(parent_client, medication_id).json()["id"]
    co_parent_client = FamilyClient(demo.co_parent)
    co_parent_client.pull_changes()

    parent_client.delete(f"dose-logs/{log_id}")

    assert co_parent_client.pull_records("dose-logs") == {}


def test_child_undoes_own_mark(demo, child_client, medication_id):
    update_access(demo.child, health_visible=True)
    log_id = mark_dose(child_client, medication_id).json()["id"]

    assert child_client.delete(f"dose-logs/{log_id}").status_code == 200


def test_child_cannot_undo_a_parents_mark(demo, parent_client, child_client, medication_id):
    update_access(demo.child, health_visible=True)
    log_id = mark_dose(parent_client, medication_id).json()["id"]

    assert child_client.delete(f"dose-logs/{log_id}").status_code == 403


def test_queued_mark_is_kept_after_the_schedule_moved(parent_client, medication_id):
    parent_client.patch(f"health-items/{medication_id}", {"schedule_times": ["09:15"]})

    assert mark_dose(parent_client, medication_id, scheduled_time="08:00").status_code == 201


def test_marking_works_after_a_downgrade(demo, parent_client, medication_id):
    update_family(demo.family, tier="free")

    assert mark_dose(parent_client, medication_id).status_code == 201


def test_future_taken_at_is_clamped_to_now(parent_client, medication_id):
    mark_dose(parent_client, medication_id, taken_at=timezone.now() + timedelta(hours=3))

    assert DoseLog.objects.get().taken_at <= timezone.now()


def test_dose_after_tomorrow_is_refused(demo, parent_client, medication_id):
    response = mark_dose(parent_client, medication_id, scheduled_date=demo.get_date(2))

    assert "scheduled_date" in response.json()["fields"]


def test_allergy_has_no_doses(demo, parent_client):
    allergy_id = parent_client.create_record(
        "health-items", member_id=demo.child.id, type="allergy", name="Peanuts"
    )

    assert "health_item_id" in mark_dose(parent_client, allergy_id).json()["fields"]


@pytest.mark.parametrize(
    ("scheduled_date", "scheduled_time", "expected_utc_time"),
    [
        (date(2027, 3, 27), time(8), time(7)),
        (date(2027, 3, 28), time(8), time(6)),
        (date(2027, 10, 30), time(8), time(6)),
        (date(2027, 10, 31), time(8), time(7)),
        pytest.param(date(2027, 3, 28), time(2, 30), time(1, 30), id="skipped time"),
        pytest.param(date(2027, 10, 31), time(2, 30), time(0, 30), id="repeated time"),
    ],
)
def test_dose_instant_across_daylight_saving(scheduled_date, scheduled_time, expected_utc_time):
    instant = get_dose_instant(scheduled_date, scheduled_time, "Europe/Berlin")

    assert instant == datetime.combine(scheduled_date, expected_utc_time, UTC)


def test_scheduled_at_follows_the_familys_time_zone(demo, parent_client, medication_id):
    update_family(demo.family, time_zone="America/New_York")

    mark_dose(parent_client, medication_id, scheduled_date="2025-07-01")

    assert DoseLog.objects.get().scheduled_at == datetime(2025, 7, 1, 12, tzinfo=UTC)


def test_old_doses_are_paged_and_not_in_the_snapshot(demo, parent_client, medication_id):
    recent_id, old_id = (
        mark_dose(parent_client, medication_id, scheduled_date=demo.get_date(offset)).json()["id"]
        for offset in (-29, -31)
    )

    query = {"health_item_id": medication_id, "before": demo.get_date(-29)}
    page = parent_client.get("dose-logs", query).json()

    assert [log["id"] for log in page["results"]] == [old_id]
    assert list(parent_client.pull_records("dose-logs")) == [recent_id]


def test_query_count_of_a_mark_does_not_grow_with_history(demo, parent_client, medication_id):
    query_counts = set()

    for day_offset in range(-5, 0):
        with CaptureQueriesContext(connection) as queries:
            mark_dose(parent_client, medication_id, scheduled_date=demo.get_date(day_offset))
        query_counts.add(len(queries))

    assert len(query_counts) == 1
