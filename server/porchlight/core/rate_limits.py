from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta

from django.http import HttpRequest
from django.utils import timezone
from django.utils.crypto import salted_hmac

from porchlight.core.errors import RateLimitedError
from porchlight.core.models import Attempt


def get_client_address(request: HttpRequest) -> str:
    """REMOTE_ADDR is optional in WSGI. Requests without it share one limit."""
    return request.META.get("REMOTE_ADDR", "")


@dataclass(frozen=True)
class RateLimit:
    """At most max_count attempts per subject in a sliding window. Use outside a transaction."""

    name: str
    max_count: int
    window: timedelta

    def count_attempt(self, subject: object) -> Attempt:
        """Record an attempt, or raise RateLimitedError when subject has none left."""
        now = timezone.now()
        key_digest = salted_hmac(self.name, str(subject), algorithm="sha256").hexdigest()
        # Inserting before counting keeps concurrent attempts from all passing the check.
        attempt = Attempt.objects.create(key_digest=key_digest, expires_at=now + self.window)
        attempts = Attempt.objects.filter(key_digest=key_digest, expires_at__gt=now)
        if attempts.count() > self.max_count:
            attempt.delete()
            raise RateLimitedError()
        return attempt

    @contextmanager
    def count_failure(self, subject: object) -> Iterator[None]:
        """Count an attempt only if the block raises."""
        attempt = self.count_attempt(subject)
        yield
        attempt.delete()
