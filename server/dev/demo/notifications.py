from dev.demo.family import DemoFamily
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
