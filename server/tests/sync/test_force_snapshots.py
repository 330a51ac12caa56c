from datetime import timedelta

import time_machine
from django.core.management import call_command
from django.db import transaction
from django.utils import timezone


def create_notes(client, note_count):
    return {client.create_record("notes", title="Wi-Fi") for _ in range(note_count)}


def test_cursor_from_before_a_restore_gets_a_snapshot(parent_client):
    with transaction.atomic():
        create_notes(parent_client, 2)
        parent_client.pull_changes()
        transaction.set_rollback(True)

    call_command("force_snapshots")

    expected_ids = create_notes(parent_client, 3)
    assert parent_client.pull_records("notes").keys() == expected_ids


def test_second_restore_of_one_backup_reuses_no_revision(parent_client):
    with transaction.atomic():
        with time_machine.travel(timezone.now() - timedelta(minutes=1)):
            call_command("force_snapshots")
        create_notes(parent_client, 2)
        parent_client.pull_changes()
        transaction.set_rollback(True)

    call_command("force_snapshots")

    expected_ids = create_notes(parent_client, 3)
    assert parent_client.pull_records("notes").keys() == expected_ids


def test_deltas_resume_after_the_snapshot(parent_client):
    call_command("force_snapshots")
    parent_client.pull_changes()
    create_notes(parent_client, 1)

    assert not parent_client.pull_changes()["is_snapshot"]
