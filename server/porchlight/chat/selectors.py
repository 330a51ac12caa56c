from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import OuterRef, Q, QuerySet, Subquery

from porchlight.chat.models import DirectMessagePermission, Message, Thread, ThreadMember
from porchlight.families.models import Member, Role
from porchlight.families.selectors import get_active_members

RECENT_MESSAGE_COUNT = 50
# Badges show "99+" from here, so the count of cached unread messages is exact or capped.
MAX_UNREAD_COUNT = 100


def get_own_thread_members(member: Member) -> QuerySet[ThreadMember]:
    return ThreadMember.objects.filter(member=member)


def get_visible_threads(member: Member) -> QuerySet[Thread]:
    return Thread.objects.filter(thread_members__member=member)


def get_visible_thread_members(member: Member) -> QuerySet[ThreadMember]:
    return ThreadMember.objects.filter(thread__in=get_own_thread_members(member).values("thread"))


def get_visible_messages(member: Member) -> QuerySet[Message]:
    """A service worker reads the family thread only from the time they were given chat."""
    own_rows = get_own_thread_members(member)
    messages = Message.objects.filter(thread__in=own_rows.values("thread"))
    if member.role != Role.SERVICE_WORKER:
        return messages
    joined_sequence = own_rows.filter(thread__is_family=True).values("joined_sequence")
    return messages.filter(Q(thread__is_family=False) | Q(sequence__gt=Subquery(joined_sequence)))


def filter_recent_messages(messages: QuerySet[Message], member: Member) -> QuerySet[Message]:
    """Each thread's newest messages without gaps: the recent ones, and the unread ones.

    Both subqueries read only the end of the (thread, sequence) index.
    """
    newest = Message.objects.filter(thread=OuterRef("thread")).order_by("-sequence")
    unread = newest.filter(sequence__gt=OuterRef("read_sequence")).exclude(sender=member)
    rows = get_own_thread_members(member).values_list(
        "thread",
        ArraySubquery(newest.values("sequence")[:RECENT_MESSAGE_COUNT]),
        ArraySubquery(unread.values("sequence")[:MAX_UNREAD_COUNT]),
    )
    ranges = Q()
    for thread_id, recent_sequences, unread_sequences in rows:
        if recent_sequences:
            ranges |= Q(thread=thread_id, sequence__gte=min(recent_sequences + unread_sequences))
    return messages.filter(ranges) if ranges else messages.none()


def get_visible_permissions(member: Member) -> QuerySet[DirectMessagePermission]:
    if not member.is_parent:
        return DirectMessagePermission.objects.none()
    return DirectMessagePermission.objects.filter(family_id=member.family_id)


def get_recipients(message: Message) -> QuerySet[Member]:
    """The members who were in the thread when message was sent and still are, with its sender."""
    rows = ThreadMember.objects.filter(
        thread=message.thread_id, joined_sequence__lt=message.sequence
    )
    return get_active_members(message.family_id).filter(id__in=rows.values("member"))
