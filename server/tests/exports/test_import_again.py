from datetime import timedelta

from tests.exports.support import build_event, get_remarks, import_events, list_events
from tests.support.clients import FamilyClient

START = "DTSTART:20270313T090000Z"
SERIES = build_event(START, "RRULE:FREQ=WEEKLY")
MOVED = build_event("RECURRENCE-ID:20270320T090000Z", "DTSTART:20270321T090000Z")
EXPANDED = build_event(START, "RRULE:FREQ=MONTHLY;BYMONTHDAY=13,20;COUNT=4", uid="expanded")


def change_occurrence(client, series, scope):
    body = {**series, "id": "11111111-1111-4111-8111-111111111111", "title": "Gala"}
    body.update(start_at="2027-03-27T12:00:00Z", end_at="2027-03-27T13:00:00Z")
    body.update(occurrence_date="2027-03-27", scope=scope)
    response = client.post(f"events/{series['id']}/edit-occurrences", body)
    assert response.status_code == 200, response.content


def test_same_file_changes_nothing(parent_client):
    components = [SERIES, MOVED, EXPANDED, build_event(START, uid="")]
    import_events(parent_client, *components)
    expected_events = list_events(parent_client)

    report = import_events(parent_client, *components)

    assert (report["created_count"], report["unchanged_count"]) == (0, len(expected_events))
    assert list_events(parent_client) == expected_events


def test_changed_event_is_updated_in_place(parent_client):
    import_events(parent_client, build_event(START))
    [original] = list_events(parent_client)

    import_events(parent_client, build_event("DTSTART;VALUE=DATE:20270401", title="Diving"))

    [event] = list_events(parent_client)
    assert (event["id"], event["title"], event["all_day"]) == (original["id"], "Diving", True)


def test_event_that_is_now_cancelled_is_deleted(parent_client):
    import_events(parent_client, SERIES, MOVED)

    import_events(parent_client, build_event(START, "STATUS:CANCELLED"))

    assert list_events(parent_client) == []


def test_occurrence_that_moved_back_rejoins_its_series(parent_client):
    import_events(parent_client, SERIES, MOVED)

    import_events(parent_client, SERIES)

    [series] = list_events(parent_client)
    assert series["excluded_dates"] == []


def test_file_with_only_a_moved_occurrence_changes_the_earlier_series(parent_client):
    import_events(parent_client, SERIES)

    import_events(parent_client, MOVED)

    series, moved = list_events(parent_client)
    assert (series["excluded_dates"], moved["series_id"]) == (["2027-03-20"], series["id"])


def test_past_expanded_events_stay(parent_client, time_machine):
    import_events(parent_client, EXPANDED)
    time_machine.shift(timedelta(days=80))

    report = import_events(parent_client, EXPANDED)

    assert (report["deleted_count"], len(list_events(parent_client))) == (0, 4)


def test_occurrence_edited_in_the_app_is_not_duplicated(parent_client):
    import_events(parent_client, SERIES)
    change_occurrence(parent_client, list_events(parent_client)[0], "this")

    import_events(parent_client, SERIES)

    series, exception = list_events(parent_client)
    assert (series["excluded_dates"], exception["title"]) == (["2027-03-27"], "Gala")


def test_series_split_in_the_app_is_not_duplicated(parent_client):
    import_events(parent_client, SERIES)
    change_occurrence(parent_client, list_events(parent_client)[0], "following")

    import_events(parent_client, SERIES)

    [series] = list_events(parent_client)
    assert series["recurrence_end_date"] is None


def test_existing_events_keep_their_audience(parent_client, demo):
    import_events(parent_client, SERIES, assignee_ids=[demo.child.id], category="school")

    import_events(parent_client, SERIES, MOVED)

    audiences = [(event["assignee_ids"], event["category"]) for event in list_events(parent_client)]
    assert audiences == [([str(demo.child.id)], "school")] * 2


def test_audience_can_be_applied_to_existing_events(parent_client):
    import_events(parent_client, SERIES)

    import_events(parent_client, SERIES, category="school", applies_to_existing=True)

    assert list_events(parent_client)[0]["category"] == "school"


def test_health_event_never_becomes_general(parent_client):
    import_events(parent_client, SERIES, category="health")

    import_events(parent_client, SERIES, category="general", applies_to_existing=True)

    assert list_events(parent_client)[0]["category"] == "health"


def test_adult_cannot_change_a_parents_event(parent_client, demo):
    import_events(parent_client, build_event(START))

    report = import_events(FamilyClient(demo.adult), build_event(START, title="Diving"))

    assert get_remarks(report) == {"not_editable": ["Swimming"]}
    assert [event["title"] for event in list_events(parent_client)] == ["Swimming"]


def test_report_does_not_reveal_a_hidden_event(parent_client, demo):
    import_events(parent_client, build_event(START), category="health")

    report = import_events(FamilyClient(demo.adult), build_event(START), dry_run=True)

    assert (report["created_count"], report["remarks"]) == (1, [])
