from porchlight.notes import selectors, serializers, services
from porchlight.sync.registry import Collection

NOTES = Collection(
    "notes",
    serializers.NoteSerializer,
    selectors.get_visible_notes,
    media_fields=("attachment_keys",),
    purge_member=services.purge_private_notes,
)

COLLECTIONS = [NOTES]
