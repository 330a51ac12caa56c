from django.urls import include, path

from porchlight.core import views

handler404 = views.handle_not_found
handler500 = views.handle_server_error

urlpatterns = [
    path("healthz", views.get_liveness),
    path("readyz", views.get_readiness),
    path("", include("porchlight.sync.urls")),
    path("", include("porchlight.accounts.urls")),
    path("", include("porchlight.analytics.urls")),
    path("", include("porchlight.billing.urls")),
    path("", include("porchlight.chat.urls")),
    path("", include("porchlight.events.urls")),
    path("", include("porchlight.exports.urls")),
    path("", include("porchlight.health.urls")),
    path("", include("porchlight.lists.urls")),
    path("", include("porchlight.media.urls")),
    path("", include("porchlight.members.urls")),
    path("", include("porchlight.notes.urls")),
    path("", include("porchlight.notifications.urls")),
    path("", include("porchlight.rewards.urls")),
    path("", include("porchlight.routines.urls")),
    path("", include("porchlight.safety.urls")),
    path("", include("porchlight.school.urls")),
    path("", include("porchlight.tasks.urls")),
]
