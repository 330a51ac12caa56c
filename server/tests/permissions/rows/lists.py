from uuid import uuid4

from porchlight.lists.models import List, ListItem
from tests.permissions.table import (
    ADULTS,
    EVERYONE,
    HOUSEHOLD,
    PARENTS,
    build_read_row,
    build_write_row,
)

CONTRIBUTORS = HOUSEHOLD | {"service_worker"}


def find_list(title):
    return lambda demo: List.objects.get(title=title)


def find_item(name):
    return lambda demo: ListItem.objects.get(name=name)


def get_groceries_route():
    return f"lists/{List.objects.get(title='Groceries').id}"


def get_milk_route():
    return f"list-items/{ListItem.objects.get(name='Milk').id}"


def create_list(demo, client):
    return client.post("lists", {"id": uuid4(), "title": "Hardware", "kind": "shopping"})


def add_item(demo, client):
    list_id = List.objects.get(title="Groceries").id
    return client.post("list-items", {"id": uuid4(), "list_id": list_id, "name": "Tea"})


ROWS = [
    build_read_row("lists", "a shared list", EVERYONE, find_list("Groceries")),
    build_read_row("lists", "a family-visible list", HOUSEHOLD, find_list("Saturday clean-up")),
    build_read_row("lists", "a restricted list", PARENTS, find_list("Birthday presents")),
    build_read_row("list-items", "a shared list's item", EVERYONE, find_item("Milk")),
    build_read_row("list-items", "a restricted list's item", PARENTS, find_item("Roller skates")),
    build_write_row("lists", "create", ADULTS, create_list),
    build_write_row(
        "lists",
        "rename a parent's list",
        PARENTS,
        lambda demo, client: client.patch(get_groceries_route(), {"title": "Food"}),
    ),
    build_write_row(
        "lists",
        "delete a parent's list",
        PARENTS,
        lambda demo, client: client.delete(get_groceries_route()),
    ),
    build_write_row(
        "lists",
        "clear checked",
        ADULTS,
        lambda demo, client: client.post(
            f"{get_groceries_route()}/clear-checked", {"item_ids": []}
        ),
    ),
    build_write_row("list-items", "add", CONTRIBUTORS, add_item),
    build_write_row(
        "list-items",
        "check",
        CONTRIBUTORS,
        lambda demo, client: client.post(f"{get_milk_route()}/check", {"device_id": uuid4()}),
    ),
    build_write_row(
        "list-items",
        "edit",
        ADULTS,
        lambda demo, client: client.patch(get_milk_route(), {"name": "Oat milk"}),
    ),
    build_write_row(
        "list-items", "delete", ADULTS, lambda demo, client: client.delete(get_milk_route())
    ),
]
