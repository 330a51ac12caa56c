from uuid import uuid4

from dev.demo.family import DemoFamily
from porchlight.families.models import Role
from porchlight.members.services.invites import create_invite
from porchlight.sync.writes import FamilyWrite


def add_demo_records(write: FamilyWrite, demo: DemoFamily) -> None:
    create_invite(write=write, actor=demo.parent, id=uuid4(), role=Role.OBSERVER)
