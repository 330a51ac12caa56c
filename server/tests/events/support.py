TIMED_FIELDS = {
    "title": "Swimming",
    "start_at": "2027-03-03T15:00:00Z",
    "end_at": "2027-03-03T16:00:00Z",
}


def create_event(client, **fields):
    """An event on Wednesday 3 March 2027, from 16:00 to 17:00 in the family's zone."""
    return client.create_record("events", **{**TIMED_FIELDS, **fields})


def get_times(day):
    return {"start_at": f"{day}T15:00:00Z", "end_at": f"{day}T16:00:00Z"}
