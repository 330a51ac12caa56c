from uuid import uuid4

from porchlight.exports.models import Export
from tests.exports.support import build_calendar, build_event, post_calendar
from tests.permissions.table import ADULTS, EVERYONE, build_read_row, build_write_row

CALENDAR = build_calendar(build_event("DTSTART:20270301T100000Z"))

ROWS = [
    build_read_row("exports", "the parent's export", {"parent"}, lambda demo: Export.objects.get()),
    build_write_row(
        "exports", "create", EVERYONE, lambda demo, client: client.post("exports", {"id": uuid4()})
    ),
    build_write_row(
        "events", "import a file", ADULTS, lambda demo, client: post_calendar(client, CALENDAR)
    ),
]
