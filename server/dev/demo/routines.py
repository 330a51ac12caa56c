from datetime import time
from typing import Any
from uuid import UUID, uuid4

from dev.demo.family import DemoFamily
from dev.demo.rewards import backdate_transaction
from porchlight.families.models import Member
from porchlight.routines import services
from porchlight.routines.models import Routine, RoutineRun
from porchlight.sync.writes import FamilyWrite

EVERY_DAY = [1, 2, 3, 4, 5, 6, 7]


def add_demo_records(write: FamilyWrite, demo: DemoFamily) -> None:
    def add_routine(name: str, assignee: Member, titles: list[str], **fields: Any) -> Routine:
        index = Routine.objects.filter(family=demo.family).count()
        return services.create_routine(
            write=write,
            actor=demo.parent,
            name=name,
            assignee=assignee,
            weekdays=EVERY_DAY,
            steps=[{"id": str(uuid4()), "title": title} for title in titles],
            created_at=demo.get_datetime(-10, 9, minute=index),
            **fields,
        )

    def add_run(routine: Routine, day_offset: int, step_count: int) -> None:
        run = write.create_record(
            RoutineRun,
            routine=routine,
            date=demo.get_date(day_offset),
            completed_steps=[UUID(step["id"]) for step in routine.steps[:step_count]],
        )
        services.update_completion(run, write=write)
        backdate_transaction(write, run.id, demo.get_datetime(day_offset, 8))

    morning = add_routine(
        "Morning routine",
        demo.child,
        ["Brush teeth", "Get dressed", "Eat breakfast", "Pack school bag", "Feed Bruno"],
        points=10,
        reminder_time=time(7, 0),
    )
    for day_offset in range(-5, 0):
        add_run(morning, day_offset, step_count=5)
    add_run(morning, 0, step_count=3)

    bedtime = add_routine(
        "Bedtime", demo.young_child, ["Put toys away", "Pyjamas on", "Story time"], points=5
    )
    add_run(bedtime, -2, step_count=1)
    add_run(bedtime, -1, step_count=3)
