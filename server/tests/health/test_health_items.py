import logging
from uuid import uuid4

import pytest

from porchlight.health import services
from porchlight.health.collections import HEALTH_ITEMS
from porchlight.health.models import DoseLog, HealthItem
from porchlight.sync.writes import lock_family
from tests.health.support import mark_dose
from tests.support.clients import FamilyClient
from tests.support.families import update_access, update_family


def post_item(client, member, **fields):
    body = {"id": uuid4(), "member_id": member.id, "type": "medication", "name": "Drops"}
    return client.post("health-items", {**body, **fields})


def test_pet_has_health_records(demo, parent_client):
    assert post_item(parent_client, demo.pet, type="vaccination").status_code == 201


def test_schedule_times_are_sorted_and_distinct(demo, parent_client):
    post_item(parent_client, demo.child, schedule_times=["20:00", "08:00", "08:00:30"])

    [item] = parent_client.pull_records("health-items").values()
    assert item["schedule_times"] == ["08:00:00", "20:00:00"]


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"name": " "}, "name"),
        ({"details": "x" * 2001}, "details"),
        ({"schedule_times": ["25:00"]}, "schedule_times"),
        ({"schedule_times": [f"{hour:02}:00" for hour in range(13)]}, "schedule_times"),
        ({"weekdays": []}, "weekdays"),
        ({"weekdays": [0]}, "weekdays"),
        ({"date": "0001-01-01"}, "date"),
        ({"date": "2027-01-12", "end_date": "2027-01-11"}, "end_date"),
        ({"type": "appointment"}, "date"),
        ({"reminder_minutes": -1}, "reminder_minutes"),
    ],
)
def test_invalid_value_gets_a_field_error(demo, parent_client, fields, expected_field):
    assert list(post_item(parent_client, demo.child, **fields).json()["fields"]) == [expected_field]


def test_edited_end_date_is_checked_against_the_stored_start(demo, parent_client):
    item_id = post_item(parent_client, demo.child, date="2027-01-12").json()["id"]

    response = parent_client.patch(f"health-items/{item_id}", {"end_date": "2027-01-11"})

    assert "end_date" in response.json()["fields"]


def test_free_family_adds_allergies(demo, parent_client):
    update_family(demo.family, tier="free")

    assert post_item(parent_client, demo.child, type="allergy").status_code == 201


@pytest.mark.parametrize("item_type", ["medication", "vaccination", "appointment"])
def test_free_family_adds_no_other_type(demo, parent_client, item_type):
    update_family(demo.family, tier="free")

    response = post_item(parent_client, demo.child, type=item_type, date="2027-01-12")

    assert response.json()["code"] == "tier_limit_exceeded"


def test_allergy_cannot_be_edited_into_a_medication(demo, parent_client):
    item_id = post_item(parent_client, demo.child, type="allergy").json()["id"]

    parent_client.patch(f"health-items/{item_id}", {"type": "medication"})

    assert HealthItem.objects.get().type == "allergy"


def test_medication_stays_editable_after_a_downgrade(demo, parent_client, medication_id):
    update_family(demo.family, tier="free")

    parent_client.patch(f"health-items/{medication_id}", {"details": "10 ml"})

    assert parent_client.pull_records("health-items")[medication_id]["details"] == "10 ml"


def test_item_count_per_member_is_limited(demo, parent_client, medication_id, monkeypatch):
    monkeypatch.setattr(services, "MAX_ITEM_COUNT_PER_MEMBER", 1)

    assert post_item(parent_client, demo.child).json()["code"] == "health_records_full"


def test_deleting_a_medication_removes_its_doses_from_the_feed(parent_client, medication_id):
    mark_dose(parent_client, medication_id)
    parent_client.pull_changes()

    parent_client.delete(f"health-items/{medication_id}")

    assert parent_client.pull_records("dose-logs") == {}


@pytest.mark.parametrize("login_name", ["adult", "child"])
def test_revoking_health_visible_empties_the_cache(demo, medication_id, login_name):
    member = getattr(demo, login_name)
    update_access(member, health_visible=True)
    client = FamilyClient(member)
    mark_dose(client, medication_id)
    assert len(client.pull_records("dose-logs")) == 1

    update_access(member, health_visible=False)

    assert client.pull_records("health-items") == {}
    assert client.pull_records("dose-logs") == {}


def test_removed_members_records_leave_the_feed(demo, parent_client, medication_id):
    mark_dose(parent_client, medication_id)
    parent_client.pull_changes()

    update_access(demo.child, status="removed")

    assert parent_client.pull_records("health-items") == {}
    assert parent_client.pull_records("dose-logs") == {}


def test_purge_erases_own_records_and_keeps_marks_for_others(demo, parent_client, medication_id):
    post_item(parent_client, demo.co_parent)
    mark_dose(FamilyClient(demo.co_parent), medication_id)

    with lock_family(demo.family.id) as write:
        HEALTH_ITEMS.purge_member(write, demo.co_parent)

    assert [str(item.id) for item in HealthItem.objects.all()] == [medication_id]
    assert DoseLog.objects.count() == 1


def test_logs_hold_no_health_detail(demo, parent_client, caplog):
    caplog.set_level(logging.DEBUG)
    caplog.set_level(logging.DEBUG, logger="django.request")

    post_item(parent_client, demo.child, name="Amoxicillin")
    post_item(parent_client, demo.child, name="Amoxicillin", weekdays=[])

    assert "health-items" in caplog.text
    assert "Amoxicillin" not in caplog.text
