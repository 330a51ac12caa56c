from typing import Any
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils.translation import gettext as _

from porchlight.chat.access import update_chat_access
from porchlight.chat.models import DirectMessagePermission, Message, Thread, ThreadMember
from porchlight.chat.selectors import get_own_thread_members, get_recipients, get_visible_threads
from porchlight.chat.serializers import MessageSerializer
from porchlight.core.errors import ForbiddenError
from porchlight.families.models import Member
from porchlight.families.roles import require_parent
from porchlight.notifications.models import NotificationCategory
from porchlight.notifications.services import send_push
from porchlight.sync.broadcast import emit_to_sessions, get_session_ids
from porchlight.sync.writes import FamilyWrite


def send_message(*, write: FamilyWrite, actor: Member, thread_id: UUID, **fields: Any) -> Message:
    """The one path of a new message, over REST and over the socket."""
    thread = get_object_or_404(get_visible_threads(actor), id=thread_id)
    if not thread.is_writable:
        raise ForbiddenError(
            code="direct_message_not_allowed",
            message=_("You can’t message this person right now. Ask a parent."),
        )
    message = append_message(thread, write=write, sender=actor, **fields)
    transaction.on_commit(lambda: emit_new_message(message), robust=True)
    send_push(
        write=write,
        type="chat_message",
        category=NotificationCategory.CHAT,
        record=thread,
        recipients=get_recipients(message),
        actor=actor,
    )
    return message


def append_message(thread: Thread, *, write: FamilyWrite, **fields: Any) -> Message:
    write.update_record(thread, last_sequence=thread.last_sequence + 1)
    return write.create_record(Message, thread=thread, sequence=thread.last_sequence, **fields)


def emit_new_message(message: Message) -> None:
    payload = {"family_id": message.family_id, "message": dict(MessageSerializer(message).data)}
    emit_to_sessions("message:new", payload, get_session_ids(get_recipients(message)))


def delete_message(message: Message, *, write: FamilyWrite, actor: Member) -> None:
    is_moderator = actor.is_parent and message.thread.is_family
    if message.sender_id != actor.id and not is_moderator:
        raise ForbiddenError(message=_("You can only delete your own messages."))
    write.delete_record(message)


def mark_thread_read(
    *, write: FamilyWrite, actor: Member, thread_id: UUID, sequence: int
) -> ThreadMember:
    """Advance the actor's read position. It never moves back, nor past the last message."""
    rows = get_own_thread_members(actor).select_related("thread")
    thread_member = get_object_or_404(rows, thread=thread_id)
    read_sequence = min(sequence, thread_member.thread.last_sequence)
    if read_sequence > thread_member.read_sequence:
        write.update_record(thread_member, read_sequence=read_sequence)
    return thread_member


def update_permission(
    permission: DirectMessagePermission, *, write: FamilyWrite, actor: Member, **fields: Any
) -> None:
    require_parent(actor)
    write.update_record(permission, **fields)
    update_chat_access(write)


def handle_member_change(write: FamilyWrite, member: Member) -> None:
    update_chat_access(write)


def purge_messages(write: FamilyWrite, member: Member) -> None:
    write.delete_records(Message.objects.filter(sender=member))
