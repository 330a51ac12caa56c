"""Production settings. Startup fails when a required environment variable is missing."""

from porchlight.config.settings.api import *  # noqa: F403
from porchlight.config.settings.base import *  # noqa: F403
from porchlight.config.settings.billing import *  # noqa: F403
from porchlight.config.settings.logs import *  # noqa: F403
from porchlight.config.settings.media import *  # noqa: F403
from porchlight.config.settings.operator import *  # noqa: F403
from porchlight.config.settings.push import *  # noqa: F403
