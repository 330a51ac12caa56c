from dataclasses import asdict

import pytest
from celery.exceptions import Retry
from django.utils import timezone
from kombu.exceptions import OperationalError

from dev.push import FakePushSender, sent_messages
from porchlight.accounts.passwords import replace_password
from porchlight.families.models import MemberStatus
from porchlight.notifications import tasks
from porchlight.notifications.delivery import DeadTokenError, RetryablePushError
from porchlight.notifications.models import Device, Notification
from porchlight.notifications.selectors import count_unread_notifications
from porchlight.notifications.services import send_push
from tests.accounts.support import refresh_tokens, revoke_tokens
from tests.notifications.support import (
    create_list,
    notify_members,
    register_device,
    turn_off_category,
)
from tests.support.clients import FamilyClient
from tests.support.families import update_access, update_family


@pytest.fixture
def record(parent_client):
    return create_list(parent_client)


@pytest.fixture(autouse=True)
def _register_child_device(child_client):
    sent_messages.clear()
    register_device(child_client)


@pytest.fixture
def notify_child(demo, record, django_capture_on_commit_callbacks):
    def notify(**options):
        with django_capture_on_commit_callbacks(execute=True):
            notify_members(record, demo.child, **options)

    return notify


def make_sender_raise(monkeypatch, error):
    def raise_error(*arguments):
        raise error

    monkeypatch.setattr(FakePushSender, "send_message", raise_error)


def test_push_holds_only_ids_and_a_generic_line_in_the_users_language(demo, record, notify_child):
    demo.child.user.locale = "de"
    demo.child.user.save()

    notify_child(params={"title": record.title})

    assert [asdict(message) for message in sent_messages] == [
        {
            "platform": "ios",
            "token": "phone-token",
            "text": "Es gibt Neues aus deiner Familie.",
            "badge_count": 1,
            "data": {
                "family_id": str(demo.family.id),
                "type": "list_shared",
                "category": "family",
                "ref_id": str(record.id),
            },
        }
    ]


def test_badge_count_omits_a_deleted_family(demo, notify_child):
    notify_child()

    update_family(demo.family, deletion_requested_at=timezone.now())

    assert count_unread_notifications(demo.child.user_id) == 0


def test_send_push_adds_no_inbox_row(notify_child):
    notify_child(send=send_push)

    assert (len(sent_messages), Notification.objects.count()) == (1, 0)


def test_category_that_is_off_is_not_pushed(child_client, notify_child):
    turn_off_category(child_client, "safety")

    notify_child(category="safety")

    assert not sent_messages


def test_sign_out_ends_pushes_to_that_phone_only(demo, client, child_client, notify_child):
    register_device(FamilyClient(demo.child), "tablet-token")
    revoke_tokens(client, child_client.tokens)

    notify_child()

    assert [message.token for message in sent_messages] == ["tablet-token"]


def test_token_refresh_keeps_pushes(client, child_client, notify_child):
    assert refresh_tokens(client, child_client.tokens).status_code == 200

    notify_child()

    assert len(sent_messages) == 1


def test_password_reset_ends_pushes(demo, notify_child):
    replace_password(user=demo.child.user, password="a new password")

    notify_child()

    assert not sent_messages


def test_next_user_of_a_phone_takes_over_its_token(parent_client, notify_child):
    register_device(parent_client)

    notify_child()

    assert not sent_messages


def test_new_token_replaces_the_sessions_earlier_one(child_client):
    register_device(child_client, "renewed-token")

    assert Device.objects.get().token == "renewed-token"


@pytest.mark.parametrize("token", ["", "../other", "a b", "x" * 1025])
def test_malformed_token_gets_a_field_error(child_client, token):
    response = child_client.post("/api/v1/devices", {"platform": "ios", "token": token})

    assert "token" in response.json()["fields"]


def test_queued_push_is_dropped_after_removal(demo, record, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        notify_members(record, demo.child)
        update_access(demo.child, status=MemberStatus.REMOVED)

    assert not sent_messages


def test_queued_push_is_dropped_once_its_record_is_hidden(
    demo, record, parent_client, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        notify_members(record, demo.child)
        parent_client.patch(f"lists/{record.id}", {"is_family_visible": False})

    assert not sent_messages


def test_dead_token_removes_the_device(notify_child, monkeypatch):
    make_sender_raise(monkeypatch, DeadTokenError())

    notify_child()

    assert not Device.objects.exists()


def test_retry_waits_at_least_for_retry_after(demo, record, monkeypatch):
    make_sender_raise(monkeypatch, RetryablePushError("429", retry_after_seconds=120))
    ids = {"family_id": str(demo.family.id), "ref_id": str(record.id)}
    data = {**ids, "type": "list_shared", "category": "family"}

    with pytest.raises(Retry) as retry:
        tasks.deliver_push_to_device.delay(str(Device.objects.get().id), "lists", data)

    assert 120 <= retry.value.when <= 130


def test_write_succeeds_without_a_broker(notify_child, monkeypatch):
    def refuse_task(*arguments):
        raise OperationalError("Connection refused")

    monkeypatch.setattr(tasks.deliver_push_to_device, "delay", refuse_task)

    notify_child()

    assert Notification.objects.count() == 1


def test_job_deletes_only_signed_out_devices(demo, parent_client):
    register_device(parent_client, "parent-token")
    replace_password(user=demo.child.user, password="a new password")

    tasks.delete_signed_out_devices()

    assert Device.objects.get().token == "parent-token"
