from uuid import uuid4

from porchlight.events.models import Event
from tests.permissions.table import (
    ADULTS,
    EVERYONE,
    PARENTS,
    build_read_row,
    build_write_row,
)

READERS = ADULTS | {"observer"}
ALL_DAY_FIELDS = {"all_day": True, "start_date": "2027-05-14", "end_date": "2027-05-14"}


def find_event(title):
    return lambda demo: Event.objects.get(title=title)


def create_event(demo, client):
    return client.post("events", {"id": uuid4(), "title": "Picnic", **ALL_DAY_FIELDS})


def rename_event(title):
    return lambda demo, client: client.patch(
        f"events/{Event.objects.get(title=title).id}", {"title": "Picnic"}
    )


def delete_event(title):
    return lambda demo, client: client.delete(f"events/{Event.objects.get(title=title).id}")


def post_occurrence_action(title, action):
    def send_request(demo, client):
        series = Event.objects.get(title=title)
        body = {"id": uuid4(), "title": "Picnic", **ALL_DAY_FIELDS}
        return client.post(
            f"events/{series.id}/{action}",
            {**body, "scope": "this", "occurrence_date": series.first_date},
        )

    return send_request


ROWS = [
    build_read_row(
        "events",
        "a whole-family event",
        EVERYONE - {"service_worker"},
        find_event("Pancake breakfast"),
    ),
    build_read_row("events", "a parent's event", READERS, find_event("Parents’ evening")),
    build_read_row("events", "a child's event", READERS | {"child"}, find_event("Piano lesson")),
    build_read_row(
        "events", "a service worker's event", READERS | {"service_worker"}, find_event("Swimming")
    ),
    build_read_row("events", "a child's health event", PARENTS | {"child"}, find_event("Eye test")),
    build_write_row("events", "create", ADULTS, create_event),
    build_write_row("events", "edit a parent's event", PARENTS, rename_event("Swimming")),
    build_write_row("events", "edit an adult's event", ADULTS, rename_event("Band practice")),
    build_write_row("events", "delete a parent's event", PARENTS, delete_event("Swimming")),
    build_write_row("events", "delete an adult's event", ADULTS, delete_event("Band practice")),
    build_write_row(
        "events",
        "edit one occurrence of a parent's event",
        PARENTS,
        post_occurrence_action("Swimming", "edit-occurrences"),
    ),
    build_write_row(
        "events",
        "delete one occurrence of a parent's event",
        PARENTS,
        post_occurrence_action("Swimming", "delete-occurrences"),
    ),
]
