"""The building blocks of the permission table. Each module in rows/ exports ROWS."""

from collections.abc import Callable
from dataclasses import dataclass

PARENTS = {"parent", "co_parent"}
ADULTS = PARENTS | {"adult"}
HOUSEHOLD = ADULTS | {"child"}
EVERYONE = HOUSEHOLD | {"service_worker", "observer"}


@dataclass(frozen=True)
class Row:
    name: str
    # The logins of the filled demo family that are allowed.
    allowed: set[str]
    # (demo, client) -> whether the client's member was allowed.
    attempt: Callable


def build_read_row(collection_name, description, allowed, find_record):
    """find_record(demo) returns a record that must reach exactly allowed, by REST and by feed."""

    def attempt_read(demo, client):
        record_id = str(find_record(demo).id)
        is_in_feed = record_id in client.pull_records(collection_name)
        assert client.get(f"{collection_name}/{record_id}").status_code == (
            200 if is_in_feed else 404
        )
        return is_in_feed

    return Row(f"{collection_name}: read {description}", allowed, attempt_read)


def build_write_row(collection_name, description, allowed, send_request):
    """send_request(demo, client) must succeed for allowed, and get 403 or 404 for all others."""

    def attempt_write(demo, client):
        response = send_request(demo, client)
        # A hidden record named in the body is a field error.
        is_refused = response.status_code in (403, 404) or "fields" in (response.data or {})
        assert response.status_code < 300 or is_refused, response.content
        return response.status_code < 300

    return Row(f"{collection_name}: {description}", allowed, attempt_write)
