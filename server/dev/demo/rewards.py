from dev.demo.family import DemoFamily
from porchlight.sync.writes import FamilyWrite


def add_demo_records(write: FamilyWrite, demo: DemoFamily) -> None:
    pass
