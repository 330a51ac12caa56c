from dev.demo.family import DemoFamily
from porchlight.billing.models import Product, Store, Subscription, SubscriptionStatus
from porchlight.sync.writes import FamilyWrite


def add_demo_records(write: FamilyWrite, demo: DemoFamily) -> None:
    write.create_record(
        Subscription,
        store=Store.APP_STORE,
        reference=f"demo/{demo.family.id}",
        product_id=Product.PREMIUM_YEARLY,
        renewal_product_id=Product.PREMIUM_YEARLY,
        status=SubscriptionStatus.ACTIVE,
        expires_at=demo.get_datetime(300, 12),
        purchased_at=demo.get_datetime(-65, 12),
        reported_at=demo.get_datetime(-65, 12),
    )
