from uuid import uuid4

import pytest

from porchlight.school import services
from porchlight.school.collections import SCHOOL_PERIODS
from porchlight.school.models import Grade
from porchlight.sync.writes import lock_family
from tests.support.clients import FamilyClient
from tests.support.families import update_access, update_family

VALID_BODIES = {
    "school-periods": {"weekday": 1, "start_time": "08:00", "subject": "Maths"},
    "grades": {"subject": "Maths", "value": "2", "graded_on": "2027-01-08"},
    "school-contacts": {"name": "School office"},
    "school-notes": {"title": "Museum trip"},
}


def post_record(client, collection, child, **fields):
    body = {"id": uuid4(), "child_id": child.id, **VALID_BODIES[collection], **fields}
    return client.post(collection, body)


def pull_child_ids(client):
    """The child of each cached school record."""
    client.pull_changes()
    return [
        record["child_id"]
        for collection in VALID_BODIES
        for record in client.cache.get(collection, {}).values()
    ]


@pytest.mark.parametrize("value", ["2,5", "2+", "B", "87%", "sehr gut"])
def test_grade_is_stored_as_typed(demo, parent_client, value):
    post_record(parent_client, "grades", demo.child, value=value)

    assert [grade["value"] for grade in parent_client.pull_records("grades").values()] == [value]


@pytest.mark.parametrize("collection", VALID_BODIES)
def test_free_family_adds_school_records(demo, parent_client, collection):
    update_family(demo.family, tier="free")

    assert post_record(parent_client, collection, demo.young_child).status_code == 201


@pytest.mark.parametrize("member_name", ["adult", "pet"])
def test_only_a_child_has_school_records(demo, parent_client, member_name):
    response = post_record(parent_client, "grades", getattr(demo, member_name))

    assert "child_id" in response.json()["fields"]


@pytest.mark.parametrize(
    ("collection", "name", "value"),
    [
        ("school-periods", "weekday", 8),
        ("school-periods", "start_time", "8 o’clock"),
        ("school-periods", "end_time", "08:00"),
        ("school-periods", "subject", ""),
        ("grades", "value", "x" * 21),
        ("grades", "graded_on", "9999-01-01"),
        ("school-contacts", "phone", "ask the office"),
        ("school-contacts", "phone", "()-"),
        ("school-contacts", "email", "office"),
        ("school-notes", "body", "x" * 5001),
    ],
    ids=lambda value: str(value)[:20],
)
def test_invalid_value_gets_a_field_error(demo, parent_client, collection, name, value):
    response = post_record(parent_client, collection, demo.child, **{name: value})

    assert list(response.json()["fields"]) == [name]


@pytest.mark.parametrize("phone", ["+49 30 123456", "(033) 555-123", "033/555.123"])
def test_phone_number_is_accepted(demo, parent_client, phone):
    assert post_record(parent_client, "school-contacts", demo.child, phone=phone).status_code == 201


def test_record_count_per_child_is_limited(demo, parent_client, monkeypatch):
    monkeypatch.setitem(services.MAX_RECORD_COUNTS_PER_CHILD, Grade, 1)
    post_record(parent_client, "grades", demo.child)

    assert post_record(parent_client, "grades", demo.child).json()["code"] == "school_records_full"


def test_revoking_school_visible_empties_the_cache(filled_demo):
    client = FamilyClient(filled_demo.child)
    assert set(pull_child_ids(client)) == {str(filled_demo.child.id)}

    update_access(filled_demo.child, school_visible=False)

    assert pull_child_ids(client) == []


@pytest.mark.parametrize("change", [{"status": "removed"}, {"role": "adult"}])
def test_records_leave_the_feed_when_the_member_stops_being_a_child(filled_demo, change):
    client = FamilyClient(filled_demo.parent)
    client.pull_changes()

    update_access(filled_demo.child, **change)

    assert set(pull_child_ids(client)) == {str(filled_demo.young_child.id)}


def test_purge_erases_only_that_childs_records(filled_demo):
    with lock_family(filled_demo.family.id) as write:
        SCHOOL_PERIODS.purge_member(write, filled_demo.child)

    remaining_child_ids = {
        record.child_id for model in services.SCHOOL_MODELS for record in model.objects.all()
    }
    assert remaining_child_ids == {filled_demo.young_child.id}
