from datetime import datetime
from uuid import UUID

from dev.demo.family import DemoFamily
from porchlight.rewards import services
from porchlight.rewards.models import PointTransaction
from porchlight.sync.writes import FamilyWrite

CATALOG = [
    ("Ice cream", "🍦", 20),
    ("Extra game time", "🎮", 40),
    ("Movie night", "🎬", 100),
    ("Sleepover", "⛺", 250),
]


def add_demo_records(write: FamilyWrite, demo: DemoFamily) -> None:
    """Leaves Lena with 25 points. Her tasks and routines bring that to 85."""
    ice_cream, game_time, *_ = [
        services.create_reward(write=write, actor=demo.parent, name=name, emoji=emoji, cost=cost)
        for name, emoji, cost in CATALOG
    ]
    adjustments = [
        (demo.child, 45, "Great school report"),
        (demo.young_child, 15, "First swimming badge"),
    ]
    for member, amount, title in adjustments:
        services.adjust_balance(
            write=write,
            actor=demo.parent,
            member_id=member.id,
            amount=amount,
            title=title,
            created_at=demo.get_datetime(-9, 17),
        )
    services.redeem_reward(
        write=write, actor=demo.child, reward_id=game_time.id, member_id=demo.child.id
    )
    redemption = services.redeem_reward(
        write=write, actor=demo.parent, reward_id=ice_cream.id, member_id=demo.child.id
    )
    backdate_transaction(write, redemption.id, demo.get_datetime(-6, 15))


def backdate_transaction(write: FamilyWrite, source_id: UUID, created_at: datetime) -> None:
    write.update_records(
        PointTransaction.objects.filter(source_id=source_id), created_at=created_at
    )
