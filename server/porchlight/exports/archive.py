"""Writes everything that a member may see, history included, as a ZIP file."""

import shutil
from typing import IO, Any
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

import orjson
from django.utils import timezone

from porchlight.events.selectors import get_visible_events
from porchlight.exports.ics.writer import write_calendar
from porchlight.exports.models import Export
from porchlight.families.models import Member
from porchlight.media.models import StoredImage
from porchlight.sync.registry import Collection, get_collections

ACCOUNT_FIELDS = (
    "id",
    "username",
    "email",
    "display_name",
    "locale",
    "analytics_opt_in",
    "created_at",
)


def encode_json(value: Any) -> bytes:
    return orjson.dumps(value, default=str, option=orjson.OPT_INDENT_2 | orjson.OPT_UTC_Z)


def get_media_keys(collection: Collection, member: Member) -> set[UUID]:
    keys: set[UUID] = set()
    for name in collection.media_fields:
        for value in collection.get_visible(member).values_list(name, flat=True):
            keys.update(value if isinstance(value, list) else [value] if value else [])
    return keys


def write_archive(member: Member, output: IO[bytes]) -> None:
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        account = {name: getattr(member.user, name) for name in ACCOUNT_FIELDS}
        archive.writestr("account.json", encode_json({**account, "member_id": member.id}))

        media_keys: set[UUID] = set()
        for collection in get_collections().values():
            if collection.model is Export:
                continue
            records = collection.get_visible(member).order_by("created_at")
            if serialized := collection.serialize_records(records, member):
                archive.writestr(f"data/{collection.name}.json", encode_json(serialized))
            media_keys |= get_media_keys(collection, member)

        events = get_visible_events(member).order_by("created_at")
        archive.writestr("calendar.ics", write_calendar(member.family.name, events))

        for image in StoredImage.objects.filter(family_id=member.family_id, id__in=media_keys):
            # A ZipInfo is stored without compression, which a JPEG does not need.
            info = ZipInfo(f"images/{image.id}.jpg", timezone.now().timetuple()[:6])
            with image.full_file.open() as source, archive.open(info, "w") as target:
                shutil.copyfileobj(source, target)
