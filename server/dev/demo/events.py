from datetime import timedelta
from typing import Any

from dev.demo.family import DemoFamily
from porchlight.events.models import Event, EventCategory, Recurrence
from porchlight.families.models import Member
from porchlight.sync.writes import FamilyWrite


def add_demo_records(write: FamilyWrite, demo: DemoFamily) -> None:
    def add_event(title: str, assignees: list[Member], **fields: Any) -> None:
        fields.setdefault("created_by", demo.parent)
        write.create_record(
            Event,
            title=title,
            assignee_ids=[member.id for member in assignees],
            time_zone=demo.family.time_zone,
            **fields,
        )

    def get_times(day_offset: int, hour: int, minute: int, duration_minutes: int) -> dict[str, Any]:
        start_at = demo.get_datetime(day_offset, hour, minute)
        return {"start_at": start_at, "end_at": start_at + timedelta(minutes=duration_minutes)}

    def get_dates(day_offset: int, day_count: int = 1) -> dict[str, Any]:
        return {
            "all_day": True,
            "start_date": demo.get_date(day_offset),
            "end_date": demo.get_date(day_offset + day_count - 1),
        }

    monday_offset = -demo.get_date().weekday()
    add_event(
        "School run",
        [demo.co_parent, demo.child],
        **get_times(monday_offset - 7, 8, 15, 30),
        recurrence=Recurrence.WEEKLY,
        recurrence_weekdays=[1, 2, 3, 4, 5],
    )
    add_event(
        "Swimming",
        [demo.young_child, demo.service_worker],
        **get_times(-14, 16, 0, 60),
        location="City pool",
        notes="Goggles and a towel are in the blue bag.",
        recurrence=Recurrence.WEEKLY,
        reminder_minutes=30,
    )
    add_event(
        "Parents’ evening", [demo.parent], **get_times(0, 19, 0, 60), category=EventCategory.SCHOOL
    )
    add_event("Pancake breakfast", [], **get_times(0, 9, 0, 60))
    add_event(
        "Piano lesson",
        [demo.child],
        **get_times(-12, 15, 30, 45),
        location="Music school",
        recurrence=Recurrence.WEEKLY,
    )
    add_event(
        "Band practice",
        [demo.adult],
        **get_times(-4, 18, 30, 120),
        recurrence=Recurrence.WEEKLY,
        recurrence_interval=2,
        created_by=demo.adult,
    )
    add_event(
        "Eye test",
        [demo.child],
        **get_times(4, 14, 0, 30),
        location="Dr. Weber",
        category=EventCategory.HEALTH,
        reminder_minutes=60,
    )
    add_event("Grooming", [demo.pet], **get_times(2, 15, 0, 90), location="Happy Paws")
    add_event("Conference in Hamburg", [demo.co_parent], **get_dates(9, 3))
    add_event("Weekend at the lake", [], **get_dates(monday_offset + 19, 2))
    add_event(
        "Helga’s birthday", [], **get_dates(5), recurrence=Recurrence.YEARLY, reminder_minutes=1440
    )
