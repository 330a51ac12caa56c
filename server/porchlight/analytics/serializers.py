from datetime import datetime, timedelta

from django.utils import timezone
from rest_framework import serializers

from porchlight.analytics.models import MAX_EVENT_NAME_LENGTH
from porchlight.core.errors import ApiError

MAX_BATCH_SIZE = 50
MAX_CLOCK_OFFSET = timedelta(days=1)


class AnalyticsEventSerializer(serializers.Serializer):
    name = serializers.RegexField(r"^screen\.[A-Za-z]+$", max_length=MAX_EVENT_NAME_LENGTH)
    occurred_at = serializers.DateTimeField()

    def validate_occurred_at(self, occurred_at: datetime) -> datetime:
        if abs(occurred_at - timezone.now()) > MAX_CLOCK_OFFSET:
            raise serializers.ValidationError(ApiError.message)
        return occurred_at


class AnalyticsBatchSerializer(serializers.Serializer):
    events = serializers.ListField(child=AnalyticsEventSerializer(), max_length=MAX_BATCH_SIZE)
