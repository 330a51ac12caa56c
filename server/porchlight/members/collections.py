from porchlight.families.selectors import get_visible_families
from porchlight.members import selectors
from porchlight.members.serializers.families import FamilySerializer
from porchlight.members.serializers.invites import InviteSerializer
from porchlight.members.serializers.members import MemberSerializer
from porchlight.members.services.invites import expire_obsolete_invites
from porchlight.sync.registry import Collection

FAMILIES = Collection("families", FamilySerializer, get_visible_families, is_flat=False)
MEMBERS = Collection(
    "members", MemberSerializer, selectors.get_members_with_accounts, is_flat=False
)
INVITES = Collection(
    "invites",
    InviteSerializer,
    selectors.get_visible_invites,
    filter_working_set=selectors.filter_unexpired_invites,
    on_member_change=expire_obsolete_invites,
)

COLLECTIONS = [FAMILIES, MEMBERS, INVITES]
