import pytest

from porchlight.billing.models import Subscription
from porchlight.billing.tasks import check_subscriptions
from tests.billing.fake_google import build_line_item
from tests.billing.support import get_error, get_tier, post_receipt, travel_days

INVALID = (400, "invalid_purchase")


def post_token(demo, token="first.token"):
    return post_receipt(demo, "play_store", token)


def run_job(day):
    with travel_days(day):
        check_subscriptions()


@pytest.fixture
def subscribed(demo, google):
    """A family with a recorded Premium purchase, whose period ends on day 30."""
    google.set_purchase("first.token", demo.family)
    assert post_token(demo).status_code == 200
    return demo


@pytest.mark.parametrize(
    ("state", "expected_tier"),
    [
        ("ACTIVE", "premium"),
        ("IN_GRACE_PERIOD", "premium"),
        ("CANCELED", "premium"),
        ("ON_HOLD", "free"),
        ("PAUSED", "free"),
        ("EXPIRED", "free"),
    ],
)
def test_subscription_state_decides_the_tier(demo, google, state, expected_tier):
    google.set_purchase("first.token", demo.family, state=state)

    response = post_token(demo)

    assert (response.status_code, get_tier(demo)) == (200, expected_tier)


def test_pending_payment_is_not_recorded(demo, google):
    google.set_purchase("first.token", demo.family, state="PENDING")

    assert get_error(post_token(demo)) == (409, "purchase_pending")
    assert not Subscription.objects.exists()


def test_altered_token_is_refused(demo, google):
    google.set_purchase("first.token", demo.family)

    assert get_error(post_token(demo, "first.tokem")) == INVALID


@pytest.mark.parametrize("token", ["..", "a/b", "a?b", "a" * 1001], ids=lambda token: token[:5])
def test_malformed_token_is_refused_without_a_lookup(demo, google, token):
    assert get_error(post_token(demo, token)) == INVALID
    assert google.lookup_count == 0


def test_another_apps_token_is_refused(demo, google):
    google.set_purchase("first.token", demo.family, package_name="com.example.other")

    assert get_error(post_token(demo)) == INVALID


def test_another_familys_token_is_refused(subscribed, other_demo):
    assert get_error(post_token(other_demo)) == (409, "subscription_in_use")
    assert (get_tier(subscribed), get_tier(other_demo)) == ("premium", "free")


def test_repeated_token_is_recorded_once(subscribed):
    assert post_token(subscribed).status_code == 200
    assert Subscription.objects.count() == 1


def test_outage_is_reported_as_retryable(demo, google):
    google.is_down = True

    assert get_error(post_token(demo)) == (503, "store_unavailable")


@pytest.mark.parametrize("tokens", [("old", "new"), ("new", "old"), ("old", "new", "old")], ids=str)
def test_replaced_token_grants_nothing_in_any_order(demo, google, tokens):
    google.set_purchase("old", demo.family, items=[build_line_item("family_plus_monthly")])
    google.set_purchase("new", demo.family, linkedPurchaseToken="old")

    for token in tokens:
        post_token(demo, token)

    assert get_tier(demo) == "premium"


def test_replacement_for_another_family_ends_the_first_familys_tier(subscribed, other_demo, google):
    google.set_purchase("new", other_demo.family, linkedPurchaseToken="first.token")

    post_token(other_demo, "new")

    assert (get_tier(subscribed), get_tier(other_demo)) == ("free", "premium")


def test_abandoned_change_of_plan_keeps_the_current_one(subscribed, google):
    state = "PENDING_PURCHASE_CANCELED"
    google.set_purchase("new", subscribed.family, state=state, linkedPurchaseToken="first.token")

    post_token(subscribed, "new")

    assert get_tier(subscribed) == "premium"


def test_deferred_downgrade_keeps_the_tier_and_names_the_next_product(demo, google):
    next_item = {"productId": "premium_monthly"}
    current_item = build_line_item("family_plus_monthly", is_renewing=False)
    items = [next_item, {**current_item, "deferredItemReplacement": next_item}]
    google.set_purchase("first.token", demo.family, items=items)

    response = post_token(demo)

    assert response.json()["renewal_product_id"] == "premium_monthly"
    assert get_tier(demo) == "family_plus"


def test_job_records_a_renewal(subscribed, google):
    google.set_purchase("first.token", subscribed.family, items=[build_line_item(end_day=60)])

    run_job(day=30.01)

    assert get_tier(subscribed, day=59) == "premium"


def test_job_records_a_refund_within_a_day(subscribed, google):
    google.set_purchase("first.token", subscribed.family, state="EXPIRED")

    run_job(day=1.01)

    assert get_tier(subscribed, day=1.01) == "free"


def test_job_records_a_cancellation_just_before_the_expiry(subscribed, google):
    run_job(day=29.5)
    google.set_purchase("first.token", subscribed.family, state="CANCELED")

    run_job(day=29.95)

    assert get_tier(subscribed, day=30.01) == "free"


def test_job_records_the_recovery_from_an_account_hold(subscribed, google):
    google.set_purchase("first.token", subscribed.family, state="ON_HOLD")
    run_job(day=31)
    google.set_purchase("first.token", subscribed.family, items=[build_line_item(end_day=70)])

    run_job(day=40)

    assert get_tier(subscribed, day=40) == "premium"


def test_job_skips_a_subscription_that_was_checked_today(subscribed, google):
    expected_count = google.lookup_count

    run_job(day=0.5)

    assert google.lookup_count == expected_count


def test_outage_at_the_renewal_keeps_the_tier(subscribed, google):
    google.is_down = True

    run_job(day=31)

    assert get_tier(subscribed, day=31) == "premium"


def test_second_subscription_takes_over_when_the_higher_one_ends(subscribed, google, apple):
    family_plus = apple.sign_transaction(
        subscribed.family, productId="family_plus_monthly", end_day=5
    )
    post_receipt(subscribed, "app_store", family_plus)

    run_job(day=9)

    assert get_tier(subscribed, day=9) == "premium"
