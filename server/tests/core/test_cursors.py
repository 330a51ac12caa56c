from uuid import uuid4

from porchlight.core.cursors import MAX_PARAMETER_COUNT
from porchlight.families.models import Member


def test_lookup_takes_more_values_than_the_protocol_allows(demo):
    member_ids = [demo.child.id, *(uuid4() for _ in range(MAX_PARAMETER_COUNT))]

    members = Member.objects.filter(id__in=member_ids).exclude(display_name="100% 'quoted'")

    assert list(members) == [demo.child]
