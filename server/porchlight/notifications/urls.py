from django.urls import path

from porchlight.notifications import views
from porchlight.sync.viewsets import build_collection_urls

urlpatterns = [
    path("api/v1/devices", views.DeviceView.as_view()),
    *build_collection_urls(views.NotificationViewSet, views.NotificationSettingsViewSet),
]
