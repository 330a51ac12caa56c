from django.conf import settings
from django.db import models

from porchlight.core.models import BaseModel
from porchlight.families.models import FamilyRecord, Member, Role

INVITE_CODE_LENGTH = 8


class Invite(FamilyRecord):
    code = models.CharField(max_length=INVITE_CODE_LENGTH, unique=True)
    role = models.CharField(max_length=16, choices=Role)
    expires_at = models.DateTimeField()
    created_by = models.ForeignKey(Member, on_delete=models.CASCADE, related_name="+")
    # The existing child that receives the login. Null when the invite adds a member.
    member = models.ForeignKey(
        Member, on_delete=models.CASCADE, null=True, blank=True, related_name="+"
    )
    used_by_member = models.ForeignKey(
        Member, on_delete=models.CASCADE, null=True, blank=True, related_name="+"
    )


class ChildDeletionRequest(BaseModel):
    """Names the parent who receives the confirmation once the child's account is purged."""

    child = models.OneToOneField(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="+"
    )
    parent = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="+")
