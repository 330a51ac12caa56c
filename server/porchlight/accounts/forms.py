from datetime import timedelta
from typing import Any

from django import forms
from django.contrib.auth import forms as auth_forms
from django.db import IntegrityError, transaction
from django.utils import translation
from django.utils.translation import gettext_lazy as _

from porchlight.accounts.models import User, normalize_login
from porchlight.accounts.passwords import replace_password, validate_new_password
from porchlight.core.errors import RateLimitedError
from porchlight.core.rate_limits import RateLimit, get_client_address

FAILED_LOGINS_PER_ACCOUNT = RateLimit("login-account", 10, timedelta(minutes=15))
FAILED_LOGINS_PER_ADDRESS = RateLimit("login-address", 50, timedelta(minutes=15))

LOGIN_ATTRIBUTES = {"autocomplete": "username", "autocapitalize": "none", "spellcheck": "false"}


def create_new_password_field() -> forms.CharField:
    return forms.CharField(
        label=_("New password"),
        help_text=_("At least 8 characters."),
        strip=False,
        validators=[validate_new_password],
        widget=forms.PasswordInput({"autocomplete": "new-password"}),
    )


class LoginForm(auth_forms.AuthenticationForm):
    username = auth_forms.UsernameField(
        label=_("Email or username"), widget=forms.TextInput({"inputmode": "email"})
    )
    password = forms.CharField(
        label=_("Password"),
        strip=False,
        widget=forms.PasswordInput({"autocomplete": "current-password"}),
    )
    error_messages = {
        **auth_forms.AuthenticationForm.error_messages,
        "invalid_login": _("That login and password don’t match. Check both and try again."),
    }

    def clean(self) -> dict[str, Any]:
        address = get_client_address(self.request) if self.request else ""
        login = normalize_login(self.cleaned_data.get("username", ""))
        try:
            with (
                FAILED_LOGINS_PER_ADDRESS.count_failure(address),
                FAILED_LOGINS_PER_ACCOUNT.count_failure(login),
            ):
                return super().clean()
        except RateLimitedError as error:
            raise forms.ValidationError(error.message) from error


class AdultSignupForm(forms.Form):
    login: forms.CharField = forms.EmailField(
        label=_("Email address"), max_length=254, widget=forms.EmailInput(LOGIN_ATTRIBUTES)
    )
    password = create_new_password_field()

    duplicate_message = _("This email address already has an account. Sign in instead.")

    def create_user(self) -> User | None:
        """Return None, with an error on the login field, when the login is taken."""
        login = normalize_login(self.cleaned_data["login"])
        user = User(
            username=login, email=login if "@" in login else "", locale=translation.get_language()
        )
        user.set_password(self.cleaned_data["password"])
        try:
            with transaction.atomic():
                user.save()
        except IntegrityError:
            self.add_error("login", self.duplicate_message)
            return None
        return user


class ChildSignupForm(AdultSignupForm):
    login = forms.RegexField(
        r"^[\w.-]{3,30}$",
        label=_("Username"),
        help_text=_("3 to 30 letters or digits, without spaces."),
        error_messages={"invalid": _("3 to 30 letters or digits, without spaces.")},
        strip=True,
        widget=forms.TextInput(LOGIN_ATTRIBUTES),
    )

    duplicate_message = _("That username is taken. Try another.")


class PasswordResetRequestForm(auth_forms.PasswordResetForm):
    email = forms.EmailField(
        label=_("Email address"), max_length=254, widget=forms.EmailInput(LOGIN_ATTRIBUTES)
    )


class NewPasswordForm(forms.Form):
    password = create_new_password_field()

    def __init__(self, user: User, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.user = user

    def save(self) -> User:
        replace_password(user=self.user, password=self.cleaned_data["password"])
        return self.user
