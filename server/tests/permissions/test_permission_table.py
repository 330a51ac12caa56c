import pkgutil
from importlib import import_module

import pytest
from django.db import transaction

from tests.permissions import rows
from tests.support.clients import FamilyClient
from tests.support.families import LOGIN_NAMES

ROWS = [
    row
    for module in pkgutil.iter_modules(rows.__path__)
    for row in import_module(f"{rows.__name__}.{module.name}").ROWS
]


def attempt_and_roll_back(row, demo, login_name):
    with transaction.atomic():
        is_allowed = row.attempt(demo, FamilyClient(getattr(demo, login_name)))
        transaction.set_rollback(True)
    return is_allowed


@pytest.mark.parametrize("row", ROWS, ids=lambda row: row.name)
def test_exactly_the_listed_roles_are_allowed(filled_demo, row):
    allowed = {name for name in LOGIN_NAMES if attempt_and_roll_back(row, filled_demo, name)}

    assert allowed == row.allowed
