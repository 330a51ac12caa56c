import os

from celery import Celery
from celery.schedules import crontab

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "porchlight.config.settings")

app = Celery("porchlight")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()

NIGHTLY = crontab(hour=3, minute=0)
HOURLY = crontab(minute=15)
EVERY_MINUTE = crontab()
SCHEDULED_TASKS = {
    "porchlight.safety.tasks.expire_location_requests": EVERY_MINUTE,
    "porchlight.safety.tasks.erase_old_safety_records": HOURLY,
    "porchlight.billing.tasks.check_subscriptions": HOURLY,
    "porchlight.exports.tasks.delete_expired_exports": HOURLY,
    "porchlight.members.tasks.purge_deleted_data": HOURLY,
    "porchlight.analytics.tasks.delete_expired_events": NIGHTLY,
    "porchlight.media.tasks.purge_unattached_images": NIGHTLY,
    "porchlight.notifications.tasks.delete_signed_out_devices": NIGHTLY,
    "porchlight.core.tasks.delete_expired_attempts": NIGHTLY,
    "porchlight.accounts.tasks.delete_expired_credentials": NIGHTLY,
    "porchlight.sync.tasks.delete_expired_sync_records": NIGHTLY,
}
app.conf.beat_schedule = {
    name: {"task": name, "schedule": schedule} for name, schedule in SCHEDULED_TASKS.items()
}
