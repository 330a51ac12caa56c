"""Only verified store reports change a family's tier."""

import logging
from dataclasses import asdict
from uuid import UUID

from django.db import connection, transaction
from django.utils import timezone
from django.utils.translation import gettext as _

from porchlight.billing.models import Store, Subscription, SubscriptionStatus
from porchlight.billing.selectors import (
    find_best_subscription,
    get_play_subscriptions_due_for_check,
)
from porchlight.billing.stores.verifier import PurchaseReport, get_verifier
from porchlight.core.errors import ApiError, ConflictError
from porchlight.families.models import Family, Tier
from porchlight.sync.writes import FamilyWrite, lock_family

logger = logging.getLogger(__name__)


def record_purchase(*, family_id: UUID, store: str, receipt: str) -> Subscription:
    report = get_verifier(store).verify_receipt(receipt)
    subscription = apply_report(store=store, report=report, claimant_id=family_id)
    if subscription is None or subscription.family_id != family_id:
        raise ConflictError(
            code="subscription_in_use",
            message=_("This store account’s subscription belongs to another family."),
        )
    return subscription


@transaction.atomic
def apply_report(
    *, store: str, report: PurchaseReport, claimant_id: UUID | None = None
) -> Subscription | None:
    """Store report unless a newer one is stored. Return None when it has no family.

    The subscription goes to the first of these families that still exists: the one that the
    purchase names, the one that already has it, and claimant_id.
    """
    with connection.cursor() as cursor:
        # The family locks cannot order two families that claim one subscription.
        cursor.execute("SELECT pg_advisory_xact_lock(hashtext(%s))", [report.reference])
    stored = Subscription.objects.filter(store=store, reference=report.reference).first()
    fields = asdict(report)
    named_family_id = fields.pop("family_id")
    if stored and not is_newer_report(report, stored):
        named_family_id = None
        fields = {name: getattr(stored, name) for name in fields}

    stored_family_id = stored.family_id if stored else None
    family_id = find_existing_family(named_family_id, stored_family_id, claimant_id)
    if family_id is None:
        return None
    if stored and stored.family_id != family_id:
        with lock_family(stored.family_id) as write:
            write.delete_record(stored)
            update_family_tier(write)
        stored = None

    with lock_family(family_id) as write:
        if Subscription.objects.filter(store=store, replaced_reference=report.reference).exists():
            fields["status"] = SubscriptionStatus.ENDED
        if stored:
            subscription = write.update_record(stored, **fields)
        else:
            subscription = write.create_record(Subscription, store=store, **fields)
        end_replaced_subscription(write, subscription)
        update_family_tier(write)
    return subscription


def is_newer_report(report: PurchaseReport, stored: Subscription) -> bool:
    return (report.purchased_at, report.reported_at) > (stored.purchased_at, stored.reported_at)


def find_existing_family(*family_ids: UUID | None) -> UUID | None:
    families = Family.objects.filter(deletion_requested_at=None)
    for family_id in family_ids:
        if family_id and families.filter(id=family_id).exists():
            return family_id
    return None


def end_replaced_subscription(write: FamilyWrite, subscription: Subscription) -> None:
    """Google can go on reporting a replaced purchase token as active."""
    replaced = (
        Subscription.objects.filter(
            store=subscription.store, reference=subscription.replaced_reference
        )
        .exclude(status=SubscriptionStatus.ENDED)
        .first()
    )
    if replaced is None:
        return
    if replaced.family_id == write.family.id:
        write.update_record(replaced, status=SubscriptionStatus.ENDED)
        return
    with lock_family(replaced.family_id) as other_write:
        other_write.update_record(replaced, status=SubscriptionStatus.ENDED)
        update_family_tier(other_write)


def update_family_tier(write: FamilyWrite) -> None:
    best = find_best_subscription(write.family.id)
    tier, expires_at = (best.tier, best.access_ends_at) if best else (Tier.FREE, None)
    if (tier, expires_at) != (write.family.tier, write.family.tier_expires_at):
        write.update_record(write.family, tier=tier, tier_expires_at=expires_at)


def recheck_play_subscriptions() -> None:
    for subscription in get_play_subscriptions_due_for_check():
        try:
            report = get_verifier(Store.PLAY_STORE).verify_receipt(subscription.reference)
        except ApiError as error:
            # The stored state stays, and lapses by itself if no later check succeeds.
            logger.warning("Check of subscription %s failed: %s", subscription.id, error.code)
        else:
            apply_report(store=Store.PLAY_STORE, report=report)


def update_expired_tiers() -> None:
    """An expired tier already acts as Free. This lets a family's second subscription take over."""
    expired = Family.objects.filter(tier_expires_at__lte=timezone.now())
    for family_id in expired.values_list("id", flat=True):
        with lock_family(family_id) as write:
            update_family_tier(write)
