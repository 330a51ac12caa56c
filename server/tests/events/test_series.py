from datetime import date
from uuid import uuid4

import pytest

from porchlight.events.models import Event
from tests.events.support import create_event, get_times
from tests.support.clients import FamilyClient


@pytest.fixture
def series_id(parent_client):
    """Weekly on 3, 10, 17 March 2027 and so on."""
    return create_event(parent_client, recurrence="weekly")


def edit_occurrences(client, series_id, scope, day, **fields):
    body = {"id": uuid4(), "title": "Diving", "recurrence": "weekly", **get_times(day), **fields}
    return client.post(
        f"events/{series_id}/edit-occurrences", {**body, "scope": scope, "occurrence_date": day}
    )


def delete_occurrences(client, series_id, scope, day):
    return client.post(
        f"events/{series_id}/delete-occurrences", {"scope": scope, "occurrence_date": day}
    )


def get_titles():
    return sorted(Event.objects.values_list("title", flat=True))


def test_deleting_one_occurrence_excludes_only_its_date(parent_client, series_id):
    delete_occurrences(parent_client, series_id, "this", "2027-03-10")

    series = parent_client.pull_records("events")[series_id]
    assert (series["excluded_dates"], series["recurrence_end_date"]) == (["2027-03-10"], None)


def test_deletes_from_two_phones_merge(demo, parent_client, series_id):
    delete_occurrences(parent_client, series_id, "this", "2027-03-17")

    delete_occurrences(FamilyClient(demo.co_parent), series_id, "this", "2027-03-10")

    assert Event.objects.get().excluded_dates == [date(2027, 3, 10), date(2027, 3, 17)]


def test_deleting_following_ends_the_series_on_the_day_before(parent_client, series_id):
    delete_occurrences(parent_client, series_id, "following", "2027-03-17")

    assert Event.objects.get().recurrence_end_date == date(2027, 3, 16)


def test_deleting_following_from_the_first_date_deletes_the_series(parent_client, series_id):
    delete_occurrences(parent_client, series_id, "following", "2027-03-03")

    assert get_titles() == []


def test_deleting_following_deletes_only_later_exceptions(parent_client, series_id):
    edit_occurrences(parent_client, series_id, "this", "2027-03-10", title="Earlier")
    edit_occurrences(parent_client, series_id, "this", "2027-03-24", title="Later")

    delete_occurrences(parent_client, series_id, "following", "2027-03-17")

    assert get_titles() == ["Earlier", "Swimming"]


def test_deleting_the_series_removes_its_exceptions_from_phones(parent_client, series_id):
    edit_occurrences(parent_client, series_id, "this", "2027-03-10")
    parent_client.pull_changes()

    parent_client.delete(f"events/{series_id}")

    assert parent_client.pull_records("events") == {}


def test_editing_one_occurrence_replaces_it_with_a_single_event(parent_client, series_id):
    edit_occurrences(parent_client, series_id, "this", "2027-03-10")

    exception = Event.objects.get(series_id=series_id)
    assert (exception.title, exception.recurrence) == ("Diving", "none")
    assert exception.series.excluded_dates == [exception.original_date] == [date(2027, 3, 10)]


def test_later_edit_of_the_same_occurrence_wins(demo, parent_client, series_id):
    edit_occurrences(parent_client, series_id, "this", "2027-03-10")

    edit_occurrences(FamilyClient(demo.co_parent), series_id, "this", "2027-03-10", title="Rowing")

    assert get_titles() == ["Rowing", "Swimming"]


@pytest.mark.parametrize("scope", ["this", "following"])
def test_delete_beats_a_later_edit(parent_client, series_id, scope):
    delete_occurrences(parent_client, series_id, scope, "2027-03-10")

    response = edit_occurrences(parent_client, series_id, "this", "2027-03-10")

    assert (response.status_code, get_titles()) == (404, ["Swimming"])


def test_editing_following_splits_the_series_in_one_revision(parent_client, series_id):
    revision = Event.objects.get().family.revision

    edit_occurrences(parent_client, series_id, "following", "2027-03-17")

    series, successor = Event.objects.order_by("start_at")
    assert series.recurrence_end_date == date(2027, 3, 16)
    assert (successor.first_date, successor.recurrence) == (date(2027, 3, 17), "weekly")
    assert series.family.revision == revision + 1


def test_split_moves_later_exclusions_and_exceptions(parent_client, series_id):
    delete_occurrences(parent_client, series_id, "this", "2027-03-10")
    edit_occurrences(parent_client, series_id, "this", "2027-03-24", title="Gala")

    edit_occurrences(parent_client, series_id, "following", "2027-03-17")

    successor = Event.objects.get(title="Gala").series
    assert (successor.title, successor.excluded_dates) == ("Diving", [date(2027, 3, 24)])
    assert Event.objects.get(id=series_id).excluded_dates == [date(2027, 3, 10)]


@pytest.mark.parametrize("scope", ["this", "following"])
def test_refused_edit_leaves_the_series_unchanged(parent_client, series_id, scope):
    expected_events = dict(parent_client.pull_records("events"))

    response = edit_occurrences(parent_client, series_id, scope, "2027-03-10", title="")

    assert response.status_code == 400
    assert parent_client.pull_records("events") == expected_events


def test_single_event_has_no_occurrences_to_delete(parent_client):
    event_id = create_event(parent_client)

    assert delete_occurrences(parent_client, event_id, "this", "2027-03-03").status_code == 404


def test_author_keeps_a_series_that_a_parent_splits(demo, parent_client):
    series_id = create_event(FamilyClient(demo.adult), recurrence="weekly")

    edit_occurrences(parent_client, series_id, "following", "2027-03-17")

    assert Event.objects.get(title="Diving").created_by == demo.adult


def test_making_a_series_a_health_event_hides_its_exceptions(demo, parent_client, series_id):
    observer_client = FamilyClient(demo.observer)
    edit_occurrences(parent_client, series_id, "this", "2027-03-10")
    observer_client.pull_changes()

    parent_client.patch(f"events/{series_id}", {"category": "health"})

    assert observer_client.pull_records("events") == {}


def test_exception_follows_the_series_except_where_it_differs(demo, parent_client):
    assignee_ids = [demo.service_worker.id]
    series_id = create_event(parent_client, recurrence="weekly", assignee_ids=assignee_ids)
    edit_occurrences(parent_client, series_id, "this", "2027-03-10", assignee_ids=assignee_ids)

    parent_client.patch(f"events/{series_id}", {"title": "Rowing", "assignee_ids": []})

    assert get_titles() == ["Diving", "Rowing"]
    assert FamilyClient(demo.service_worker).pull_records("events") == {}
