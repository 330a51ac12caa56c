"""The demo family's members: one login per role, a child without a login, and a pet."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from functools import cache
from typing import Any
from zoneinfo import ZoneInfo

from django.contrib.auth.hashers import make_password

from porchlight.accounts.models import User
from porchlight.families.models import Family, Member, Role
from porchlight.members.services.members import add_member
from porchlight.sync.writes import FamilyWrite

DEMO_PASSWORD = "porchlight-demo"
DEMO_TIME_ZONE = "Europe/Berlin"


@dataclass(frozen=True)
class DemoFamily:
    family: Family
    parent: Member
    co_parent: Member
    child: Member
    young_child: Member
    service_worker: Member
    adult: Member
    observer: Member
    pet: Member

    def get_members(self) -> dict[str, Member]:
        return {name: value for name, value in vars(self).items() if isinstance(value, Member)}

    def get_date(self, day_offset: int = 0) -> date:
        return self.family.get_today() + timedelta(days=day_offset)

    def get_datetime(self, day_offset: int, hour: int, minute: int = 0) -> datetime:
        zone = ZoneInfo(self.family.time_zone)
        return datetime.combine(self.get_date(day_offset), time(hour, minute), zone)


@cache
def get_demo_password_hash() -> str:
    return make_password(DEMO_PASSWORD)


def create_demo_user(name: str, login_suffix: str, *, is_child: bool = False) -> User:
    username = f"{name.lower()}{login_suffix}"
    email = "" if is_child else f"{username}@example.com"
    return User.objects.create(
        username=email or username,
        email=email,
        display_name=name,
        password=get_demo_password_hash(),
    )


def add_demo_members(write: FamilyWrite, login_suffix: str) -> DemoFamily:
    def add_profile(name: str, role: Role, emoji: str, **fields: Any) -> Member:
        return add_member(write=write, display_name=name, role=role, emoji=emoji, **fields)

    def add_login(name: str, role: Role, emoji: str, **fields: Any) -> Member:
        user = create_demo_user(name, login_suffix, is_child=role == Role.CHILD)
        return add_profile(name, role, emoji, user=user, **fields)

    return DemoFamily(
        family=write.family,
        parent=add_profile("Amina", Role.PARENT, "👩", user=write.family.owner_user),
        co_parent=add_login("Jonas", Role.CO_PARENT, "🧔"),
        child=add_login("Lena", Role.CHILD, "🦊", birth_year=2015, safety_enabled=True),
        young_child=add_profile("Mateo", Role.CHILD, "🦖", birth_year=2020),
        service_worker=add_login("Rosa", Role.SERVICE_WORKER, "🌻"),
        adult=add_login("Emir", Role.ADULT, "🎸"),
        observer=add_login("Helga", Role.OBSERVER, "👵"),
        pet=add_profile("Bruno", Role.PET, "🐶"),
    )
