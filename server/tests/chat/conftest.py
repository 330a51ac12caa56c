from unittest.mock import Mock

import pytest

from porchlight.sync import broadcast


@pytest.fixture
def publisher(monkeypatch):
    """Replaces the Redis publisher, and records each emit."""
    publisher = Mock()
    monkeypatch.setattr(broadcast, "get_publisher", lambda: publisher)
    return publisher
