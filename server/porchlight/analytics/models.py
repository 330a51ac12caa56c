from django.db import models

MAX_EVENT_NAME_LENGTH = 60


class AnalyticsEvent(models.Model):
    """A name and a time. It refers to no user or family."""

    name = models.CharField(max_length=MAX_EVENT_NAME_LENGTH)
    occurred_at = models.DateTimeField(db_index=True)
