from unittest.mock import Mock

from porchlight.sync import views


def test_unexpected_exception_answers_in_the_error_shape(parent_client, monkeypatch):
    monkeypatch.setattr(views, "pull_changes", Mock(side_effect=RuntimeError))
    parent_client.api_client.raise_request_exception = False

    response = parent_client.get("sync")

    assert (response.status_code, response.json()["code"]) == (500, "server_error")
