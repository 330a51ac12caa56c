from datetime import timedelta
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from porchlight.billing.collections import SUBSCRIPTIONS
from porchlight.billing.models import Store
from porchlight.billing.serializers import (
    AppStoreNotificationSerializer,
    PurchaseSerializer,
    SubscriptionSerializer,
)
from porchlight.billing.services import apply_report, record_purchase
from porchlight.billing.stores.apple import AppStoreVerifier
from porchlight.core.rate_limits import RateLimit
from porchlight.families.roles import require_owner
from porchlight.sync.viewsets import CollectionViewSet, FamilyView

PURCHASE_LIMIT = RateLimit("purchase", max_count=100, window=timedelta(hours=1))


class SubscriptionViewSet(CollectionViewSet):
    collection = SUBSCRIPTIONS


class PurchaseView(FamilyView):
    serializer_class = PurchaseSerializer

    @extend_schema(responses=SubscriptionSerializer)
    def post(self, request: Request, family_id: UUID) -> Response:
        """Verify a receipt with its store, and record the subscription. Safe to repeat."""
        require_owner(self.member)
        fields = self.get_validated_data()
        PURCHASE_LIMIT.count_attempt(self.member.user_id)
        subscription = record_purchase(family_id=family_id, **fields)
        return Response(SubscriptionSerializer(subscription).data)


class AppStoreNotificationView(APIView):
    # The payload's signature authenticates the sender.
    authentication_classes = []
    permission_classes = []

    @extend_schema(request=AppStoreNotificationSerializer, responses={200: None})
    def post(self, request: Request) -> Response:
        """Receive an App Store Server Notification V2. Apple retries until it gets a 200."""
        serializer = AppStoreNotificationSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        report = AppStoreVerifier().verify_notification(serializer.validated_data["signedPayload"])
        if report:
            apply_report(store=Store.APP_STORE, report=report)
        return Response()
