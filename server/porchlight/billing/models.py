from datetime import datetime, timedelta

from django.db import models

from porchlight.families.models import FamilyRecord, Tier

MAX_REFERENCE_LENGTH = 1000
# Keeps a renewing subscription in force until the server learns of its renewal.
RENEWAL_MARGIN = timedelta(days=3)


class Store(models.TextChoices):
    APP_STORE = "app_store"
    PLAY_STORE = "play_store"


class Product(models.TextChoices):
    """The product ids, which are the same in both stores."""

    PREMIUM_MONTHLY = "premium_monthly"
    PREMIUM_YEARLY = "premium_yearly"
    FAMILY_PLUS_MONTHLY = "family_plus_monthly"
    FAMILY_PLUS_YEARLY = "family_plus_yearly"


PRODUCT_TIERS: dict[str, Tier] = {
    Product.PREMIUM_MONTHLY: Tier.PREMIUM,
    Product.PREMIUM_YEARLY: Tier.PREMIUM,
    Product.FAMILY_PLUS_MONTHLY: Tier.FAMILY_PLUS,
    Product.FAMILY_PLUS_YEARLY: Tier.FAMILY_PLUS,
}


class SubscriptionStatus(models.TextChoices):
    ACTIVE = "active"
    # A payment failed, and the store keeps the subscription in force while it retries.
    GRACE_PERIOD = "grace_period"
    # Not in force, but it can resume: paused, or still unpaid after the grace period.
    ON_HOLD = "on_hold"
    ENDED = "ended"


ENTITLED_STATUSES = (SubscriptionStatus.ACTIVE, SubscriptionStatus.GRACE_PERIOD)


class Subscription(FamilyRecord):
    """The latest verified state of one store subscription."""

    store = models.CharField(max_length=16, choices=Store)
    # Apple's original transaction id, or Google's purchase token.
    reference = models.CharField(max_length=MAX_REFERENCE_LENGTH)
    # Google issues a new token for each change of plan. This is the previous one.
    replaced_reference = models.CharField(
        max_length=MAX_REFERENCE_LENGTH, blank=True, db_index=True
    )
    product_id = models.CharField(max_length=32, choices=Product)
    # The product of the next period. Null when the subscription will not renew.
    renewal_product_id = models.CharField(max_length=32, choices=Product, null=True)  # noqa: DJ001
    status = models.CharField(max_length=16, choices=SubscriptionStatus)
    expires_at = models.DateTimeField()
    # Together they order the store's reports, which can arrive repeated and out of order.
    purchased_at = models.DateTimeField()
    reported_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["store", "reference"], name="subscription_one_family")
        ]

    @property
    def tier(self) -> Tier:
        return PRODUCT_TIERS[self.product_id]

    @property
    def access_ends_at(self) -> datetime:
        return self.expires_at + RENEWAL_MARGIN if self.renewal_product_id else self.expires_at
