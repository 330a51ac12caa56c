"""Finds every family route, and builds requests for it from its serializer and the demo data."""

import re
from dataclasses import dataclass
from uuid import uuid4

from django.urls import URLResolver, get_resolver
from rest_framework import serializers

from porchlight.sync.registry import get_collections
from porchlight.sync.serializers import MemberIdsField, RecordIdField
from porchlight.sync.viewsets import FAMILY_PREFIX

METHODS = ["get", "post", "put", "patch", "delete"]


@dataclass(frozen=True)
class Route:
    method: str
    pattern: str
    collection: object
    serializer_class: object

    def __str__(self):
        return f"{self.method} {self.pattern.removeprefix(FAMILY_PREFIX)}"

    @property
    def has_record_id(self):
        return "<uuid:id>" in self.pattern

    def build_path(self, family_id, record_id=None):
        path = self.pattern.replace("<uuid:family_id>", str(family_id))
        return "/" + re.sub(r"<[^>]+>", str(record_id or uuid4()), path)

    def get_writable_fields(self, member):
        if self.serializer_class is None or self.method in ("get", "delete"):
            return {}
        is_partial = self.method == "patch"
        serializer = self.serializer_class(partial=is_partial, context={"member": member})
        return {name: field for name, field in serializer.fields.items() if not field.read_only}


def iterate_patterns(patterns):
    for pattern in patterns:
        if isinstance(pattern, URLResolver):
            yield from iterate_patterns(pattern.url_patterns)
        else:
            yield pattern


def get_family_routes():
    routes = []
    for pattern in iterate_patterns(get_resolver().url_patterns):
        if not str(pattern.pattern).startswith(FAMILY_PREFIX):
            continue
        view = pattern.callback
        collection = getattr(view.cls, "collection", None)
        actions = getattr(view, "actions", None)
        for method in METHODS:
            if not (method in actions if actions else hasattr(view.cls, method)):
                continue
            serializer_class = view.initkwargs.get("serializer_class", view.cls.serializer_class)
            if actions and actions[method] in ("create", "partial_update"):
                serializer_class = serializer_class or collection.serializer_class
            routes.append(Route(method, str(pattern.pattern), collection, serializer_class))
    return routes


def list_visible_records(collection, member):
    """Ordered by creation and not by random id, so that a seed repeats its choices."""
    return list(collection.get_visible(member).order_by("created_at"))


def generate_value(name, field, sample, member, random):
    if name == "id":
        return str(uuid4())
    if isinstance(field, RecordIdField):
        records = list(field.get_visible(member).order_by("created_at"))
        return str(random.choice(records).id) if records else None
    if isinstance(field, MemberIdsField):
        members = list_visible_records(get_collections()["members"], member)
        return [str(chosen.id) for chosen in random.sample(members, random.randint(0, 3))]
    if isinstance(field, serializers.BooleanField):
        return random.random() < 0.5
    if isinstance(field, serializers.ChoiceField):
        return random.choice(list(field.choices))
    if name in sample:
        return sample[name]
    if isinstance(field, serializers.ListField):
        return []
    if isinstance(field, serializers.UUIDField):
        return str(uuid4())
    if isinstance(field, serializers.IntegerField | serializers.FloatField):
        return random.randint(0, 50)
    if isinstance(field, serializers.DateField):
        return member.family.get_today().isoformat()
    if isinstance(field, serializers.DateTimeField):
        return member.created_at.isoformat()
    if isinstance(field, serializers.Serializer):
        return {
            child_name: generate_value(child_name, child, {}, member, random)
            for child_name, child in field.fields.items()
        }
    return "Sample text"


def generate_body(route, member, random):
    """A plausible body: an existing record's values, with random flags, choices and references."""
    records = list_visible_records(route.collection, member) if route.collection else []
    sample = {}
    if records:
        serializer_class = route.collection.serializer_class
        sample = serializer_class(random.choice(records), context={"member": member}).data
    body = {}
    for name, field in route.get_writable_fields(member).items():
        if route.method == "patch" and random.random() < 0.5:
            continue
        keeps_sample = route.method == "post" and name in sample and name != "id"
        if keeps_sample and random.random() < 0.7:
            body[name] = sample[name]
        else:
            body[name] = generate_value(name, field, sample, member, random)
    return body
