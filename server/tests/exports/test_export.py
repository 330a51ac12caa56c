import io
import json
from datetime import timedelta
from uuid import uuid4
from zipfile import ZipFile

import pytest
from django.core.files.storage import default_storage
from django.utils import timezone
from kombu.exceptions import OperationalError

from porchlight.exports import jobs, services, tasks
from porchlight.exports.models import STORAGE_DIRECTORY, Export
from porchlight.lists.models import ListItem
from porchlight.sync.registry import get_collections
from porchlight.sync.writes import lock_family
from tests.media.support import upload_image
from tests.support.clients import FamilyClient
from tests.support.families import LOGIN_NAMES, update_access


@pytest.fixture
def create_export(django_capture_on_commit_callbacks):
    def create(client):
        with django_capture_on_commit_callbacks(execute=True):
            return client.create_record("exports")

    return create


def download_archive(client, export_id):
    response = client.get(f"exports/{export_id}/download")
    assert response.status_code == 200, response.content
    return ZipFile(io.BytesIO(b"".join(response.streaming_content)))


def read_record_ids(archive, collection_name):
    name = f"data/{collection_name}.json"
    records = json.loads(archive.read(name)) if name in archive.namelist() else []
    return {record["id"] for record in records}


def list_files():
    return default_storage.listdir(STORAGE_DIRECTORY)[1]


def get_status(client, export_id):
    return client.pull_records("exports")[export_id]["status"]


@pytest.mark.parametrize("login_name", LOGIN_NAMES)
def test_archive_holds_exactly_the_visible_records(filled_demo, create_export, login_name):
    client = FamilyClient(getattr(filled_demo, login_name))

    archive = download_archive(client, create_export(client))

    for name, collection in get_collections().items():
        if collection.model is not Export:
            expected_ids = {str(record.id) for record in collection.get_visible(client.member)}
            assert read_record_ids(archive, name) == expected_ids, name


def test_archive_includes_history_outside_the_working_set(parent_client, create_export):
    list_id = parent_client.create_record("lists", title="Groceries", kind="shopping")
    item_id = parent_client.create_record("list-items", list_id=list_id, name="Milk")
    ListItem.objects.update(checked=True, checked_at=timezone.now() - timedelta(days=400))

    archive = download_archive(parent_client, create_export(parent_client))

    assert read_record_ids(archive, "list-items") == {item_id}


def test_calendar_omits_hidden_events(parent_client, child_client, create_export):
    span = {"all_day": True, "start_date": "2027-05-14", "end_date": "2027-05-14"}
    parent_client.create_record("events", title="Picnic", **span)
    parent_client.create_record("events", title="Therapy", category="health", **span)

    calendar = download_archive(child_client, create_export(child_client)).read("calendar.ics")

    assert (b"Picnic" in calendar, b"Therapy" in calendar) == (True, False)


def test_archive_holds_only_the_images_of_visible_records(parent_client, demo, create_export):
    key = upload_image(parent_client)
    parent_client.create_record("notes", title="Gift ideas", attachment_keys=[key])
    co_parent_client = FamilyClient(demo.co_parent)

    own_archive = download_archive(parent_client, create_export(parent_client))
    other_archive = download_archive(co_parent_client, create_export(co_parent_client))

    assert own_archive.read(f"images/{key}.jpg").startswith(b"\xff\xd8")
    assert f"images/{key}.jpg" not in other_archive.namelist()


def test_only_its_member_downloads_an_export(parent_client, child_client, create_export):
    export_id = create_export(child_client)

    assert parent_client.get(f"exports/{export_id}/download").status_code == 404


def test_new_export_replaces_the_earlier_file(parent_client, create_export):
    create_export(parent_client)

    export_id = create_export(parent_client)

    assert list_files() == [Export.objects.get(id=export_id).file_name]


def test_download_ends_after_a_day(parent_client, create_export, time_machine):
    export_id = create_export(parent_client)

    time_machine.shift(timedelta(hours=25))

    assert parent_client.get(f"exports/{export_id}/download").status_code == 404


def test_job_deletes_only_expired_files(parent_client, child_client, create_export, time_machine):
    old_id = create_export(parent_client)
    time_machine.shift(timedelta(hours=25))
    new_id = create_export(child_client)

    tasks.delete_expired_exports()

    assert get_status(parent_client, old_id) == "expired"
    assert list_files() == [Export.objects.get(id=new_id).file_name]


def test_access_change_deletes_the_file(
    demo, child_client, create_export, django_capture_on_commit_callbacks
):
    export_id = create_export(child_client)

    with django_capture_on_commit_callbacks(execute=True):
        update_access(demo.child, chat_enabled=False)

    assert (get_status(child_client, export_id), list_files()) == ("expired", [])


def test_access_change_during_the_build_discards_the_file(
    demo, child_client, create_export, monkeypatch
):
    monkeypatch.setattr(
        jobs, "write_archive", lambda member, output: update_access(member, chat_enabled=False)
    )

    export_id = create_export(child_client)

    assert (get_status(child_client, export_id), list_files()) == ("expired", [])


def test_purge_deletes_the_export(
    demo, child_client, create_export, django_capture_on_commit_callbacks
):
    create_export(child_client)

    with django_capture_on_commit_callbacks(execute=True), lock_family(demo.family.id) as write:
        get_collections()["exports"].purge_member(write, demo.child)

    assert (Export.objects.count(), list_files()) == (0, [])


def test_job_deletes_the_files_of_a_purged_family(demo, parent_client, create_export):
    create_export(parent_client)
    demo.family.delete()

    tasks.delete_expired_exports()

    assert list_files() == []


def test_export_fails_visibly_without_a_broker(parent_client, create_export, monkeypatch):
    def refuse_task(export_id):
        raise OperationalError("Connection refused")

    monkeypatch.setattr(services.build_export, "delay", refuse_task)

    assert get_status(parent_client, create_export(parent_client)) == "failed"


def test_export_that_no_worker_takes_fails_after_an_hour(parent_client, time_machine):
    export_id = parent_client.post("exports", {"id": uuid4()}).json()["id"]
    time_machine.shift(timedelta(minutes=61))

    tasks.delete_expired_exports()

    assert get_status(parent_client, export_id) == "failed"
