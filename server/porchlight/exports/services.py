import logging
import secrets
from uuid import UUID

from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models import QuerySet
from kombu.exceptions import OperationalError as BrokerError

from porchlight.exports.jobs import finish_export
from porchlight.exports.models import ACTIVE_STATUSES, Export, ExportStatus
from porchlight.exports.selectors import get_visible_exports
from porchlight.exports.tasks import build_export
from porchlight.families.models import Member
from porchlight.sync.writes import FamilyWrite

logger = logging.getLogger(__name__)


def request_export(*, write: FamilyWrite, actor: Member, id: UUID) -> Export:
    """Replaces actor's earlier export."""
    delete_exports(write, actor)
    file_name = f"{secrets.token_hex(16)}.zip"
    export = write.create_record(Export, id=id, member=actor, file_name=file_name)
    transaction.on_commit(lambda: enqueue_build(export), robust=True)
    return export


def enqueue_build(export: Export) -> None:
    try:
        build_export.delay(str(export.id))
    except BrokerError:
        logger.exception("Could not enqueue export %s", export.id)
        finish_export(export, status=ExportStatus.FAILED)


def delete_files_after_commit(exports: QuerySet[Export]) -> None:
    names = [export.storage_name for export in exports]

    def delete_files() -> None:
        for name in names:
            default_storage.delete(name)

    transaction.on_commit(delete_files, robust=True)


def expire_exports(write: FamilyWrite, member: Member) -> None:
    """An export reflects the access that member had when it was built."""
    exports = get_visible_exports(member).filter(status__in=ACTIVE_STATUSES)
    delete_files_after_commit(exports)
    write.update_records(exports, status=ExportStatus.EXPIRED)


def delete_exports(write: FamilyWrite, member: Member) -> None:
    delete_files_after_commit(get_visible_exports(member))
    write.delete_records(get_visible_exports(member))
