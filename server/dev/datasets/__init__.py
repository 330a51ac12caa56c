"""Seeded families for the benchmark."""

import secrets
from random import Random

from django.apps import apps
from django.db import connection

from dev.datasets import chat, events, health, lists, notes, routines, tasks
from dev.datasets.dataset import Dataset
from dev.demo import create_demo_family
from dev.demo.family import DemoFamily
from porchlight.families.models import Role, Tier
from porchlight.members.services.members import add_member
from porchlight.sync.writes import lock_family

FEATURE_MODULES = [lists, events, tasks, routines, chat, notes, health]

# Size -> (scale of the two-year record counts, days of history, members beyond the demo's eight).
SIZES = {"small": (0.01, 7, 0), "two-year": (1, 730, 0), "ten-times": (10, 730, 12)}

AUTOVACUUM_ANALYZE_THRESHOLD = 50


def create_dataset(*, size: str, seed: int) -> DemoFamily:
    scale, day_count, extra_member_count = SIZES[size]
    demo = create_demo_family(
        login_suffix=secrets.token_hex(4), tier=Tier.FAMILY_PLUS, with_records=False
    )
    with lock_family(demo.family.id) as write:
        for index in range(extra_member_count):
            add_member(write=write, role=Role.CHILD, display_name=f"Child {index + 1}")
    dataset = Dataset(demo, Random(seed), scale, day_count)
    for module in FEATURE_MODULES:
        module.add_dataset_records(dataset)
    analyze_filled_tables()
    return demo


def analyze_filled_tables() -> None:
    """Do now what autovacuum would do within a minute.

    Like autovacuum, skip small tables: a plan made for an empty one is quadratic once it fills.
    """
    with connection.cursor() as cursor:
        for model in apps.get_models():
            if model._default_manager.count() > AUTOVACUUM_ANALYZE_THRESHOLD:
                cursor.execute(f"ANALYZE {connection.ops.quote_name(model._meta.db_table)}")
