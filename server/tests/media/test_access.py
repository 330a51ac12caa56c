from uuid import uuid4

import pytest
from django.db import connection
from django.utils import timezone

from porchlight.families.models import MemberStatus
from porchlight.media.selectors import get_media_columns
from tests.media.support import download_image, encode_image, get_media, upload_image
from tests.support.clients import FamilyClient
from tests.support.families import LOGIN_NAMES, create_family, update_access, update_family


def get_reader_names(demo, key):
    clients = {name: FamilyClient(getattr(demo, name)) for name in LOGIN_NAMES}
    return {name for name, client in clients.items() if get_media(client, key).status_code == 200}


def post_note(client, keys, **fields):
    return client.post("notes", {"id": uuid4(), "title": "Trip", "attachment_keys": keys, **fields})


def complete_photo_task(parent_client, assignee_client, key):
    task_id = parent_client.create_record(
        "tasks", title="Tidy up", assignee_id=assignee_client.member.id, requires_photo=True
    )
    response = assignee_client.post(f"tasks/{task_id}/complete", {"photo_key": key})
    assert response.status_code == 200, response.content
    return task_id


def test_only_the_uploader_reads_an_unattached_image(demo, child_client):
    assert get_reader_names(demo, upload_image(child_client)) == {"child"}


def test_readers_of_a_note_read_its_image(demo, parent_client):
    key = upload_image(parent_client)

    post_note(parent_client, [key], visible_to_ids=[demo.adult.id])

    assert get_reader_names(demo, key) == {"parent", "adult"}


def test_unsharing_a_note_hides_its_image(demo, parent_client):
    key = upload_image(parent_client)
    note_id = post_note(parent_client, [key], is_family_visible=True).json()["id"]

    parent_client.patch(f"notes/{note_id}", {"is_family_visible": False})

    assert get_reader_names(demo, key) == {"parent"}


def test_uploader_loses_an_image_with_the_record_that_names_it(demo, parent_client):
    adult_client = FamilyClient(demo.adult)
    key = upload_image(adult_client)
    post_note(adult_client, [key], is_family_visible=True)

    update_access(demo.adult, role="observer")

    assert get_media(adult_client, key).status_code == 404


def test_heic_task_proof_is_shown_to_the_parent(parent_client, child_client):
    key = upload_image(child_client, encode_image(image_format="HEIF"))

    complete_photo_task(parent_client, child_client, key)

    assert download_image(parent_client, key).format == "JPEG"


def test_removed_member_cannot_read_their_upload(demo, child_client):
    key = upload_image(child_client)

    update_access(demo.child, status=MemberStatus.REMOVED)

    assert get_media(child_client, key).status_code == 404


def test_deleted_familys_images_cannot_be_read(demo, parent_client):
    key = upload_image(parent_client)

    update_family(demo.family, deletion_requested_at=timezone.now())

    assert get_media(parent_client, key).status_code == 404


def test_another_familys_image_answers_like_a_missing_one(parent_client):
    key = upload_image(parent_client)
    post_note(parent_client, [key], is_family_visible=True)
    outsider = FamilyClient(create_family(with_records=False).parent)

    hidden, missing = get_media(outsider, key), get_media(outsider, uuid4())

    assert (hidden.status_code, hidden.content) == (404, missing.content)


def test_reading_requires_a_token(parent_client, client):
    assert client.get(f"/api/v1/media/{upload_image(parent_client)}").status_code == 401


def test_record_cannot_name_an_image_that_its_writer_cannot_read(parent_client, child_client):
    response = post_note(parent_client, [upload_image(child_client)])

    assert "attachment_keys" in response.json()["fields"]


def test_record_cannot_name_a_key_before_its_upload(parent_client):
    assert "attachment_keys" in post_note(parent_client, [uuid4()]).json()["fields"]


def test_record_cannot_name_the_writers_upload_to_another_family(demo, parent_client):
    other_demo = create_family(with_records=False)
    update_access(other_demo.adult, user=demo.parent.user)

    response = post_note(parent_client, [upload_image(FamilyClient(other_demo.adult))])

    assert "attachment_keys" in response.json()["fields"]


def test_record_can_name_an_image_that_its_writer_can_read(parent_client, child_client):
    key = upload_image(child_client)
    complete_photo_task(parent_client, child_client, key)

    assert post_note(parent_client, [key]).status_code == 201


@pytest.mark.parametrize("column", get_media_columns(), ids=lambda column: column.name)
def test_media_column_is_looked_up_through_an_index(column):
    with connection.cursor() as cursor:
        # The planner would rightly scan a table this small.
        cursor.execute("SET LOCAL enable_seqscan = off")

    plan = column.get_referring_records(uuid4()).explain()

    assert f"Index Cond: ({column.name}" in plan
