import jwt
import pytest
from django.utils import timezone

from porchlight.billing.models import Subscription
from tests.billing.fake_apple import FakeApple
from tests.billing.support import get_error, get_tier, post_receipt
from tests.support.families import update_family
from tests.support.threads import run_concurrently

INVALID = (400, "invalid_purchase")
IN_USE = (409, "subscription_in_use")


def post_transaction(demo, transaction):
    return post_receipt(demo, "app_store", transaction)


@pytest.mark.parametrize(
    ("product_id", "expected_tier"),
    [
        ("premium_monthly", "premium"),
        ("premium_yearly", "premium"),
        ("family_plus_monthly", "family_plus"),
        ("family_plus_yearly", "family_plus"),
    ],
)
def test_valid_transaction_sets_the_tier(demo, apple, product_id, expected_tier):
    response = post_transaction(demo, apple.sign_transaction(demo.family, productId=product_id))

    assert response.json()["status"] == "active"
    assert get_tier(demo) == expected_tier


def test_altered_transaction_is_refused(demo, apple):
    header, _, signature = apple.sign_transaction(demo.family).split(".")
    payload = apple.sign_transaction(demo.family, productId="family_plus_yearly").split(".")[1]

    response = post_transaction(demo, f"{header}.{payload}.{signature}")

    assert get_error(response) == INVALID
    assert get_tier(demo) == "free"


def test_chain_under_another_root_is_refused(demo, apple):
    assert get_error(post_transaction(demo, FakeApple().sign_transaction(demo.family))) == INVALID


def test_leaf_that_the_intermediate_did_not_issue_is_refused(demo, apple):
    other_signer = FakeApple()
    other_signer.chain[1:] = apple.chain[1:]

    assert get_error(post_transaction(demo, other_signer.sign_transaction(demo.family))) == INVALID


@pytest.mark.parametrize(
    "chain_options", [{"leaf_oid": None}, {"intermediate_oid": None}, {"leaf_end_day": -1}], ids=str
)
def test_unsuitable_certificate_is_refused(demo, apple, chain_options):
    apple.issue_chain(**chain_options)

    assert get_error(post_transaction(demo, apple.sign_transaction(demo.family))) == INVALID


def test_certificate_that_expired_after_signing_is_accepted(demo, apple):
    apple.issue_chain(leaf_end_day=-1)

    post_transaction(demo, apple.sign_transaction(demo.family, start_day=-5, signed_day=-5))

    assert get_tier(demo) == "premium"


@pytest.mark.parametrize("chain", [None, 7, [], ["a", "b", "c"], [1, 2, 3]], ids=str)
def test_malformed_chain_is_refused(demo, apple, chain):
    token = jwt.encode({}, jwt.Key.load(apple.leaf_key, "ES256"), "ES256", {"x5c": chain})

    assert get_error(post_transaction(demo, token)) == INVALID


@pytest.mark.parametrize(
    "fields",
    [{"bundleId": "com.example.other"}, {"environment": "Sandbox"}, {"productId": "coins"}],
    ids=str,
)
def test_another_apps_environments_or_products_transaction_is_refused(demo, apple, fields):
    response = post_transaction(demo, apple.sign_transaction(demo.family, **fields))

    assert get_error(response) == INVALID


def test_sandbox_transaction_is_accepted_by_setting(demo, apple, settings):
    settings.APP_STORE_ACCEPTS_SANDBOX = True

    post_transaction(demo, apple.sign_transaction(demo.family, environment="Sandbox"))

    assert get_tier(demo) == "premium"


@pytest.mark.parametrize(
    "fields",
    [{"start_day": -31, "end_day": -1}, {"revocationDate": 1}, {"isUpgraded": True}],
    ids=str,
)
def test_expired_refunded_or_replaced_transaction_grants_nothing(demo, apple, fields):
    response = post_transaction(demo, apple.sign_transaction(demo.family, **fields))

    assert response.json()["status"] == "ended"
    assert get_tier(demo) == "free"


def test_repeated_transaction_is_recorded_once(demo, apple):
    transaction = apple.sign_transaction(demo.family)

    responses = [post_transaction(demo, transaction).json() for _ in range(2)]

    assert responses[0] == responses[1]
    assert Subscription.objects.count() == 1


def test_earlier_transaction_does_not_undo_an_upgrade(demo, apple):
    post_transaction(demo, apple.sign_transaction(demo.family, productId="family_plus_monthly"))

    post_transaction(demo, apple.sign_transaction(demo.family, start_day=-10))

    assert get_tier(demo) == "family_plus"


def test_another_familys_transaction_is_refused(demo, other_demo, apple):
    response = post_transaction(demo, apple.sign_transaction(other_demo.family))

    assert get_error(response) == IN_USE
    assert get_tier(demo) == "free"


@pytest.mark.django_db(transaction=True)
def test_transaction_that_names_no_family_serves_only_one(demo, other_demo, apple):
    transaction = apple.sign_transaction(None)

    run_concurrently(
        lambda: post_transaction(demo, transaction),
        lambda: post_transaction(other_demo, transaction),
    )

    assert sorted([get_tier(demo), get_tier(other_demo)]) == ["free", "premium"]


def test_deleted_familys_subscription_can_be_restored_in_a_new_family(demo, other_demo, apple):
    transaction = apple.sign_transaction(other_demo.family)
    post_transaction(other_demo, transaction)
    update_family(other_demo.family, deletion_requested_at=timezone.now())

    post_transaction(demo, transaction)

    assert get_tier(demo) == "premium"


def test_new_purchase_for_another_family_moves_the_subscription_for_good(demo, other_demo, apple):
    first_transaction = apple.sign_transaction(other_demo.family, start_day=-10)
    post_transaction(other_demo, first_transaction)

    post_transaction(demo, apple.sign_transaction(demo.family))

    assert get_error(post_transaction(other_demo, first_transaction)) == IN_USE
    assert (get_tier(demo), get_tier(other_demo)) == ("premium", "free")
