from porchlight.sync.registry import Collection
from porchlight.tasks import selectors, serializers, services

TASKS = Collection(
    "tasks",
    serializers.TaskSerializer,
    selectors.get_visible_tasks,
    filter_working_set=selectors.filter_current_tasks,
    media_fields=("photo_key",),
    on_member_change=services.unassign_ineligible_member,
    purge_member=services.erase_member_photos,
)

COLLECTIONS = [TASKS]
