from typing import Any

from django.db import transaction
from django.utils.translation import gettext as _

from porchlight.accounts.models import User
from porchlight.core.errors import ForbiddenError, UnauthenticatedError
from porchlight.members.selectors import has_child_membership


def lock_user(user: User) -> None:
    """Serialize one user's joins, settings and deletion. Take this lock before the family lock."""
    if not User.objects.select_for_update(no_key=True).filter(id=user.id, is_active=True):
        raise UnauthenticatedError()


@transaction.atomic
def update_settings(user: User, **fields: Any) -> None:
    lock_user(user)
    if fields.get("analytics_opt_in") and (user.is_username_account or has_child_membership(user)):
        raise ForbiddenError(
            code="analytics_adults_only", message=_("Analytics stay off on a child’s account.")
        )
    for name, value in fields.items():
        setattr(user, name, value)
    user.save(update_fields=list(fields))
