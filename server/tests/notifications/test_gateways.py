import json
from dataclasses import replace
from datetime import timedelta
from urllib.parse import parse_qs

import jwt
import pytest
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from django.core.cache import cache
from django.utils import timezone

from porchlight.notifications.delivery import (
    DeadTokenError,
    PushMessage,
    PushRefusedError,
    RetryablePushError,
)
from porchlight.notifications.gateways import GatewayPushSender
from tests.notifications.mock_gateways import Answer, Http1Handler, Http2Handler, run_gateway

APNS_KEY = ec.generate_private_key(ec.SECP256R1())
FCM_KEY = rsa.generate_private_key(65537, 2048)
DATA = {"family_id": "family", "type": "task_assigned", "category": "tasks", "ref_id": "task"}
IOS_MESSAGE = PushMessage("ios", "a1b2", "There’s news about a task.", 3, DATA)
ANDROID_MESSAGE = replace(IOS_MESSAGE, platform="android")
TOKEN_ANSWER = Answer(200, {"access_token": "bearer-1", "expires_in": 3599})


def encode_key(key):
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()


def build_fcm_error(status_code, status, *details, message="Request failed."):
    error = {"code": status_code, "message": message, "status": status, "details": details}
    return Answer(status_code, {"error": error})


@pytest.fixture(autouse=True)
def apns(settings, tmp_path):
    with run_gateway(Http2Handler) as gateway:
        settings.APNS_URL = gateway.url
        settings.APNS_KEY_FILE = tmp_path / "apns.p8"
        settings.APNS_KEY_FILE.write_text(encode_key(APNS_KEY))
        settings.APNS_KEY_ID = "KEY1234567"
        settings.APNS_TEAM_ID = "TEAM123456"
        yield gateway


@pytest.fixture(autouse=True)
def fcm(settings, tmp_path):
    with run_gateway(Http1Handler) as gateway:
        gateway.answers.append(TOKEN_ANSWER)
        settings.FCM_URL = gateway.url
        account = {
            "project_id": "porchlight",
            "client_email": "push@example.com",
            "private_key": encode_key(FCM_KEY),
            "token_uri": f"{gateway.url}/token",
        }
        settings.FCM_KEY_FILE = tmp_path / "fcm.json"
        settings.FCM_KEY_FILE.write_text(json.dumps(account))
        cache.clear()
        yield gateway


def test_gateways_are_off_without_credentials(settings, apns, fcm):
    settings.APNS_KEY_FILE = settings.FCM_KEY_FILE = ""

    for message in (IOS_MESSAGE, ANDROID_MESSAGE):
        GatewayPushSender().send_message(message)

    assert apns.requests == fcm.requests == []


def test_apns_request_has_the_documented_form(apns):
    GatewayPushSender().send_message(IOS_MESSAGE)

    [request] = apns.requests
    payload = json.loads(request.body)
    assert request.path == "/3/device/a1b2"
    assert request.headers["apns-topic"] == "app.porchlight.family"
    assert request.headers["apns-push-type"] == "alert"
    assert (payload["aps"]["alert"], payload["aps"]["badge"]) == ({"body": IOS_MESSAGE.text}, 3)
    assert payload["body"] == DATA


def test_apns_provider_token_is_signed_with_the_key(apns):
    GatewayPushSender().send_message(IOS_MESSAGE)

    token = apns.requests[0].headers["authorization"].removeprefix("bearer ")
    assert (
        jwt.decode(token, jwt.Key.load(APNS_KEY.public_key(), "ES256"), ["ES256"])["iss"]
        == "TEAM123456"
    )
    assert jwt.get_unverified_header(token)["kid"] == "KEY1234567"


@pytest.mark.parametrize(("minutes", "expected_token_count"), [(19, 1), (59, 2)])
def test_apns_provider_token_is_renewed_between_20_and_60_minutes(
    apns, time_machine, minutes, expected_token_count
):
    sender = GatewayPushSender()
    sender.send_message(IOS_MESSAGE)
    time_machine.move_to(timezone.now() + timedelta(minutes=minutes))

    sender.send_message(IOS_MESSAGE)

    assert len({item.headers["authorization"] for item in apns.requests}) == expected_token_count


