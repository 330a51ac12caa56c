import os

from celery import Celery
from celery.schedules import crontab

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "porchlight.config.settings")

app = Celery("porchlight")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()

NIGHTLY = crontab(hour=3, minute=0)
SCHEDULED_TASKS = {
    "porchlight.core.tasks.delete_expired_attempts": NIGHTLY,
    "porchlight.accounts.tasks.delete_expired_credentials": NIGHTLY,
    "porchlight.sync.tasks.delete_expired_sync_records": NIGHTLY,
}
app.conf.beat_schedule = {
    name: {"task": name, "schedule": schedule} for name, schedule in SCHEDULED_TASKS.items()
}
