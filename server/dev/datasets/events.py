from datetime import timedelta

from dev.datasets.dataset import Dataset
from porchlight.events.models import Event, EventCategory, Recurrence

FUTURE_DAY_COUNT = 60
ALL_DAY_SHARE = 0.1
RECURRING_SHARE = 0.03
ENDLESS_SHARE = 0.4


def generate_event(dataset: Dataset) -> Event:
    demo, random = dataset.demo, dataset.random
    day_offset = random.randint(-dataset.day_count, min(FUTURE_DAY_COUNT, dataset.day_count))
    assignees = random.sample(list(demo.get_members().values()), random.randint(0, 2))
    event = Event(
        family=demo.family,
        created_by=demo.parent,
        title=dataset.generate_text(2),
        location=random.choice(["", dataset.generate_text(1)]),
        category=random.choices(EventCategory.values, weights=[8, 2, 1])[0],
        assignee_ids=[member.id for member in assignees],
        reminder_minutes=random.choice([None, None, 30]),
        time_zone=demo.family.time_zone,
        all_day=random.random() < ALL_DAY_SHARE,
    )
    if event.all_day:
        event.start_date = demo.get_date(day_offset)
        event.end_date = demo.get_date(day_offset + random.choice([0, 0, 0, 2]))
    else:
        event.start_at = demo.get_datetime(
            day_offset, random.randint(7, 20), random.choice([0, 30])
        )
        event.end_at = event.start_at + timedelta(minutes=random.choice([30, 60, 120]))
    if random.random() < RECURRING_SHARE:
        frequencies = [Recurrence.DAILY, Recurrence.WEEKLY, Recurrence.MONTHLY, Recurrence.YEARLY]
        event.recurrence = random.choices(frequencies, weights=[1, 10, 3, 4])[0]
        if random.random() >= ENDLESS_SHARE:
            event.recurrence_end_date = demo.get_date(day_offset + random.randint(30, 180))
    return event


def add_dataset_records(dataset: Dataset) -> None:
    events = [generate_event(dataset) for _ in range(dataset.scale_count(1500))]
    Event.objects.bulk_create(events, batch_size=2000)
