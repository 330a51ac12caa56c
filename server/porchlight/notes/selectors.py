from django.db.models import Q, QuerySet

from porchlight.families.models import HOUSEHOLD_ROLES, Member
from porchlight.notes.models import Note


def get_visible_notes(member: Member) -> QuerySet[Note]:
    if member.role not in HOUSEHOLD_ROLES:
        return Note.objects.none()
    return Note.objects.filter(
        Q(author=member) | Q(is_family_visible=True) | Q(visible_to_ids__contains=[member.id]),
        family_id=member.family_id,
    )
