"""Every collection and write route takes part in these tests without being named here."""

from random import Random

import orjson
import pytest

from porchlight.core.renderers import OrjsonRenderer
from porchlight.families.models import Member
from porchlight.sync.registry import get_collections
from tests.support.clients import FamilyClient
from tests.support.families import LOGIN_NAMES
from tests.support.routes import generate_body, get_family_routes, list_visible_records

WRITE_COUNT = 150
WRITES_PER_PULL = 15
WRITE_ROUTES = [
    route for route in get_family_routes() if route.method != "get" and route.collection
]


def convert_to_json(value):
    return orjson.loads(OrjsonRenderer().render(value))


def send_random_write(clients, random):
    client = random.choice([clients[0], random.choice(clients)])
    route = random.choice(WRITE_ROUTES)
    member = Member.objects.get(id=client.member.id)
    records = list_visible_records(route.collection, member)
    record_id = random.choice(records).id if records else None
    path = route.build_path(member.family_id, record_id)
    return client.send_request(route.method, path, generate_body(route, member, random))


def assert_cache_is_current(client):
    """The cache holds the whole working set, identically, and nothing hidden."""
    member = Member.objects.get(id=client.member.id)
    for name, collection in get_collections().items():
        cached = client.cache.get(name, {})
        visible = convert_to_json(
            collection.serialize_records(collection.get_visible(member), member)
        )
        visible_by_id = {record["id"]: record for record in visible}
        working_ids = {str(record.id) for record in collection.get_working_set(member)}
        assert working_ids <= cached.keys(), f"{member.role} lacks {name}"
        for record_id, record in cached.items():
            assert record == visible_by_id.get(record_id), f"{member.role} has stale {name}"


@pytest.mark.parametrize("seed", range(3))
def test_cache_plus_deltas_equals_fresh_state_for_every_role(filled_demo, seed):
    random = Random(seed)
    clients = [FamilyClient(getattr(filled_demo, name)) for name in LOGIN_NAMES]
    for client in clients:
        client.pull_changes()

    success_count = 0
    for _ in range(WRITE_COUNT // WRITES_PER_PULL):
        for _ in range(WRITES_PER_PULL):
            success_count += send_random_write(clients, random).status_code < 300
        for client in clients:
            if client.get("sync", {"cursor": client.cursor}).status_code == 200:
                client.pull_changes()
                assert_cache_is_current(client)

    assert success_count >= WRITE_COUNT // 10


@pytest.mark.parametrize("name", get_collections())
def test_feed_and_serializer_give_the_same_json(filled_demo, name):
    collection, member = get_collections()[name], filled_demo.parent
    records = collection.get_visible(member).order_by("id")
    expected = collection.serializer_class(records, many=True, context={"member": member}).data

    serialized = collection.serialize_records(records, member)

    assert serialized, f"the demo family's parent must see a record in {name}"
    assert convert_to_json(serialized) == convert_to_json(expected)
