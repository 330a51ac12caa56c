from django.db.models import QuerySet

from porchlight.exports.models import Export
from porchlight.families.models import Member


def get_visible_exports(member: Member) -> QuerySet[Export]:
    return Export.objects.filter(member=member)
