from django.db import models

from porchlight.families.models import FamilyRecord, Member, Role

INVITE_CODE_LENGTH = 8


class Invite(FamilyRecord):
    code = models.CharField(max_length=INVITE_CODE_LENGTH, unique=True)
    role = models.CharField(max_length=16, choices=Role)
    expires_at = models.DateTimeField()
    created_by = models.ForeignKey(Member, on_delete=models.CASCADE, related_name="+")
    used_by_member = models.ForeignKey(
        Member, on_delete=models.CASCADE, null=True, blank=True, related_name="+"
    )
