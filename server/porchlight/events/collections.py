from porchlight.events import selectors, serializers, services
from porchlight.sync.registry import Collection

EVENTS = Collection(
    "events",
    serializers.EventSerializer,
    selectors.get_visible_events,
    filter_working_set=selectors.filter_current_events,
    purge_member=services.purge_health_events,
)

COLLECTIONS = [EVENTS]
