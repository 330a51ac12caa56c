"""A notification beside those that the other modules send, and a past export."""

from dev.demo.family import DemoFamily
from porchlight.exports.models import Export, ExportStatus
from porchlight.notifications.models import NotificationCategory
from porchlight.notifications.services import send_notification
from porchlight.sync.writes import FamilyWrite


def add_demo_records(write: FamilyWrite, demo: DemoFamily) -> None:
    send_notification(
        write=write,
        type="member_joined",
        category=NotificationCategory.FAMILY,
        record=demo.service_worker,
        recipients=[demo.parent, demo.co_parent],
        actor=demo.service_worker,
    )
    write.create_record(
        Export,
        member=demo.parent,
        status=ExportStatus.EXPIRED,
        file_name="demo.zip",
        created_at=demo.get_datetime(-20, 19),
        expires_at=demo.get_datetime(-19, 19),
    )
