from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from dev.demo.family import DEMO_PASSWORD
from tests.accounts.support import (
    VERIFIER,
    build_authorize_url,
    exchange_code,
    get_me_status,
    post_oauth_form,
    refresh_tokens,
    request_authorization,
    revoke_tokens,
    sign_in,
    submit_login,
)
from tests.support.families import create_user


@pytest.fixture
def user():
    return create_user()


@pytest.fixture
def tokens(client, user):
    return sign_in(client, user)


def travel_forward(**duration):
    return time_machine.travel(timezone.now() + timedelta(**duration))


def deactivate_user(user):
    user.is_active = False
    user.save()


def test_code_flow_gives_a_working_token(client, tokens):
    assert get_me_status(client, tokens) == 200


def test_wrong_verifier_is_refused(client, user):
    code = request_authorization(client, user)["code"]

    assert exchange_code(client, code, "w" * 64).json()["error"] == "invalid_grant"


@pytest.mark.parametrize(
    "overrides",
    [
        {"code_challenge": VERIFIER, "code_challenge_method": "plain"},
        {"code_challenge": VERIFIER, "code_challenge_method": None},
        {"code_challenge": None, "code_challenge_method": None},
        {"redirect_uri": "porchlight://other"},
        {"redirect_uri": "http://localhost:8081/oauth"},
        {"response_type": "token"},
    ],
)
def test_weak_authorization_request_gets_no_code(client, user, overrides):
    assert "code" not in request_authorization(client, user, **overrides)


def test_password_grant_is_refused(client, user):
    body = {"grant_type": "password", "username": user.username, "password": DEMO_PASSWORD}

    assert "access_token" not in post_oauth_form(client, "token", body).json()


def test_access_token_expires(client, tokens):
    with travel_forward(minutes=16):
        assert get_me_status(client, tokens) == 401


def test_lost_refresh_response_can_be_retried_three_hours_later(client, tokens):
    refresh_tokens(client, tokens)

    with travel_forward(hours=3):
        retried_tokens = refresh_tokens(client, tokens).json()

        assert get_me_status(client, retried_tokens) == 200


def test_grace_period_ends_when_the_successor_is_used(client, tokens):
    successor = refresh_tokens(client, tokens).json()

    refresh_tokens(client, successor)

    assert refresh_tokens(client, tokens).status_code == 400


def test_refresh_token_expires(client, tokens):
    with travel_forward(days=181):
        assert refresh_tokens(client, tokens).status_code == 400


def test_revoked_token_cannot_refresh(client, tokens):
    revoke_tokens(client, tokens)

    assert refresh_tokens(client, tokens).status_code == 400


def test_revoking_an_earlier_token_ends_the_session(client, tokens):
    successor = refresh_tokens(client, tokens).json()

    revoke_tokens(client, tokens)

    assert get_me_status(client, successor) == 401


def test_revoking_the_successor_ends_the_grace_period(client, tokens):
    revoke_tokens(client, refresh_tokens(client, tokens).json())

    assert refresh_tokens(client, tokens).status_code == 400


def test_inactive_user_cannot_call_the_api(client, user, tokens):
    deactivate_user(user)

    assert get_me_status(client, tokens) == 401


def test_inactive_user_cannot_refresh(client, user, tokens):
    deactivate_user(user)

    assert refresh_tokens(client, tokens).status_code == 400


def test_application_registration_is_not_mounted(client, user):
    submit_login(client, user.username)

    assert client.get("/oauth/applications/register/").status_code == 404


def test_prompt_login_ignores_the_browser_session(client, user):
    submit_login(client, user.username)

    assert client.get(build_authorize_url(prompt="login")).url.startswith("/accounts/login")


def test_authorization_ends_the_browser_session(client, tokens):
    assert client.get(build_authorize_url()).url.startswith("/accounts/login")


@pytest.mark.parametrize("endpoint", ["token", "revoke"])
def test_client_id_with_nul_character_is_refused(client, endpoint):
    fields = {"client_id": "a\0", "grant_type": "authorization_code", "code": "a", "token": "a"}

    assert post_oauth_form(client, endpoint, fields).status_code == 400
