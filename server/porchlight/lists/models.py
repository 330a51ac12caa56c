from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from porchlight.core.models import MAX_TITLE_LENGTH
from porchlight.families.models import FamilyRecord, Member


class ListKind(models.TextChoices):
    SHOPPING = "shopping"
    HOUSEHOLD = "household"


class Aisle(models.TextChoices):
    PRODUCE = "produce"
    BAKERY = "bakery"
    DAIRY = "dairy"
    MEAT = "meat"
    PANTRY = "pantry"
    FROZEN = "frozen"
    SNACKS = "snacks"
    DRINKS = "drinks"
    HOUSEHOLD = "household"
    CARE = "care"
    OTHER = "other"


class List(FamilyRecord):
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    kind = models.CharField(max_length=16, choices=ListKind)
    is_family_visible = models.BooleanField(default=True)
    shared_with_ids = ArrayField(models.UUIDField(), default=list, blank=True)
    created_by = models.ForeignKey(Member, on_delete=models.CASCADE, related_name="+")


class ListItem(FamilyRecord):
    list = models.ForeignKey(List, on_delete=models.CASCADE, related_name="items")
    name = models.CharField(max_length=MAX_TITLE_LENGTH)
    quantity = models.CharField(max_length=40, blank=True)
    aisle = models.CharField(max_length=16, choices=Aisle, default=Aisle.OTHER)
    # Sort key, chosen by the phone so that an item added offline keeps its order.
    position = models.BigIntegerField(default=0)
    checked = models.BooleanField(default=False)
    checked_at = models.DateTimeField(null=True, blank=True)
    checked_by = models.ForeignKey(
        Member, on_delete=models.SET_NULL, null=True, blank=True, related_name="+"
    )
    # Device id -> family revision of that device's check, since the item was last unchecked.
    check_revisions = models.JSONField(default=dict)

    class Meta:
        indexes = [models.Index(fields=["list", "checked_at"])]


class ItemSuggestion(FamilyRecord):
    """An item that was on a shopping list before, with the aisle that the family chose for it.

    It has its list's audience. list is null once a family-visible list has been deleted.
    """

    list = models.ForeignKey(List, on_delete=models.CASCADE, null=True, related_name="suggestions")
    normalized_name = models.TextField()
    name = models.CharField(max_length=MAX_TITLE_LENGTH)
    aisle = models.CharField(max_length=16, choices=Aisle)
    use_count = models.PositiveIntegerField(default=1)
    last_used_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["list", "normalized_name"], name="suggestion_one_per_list_and_name"
            )
        ]
