"""Reads a calendar file. A file that cannot be imported whole raises ApiError."""

import re
import time
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass, field
from datetime import date
from zoneinfo import ZoneInfo

from django.utils.translation import gettext as _
from icalendar import Calendar
from icalendar.timezone import tzp

from porchlight.core.errors import ApiError
from porchlight.exports.ics.entries import EntryReader, get_text, get_values
from porchlight.exports.ics.groups import EventGroup, build_group
from porchlight.exports.ics.report import Remark, RemarkReason
from porchlight.exports.ics.zones import ZoneResolver

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_EVENT_COUNT = 10_000
MAX_LINE_COUNT = 300_000
MAX_EXPANSION_SECONDS = 10
# Parsing is half of an import's time, and these frequent properties are never read.
UNUSED_PROPERTIES = ("ATTENDEE", "CREATED", "DTSTAMP", "LAST-MODIFIED", "ORGANIZER", "TRANSP")
LINE_FOLD = re.compile(rb"\n[ \t]")


@dataclass
class ParsedCalendar:
    groups: list[EventGroup] = field(default_factory=list)
    remarks: list[Remark] = field(default_factory=list)


def build_too_large_error() -> ApiError:
    message = _("This file is too large. Calendar files can be up to 10 MB and 300,000 lines.")
    return ApiError(code="calendar_too_large", message=message)


def build_too_many_events_error() -> ApiError:
    message = _("This calendar has more than 10,000 events. Export a shorter period and try again.")
    return ApiError(code="too_many_events", message=message)


def parse_calendars(content: bytes) -> list[Calendar]:
    if len(content) > MAX_FILE_BYTES:
        raise build_too_large_error()
    content = content.replace(b"\r\n", b"\n").replace(b"\r", b"\n")
    if content.count(b"\n") > MAX_LINE_COUNT:
        raise build_too_large_error()
    if content.startswith(b"PK"):
        message = _("This is a ZIP file. Unpack it first, then choose the .ics file inside.")
        raise ApiError(code="not_a_calendar", message=message)
    # Without its zero bytes, a UTF-16 calendar passes here and gets the message about UTF-8.
    if b"BEGIN:VCALENDAR" not in content[:100].replace(b"\0", b"").upper():
        message = _("This isn’t a calendar file. Choose a file that ends in .ics.")
        raise ApiError(code="not_a_calendar", message=message)
    if content.upper().count(b"\nBEGIN:VEVENT") > MAX_EVENT_COUNT:
        raise build_too_many_events_error()

    try:
        # A fold can split a multi-byte character, so unfolding comes before decoding.
        text = LINE_FOLD.sub(b"", content).decode("utf-8-sig")
    except UnicodeDecodeError as error:
        message = _("This file isn’t saved as UTF-8. Export it again from your calendar app.")
        raise ApiError(code="calendar_not_utf8", message=message) from error

    message = _("This calendar file is damaged or incomplete. Export it again and retry.")
    damaged_error = ApiError(code="calendar_damaged", message=message)
    lines = text.strip().split("\n")
    text = "\n".join(line.rstrip() for line in lines if not line.startswith(UNUSED_PROPERTIES))
    if not text.upper().endswith("END:VCALENDAR"):
        raise damaged_error
    try:
        # Bytes, because from_ical takes a string without a line break for a path.
        calendars = Calendar.from_ical(text.encode(), multiple=True)
    except (ValueError, KeyError, TypeError, AttributeError, OverflowError) as error:
        raise damaged_error from error
    finally:
        # Empties icalendar's process-wide cache of the zones that files define.
        tzp.use_default()
    if not calendars or any(calendar.name != "VCALENDAR" for calendar in calendars):
        raise damaged_error
    return calendars


def get_sequence(reader: EntryReader) -> int:
    values = get_values(reader.component, "SEQUENCE")
    return values[0] if values and isinstance(values[0], int) else 0


def get_content_id(reader: EntryReader) -> str:
    starts = get_values(reader.component, "DTSTART")
    return f"{reader.title}@{starts[0].to_ical()!r}" if starts else reader.title


def split_by_event(
    uid: str, readers: list[EntryReader]
) -> Iterator[tuple[str, EntryReader | None, list[EntryReader]]]:
    """Yield (uid, main entry, overrides) for the entries that share uid.

    A higher SEQUENCE replaces a lower one. Some exporters give unrelated events one UID, or none,
    so what remains is told apart by title and start.
    """
    readers = sorted(readers, key=get_sequence, reverse=True)
    overrides = [reader for reader in readers if "RECURRENCE-ID" in reader.component]
    mains = [reader for reader in readers if "RECURRENCE-ID" not in reader.component]
    mains_by_content: dict[str, EntryReader] = {}
    for reader in mains:
        is_replaced = bool(uid) and get_sequence(reader) < get_sequence(mains[0])
        if is_replaced or get_content_id(reader) in mains_by_content:
            reader.add_remark(RemarkReason.DUPLICATE)
        else:
            mains_by_content[get_content_id(reader)] = reader

    if not mains:
        yield uid, None, overrides
    is_uid_unique = bool(uid) and len(mains_by_content) == 1
    for index, (content_id, main) in enumerate(mains_by_content.items()):
        yield uid if is_uid_unique else f"{uid}/{content_id}", main, [] if index else overrides


def read_calendar(content: bytes, *, family_zone: ZoneInfo, today: date) -> ParsedCalendar:
    result = ParsedCalendar()
    calendars = parse_calendars(content)
    deadline = time.monotonic() + MAX_EXPANSION_SECONDS

    def check_deadline() -> None:
        if time.monotonic() > deadline:
            message = _("This calendar takes too long to read. Export a shorter period and retry.")
            raise ApiError(code="calendar_too_complex", message=message)

    readers_by_uid: dict[str, list[EntryReader]] = defaultdict(list)
    for calendar in calendars:
        check_deadline()
        zones = ZoneResolver(calendar, family_zone)
        for component in calendar.subcomponents:
            reader = EntryReader(component, zones, result.remarks)
            if component.name == "VEVENT":
                readers_by_uid[get_text(component, "UID")].append(reader)
            elif component.name != "VTIMEZONE":
                reader.add_remark(RemarkReason.NOT_AN_EVENT)

    event_count = 0
    for shared_uid, readers in readers_by_uid.items():
        for uid, main, overrides in split_by_event(shared_uid, readers):
            check_deadline()
            if group := build_group(uid, main, overrides, today):
                result.groups.append(group)
                event_count += len(group.events)
            if event_count > MAX_EVENT_COUNT:
                raise build_too_many_events_error()
    if not result.groups and not result.remarks:
        raise ApiError(code="calendar_empty", message=_("This calendar has no events."))
    return result
