from uuid import uuid4

from porchlight.members.models import Invite
from tests.support.clients import UserClient

CONFIRMATION = {"confirmation": "DELETE"}


def get_error(response):
    return response.status_code, response.json()["code"]


def post_family(client, **fields):
    body = {"id": uuid4(), "name": "Test Home", "display_name": "Sam", "time_zone": "Europe/Berlin"}
    return client.post("/api/v1/families", {**body, **fields})


def post_invite(client, role="adult", **fields):
    return client.post("invites", {"id": uuid4(), "role": role, **fields})


def create_invite(client, role="adult", **fields):
    return Invite.objects.get(id=client.create_record("invites", role=role, **fields))


def accept_invite(user, code, **options):
    body = {"code": code, "display_name": "Sam"}
    return UserClient(user).post("invites/accept", body, **options)


def post_role(client, member, role, **options):
    return client.post(f"members/{member.id}/change-role", {"role": role}, **options)


def delete_account(client):
    return client.post("/api/v1/me/delete", CONFIRMATION)
