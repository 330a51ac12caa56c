from datetime import timedelta

import pytest
from django.core.management import call_command
from django.utils import timezone

from porchlight.analytics.models import AnalyticsEvent
from porchlight.analytics.tasks import delete_expired_events
from tests.members.support import accept_invite, create_invite, get_error
from tests.support.clients import UserClient
from tests.support.families import create_user


def set_opt_in(client, is_opted_in):
    return client.patch("/api/v1/me", {"analytics_opt_in": is_opted_in})


def post_events(client, event_count=1, **fields):
    event = {"name": "screen.Lists", "occurred_at": timezone.now(), **fields}
    return client.post("/api/v1/analytics/events", {"events": [event] * event_count})


@pytest.fixture
def opted_in_client():
    client = UserClient(create_user())
    set_opt_in(client, True)
    return client


def test_event_is_refused_by_default(parent_client):
    assert get_error(post_events(parent_client)) == (403, "analytics_off")
    assert not AnalyticsEvent.objects.exists()


def test_event_holds_only_a_name_and_a_time(opted_in_client):
    now = timezone.now()

    post_events(opted_in_client, occurred_at=now, title="Dentist")

    row = AnalyticsEvent.objects.values().get()
    assert row == {"id": row["id"], "name": "screen.Lists", "occurred_at": now}


def test_event_is_refused_after_opting_out(opted_in_client):
    set_opt_in(opted_in_client, False)

    assert get_error(post_events(opted_in_client)) == (403, "analytics_off")


@pytest.mark.parametrize(
    "fields",
    [{"name": "Dentist at 9"}, {"occurred_at": "2001-01-01T00:00:00Z"}, {"event_count": 51}],
)
def test_invalid_batch_gets_a_field_error(opted_in_client, fields):
    assert list(post_events(opted_in_client, **fields).json()["fields"]) == ["events"]


def test_child_cannot_opt_in(child_client):
    assert get_error(set_opt_in(child_client, True)) == (403, "analytics_adults_only")


def test_joining_as_a_child_turns_analytics_off(parent_client):
    user = create_user()
    client = UserClient(user)
    set_opt_in(client, True)

    accept_invite(user, create_invite(parent_client, "child").code)

    assert get_error(post_events(client)) == (403, "analytics_off")
    assert get_error(set_opt_in(client, True)) == (403, "analytics_adults_only")


def test_events_are_deleted_after_90_days():
    for name, age_days in [("screen.Old", 91), ("screen.Recent", 89)]:
        AnalyticsEvent.objects.create(name=name, occurred_at=timezone.now() - timedelta(age_days))

    delete_expired_events()

    assert [event.name for event in AnalyticsEvent.objects.all()] == ["screen.Recent"]


def test_command_counts_events_by_name(opted_in_client, capsys):
    post_events(opted_in_client, name="screen.Home")
    post_events(opted_in_client, event_count=2)

    call_command("count_analytics_events")

    assert capsys.readouterr().out == "2\tscreen.Lists\n1\tscreen.Home\n"
