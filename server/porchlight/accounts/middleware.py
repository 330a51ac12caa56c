from collections.abc import Callable

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.utils import translation

from porchlight.accounts.models import Locale

Handler = Callable[[HttpRequest], HttpResponse]


def apply_requested_language(get_response: Handler) -> Handler:
    """Pages follow the app's language (?ui_locales=) over the browser's, for the whole flow."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        if request.path.startswith("/api/"):
            # The app shares the browser's cookies on some systems; only its header counts.
            language = request.headers.get("Accept-Language", "")
            if language in Locale.values:
                translation.activate(language)
            return get_response(request)

        language = request.GET.get("ui_locales", "")
        if language not in Locale.values:
            return get_response(request)
        translation.activate(language)
        response = get_response(request)
        response.set_cookie(settings.LANGUAGE_COOKIE_NAME, language, samesite="Lax")
        return response

    return handle_request
