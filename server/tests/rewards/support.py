from uuid import uuid4

from django.db.models import Sum

from porchlight.notifications.models import Notification
from porchlight.rewards.models import PointTransaction
from porchlight.rewards.points import get_balance


def get_amounts(member):
    transactions = PointTransaction.objects.filter(member=member).order_by("created_at")
    return list(transactions.values_list("amount", flat=True))


def assert_balances_equal_transactions(family):
    for member in family.members.all():
        total = PointTransaction.objects.filter(member=member).aggregate(total=Sum("amount"))
        assert get_balance(member.id) == (total["total"] or 0), member.display_name


def give_points(parent_client, member, amount):
    parent_client.create_record(
        "point-transactions", member_id=member.id, amount=amount, title="Helping out"
    )


def request_reward(parent_client, client, cost):
    """Create a reward, redeem it as client, and return the redemption's id."""
    reward_id = parent_client.create_record("rewards", name="Ice cream", cost=cost)
    return client.create_record("redemptions", reward_id=reward_id, member_id=client.member.id)


def post_redemption(client, reward_id, member):
    return client.post(
        "redemptions", {"id": uuid4(), "reward_id": reward_id, "member_id": member.id}
    )


def get_notified_names(notification_type):
    notifications = Notification.objects.filter(type=notification_type)
    return set(notifications.values_list("member__display_name", flat=True))
