from uuid import uuid4

from porchlight.school.models import Grade, SchoolContact, SchoolNote, SchoolPeriod
from tests.permissions.table import PARENTS, build_read_row, build_write_row


def build_collection_rows(name, model, body):
    def find_record(demo):
        return model.objects.filter(child=demo.child).first()

    def create_record(demo, client):
        return client.post(name, {"id": uuid4(), "child_id": demo.child.id, **body})

    def edit_record(demo, client):
        return client.patch(f"{name}/{find_record(demo).id}", body)

    def delete_record(demo, client):
        return client.delete(f"{name}/{find_record(demo).id}")

    return [
        build_read_row(name, "the child's own", PARENTS | {"child"}, find_record),
        build_write_row(name, "create", PARENTS, create_record),
        build_write_row(name, "edit", PARENTS, edit_record),
        build_write_row(name, "delete", PARENTS, delete_record),
    ]


ROWS = [
    *build_collection_rows(
        "school-periods", SchoolPeriod, {"weekday": 6, "start_time": "08:00", "subject": "Chess"}
    ),
    *build_collection_rows(
        "grades", Grade, {"subject": "Art", "value": "1", "graded_on": "2027-01-08"}
    ),
    *build_collection_rows("school-contacts", SchoolContact, {"name": "Library"}),
    *build_collection_rows("school-notes", SchoolNote, {"title": "Swimming kit"}),
    build_read_row(
        "school-notes",
        "a sibling's",
        PARENTS,
        lambda demo: SchoolNote.objects.get(child=demo.young_child),
    ),
]
