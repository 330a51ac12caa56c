import re
from typing import Any

from django.utils.translation import gettext as _
from rest_framework import serializers

from porchlight.core.date_fields import CalendarDateField, ClockTimeField
from porchlight.school.models import Grade, SchoolContact, SchoolNote, SchoolPeriod
from porchlight.school.selectors import get_visible_children
from porchlight.sync.serializers import RecordIdField, RecordSerializer

PHONE_PATTERN = re.compile(r"\+?[ ()./-]*([0-9][ ()./-]*){3,}")


class SchoolRecordSerializer(RecordSerializer):
    child_id = RecordIdField(get_visible_children)

    create_only_fields = ("child_id",)


class SchoolPeriodSerializer(SchoolRecordSerializer):
    weekday = serializers.IntegerField(
        min_value=1, max_value=7, help_text="ISO weekday: 1 is Monday and 7 is Sunday."
    )
    start_time = ClockTimeField()
    end_time = ClockTimeField(required=False, allow_null=True)

    class Meta:
        model = SchoolPeriod
        fields = [
            "id",
            "child_id",
            "weekday",
            "start_time",
            "end_time",
            "subject",
            "room",
            "created_at",
        ]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        start_time, end_time = (
            attrs.get(name, getattr(self.instance, name, None))
            for name in ("start_time", "end_time")
        )
        if start_time and end_time and end_time <= start_time:
            raise serializers.ValidationError({"end_time": _("A lesson must end after it starts.")})
        return attrs


class GradeSerializer(SchoolRecordSerializer):
    graded_on = CalendarDateField()

    class Meta:
        model = Grade
        fields = ["id", "child_id", "subject", "value", "graded_on", "note", "created_at"]


class SchoolContactSerializer(SchoolRecordSerializer):
    class Meta:
        model = SchoolContact
        fields = ["id", "child_id", "name", "description", "phone", "email"]

    def validate_phone(self, phone: str) -> str:
        if phone and not PHONE_PATTERN.fullmatch(phone):
            raise serializers.ValidationError(_("Enter a phone number, such as +49 30 123456."))
        return phone


class SchoolNoteSerializer(SchoolRecordSerializer):
    class Meta:
        model = SchoolNote
        fields = ["id", "child_id", "title", "body", "created_at"]
