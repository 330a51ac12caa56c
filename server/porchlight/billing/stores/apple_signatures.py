"""Checks a JWS from the App Store against Apple's root certificate, without a network call."""

from base64 import b64decode
from datetime import UTC, datetime
from typing import Any

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey

from porchlight.billing.stores.verifier import InvalidPurchaseError

# Apple's root also certifies developers. These extensions mark the App Store's own certificates.
LEAF_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

VERIFICATION_ERRORS = (
    jwt.PyJWTError,
    InvalidSignature,
    x509.ExtensionNotFound,
    KeyError,
    TypeError,
    ValueError,
)


def parse_timestamp(milliseconds: float) -> datetime:
    return datetime.fromtimestamp(milliseconds / 1000, UTC)


def decode_signed_payload(token: str, root: x509.Certificate) -> dict[str, Any]:
    try:
        # The chain's third certificate is the sender's copy of the root, and is never trusted.
        encoded_leaf, encoded_intermediate, _ = jwt.get_unverified_header(token)["x5c"]
        leaf = x509.load_der_x509_certificate(b64decode(encoded_leaf))
        intermediate = x509.load_der_x509_certificate(b64decode(encoded_intermediate))
        intermediate.verify_directly_issued_by(root)
        leaf.verify_directly_issued_by(intermediate)
        intermediate.extensions.get_extension_for_oid(INTERMEDIATE_OID)
        leaf.extensions.get_extension_for_oid(LEAF_OID)
        public_key = leaf.public_key()
        if not isinstance(public_key, EllipticCurvePublicKey):
            raise InvalidPurchaseError()
        payload = jwt.decode(token, jwt.Key.load(public_key, "ES256"), algorithms=["ES256"])
        signed_at = parse_timestamp(payload["signedDate"])
    except VERIFICATION_ERRORS as error:
        raise InvalidPurchaseError() from error

    # A yearly transaction can outlive its certificate, so validity is judged at signing time.
    for certificate in (leaf, intermediate, root):
        if not certificate.not_valid_before_utc <= signed_at <= certificate.not_valid_after_utc:
            raise InvalidPurchaseError()
    return payload
