"""Google's token endpoint and subscription lookup, on a loopback port."""

import json
from datetime import timedelta
from http.server import BaseHTTPRequestHandler, HTTPServer
from urllib.parse import parse_qs

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from django.utils import timezone

PACKAGE_NAME = "app.porchlight.family"
ACCESS_TOKEN = "google-access-token"
PRIVATE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)


def format_day(day):
    return (timezone.now() + timedelta(days=day)).strftime("%Y-%m-%dT%H:%M:%S.000Z")


def build_line_item(product_id="premium_monthly", end_day=30, is_renewing=True):
    plan = {"autoRenewEnabled": True} if is_renewing else {}
    return {"productId": product_id, "expiryTime": format_day(end_day), "autoRenewingPlan": plan}


class RequestHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        form = parse_qs(self.rfile.read(int(self.headers["Content-Length"])).decode())
        audience = f"{self.server.url}/token"
        key = jwt.Key.load(PRIVATE_KEY.public_key(), "RS256")
        claims = jwt.decode(form["assertion"][0], key, ["RS256"], audience=audience)
        assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"
        self.send_json(200, {"access_token": ACCESS_TOKEN, "expires_in": 3599})

    def do_GET(self):
        self.server.lookup_count += 1
        if self.server.is_down:
            self.send_json(503, {})
        elif self.headers["Authorization"] != f"Bearer {ACCESS_TOKEN}":
            self.send_json(401, {})
        elif self.path in self.server.purchases:
            self.send_json(200, self.server.purchases[self.path])
        else:
            self.send_json(400, {})

    def send_json(self, status_code, body):
        self.send_response(status_code)
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())


class FakeGoogle(HTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), RequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.start_time = format_day(-1)
        self.purchases = {}
        self.lookup_count = 0
        self.is_down = False

    def build_key_file(self):
        pem = PRIVATE_KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
        return json.dumps(
            {
                "client_email": "billing@example.com",
                "private_key": pem.decode(),
                "token_uri": f"{self.url}/token",
            }
        )

    def set_purchase(
        self, token, family, *, state="ACTIVE", items=None, package_name=PACKAGE_NAME, **fields
    ):
        path = (
            f"/androidpublisher/v3/applications/{package_name}"
            f"/purchases/subscriptionsv2/tokens/{token}"
        )
        self.purchases[path] = {
            "startTime": self.start_time,
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "externalAccountIdentifiers": {"obfuscatedExternalAccountId": str(family.id)},
            "lineItems": items or [build_line_item()],
            **fields,
        }
