from django.urls import path

from porchlight.media import views

urlpatterns = [
    path("api/v1/media", views.MediaUploadView.as_view()),
    path("api/v1/media/<uuid:key>", views.MediaView.as_view()),
]
