"""The development database and fakes, with the production routes and OAuth rules."""

from dev.settings import *  # noqa: F403
from porchlight.config.settings import api, base

ROOT_URLCONF = base.ROOT_URLCONF
OAUTH2_PROVIDER = api.OAUTH2_PROVIDER
REST_FRAMEWORK = {**api.REST_FRAMEWORK, "DEFAULT_THROTTLE_CLASSES": []}
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True
