from uuid import uuid4

import pytest

from tests.safety.support import PLACE, pull_single_record, report_transition
from tests.support.families import update_family


def post_place(client, **fields):
    return client.post("safe-places", {"id": uuid4(), **PLACE, **fields})


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("radius_m", 49),
        ("radius_m", 2001),
        ("lat", -90.1),
        ("lat", "nan"),
        ("lng", 180.1),
        ("lng", "inf"),
        ("name", " "),
    ],
)
def test_value_out_of_range_gets_a_field_error(parent_client, name, value):
    assert list(post_place(parent_client, **{name: value}).json()["fields"]) == [name]


@pytest.mark.parametrize("radius_m", [50, 2000])
def test_radius_bounds_are_inclusive(parent_client, radius_m):
    assert post_place(parent_client, radius_m=radius_m).status_code == 201


@pytest.mark.parametrize(("tier", "max_count"), [("free", 1), ("premium", 5), ("family_plus", 20)])
def test_tier_limits_the_place_count(demo, parent_client, tier, max_count):
    update_family(demo.family, tier=tier)
    for _ in range(max_count):
        parent_client.create_record("safe-places", **PLACE)

    assert post_place(parent_client).json()["limit"] == "safe_places"


def test_alerts_continue_after_a_downgrade(demo, parent_client, child_client):
    parent_client.create_record("safe-places", **PLACE)
    place_id = parent_client.create_record("safe-places", **PLACE)
    update_family(demo.family, tier="free")

    report_transition(child_client, place_id)

    assert pull_single_record(parent_client, "safety-alerts")["safe_place_id"] == place_id


def test_alert_outlives_its_place(parent_client, child_client):
    place_id = parent_client.create_record("safe-places", **PLACE)
    report_transition(child_client, place_id)
    parent_client.pull_changes()

    parent_client.delete(f"safe-places/{place_id}")

    assert pull_single_record(parent_client, "safety-alerts")["safe_place_id"] is None
