"""What every store's verifier returns and raises."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string
from django.utils.translation import gettext_lazy as _

from porchlight.billing.models import SubscriptionStatus
from porchlight.core.errors import ApiError, UnavailableError


class InvalidPurchaseError(ApiError):
    code = "invalid_purchase"
    message = _("The store couldn’t confirm this purchase.")


class PendingPurchaseError(ApiError):
    status_code = 409
    code = "purchase_pending"
    message = _("The store hasn’t received the payment yet. Your plan starts once it has.")


class StoreUnavailableError(UnavailableError):
    code = "store_unavailable"
    message = _("We can’t check purchases with the store right now. Try again later.")


@dataclass(frozen=True)
class PurchaseReport:
    """A store's verified statement about a subscription. See Subscription for the fields."""

    reference: str
    # The family that the app named to the store. None for a purchase made outside the app.
    family_id: UUID | None
    product_id: str
    renewal_product_id: str | None
    status: SubscriptionStatus
    expires_at: datetime
    purchased_at: datetime
    reported_at: datetime
    replaced_reference: str = ""


class PurchaseVerifier(Protocol):
    def verify_receipt(self, receipt: str) -> PurchaseReport: ...


def get_verifier(store: str) -> PurchaseVerifier:
    return import_string(settings.PURCHASE_VERIFIERS[store])()
