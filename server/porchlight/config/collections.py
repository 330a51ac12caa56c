"""Every collection in the change feed."""

from porchlight.billing import collections as billing
from porchlight.chat import collections as chat
from porchlight.events import collections as events
from porchlight.exports import collections as exports
from porchlight.health import collections as health
from porchlight.lists import collections as lists
from porchlight.members import collections as members
from porchlight.notes import collections as notes
from porchlight.notifications import collections as notifications
from porchlight.rewards import collections as rewards
from porchlight.routines import collections as routines
from porchlight.safety import collections as safety
from porchlight.school import collections as school
from porchlight.tasks import collections as tasks

COLLECTIONS = [
    *billing.COLLECTIONS,
    *chat.COLLECTIONS,
    *events.COLLECTIONS,
    *exports.COLLECTIONS,
    *health.COLLECTIONS,
    *lists.COLLECTIONS,
    *members.COLLECTIONS,
    *notes.COLLECTIONS,
    *notifications.COLLECTIONS,
    *rewards.COLLECTIONS,
    *routines.COLLECTIONS,
    *safety.COLLECTIONS,
    *school.COLLECTIONS,
    *tasks.COLLECTIONS,
]
