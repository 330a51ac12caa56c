from uuid import uuid4

from porchlight.rewards.models import PointTransaction, Redemption, Reward
from tests.permissions.table import HOUSEHOLD, PARENTS, build_read_row, build_write_row
from tests.rewards.support import post_redemption

PARENTS_AND_CHILD = PARENTS | {"child"}


def get_reward(demo):
    return Reward.objects.get(name="Ice cream")


def get_request(demo):
    return Redemption.objects.get(status="pending")


def post_decision(action):
    return lambda demo, client: client.post(f"redemptions/{get_request(demo).id}/{action}")


def adjust_balance(demo, client):
    body = {"id": uuid4(), "member_id": demo.child.id, "amount": 1000, "title": "Bonus"}
    return client.post("point-transactions", body)


def redeem_own_free_reward(demo, client):
    reward = Reward.objects.create(family=demo.family, name="Hug", cost=0)
    return post_redemption(client, reward.id, client.member)


ROWS = [
    build_read_row("rewards", "the catalog", HOUSEHOLD, get_reward),
    build_read_row("redemptions", "a child's request", PARENTS_AND_CHILD, get_request),
    build_read_row(
        "point-transactions",
        "a child's history",
        PARENTS_AND_CHILD,
        lambda demo: PointTransaction.objects.filter(member=demo.child).first(),
    ),
    build_read_row(
        "point-transactions",
        "a sibling's history",
        PARENTS,
        lambda demo: PointTransaction.objects.filter(member=demo.young_child).first(),
    ),
    build_write_row(
        "rewards",
        "create",
        PARENTS,
        lambda demo, client: client.post("rewards", {"id": uuid4(), "name": "Pony", "cost": 1}),
    ),
    build_write_row(
        "rewards",
        "change the cost",
        PARENTS,
        lambda demo, client: client.patch(f"rewards/{get_reward(demo).id}", {"cost": 0}),
    ),
    build_write_row(
        "rewards",
        "delete",
        PARENTS,
        lambda demo, client: client.delete(f"rewards/{get_reward(demo).id}"),
    ),
    build_write_row("redemptions", "redeem own points", HOUSEHOLD, redeem_own_free_reward),
    build_write_row(
        "redemptions",
        "redeem a child's points",
        PARENTS_AND_CHILD,
        lambda demo, client: post_redemption(client, get_reward(demo).id, demo.child),
    ),
    build_write_row("redemptions", "approve", PARENTS, post_decision("approve")),
    build_write_row("redemptions", "reject", PARENTS, post_decision("reject")),
    build_write_row("point-transactions", "adjust a balance", PARENTS, adjust_balance),
]
