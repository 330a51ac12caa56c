import os
import secrets
import subprocess
import sys

import pytest
from django.conf import settings

ENVIRONMENT = {
    "SECRET_KEY": secrets.token_urlsafe(50),
    "PUBLIC_URL": "https://porchlight.example.com",
    "DATABASE_URL": "postgres:///porchlight",
    "REDIS_URL": "redis://localhost",
    "EMAIL_URL": "smtp://localhost",
    "DEFAULT_FROM_EMAIL": "porchlight@example.com",
    "OPERATOR_NAME": "Example Ltd",
    "OPERATOR_EMAIL": "privacy@example.com",
}


def run_deployment_check(environment):
    return subprocess.run(
        [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "WARNING"],
        cwd=settings.SERVER_DIRECTORY,
        env={"PATH": os.environ["PATH"], **environment},
        capture_output=True,
        text=True,
    )


def test_deployment_check_is_clean():
    result = run_deployment_check(ENVIRONMENT)

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("name", ["SECRET_KEY", "DATABASE_URL"])
def test_startup_names_a_missing_setting(name):
    result = run_deployment_check({key: ENVIRONMENT[key] for key in ENVIRONMENT.keys() - {name}})

    assert f"Set the {name} environment variable" in result.stderr
