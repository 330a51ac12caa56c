from django.core.files.uploadedfile import SimpleUploadedFile


def build_event(*lines, uid="event-1", title="Swimming", name="VEVENT"):
    return "\r\n".join([f"BEGIN:{name}", f"UID:{uid}", f"SUMMARY:{title}", *lines, f"END:{name}"])


def build_calendar(*components):
    lines = ["BEGIN:VCALENDAR", "VERSION:2.0", *components, "END:VCALENDAR", ""]
    return "\r\n".join(lines).encode()


def post_calendar(client, content, **fields):
    file = SimpleUploadedFile("calendar.ics", content)
    return client.post("events/import", {"file": file, **fields}, format="multipart")


def import_events(client, *components, **fields):
    """Import a calendar of components, assert success, and return the report."""
    response = post_calendar(client, build_calendar(*components), **fields)
    assert response.status_code == 200, response.content
    return response.json()


def get_remarks(report):
    return {remark["reason"]: remark["titles"] for remark in report["remarks"]}


def list_events(client):
    events = client.pull_records("events").values()
    return sorted(events, key=lambda event: event["start_at"] or event["start_date"])


def select_fields(record, names):
    return {name: record[name] for name in names}
