from unittest.mock import Mock
from uuid import uuid4

import pytest

from dev.demo.chat import get_thread
from porchlight.accounts.tokens import revoke_all_tokens
from porchlight.chat import services
from porchlight.chat.models import Message
from porchlight.chat.socket_events import EVENT_HANDLERS, SocketThrottle, process_event
from porchlight.families.models import MemberStatus, Role
from porchlight.sync.broadcast import get_session_room
from tests.chat.support import add_messages, get_identity, send_message
from tests.support.clients import FamilyClient
from tests.support.families import LOGIN_NAMES, update_access


def emit_event(client, event, body, **envelope):
    payload = {"family_id": str(client.member.family_id), "body": body, **envelope}
    return process_event(event, get_identity(client), payload)


def build_message(thread, text="Hello"):
    return {"id": str(uuid4()), "thread_id": str(thread.id), "text": text}


@pytest.fixture
def clients(demo):
    return {name: FamilyClient(getattr(demo, name)) for name in LOGIN_NAMES}


def find_emit(publisher):
    (call,) = [call for call in publisher.emit.call_args_list if call.args[0] == "message:new"]
    return call


def get_recipient_names(publisher, clients):
    rooms = find_emit(publisher).kwargs["room"]
    return {
        name
        for name, client in clients.items()
        if get_session_room(get_identity(client).session_id) in rooms
    }


def test_send_is_acknowledged_with_the_message_id(demo, parent_client):
    body = build_message(get_thread(demo))

    acknowledgement = emit_event(parent_client, "message:send", body)

    assert acknowledgement == {"status": 201, "body": {"id": body["id"]}}


def test_resend_over_rest_with_the_same_key_stores_one_message(demo, parent_client):
    body, key = build_message(get_thread(demo)), str(uuid4())
    emit_event(parent_client, "message:send", body, idempotency_key=key)

    response = parent_client.post("messages", body, HTTP_IDEMPOTENCY_KEY=key)

    assert (response.status_code, Message.objects.count()) == (201, 1)


def test_forbidden_direct_message_is_refused_in_the_senders_language(demo, child_client):
    update_access(demo.co_parent, role=Role.ADULT)
    body = build_message(get_thread(demo, demo.child, demo.co_parent))

    acknowledgement = emit_event(child_client, "message:send", body, language="de")

    assert acknowledgement["status"] == 403
    assert acknowledgement["body"]["message"].startswith("Du kannst dieser Person")


def test_read_event_advances_the_read_position(demo, child_client):
    thread = get_thread(demo)
    add_messages(thread, demo.parent, 2)

    emit_event(child_client, "message:read", {"thread_id": str(thread.id), "sequence": 2})

    assert thread.thread_members.get(member=demo.child).read_sequence == 2


def test_join_reports_the_last_sequence(demo, child_client):
    add_messages(get_thread(demo), demo.parent, 2)

    acknowledgement = emit_event(child_client, "thread:join", {"thread_id": get_thread(demo).id})

    assert acknowledgement == {"status": 200, "body": {"last_sequence": 2}}


def test_joining_another_members_direct_thread_answers_404(demo, parent_client):
    thread = get_thread(demo, demo.co_parent, demo.child)

    assert emit_event(parent_client, "thread:join", {"thread_id": thread.id})["status"] == 404


def test_event_after_sign_out_answers_401(demo, parent_client):
    identity = get_identity(parent_client)
    revoke_all_tokens(demo.parent.user)
    payload = {"family_id": demo.family.id, "body": build_message(get_thread(demo))}

    assert process_event("message:send", identity, payload)["status"] == 401


def test_event_of_a_removed_member_ends_the_membership(demo, child_client):
    update_access(demo.child, status=MemberStatus.REMOVED)

    acknowledgement = emit_event(child_client, "message:send", build_message(get_thread(demo)))

    assert acknowledgement["body"]["code"] == "membership_ended"


@pytest.mark.parametrize("event", EVENT_HANDLERS)
@pytest.mark.parametrize("payload", [None, "text", 7, [], {}, b"\x00", {"family_id": [1]}])
def test_malformed_payload_answers_400(parent_client, event, payload):
    assert process_event(event, get_identity(parent_client), payload)["status"] == 400


@pytest.mark.parametrize("text", [b"binary", "\ud800", "\x00", {"nested": []}])
def test_malformed_text_answers_400(demo, parent_client, text):
    body = build_message(get_thread(demo), text)

    assert emit_event(parent_client, "message:send", body)["status"] == 400


def test_oversized_payload_answers_413(demo, parent_client):
    body = build_message(get_thread(demo), "x" * 64_001)

    assert emit_event(parent_client, "message:send", body)["status"] == 413


def test_unexpected_exception_answers_500(demo, parent_client, monkeypatch):
    monkeypatch.setattr(services, "send_message", Mock(side_effect=RuntimeError))

    acknowledgement = emit_event(parent_client, "message:send", build_message(get_thread(demo)))

    assert acknowledgement["status"] == 500


def test_events_past_the_rate_limit_answer_429(demo, parent_client, monkeypatch):
    monkeypatch.setattr(SocketThrottle, "THROTTLE_RATES", {"user": "2/min"})
    body = {"thread_id": get_thread(demo).id}

    statuses = [emit_event(parent_client, "thread:join", body)["status"] for _ in range(3)]

    assert statuses == [200, 200, 429]


@pytest.mark.parametrize(
    ("member_names", "expected_names"),
    [
        ([], {"parent", "co_parent", "adult", "child"}),
        (["co_parent", "child"], {"co_parent", "child"}),
    ],
)
def test_new_message_is_emitted_only_within_its_thread(
    demo, clients, publisher, django_capture_on_commit_callbacks, member_names, expected_names
):
    thread = get_thread(demo, *[getattr(demo, name) for name in member_names])

    with django_capture_on_commit_callbacks(execute=True):
        send_message(clients["child"], thread)

    assert get_recipient_names(publisher, clients) == expected_names


def test_emitted_message_equals_the_feeds_record(
    demo, parent_client, publisher, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        message_id = send_message(parent_client, get_thread(demo))

    emitted = find_emit(publisher).args[1]["message"]
    assert emitted == parent_client.pull_records("messages")[message_id]
