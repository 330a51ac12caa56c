from uuid import uuid4

from dev.demo.chat import get_permission, get_thread
from tests.permissions.table import HOUSEHOLD, PARENTS, build_read_row, build_write_row


def get_guitar_thread(demo):
    return get_thread(demo, demo.child, demo.adult)


def get_childs_family_message(demo):
    return get_thread(demo).messages.filter(sender=demo.child).earliest("sequence")


def get_childs_direct_message(demo):
    thread = get_thread(demo, demo.parent, demo.child)
    return thread.messages.filter(sender=demo.child).earliest("sequence")


def get_childs_permission(demo):
    return get_permission(demo.child, demo.service_worker)


def send_message(find_thread):
    return lambda demo, client: client.post(
        "messages", {"id": uuid4(), "thread_id": find_thread(demo).id, "text": "Hello"}
    )


def delete_message(find_message):
    return lambda demo, client: client.delete(f"messages/{find_message(demo).id}")


def mark_read(demo, client):
    return client.post("messages/read", {"thread_id": get_thread(demo).id, "sequence": 1})


def allow_pair(demo, client):
    route = f"direct-message-permissions/{get_childs_permission(demo).id}"
    return client.patch(route, {"is_allowed": True})


ROWS = [
    build_read_row("threads", "the family thread", HOUSEHOLD, get_thread),
    build_read_row("threads", "a direct thread", {"child", "adult"}, get_guitar_thread),
    build_read_row("messages", "a family message", HOUSEHOLD, get_childs_family_message),
    build_read_row("messages", "a direct message", {"parent", "child"}, get_childs_direct_message),
    build_write_row("messages", "send to the family", HOUSEHOLD, send_message(get_thread)),
    build_write_row(
        "messages", "send to a direct thread", {"child", "adult"}, send_message(get_guitar_thread)
    ),
    build_write_row("messages", "mark the family thread read", HOUSEHOLD, mark_read),
    build_write_row(
        "messages",
        "delete a child's family message",
        PARENTS | {"child"},
        delete_message(get_childs_family_message),
    ),
    build_write_row(
        "messages",
        "delete a child's direct message",
        {"child"},
        delete_message(get_childs_direct_message),
    ),
    build_read_row("direct-message-permissions", "a pair", PARENTS, get_childs_permission),
    build_write_row("direct-message-permissions", "allow a pair", PARENTS, allow_pair),
]
