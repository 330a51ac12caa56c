from dev.datasets.dataset import Dataset
from porchlight.notes.models import Note


def add_dataset_records(dataset: Dataset) -> None:
    demo, random = dataset.demo, dataset.random
    notes = [
        Note(
            family=demo.family,
            author=random.choice([demo.parent, demo.co_parent]),
            title=dataset.generate_text(3),
            body=dataset.generate_text(random.randint(5, 80)),
            is_family_visible=random.random() < 0.8,
            is_pinned=index < 3,
            edited_at=dataset.generate_past_time(),
        )
        for index in range(dataset.scale_count(200))
    ]
    Note.objects.bulk_create(notes, batch_size=2000)
