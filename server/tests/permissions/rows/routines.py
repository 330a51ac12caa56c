from porchlight.routines.models import Routine
from tests.permissions.table import PARENTS, build_read_row, build_write_row
from tests.routines.support import build_routine_body, set_step

PARENTS_AND_CHILD = PARENTS | {"child"}


def get_childs_routine(demo):
    return Routine.objects.get(assignee=demo.child)


def get_siblings_routine(demo):
    return Routine.objects.get(assignee=demo.young_child)


def get_route(demo):
    return f"routines/{get_childs_routine(demo).id}"


ROWS = [
    build_read_row("routines", "a child's routine", PARENTS_AND_CHILD, get_childs_routine),
    build_read_row("routines", "a sibling's routine", PARENTS, get_siblings_routine),
    build_read_row(
        "routine-runs",
        "a child's run",
        PARENTS_AND_CHILD,
        lambda demo: get_childs_routine(demo).runs.first(),
    ),
    build_read_row(
        "routine-runs",
        "a sibling's run",
        PARENTS,
        lambda demo: get_siblings_routine(demo).runs.first(),
    ),
    build_write_row(
        "routines",
        "create",
        PARENTS,
        lambda demo, client: client.post("routines", build_routine_body(demo.child)),
    ),
    build_write_row(
        "routines",
        "set points",
        PARENTS,
        lambda demo, client: client.patch(get_route(demo), {"points": 1000}),
    ),
    build_write_row(
        "routines", "delete", PARENTS, lambda demo, client: client.delete(get_route(demo))
    ),
    build_write_row(
        "routines",
        "check a child's step",
        PARENTS_AND_CHILD,
        lambda demo, client: set_step(client, get_childs_routine(demo), 0),
    ),
    build_write_row(
        "routines",
        "check a sibling's step",
        PARENTS,
        lambda demo, client: set_step(client, get_siblings_routine(demo), 0),
    ),
]
