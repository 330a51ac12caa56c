import pytest


@pytest.fixture
def medication_id(demo, parent_client):
    """The child's medication, due at 08:00 every day."""
    return parent_client.create_record(
        "health-items",
        member_id=demo.child.id,
        type="medication",
        name="Amoxicillin",
        details="5 ml with food",
        schedule_times=["08:00"],
    )
