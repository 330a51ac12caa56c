"""Development settings: local defaults, fakes, and the origins that the preview needs."""

import os
from pathlib import Path

import environ

environ.Env.read_env(Path(__file__).resolve().parents[2] / ".env")

PORT = os.environ.setdefault("PORT", "8000")
os.environ.setdefault("DATABASE_URL", "postgres:///porchlight")
os.environ.setdefault("REDIS_URL", "redis://localhost:6379/0")
os.environ.setdefault("SECRET_KEY", "development-only")
os.environ.setdefault("PUBLIC_URL", f"http://localhost:{PORT}")
os.environ.setdefault("EMAIL_URL", "consolemail://")
os.environ.setdefault("DEFAULT_FROM_EMAIL", "Porchlight <porchlight@example.com>")
os.environ.setdefault("SIGNUPS_PER_HOUR", "1000")

from porchlight.config.settings import *  # noqa: E402, F403
from porchlight.config.settings import api, base, logs  # noqa: E402

ALLOWED_HOSTS = ["*"]
ROOT_URLCONF = "dev.urls"
INSTALLED_APPS = [*base.INSTALLED_APPS, "corsheaders"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *base.MIDDLEWARE]

SECURE_SSL_REDIRECT = False
SESSION_COOKIE_SECURE = False
CSRF_COOKIE_SECURE = False
# The preview signs in through a popup, which must keep its opener.
SECURE_CROSS_ORIGIN_OPENER_POLICY = None

CORS_ALLOW_ALL_ORIGINS = True
CORS_ALLOW_HEADERS = ["authorization", "content-type", "idempotency-key"]

OAUTH2_PROVIDER = {
    **api.OAUTH2_PROVIDER,
    "OAUTH2_VALIDATOR_CLASS": "dev.oauth.DevelopmentValidator",
    "ALLOWED_REDIRECT_URI_SCHEMES": ["porchlight", "exp", "http"],
}

# The end-to-end tests and the benchmark use their own databases on the same server.
base.DATABASES["default"]["NAME"] += os.environ.get("DATABASE_SUFFIX", "")

# Checkouts that share one Redis server stay apart by database name.
SOCKET_CHANNEL = base.DATABASES["default"]["NAME"]
CELERY_TASK_DEFAULT_QUEUE = SOCKET_CHANNEL

PUSH_SENDER = "dev.push.FakePushSender"
PURCHASE_VERIFIERS = {
    "app_store": "dev.billing.FakePurchaseVerifier",
    "play_store": "dev.billing.FakePurchaseVerifier",
}

LOGGING = {
    **logs.LOGGING,
    "formatters": {"default": {"format": "%(levelname)s %(name)s: %(message)s"}},
}
