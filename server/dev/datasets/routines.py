from uuid import uuid4

from dev.datasets.dataset import Dataset
from dev.datasets.tasks import save_transactions
from porchlight.families.models import Role
from porchlight.rewards.models import PointTransaction, TransactionKind
from porchlight.routines.models import Routine, RoutineRun

STEP_COUNT = 5
COMPLETED_SHARE = 0.9


def add_dataset_records(dataset: Dataset) -> None:
    """One daily routine per child, with a run on every past date."""
    demo = dataset.demo
    runs, transactions = [], []
    for child in demo.family.members.filter(role=Role.CHILD).order_by("created_at"):
        step_ids = [uuid4() for _ in range(STEP_COUNT)]
        routine = Routine.objects.create(
            family=demo.family,
            name=dataset.generate_text(2),
            assignee=child,
            weekdays=[1, 2, 3, 4, 5, 6, 7],
            steps=[{"id": str(step_id), "title": dataset.generate_text(2)} for step_id in step_ids],
            points=10,
            created_at=demo.get_datetime(-dataset.day_count, 0),
        )
        streak = 0
        for day_offset in range(-dataset.day_count, 0):
            completed = dataset.random.random() < COMPLETED_SHARE
            streak = streak + 1 if completed else 0
            run = RoutineRun(
                family=demo.family,
                routine=routine,
                date=demo.get_date(day_offset),
                completed_steps=step_ids if completed else step_ids[:2],
                completed=completed,
                is_awarded=completed,
                streak=streak,
            )
            runs.append(run)
            if completed:
                transactions.append(
                    PointTransaction(
                        family=demo.family,
                        member=child,
                        kind=TransactionKind.ROUTINE,
                        amount=routine.points,
                        title=routine.name,
                        source_id=run.id,
                        created_at=demo.get_datetime(day_offset, 8),
                    )
                )
    RoutineRun.objects.bulk_create(runs, batch_size=2000)
    save_transactions(dataset, transactions)
