from django.urls import path

from porchlight.exports import views
from porchlight.sync.viewsets import FAMILY_PREFIX, build_collection_urls

urlpatterns = [
    path(f"{FAMILY_PREFIX}/events/import", views.CalendarImportView.as_view()),
    *build_collection_urls(views.ExportViewSet),
]
