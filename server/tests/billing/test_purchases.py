import pytest

from dev import settings as development_settings
from tests.billing.support import build_fake_receipt, get_error, get_tier, post_receipt
from tests.support.clients import FamilyClient
from tests.support.families import update_family

STORES = ["app_store", "play_store"]


def test_development_settings_accept_the_fakes_receipt(demo, settings):
    settings.PURCHASE_VERIFIERS = development_settings.PURCHASE_VERIFIERS

    post_receipt(demo, "app_store", build_fake_receipt(demo.family))

    assert get_tier(demo) == "premium"


@pytest.mark.parametrize("store", STORES)
def test_production_settings_reject_the_fakes_receipt(demo, apple, google, store):
    response = post_receipt(demo, store, build_fake_receipt(demo.family))

    assert get_error(response) == (400, "invalid_purchase")
    assert get_tier(demo) == "free"


@pytest.mark.parametrize("store", STORES)
def test_purchase_is_refused_without_store_credentials(demo, store):
    assert get_error(post_receipt(demo, store, "receipt")) == (503, "store_unavailable")
    assert get_tier(demo) == "free"


def test_every_members_phone_receives_the_new_tier(demo, apple, child_client):
    child_client.pull_changes()

    post_receipt(demo, "app_store", apple.sign_transaction(demo.family))

    assert child_client.pull_records("families")[str(demo.family.id)]["tier"] == "premium"


def test_subscription_follows_the_ownership(demo, apple):
    post_receipt(demo, "app_store", apple.sign_transaction(demo.family))
    clients = [FamilyClient(demo.parent), FamilyClient(demo.co_parent)]
    for client in clients:
        client.pull_changes()

    update_family(demo.family, owner_user=demo.co_parent.user)

    assert [len(client.pull_records("subscriptions")) for client in clients] == [0, 1]
