"""Who may read an image follows from the records that name its key."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.contrib.postgres.fields import ArrayField
from django.db.models import Exists, OuterRef, Q, QuerySet

from porchlight.families.models import Member, MemberStatus
from porchlight.media.models import StoredImage
from porchlight.sync.registry import Collection, get_collections


@dataclass(frozen=True)
class MediaColumn:
    """A column that holds a media key or an array of them. Lookups rely on its index."""

    collection: Collection
    name: str

    @property
    def is_array(self) -> bool:
        return isinstance(self.collection.model._meta.get_field(self.name), ArrayField)

    def build_filter(self, key: UUID | OuterRef) -> Q:
        return Q(**{f"{self.name}__contains": [key]} if self.is_array else {self.name: key})

    def get_referring_records(self, key: UUID | OuterRef) -> QuerySet[Any]:
        return self.collection.model._default_manager.filter(self.build_filter(key))


def get_media_columns() -> list[MediaColumn]:
    return [
        MediaColumn(collection, name)
        for collection in get_collections().values()
        for name in collection.media_fields
    ]


def get_unattached_images() -> QuerySet[StoredImage]:
    references = [column.get_referring_records(OuterRef("id")) for column in get_media_columns()]
    return StoredImage.objects.filter(*[~Exists(records) for records in references])


def is_shown_to_member(key: UUID, member: Member) -> bool:
    """True when member may read a record that names key."""
    return any(
        column.collection.get_visible(member).filter(column.build_filter(key)).exists()
        for column in get_media_columns()
    )


def find_readable_image(*, key: UUID, user_id: UUID) -> StoredImage | None:
    image = StoredImage.objects.filter(id=key).first()
    if image is None:
        return None
    member = (
        Member.objects.select_related("family")
        .filter(family_id=image.family_id, user_id=user_id, status=MemberStatus.ACTIVE)
        .filter(family__deletion_requested_at=None)
        .first()
    )
    if member is None:
        return None
    is_readable = is_shown_to_member(key, member) or (
        image.uploader_id == member.id and get_unattached_images().filter(id=key).exists()
    )
    return image if is_readable else None


def can_attach_image(key: UUID, member: Member) -> bool:
    """Naming a key shows the image to the record's readers, so the writer must already have it."""
    image = StoredImage.objects.filter(id=key, family_id=member.family_id).first()
    return image is not None and (image.uploader_id == member.id or is_shown_to_member(key, member))
