from collections.abc import Iterator
from typing import Any

from drf_spectacular.openapi import AutoSchema
from rest_framework import serializers


class ErrorSerializer(serializers.Serializer):
    """Documents the error body. `fields` is added in get_fields: Serializer reserves the name."""

    code = serializers.CharField()
    message = serializers.CharField()
    limit = serializers.CharField(required=False, help_text="Set on tier_limit_exceeded.")

    def get_fields(self) -> dict[str, serializers.Field]:
        field_messages = serializers.DictField(child=serializers.CharField(), required=False)
        return {**super().get_fields(), "fields": field_messages}


class PorchlightSchema(AutoSchema):
    """Adds the error body as every operation's default response."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation:
            error = self.resolve_serializer(ErrorSerializer(), "response")
            operation["responses"]["default"] = {
                "description": "A refusal",
                "content": {"application/json": {"schema": error.ref}},
            }
        return operation


COMPONENTS_WITH_OPTIONAL_FIELDS = {"Error", "SyncRecords"}


def find_references(node: Any) -> Iterator[str]:
    """Yield the name of each component that node refers to directly."""
    if isinstance(node, dict):
        if "$ref" in node:
            yield node["$ref"].rpartition("/")[2]
        node = list(node.values())
    if isinstance(node, list):
        for child in node:
            yield from find_references(child)


def require_response_fields(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    """Mark response fields as required: a field that a request may omit is still always sent."""
    schemas = result["components"]["schemas"]
    operations = [operation for path in result["paths"].values() for operation in path.values()]
    pending = set(find_references([operation["responses"] for operation in operations]))
    visited: set[str] = set()
    while pending:
        name = pending.pop()
        visited.add(name)
        pending |= set(find_references(schemas[name])) - visited
        if "properties" in schemas[name] and name not in COMPONENTS_WITH_OPTIONAL_FIELDS:
            schemas[name]["required"] = sorted(schemas[name]["properties"])
    return result
