from typing import Any

from django.core.management.base import BaseCommand
from django.db.models import Count

from porchlight.analytics.models import AnalyticsEvent


class Command(BaseCommand):
    help = "Print the number of stored analytics events per name, most frequent first."

    def handle(self, *args: Any, **options: Any) -> None:
        rows = AnalyticsEvent.objects.values("name").annotate(event_count=Count("id"))
        for row in rows.order_by("-event_count", "name"):
            self.stdout.write(f"{row['event_count']}\t{row['name']}")
