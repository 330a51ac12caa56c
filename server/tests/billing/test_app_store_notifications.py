from itertools import permutations

import pytest

from porchlight.billing.models import Subscription
from tests.billing.fake_apple import BILLING_RETRY, EXPIRED, GRACE_PERIOD, REVOKED, FakeApple
from tests.billing.support import get_error, get_tier, post_notification, post_receipt


@pytest.fixture
def transaction(demo, apple):
    """A recorded Premium purchase, whose period ends on day 29."""
    signed = apple.sign_transaction(demo.family)
    assert post_receipt(demo, "app_store", signed).status_code == 200
    return signed


def sign_refund(apple, family, **period):
    refunded = apple.sign_transaction(family, revocationDate=apple.get_timestamp(0), **period)
    return apple.sign_notification(refunded, status=REVOKED, signed_day=40)


def test_renewal_extends_the_tier(demo, apple, transaction):
    renewed = apple.sign_transaction(demo.family, start_day=29, end_day=59)

    response = post_notification(apple.sign_notification(renewed, signed_day=29))

    assert response.status_code == 200
    assert get_tier(demo, day=58) == "premium"


def test_renewing_tier_lasts_three_days_past_its_period_without_a_notification(demo, transaction):
    assert (get_tier(demo, day=31.9), get_tier(demo, day=32.1)) == ("premium", "free")


def test_cancelled_subscription_ends_exactly_with_its_period(demo, apple, transaction):
    post_notification(apple.sign_notification(transaction, renewal={"autoRenewStatus": 0}))

    assert (get_tier(demo, day=28.9), get_tier(demo, day=29.1)) == ("premium", "free")


def test_restore_does_not_undo_a_cancellation(demo, apple, transaction):
    post_notification(apple.sign_notification(transaction, renewal={"autoRenewStatus": 0}))

    response = post_receipt(demo, "app_store", apple.sign_transaction(demo.family, signed_day=1))

    assert response.json()["renewal_product_id"] is None


def test_grace_period_keeps_the_tier(demo, apple, transaction):
    renewal = {"gracePeriodExpiresDate": apple.get_timestamp(45)}

    post_notification(apple.sign_notification(transaction, status=GRACE_PERIOD, renewal=renewal))

    assert get_tier(demo, day=44) == "premium"


def test_grace_period_without_an_end_date_keeps_the_renewal_margin(demo, apple, transaction):
    renewal = {"gracePeriodExpiresDate": None}

    post_notification(apple.sign_notification(transaction, status=GRACE_PERIOD, renewal=renewal))

    assert get_tier(demo, day=31) == "premium"


@pytest.mark.parametrize("status", [EXPIRED, BILLING_RETRY, REVOKED])
def test_status_that_is_not_in_force_ends_the_tier(demo, apple, transaction, status):
    post_notification(apple.sign_notification(transaction, status=status))

    assert get_tier(demo) == "free"


def test_transaction_from_before_a_refund_does_not_restore_the_tier(demo, apple, transaction):
    post_notification(sign_refund(apple, demo.family))

    post_receipt(demo, "app_store", transaction)

    assert get_tier(demo) == "free"


def test_refund_of_an_earlier_period_keeps_the_current_one(demo, apple, transaction):
    post_notification(sign_refund(apple, demo.family, start_day=-31, end_day=-1))

    assert get_tier(demo) == "premium"


def test_upgrade_applies_at_once(demo, apple, transaction):
    upgraded = apple.sign_transaction(demo.family, start_day=0, productId="family_plus_monthly")

    post_notification(apple.sign_notification(upgraded))

    assert get_tier(demo) == "family_plus"


def test_downgrade_waits_for_the_renewal(demo, apple):
    current = apple.sign_transaction(demo.family, productId="family_plus_monthly")
    renewal = {"autoRenewProductId": "premium_yearly"}

    post_notification(apple.sign_notification(current, renewal=renewal))

    assert get_tier(demo, day=28) == "family_plus"
    assert Subscription.objects.get().renewal_product_id == "premium_yearly"


@pytest.mark.parametrize("order", list(permutations(range(3))), ids=str)
def test_repeated_and_reordered_notifications_give_the_same_state(demo, apple, order):
    first_period = apple.sign_transaction(demo.family)
    second_period = apple.sign_transaction(demo.family, start_day=29, end_day=59)
    notifications = [
        apple.sign_notification(first_period, signed_day=0),
        apple.sign_notification(second_period, signed_day=29),
        apple.sign_notification(second_period, signed_day=35, renewal={"autoRenewStatus": 0}),
    ]

    for index in order * 2:
        post_notification(notifications[index])

    demo.family.refresh_from_db()
    assert demo.family.tier_expires_at == apple.get_datetime(59)


def test_notification_from_another_signer_is_refused(demo, transaction):
    response = post_notification(FakeApple().sign_notification(transaction, status=REVOKED))

    assert get_error(response) == (400, "invalid_purchase")
    assert get_tier(demo) == "premium"


def test_nested_transaction_from_another_signer_is_refused(demo, apple):
    response = post_notification(apple.sign_notification(FakeApple().sign_transaction(demo.family)))

    assert get_error(response) == (400, "invalid_purchase")


@pytest.mark.parametrize("fields", [{"appAppleId": 1}, {"bundleId": "com.example.other"}], ids=str)
def test_another_apps_notification_is_refused(apple, transaction, fields):
    response = post_notification(apple.sign_notification(transaction, **fields))

    assert get_error(response) == (400, "invalid_purchase")


def test_notification_without_a_family_is_acknowledged_and_dropped(apple):
    response = post_notification(apple.sign_notification(apple.sign_transaction(None)))

    assert response.status_code == 200
    assert not Subscription.objects.exists()


def test_apples_test_notification_is_acknowledged(apple):
    payload = {"notificationType": "TEST", "signedDate": apple.get_timestamp(0), "data": {}}

    assert post_notification(apple.sign_payload(payload)).status_code == 200