@pytest.mark.parametrize(
    ("status", "reason", "expected_error"),
    [
        (410, "Unregistered", DeadTokenError),
        (410, "ExpiredToken", DeadTokenError),
        (429, "TooManyRequests", RetryablePushError),
        (503, "ServiceUnavailable", RetryablePushError),
        (403, "ExpiredProviderToken", RetryablePushError),
        (403, "InvalidProviderToken", PushRefusedError),
        (400, "BadDeviceToken", PushRefusedError),
    ],
)
def test_apns_error_is_classified(apns, status, reason, expected_error):
    apns.answers.append(Answer(status, {"reason": reason}))

    with pytest.raises(expected_error):
        GatewayPushSender().send_message(IOS_MESSAGE)


def test_fcm_request_has_the_documented_form(fcm):
    GatewayPushSender().send_message(ANDROID_MESSAGE)

    _, request = fcm.requests
    message = json.loads(request.body)["message"]
    assert request.path == "/v1/projects/porchlight/messages:send"
    assert request.headers["Authorization"] == "Bearer bearer-1"
    assert (message["token"], json.loads(message["data"]["body"])) == ("a1b2", DATA)
    assert message["android"]["notification"]["channel_id"] == "tasks"


def test_fcm_assertion_is_signed_with_the_service_account(fcm):
    GatewayPushSender().send_message(ANDROID_MESSAGE)

    [assertion] = parse_qs(fcm.requests[0].body.decode())["assertion"]
    claims = jwt.decode(
        assertion,
        jwt.Key.load(FCM_KEY.public_key(), "RS256"),
        ["RS256"],
        audience=f"{fcm.url}/token",
    )
    assert claims["scope"] == "https://www.googleapis.com/auth/firebase.messaging"


def test_fcm_access_token_is_reused(fcm):
    sender = GatewayPushSender()

    sender.send_message(ANDROID_MESSAGE)
    sender.send_message(ANDROID_MESSAGE)

    assert [request.path for request in fcm.requests].count("/token") == 1


@pytest.mark.parametrize(
    ("status", "expected_error"), [(400, PushRefusedError), (503, RetryablePushError)]
)
def test_fcm_token_endpoint_error_is_classified(fcm, status, expected_error):
    fcm.answers[:] = [Answer(status, {"error": "invalid_grant"})]

    with pytest.raises(expected_error):
        GatewayPushSender().send_message(ANDROID_MESSAGE)


@pytest.mark.parametrize(
    ("answer", "expected_error"),
    [
        (build_fcm_error(404, "NOT_FOUND", {"errorCode": "UNREGISTERED"}), DeadTokenError),
        (
            build_fcm_error(
                400,
                "INVALID_ARGUMENT",
                message="The registration token is not a valid FCM registration token",
            ),
            DeadTokenError,
        ),
        (
            build_fcm_error(
                400, "INVALID_ARGUMENT", {"fieldViolations": [{"field": "message.data"}]}
            ),
            PushRefusedError,
        ),
        (build_fcm_error(404, "NOT_FOUND"), PushRefusedError),
        (build_fcm_error(503, "UNAVAILABLE"), RetryablePushError),
    ],
)
def test_fcm_error_is_classified(fcm, answer, expected_error):
    fcm.answers.append(answer)

    with pytest.raises(expected_error):
        GatewayPushSender().send_message(ANDROID_MESSAGE)


def test_retry_after_header_is_passed_on(fcm):
    fcm.answers.append(Answer(429, headers={"Retry-After": "90"}))

    with pytest.raises(RetryablePushError) as error:
        GatewayPushSender().send_message(ANDROID_MESSAGE)

    assert error.value.retry_after_seconds == 90


def test_unreachable_gateway_is_retryable(apns):
    apns.shutdown()
    apns.server_close()

    with pytest.raises(RetryablePushError):
        GatewayPushSender().send_message(IOS_MESSAGE)
