"""Requests generated from openapi.yaml, sent in process. Run by `npm run fuzz`, not by default."""

from random import Random

import hypothesis
import pytest
import schemathesis
from django.conf import settings
from django.core import signals
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections, transaction
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from dev.tokens import issue_tokens
from porchlight.sync.serializers import MemberIdsField, RecordIdField
from tests.support.routes import generate_value, get_family_routes, list_visible_records

# A method that a route lacks is refused before any of Porchlight's code runs.
config = schemathesis.Config.from_dict({"phases": {"coverage": {"unexpected-methods": []}}})
schema = schemathesis.openapi.from_path(settings.SERVER_DIRECTORY / "openapi.yaml", config=config)
application = get_wsgi_application()

ROUTES = {
    (route.method, "/" + route.pattern.replace("<uuid:", "{").replace(">", "}")): route
    for route in get_family_routes()
}


@pytest.fixture(params=["parent", "child", "service_worker"])
def member(request, filled_demo):
    # Like Django's test client, keep the test's connection open across requests.
    request_signals = [signals.request_started, signals.request_finished]
    for signal in request_signals:
        signal.disconnect(close_old_connections)
    yield getattr(filled_demo, request.param)
    for signal in request_signals:
        signal.connect(close_old_connections)


def insert_real_ids(case, member):
    """Random ids would all end at a 404 or a field error, before any service runs."""
    route = ROUTES.get((case.operation.method.lower(), case.operation.path))
    if route is None:
        return
    case.path_parameters = {**(case.path_parameters or {}), "family_id": str(member.family_id)}
    if route.has_record_id:
        # Where member sees no record, a hidden one takes the route to its refusal.
        records = list_visible_records(route.collection, member)
        hidden_records = route.collection.model.objects.filter(family_id=member.family_id)
        case.path_parameters["id"] = str((records or hidden_records)[0].id)
    for name, field in route.get_writable_fields(member).items():
        is_reference = isinstance(field, RecordIdField | MemberIdsField)
        if is_reference and isinstance(case.body, dict) and name in case.body:
            case.body[name] = generate_value(name, field, {}, member, Random(str(case.body)))


@pytest.mark.usefixtures("apple")
@schema.parametrize()
@hypothesis.settings(max_examples=20, deadline=None, suppress_health_check=hypothesis.HealthCheck)
def test_response_is_documented_and_no_server_error(case, member):
    with transaction.atomic():
        insert_real_ids(case, member)
        token = issue_tokens(member.user)["access_token"]
        headers = {"Authorization": f"Bearer {token}", "Accept-Encoding": "identity"}
        response = case.call(app=application, headers=headers)
        transaction.set_rollback(True)

    case.validate_response(response, checks=[not_a_server_error, response_schema_conformance])
