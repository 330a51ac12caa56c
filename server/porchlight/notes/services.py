from typing import Any

from django.utils import timezone
from django.utils.translation import gettext as _

from porchlight.core.errors import ConflictError, ForbiddenError
from porchlight.families.models import AUTHOR_ROLES, Member
from porchlight.families.roles import require_role
from porchlight.notes.models import Note
from porchlight.sync.writes import FamilyWrite

CONTENT_FIELDS = {"title", "body", "attachment_keys"}
MAX_NOTE_COUNT_PER_AUTHOR = 2000


def can_write_notes(member: Member) -> bool:
    return member.is_active and member.role in AUTHOR_ROLES


def require_note_editor(note: Note, actor: Member) -> None:
    """Parents take over a shared note once its author can no longer change it."""
    is_editor = note.author_id == actor.id if can_write_notes(note.author) else actor.is_parent
    if not is_editor:
        raise ForbiddenError(message=_("Only the person who wrote this note can change it."))


def create_note(*, write: FamilyWrite, actor: Member, **fields: Any) -> Note:
    require_role(actor, *AUTHOR_ROLES)
    if Note.objects.filter(author=actor).count() >= MAX_NOTE_COUNT_PER_AUTHOR:
        raise ConflictError(code="too_many_notes", message=_("You can keep up to 2,000 notes."))
    return write.create_record(Note, author=actor, **fields)


def update_note(note: Note, *, write: FamilyWrite, actor: Member, **fields: Any) -> None:
    require_note_editor(note, actor)
    if fields.keys() & CONTENT_FIELDS:
        fields["edited_at"] = timezone.now()
    write.update_record(note, **fields)


def delete_note(note: Note, *, write: FamilyWrite, actor: Member) -> None:
    require_note_editor(note, actor)
    write.delete_record(note)


def purge_private_notes(write: FamilyWrite, member: Member) -> None:
    write.delete_records(
        Note.objects.filter(
            author=member, is_family_visible=False, visible_to_ids__contained_by=[member.id]
        )
    )
