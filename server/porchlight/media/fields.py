"""Serializer fields for media keys. Name their columns in Collection.media_fields."""

from typing import Any
from uuid import UUID

from django.utils.translation import gettext as _
from rest_framework import serializers

from porchlight.media.selectors import can_attach_image

MAX_MEDIA_KEY_COUNT = 10


class MediaKeyField(serializers.UUIDField):
    """The key of an image that the caller uploaded or can already read. Optional by default."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(**{"required": False, "allow_null": True, **kwargs})

    def to_internal_value(self, data: Any) -> UUID:
        key = super().to_internal_value(data)
        if not can_attach_image(key, self.context["member"]):
            raise serializers.ValidationError(_("This photo is no longer available. Add it again."))
        return key


class MediaKeysField(serializers.ListField):
    """Distinct media keys, in the order given. Optional by default."""

    def __init__(self, **kwargs: Any) -> None:
        defaults = {"required": False, "max_length": MAX_MEDIA_KEY_COUNT}
        child = MediaKeyField(required=True, allow_null=False)
        super().__init__(child=child, **{**defaults, **kwargs})

    def run_child_validation(self, data: Any) -> list[UUID]:
        # Each key costs queries, so the length is checked first.
        if self.max_length and len(data) > self.max_length:
            self.fail("max_length", max_length=self.max_length)
        return list(dict.fromkeys(super().run_child_validation(data)))
