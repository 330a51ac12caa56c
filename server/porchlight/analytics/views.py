from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from porchlight.accounts.authentication import get_request_user
from porchlight.analytics.serializers import AnalyticsBatchSerializer
from porchlight.analytics.services import record_events


class AnalyticsEventsView(APIView):
    @extend_schema(request=AnalyticsBatchSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Store screen views. Refused unless the user has opted in."""
        serializer = AnalyticsBatchSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        record_events(user=get_request_user(request), **serializer.validated_data)
        return Response(status=204)
