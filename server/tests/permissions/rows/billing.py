from porchlight.billing.models import Subscription
from tests.billing.support import build_fake_receipt
from tests.permissions.table import build_read_row, build_write_row

OWNER = {"parent"}


def post_purchase(demo, client):
    body = {"store": "app_store", "receipt": build_fake_receipt(demo.family)}
    return client.post("purchases", body)


ROWS = [
    build_read_row(
        "subscriptions", "a subscription", OWNER, lambda demo: Subscription.objects.get()
    ),
    build_write_row("subscriptions", "record a purchase", OWNER, post_purchase),
]
