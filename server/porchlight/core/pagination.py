from typing import Any
from urllib.parse import parse_qs, urlsplit

from rest_framework.pagination import CursorPagination
from rest_framework.response import Response


class HistoryPagination(CursorPagination):
    """Pages in the order of the view's history_ordering, and returns a cursor instead of a URL."""

    page_size = 100

    def get_ordering(self, request: Any, queryset: Any, view: Any) -> tuple[str, ...]:
        return (view.history_ordering, "id")

    def get_paginated_response(self, data: Any) -> Response:
        query = parse_qs(urlsplit(self.get_next_link() or "").query)
        next_cursor = query["cursor"][0] if "cursor" in query else None
        return Response({"results": data, "next_cursor": next_cursor})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        next_cursor = {"type": "string", "nullable": True}
        return {"type": "object", "properties": {"results": schema, "next_cursor": next_cursor}}
