from datetime import datetime, timedelta
from typing import Any

from django.utils import timezone
from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError

from porchlight.core.errors import ApiError, ConflictError
from porchlight.families.models import Member, Role
from porchlight.families.roles import require_parent, require_role
from porchlight.families.selectors import get_parents
from porchlight.notifications.models import NotificationCategory
from porchlight.notifications.services import send_notification
from porchlight.safety.models import ALERT_RETENTION, AlertKind, SafePlace, SafetyAlert
from porchlight.safety.selectors import can_share_location
from porchlight.sync.writes import FamilyWrite

MANUAL_KINDS = (AlertKind.PICKUP, AlertKind.ARRIVED)
# Per child and kind, so that other alerts never block a pickup request.
MAX_DAILY_ALERT_COUNT = 100


def has_reached_daily_limit(child: Member, kind: str) -> bool:
    window_start = timezone.now() - timedelta(days=1)
    alerts = SafetyAlert.objects.filter(child=child, kind=kind, created_at__gt=window_start)
    return alerts.count() >= MAX_DAILY_ALERT_COUNT


def create_alert(*, write: FamilyWrite, child: Member, **fields: Any) -> SafetyAlert:
    alert = write.create_record(SafetyAlert, child=child, **fields)
    send_notification(
        write=write,
        type="safety_alert",
        category=NotificationCategory.SAFETY,
        record=alert,
        recipients=get_parents(child.family_id),
        actor=child,
    )
    return alert


def send_manual_alert(
    *, write: FamilyWrite, actor: Member, kind: str, **fields: Any
) -> SafetyAlert:
    """Needs neither safety_enabled nor location permission, because it holds no position."""
    require_role(actor, Role.CHILD)
    if kind not in MANUAL_KINDS:
        raise ValidationError({"kind": ApiError.message})
    if has_reached_daily_limit(actor, kind):
        raise ConflictError(
            code="alert_limit_reached",
            message=_("You’ve sent a lot of these today. Call or message a parent."),
        )
    return create_alert(write=write, child=actor, kind=kind, **fields)


def report_transition(
    place: SafePlace, *, write: FamilyWrite, actor: Member, is_inside: bool, occurred_at: datetime
) -> None:
    """Record that actor entered or left place.

    The phone queues these, so one that no longer applies is dropped without an error.
    """
    require_role(actor, Role.CHILD)
    now = timezone.now()
    kind = AlertKind.ENTERED_PLACE if is_inside else AlertKind.LEFT_PLACE
    is_too_old = occurred_at < now - ALERT_RETENTION
    if not can_share_location(actor) or is_too_old or has_reached_daily_limit(actor, kind):
        return
    create_alert(
        write=write, child=actor, kind=kind, safe_place=place, occurred_at=min(occurred_at, now)
    )


def answer_pickup(alert: SafetyAlert, *, write: FamilyWrite, actor: Member) -> None:
    """Answer alert and the child's earlier unanswered pickup requests. The first answer stays."""
    require_parent(actor)
    if alert.kind != AlertKind.PICKUP:
        raise ApiError(code="not_a_pickup")
    if alert.answered_at is not None:
        return
    unanswered = SafetyAlert.objects.filter(
        child_id=alert.child_id,
        kind=AlertKind.PICKUP,
        answered_at=None,
        occurred_at__lte=alert.occurred_at,
    )
    write.update_records(unanswered, answered_by=actor, answered_at=timezone.now())
    send_notification(
        write=write,
        type="pickup_answered",
        category=NotificationCategory.SAFETY,
        record=alert,
        recipients=[alert.child, *get_parents(actor.family_id)],
        actor=actor,
    )
