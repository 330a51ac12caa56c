from porchlight.routines import views
from porchlight.sync.viewsets import build_collection_urls

urlpatterns = build_collection_urls(views.RoutineViewSet, views.RoutineRunViewSet)
