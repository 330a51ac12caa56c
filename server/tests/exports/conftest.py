from datetime import UTC, datetime

import pytest


@pytest.fixture(autouse=True)
def _set_date(time_machine):
    time_machine.move_to(datetime(2027, 1, 10, 9, tzinfo=UTC))
