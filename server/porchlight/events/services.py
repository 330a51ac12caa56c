from copy import copy
from datetime import date, timedelta
from typing import Any

from django.db.models import QuerySet
from django.utils.translation import gettext as _

from porchlight.core.errors import ConflictError, NotFoundError
from porchlight.events.models import (
    MAX_EXCLUDED_DATE_COUNT,
    Event,
    EventCategory,
    Recurrence,
    Scope,
)
from porchlight.events.notifications import (
    notify_of_cancellation,
    notify_of_creation,
    notify_of_update,
)
from porchlight.families.models import AUTHOR_ROLES, Member
from porchlight.families.roles import require_parent_or_creator, require_role
from porchlight.sync.writes import FamilyWrite

INHERITED_FIELDS = ("title", "location", "notes", "category", "assignee_ids", "reminder_minutes")


def create_event(*, write: FamilyWrite, actor: Member, **fields: Any) -> Event:
    require_role(actor, *AUTHOR_ROLES)
    event = write.create_record(Event, created_by=actor, **fields)
    notify_of_creation(event, write=write, actor=actor)
    return event


def update_event(event: Event, *, write: FamilyWrite, actor: Member, **fields: Any) -> None:
    require_parent_or_creator(actor, event.created_by_id)
    previous = copy(event)
    write.update_record(event, **fields)
    if previous.recurrence != Recurrence.NONE:
        update_exceptions(event.exceptions.all(), previous, event, write=write)
    notify_of_update(event, previous, write=write, actor=actor)


def delete_event(event: Event, *, write: FamilyWrite, actor: Member) -> None:
    require_parent_or_creator(actor, event.created_by_id)
    notify_of_cancellation(event, write=write, actor=actor)
    write.delete_record(event)


def edit_occurrences(
    series: Event,
    *,
    write: FamilyWrite,
    actor: Member,
    occurrence_date: date,
    scope: str,
    **fields: Any,
) -> None:
    """Replace one occurrence, or it and all later ones, with a new event made of fields."""
    require_parent_or_creator(actor, series.created_by_id)
    require_date_in_series(series, occurrence_date)
    # The author keeps their rights when a parent edits a part of their series.
    fields["created_by_id"] = series.created_by_id
    previous = copy(series)
    if scope == Scope.THIS:
        replacement = create_exception(series, occurrence_date, write=write, **fields)
    else:
        replacement = split_series(series, occurrence_date, write=write, **fields)
    notify_of_update(
        replacement,
        previous,
        write=write,
        actor=actor,
        occurrence_date=occurrence_date,
        scope=scope,
    )


def delete_occurrences(
    series: Event, *, write: FamilyWrite, actor: Member, occurrence_date: date, scope: str
) -> None:
    """Delete one occurrence, or it and all later ones, with the exceptions that replaced them."""
    require_parent_or_creator(actor, series.created_by_id)
    require_date_in_series(series, occurrence_date)
    notify_of_cancellation(
        series, write=write, actor=actor, occurrence_date=occurrence_date, scope=scope
    )
    if scope == Scope.THIS:
        write.delete_records(series.exceptions.filter(original_date=occurrence_date))
        exclude_date(series, occurrence_date, write=write)
    else:
        write.delete_records(series.exceptions.filter(original_date__gte=occurrence_date))
        end_series_before(series, occurrence_date, write=write)


def require_date_in_series(series: Event, occurrence_date: date) -> None:
    """Answer 404 when another phone has ended the series before occurrence_date."""
    last_date = series.recurrence_end_date or date.max
    if series.recurrence == Recurrence.NONE or not (
        series.first_date <= occurrence_date <= last_date
    ):
        raise NotFoundError()


def create_exception(
    series: Event, occurrence_date: date, *, write: FamilyWrite, **fields: Any
) -> Event:
    """A later edit of the same occurrence replaces an earlier one, but never undoes a delete."""
    earlier_exceptions = series.exceptions.filter(original_date=occurrence_date)
    if occurrence_date in series.excluded_dates and not earlier_exceptions.exists():
        raise NotFoundError()
    write.delete_records(earlier_exceptions)
    exclude_date(series, occurrence_date, write=write)
    fields.update(recurrence=Recurrence.NONE, excluded_dates=[])
    return write.create_record(Event, series=series, original_date=occurrence_date, **fields)


def split_series(
    series: Event, occurrence_date: date, *, write: FamilyWrite, **fields: Any
) -> Event:
    # The editing phone may not have seen every exclusion yet.
    later_exclusions = [day for day in series.excluded_dates if day >= occurrence_date]
    fields["excluded_dates"] = sorted({*fields.get("excluded_dates", []), *later_exclusions})
    if series.import_uid:
        # Importing the same file again then replaces both parts of the series.
        fields["import_uid"] = f"{series.import_uid}/from-{occurrence_date}"
    successor = write.create_record(Event, **fields)
    later_exceptions = series.exceptions.filter(original_date__gte=occurrence_date)
    update_exceptions(later_exceptions, series, successor, write=write)
    write.update_records(later_exceptions, series=successor)
    end_series_before(series, occurrence_date, write=write)
    return successor


def update_exceptions(
    exceptions: QuerySet[Event], previous: Event, series: Event, *, write: FamilyWrite
) -> None:
    """Pass each detail that differs between previous and series on, unless it is overridden."""
    for name in INHERITED_FIELDS:
        old_value, new_value = getattr(previous, name), getattr(series, name)
        if name == "category" and old_value != new_value == EventCategory.HEALTH:
            # The exceptions share the series' title and notes, so they are all hidden with it.
            write.update_records(exceptions, category=new_value)
        elif old_value != new_value:
            write.update_records(exceptions.filter(**{name: old_value}), **{name: new_value})


def exclude_date(series: Event, occurrence_date: date, *, write: FamilyWrite) -> None:
    excluded_dates = sorted({*series.excluded_dates, occurrence_date})
    if len(excluded_dates) > MAX_EXCLUDED_DATE_COUNT:
        raise ConflictError(
            code="too_many_exceptions",
            message=_("This event has too many single changes. Change this and following instead."),
        )
    write.update_record(series, excluded_dates=excluded_dates)


def end_series_before(series: Event, occurrence_date: date, *, write: FamilyWrite) -> None:
    if occurrence_date == series.first_date:
        write.delete_record(series)
        return
    write.update_record(
        series,
        recurrence_end_date=occurrence_date - timedelta(days=1),
        excluded_dates=[day for day in series.excluded_dates if day < occurrence_date],
    )


def purge_health_events(write: FamilyWrite, member: Member) -> None:
    """Delete the health events of member alone, and take member off those shared with others."""
    events = Event.objects.filter(
        family=write.family, category=EventCategory.HEALTH, assignee_ids__contains=[member.id]
    )
    write.delete_records(events.filter(assignee_ids=[member.id]))
    for event in events:
        other_ids = [assignee_id for assignee_id in event.assignee_ids if assignee_id != member.id]
        write.update_record(event, assignee_ids=other_ids)
