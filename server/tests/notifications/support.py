from porchlight.lists.models import List
from porchlight.notifications.models import NotificationCategory
from porchlight.notifications.services import send_notification
from porchlight.sync.writes import lock_family


def create_list(client, **fields):
    list_id = client.create_record("lists", title="Birthday presents", kind="shopping", **fields)
    return List.objects.get(id=list_id)


def notify_members(record, *recipients, send=send_notification, **options):
    options = {"category": NotificationCategory.FAMILY, "actor": None, **options}
    with lock_family(record.family_id) as write:
        send(write=write, type="list_shared", record=record, recipients=recipients, **options)


def turn_off_category(client, category):
    [settings_id] = client.pull_records("notification-settings")
    response = client.patch(f"notification-settings/{settings_id}", {f"{category}_enabled": False})
    assert response.status_code == 200, response.content


def register_device(client, token="phone-token", platform="ios"):
    response = client.post("/api/v1/devices", {"platform": platform, "token": token})
    assert response.status_code == 204, response.content
