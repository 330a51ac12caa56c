import re

import pytest

from dev.demo.family import DEMO_PASSWORD
from porchlight.accounts.forms import FAILED_LOGINS_PER_ACCOUNT
from porchlight.accounts.models import User


def post_deletion(client, member, **fields):
    body = {"username": member.user.username, "password": DEMO_PASSWORD, "confirmation": "DELETE"}
    return client.post("/accounts/delete", {**body, **fields})


def is_account_active(member):
    return User.objects.get(id=member.user_id).is_active


@pytest.mark.parametrize("path", ["/privacy", "/terms", "/accounts/delete", "/accounts/deleted"])
def test_page_has_its_own_heading_in_each_language(client, path):
    pages = [client.get(path, {"ui_locales": code}).text for code in ["en", "de", "bs", "es"]]

    assert len({re.search("<h1>(.+)</h1>", page)[1] for page in pages}) == 4


@pytest.mark.parametrize("path", ["/privacy", "/terms"])
def test_legal_page_names_the_operator(client, settings, path):
    settings.OPERATOR_NAME = "Lamp & Co"
    settings.OPERATOR_EMAIL = "privacy@example.com"

    page = client.get(path).text

    assert "Lamp &amp; Co" in page
    assert "mailto:privacy@example.com" in page


def test_web_page_deletes_the_account(client, demo):
    response = post_deletion(client, demo.adult)

    assert response.url == "/accounts/deleted"
    assert not is_account_active(demo.adult)


@pytest.mark.parametrize("fields", [{"password": "wrong password"}, {"confirmation": "delete"}])
def test_web_page_needs_the_password_and_the_typed_word(client, demo, fields):
    response = post_deletion(client, demo.adult, **fields)

    assert 'role="alert"' in response.text
    assert is_account_active(demo.adult)


def test_web_page_limits_password_attempts(client, demo):
    for _ in range(FAILED_LOGINS_PER_ACCOUNT.max_count):
        post_deletion(client, demo.adult, password="wrong password")

    assert "Too many tries" in post_deletion(client, demo.adult).text


def test_web_page_refers_a_child_to_a_parent(client, demo):
    assert "deleted by a parent" in post_deletion(client, demo.child).text


def test_web_page_asks_the_owner_to_transfer_or_delete_the_family(client, demo):
    page = post_deletion(client, demo.parent).text

    assert "First transfer ownership" in page
    assert 'name="deletes_shared_families"' in page


def test_owner_deletes_family_and_account_without_the_app(client, demo):
    post_deletion(client, demo.parent, deletes_shared_families="true")

    demo.family.refresh_from_db()
    assert demo.family.deletion_requested_at is not None
    assert not is_account_active(demo.parent)
