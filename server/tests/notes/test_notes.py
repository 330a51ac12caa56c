from uuid import uuid4

import pytest

from porchlight.families.models import MemberStatus, Role
from porchlight.notes import collections, services
from porchlight.notes.models import Note
from porchlight.sync.writes import lock_family
from tests.media.support import get_media, upload_image
from tests.support.clients import FamilyClient
from tests.support.families import update_access


@pytest.fixture
def adult_client(demo):
    return FamilyClient(demo.adult)


def create_note(client, **fields):
    return client.create_record("notes", title="Plans", **fields)


def test_private_note_is_unreadable_to_a_parent(adult_client, parent_client):
    parent_client.pull_changes()

    note_id = create_note(adult_client)

    assert parent_client.pull_changes()["records"] == {}
    assert parent_client.get(f"notes/{note_id}").status_code == 404
    assert parent_client.get("notes").json()["results"] == []


@pytest.mark.parametrize(("is_family_visible", "expected_status"), [(False, 404), (True, 200)])
def test_image_has_the_audience_of_its_note(
    adult_client, parent_client, is_family_visible, expected_status
):
    image_key = upload_image(adult_client)

    create_note(adult_client, attachment_keys=[image_key], is_family_visible=is_family_visible)

    assert get_media(parent_client, image_key).status_code == expected_status


def test_unshared_note_leaves_the_readers_phone(demo, parent_client, child_client):
    note_id = create_note(parent_client, visible_to_ids=[demo.child.id])
    assert note_id in child_client.pull_records("notes")

    parent_client.patch(f"notes/{note_id}", {"visible_to_ids": []})

    assert child_client.pull_records("notes") == {}


@pytest.mark.parametrize("reader_name", ["service_worker", "observer"])
def test_sharing_gives_no_access_outside_the_household(demo, parent_client, reader_name):
    reader = getattr(demo, reader_name)

    create_note(parent_client, visible_to_ids=[reader.id])

    assert FamilyClient(reader).pull_records("notes") == {}


@pytest.mark.parametrize(
    ("change", "is_edit"), [({"body": "New"}, True), ({"is_pinned": True}, False)]
)
def test_only_a_content_change_counts_as_an_edit(parent_client, change, is_edit):
    note = Note.objects.get(id=create_note(parent_client))

    parent_client.patch(f"notes/{note.id}", change)

    assert (Note.objects.get(id=note.id).edited_at > note.edited_at) == is_edit


@pytest.mark.parametrize(
    ("name", "value"), [("title", " "), ("title", "x" * 121), ("body", "x" * 20_001)]
)
def test_invalid_text_is_a_field_error(parent_client, name, value):
    response = parent_client.post("notes", {"id": uuid4(), "title": "Plans", name: value})

    assert name in response.json()["fields"]


def test_note_past_the_authors_limit_is_refused(parent_client, monkeypatch):
    monkeypatch.setattr(services, "MAX_NOTE_COUNT_PER_AUTHOR", 1)
    create_note(parent_client)

    response = parent_client.post("notes", {"id": uuid4(), "title": "Plans"})

    assert response.json()["code"] == "too_many_notes"


@pytest.mark.parametrize("change", [{"status": MemberStatus.REMOVED}, {"role": Role.OBSERVER}])
@pytest.mark.parametrize(("is_family_visible", "expected_status"), [(True, 200), (False, 404)])
def test_parent_takes_over_only_the_shared_notes_of_a_former_author(
    demo, adult_client, parent_client, change, is_family_visible, expected_status
):
    note_id = create_note(adult_client, is_family_visible=is_family_visible)

    update_access(demo.adult, **change)

    assert parent_client.delete(f"notes/{note_id}").status_code == expected_status


def test_purge_erases_private_notes_and_keeps_shared_ones(demo, adult_client):
    create_note(adult_client)
    create_note(adult_client, visible_to_ids=[demo.adult.id])
    expected_ids = {
        create_note(adult_client, is_family_visible=True),
        create_note(adult_client, visible_to_ids=[demo.parent.id]),
    }

    with lock_family(demo.family.id) as write:
        collections.NOTES.purge_member(write, demo.adult)

    assert {str(note.id) for note in Note.objects.all()} == expected_ids
