from rest_framework import serializers

from porchlight.billing.models import Store, Subscription
from porchlight.sync.serializers import RecordSerializer

# Apple's transactions carry a certificate chain, and are about 6,000 characters long.
MAX_RECEIPT_LENGTH = 20_000
MAX_NOTIFICATION_LENGTH = 100_000


class SubscriptionSerializer(RecordSerializer):
    class Meta:
        model = Subscription
        fields = ["id", "store", "product_id", "renewal_product_id", "status", "expires_at"]


class PurchaseSerializer(serializers.Serializer):
    store = serializers.ChoiceField(Store.values)
    receipt = serializers.CharField(max_length=MAX_RECEIPT_LENGTH)


class AppStoreNotificationSerializer(serializers.Serializer):
    signedPayload = serializers.CharField(max_length=MAX_NOTIFICATION_LENGTH)  # noqa: N815
