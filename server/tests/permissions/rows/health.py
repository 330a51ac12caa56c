from dataclasses import replace
from uuid import uuid4

from porchlight.health.models import DoseLog, HealthItem
from tests.health.support import mark_dose
from tests.permissions.table import ADULTS, HOUSEHOLD, PARENTS, build_read_row, build_write_row
from tests.support.families import update_access


def find_own_medication(demo):
    return HealthItem.objects.get(member=demo.child, type="medication")


def find_siblings_medication(demo):
    return HealthItem.objects.get(member=demo.young_child, type="medication")


def find_siblings_dose(demo):
    return DoseLog.objects.filter(health_item__member=demo.young_child).first()


def create_item(demo, client):
    body = {"id": uuid4(), "member_id": demo.child.id, "type": "allergy", "name": "Cats"}
    return client.post("health-items", body)


def edit_item(demo, client):
    return client.patch(f"health-items/{find_own_medication(demo).id}", {"name": "Spray"})


def delete_item(demo, client):
    return client.delete(f"health-items/{find_own_medication(demo).id}")


def mark_own_dose(demo, client):
    return mark_dose(client, find_own_medication(demo).id)


def mark_siblings_dose(demo, client):
    return mark_dose(client, find_siblings_medication(demo).id)


def undo_parents_mark(demo, client):
    return client.delete(f"dose-logs/{find_siblings_dose(demo).id}")


def grant_health_visible(row, allowed):
    """The same row, for a member who has health_visible."""

    def attempt_with_grant(demo, client):
        update_access(client.member, health_visible=True)
        return row.attempt(demo, client)

    name = f"{row.name}, with health_visible"
    return replace(row, name=name, allowed=allowed, attempt=attempt_with_grant)


# Each row, with the logins that it allows once they have health_visible.
ROWS_AND_GRANTEES = [
    (build_read_row("health-items", "the child's own", PARENTS, find_own_medication), HOUSEHOLD),
    (build_read_row("health-items", "a sibling's", PARENTS, find_siblings_medication), ADULTS),
    (build_read_row("dose-logs", "a sibling's", PARENTS, find_siblings_dose), ADULTS),
    (build_write_row("health-items", "create", PARENTS, create_item), PARENTS),
    (build_write_row("health-items", "edit", PARENTS, edit_item), PARENTS),
    (build_write_row("health-items", "delete", PARENTS, delete_item), PARENTS),
    (build_write_row("dose-logs", "mark the child's own", PARENTS, mark_own_dose), HOUSEHOLD),
    (build_write_row("dose-logs", "mark a sibling's", PARENTS, mark_siblings_dose), ADULTS),
    (build_write_row("dose-logs", "undo a parent's mark", PARENTS, undo_parents_mark), PARENTS),
]

ROWS = [
    *(row for row, _ in ROWS_AND_GRANTEES),
    *(grant_health_visible(row, grantees) for row, grantees in ROWS_AND_GRANTEES),
]
