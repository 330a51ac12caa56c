import time
from typing import Any

from django.core.management.base import BaseCommand
from django.db import transaction
from django.db.models import BigIntegerField, F, OuterRef, Subquery, Value
from django.db.models.functions import Greatest

from porchlight.families.models import Family, Member


class Command(BaseCommand):
    help = "Makes every phone replace its cache at its next pull. Run after a database restore."

    def handle(self, *args: Any, **options: Any) -> None:
        # Phones hold revisions that the restored database never reached, so an increment would
        # reuse them. The Unix time in milliseconds exceeds them all, after a second restore too.
        min_revision = Value(int(time.time() * 1000), BigIntegerField())
        family_revision = Family.objects.filter(id=OuterRef("family_id")).values("revision")
        with transaction.atomic():
            family_count = Family.objects.update(revision=Greatest(F("revision") + 1, min_revision))
            Member.objects.update(access_revision=Subquery(family_revision))
        self.stdout.write(f"Invalidated the cursors of {family_count} families.")
