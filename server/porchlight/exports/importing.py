"""Compares a parsed calendar with the family's events, and stores the difference."""

import hashlib
from collections import defaultdict
from dataclasses import dataclass, field
from datetime import date
from typing import Any
from uuid import UUID

from porchlight.events.models import Event, EventCategory, Recurrence
from porchlight.events.selectors import get_visible_events
from porchlight.exports.ics.groups import EventGroup, ParsedEvent
from porchlight.exports.ics.reader import ParsedCalendar
from porchlight.exports.ics.report import Remark, RemarkReason
from porchlight.exports.ics.writer import UID_SUFFIX
from porchlight.families.models import Member
from porchlight.sync.writes import FamilyWrite

BATCH_SIZE = 500


@dataclass(frozen=True)
class ImportOptions:
    assignee_ids: list[UUID]
    category: str
    # Otherwise assignee_ids and category apply only to events that the family does not have yet.
    applies_to_existing: bool


@dataclass
class ImportPlan:
    created: list[Event] = field(default_factory=list)
    updated: list[Event] = field(default_factory=list)
    unchanged: list[Event] = field(default_factory=list)
    deleted: list[Event] = field(default_factory=list)
    remarks: list[Remark] = field(default_factory=list)


def compute_group_key(uid: str) -> str:
    """import_uid is this key for a main event, and key/original start for an occurrence."""
    return hashlib.sha256(uid.encode()).hexdigest()[:32]


class ImportPlanner:
    """Matches only events that actor may see, so that the counts reveal no hidden one."""

    def __init__(self, actor: Member, options: ImportOptions) -> None:
        self.actor = actor
        self.options = options
        self.today = actor.family.get_today()
        self.plan = ImportPlan()
        self.events_by_exported_uid: dict[str, Event] = {}
        self.events_by_group: dict[str, dict[str, Event]] = defaultdict(dict)
        # Occurrences that someone changed in the app.
        self.local_exceptions: dict[UUID, dict[date | None, Event]] = defaultdict(dict)
        for event in get_visible_events(actor).order_by("-created_at"):
            self.events_by_exported_uid[f"{event.id}{UID_SUFFIX}"] = event
            if event.import_uid:
                self.events_by_group[event.import_uid.split("/")[0]][event.import_uid] = event
            elif event.series_id:
                self.local_exceptions[event.series_id][event.original_date] = event

    def add_group(self, group: EventGroup) -> None:
        key = compute_group_key(group.uid)
        unmatched = dict(self.events_by_group.get(key, {}))
        if exported_event := self.events_by_exported_uid.get(group.uid):
            unmatched[key] = exported_event
        existing = unmatched.get(key) or next(iter(unmatched.values()), None)
        if existing and not all(self.can_edit(event) for event in unmatched.values()):
            self.plan.remarks.append(Remark(RemarkReason.NOT_EDITABLE, existing.title))
            return

        audience = {"assignee_ids": self.options.assignee_ids, "category": self.options.category}
        if existing and not self.options.applies_to_existing:
            audience = {"assignee_ids": existing.assignee_ids, "category": existing.category}
        series = self.exclude_orphans(group, unmatched.get(key))
        for parsed in group.events:
            start = parsed.original_start
            import_uid = f"{key}/{start.isoformat()}" if start else key
            event = self.add_event(parsed, import_uid, unmatched, series, audience)
            if event.recurrence != Recurrence.NONE:
                series = event
        if not group.orphan_starts:
            self.plan.deleted += [item for item in unmatched.values() if self.is_stale(item, group)]

    def can_edit(self, event: Event) -> bool:
        return self.actor.is_parent or event.created_by_id == self.actor.id

    def is_stale(self, event: Event, group: EventGroup) -> bool:
        """An expansion starts today, so it says nothing about earlier occurrences."""
        is_single = event.recurrence == Recurrence.NONE and event.series_id is None
        return not (group.is_expanded and is_single and event.first_date < self.today)

    def exclude_orphans(self, group: EventGroup, series: Event | None) -> Event | None:
        """Apply a file that changes only occurrences to the series from an earlier import."""
        if not group.orphan_starts or series is None or series.recurrence == Recurrence.NONE:
            return None
        dates = {*series.excluded_dates, *(start.date() for start in group.orphan_starts)}
        self.update_event(series, {"excluded_dates": sorted(dates)})
        return series

    def add_event(
        self,
        parsed: ParsedEvent,
        import_uid: str,
        unmatched: dict[str, Event],
        series: Event | None,
        audience: dict[str, Any],
    ) -> Event:
        fields = parsed.build_fields()
        event = unmatched.pop(import_uid, None)
        if parsed.original_start:
            original_date = parsed.original_start.date() if series else None
            fields.update(series_id=series.id if series else None, original_date=original_date)
            if event is None and series:
                event = self.local_exceptions[series.id].pop(original_date, None)

        if event is None or self.options.applies_to_existing:
            fields.update(audience)
            # An import never widens the audience of a health event.
            if parsed.entry.is_health or (event and event.category == EventCategory.HEALTH):
                fields["category"] = EventCategory.HEALTH
        if event is None:
            if fields["time_zone"] == "UTC" and not parsed.recurrence_fields:
                # UTC only stated the instant, and is no zone to edit the event in.
                fields["time_zone"] = self.actor.family.time_zone
            event = Event(
                family_id=self.actor.family_id,
                created_by=self.actor,
                import_uid=import_uid,
                reminder_minutes=parsed.entry.reminder_minutes,
                **fields,
            )
            self.plan.created.append(event)
            return event

        if parsed.recurrence_fields:
            local_dates = self.local_exceptions[event.id]
            fields["excluded_dates"] = sorted({*fields["excluded_dates"], *local_dates})
        if parsed.entry.all_day or not parsed.recurrence_fields:
            # The zone has no effect on these, so a different one is no change.
            del fields["time_zone"]
        self.update_event(event, fields)
        return event

    def update_event(self, event: Event, fields: dict[str, Any]) -> None:
        is_changed = any(getattr(event, name) != value for name, value in fields.items())
        for name, value in fields.items():
            setattr(event, name, value)
        (self.plan.updated if is_changed else self.plan.unchanged).append(event)


def plan_import(calendar: ParsedCalendar, *, actor: Member, options: ImportOptions) -> ImportPlan:
    planner = ImportPlanner(actor, options)
    planner.plan.remarks += calendar.remarks
    for group in calendar.groups:
        planner.add_group(group)
    return planner.plan


def apply_import(plan: ImportPlan, *, write: FamilyWrite) -> None:
    """plan must have been made under the same lock. An import notifies nobody."""
    events = [*plan.created, *plan.updated]
    Event.objects.bulk_create(
        events,
        batch_size=BATCH_SIZE,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=[item.name for item in Event._meta.fields if not item.primary_key],
    )
    write.record_changes(Event, [event.id for event in events])
    if plan.deleted:
        write.delete_records(Event.objects.filter(id__in=[event.id for event in plan.deleted]))
