from celery import shared_task

from porchlight.exports import jobs


@shared_task
def build_export(export_id: str) -> None:
    jobs.build_export(export_id)


@shared_task
def delete_expired_exports() -> None:
    jobs.delete_expired_exports()
