import pytest
import time_machine


@pytest.fixture(autouse=True)
def _travel_to_before_the_events():
    with time_machine.travel("2027-03-01T12:00:00Z"):
        yield
