from collections import defaultdict
from datetime import date
from typing import Any

from django.utils.translation import gettext_lazy as _
from rest_framework import serializers

from porchlight.events.models import Event, EventCategory, Recurrence
from porchlight.exports.ics.report import RemarkReason
from porchlight.exports.importing import ImportPlan
from porchlight.exports.models import Export
from porchlight.sync.serializers import MemberIdsField, RecordSerializer

PREVIEW_EVENT_COUNT = 8
REMARK_TITLE_COUNT = 200


class ExportSerializer(RecordSerializer):
    class Meta:
        model = Export
        fields = ["id", "status", "size_bytes", "expires_at", "created_at"]
        read_only_fields = ["status", "size_bytes", "expires_at"]


class CalendarImportSerializer(serializers.Serializer):
    file = serializers.FileField(error_messages={"empty": _("This file is empty.")})
    dry_run = serializers.BooleanField(default=False, help_text="Report, and store nothing.")
    assignee_ids = MemberIdsField(default=list)
    category = serializers.ChoiceField(EventCategory.choices, default=EventCategory.GENERAL)
    applies_to_existing = serializers.BooleanField(
        default=False, help_text="Give assignee_ids and category to matched events too."
    )


class ImportedEventSerializer(serializers.ModelSerializer):
    class Meta:
        model = Event
        fields = ["title", "start_at", "start_date", "recurrence"]


class ImportRemarkSerializer(serializers.Serializer):
    reason = serializers.ChoiceField(RemarkReason.choices)
    count = serializers.IntegerField()
    titles = serializers.ListField(child=serializers.CharField())


class ImportReportSerializer(serializers.Serializer):
    created_count = serializers.IntegerField()
    updated_count = serializers.IntegerField()
    unchanged_count = serializers.IntegerField()
    deleted_count = serializers.IntegerField()
    events = ImportedEventSerializer(many=True, help_text="A sample, upcoming events first.")
    remarks = ImportRemarkSerializer(many=True)


def build_import_report(plan: ImportPlan, today: date) -> dict[str, Any]:
    def get_preview_order(event: Event) -> tuple[bool, int]:
        is_past = event.first_date < today
        is_running = event.recurrence != Recurrence.NONE and (
            (event.recurrence_end_date or today) >= today
        )
        return is_past and not is_running, abs((event.first_date - today).days)

    titles_by_reason = defaultdict(list)
    for remark in plan.remarks:
        titles_by_reason[remark.reason].append(remark.title)
    report = {
        "created_count": len(plan.created),
        "updated_count": len(plan.updated),
        "unchanged_count": len(plan.unchanged),
        "deleted_count": len(plan.deleted),
        "events": sorted(plan.created + plan.updated, key=get_preview_order)[:PREVIEW_EVENT_COUNT],
        "remarks": [
            {"reason": reason, "count": len(titles), "titles": titles[:REMARK_TITLE_COUNT]}
            for reason in RemarkReason
            if (titles := titles_by_reason.get(reason))
        ],
    }
    return ImportReportSerializer(report).data
