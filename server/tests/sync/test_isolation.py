"""Walks every family route. A new route takes part without being named here."""

import json
from random import Random

from django.db import transaction

from porchlight.sync.serializers import MemberIdsField, RecordIdField
from tests.support.clients import FamilyClient
from tests.support.families import create_family
from tests.support.routes import generate_body, get_family_routes, list_visible_records

ROUTES = get_family_routes()
JSON = "application/json"
INVALID_VALUES = [
    None,
    "",
    " ",
    "x" * 30_000,
    "\x00",
    "\ud800",
    -1,
    10**30,
    1.5,
    True,
    [],
    [None],
    {},
]


def get_first_record_id(route, member):
    return list_visible_records(route.collection, member)[0].id if route.has_record_id else None


def test_another_familys_routes_answer_404(filled_demo, demo):
    outsider = FamilyClient(demo.parent)

    for route in ROUTES:
        path = route.build_path(
            filled_demo.family.id, get_first_record_id(route, filled_demo.parent)
        )
        assert outsider.send_request(route.method, path).status_code == 404, route


def test_another_familys_record_ids_answer_404(filled_demo, demo):
    outsider = FamilyClient(demo.parent)

    for route in [route for route in ROUTES if route.has_record_id]:
        path = route.build_path(demo.family.id, get_first_record_id(route, filled_demo.parent))
        body = generate_body(route, demo.parent, Random(0))
        assert outsider.send_request(route.method, path, body).status_code == 404, route


def test_another_familys_ids_in_a_body_get_a_field_error(filled_demo):
    member, other_member = filled_demo.parent, create_family().parent
    client = FamilyClient(member)

    for route in ROUTES:
        for name, field in route.get_writable_fields(member).items():
            if isinstance(field, MemberIdsField):
                foreign_value = [other_member.id]
            elif isinstance(field, RecordIdField):
                foreign_value = field.get_visible(other_member).first().id
            else:
                continue
            path = route.build_path(member.family_id, get_first_record_id(route, member))
            body = {**generate_body(route, member, Random(0)), name: foreign_value}
            response = client.send_request(route.method, path, body)
            assert name in response.json().get("fields", {}), (str(route), name)


def test_routes_require_a_token(filled_demo, client):
    for route in ROUTES:
        path = route.build_path(filled_demo.family.id)
        assert getattr(client, route.method)(path).status_code == 401, route


def test_invalid_values_never_cause_a_server_error(filled_demo):
    member = filled_demo.parent
    client = FamilyClient(member)

    for route in [route for route in ROUTES if route.method in ("post", "put", "patch")]:
        valid_body = generate_body(route, member, Random(0))
        invalid_bodies = [[], "text", {}] + [
            {**valid_body, name: value}
            for name in route.get_writable_fields(member)
            for value in INVALID_VALUES
        ]
        path = route.build_path(member.family_id, get_first_record_id(route, member))
        for body in invalid_bodies:
            with transaction.atomic():
                response = client.send_request(
                    route.method,
                    path,
                    json.dumps(body, default=str),
                    format=None,
                    content_type=JSON,
                )
                transaction.set_rollback(True)
            assert response.status_code < 500, (str(route), body)
