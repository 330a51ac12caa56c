from django.urls import path
from django.views.generic import TemplateView

from porchlight.members.views import accounts, families, invites, members, pages
from porchlight.sync.viewsets import FAMILY_PREFIX, build_collection_urls

urlpatterns = [
    path("api/v1/me", accounts.MeView.as_view()),
    path("api/v1/me/delete", accounts.DeleteAccountView.as_view()),
    path("api/v1/time-zones", families.TimeZonesView.as_view()),
    path("api/v1/families", families.CreateFamilyView.as_view()),
    path("api/v1/invites/accept", invites.AcceptInviteView.as_view()),
    path(FAMILY_PREFIX, families.UpdateFamilyView.as_view()),
    path(f"{FAMILY_PREFIX}/transfer", families.TransferOwnershipView.as_view()),
    path(f"{FAMILY_PREFIX}/leave", families.LeaveFamilyView.as_view()),
    path(f"{FAMILY_PREFIX}/delete", families.DeleteFamilyView.as_view()),
    *build_collection_urls(members.MemberViewSet, invites.InviteViewSet),
    path("privacy", pages.LegalPageView.as_view(template_name="members/privacy.html")),
    path("terms", pages.LegalPageView.as_view(template_name="members/terms.html")),
    path("accounts/delete", pages.DeleteAccountPageView.as_view(), name="delete-account"),
    path(
        "accounts/deleted",
        TemplateView.as_view(template_name="members/account_deleted.html"),
        name="account-deleted",
    ),
]
