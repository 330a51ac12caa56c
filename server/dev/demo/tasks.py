from typing import Any

from dev.demo.family import DemoFamily
from dev.demo.images import add_demo_image
from dev.demo.rewards import backdate_transaction
from porchlight.families.models import Member
from porchlight.sync.writes import FamilyWrite
from porchlight.tasks import services
from porchlight.tasks.models import Repeat, Task


def add_demo_records(write: FamilyWrite, demo: DemoFamily) -> None:
    def add_task(
        title: str, assignee: Member, day_offset: int, hour: int | None = None, **fields: Any
    ) -> Task:
        return write.create_record(
            Task,
            title=title,
            assignee=assignee,
            created_by=demo.parent,
            due_at=demo.get_datetime(day_offset, 12 if hour is None else hour),
            has_due_time=hour is not None,
            **fields,
        )

    def add_completed_task(title: str, assignee: Member, day_offset: int, points: int) -> None:
        task = add_task(title, assignee, day_offset, points=points)
        completed_at = demo.get_datetime(day_offset, 17)
        services.complete_task(task, write=write, actor=demo.parent, completed_at=completed_at)
        backdate_transaction(write, task.id, completed_at)

    add_completed_task("Fold the laundry", demo.child, -2, 10)
    add_completed_task("Water the tomatoes", demo.young_child, -1, 5)
    add_completed_task("Renew the library cards", demo.co_parent, -3, 0)

    add_task("Take out recycling", demo.young_child, -1, points=5)
    add_task("Sign the trip form", demo.parent, 0, 18, notes="It’s in Lena’s school bag.")
    add_task(
        "Walk Bruno",
        demo.child,
        0,
        points=10,
        subject=demo.pet,
        repeat=Repeat.DAILY,
        rotation_ids=[demo.child.id, demo.co_parent.id, demo.adult.id],
        notes="Once around the park. The lead hangs by the door.",
    )
    add_task("Change bed linen", demo.service_worker, 2)
    add_task("Book the car service", demo.co_parent, 3)
    add_task("Clean your bike", demo.child, 4, points=20, requires_photo=True)
    add_task("Fix the garden gate", demo.adult, 12)

    tidying = add_task("Tidy your room", demo.child, 0, points=15, requires_photo=True)
    photo_key = add_demo_image(write, demo.child)
    services.complete_task(tidying, write=write, actor=demo.child, photo_key=photo_key)
