import secrets
from typing import ClassVar

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models

from porchlight.core.models import BaseModel

MAX_DISPLAY_NAME_LENGTH = 60


class Locale(models.TextChoices):
    EN = "en"
    DE = "de"
    BS = "bs"
    ES = "es"


def generate_auth_subject() -> str:
    return secrets.token_hex(16)


def normalize_login(login: str) -> str:
    return AbstractBaseUser.normalize_username(login).strip().lower()


class UserManager(BaseUserManager["User"]):
    def get_by_natural_key(self, username: str | None) -> "User":
        return self.get(username=normalize_login(username or ""))


class User(BaseModel, AbstractBaseUser):
    """An account. username holds the normalized email address, or a child's chosen username."""

    username = models.CharField(max_length=254, unique=True)
    email = models.EmailField(blank=True)
    auth_subject = models.CharField(max_length=32, unique=True, default=generate_auth_subject)
    display_name = models.CharField(max_length=MAX_DISPLAY_NAME_LENGTH, blank=True)
    locale = models.CharField(max_length=2, choices=Locale, default=Locale.EN)
    analytics_opt_in = models.BooleanField(default=False)
    is_active = models.BooleanField(default=True)
    deletion_requested_at = models.DateTimeField(null=True, blank=True)

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "username"
    EMAIL_FIELD = "email"

    @property
    def is_username_account(self) -> bool:
        """An account without an email address can only accept a child invite."""
        return not self.email
