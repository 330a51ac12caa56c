import json
from datetime import timedelta
from uuid import uuid4

import time_machine
from django.utils import timezone
from rest_framework.test import APIClient

from porchlight.families.models import Family
from tests.support.clients import FamilyClient


def build_fake_receipt(family):
    fields = {
        "reference": str(uuid4()),
        "family_id": str(family.id),
        "product_id": "premium_yearly",
    }
    dates = {"purchased_at": "2027-01-01T00:00:00.000Z", "expires_at": "2999-01-01T00:00:00.000Z"}
    return json.dumps(fields | dates)


def post_receipt(demo, store, receipt):
    return FamilyClient(demo.parent).post("purchases", {"store": store, "receipt": receipt})


def post_notification(signed_payload):
    body = {"signedPayload": signed_payload}
    return APIClient().post("/api/v1/app-store/notifications", body, format="json")


def get_error(response):
    return response.status_code, response.json().get("code")


def travel_days(day_count):
    return time_machine.travel(timezone.now() + timedelta(days=day_count))


def get_tier(demo, day=0):
    """The tier in force day days from now, if nothing else is reported until then."""
    with travel_days(day):
        return Family.objects.get(id=demo.family.id).effective_tier
