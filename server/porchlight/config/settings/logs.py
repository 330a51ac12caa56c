from porchlight.config.settings.environment import env

LOG_LEVEL = env.str("LOG_LEVEL", "WARNING")

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"default": {"()": "porchlight.core.log_format.RedactingJsonFormatter"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "default"}},
    # Below WARNING, oauthlib logs tokens, and httpx logs URLs with push and purchase tokens.
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        "porchlight": {"level": LOG_LEVEL},
        "celery.app.trace": {"level": LOG_LEVEL},
        "celery.beat": {"level": LOG_LEVEL},
        "django.request": {"level": "ERROR"},
        # Celery's --loglevel option lowers the root logger's level.
        "httpx": {"level": "WARNING"},
        # These replace the plain-text handlers that uvicorn installs before it imports Django.
        "uvicorn": {"handlers": [], "propagate": True},
        "uvicorn.error": {"level": "WARNING"},
        # An access log would hold password-reset tokens and OAuth parameters.
        "uvicorn.access": {"handlers": [], "propagate": False},
    },
}
