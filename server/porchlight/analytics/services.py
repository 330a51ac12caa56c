from datetime import timedelta
from typing import Any

from django.utils import timezone
from django.utils.translation import gettext as _

from porchlight.accounts.models import User
from porchlight.analytics.models import AnalyticsEvent
from porchlight.core.errors import ForbiddenError
from porchlight.core.rate_limits import RateLimit

EVENT_RETENTION = timedelta(days=90)
BATCHES_PER_USER = RateLimit("analytics", 240, timedelta(hours=1))


def record_events(*, user: User, events: list[dict[str, Any]]) -> None:
    if not user.analytics_opt_in:
        raise ForbiddenError(code="analytics_off", message=_("Analytics are off for this account."))
    BATCHES_PER_USER.count_attempt(user.id)
    AnalyticsEvent.objects.bulk_create(AnalyticsEvent(**event) for event in events)


def delete_old_events() -> None:
    AnalyticsEvent.objects.filter(occurred_at__lt=timezone.now() - EVENT_RETENTION).delete()
