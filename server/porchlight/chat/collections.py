from porchlight.chat import selectors, serializers, services
from porchlight.sync.registry import Collection

THREADS = Collection(
    "threads",
    serializers.ThreadSerializer,
    selectors.get_visible_threads,
    on_member_change=services.handle_member_change,
)
THREAD_MEMBERS = Collection(
    "thread-members", serializers.ThreadMemberSerializer, selectors.get_visible_thread_members
)
MESSAGES = Collection(
    "messages",
    serializers.MessageSerializer,
    selectors.get_visible_messages,
    filter_working_set=selectors.filter_recent_messages,
    media_fields=("image_key",),
    purge_member=services.purge_messages,
)
DIRECT_MESSAGE_PERMISSIONS = Collection(
    "direct-message-permissions",
    serializers.DirectMessagePermissionSerializer,
    selectors.get_visible_permissions,
)

COLLECTIONS = [THREADS, THREAD_MEMBERS, MESSAGES, DIRECT_MESSAGE_PERMISSIONS]
