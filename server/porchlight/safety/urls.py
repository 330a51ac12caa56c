from porchlight.safety import views
from porchlight.sync.viewsets import build_collection_urls

urlpatterns = build_collection_urls(
    views.SafePlaceViewSet,
    views.ChildLocationViewSet,
    views.LocationRequestViewSet,
    views.SafetyAlertViewSet,
)
