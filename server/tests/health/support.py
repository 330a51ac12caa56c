from uuid import uuid4

from django.utils import timezone


def mark_dose(client, medication_id, **fields):
    """Mark today's 08:00 dose, unless fields say otherwise, and return the response."""
    body = {
        "id": uuid4(),
        "health_item_id": medication_id,
        "scheduled_date": client.member.family.get_today(),
        "scheduled_time": "08:00",
        "taken_at": timezone.now(),
    }
    return client.post("dose-logs", {**body, **fields})
