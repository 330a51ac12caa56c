from runpy import run_path

from django.core.files.storage import storages

from porchlight.config.settings import media


def test_bucket_setting_selects_s3_storage(monkeypatch):
    monkeypatch.setenv("MEDIA_S3_BUCKET", "family-photos")
    monkeypatch.setenv("MEDIA_S3_ENDPOINT_URL", "https://storage.example.com")

    storage = storages.create_storage(run_path(media.__file__)["STORAGES"]["default"])

    assert storage.bucket_name == "family-photos"
    assert storage.endpoint_url == "https://storage.example.com"
