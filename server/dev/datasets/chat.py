from dev.datasets.dataset import Dataset
from dev.demo.chat import get_thread
from porchlight.chat.models import Message, Thread, ThreadMember
from porchlight.families.models import Member

SHORT_THREAD_MESSAGE_COUNT = 50
UNREAD_COUNT = 3


def add_messages(dataset: Dataset, thread: Thread, senders: list[Member], count: int) -> None:
    sent_times = sorted(dataset.generate_past_time() for _ in range(count))
    messages = [
        Message(
            family=dataset.demo.family,
            thread=thread,
            sender=dataset.random.choice(senders),
            sequence=index + 1,
            text=dataset.generate_text(dataset.random.randint(1, 14)),
            sent_at=sent_at,
        )
        for index, sent_at in enumerate(sent_times)
    ]
    Message.objects.bulk_create(messages, batch_size=2000)
    Thread.objects.filter(id=thread.id).update(last_sequence=count)
    ThreadMember.objects.filter(thread=thread).update(read_sequence=count - UNREAD_COUNT)


def add_dataset_records(dataset: Dataset) -> None:
    """A long family thread, and a short direct thread to compare it with."""
    demo = dataset.demo
    parents = [demo.parent, demo.co_parent]
    household = [*parents, demo.adult, demo.child]
    add_messages(dataset, get_thread(demo), household, dataset.scale_count(10_000))
    add_messages(dataset, get_thread(demo, *parents), parents, SHORT_THREAD_MESSAGE_COUNT)
