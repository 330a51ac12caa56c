"""Reads StoreKit 2 transactions and App Store Server Notifications V2."""

import logging
from dataclasses import replace
from pathlib import Path
from typing import Any
from uuid import UUID

from cryptography import x509
from django.conf import settings
from django.utils import timezone

from porchlight.billing.models import Product, SubscriptionStatus
from porchlight.billing.stores.apple_signatures import decode_signed_payload, parse_timestamp
from porchlight.billing.stores.verifier import (
    InvalidPurchaseError,
    PurchaseReport,
    StoreUnavailableError,
)

logger = logging.getLogger(__name__)

# The values of a notification's data.status.
NOTIFICATION_STATUSES = {
    1: SubscriptionStatus.ACTIVE,
    2: SubscriptionStatus.ENDED,
    3: SubscriptionStatus.ON_HOLD,
    4: SubscriptionStatus.GRACE_PERIOD,
    5: SubscriptionStatus.ENDED,
}


class AppStoreVerifier:
    def __init__(self) -> None:
        root_file = settings.APP_STORE_ROOT_CERTIFICATE_FILE
        if not (settings.APP_STORE_BUNDLE_ID and settings.APP_STORE_APP_ID and root_file):
            logger.error("App Store purchase refused: an APP_STORE_* setting is missing")
            raise StoreUnavailableError()
        self.root = x509.load_der_x509_certificate(Path(root_file).read_bytes())

    def verify_receipt(self, receipt: str) -> PurchaseReport:
        """receipt is a transaction's jwsRepresentation, which says nothing about renewal."""
        transaction = decode_signed_payload(receipt, self.root)
        require_own_app(transaction)
        if transaction.get("productId") not in Product.values:
            raise InvalidPurchaseError()

        purchased_at = parse_timestamp(transaction["purchaseDate"])
        expires_at = parse_timestamp(transaction["expiresDate"])
        is_revoked = "revocationDate" in transaction
        is_active = (
            not (is_revoked or transaction.get("isUpgraded")) and expires_at > timezone.now()
        )
        account_token = transaction.get("appAccountToken")
        return PurchaseReport(
            reference=f"{transaction['environment']}/{transaction['originalTransactionId']}",
            family_id=UUID(account_token) if account_token else None,
            product_id=transaction["productId"],
            renewal_product_id=transaction["productId"] if is_active else None,
            status=SubscriptionStatus.ACTIVE if is_active else SubscriptionStatus.ENDED,
            expires_at=expires_at,
            purchased_at=purchased_at,
            # Unless it is revoked, it must not outrank any notification about the same period.
            reported_at=parse_timestamp(transaction["signedDate"]) if is_revoked else purchased_at,
        )

    def verify_notification(self, signed_payload: str) -> PurchaseReport | None:
        """Return None for a notification that concerns no subscription, such as TEST."""
        notification = decode_signed_payload(signed_payload, self.root)
        data = notification.get("data", {})
        if "signedRenewalInfo" not in data:
            return None
        require_own_app(data)
        is_production = data["environment"] == "Production"
        if is_production and str(data.get("appAppleId")) != settings.APP_STORE_APP_ID:
            raise InvalidPurchaseError()

        report = self.verify_receipt(data["signedTransactionInfo"])
        renewal = decode_signed_payload(data["signedRenewalInfo"], self.root)
        status = NOTIFICATION_STATUSES[data["status"]]
        is_in_grace = status == SubscriptionStatus.GRACE_PERIOD
        grace_end = renewal.get("gracePeriodExpiresDate") if is_in_grace else None
        return replace(
            report,
            status=status,
            renewal_product_id=renewal["autoRenewProductId"]
            if renewal["autoRenewStatus"]
            else None,
            expires_at=parse_timestamp(grace_end) if grace_end else report.expires_at,
            reported_at=parse_timestamp(notification["signedDate"]),
        )


def require_own_app(payload: dict[str, Any]) -> None:
    environments = (
        ["Production", "Sandbox"] if settings.APP_STORE_ACCEPTS_SANDBOX else ["Production"]
    )
    is_own_app = payload.get("bundleId") == settings.APP_STORE_BUNDLE_ID
    if not is_own_app or payload.get("environment") not in environments:
        raise InvalidPurchaseError()
