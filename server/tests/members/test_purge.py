"""The purge tests read every table, so a new model takes part without being named here."""

from pathlib import Path

import pytest
from django.apps import apps
from django.core import mail

from porchlight.accounts.models import User
from porchlight.families.models import Family, Member
from porchlight.lists.models import List
from porchlight.media.models import StoredImage
from porchlight.members import tasks
from tests.media.support import upload_image
from tests.members.support import CONFIRMATION, delete_account, post_family
from tests.support.clients import FamilyClient, UserClient
from tests.support.families import create_family, create_user

# The columns that may name a purged member, because their records belong to the whole family.
# Any other column that does is personal data that its collection's purge_member must erase.
SHARED_COLUMNS = {
    "families.Member.id",
    "sync.Change.object_id",
    "members.Invite.created_by_id",
    "members.Invite.member_id",
    "members.Invite.used_by_member_id",
    "lists.List.created_by_id",
    "lists.List.shared_with_ids",
    "lists.ListItem.checked_by_id",
    "events.Event.assignee_ids",
    "events.Event.created_by_id",
    "notes.Note.author_id",
    "notes.Note.visible_to_ids",
    "chat.Thread.member_ids",
    "health.DoseLog.marked_by_id",
    "tasks.Task.assignee_id",
    "tasks.Task.created_by_id",
    "tasks.Task.subject_id",
    "rewards.PointTransaction.member_id",
    "rewards.Redemption.decided_by_id",
    "rewards.Redemption.member_id",
    "safety.LocationRequest.requester_id",
    "safety.SafetyAlert.answered_by_id",
}


@pytest.fixture
def run_purge(django_capture_on_commit_callbacks):
    def run_task():
        with django_capture_on_commit_callbacks(execute=True):
            tasks.purge_deleted_data()

    return run_task


def find_columns_containing(*values):
    """Return app.Model.column for each column of any table whose text holds one of values."""
    return {
        f"{model._meta.label}.{column}"
        for model in apps.get_models(include_auto_created=True)
        for row in model._base_manager.values()
        for column, content in row.items()
        if any(str(value) in str(content) for value in values)
    }


def list_stored_files(settings):
    return {path for path in Path(settings.MEDIA_ROOT).rglob("*") if path.is_file()}


def request_deletion(demo, name):
    """Delete the member's account in the way that their role allows."""
    owner_client = FamilyClient(demo.parent)
    if name == "child":
        response = owner_client.post(f"members/{demo.child.id}/delete-account", CONFIRMATION)
    else:
        if name == "parent":
            owner_client.post("transfer", {"member_id": demo.co_parent.id})
        response = delete_account(FamilyClient(getattr(demo, name)))
    assert response.status_code < 300


@pytest.mark.parametrize(
    "name", ["parent", "co_parent", "adult", "child", "service_worker", "observer"]
)
def test_purged_account_leaves_only_shared_records(filled_demo, run_purge, name):
    member = getattr(filled_demo, name)
    user = member.user
    request_deletion(filled_demo, name)

    run_purge()

    assert find_columns_containing(user.id, user.username, user.auth_subject) == set()
    assert find_columns_containing(member.id) - SHARED_COLUMNS == set()


def test_purged_account_leaves_no_file(filled_demo, run_purge, settings):
    upload_image(FamilyClient(filled_demo.co_parent))
    images = StoredImage.objects.filter(uploader=filled_demo.co_parent)
    keys = tuple(str(key) for key in images.values_list("id", flat=True))
    request_deletion(filled_demo, "co_parent")

    run_purge()

    assert [path for path in list_stored_files(settings) if path.name.startswith(keys)] == []
    assert find_columns_containing(*keys) == set()


def test_purged_family_leaves_no_row_or_file(filled_demo, run_purge, settings):
    client = FamilyClient(filled_demo.parent)
    upload_image(client)
    member_ids = [member.id for member in filled_demo.get_members().values()]
    client.post("delete", CONFIRMATION)

    run_purge()

    identifiers = [filled_demo.family.id, "Maple House", filled_demo.child.user_id, *member_ids]
    assert find_columns_containing(*identifiers) == set()
    assert list_stored_files(settings) == set()


def test_purged_family_leaves_no_export_file(
    parent_client, run_purge, settings, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        parent_client.create_record("exports")
    assert list_stored_files(settings)
    parent_client.post("delete", CONFIRMATION)

    run_purge()

    assert list_stored_files(settings) == set()


def test_purge_keeps_other_families_and_adults_accounts(demo, parent_client, run_purge):
    other_client = FamilyClient(create_family().parent)
    expected_records = other_client.get("sync").json()["records"]
    parent_client.post("delete", CONFIRMATION)

    run_purge()

    assert other_client.get("sync").json()["records"] == expected_records
    assert User.objects.get(id=demo.adult.user_id).is_active


def test_shared_list_stays_under_former_member(demo, parent_client, run_purge):
    list_id = FamilyClient(demo.adult).create_record("lists", title="Tools", kind="shopping")
    parent_client.pull_changes()
    request_deletion(demo, "adult")

    run_purge()

    author_id = str(List.objects.get(id=list_id).created_by_id)
    assert parent_client.pull_records("members")[author_id]["display_name"] == "Former member"


def test_former_member_is_named_in_the_owners_language(demo, run_purge):
    User.objects.filter(id=demo.parent.user_id).update(locale="de")
    request_deletion(demo, "adult")

    run_purge()

    assert Member.objects.get(id=demo.adult.id).display_name == "Ehemaliges Mitglied"


def test_purge_reaches_a_family_that_the_user_left_earlier(demo, run_purge):
    client = FamilyClient(demo.adult)
    client.post("leave")
    delete_account(client)

    run_purge()

    assert Member.objects.get(id=demo.adult.id).display_name == "Former member"


def test_owner_and_their_family_are_purged_in_one_run(run_purge):
    client = UserClient(create_user())
    post_family(client)
    delete_account(client)

    run_purge()

    assert (User.objects.count(), Family.objects.count()) == (0, 0)


def test_confirmation_is_sent_once_in_the_users_language(demo, run_purge):
    User.objects.filter(id=demo.adult.user_id).update(locale="es")
    request_deletion(demo, "adult")

    run_purge()
    run_purge()

    assert [(message.to, message.subject) for message in mail.outbox] == [
        ([demo.adult.user.email], "Se ha eliminado una cuenta de Porchlight")
    ]


def test_childs_confirmation_goes_to_the_parent_who_asked(demo, run_purge):
    FamilyClient(demo.co_parent).post(f"members/{demo.child.id}/delete-account", CONFIRMATION)

    run_purge()

    assert [message.to for message in mail.outbox] == [[demo.co_parent.user.email]]


def test_familys_confirmation_goes_to_the_owner(demo, parent_client, run_purge):
    parent_client.post("delete", CONFIRMATION)

    run_purge()

    assert [message.to for message in mail.outbox] == [[demo.parent.user.email]]


def test_failed_family_purge_does_not_hold_up_accounts(demo, parent_client, run_purge, monkeypatch):
    def raise_storage_error(family):
        raise OSError("storage is unavailable")

    monkeypatch.setattr(tasks, "purge_family", raise_storage_error)
    request_deletion(demo, "adult")
    parent_client.post("delete", CONFIRMATION)

    run_purge()

    assert Family.objects.filter(id=demo.family.id).exists()
    assert not User.objects.filter(id=demo.adult.user_id).exists()
