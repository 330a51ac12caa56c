"""Turns the VEVENTs that share a UID into the events that represent them."""

from dataclasses import dataclass, field
from datetime import date, datetime, time, timedelta
from typing import Any

from dateutil.relativedelta import relativedelta

from porchlight.core.date_fields import MAX_DATE
from porchlight.events.models import MAX_EXCLUDED_DATE_COUNT, Recurrence
from porchlight.exports.ics import rules
from porchlight.exports.ics.entries import (
    Entry,
    EntryReader,
    InvalidDatesError,
    get_text,
    get_values,
)
from porchlight.exports.ics.report import RemarkReason

EXPANSION_WINDOW = relativedelta(years=2)
LAST_START = datetime.combine(MAX_DATE, time.max)


@dataclass
class ParsedEvent:
    entry: Entry
    start: datetime
    # The wall-clock start that the rule gives this occurrence. None for the group's main event.
    original_start: datetime | None = None
    recurrence_fields: dict[str, Any] = field(default_factory=dict)

    def build_fields(self) -> dict[str, Any]:
        return {
            **self.entry.build_fields(self.start),
            "recurrence": Recurrence.NONE,
            "recurrence_interval": 1,
            "recurrence_weekdays": [],
            "recurrence_week_of_month": None,
            "recurrence_day_of_month": None,
            "recurrence_end_date": None,
            "excluded_dates": [],
            **self.recurrence_fields,
        }


@dataclass
class EventGroup:
    uid: str
    # The main event comes first. A cancelled group has none.
    events: list[ParsedEvent] = field(default_factory=list)
    # True when events covers only occurrences from today on.
    is_expanded: bool = False
    # Set when the file has changes to occurrences, but not their series: their original starts.
    orphan_starts: list[datetime] = field(default_factory=list)


def is_cancelled(reader: EntryReader) -> bool:
    return get_text(reader.component, "STATUS").upper() == "CANCELLED"


def build_group(
    uid: str, main: EntryReader | None, overrides: list[EntryReader], today: date
) -> EventGroup | None:
    """Return None when the main entry is unreadable, so that an earlier import of it stays."""
    group = EventGroup(uid)
    if main is None:
        group.orphan_starts = list(add_overrides(group, None, overrides))
        return group if group.orphan_starts else None
    if is_cancelled(main):
        main.add_remark(RemarkReason.CANCELLED)
        return group
    try:
        exclusions = main.read_dates("EXDATE")
        additions = main.read_dates("RDATE")
        entry = main.read_entry()
    except InvalidDatesError:
        main.add_remark(RemarkReason.INVALID_DATES)
        return None

    extra_starts = {entry.convert_to_wall_time(value) for value in additions}
    skipped_starts = add_overrides(group, entry, overrides)
    skipped_starts |= {entry.convert_to_wall_time(value) for value in exclusions}
    try:
        events = read_rule(group, main, entry, skipped_starts, today)
    except rules.UnsupportedRuleError:
        main.add_remark(RemarkReason.UNSUPPORTED_RULE)
        events = [] if entry.start in skipped_starts else [ParsedEvent(entry, entry.start)]

    if events and events[0].recurrence_fields:
        # An RDATE on a date of the series replaces that occurrence, so it never shows twice.
        extra_dates = {start.date() for start in extra_starts if start.time() == entry.start.time()}
        fields = events[0].recurrence_fields
        fields["excluded_dates"] = sorted({*fields["excluded_dates"], *extra_dates})
    else:
        extra_starts -= {event.start for event in events}
    extras = [ParsedEvent(entry, start, start) for start in sorted(extra_starts - skipped_starts)]
    group.events = [*events, *extras, *group.events]
    if not group.events and not group.is_expanded:
        main.add_remark(RemarkReason.CANCELLED)
    return group


def add_overrides(
    group: EventGroup, main_entry: Entry | None, overrides: list[EntryReader]
) -> set[datetime]:
    """Add moved occurrences to group. Return the original starts of moved and cancelled ones."""
    original_starts: set[datetime] = set()
    for reader in overrides:
        try:
            [recurrence_id, *_] = reader.read_dates("RECURRENCE-ID")
            entry = main_entry if main_entry and is_cancelled(reader) else reader.read_entry()
        except InvalidDatesError:
            reader.add_remark(RemarkReason.INVALID_DATES)
            continue
        original_start = (main_entry or entry).convert_to_wall_time(recurrence_id)
        if original_start in original_starts:
            reader.add_remark(RemarkReason.DUPLICATE)
            continue
        original_starts.add(original_start)
        if "RANGE" in get_values(reader.component, "RECURRENCE-ID")[0].params:
            reader.add_remark(RemarkReason.RANGE_CHANGE)
        if is_cancelled(reader):
            reader.add_remark(RemarkReason.CANCELLED)
        else:
            group.events.append(ParsedEvent(entry, entry.start, original_start))
    return original_starts


def read_rule(
    group: EventGroup, main: EntryReader, entry: Entry, skipped_starts: set[datetime], today: date
) -> list[ParsedEvent]:
    """Return one single event, one series, or the single events of the next two years."""
    rule = main.component.get("RRULE")
    if rule is None:
        return [] if entry.start in skipped_starts else [ParsedEvent(entry, entry.start)]
    if "EXRULE" in main.component:
        raise rules.UnsupportedRuleError("EXRULE is not supported")
    rules.validate_rule(rule)
    last_start = get_last_start(rule, entry)

    fields = rules.convert_rule(rule, entry.start.date())
    if fields is not None and len(skipped_starts) <= MAX_EXCLUDED_DATE_COUNT:
        if "COUNT" in rule:
            last_start = max(rules.iterate_starts(rule, entry.start, last_start))
        fields["recurrence_end_date"] = get_end_date(entry, last_start)
        fields["excluded_dates"] = sorted({start.date() for start in skipped_starts})
        return [ParsedEvent(entry, entry.start, recurrence_fields=fields)]

    last_start = min(last_start, datetime.combine(today + EXPANSION_WINDOW, time.max))
    events = [
        ParsedEvent(entry, start, start)
        for start in rules.iterate_starts(rule, entry.start, last_start)
        if (start + (entry.end - entry.start)).date() >= today and start not in skipped_starts
    ]
    group.is_expanded = True
    main.add_remark(RemarkReason.EXPANDED if events else RemarkReason.NO_UPCOMING_OCCURRENCE)
    return events


def get_last_start(rule: Any, entry: Entry) -> datetime:
    until = rule.get("UNTIL", [MAX_DATE])[0]
    if not isinstance(until, date):
        raise rules.UnsupportedRuleError(f"UNTIL must be a date, got {until!r}")
    if until.year >= MAX_DATE.year:
        return LAST_START
    if until.year < entry.start.year - 1:
        return entry.start
    if isinstance(until, datetime):
        return entry.convert_to_wall_time(until)
    return datetime.combine(until, time.max)


def get_end_date(entry: Entry, last_start: datetime) -> date | None:
    if last_start == LAST_START:
        return None
    is_last_date_included = last_start.time() >= entry.start.time()
    end_date = last_start.date() - timedelta(days=0 if is_last_date_included else 1)
    return max(end_date, entry.start.date())
