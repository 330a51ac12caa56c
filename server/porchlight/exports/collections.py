from porchlight.exports import selectors, serializers, services
from porchlight.sync.registry import Collection

EXPORTS = Collection(
    "exports",
    serializers.ExportSerializer,
    selectors.get_visible_exports,
    on_member_change=services.expire_exports,
    purge_member=services.delete_exports,
)

COLLECTIONS = [EXPORTS]
