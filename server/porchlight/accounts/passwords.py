from django.contrib.auth.password_validation import CommonPasswordValidator
from django.core.exceptions import ValidationError
from django.utils.translation import gettext as _

from porchlight.accounts.models import User
from porchlight.accounts.tokens import revoke_all_tokens

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 200

common_password_validator = CommonPasswordValidator()


def validate_new_password(password: str) -> None:
    if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        raise ValidationError(_("Use between 8 and 200 characters."))
    try:
        common_password_validator.validate(password)
    except ValidationError as error:
        raise ValidationError(_("That password is too easy to guess.")) from error


def replace_password(*, user: User, password: str) -> None:
    """Set the password and sign the user out on every phone."""
    user.set_password(password)
    user.save(update_fields=["password"])
    revoke_all_tokens(user)
