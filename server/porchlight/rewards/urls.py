from porchlight.rewards import views
from porchlight.sync.viewsets import build_collection_urls

urlpatterns = build_collection_urls(
    views.RewardViewSet, views.RedemptionViewSet, views.PointTransactionViewSet
)
