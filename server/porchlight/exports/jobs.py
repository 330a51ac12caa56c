"""The background work: building an export, and deleting old files."""

from datetime import timedelta
from tempfile import TemporaryFile
from typing import Any

from django.core.files import File
from django.core.files.storage import default_storage
from django.utils import timezone

from porchlight.exports.archive import write_archive
from porchlight.exports.models import ACTIVE_STATUSES, STORAGE_DIRECTORY, Export, ExportStatus
from porchlight.sync.writes import lock_family

FILE_LIFETIME = timedelta(days=1)
BUILD_TIMEOUT = timedelta(hours=1)


def build_export(export_id: str) -> None:
    pending_exports = Export.objects.filter(id=export_id, status=ExportStatus.PENDING)
    export = pending_exports.select_related("member__family", "member__user").first()
    if export is None:
        return
    try:
        with TemporaryFile() as output:
            write_archive(export.member, output)
            size_bytes = output.tell()
            # A redelivered task finds the partial file of the worker that stopped.
            default_storage.delete(export.storage_name)
            default_storage.save(export.storage_name, File(output))
    except Exception:
        finish_export(export, status=ExportStatus.FAILED)
        raise
    expires_at = timezone.now() + FILE_LIFETIME
    if not finish_export(
        export, status=ExportStatus.READY, size_bytes=size_bytes, expires_at=expires_at
    ):
        default_storage.delete(export.storage_name)


def finish_export(export: Export, **fields: Any) -> bool:
    """Return False if export was replaced, or its member's access changed, in the meantime."""
    with lock_family(export.family_id) as write:
        pending = Export.objects.filter(file_name=export.file_name, status=ExportStatus.PENDING)
        is_pending = pending.filter(id=export.id).exists()
        if is_pending:
            write.update_record(export, **fields)
    return is_pending


def delete_expired_exports() -> None:
    now = timezone.now()
    for export in Export.objects.filter(status=ExportStatus.READY, expires_at__lte=now):
        with lock_family(export.family_id) as write:
            write.update_records(Export.objects.filter(id=export.id), status=ExportStatus.EXPIRED)
    pending_exports = Export.objects.filter(status=ExportStatus.PENDING)
    for export in pending_exports.filter(created_at__lte=now - BUILD_TIMEOUT):
        finish_export(export, status=ExportStatus.FAILED)
    delete_unused_files()


def delete_unused_files() -> None:
    """Also removes the files of purged families, and those whose deletion failed earlier."""
    try:
        _, file_names = default_storage.listdir(STORAGE_DIRECTORY)
    except FileNotFoundError:
        return
    active_exports = Export.objects.filter(status__in=ACTIVE_STATUSES)
    for file_name in set(file_names) - set(active_exports.values_list("file_name", flat=True)):
        default_storage.delete(f"{STORAGE_DIRECTORY}/{file_name}")
