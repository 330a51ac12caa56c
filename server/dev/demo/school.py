from datetime import time

from dev.demo.family import DemoFamily
from porchlight.school.models import Grade, SchoolContact, SchoolNote, SchoolPeriod
from porchlight.sync.writes import FamilyWrite

LESSON_TIMES = [
    (time(8, 30), time(9, 15)),
    (time(9, 20), time(10, 5)),
    (time(10, 25), time(11, 10)),
    (time(11, 15), time(12, 0)),
    (time(12, 20), time(13, 5)),
]
SUBJECTS_BY_WEEKDAY = {
    1: ["Maths", "German", "English", "Science", "Sport"],
    2: ["English", "Maths", "History", "Art", "Art"],
    3: ["German", "Science", "Maths", "Music"],
    4: ["History", "English", "German", "Sport", "Sport"],
    5: ["Maths", "Music", "Science", "German"],
}
ROOMS = {"Science": "Lab 2", "Sport": "Gym", "Art": "Studio", "Music": "Room 3"}
# (subject, value, days ago, note)
GRADES = [
    ("Maths", "3", 96, "Decimals"),
    ("Maths", "2,5", 61, "Geometry test"),
    ("Maths", "1,5", 33, ""),
    ("Maths", "2", 3, "Fractions"),
    ("English", "2+", 40, "Vocabulary"),
    ("English", "1-", 12, "Book report"),
    ("Science", "87%", 24, "Volcano project"),
]


def add_demo_records(write: FamilyWrite, demo: DemoFamily) -> None:
    lena = demo.child
    for weekday, subjects in SUBJECTS_BY_WEEKDAY.items():
        for subject, (start_time, end_time) in zip(subjects, LESSON_TIMES, strict=False):
            write.create_record(
                SchoolPeriod,
                child=lena,
                weekday=weekday,
                start_time=start_time,
                end_time=end_time,
                subject=subject,
                room=ROOMS.get(subject, "Room 14"),
            )
    for subject, value, age_days, note in GRADES:
        graded_on = demo.get_date(-age_days)
        write.create_record(
            Grade, child=lena, subject=subject, value=value, graded_on=graded_on, note=note
        )
    write.create_record(
        SchoolContact,
        child=lena,
        name="Ms Hoffmann",
        description="Class teacher",
        phone="+49 30 23125 014",
        email="hoffmann@example.org",
    )
    write.create_record(SchoolContact, child=lena, name="School office", phone="+49 30 23125 000")
    write.create_record(
        SchoolNote,
        child=lena,
        title="Museum trip",
        body="Bring a packed lunch, a rain jacket and €5. The bus is back at 15:00.",
    )
    write.create_record(
        SchoolNote,
        child=demo.young_child,
        title="Reading folder",
        body="Goes back to school every Monday.",
    )
