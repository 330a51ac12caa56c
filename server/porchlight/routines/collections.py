from porchlight.routines import selectors, serializers, services
from porchlight.sync.registry import Collection

ROUTINES = Collection(
    "routines",
    serializers.RoutineSerializer,
    selectors.get_visible_routines,
    on_member_change=services.unassign_ineligible_member,
)
ROUTINE_RUNS = Collection(
    "routine-runs",
    serializers.RoutineRunSerializer,
    selectors.get_visible_runs,
    filter_working_set=selectors.filter_recent_runs,
)

COLLECTIONS = [ROUTINES, ROUTINE_RUNS]
