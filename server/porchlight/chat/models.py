from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from porchlight.families.models import FamilyRecord, Member

MAX_MESSAGE_LENGTH = 4000


class Thread(FamilyRecord):
    """The family thread, or the direct thread of two members.

    The server creates every thread in advance, so two offline phones already agree on its id.
    """

    is_family = models.BooleanField()
    # The two members of a direct thread, sorted. Empty for the family thread.
    member_ids = ArrayField(models.UUIDField(), default=list)
    # False while the two members may not message each other. The history stays readable.
    is_writable = models.BooleanField(default=True)
    last_sequence = models.PositiveIntegerField(default=0)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["family", "member_ids"], name="thread_one_per_pair")
        ]


class ThreadMember(FamilyRecord):
    """A member's access to a thread, and their read position. Exists while they have chat."""

    thread = models.ForeignKey(
        Thread, on_delete=models.CASCADE, related_name="thread_members", db_index=False
    )
    member = models.ForeignKey(Member, on_delete=models.CASCADE, related_name="+")
    # The thread's last_sequence when the member gained access.
    joined_sequence = models.PositiveIntegerField()
    read_sequence = models.PositiveIntegerField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["thread", "member"], name="thread_member_unique")
        ]


class Message(FamilyRecord):
    thread = models.ForeignKey(
        Thread, on_delete=models.CASCADE, related_name="messages", db_index=False
    )
    sender = models.ForeignKey(Member, on_delete=models.CASCADE, related_name="+")
    # The order of arrival within the thread, from 1. A deleted message's number is not reused.
    sequence = models.PositiveIntegerField()
    text = models.CharField(max_length=MAX_MESSAGE_LENGTH, blank=True)
    image_key = models.UUIDField(null=True, blank=True, db_index=True)
    sent_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["thread", "sequence"], name="message_one_per_sequence")
        ]


class DirectMessagePermission(FamilyRecord):
    """The parents' decision for one pair that needs it. It applies in both directions."""

    # Sorted, as in Thread.member_ids.
    member_ids = ArrayField(models.UUIDField())
    is_allowed = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["family", "member_ids"], name="direct_message_permission_one_per_pair"
            )
        ]
