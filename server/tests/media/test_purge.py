from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from porchlight.media.models import StoredImage
from porchlight.media.services import purge_family_media, purge_member_media
from porchlight.media.tasks import purge_unattached_images
from porchlight.sync.writes import lock_family
from tests.media.support import encode_image, post_file, upload_image
from tests.support.clients import FamilyClient
from tests.support.families import create_family

# Files are deleted after a commit.
pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def get_stored_keys(settings):
    """Returns the keys that have a row, a full file or a thumbnail."""

    def get_keys():
        file_keys = {path.name[:36] for path in settings.MEDIA_ROOT.rglob("*.jpg")}
        return file_keys | {str(image.id) for image in StoredImage.objects.all()}

    return get_keys


def run_job(day):
    with time_machine.travel(timezone.now() + timedelta(days=day)):
        purge_unattached_images()


def add_task_proof(parent_client, child_client):
    key = upload_image(child_client)
    task_id = parent_client.create_record(
        "tasks", title="Tidy up", assignee_id=child_client.member.id, requires_photo=True
    )
    child_client.post(f"tasks/{task_id}/complete", {"photo_key": key})
    return task_id, key


def test_job_purges_only_unattached_images(parent_client, child_client, get_stored_keys):
    upload_image(parent_client)
    note_key = upload_image(parent_client)
    parent_client.create_record("notes", title="Trip", attachment_keys=[note_key])
    _, task_key = add_task_proof(parent_client, child_client)

    run_job(day=8)

    assert get_stored_keys() == {note_key, task_key}


def test_job_keeps_a_recent_unattached_image(parent_client, get_stored_keys):
    key = upload_image(parent_client)

    run_job(day=6)

    assert get_stored_keys() == {key}


def test_job_purges_a_deleted_records_image(parent_client, child_client, get_stored_keys):
    task_id, _ = add_task_proof(parent_client, child_client)
    parent_client.delete(f"tasks/{task_id}")

    run_job(day=8)

    assert get_stored_keys() == set()


def test_repeated_upload_restarts_the_retention_period(parent_client, get_stored_keys):
    key = upload_image(parent_client)
    StoredImage.objects.update(created_at=timezone.now() - timedelta(days=8))
    post_file(parent_client, encode_image(), key)

    run_job(day=0)

    assert get_stored_keys() == {key}


def test_family_purge_leaves_other_families_images(demo, parent_client, get_stored_keys):
    upload_image(parent_client)
    other_key = upload_image(FamilyClient(create_family(with_records=False).parent))

    purge_family_media(demo.family.id)

    assert get_stored_keys() == {other_key}


def test_member_purge_deletes_only_their_uploads(
    demo, parent_client, child_client, get_stored_keys
):
    add_task_proof(parent_client, child_client)
    parent_key = upload_image(parent_client)

    with lock_family(demo.family.id) as write:
        purge_member_media(write, demo.child)

    assert get_stored_keys() == {parent_key}


def test_member_purge_removes_their_keys_from_other_phones(demo, parent_client, child_client):
    task_id, child_key = add_task_proof(parent_client, child_client)
    parent_key = upload_image(parent_client)
    note_id = parent_client.create_record(
        "notes", title="A", attachment_keys=[child_key, parent_key]
    )
    parent_client.pull_changes()

    with lock_family(demo.family.id) as write:
        purge_member_media(write, demo.child)

    assert parent_client.pull_records("tasks")[task_id]["photo_key"] is None
    assert parent_client.pull_records("notes")[note_id]["attachment_keys"] == [parent_key]
