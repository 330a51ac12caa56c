from porchlight.config.settings.environment import SERVER_DIRECTORY, env

MEDIA_ROOT = env.str("MEDIA_ROOT", str(SERVER_DIRECTORY / "var" / "media"))
STORAGES = {
    "default": {"BACKEND": "django.core.files.storage.FileSystemStorage"},
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}
