from functools import partial

from porchlight.school import collections, services
from porchlight.school.models import Grade, SchoolContact, SchoolNote, SchoolPeriod
from porchlight.sync.viewsets import WritableCollectionViewSet


class SchoolRecordViewSet(WritableCollectionViewSet):
    update_service = services.update_school_record
    delete_service = services.delete_school_record


class SchoolPeriodViewSet(SchoolRecordViewSet):
    """The lessons of a child's weekly timetable."""

    collection = collections.SCHOOL_PERIODS
    create_service = partial(services.create_school_record, SchoolPeriod)


class GradeViewSet(SchoolRecordViewSet):
    """A child's grades. The value is free text."""

    collection = collections.GRADES
    create_service = partial(services.create_school_record, Grade)


class SchoolContactViewSet(SchoolRecordViewSet):
    """Teachers and offices of a child's school."""

    collection = collections.SCHOOL_CONTACTS
    create_service = partial(services.create_school_record, SchoolContact)


class SchoolNoteViewSet(SchoolRecordViewSet):
    """Notes about a child's school."""

    collection = collections.SCHOOL_NOTES
    create_service = partial(services.create_school_record, SchoolNote)
