"""Demo data: the Maple House family, with records in every collection."""

from dev.demo import (
    billing,
    chat,
    events,
    health,
    lists,
    members,
    notes,
    notifications,
    rewards,
    routines,
    safety,
    school,
    tasks,
)
from dev.demo.family import DEMO_TIME_ZONE, DemoFamily, add_demo_members, create_demo_user
from porchlight.families.models import Family, Tier
from porchlight.sync.writes import lock_family

FEATURE_MODULES = [
    members,
    lists,
    events,
    rewards,
    tasks,
    routines,
    chat,
    notes,
    school,
    health,
    safety,
    notifications,
]


def create_demo_family(
    *, login_suffix: str = "", tier: str = Tier.PREMIUM, with_records: bool = True
) -> DemoFamily:
    """Fill the family as Premium, then set tier, so a Free family can be over its limits."""
    family = Family.objects.create(
        name="Maple House",
        time_zone=DEMO_TIME_ZONE,
        tier=Tier.PREMIUM,
        owner_user=create_demo_user("Amina", login_suffix),
    )
    with lock_family(family.id) as write:
        demo = add_demo_members(write, login_suffix)
        for module in FEATURE_MODULES if with_records else []:
            module.add_demo_records(write, demo)
        if with_records and tier == Tier.PREMIUM:
            billing.add_demo_records(write, demo)
        write.update_record(write.family, tier=tier)
    return demo
