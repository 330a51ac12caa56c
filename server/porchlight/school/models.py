from django.db import models

from porchlight.core.models import MAX_TITLE_LENGTH
from porchlight.families.models import FamilyRecord, Member

MAX_SUBJECT_LENGTH = 60


class SchoolRecord(FamilyRecord):
    child = models.ForeignKey(Member, on_delete=models.CASCADE, related_name="+")

    class Meta:
        abstract = True


class SchoolPeriod(SchoolRecord):
    """A weekly lesson, at a wall-clock time in the family's time zone."""

    weekday = models.PositiveSmallIntegerField()
    start_time = models.TimeField()
    end_time = models.TimeField(null=True, blank=True)
    subject = models.CharField(max_length=MAX_SUBJECT_LENGTH)
    room = models.CharField(max_length=40, blank=True)


class Grade(SchoolRecord):
    subject = models.CharField(max_length=MAX_SUBJECT_LENGTH)
    # Free text, stored as typed: "2+", "B", "4,5", "87%".
    value = models.CharField(max_length=20)
    graded_on = models.DateField()
    note = models.CharField(max_length=500, blank=True)


class SchoolContact(SchoolRecord):
    name = models.CharField(max_length=MAX_TITLE_LENGTH)
    # What the contact is to the child, such as "Class teacher".
    description = models.CharField(max_length=MAX_TITLE_LENGTH, blank=True)
    phone = models.CharField(max_length=30, blank=True)
    email = models.EmailField(blank=True)


class SchoolNote(SchoolRecord):
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    body = models.CharField(max_length=5000, blank=True)
