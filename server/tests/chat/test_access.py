import pytest

from dev.demo.chat import get_thread
from porchlight.chat.models import DirectMessagePermission, Thread
from porchlight.families.models import MemberStatus, Role
from tests.chat.support import (
    add_messages,
    post_message,
    pull_sequences,
    send_message,
    set_permission,
)
from tests.media.support import get_media, upload_image
from tests.support.clients import FamilyClient
from tests.support.families import update_access


@pytest.fixture
def withdrawn_thread(demo, parent_client, child_client):
    """A thread of the child and the adult, with one message, that a parent no longer allows."""
    set_permission(parent_client, demo.child, demo.adult, is_allowed=True)
    thread = get_thread(demo, demo.child, demo.adult)
    send_message(child_client, thread)
    set_permission(parent_client, demo.child, demo.adult, is_allowed=False)
    return thread


def pull_partner_ids(client):
    threads = client.pull_records("threads").values()
    member_ids = {member_id for thread in threads for member_id in thread["member_ids"]}
    return member_ids - {str(client.member.id)}


def test_family_has_one_family_thread(demo):
    assert Thread.objects.filter(family=demo.family, is_family=True).count() == 1


def test_child_starts_with_direct_threads_to_the_parents_only(demo, child_client):
    assert pull_partner_ids(child_client) == {str(demo.parent.id), str(demo.co_parent.id)}


def test_allowing_a_member_adds_their_direct_thread(demo, parent_client, child_client):
    child_client.pull_changes()

    set_permission(parent_client, demo.child, demo.adult, is_allowed=True)

    assert str(demo.adult.id) in pull_partner_ids(child_client)


@pytest.mark.parametrize("sender_name", ["child", "adult"])
def test_withdrawn_permission_stops_both_directions(demo, withdrawn_thread, sender_name):
    response = post_message(FamilyClient(getattr(demo, sender_name)), withdrawn_thread)

    assert (response.status_code, response.json()["code"]) == (403, "direct_message_not_allowed")


def test_withdrawn_permission_keeps_the_history_readable(withdrawn_thread, child_client):
    assert pull_sequences(child_client) == [1]


def test_turning_chat_off_empties_the_childs_phone(demo, parent_client, child_client):
    send_message(parent_client, get_thread(demo))
    send_message(parent_client, get_thread(demo, demo.parent, demo.child))
    child_client.pull_changes()

    update_access(demo.child, chat_enabled=False)

    child_client.pull_changes()
    assert not any(child_client.cache[name] for name in ("threads", "thread-members", "messages"))


def test_child_without_chat_cannot_send(demo, child_client):
    update_access(demo.child, chat_enabled=False)

    assert "thread_id" in post_message(child_client, get_thread(demo)).json()["fields"]


@pytest.mark.parametrize(
    "change", [{"chat_enabled": False}, {"status": MemberStatus.REMOVED}, {"role": Role.OBSERVER}]
)
def test_member_who_lost_chat_cannot_be_messaged(demo, parent_client, change):
    update_access(demo.child, **change)

    response = post_message(parent_client, get_thread(demo, demo.parent, demo.child))

    assert response.status_code == 403


def test_child_regains_the_history_with_chat(demo, child_client):
    update_access(demo.child, chat_enabled=False)
    add_messages(get_thread(demo), demo.parent, 2)

    update_access(demo.child, chat_enabled=True)

    assert pull_sequences(child_client) == [1, 2]


def test_service_worker_reads_the_family_thread_from_the_time_of_access(demo):
    client = FamilyClient(demo.service_worker)
    add_messages(get_thread(demo), demo.parent, 2)
    update_access(demo.service_worker, chat_enabled=True)

    add_messages(get_thread(demo), demo.parent, 1)

    assert pull_sequences(client) == [3]
    assert [message["sequence"] for message in client.get("messages").json()["results"]] == [3]


def test_promoting_to_parent_removes_the_need_for_permission(demo, child_client):
    update_access(demo.adult, role=Role.CO_PARENT)

    assert post_message(child_client, get_thread(demo, demo.child, demo.adult)).status_code == 201


def test_demoted_parent_needs_permission(demo, child_client):
    update_access(demo.co_parent, role=Role.ADULT)

    response = post_message(child_client, get_thread(demo, demo.child, demo.co_parent))

    assert response.status_code == 403


def test_removing_a_member_deletes_their_permissions(demo):
    update_access(demo.adult, status=MemberStatus.REMOVED)

    assert not DirectMessagePermission.objects.filter(member_ids__contains=[demo.adult.id])


def test_direct_thread_is_unreadable_to_another_parent(demo, parent_client, child_client):
    thread = get_thread(demo, demo.co_parent, demo.child)
    parent_client.pull_changes()

    message_id = send_message(child_client, thread)

    assert parent_client.pull_changes()["records"] == {}
    assert parent_client.get(f"threads/{thread.id}").status_code == 404
    assert parent_client.get(f"messages/{message_id}").status_code == 404
    assert parent_client.get("messages", {"thread_id": thread.id}).json()["results"] == []


@pytest.mark.parametrize(("reader_name", "expected_status"), [("co_parent", 200), ("parent", 404)])
def test_image_in_a_direct_thread_is_readable_only_within_it(
    demo, child_client, reader_name, expected_status
):
    image_key = upload_image(child_client)
    send_message(child_client, get_thread(demo, demo.co_parent, demo.child), image_key=image_key)

    response = get_media(FamilyClient(getattr(demo, reader_name)), image_key)

    assert response.status_code == expected_status
