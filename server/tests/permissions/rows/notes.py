from uuid import uuid4

from porchlight.notes.models import Note
from tests.permissions.table import ADULTS, HOUSEHOLD, build_read_row, build_write_row


def find_note(title):
    return lambda demo: Note.objects.get(title=title)


def get_co_parents_note_route():
    return f"notes/{Note.objects.get(title='Summer trip ideas').id}"


ROWS = [
    build_read_row("notes", "a family note", HOUSEHOLD, find_note("Summer trip ideas")),
    build_read_row("notes", "a note for the adults", ADULTS, find_note("Lena’s surprise party")),
    build_read_row(
        "notes", "a parent's private note", {"parent"}, find_note("Gift ideas for Jonas")
    ),
    build_read_row("notes", "an adult's private note", {"adult"}, find_note("Song drafts")),
    build_write_row(
        "notes",
        "create",
        ADULTS,
        lambda demo, client: client.post("notes", {"id": uuid4(), "title": "Plans"}),
    ),
    build_write_row(
        "notes",
        "edit the co-parent's note",
        {"co_parent"},
        lambda demo, client: client.patch(get_co_parents_note_route(), {"body": "The coast"}),
    ),
    build_write_row(
        "notes",
        "delete the co-parent's note",
        {"co_parent"},
        lambda demo, client: client.delete(get_co_parents_note_route()),
    ),
]
