from uuid import uuid4

from dev.demo.chat import get_permission
from porchlight.accounts.tokens import get_live_sessions
from porchlight.chat.services import append_message
from porchlight.sync.socket_server import SocketIdentity
from porchlight.sync.writes import lock_family


def post_message(client, thread, text="Hello", **fields):
    return client.post("messages", {"id": uuid4(), "thread_id": thread.id, "text": text, **fields})


def send_message(client, thread, text="Hello", **fields):
    """Send a message, assert success, and return its id."""
    return client.create_record("messages", thread_id=thread.id, text=text, **fields)


def add_messages(thread, sender, count):
    with lock_family(thread.family_id) as write:
        thread.refresh_from_db()
        for _ in range(count):
            append_message(thread, write=write, sender=sender, text="Hello")


def mark_read(client, thread, sequence):
    return client.post("messages/read", {"thread_id": thread.id, "sequence": sequence})


def set_permission(parent_client, first, second, *, is_allowed):
    route = f"direct-message-permissions/{get_permission(first, second).id}"
    response = parent_client.patch(route, {"is_allowed": is_allowed})
    assert response.status_code == 200, response.content


def pull_sequences(client):
    return sorted(message["sequence"] for message in client.pull_records("messages").values())


def get_identity(client):
    session = get_live_sessions().get(user=client.member.user)
    return SocketIdentity(session.user_id, session.token_family)
