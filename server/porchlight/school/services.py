from typing import Any

from django.utils.translation import gettext as _

from porchlight.core.errors import ConflictError
from porchlight.families.models import Member
from porchlight.families.roles import require_parent
from porchlight.school.models import Grade, SchoolContact, SchoolNote, SchoolPeriod, SchoolRecord
from porchlight.sync.writes import FamilyWrite

MAX_RECORD_COUNTS_PER_CHILD: dict[type[SchoolRecord], int] = {
    SchoolPeriod: 150,
    Grade: 3000,
    SchoolContact: 200,
    SchoolNote: 500,
}
SCHOOL_MODELS = list(MAX_RECORD_COUNTS_PER_CHILD)


def create_school_record(
    model: type[SchoolRecord], *, write: FamilyWrite, actor: Member, **fields: Any
) -> SchoolRecord:
    require_parent(actor)
    max_count = MAX_RECORD_COUNTS_PER_CHILD[model]
    if model._default_manager.filter(child_id=fields["child_id"]).count() >= max_count:
        message = _("This holds up to %(max_count)d entries for each child.")
        raise ConflictError(code="school_records_full", message=message % {"max_count": max_count})
    return write.create_record(model, **fields)


def update_school_record(
    record: SchoolRecord, *, write: FamilyWrite, actor: Member, **fields: Any
) -> None:
    require_parent(actor)
    write.update_record(record, **fields)


def delete_school_record(record: SchoolRecord, *, write: FamilyWrite, actor: Member) -> None:
    require_parent(actor)
    write.delete_record(record)


def resend_school_records(write: FamilyWrite, member: Member) -> None:
    """A member's school records are visible only while the member is an active child."""
    for model in SCHOOL_MODELS:
        write.record_queryset(model._default_manager.filter(child=member))


def purge_school_records(write: FamilyWrite, member: Member) -> None:
    for model in SCHOOL_MODELS:
        write.delete_records(model._default_manager.filter(child=member))
