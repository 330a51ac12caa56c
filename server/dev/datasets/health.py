from datetime import time, timedelta

from dev.datasets.dataset import Dataset
from porchlight.families.models import HOUSEHOLD_ROLES
from porchlight.health.models import DoseLog, HealthItem, HealthItemType

DOSE_HOURS = [8, 14, 20]


def add_dataset_records(dataset: Dataset) -> None:
    """One medication per unit of scale, with three recorded doses on every past day."""
    demo = dataset.demo
    members = list(demo.family.members.filter(role__in=HOUSEHOLD_ROLES).order_by("created_at"))
    medications = HealthItem.objects.bulk_create(
        HealthItem(
            family=demo.family,
            member=dataset.random.choice(members),
            type=HealthItemType.MEDICATION,
            name=dataset.generate_text(1),
            details=dataset.generate_text(3),
            date=demo.get_date(-dataset.day_count),
            schedule_times=[time(hour) for hour in DOSE_HOURS],
        )
        for _ in range(dataset.scale_count(1))
    )
    instants = [
        demo.get_datetime(day_offset, hour)
        for day_offset in range(-dataset.day_count, 0)
        for hour in DOSE_HOURS
    ]
    logs = [
        DoseLog(
            family=demo.family,
            health_item=medication,
            scheduled_date=instant.date(),
            scheduled_time=instant.time(),
            scheduled_at=instant,
            taken_at=instant + timedelta(minutes=dataset.random.randint(0, 30)),
            marked_by=dataset.random.choice([demo.parent, demo.co_parent]),
        )
        for medication in medications
        for instant in instants
    ]
    DoseLog.objects.bulk_create(logs, batch_size=2000)
