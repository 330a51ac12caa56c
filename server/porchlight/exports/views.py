from datetime import timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from django.core.files.storage import default_storage
from django.http import FileResponse
from django.utils import timezone
from django.utils.translation import gettext as _
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from porchlight.accounts.authentication import get_request_user
from porchlight.core.errors import NotFoundError
from porchlight.core.parsers import OrjsonParser
from porchlight.core.rate_limits import RateLimit
from porchlight.core.responses import PRIVATE_FILE_HEADERS
from porchlight.exports import collections, serializers, services
from porchlight.exports.ics.reader import read_calendar
from porchlight.exports.importing import ImportOptions, apply_import, plan_import
from porchlight.exports.models import ExportStatus
from porchlight.families.models import AUTHOR_ROLES
from porchlight.families.roles import require_role
from porchlight.families.selectors import get_acting_member
from porchlight.sync.viewsets import CollectionViewSet, CreateMixin, FamilyView
from porchlight.sync.writes import lock_family

IMPORT_LIMIT = RateLimit("calendar_import", max_count=60, window=timedelta(hours=1))
EXPORT_LIMIT = RateLimit("export", max_count=10, window=timedelta(hours=1))


class CalendarImportView(FamilyView):
    """Imports an .ics file in one transaction. Repeating a request changes nothing."""

    serializer_class = serializers.CalendarImportSerializer
    # A JSON body cannot hold a file, and gets field errors like any other incomplete body.
    parser_classes = [MultiPartParser, OrjsonParser]

    @extend_schema(
        request={"multipart/form-data": serializers.CalendarImportSerializer},
        responses=serializers.ImportReportSerializer,
    )
    def post(self, request: Request, family_id: UUID) -> Response:
        require_role(self.member, *AUTHOR_ROLES)
        fields = self.get_validated_data()
        IMPORT_LIMIT.count_attempt(self.member.user_id)
        family = self.member.family
        today = family.get_today()
        content = fields.pop("file").read()
        calendar = read_calendar(content, family_zone=ZoneInfo(family.time_zone), today=today)
        is_dry_run = fields.pop("dry_run")
        options = ImportOptions(**fields)

        if is_dry_run:
            plan = plan_import(calendar, actor=self.member, options=options)
        else:
            with lock_family(family_id) as write:
                # Reading the file takes long enough for the member's role to change.
                actor = get_acting_member(user_id=get_request_user(request).id, family_id=family_id)
                require_role(actor, *AUTHOR_ROLES)
                plan = plan_import(calendar, actor=actor, options=options)
                apply_import(plan, write=write)
        return Response(serializers.build_import_report(plan, today))


class ExportViewSet(CreateMixin, CollectionViewSet):
    """The caller's data export. Its status arrives through the change feed."""

    collection = collections.EXPORTS
    create_service = services.request_export

    def create(self, request: Request, family_id: UUID) -> Response:
        EXPORT_LIMIT.count_attempt(self.member.id)
        return super().create(request, family_id)

    @extend_schema(responses={(200, "application/zip"): OpenApiTypes.BINARY})
    @action(detail=True)
    def download(self, request: Request, **kwargs: Any) -> FileResponse:
        export = self.get_object()
        if export.status != ExportStatus.READY or export.expires_at <= timezone.now():
            raise NotFoundError(message=_("This export isn’t available. Create a new one."))
        return FileResponse(
            default_storage.open(export.storage_name),
            as_attachment=True,
            filename=f"porchlight-{export.created_at.date()}.zip",
            headers=PRIVATE_FILE_HEADERS,
        )
