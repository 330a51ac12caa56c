from uuid import uuid4

from porchlight.routines.models import Routine

EVERY_DAY = [1, 2, 3, 4, 5, 6, 7]


def build_routine_body(assignee, **fields):
    steps = [{"id": str(uuid4()), "title": title} for title in ["Wash", "Dress", "Eat"]]
    defaults = {"name": "Morning", "weekdays": EVERY_DAY, "steps": steps, "points": 10}
    return {"id": str(uuid4()), "assignee_id": assignee.id, **defaults, **fields}


def create_routine(parent_client, assignee, **fields):
    routine_id = parent_client.create_record("routines", **build_routine_body(assignee, **fields))
    return Routine.objects.get(id=routine_id)


def set_step(client, routine, index, *, checked=True, date=None):
    body = {
        "date": date or routine.family.get_today(),
        "step_id": routine.steps[index]["id"],
        "checked": checked,
        "run_id": uuid4(),
    }
    return client.post(f"routines/{routine.id}/set-step", body)


def check_all_steps(client, routine, date=None):
    for index in range(len(routine.steps)):
        assert set_step(client, routine, index, date=date).status_code == 200
