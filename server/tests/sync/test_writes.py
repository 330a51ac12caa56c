from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine
from django.db import connection
from django.utils import timezone

from porchlight.families.models import MemberStatus, Tier
from porchlight.lists.models import List
from porchlight.sync import broadcast
from porchlight.sync.models import Change, IdempotencyRecord
from porchlight.sync.tasks import delete_expired_sync_records
from porchlight.sync.writes import lock_family
from tests.support.clients import FamilyClient
from tests.support.families import update_access, update_family
from tests.support.threads import run_concurrently


def build_list(**fields):
    return {"id": str(uuid4()), "title": "Groceries", "kind": "shopping", **fields}


def build_key_header():
    return {"Idempotency-Key": str(uuid4())}


@pytest.fixture
def emitted_rooms(monkeypatch):
    rooms = []
    monkeypatch.setattr(
        broadcast.get_publisher(), "emit", lambda event, data, room: rooms.extend(room)
    )
    return rooms


def test_repeated_key_returns_the_first_result(parent_client):
    body, headers = build_list(), build_key_header()

    responses = [parent_client.post("lists", body, headers=headers) for _ in range(2)]

    assert [(item.status_code, item.json()) for item in responses] == [
        (201, {"id": body["id"]})
    ] * 2
    assert List.objects.count() == 1


def test_repeated_edit_does_not_overwrite_a_later_one(parent_client):
    route, headers = (
        f"lists/{parent_client.post('lists', build_list()).json()['id']}",
        build_key_header(),
    )
    parent_client.patch(route, {"title": "First"}, headers=headers)
    parent_client.patch(route, {"title": "Second"})

    parent_client.patch(route, {"title": "First"}, headers=headers)

    assert List.objects.get().title == "Second"


def test_key_belongs_to_one_member(demo, parent_client):
    headers = build_key_header()
    parent_client.post("lists", build_list(), headers=headers)

    FamilyClient(demo.co_parent).post("lists", build_list(), headers=headers)

    assert List.objects.count() == 2


def test_id_from_another_collection_is_refused(demo, parent_client):
    response = parent_client.post("lists", build_list(id=str(demo.child.id)))

    assert (response.status_code, response.json()["code"]) == (409, "already_exists")


def test_refused_write_leaves_the_revision(demo, child_client):
    expected_revision = child_client.pull_changes()["revision"]

    child_client.post("lists", build_list())

    assert child_client.pull_changes()["revision"] == expected_revision


def test_hint_skips_a_removed_member(
    demo, parent_client, emitted_rooms, django_capture_on_commit_callbacks
):
    FamilyClient(demo.adult)
    update_access(demo.adult, status=MemberStatus.REMOVED)

    with django_capture_on_commit_callbacks(execute=True):
        parent_client.post("lists", build_list())

    parent_session = demo.parent.user.oauth2_provider_refreshtoken.get().token_family
    assert emitted_rooms == [broadcast.get_session_room(parent_session)]


def test_cleanup_deletes_expired_changes_and_keys(parent_client):
    parent_client.post("lists", build_list(), headers=build_key_header())

    with time_machine.travel(timezone.now() + timedelta(days=91)):
        delete_expired_sync_records()

    assert (Change.objects.count(), IdempotencyRecord.objects.count()) == (0, 0)


@pytest.mark.django_db(transaction=True)
def test_simultaneous_writes_cannot_both_take_the_last_slot(demo, parent_client):
    update_family(demo.family, tier=Tier.FREE)
    parent_client.post("lists", build_list())
    parent_client.post("lists", build_list())
    other_client = FamilyClient(demo.co_parent)

    responses = run_concurrently(
        lambda: parent_client.post("lists", build_list()),
        lambda: other_client.post("lists", build_list()),
    )

    assert sorted(response.status_code for response in responses) == [201, 403]


@pytest.mark.django_db(transaction=True)
def test_lock_timeout_answers_503(demo, parent_client):
    def create_list():
        try:
            return parent_client.post("lists", build_list())
        finally:
            connection.close()

    with lock_family(demo.family.id), ThreadPoolExecutor() as executor:
        response = executor.submit(create_list).result()

    assert response.status_code == 503
