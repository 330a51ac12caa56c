import random

from celery import Task, shared_task

from porchlight.notifications import delivery

MAX_RETRY_COUNT = 5
FIRST_RETRY_DELAY_SECONDS = 10


def get_retry_delay(retry_count: int, retry_after_seconds: int) -> float:
    """Exponential backoff with jitter, and never sooner than the gateway's Retry-After."""
    backoff_seconds = FIRST_RETRY_DELAY_SECONDS * 2**retry_count
    return max(backoff_seconds, retry_after_seconds) + random.uniform(0, backoff_seconds)


@shared_task(bind=True, max_retries=MAX_RETRY_COUNT)
def deliver_push_to_device(
    task: Task, device_id: str, collection_name: str, data: delivery.PushData
) -> None:
    try:
        delivery.deliver_push(device_id=device_id, collection_name=collection_name, data=data)
    except delivery.RetryablePushError as error:
        delay = get_retry_delay(task.request.retries, error.retry_after_seconds)
        raise task.retry(exc=error, countdown=delay) from error


@shared_task
def delete_signed_out_devices() -> None:
    delivery.delete_signed_out_devices()
