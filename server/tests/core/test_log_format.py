import json
import logging
from io import StringIO

import pytest
from celery import shared_task
from django.db import IntegrityError, transaction
from django.test import Client

from porchlight.accounts.models import User
from porchlight.core.log_format import RedactingJsonFormatter
from porchlight.notifications.delivery import PushRefusedError

SECRET = "amoxicillin"

logger = logging.getLogger(__name__)


@pytest.fixture
def log_output():
    output = StringIO()
    handler = logging.StreamHandler(output)
    handler.setFormatter(RedactingJsonFormatter())
    logging.root.addHandler(handler)
    yield output
    logging.root.removeHandler(handler)


@shared_task
def parse_dose(*, text):
    return int(text)


def test_database_error_names_the_constraint_but_not_the_row(log_output):
    User.objects.create(username=SECRET)
    with pytest.raises(IntegrityError, match=SECRET) as raised, transaction.atomic():
        User.objects.create(username=SECRET)

    logger.error("Write failed: %s", raised.value, exc_info=raised.value)

    assert SECRET not in log_output.getvalue()
    assert "sqlstate=23505 constraint=accounts_user_username_key" in log_output.getvalue()


def test_refused_request_names_the_route_but_not_the_token_or_query(log_output):
    Client(enforce_csrf_checks=True).post(f"/accounts/password-reset/id/{SECRET}?state={SECRET}")

    assert SECRET not in log_output.getvalue()
    message = json.loads(log_output.getvalue())["message"]
    assert message.endswith("/accounts/password-reset/<uidb64>/<token>")


def test_failed_task_names_the_task_but_not_its_arguments(log_output):
    parse_dose.apply(kwargs={"text": SECRET}, throw=False)

    assert SECRET not in log_output.getvalue()
    entry = json.loads(log_output.getvalue())
    assert parse_dose.name in entry["message"]
    assert entry["exceptions"][0]["error"] == "builtins.ValueError"
    assert entry["exceptions"][0]["stack"][-1].endswith("in parse_dose")


def test_own_exception_keeps_its_text(log_output):
    logger.error("Push failed: %s", PushRefusedError("APNs answered 403 InvalidProviderToken"))

    assert json.loads(log_output.getvalue())["message"].endswith("403 InvalidProviderToken")


def test_access_log_is_off(log_output):
    logging.getLogger("uvicorn.access").warning("GET /oauth/authorize?state=%s", SECRET)

    assert log_output.getvalue() == ""
