from datetime import time, timedelta
from typing import Any

from django.utils import timezone

from dev.demo.family import DemoFamily
from porchlight.families.models import Member
from porchlight.health.models import DoseLog, HealthItem, HealthItemType
from porchlight.sync.writes import FamilyWrite

# Name -> days ago.
VACCINATIONS = {
    "Flu": 88,
    "Tetanus, diphtheria and whooping cough": 410,
    "Measles, mumps and rubella": 1620,
    "Chickenpox": 1650,
    "Meningococcal C": 1800,
    "Polio": 1890,
}


def add_demo_records(write: FamilyWrite, demo: DemoFamily) -> None:
    def add_item(member: Member, item_type: str, name: str, **fields: Any) -> HealthItem:
        return write.create_record(HealthItem, member=member, type=item_type, name=name, **fields)

    mateo = demo.young_child
    amoxicillin = add_item(
        mateo,
        HealthItemType.MEDICATION,
        "Amoxicillin",
        details="5 ml with food",
        date=demo.get_date(-2),
        end_date=demo.get_date(4),
        schedule_times=[time(8), time(14), time(20)],
    )
    marks = [
        (-2, 8, demo.parent),
        (-2, 14, demo.parent),
        (-2, 20, demo.co_parent),
        (-1, 8, demo.co_parent),
        (-1, 20, demo.parent),
        (0, 8, demo.co_parent),
    ]
    for day_offset, hour, member in marks:
        scheduled_at = demo.get_datetime(day_offset, hour)
        taken_at = scheduled_at + timedelta(minutes=2)
        if taken_at <= timezone.now():
            write.create_record(
                DoseLog,
                health_item=amoxicillin,
                scheduled_date=scheduled_at.date(),
                scheduled_time=scheduled_at.time(),
                scheduled_at=scheduled_at,
                taken_at=taken_at,
                marked_by=member,
            )

    add_item(mateo, HealthItemType.ALLERGY, "Peanuts", details="The school has his action plan.")
    add_item(mateo, HealthItemType.ALLERGY, "Bee stings")
    for name, age_days in VACCINATIONS.items():
        add_item(mateo, HealthItemType.VACCINATION, name, date=demo.get_date(-age_days))
    add_item(
        mateo,
        HealthItemType.APPOINTMENT,
        "Dentist",
        details="Dr. Keller, Lindenstraße 12",
        date=demo.get_date(9),
        time=time(15, 30),
        reminder_minutes=60,
    )

    add_item(demo.child, HealthItemType.ALLERGY, "Birch pollen", details="March to May")
    add_item(demo.child, HealthItemType.MEDICATION, "Hay fever spray", date=demo.get_date(-20))
    add_item(demo.pet, HealthItemType.VACCINATION, "Rabies", date=demo.get_date(-200))
