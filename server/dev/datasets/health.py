from dev.datasets.dataset import Dataset


def add_dataset_records(dataset: Dataset) -> None:
    pass
