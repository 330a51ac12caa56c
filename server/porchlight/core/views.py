from django.db import DatabaseError, connection
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import render
from django.views.defaults import server_error

from porchlight.core.errors import InternalServerError, NotFoundError


def get_liveness(request: HttpRequest) -> HttpResponse:
    return HttpResponse(status=204)


def get_readiness(request: HttpRequest) -> HttpResponse:
    """Ready means that PostgreSQL answers. Redis is optional."""
    try:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
    except DatabaseError:
        return HttpResponse(status=503)
    return HttpResponse(status=204)


def handle_not_found(request: HttpRequest, exception: Exception) -> HttpResponse:
    if request.path.startswith("/api/"):
        return JsonResponse(NotFoundError().get_body(), status=404)
    return render(request, "core/not_found.html", status=404)


def handle_server_error(request: HttpRequest) -> HttpResponse:
    if request.path.startswith("/api/"):
        return JsonResponse(InternalServerError().get_body(), status=500)
    return server_error(request)
