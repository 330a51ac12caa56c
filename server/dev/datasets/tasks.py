from datetime import timedelta

from django.db.models import Sum
from django.utils import timezone

from dev.datasets.dataset import Dataset
from porchlight.families.models import HOUSEHOLD_ROLES, Member
from porchlight.rewards.models import PointTransaction, TransactionKind
from porchlight.tasks.models import Task, TaskStatus


def add_dataset_records(dataset: Dataset) -> None:
    family, random = dataset.demo.family, dataset.random
    members = list(family.members.filter(role__in=HOUSEHOLD_ROLES).order_by("created_at"))
    tasks, transactions = [], []
    for index in range(dataset.scale_count(3000)):
        assignee = random.choice(members)
        task = Task(
            family=family,
            title=dataset.generate_text(3),
            assignee=assignee,
            created_by=dataset.demo.parent,
            points=random.choice([0, 5, 10, 20]),
            due_at=timezone.now() + timedelta(days=random.uniform(-3, 21)),
        )
        tasks.append(task)
        if index == 0 or dataset.choose_is_open():
            continue
        task.status = TaskStatus.APPROVED
        task.created_at = task.due_at = task.completed_at = dataset.generate_past_time()
        task.awarded_points = task.points
        if task.points > 0:
            transactions.append(
                PointTransaction(
                    family=family,
                    member=assignee,
                    kind=TransactionKind.TASK,
                    amount=task.points,
                    title=task.title,
                    source_id=task.id,
                    created_at=task.created_at,
                )
            )
    Task.objects.bulk_create(tasks, batch_size=2000)
    save_transactions(dataset, transactions)


def save_transactions(dataset: Dataset, transactions: list[PointTransaction]) -> None:
    """Insert transactions, and set each balance to the sum of its member's."""
    PointTransaction.objects.bulk_create(transactions, batch_size=2000)
    stored = PointTransaction.objects.filter(family=dataset.demo.family)
    for member_id, balance in stored.values_list("member_id").annotate(Sum("amount")):
        Member.objects.filter(id=member_id).update(points_balance=balance)
