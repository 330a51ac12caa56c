"""Tells the members who take part in an event what happened to it."""

from collections.abc import Iterable
from datetime import date

from django.utils import timezone

from porchlight.events.models import Event, EventCategory, Recurrence, Scope
from porchlight.events.selectors import get_visible_events
from porchlight.families.models import HOUSEHOLD_ROLES, Member
from porchlight.families.selectors import get_active_members
from porchlight.notifications.models import NotificationCategory
from porchlight.notifications.services import send_notification
from porchlight.sync.writes import FamilyWrite

# A change to any other field, such as the notes, notifies nobody.
NOTIFIED_FIELDS = (
    "title",
    "location",
    "start_at",
    "end_at",
    "start_date",
    "end_date",
    "recurrence",
    "recurrence_interval",
    "recurrence_weekdays",
    "recurrence_week_of_month",
    "recurrence_end_date",
)


def has_ended(event: Event, write: FamilyWrite) -> bool:
    if event.recurrence == Recurrence.NONE and event.end_at:
        return event.end_at < timezone.now()
    last_date = event.end_date if event.recurrence == Recurrence.NONE else event.recurrence_end_date
    return last_date is not None and last_date < write.family.get_today()


def get_participants(event: Event) -> list[Member]:
    """The assignees, or the household when there are none."""
    members = get_active_members(event.family_id).exclude(user=None)
    if event.assignee_ids:
        return list(members.filter(id__in=event.assignee_ids))
    return list(members.filter(role__in=HOUSEHOLD_ROLES))


def send_event_notification(
    type: str, event: Event, recipients: Iterable[Member], *, write: FamilyWrite, actor: Member
) -> None:
    send_notification(
        write=write,
        type=type,
        category=NotificationCategory.CALENDAR,
        record=event,
        recipients=recipients,
        actor=actor,
    )


def send_removal_notification(
    type: str,
    event: Event,
    recipients: Iterable[Member],
    *,
    write: FamilyWrite,
    actor: Member,
    occurrence_date: date | None,
    scope: str,
) -> None:
    """The row refers to the family, so that it outlives the event, and holds no health title."""
    is_rest_of_series = occurrence_date is None and event.recurrence != Recurrence.NONE
    if is_rest_of_series:
        occurrence_date = max(event.first_date, write.family.get_today())
    params: dict[str, str | int] = {
        "date": (occurrence_date or event.first_date).isoformat(),
        "scope": Scope.FOLLOWING if is_rest_of_series else scope,
    }
    if event.category != EventCategory.HEALTH:
        params["title"] = event.title
    send_notification(
        write=write,
        type=type,
        category=NotificationCategory.CALENDAR,
        record=write.family,
        recipients=recipients,
        actor=actor,
        params=params,
    )


def notify_of_creation(event: Event, *, write: FamilyWrite, actor: Member) -> None:
    if not has_ended(event, write):
        type = "event_assigned" if event.assignee_ids else "event_added"
        send_event_notification(type, event, get_participants(event), write=write, actor=actor)


def notify_of_update(
    event: Event,
    previous: Event,
    *,
    write: FamilyWrite,
    actor: Member,
    occurrence_date: date | None = None,
    scope: str = Scope.THIS,
) -> None:
    """With occurrence_date, event has replaced the occurrences of previous that scope covers."""
    if has_ended(event, write):
        return
    participants = get_participants(event)
    added_ids = set(event.assignee_ids) - set(previous.assignee_ids)
    added = [member for member in participants if member.id in added_ids]
    if added:
        send_event_notification("event_assigned", event, added, write=write, actor=actor)

    if any(getattr(event, name) != getattr(previous, name) for name in NOTIFIED_FIELDS):
        kept = [member for member in participants if member not in added]
        send_event_notification("event_changed", event, kept, write=write, actor=actor)

    if set(previous.assignee_ids) - set(event.assignee_ids):
        send_removal_notification(
            "event_unassigned",
            previous,
            [member for member in get_participants(previous) if member not in participants],
            write=write,
            actor=actor,
            occurrence_date=occurrence_date,
            scope=scope,
        )


def notify_of_cancellation(
    event: Event,
    *,
    write: FamilyWrite,
    actor: Member,
    occurrence_date: date | None = None,
    scope: str = Scope.THIS,
) -> None:
    """Call before the deletion. Without occurrence_date, the whole event is cancelled."""
    is_past_occurrence = (
        scope == Scope.THIS
        and occurrence_date is not None
        and occurrence_date < write.family.get_today()
    )
    if is_past_occurrence or has_ended(event, write):
        return
    readers = [
        member
        for member in get_participants(event)
        if get_visible_events(member).filter(id=event.id).exists()
    ]
    send_removal_notification(
        "event_cancelled",
        event,
        readers,
        write=write,
        actor=actor,
        occurrence_date=occurrence_date,
        scope=scope,
    )
