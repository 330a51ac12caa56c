from django.urls import path
from django.views.generic import TemplateView
from oauth2_provider.views import RevokeTokenView, TokenView

from porchlight.accounts import views
from porchlight.accounts.oauth import SingleUseAuthorizationView, refuse_invalid_parameters

# The toolkit's own URLconf would also let any user register an OAuth application.
urlpatterns = [
    path("oauth/authorize", refuse_invalid_parameters(SingleUseAuthorizationView.as_view())),
    path("oauth/token", refuse_invalid_parameters(TokenView.as_view())),
    path("oauth/revoke", refuse_invalid_parameters(RevokeTokenView.as_view())),
    path("accounts/login", views.LoginView.as_view(), name="login"),
    path("accounts/signup", views.SignupView.as_view(), name="signup"),
    path("accounts/password-reset", views.PasswordResetView.as_view(), name="password-reset"),
    path(
        "accounts/password-reset/sent",
        TemplateView.as_view(template_name="accounts/password_reset_sent.html"),
        name="password-reset-sent",
    ),
    path(
        "accounts/password-reset/<uidb64>/<token>",
        views.NewPasswordView.as_view(),
        name="new-password",
    ),
    path(
        "accounts/ready",
        TemplateView.as_view(template_name="accounts/ready.html"),
        name="account-ready",
    ),
]
