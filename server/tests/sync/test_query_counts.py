"""No read costs a query per row."""

from uuid import uuid4

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from porchlight.core.pagination import HistoryPagination
from porchlight.families.models import Family, Role
from porchlight.members.services.members import add_member
from porchlight.sync.registry import get_collections
from porchlight.sync.writes import lock_family
from tests.support.clients import FamilyClient
from tests.support.families import LOGIN_NAMES, create_user
from tests.support.routes import get_family_routes


@pytest.fixture
def clients(filled_demo):
    return {name: FamilyClient(getattr(filled_demo, name)) for name in LOGIN_NAMES}


def add_rows(family):
    """Add a member with their threads, and copy each record that no unique constraint covers."""
    with lock_family(family.id) as write:
        add_member(write=write, role=Role.ADULT, user=create_user(), display_name="Sam")
    for collection in get_collections().values():
        if collection.model is not Family:
            records = list(collection.model.objects.filter(family=family))
            for record in records:
                record.id = uuid4()
            collection.model.objects.bulk_create(records, ignore_conflicts=True)


def count_queries(client, route):
    with CaptureQueriesContext(connection) as queries:
        response = client.get(route)
    assert response.status_code == 200, (route, response.content)
    return len(queries)


def count_list_queries(client):
    paths = [
        route.build_path(client.member.family_id)
        for route in get_family_routes()
        if route.method == "get" and route.collection and not route.has_record_id
    ]
    return {path: count_queries(client, path) for path in paths}


def test_snapshot_query_count_is_independent_of_row_count(filled_demo, clients):
    expected_counts = {name: count_queries(client, "sync") for name, client in clients.items()}

    add_rows(filled_demo.family)

    counts = {name: count_queries(client, "sync") for name, client in clients.items()}
    assert counts == expected_counts


def test_full_page_costs_as_many_queries_as_one_row(filled_demo, clients, monkeypatch):
    add_rows(filled_demo.family)
    expected_counts = count_list_queries(clients["parent"])

    monkeypatch.setattr(HistoryPagination, "page_size", 1)

    assert count_list_queries(clients["parent"]) == expected_counts
