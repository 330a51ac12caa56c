from uuid import uuid4

from porchlight.tasks.models import Task
from tests.permissions.table import ADULTS, PARENTS, build_read_row, build_write_row


def find_task(title):
    return lambda demo: Task.objects.get(title=title)


def get_route(title):
    return f"tasks/{Task.objects.get(title=title).id}"


def post_task(**fields):
    return lambda demo, client: client.post("tasks", {"id": uuid4(), "title": "Dust", **fields})


def post_action(title, action, **body):
    return lambda demo, client: client.post(f"{get_route(title)}/{action}", body)


def patch_task(title, /, **fields):
    return lambda demo, client: client.patch(get_route(title), fields)


ROWS = [
    build_read_row("tasks", "a child's task", ADULTS | {"child"}, find_task("Walk Bruno")),
    build_read_row("tasks", "a sibling's task", ADULTS, find_task("Take out recycling")),
    build_read_row(
        "tasks",
        "a service worker's task",
        ADULTS | {"service_worker"},
        find_task("Change bed linen"),
    ),
    build_write_row("tasks", "create", ADULTS, post_task()),
    build_write_row("tasks", "create with points", PARENTS, post_task(points=5)),
    build_write_row("tasks", "set points", PARENTS, patch_task("Walk Bruno", points=1000)),
    build_write_row(
        "tasks", "rename a parent's task", PARENTS, patch_task("Fix the garden gate", title="Rest")
    ),
    build_write_row(
        "tasks", "delete", PARENTS, lambda demo, client: client.delete(get_route("Walk Bruno"))
    ),
    build_write_row(
        "tasks", "complete a child's", PARENTS | {"child"}, post_action("Walk Bruno", "complete")
    ),
    build_write_row(
        "tasks", "complete a sibling's", PARENTS, post_action("Take out recycling", "complete")
    ),
    build_write_row(
        "tasks", "complete an adult's", ADULTS, post_action("Fix the garden gate", "complete")
    ),
    build_write_row(
        "tasks",
        "complete a service worker's",
        PARENTS | {"service_worker"},
        post_action("Change bed linen", "complete"),
    ),
    build_write_row(
        "tasks", "reopen a child's", PARENTS | {"child"}, post_action("Fold the laundry", "reopen")
    ),
    build_write_row("tasks", "approve", PARENTS, post_action("Tidy your room", "approve")),
    build_write_row(
        "tasks", "send back", PARENTS, post_action("Tidy your room", "send-back", reason="Again")
    ),
]
