from porchlight.sync.viewsets import build_collection_urls
from porchlight.tasks import views

urlpatterns = build_collection_urls(views.TaskViewSet)
