from collections.abc import Iterable
from uuid import UUID

from django.db.models import QuerySet

from porchlight.accounts.tokens import get_live_sessions
from porchlight.families.models import Member, MemberStatus
from porchlight.notifications.models import (
    Device,
    Notification,
    NotificationCategory,
    NotificationSettings,
)
from porchlight.sync.registry import get_collections, get_history_cutoff


def get_visible_notifications(member: Member) -> QuerySet[Notification]:
    """A row is deleted when its record is hidden, so ownership is the whole rule."""
    return Notification.objects.filter(member=member)


def get_notifications_with_copied_titles(member: Member) -> QuerySet[Notification]:
    """Rows that outlive the record they name, so that its audience cannot be checked again."""
    return get_visible_notifications(member).filter(
        ref_collection="families", params__has_key="title"
    )


def filter_recent_notifications(
    notifications: QuerySet[Notification], member: Member
) -> QuerySet[Notification]:
    return notifications.filter(created_at__gte=get_history_cutoff())


def get_visible_settings(member: Member) -> QuerySet[NotificationSettings]:
    return NotificationSettings.objects.filter(member=member)


def get_readable_ids(member: Member, collection_name: str, record_ids: Iterable[UUID]) -> set[UUID]:
    """Return those of record_ids that member may read."""
    records = get_collections()[collection_name].get_visible(member)
    return set(records.filter(pk__in=record_ids).values_list("pk", flat=True))


def get_muted_member_ids(members: list[Member], category: NotificationCategory) -> set[UUID]:
    muted = NotificationSettings.objects.filter(
        member__in=members, **{f"{category}_enabled": False}
    )
    return set(muted.values_list("member_id", flat=True))


def get_live_devices() -> QuerySet[Device]:
    return Device.objects.filter(session_id__in=get_live_sessions().values("token_family"))


def count_unread_notifications(user_id: UUID) -> int:
    """Count across the user's families, as the app's icon badge does."""
    return Notification.objects.filter(
        member__user_id=user_id,
        member__status=MemberStatus.ACTIVE,
        family__deletion_requested_at=None,
        read_at=None,
        created_at__gte=get_history_cutoff(),
    ).count()
