from porchlight.families.selectors import get_visible_families, get_visible_members
from porchlight.members import selectors, serializers
from porchlight.sync.registry import Collection

FAMILIES = Collection("families", serializers.FamilySerializer, get_visible_families, is_flat=False)
MEMBERS = Collection("members", serializers.MemberSerializer, get_visible_members, is_flat=False)
INVITES = Collection(
    "invites",
    serializers.InviteSerializer,
    selectors.get_visible_invites,
    filter_working_set=selectors.filter_unexpired_invites,
)

COLLECTIONS = [FAMILIES, MEMBERS, INVITES]
