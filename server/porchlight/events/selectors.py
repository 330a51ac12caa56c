from datetime import UTC, date, timedelta

from django.db.models import Case, DateField, F, Q, QuerySet, Value, When
from django.db.models.functions import Coalesce, TruncDate

from porchlight.events.models import Event, EventCategory, Recurrence
from porchlight.families.models import Member, Role

# The app relies on 365 days. The rest covers time zones and a phone's clock error.
CACHED_PAST_WINDOW = timedelta(days=370)


def get_visible_events(member: Member) -> QuerySet[Event]:
    events = Event.objects.filter(family_id=member.family_id)
    if member.is_parent or (member.role == Role.ADULT and member.health_visible):
        return events
    is_not_health = ~Q(category=EventCategory.HEALTH)
    audience = Q(assignee_ids__contains=[member.id])
    if member.role == Role.ADULT:
        audience |= is_not_health | Q(created_by=member)
    elif member.role == Role.OBSERVER:
        audience |= is_not_health
    elif member.role == Role.CHILD:
        audience |= is_not_health & Q(assignee_ids=[])
    return events.filter(audience)


def alias_date_span(events: QuerySet[Event]) -> QuerySet[Event]:
    """Add the lookups span_start and span_end: dates that enclose all occurrences, within a day."""
    start = Coalesce("start_date", TruncDate("start_at", tzinfo=UTC))
    end = Coalesce("end_date", TruncDate("end_at", tzinfo=UTC))
    return events.alias(
        span_start=start,
        span_end=Case(
            When(recurrence=Recurrence.NONE, then=end),
            When(recurrence_end_date=None, then=Value(date.max)),
            default=F("recurrence_end_date") + (end - start),
            output_field=DateField(),
        ),
    )


def filter_current_events(events: QuerySet[Event], member: Member) -> QuerySet[Event]:
    cutoff = member.family.get_today() - CACHED_PAST_WINDOW
    return alias_date_span(events).filter(Q(span_end__gte=cutoff))
