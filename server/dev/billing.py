"""Accepts the unsigned JSON receipts of the app's fake store (dev/fakes/billing.tsx)."""

import json
from datetime import datetime
from uuid import UUID

from django.utils import timezone

from porchlight.billing.models import Product, SubscriptionStatus
from porchlight.billing.stores.verifier import InvalidPurchaseError, PurchaseReport


class FakePurchaseVerifier:
    def verify_receipt(self, receipt: str) -> PurchaseReport:
        try:
            fields = json.loads(receipt)
            expires_at = datetime.fromisoformat(fields["expires_at"])
            is_active = expires_at > timezone.now()
            return PurchaseReport(
                reference=fields["reference"],
                family_id=UUID(fields["family_id"]),
                product_id=Product(fields["product_id"]),
                renewal_product_id=fields["product_id"] if is_active else None,
                status=SubscriptionStatus.ACTIVE if is_active else SubscriptionStatus.ENDED,
                expires_at=expires_at,
                purchased_at=datetime.fromisoformat(fields["purchased_at"]),
                reported_at=timezone.now(),
            )
        except (KeyError, TypeError, ValueError) as error:
            raise InvalidPurchaseError() from error
