"""Signs transactions and notifications as the App Store does, with a chain of its own."""

from base64 import b64encode
from datetime import timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding
from django.utils import timezone

BUNDLE_ID = "app.porchlight.family"
APP_ID = 1234567890
LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
ACTIVE, EXPIRED, BILLING_RETRY, GRACE_PERIOD, REVOKED = 1, 2, 3, 4, 5


def build_name(common_name):
    return x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, common_name)])


def issue_certificate(name, key, issuer_name, issuer_key, oid=None, end_day=1000):
    builder = x509.CertificateBuilder(
        issuer_name=build_name(issuer_name),
        subject_name=build_name(name),
        public_key=key.public_key(),
        serial_number=x509.random_serial_number(),
    )
    builder = builder.not_valid_before(timezone.now() - timedelta(days=1000))
    builder = builder.not_valid_after(timezone.now() + timedelta(days=end_day))
    if oid:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), b"\x05\x00")
        builder = builder.add_extension(marker, critical=False)
    return builder.sign(issuer_key, SHA256()).public_bytes(Encoding.DER)


class FakeApple:
    """Days are offsets from the moment of its creation."""

    def __init__(self):
        self.created_at = timezone.now().replace(microsecond=0)
        self.root_key = ec.generate_private_key(ec.SECP384R1())
        self.root = issue_certificate("Root", self.root_key, "Root", self.root_key)
        self.issue_chain()

    def issue_chain(self, leaf_oid=LEAF_OID, intermediate_oid=INTERMEDIATE_OID, leaf_end_day=1000):
        key = ec.generate_private_key(ec.SECP384R1())
        self.leaf_key = ec.generate_private_key(ec.SECP256R1())
        self.chain = [
            issue_certificate("Leaf", self.leaf_key, "WWDR", key, leaf_oid, leaf_end_day),
            issue_certificate("WWDR", key, "Root", self.root_key, intermediate_oid),
            self.root,
        ]

    def get_datetime(self, day):
        return self.created_at + timedelta(days=day)

    def get_timestamp(self, day):
        return int(self.get_datetime(day).timestamp() * 1000)

    def sign_payload(self, payload):
        headers = {"x5c": [b64encode(certificate).decode() for certificate in self.chain]}
        return jwt.encode(payload, jwt.Key.load(self.leaf_key, "ES256"), "ES256", headers)

    def sign_transaction(self, family, *, start_day=-1, end_day=29, signed_day=0, **fields):
        return self.sign_payload(
            {
                "originalTransactionId": "2000000001",
                "bundleId": BUNDLE_ID,
                "environment": "Production",
                "productId": "premium_monthly",
                "purchaseDate": self.get_timestamp(start_day),
                "expiresDate": self.get_timestamp(end_day),
                "signedDate": self.get_timestamp(signed_day),
                **({"appAccountToken": str(family.id)} if family else {}),
                **fields,
            }
        )

    def sign_notification(
        self, transaction, *, status=ACTIVE, signed_day=0, renewal=None, **data_fields
    ):
        signed_date = self.get_timestamp(signed_day)
        renewal_info = {
            "autoRenewStatus": 1,
            "autoRenewProductId": "premium_monthly",
            "signedDate": signed_date,
            **(renewal or {}),
        }
        data = {
            "appAppleId": APP_ID,
            "bundleId": BUNDLE_ID,
            "environment": "Production",
            "status": status,
            "signedTransactionInfo": transaction,
            "signedRenewalInfo": self.sign_payload(renewal_info),
            **data_fields,
        }
        return self.sign_payload({"version": "2.0", "signedDate": signed_date, "data": data})
