from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from porchlight.sync.registry import get_collections
from tests.billing.support import get_error
from tests.support.clients import FamilyClient
from tests.support.families import update_family
from tests.support.threads import run_concurrently


def post_list(client):
    return client.post("lists", {"id": uuid4(), "title": "Hardware", "kind": "shopping"})


def expire_tier(demo):
    update_family(demo.family, tier_expires_at=timezone.now() - timedelta(seconds=1))


def pull_record_ids(member):
    client = FamilyClient(member)
    client.pull_changes()
    return {name: set(client.cache.get(name, {})) for name in get_collections()}


def test_downgrade_keeps_every_record_readable(filled_demo):
    expected_ids = pull_record_ids(filled_demo.parent)

    expire_tier(filled_demo)

    assert pull_record_ids(filled_demo.parent) == expected_ids


@pytest.mark.parametrize(
    ("collection", "field_name"),
    [
        ("members", "display_name"),
        ("lists", "title"),
        ("routines", "name"),
        ("safe-places", "name"),
        ("health-items", "name"),
    ],
)
def test_downgrade_keeps_limited_records_editable(filled_demo, collection, field_name):
    client = FamilyClient(filled_demo.parent)
    expire_tier(filled_demo)

    responses = [
        client.patch(f"{collection}/{record_id}", {field_name: "Renamed"})
        for record_id in client.pull_records(collection)
    ]

    assert {response.status_code for response in responses} == {200}


def test_downgrade_refuses_creation_past_the_limit(filled_demo):
    expire_tier(filled_demo)

    response = post_list(FamilyClient(filled_demo.parent))

    assert get_error(response) == (403, "tier_limit_exceeded")
    assert response.json()["limit"] == "lists"


@pytest.mark.django_db(transaction=True)
def test_two_simultaneous_requests_cannot_both_take_the_last_slot(demo, parent_client):
    co_parent_client = FamilyClient(demo.co_parent)
    post_list(parent_client)
    post_list(parent_client)

    responses = run_concurrently(
        lambda: post_list(parent_client), lambda: post_list(co_parent_client)
    )

    assert sorted(response.status_code for response in responses) == [201, 403]
