"""Looks up a purchase token with the Play Developer API's purchases.subscriptionsv2.get."""

import logging
import re
from datetime import datetime
from typing import Any
from uuid import UUID

import httpx
from django.conf import settings
from django.utils import timezone

from porchlight.billing.models import MAX_REFERENCE_LENGTH, Product, SubscriptionStatus
from porchlight.billing.stores.verifier import (
    InvalidPurchaseError,
    PendingPurchaseError,
    PurchaseReport,
    StoreUnavailableError,
)
from porchlight.core.service_accounts import REQUEST_TIMEOUT_SECONDS, get_access_token

logger = logging.getLogger(__name__)

SCOPE = "https://www.googleapis.com/auth/androidpublisher"
# The token becomes a segment of the URL's path.
TOKEN_PATTERN = re.compile(r"\w[\w.-]*", re.ASCII)
# The token is malformed, is another app's, or expired more than 60 days ago.
UNKNOWN_TOKEN_STATUS_CODES = (400, 404, 410)

STATUSES = {
    "SUBSCRIPTION_STATE_ACTIVE": SubscriptionStatus.ACTIVE,
    # Renewal is off, and the paid period runs until expiryTime.
    "SUBSCRIPTION_STATE_CANCELED": SubscriptionStatus.ACTIVE,
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD": SubscriptionStatus.GRACE_PERIOD,
    "SUBSCRIPTION_STATE_ON_HOLD": SubscriptionStatus.ON_HOLD,
    "SUBSCRIPTION_STATE_PAUSED": SubscriptionStatus.ON_HOLD,
    "SUBSCRIPTION_STATE_EXPIRED": SubscriptionStatus.ENDED,
}


class PlayStoreVerifier:
    def __init__(self) -> None:
        if not (settings.PLAY_STORE_PACKAGE_NAME and settings.PLAY_STORE_SERVICE_ACCOUNT_FILE):
            logger.error("Play Store purchase refused: a PLAY_STORE_* setting is missing")
            raise StoreUnavailableError()

    def verify_receipt(self, receipt: str) -> PurchaseReport:
        """receipt is a purchase token."""
        if len(receipt) > MAX_REFERENCE_LENGTH or not TOKEN_PATTERN.fullmatch(receipt):
            raise InvalidPurchaseError()
        requested_at = timezone.now()
        purchase = fetch_purchase(receipt)
        state = purchase["subscriptionState"]
        if state == "SUBSCRIPTION_STATE_PENDING":
            raise PendingPurchaseError()
        if state not in STATUSES:
            raise InvalidPurchaseError()

        # A deferred change of plan lists both products, and the next one has no expiry yet.
        item = max((item for item in purchase["lineItems"] if "expiryTime" in item), key=get_expiry)
        if item["productId"] not in Product.values:
            raise InvalidPurchaseError()
        account_id = purchase.get("externalAccountIdentifiers", {}).get(
            "obfuscatedExternalAccountId"
        )
        is_cancelled = state == "SUBSCRIPTION_STATE_CANCELED"
        return PurchaseReport(
            reference=receipt,
            replaced_reference=purchase.get("linkedPurchaseToken", ""),
            family_id=parse_family_id(account_id),
            product_id=item["productId"],
            renewal_product_id=None if is_cancelled else get_renewal_product_id(item),
            status=STATUSES[state],
            expires_at=get_expiry(item),
            purchased_at=datetime.fromisoformat(purchase["startTime"]),
            reported_at=requested_at,
        )


def fetch_purchase(token: str) -> dict[str, Any]:
    url = (
        f"{settings.PLAY_STORE_API_URL}/androidpublisher/v3/applications/"
        f"{settings.PLAY_STORE_PACKAGE_NAME}/purchases/subscriptionsv2/tokens/{token}"
    )
    try:
        bearer = get_access_token(key_file=settings.PLAY_STORE_SERVICE_ACCOUNT_FILE, scope=SCOPE)
        headers = {"Authorization": f"Bearer {bearer}"}
        response = httpx.get(url, headers=headers, timeout=REQUEST_TIMEOUT_SECONDS)
    except httpx.HTTPError as error:
        logger.error("Play Developer API request failed: %r", error)
        raise StoreUnavailableError() from error
    if response.status_code in UNKNOWN_TOKEN_STATUS_CODES:
        raise InvalidPurchaseError()
    if not response.is_success:
        logger.error("Play Developer API answered with status %d", response.status_code)
        raise StoreUnavailableError()
    return response.json()


def get_expiry(item: dict[str, Any]) -> datetime:
    return datetime.fromisoformat(item["expiryTime"])


def get_renewal_product_id(item: dict[str, Any]) -> str | None:
    if replacement := item.get("deferredItemReplacement"):
        return replacement["productId"]
    return item["productId"] if item.get("autoRenewingPlan", {}).get("autoRenewEnabled") else None


def parse_family_id(account_id: str | None) -> UUID | None:
    try:
        return UUID(account_id) if account_id else None
    except ValueError as error:
        raise InvalidPurchaseError() from error
