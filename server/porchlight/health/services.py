from datetime import UTC, date, datetime, time
from typing import Any
from zoneinfo import ZoneInfo

from django.db.models import Q
from django.utils import timezone
from django.utils.translation import gettext as _

from porchlight.core.errors import ConflictError
from porchlight.families.models import PARENT_ROLES, Member
from porchlight.families.roles import require_parent
from porchlight.families.selectors import get_active_members
from porchlight.families.tiers import require_capacity
from porchlight.health.models import DoseLog, HealthItem, HealthItemType
from porchlight.notifications.models import NotificationCategory
from porchlight.notifications.services import send_notification
from porchlight.sync.writes import FamilyWrite

MAX_ITEM_COUNT_PER_MEMBER = 1000


def create_health_item(*, write: FamilyWrite, actor: Member, **fields: Any) -> HealthItem:
    require_parent(actor)
    items = HealthItem.objects.filter(family=write.family)
    if fields["type"] != HealthItemType.ALLERGY:
        record_count = items.exclude(type=HealthItemType.ALLERGY).count()
        require_capacity(
            family=write.family, limit_name="health_records", current_count=record_count
        )
    if items.filter(member_id=fields["member_id"]).count() >= MAX_ITEM_COUNT_PER_MEMBER:
        message = _("A member can have up to 1,000 health records.")
        raise ConflictError(code="health_records_full", message=message)
    return write.create_record(HealthItem, **fields)


def update_health_item(
    item: HealthItem, *, write: FamilyWrite, actor: Member, **fields: Any
) -> None:
    require_parent(actor)
    write.update_record(item, **fields)


def delete_health_item(item: HealthItem, *, write: FamilyWrite, actor: Member) -> None:
    require_parent(actor)
    write.delete_record(item)


def get_dose_instant(scheduled_date: date, scheduled_time: time, time_zone: str) -> datetime:
    """A time that daylight saving skips moves forward, and one that it repeats is the first."""
    return datetime.combine(scheduled_date, scheduled_time, ZoneInfo(time_zone)).astimezone(UTC)


def mark_dose(*, write: FamilyWrite, actor: Member, taken_at: datetime, **fields: Any) -> DoseLog:
    """Record the dose once per member. Whoever sees a medication may mark its doses."""
    earlier_logs = list(
        DoseLog.objects.filter(
            health_item_id=fields["health_item_id"],
            scheduled_date=fields["scheduled_date"],
            scheduled_time=fields["scheduled_time"],
        )
    )
    for earlier_log in earlier_logs:
        if earlier_log.marked_by_id == actor.id:
            return earlier_log

    log = write.create_record(
        DoseLog,
        marked_by=actor,
        # A phone's clock may run ahead.
        taken_at=min(taken_at, timezone.now()),
        scheduled_at=get_dose_instant(
            fields["scheduled_date"], fields["scheduled_time"], write.family.time_zone
        ),
        **fields,
    )
    if earlier_logs:
        report_duplicate_dose(log, earlier_logs, write=write)
    return log


def report_duplicate_dose(log: DoseLog, earlier_logs: list[DoseLog], *, write: FamilyWrite) -> None:
    """Notify the parents and each member who marked the dose, the latest one included."""
    marker_ids = [report.marked_by_id for report in [*earlier_logs, log]]
    send_notification(
        write=write,
        type="dose_marked_twice",
        category=NotificationCategory.HEALTH,
        record=log,
        recipients=get_active_members(write.family.id).filter(
            Q(role__in=PARENT_ROLES) | Q(id__in=marker_ids)
        ),
        actor=None,
        params={"item_id": str(log.health_item_id)},
    )


def unmark_dose(log: DoseLog, *, write: FamilyWrite, actor: Member) -> None:
    if log.marked_by_id != actor.id:
        require_parent(actor)
    write.delete_record(log)


def withdraw_removed_member_records(write: FamilyWrite, member: Member) -> None:
    if not member.is_active:
        write.record_queryset(HealthItem.objects.filter(member=member))
        write.record_queryset(DoseLog.objects.filter(health_item__member=member))


def purge_health_records(write: FamilyWrite, member: Member) -> None:
    """The member's marks on other members' doses stay."""
    write.delete_records(HealthItem.objects.filter(member=member))
