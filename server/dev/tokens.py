import secrets
import uuid
from datetime import timedelta

from django.utils import timezone
from oauth2_provider.models import AccessToken, Application, RefreshToken

from porchlight.accounts.models import User
from porchlight.accounts.tokens import CLIENT_ID


def issue_tokens(user: User) -> dict[str, str]:
    """Start a session for user without the sign-in pages."""
    application = Application.objects.get(client_id=CLIENT_ID)
    tokens = {"access_token": secrets.token_urlsafe(), "refresh_token": secrets.token_urlsafe()}
    access_token = AccessToken.objects.create(
        user=user,
        application=application,
        token=tokens["access_token"],
        scope="family",
        expires=timezone.now() + timedelta(days=3650),
    )
    RefreshToken.objects.create(
        user=user,
        application=application,
        token=tokens["refresh_token"],
        access_token=access_token,
        token_family=uuid.uuid4(),
    )
    return tokens
