from django.core.exceptions import ValidationError
from django.utils.translation import gettext as _

# The same word in every language.
CONFIRMATION_WORD = "DELETE"


def validate_confirmation(text: str) -> None:
    if text != CONFIRMATION_WORD:
        raise ValidationError(_("Type DELETE in capital letters to confirm."))
