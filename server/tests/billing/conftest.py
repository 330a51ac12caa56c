from threading import Thread

import pytest

from porchlight.config.settings import billing as production_settings
from porchlight.families.models import Tier
from tests.billing.fake_google import PACKAGE_NAME, FakeGoogle
from tests.support.families import create_family


@pytest.fixture(autouse=True)
def _use_production_verifiers(settings):
    """Each store stays unconfigured, whatever the environment says, until its fixture is used."""
    settings.PURCHASE_VERIFIERS = production_settings.PURCHASE_VERIFIERS
    settings.APP_STORE_ROOT_CERTIFICATE_FILE = ""
    settings.APP_STORE_ACCEPTS_SANDBOX = False
    settings.PLAY_STORE_SERVICE_ACCOUNT_FILE = ""


@pytest.fixture
def demo(_prepare_storage):
    """A Free family with a member of every role, and no records."""
    return create_family(tier=Tier.FREE, with_records=False)


@pytest.fixture
def other_demo(_prepare_storage):
    return create_family(tier=Tier.FREE, with_records=False)


@pytest.fixture
def google(settings, tmp_path):
    with FakeGoogle() as fake:
        key_file = tmp_path / "service-account.json"
        key_file.write_text(fake.build_key_file())
        settings.PLAY_STORE_SERVICE_ACCOUNT_FILE = str(key_file)
        settings.PLAY_STORE_PACKAGE_NAME = PACKAGE_NAME
        settings.PLAY_STORE_API_URL = fake.url
        Thread(target=fake.serve_forever, args=[0.01]).start()
        yield fake
        fake.shutdown()
