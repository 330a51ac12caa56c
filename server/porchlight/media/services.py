from datetime import timedelta
from typing import IO
from uuid import UUID

from django.core.files.base import ContentFile
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from porchlight.core.errors import ConflictError
from porchlight.families.models import Member
from porchlight.media.models import StoredImage
from porchlight.media.processing import ProcessedImage, process_image
from porchlight.media.selectors import get_media_columns, get_unattached_images
from porchlight.sync.writes import FamilyWrite, lock_family

# A phone can lose its connection between an upload and the write that names it.
UNATTACHED_RETENTION = timedelta(days=7)


def upload_image(*, key: UUID, uploader: Member, file: IO[bytes]) -> None:
    """Store file under key. A repeat keeps the first file, and restarts its retention period."""
    is_repeat = StoredImage.objects.filter(id=key, uploader=uploader).update(
        created_at=timezone.now()
    )
    if not is_repeat:
        store_image(key=key, uploader=uploader, content=process_image(file))


@transaction.atomic
def store_image(*, key: UUID, uploader: Member, content: ProcessedImage) -> None:
    # Only the transaction that inserts the row writes files, so no upload overwrites another.
    image, is_created = StoredImage.objects.get_or_create(
        id=key, defaults={"family_id": uploader.family_id, "uploader": uploader}
    )
    if image.uploader_id != uploader.id:
        raise ConflictError(code="already_exists")
    if is_created:
        name = f"{image.family_id}/{key}"
        image.full_file.save(f"{name}.jpg", ContentFile(content.full_jpeg), save=False)
        image.thumbnail_file.save(f"{name}-thumbnail.jpg", ContentFile(content.thumbnail_jpeg))


def delete_images(images: QuerySet[StoredImage]) -> None:
    """Files go before their row, so that a storage failure leaves a row for the next run."""
    for image in images:
        image.full_file.delete(save=False)
        image.thumbnail_file.delete(save=False)
        image.delete()


def purge_family_media(family_id: UUID) -> None:
    """Call before deleting the family, whose cascade would remove the rows but not the files."""
    delete_images(StoredImage.objects.filter(family_id=family_id))


def purge_member_media(write: FamilyWrite, member: Member) -> None:
    """Remove member's uploads from all records now, and delete the files after the commit."""
    images = StoredImage.objects.filter(uploader=member)
    keys = set(images.values_list("id", flat=True))
    for column in get_media_columns():
        records = column.collection.model._default_manager
        if column.is_array:
            for record in records.filter(**{f"{column.name}__overlap": list(keys)}):
                remaining_keys = [key for key in getattr(record, column.name) if key not in keys]
                write.update_record(record, **{column.name: remaining_keys})
        else:
            referring_records = records.filter(**{f"{column.name}__in": keys})
            write.update_records(referring_records, **{column.name: None})
    discard_images(images)


def purge_unattached_images() -> None:
    expired = get_unattached_images().filter(created_at__lt=timezone.now() - UNATTACHED_RETENTION)
    for family_id in set(expired.values_list("family_id", flat=True)):
        with lock_family(family_id):
            discard_images(expired.filter(family_id=family_id))


def discard_images(unattached_images: QuerySet[StoredImage]) -> None:
    """Requires the family lock. Storage is called only once that lock is released."""
    images = StoredImage.objects.filter(id__in=[*unattached_images.values_list("id", flat=True)])
    # Without an uploader, nobody can read or attach an unattached image.
    images.update(uploader=None)
    transaction.on_commit(lambda: delete_images(images), robust=True)
