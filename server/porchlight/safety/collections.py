from porchlight.safety import selectors, serializers
from porchlight.safety.services import retention
from porchlight.sync.registry import Collection

SAFE_PLACES = Collection(
    "safe-places", serializers.SafePlaceSerializer, selectors.get_visible_places
)
CHILD_LOCATIONS = Collection(
    "child-locations",
    serializers.ChildLocationSerializer,
    selectors.get_visible_locations,
    on_member_change=retention.apply_member_change,
    purge_member=retention.purge_member_records,
)
LOCATION_REQUESTS = Collection(
    "location-requests", serializers.LocationRequestSerializer, selectors.get_visible_requests
)
SAFETY_ALERTS = Collection(
    "safety-alerts", serializers.SafetyAlertSerializer, selectors.get_visible_alerts
)

COLLECTIONS = [SAFE_PLACES, CHILD_LOCATIONS, LOCATION_REQUESTS, SAFETY_ALERTS]
