from django.urls import path

from porchlight.billing import views
from porchlight.sync.viewsets import FAMILY_PREFIX, build_collection_urls

urlpatterns = [
    *build_collection_urls(views.SubscriptionViewSet),
    path(f"{FAMILY_PREFIX}/purchases", views.PurchaseView.as_view()),
    path("api/v1/app-store/notifications", views.AppStoreNotificationView.as_view()),
]
