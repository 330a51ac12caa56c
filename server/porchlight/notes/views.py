from porchlight.notes import collections, services
from porchlight.sync.viewsets import WritableCollectionViewSet


class NoteViewSet(WritableCollectionViewSet):
    """The member's own notes, and those shared with them."""

    collection = collections.NOTES
    create_service = services.create_note
    update_service = services.update_note
    delete_service = services.delete_note
