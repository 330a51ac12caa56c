import secrets

from dev.demo import create_demo_family
from dev.demo.family import create_demo_user
from porchlight.sync.writes import lock_family

# The attributes of DemoFamily that have a login: one per role.
LOGIN_NAMES = ["parent", "co_parent", "adult", "child", "service_worker", "observer"]


def create_family(**options):
    return create_demo_family(login_suffix=secrets.token_hex(4), **options)


def create_user(*, is_child=False):
    return create_demo_user("Sam", secrets.token_hex(4), is_child=is_child)


def update_family(family, **fields):
    with lock_family(family.id) as write:
        write.update_record(write.family, **fields)


def update_access(member, **fields):
    """Change a member's role, status or permissions, with the feed's side effects."""
    with lock_family(member.family_id) as write:
        write.update_record(member, **fields)
        write.record_access_change(member)
