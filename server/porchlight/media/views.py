from datetime import timedelta
from typing import Any
from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from porchlight.accounts.authentication import get_request_user
from porchlight.core.errors import NotFoundError
from porchlight.core.rate_limits import RateLimit
from porchlight.core.responses import PRIVATE_FILE_HEADERS
from porchlight.families.selectors import get_acting_member
from porchlight.media.selectors import find_readable_image
from porchlight.media.serializers import MediaQuerySerializer, MediaSerializer
from porchlight.media.services import upload_image

UPLOAD_LIMIT = RateLimit("media_upload", max_count=300, window=timedelta(hours=1))


class MediaUploadView(APIView):
    parser_classes = [MultiPartParser]

    @extend_schema(request=MediaSerializer, responses={201: MediaSerializer})
    def post(self, request: Request) -> Response:
        serializer = MediaSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        fields = serializer.validated_data
        user = get_request_user(request)
        member = get_acting_member(user_id=user.id, family_id=fields["family_id"])
        UPLOAD_LIMIT.count_attempt(user.id)
        upload_image(key=fields["key"], uploader=member, file=fields["file"])
        return Response(serializer.data, status=201)


class MediaView(APIView):
    def perform_content_negotiation(self, request: Request, force: bool = False) -> Any:
        """Image loaders accept only image types. Errors are still rendered as JSON."""
        return super().perform_content_negotiation(request, force=True)

    @extend_schema(
        parameters=[MediaQuerySerializer], responses={(200, "image/jpeg"): OpenApiTypes.BINARY}
    )
    def get(self, request: Request, key: UUID) -> HttpResponse:
        query = MediaQuerySerializer(data=request.query_params)
        query.is_valid(raise_exception=True)
        image = find_readable_image(key=key, user_id=get_request_user(request).id)
        if image is None:
            raise NotFoundError()
        is_thumbnail = query.validated_data["size"] == "thumbnail"
        with (image.thumbnail_file if is_thumbnail else image.full_file).open() as file:
            return HttpResponse(
                file.read(), content_type="image/jpeg", headers=PRIVATE_FILE_HEADERS
            )
