from datetime import timedelta
from typing import Any

from django.conf import settings
from django.contrib.auth import login
from django.contrib.auth import views as auth_views
from django.http import HttpResponse
from django.urls import reverse_lazy
from django.views.generic import FormView

from porchlight.accounts import forms
from porchlight.accounts.models import normalize_login
from porchlight.core.errors import RateLimitedError
from porchlight.core.rate_limits import RateLimit, get_client_address

SIGNUPS_PER_ADDRESS = RateLimit("signup", settings.SIGNUPS_PER_HOUR, timedelta(hours=1))
RESETS_PER_ADDRESS = RateLimit("reset-address", 20, timedelta(hours=1))
RESETS_PER_EMAIL = RateLimit("reset-email", 3, timedelta(hours=1))


class LoginView(auth_views.LoginView):
    template_name = "accounts/login.html"
    form_class = forms.LoginForm
    next_page = "account-ready"


class SignupView(auth_views.RedirectURLMixin, FormView):
    template_name = "accounts/signup.html"
    next_page = "account-ready"

    def get_form_class(self) -> type[forms.AdultSignupForm]:
        return forms.ChildSignupForm if "child" in self.request.GET else forms.AdultSignupForm

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        is_child = "child" in self.request.GET
        return super().get_context_data(next=self.get_redirect_url(), is_child=is_child, **kwargs)

    def form_valid(self, form: forms.AdultSignupForm) -> HttpResponse:
        try:
            SIGNUPS_PER_ADDRESS.count_attempt(get_client_address(self.request))
        except RateLimitedError as error:
            form.add_error(None, error.message)
            return self.form_invalid(form)
        user = form.create_user()
        if user is None:
            return self.form_invalid(form)
        login(self.request, user)
        return super().form_valid(form)


class PasswordResetView(auth_views.PasswordResetView):
    template_name = "accounts/password_reset.html"
    form_class = forms.PasswordResetRequestForm
    subject_template_name = "accounts/password_reset_subject.txt"
    email_template_name = "accounts/password_reset_email.txt"
    success_url = reverse_lazy("password-reset-sent")
    extra_email_context = {"public_url": settings.PUBLIC_URL}

    def form_valid(self, form: Any) -> HttpResponse:
        try:
            RESETS_PER_ADDRESS.count_attempt(get_client_address(self.request))
            RESETS_PER_EMAIL.count_attempt(normalize_login(form.cleaned_data["email"]))
        except RateLimitedError as error:
            form.add_error(None, error.message)
            return self.form_invalid(form)
        return super().form_valid(form)


class NewPasswordView(auth_views.PasswordResetConfirmView):
    template_name = "accounts/new_password.html"
    form_class = forms.NewPasswordForm
    success_url = reverse_lazy("account-ready")
