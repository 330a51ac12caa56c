from porchlight.school import selectors, serializers, services
from porchlight.sync.registry import Collection

SCHOOL_PERIODS = Collection(
    "school-periods",
    serializers.SchoolPeriodSerializer,
    selectors.get_visible_periods,
    # These two hooks cover all four school collections.
    on_member_change=services.resend_school_records,
    purge_member=services.purge_school_records,
)
GRADES = Collection("grades", serializers.GradeSerializer, selectors.get_visible_grades)
SCHOOL_CONTACTS = Collection(
    "school-contacts", serializers.SchoolContactSerializer, selectors.get_visible_contacts
)
SCHOOL_NOTES = Collection(
    "school-notes", serializers.SchoolNoteSerializer, selectors.get_visible_notes
)

COLLECTIONS = [SCHOOL_PERIODS, GRADES, SCHOOL_CONTACTS, SCHOOL_NOTES]
