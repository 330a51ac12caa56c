from dev.datasets.dataset import Dataset
from porchlight.lists.models import Aisle, List, ListItem, ListKind


def add_dataset_records(dataset: Dataset) -> None:
    family = dataset.demo.family
    lists = List.objects.bulk_create(
        List(family=family, title=title, kind=ListKind.SHOPPING, created_by=dataset.demo.parent)
        for title in ["Groceries", "Pharmacy", "Hardware"]
    )
    items = []
    for index in range(dataset.scale_count(2000)):
        is_open = index == 0 or dataset.choose_is_open()
        items.append(
            ListItem(
                family=family,
                list=lists[index % len(lists)],
                name=dataset.generate_text(2),
                aisle=dataset.random.choice(Aisle.values),
                position=index,
                checked=not is_open,
                checked_at=None if is_open else dataset.generate_past_time(),
            )
        )
    ListItem.objects.bulk_create(items, batch_size=2000)
