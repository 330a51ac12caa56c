from django.urls import path

from porchlight.analytics import views

urlpatterns = [path("api/v1/analytics/events", views.AnalyticsEventsView.as_view())]
