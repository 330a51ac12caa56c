from django import forms
from django.utils.translation import gettext_lazy as _

from porchlight.accounts.forms import LoginForm
from porchlight.members.validators import validate_confirmation


class DeleteAccountForm(LoginForm):
    """Checks the password with the sign-in page's rate limits, and starts no session."""

    confirmation = forms.CharField(
        label=_("Type DELETE to confirm"),
        validators=[validate_confirmation],
        widget=forms.TextInput({"autocapitalize": "characters", "autocomplete": "off"}),
    )
    # Set by the second submit button, which an owner sees after the first refusal.
    deletes_shared_families = forms.BooleanField(required=False, widget=forms.HiddenInput)
