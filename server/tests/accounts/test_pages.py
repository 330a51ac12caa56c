import re

import pytest

from porchlight.accounts.models import User
from tests.accounts.support import build_authorize_url, get_me_status, sign_in, submit_login
from tests.support.families import create_user

PASSWORD = "a long passphrase"


def submit_signup(client, login, password=PASSWORD, query=""):
    return client.post(f"/accounts/signup{query}", {"login": login, "password": password})


def reset_password(client, mailoutbox, user):
    client.post("/accounts/password-reset", {"email": f" {user.email.upper()} "})
    link = re.search(r"/accounts/password-reset/\S+", mailoutbox[0].body)[0]
    client.post(client.get(link).url, {"password": PASSWORD})
    return link


def test_signup_normalizes_the_email(client):
    submit_signup(client, " Sam@Example.COM ")

    assert User.objects.values_list("username", "email").get() == ("sam@example.com",) * 2


def test_child_signs_up_with_a_username(client):
    submit_signup(client, " Lena ", query="?child=1")

    assert User.objects.get(username="lena").is_username_account


@pytest.mark.parametrize(
    ("login", "password", "query", "expected_field"),
    [
        ("not an address", PASSWORD, "", "login"),
        ("lena@example.com", PASSWORD, "?child=1", "login"),
        ("sam@example.com", "short", "", "password"),
        ("sam@example.com", "password1", "", "password"),
    ],
)
def test_invalid_signup_gets_a_field_error(client, login, password, query, expected_field):
    response = submit_signup(client, login, password, query)

    assert list(response.context["form"].errors) == [expected_field]
    assert f'value="{login}"' in response.text


def test_taken_email_gets_a_field_error(client):
    response = submit_signup(client, create_user().email.upper())

    assert "already has an account" in response.text


def test_signup_does_not_redirect_to_another_site(client):
    response = submit_signup(client, "sam@example.com", query="?next=https://example.org/")

    assert response.url == "/accounts/ready"


def test_login_ignores_case_and_spaces(client):
    assert submit_login(client, f" {create_user().username.upper()} ").status_code == 302


def test_ten_failed_logins_pause_the_account(client):
    user = create_user()
    for index in range(10):
        submit_login(client, user.username, "wrong", REMOTE_ADDR=f"127.0.0.{index + 2}")

    assert "Too many tries" in submit_login(client, user.username).text


def test_successful_logins_are_not_limited(client):
    user = create_user()

    assert {submit_login(client, user.username).status_code for _ in range(12)} == {302}


@pytest.mark.parametrize(
    ("language", "expected"), [("de", "Anmelden"), ("bs", "Prijavi se"), ("es", "Iniciar sesión")]
)
def test_pages_follow_the_apps_language(client, language, expected):
    response = client.get(build_authorize_url(ui_locales=language), follow=True)

    assert f"<h1>{expected}</h1>" in response.text


def test_password_reset_sets_the_new_password(client, mailoutbox):
    user = create_user()

    reset_password(client, mailoutbox, user)

    assert submit_login(client, user.username, PASSWORD).status_code == 302


def test_password_reset_signs_out_every_phone(client, mailoutbox):
    user = create_user()
    tokens = sign_in(client, user)

    reset_password(client, mailoutbox, user)

    assert get_me_status(client, tokens) == 401


def test_password_reset_link_works_once(client, mailoutbox):
    link = reset_password(client, mailoutbox, create_user())

    assert "already used" in client.get(link, follow=True).text


def test_password_reset_mail_is_rate_limited(client, mailoutbox):
    user = create_user()

    for _ in range(5):
        client.post("/accounts/password-reset", {"email": user.email})

    assert len(mailoutbox) == 3
