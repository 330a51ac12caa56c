"""The production routes, plus those that give end-to-end tests and benchmarks their own family."""

import json
import secrets

from django.http import HttpRequest, JsonResponse
from django.urls import path
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_POST

from dev.datasets import create_dataset
from dev.demo import create_demo_family
from dev.demo.family import DEMO_PASSWORD, DemoFamily
from dev.tokens import issue_tokens
from porchlight.config import urls

handler404 = urls.handler404
handler500 = urls.handler500


def describe_family(demo: DemoFamily) -> JsonResponse:
    members = {
        name: {
            "id": member.id,
            "username": member.user.username if member.user else None,
            "tokens": issue_tokens(member.user) if member.user else None,
        }
        for name, member in demo.get_members().items()
    }
    return JsonResponse({"id": demo.family.id, "password": DEMO_PASSWORD, "members": members})


@csrf_exempt
@require_POST
def add_demo_family(request: HttpRequest) -> JsonResponse:
    """Body: {tier?, with_records?}."""
    options = json.loads(request.body)
    return describe_family(create_demo_family(login_suffix=secrets.token_hex(4), **options))


@csrf_exempt
@require_POST
def add_dataset(request: HttpRequest) -> JsonResponse:
    """Body: {size, seed}."""
    return describe_family(create_dataset(**json.loads(request.body)))


urlpatterns = [
    *urls.urlpatterns,
    path("dev/demo-family", add_demo_family),
    path("dev/dataset", add_dataset),
]
