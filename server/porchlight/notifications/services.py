from collections import defaultdict
from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.db.models import Model, Q, QuerySet
from django.utils import timezone

from porchlight.accounts.models import User
from porchlight.core.compiled_queries import CompiledQuery, IdListParameter
from porchlight.families.models import Member
from porchlight.notifications import selectors
from porchlight.notifications.delivery import PushData
from porchlight.notifications.models import (
    Device,
    Notification,
    NotificationCategory,
    NotificationSettings,
)
from porchlight.notifications.tasks import deliver_push_to_device
from porchlight.sync.registry import find_collection
from porchlight.sync.writes import FamilyWrite

# Turning one of these off stops its pushes, but its alerts still reach the inbox.
ALWAYS_RECORDED_CATEGORIES = (NotificationCategory.HEALTH, NotificationCategory.SAFETY)

REFERRING_NOTIFICATION_IDS = CompiledQuery(
    Notification.objects.filter(ref_id__in=IdListParameter("record_ids")).values_list("id")
)


def send_notification(
    *,
    write: FamilyWrite,
    type: str,
    category: NotificationCategory,
    record: Model,
    recipients: Iterable[Member],
    actor: Member | None,
    params: dict[str, str | int] | None = None,
) -> None:
    """Add an inbox row about record for each recipient, and push it after commit.

    Skips actor, members without a login, and members who may not read record.
    """
    readers = filter_readers(write, record, recipients, actor)
    subscribers = filter_subscribers(readers, category)
    notifications = Notification.objects.bulk_create(
        Notification(
            family=write.family,
            member=member,
            actor=actor,
            category=category,
            type=type,
            params=params or {},
            ref_collection=get_collection_name(record),
            ref_id=record.pk,
        )
        for member in (readers if category in ALWAYS_RECORDED_CATEGORIES else subscribers)
    )
    write.record_changes(Notification, [notification.id for notification in notifications])
    enqueue_pushes(write, type, category, record, subscribers)


def send_push(
    *,
    write: FamilyWrite,
    type: str,
    category: NotificationCategory,
    record: Model,
    recipients: Iterable[Member],
    actor: Member | None,
) -> None:
    """Push like send_notification, without an inbox row."""
    readers = filter_readers(write, record, recipients, actor)
    enqueue_pushes(write, type, category, record, filter_subscribers(readers, category))


def get_collection_name(record: Model) -> str:
    collection = find_collection(type(record))
    if collection is None:
        raise TypeError(f"record must belong to a collection, got {type(record).__name__}")
    return collection.name


def filter_readers(
    write: FamilyWrite, record: Model, recipients: Iterable[Member], actor: Member | None
) -> list[Member]:
    readers = []
    for member in dict.fromkeys(recipients):
        if member == actor or member.user_id is None or not member.is_active:
            continue
        if member.family_id != write.family.id:
            raise ValueError(f"recipient {member.id} is not in family {write.family.id}")
        member.family = write.family
        if selectors.get_readable_ids(member, get_collection_name(record), [record.pk]):
            readers.append(member)
    return readers


def filter_subscribers(members: list[Member], category: NotificationCategory) -> list[Member]:
    muted_ids = selectors.get_muted_member_ids(members, category)
    return [member for member in members if member.id not in muted_ids]


def enqueue_pushes(
    write: FamilyWrite,
    type: str,
    category: NotificationCategory,
    record: Model,
    members: list[Member],
) -> None:
    devices = selectors.get_live_devices().filter(user__in=[member.user_id for member in members])
    device_ids = list(devices.values_list("id", flat=True))
    data = PushData(
        family_id=str(write.family.id),
        type=type,
        category=str(category),
        ref_id=str(record.pk),
    )
    collection_name = get_collection_name(record)

    def publish_tasks() -> None:
        for device_id in device_ids:
            deliver_push_to_device.delay(str(device_id), collection_name, data)

    if device_ids:
        # robust: an unreachable broker loses the push, which is a hint, and not the write.
        transaction.on_commit(publish_tasks, robust=True)


def delete_unreadable_notifications(
    write: FamilyWrite, notifications: QuerySet[Notification]
) -> None:
    """Delete those of notifications whose record is gone, or is hidden from their member."""
    groups: dict[tuple[Member, str], list[Notification]] = defaultdict(list)
    for notification in notifications.select_related("member"):
        groups[notification.member, notification.ref_collection].append(notification)

    unreadable_ids = []
    for (member, collection_name), group in groups.items():
        member.family = write.family
        ref_ids = {notification.ref_id for notification in group}
        readable_ids = selectors.get_readable_ids(member, collection_name, ref_ids)
        unreadable_ids += [item.id for item in group if item.ref_id not in readable_ids]
    if unreadable_ids:
        write.delete_records(Notification.objects.filter(id__in=unreadable_ids))


def apply_record_changes(write: FamilyWrite) -> None:
    changed_ids = set().union(*write.changed_ids.values())
    if notification_ids := REFERRING_NOTIFICATION_IDS.fetch_column(record_ids=list(changed_ids)):
        delete_unreadable_notifications(write, Notification.objects.filter(id__in=notification_ids))


def apply_member_change(write: FamilyWrite, member: Member) -> None:
    notifications = Notification.objects.filter(member=member)
    if member.is_active:
        delete_unreadable_notifications(write, notifications)
    else:
        write.delete_records(notifications)


def purge_notifications(write: FamilyWrite, member: Member) -> None:
    """Also deletes the rows that member caused, because their params may name member."""
    write.delete_records(Notification.objects.filter(Q(member=member) | Q(actor=member)))


def mark_read(notification: Notification, *, write: FamilyWrite, actor: Member) -> None:
    if notification.read_at is None:
        write.update_record(notification, read_at=timezone.now())


def mark_all_read(*, write: FamilyWrite, actor: Member, created_until: datetime) -> Member:
    """created_until keeps a queued request from marking rows that arrived after the tap."""
    notifications = selectors.get_visible_notifications(actor)
    write.update_records(
        notifications.filter(read_at=None, created_at__lte=created_until), read_at=timezone.now()
    )
    return actor


def create_default_settings(write: FamilyWrite, member: Member) -> None:
    if member.user_id and not selectors.get_visible_settings(member).exists():
        write.create_record(NotificationSettings, member=member)


def update_settings(
    settings: NotificationSettings, *, write: FamilyWrite, actor: Member, **fields: bool
) -> None:
    write.update_record(settings, **fields)


def purge_settings(write: FamilyWrite, member: Member) -> None:
    write.delete_records(selectors.get_visible_settings(member))


def register_device(*, user: User, session_id: UUID, platform: str, token: str) -> None:
    """A session has one token, and a token belongs to the session that registered it last."""
    Device.objects.filter(session_id=session_id).exclude(token=token).delete()
    Device.objects.update_or_create(
        token=token, defaults={"user": user, "session_id": session_id, "platform": platform}
    )
