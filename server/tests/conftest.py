from importlib import import_module

import pytest
from django.apps import apps

from tests.billing.fake_apple import APP_ID, BUNDLE_ID, FakeApple
from tests.support.clients import FamilyClient
from tests.support.families import create_family


@pytest.fixture(autouse=True)
def _prepare_storage(db, settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    # A transactional test's flush removes the row that this migration inserted.
    migration = import_module("porchlight.accounts.migrations.0002_oauth_client")
    migration.create_oauth_client(apps, None)


@pytest.fixture
def demo(_prepare_storage):
    """A Premium family with a member of every role, and no records."""
    return create_family(with_records=False)


@pytest.fixture
def filled_demo(_prepare_storage):
    """A Premium family with records in every collection."""
    return create_family(with_records=True)


@pytest.fixture
def parent_client(demo):
    return FamilyClient(demo.parent)


@pytest.fixture
def child_client(demo):
    return FamilyClient(demo.child)


@pytest.fixture
def apple(settings, tmp_path):
    """Configures the App Store verifier to trust this fake's signatures."""
    fake = FakeApple()
    root_file = tmp_path / "root.cer"
    root_file.write_bytes(fake.root)
    settings.APP_STORE_ROOT_CERTIFICATE_FILE = str(root_file)
    settings.APP_STORE_BUNDLE_ID = BUNDLE_ID
    settings.APP_STORE_APP_ID = str(APP_ID)
    return fake
