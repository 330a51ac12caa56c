from celery import shared_task

from porchlight.media import services


@shared_task
def purge_unattached_images() -> None:
    services.purge_unattached_images()
