from django.urls import path

from porchlight.members import views
from porchlight.sync.viewsets import build_collection_urls

urlpatterns = [
    path("api/v1/me", views.MeView.as_view()),
    path("api/v1/families", views.CreateFamilyView.as_view()),
    path("api/v1/invites/accept", views.AcceptInviteView.as_view()),
    *build_collection_urls(views.MemberViewSet, views.InviteViewSet),
]
