from unittest.mock import Mock

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from dev.demo.chat import get_thread
from porchlight.chat import collections, services
from porchlight.chat.models import Message, ThreadMember
from porchlight.sync.writes import lock_family
from tests.chat.support import add_messages, mark_read, post_message, pull_sequences, send_message
from tests.media.support import upload_image
from tests.support.clients import FamilyClient
from tests.support.threads import run_concurrently


def get_read_sequence(thread, member):
    return ThreadMember.objects.get(thread=thread, member=member).read_sequence


def test_messages_are_numbered_in_order_of_arrival(demo, parent_client, child_client):
    first_id = send_message(parent_client, get_thread(demo))
    second_id = send_message(child_client, get_thread(demo))

    messages = parent_client.pull_records("messages")

    assert [messages[first_id]["sequence"], messages[second_id]["sequence"]] == [1, 2]


@pytest.mark.django_db(transaction=True)
def test_simultaneous_first_messages_share_one_direct_thread(demo, parent_client, child_client):
    thread = get_thread(demo, demo.parent, demo.child)

    run_concurrently(
        lambda: send_message(parent_client, thread), lambda: send_message(child_client, thread)
    )

    assert sorted(thread.messages.values_list("sequence", flat=True)) == [1, 2]


def test_sender_cannot_be_chosen_by_the_client(demo, child_client):
    message_id = send_message(child_client, get_thread(demo), sender_id=demo.parent.id)

    assert Message.objects.get(id=message_id).sender == demo.child


@pytest.mark.parametrize("text", ["", "  \n ", "x" * 4001])
def test_blank_or_long_text_is_a_field_error(demo, parent_client, text):
    response = post_message(parent_client, get_thread(demo), text)

    assert "text" in response.json()["fields"]


def test_image_needs_no_text(demo, parent_client):
    image_key = upload_image(parent_client)

    message_id = send_message(parent_client, get_thread(demo), "", image_key=image_key)

    assert parent_client.pull_records("messages")[message_id]["image_key"] == image_key


def test_message_is_pushed_to_the_members_of_its_thread(demo, parent_client, monkeypatch):
    send_push = Mock()
    monkeypatch.setattr(services, "send_push", send_push)
    thread = get_thread(demo, demo.parent, demo.child)

    send_message(parent_client, thread)

    arguments = send_push.call_args.kwargs
    assert (arguments["record"], arguments["actor"]) == (thread, demo.parent)
    assert set(arguments["recipients"]) == {demo.parent, demo.child}


def test_deleted_message_leaves_other_phones(demo, parent_client, child_client):
    message_id = send_message(child_client, get_thread(demo))
    parent_client.pull_changes()

    child_client.delete(f"messages/{message_id}")

    assert parent_client.pull_records("messages") == {}


def test_sequence_of_a_deleted_message_is_not_reused(demo, parent_client):
    parent_client.delete(f"messages/{send_message(parent_client, get_thread(demo))}")

    send_message(parent_client, get_thread(demo))

    assert pull_sequences(parent_client) == [2]


def test_read_position_reaches_the_sender(demo, parent_client, child_client):
    send_message(parent_client, get_thread(demo))
    parent_client.pull_changes()

    row_id = mark_read(child_client, get_thread(demo), 1).json()["id"]

    assert parent_client.pull_records("thread-members")[row_id]["read_sequence"] == 1


def test_read_position_never_moves_back(demo, child_client):
    thread = get_thread(demo)
    add_messages(thread, demo.parent, 3)
    mark_read(child_client, thread, 3)

    mark_read(child_client, thread, 1)

    assert get_read_sequence(thread, demo.child) == 3


def test_read_position_stops_at_the_last_message(demo, child_client):
    thread = get_thread(demo)
    add_messages(thread, demo.parent, 3)

    mark_read(child_client, thread, 99)

    assert get_read_sequence(thread, demo.child) == 3


def test_reading_a_hidden_thread_answers_404(demo, parent_client):
    response = mark_read(parent_client, get_thread(demo, demo.co_parent, demo.child), 1)

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("read_sequence", "expected_first_sequence"), [(130, 81), (100, 81), (60, 61), (0, 31)]
)
def test_snapshot_holds_the_last_50_messages_and_up_to_100_unread(
    demo, child_client, read_sequence, expected_first_sequence
):
    add_messages(get_thread(demo), demo.parent, 130)
    mark_read(child_client, get_thread(demo), read_sequence)

    assert pull_sequences(child_client) == list(range(expected_first_sequence, 131))


def test_working_set_takes_two_queries_for_any_number_of_threads(demo):
    for partner in (demo.co_parent, demo.adult, demo.child):
        add_messages(get_thread(demo, demo.parent, partner), partner, 2)

    with CaptureQueriesContext(connection) as queries:
        messages = list(collections.MESSAGES.get_working_set(demo.parent))

    assert (len(messages), len(queries)) == (6, 2)


def test_history_is_paged_newest_first_before_a_sequence(demo, parent_client):
    add_messages(get_thread(demo), demo.child, 130)
    add_messages(get_thread(demo, demo.parent, demo.child), demo.child, 20)
    query = {"thread_id": get_thread(demo).id, "before_sequence": 111}

    page = parent_client.get("messages", query).json()

    assert [message["sequence"] for message in page["results"]] == list(range(110, 10, -1))


def test_purge_erases_only_that_members_messages(demo, parent_client):
    thread = get_thread(demo, demo.parent, demo.adult)
    kept_id = send_message(parent_client, thread)
    send_message(FamilyClient(demo.adult), thread)
    parent_client.pull_changes()

    with lock_family(demo.family.id) as write:
        collections.MESSAGES.purge_member(write, demo.adult)

    assert list(parent_client.pull_records("messages")) == [kept_id]
