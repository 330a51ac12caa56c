from porchlight.config.settings.environment import SERVER_DIRECTORY, env

MEDIA_ROOT = env.str("MEDIA_ROOT", str(SERVER_DIRECTORY / "var" / "media"))

_bucket_name = env.str("MEDIA_S3_BUCKET", "")
_directory_storage = {"BACKEND": "django.core.files.storage.FileSystemStorage"}
# boto3 reads its credentials from AWS_ACCESS_KEY_ID and AWS_SECRET_ACCESS_KEY, or from a role.
_s3_storage = {
    "BACKEND": "storages.backends.s3.S3Storage",
    "OPTIONS": {
        "bucket_name": _bucket_name,
        "endpoint_url": env.str("MEDIA_S3_ENDPOINT_URL", "") or None,
        "region_name": env.str("MEDIA_S3_REGION", "") or None,
    },
}

STORAGES = {
    "default": _s3_storage if _bucket_name else _directory_storage,
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}
