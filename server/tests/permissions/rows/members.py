from uuid import uuid4

from porchlight.members.models import Invite
from tests.members.support import CONFIRMATION, post_invite, post_role
from tests.permissions.table import EVERYONE, PARENTS, Row, build_read_row, build_write_row

OWNER = {"parent"}


def find_invite(demo):
    return Invite.objects.get(family=demo.family)


def read_private_fields(demo, client):
    member = client.pull_records("members")[str(demo.young_child.id)]
    assert client.get(f"members/{demo.young_child.id}").json() == member
    return any(member[name] is not None for name in ("permissions", "birth_year", "points_balance"))


def leave_family(demo, client):
    return client.post("leave").status_code == 200


def build_child_action_row(description, action, body):
    return build_write_row(
        "members",
        description,
        PARENTS,
        lambda demo, client: client.post(f"members/{demo.child.id}/{action}", body),
    )


ROWS = [
    build_read_row("members", "a name and role", EVERYONE, lambda demo: demo.child),
    Row(
        "members: read another's permissions, birth year and balance", PARENTS, read_private_fields
    ),
    build_write_row(
        "members",
        "add a pet",
        PARENTS,
        lambda demo, client: client.post(
            "members", {"id": uuid4(), "role": "pet", "display_name": "Mia"}
        ),
    ),
    build_write_row(
        "members",
        "edit another's profile",
        PARENTS,
        lambda demo, client: client.patch(f"members/{demo.pet.id}", {"emoji": "🐱"}),
    ),
    build_write_row(
        "members",
        "change one's own emoji",
        EVERYONE,
        lambda demo, client: client.patch(f"members/{client.member.id}", {"emoji": "🐱"}),
    ),
    build_write_row(
        "members",
        "change a role",
        PARENTS,
        lambda demo, client: post_role(client, demo.adult, "co_parent"),
    ),
    build_write_row(
        "members", "remove", PARENTS, lambda demo, client: client.delete(f"members/{demo.adult.id}")
    ),
    build_child_action_row("set permissions", "set-permissions", {"health_visible": True}),
    build_child_action_row("reset a child's password", "reset-password", {"password": "red otter"}),
    build_child_action_row("delete a child's account", "delete-account", CONFIRMATION),
    build_read_row("invites", "a code", PARENTS, find_invite),
    build_write_row("invites", "create", PARENTS, lambda demo, client: post_invite(client)),
    build_write_row(
        "invites",
        "revoke",
        PARENTS,
        lambda demo, client: client.delete(f"invites/{find_invite(demo).id}"),
    ),
    build_write_row(
        "families",
        "rename",
        PARENTS,
        lambda demo, client: client.patch(f"/api/v1/families/{demo.family.id}", {"name": "Oak"}),
    ),
    build_write_row(
        "families",
        "transfer",
        OWNER,
        lambda demo, client: client.post("transfer", {"member_id": demo.co_parent.id}),
    ),
    build_write_row(
        "families", "delete", OWNER, lambda demo, client: client.post("delete", CONFIRMATION)
    ),
    Row("families: leave", EVERYONE - OWNER - {"child"}, leave_family),
]
