"""Generated keys, and a certificate chain with the extensions that Apple's has."""

import os
from contextlib import suppress
from datetime import UTC, datetime
from pathlib import Path
from tempfile import NamedTemporaryFile

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from pydantic import BaseModel

APPLE_INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
APPLE_LEAF_OID = "1.2.840.113635.100.6.11.1"


class StoreKeys(BaseModel):
    """Every value is in PEM format."""

    # Leaf, intermediate, root.
    certificate_chain: list[str]
    leaf_key: str
    app_store_api_key: str
    service_account_key: str


def generate_store_keys() -> StoreKeys:
    root_key, intermediate_key, leaf_key, api_key = (
        ec.generate_private_key(ec.SECP256R1()) for _ in range(4)
    )
    root = ("Fake Store Root", root_key)
    intermediate = ("Fake Store Intermediate", intermediate_key)
    leaf = ("Fake Store Signing", leaf_key)
    return StoreKeys(
        certificate_chain=[
            issue_certificate(leaf, intermediate, is_authority=False, oid=APPLE_LEAF_OID),
            issue_certificate(intermediate, root, is_authority=True, oid=APPLE_INTERMEDIATE_OID),
            issue_certificate(root, root, is_authority=True),
        ],
        leaf_key=serialize_private_key(leaf_key),
        app_store_api_key=serialize_private_key(api_key),
        service_account_key=serialize_private_key(rsa.generate_private_key(65537, 2048)),
    )


def load_store_keys(state_directory: Path) -> StoreKeys:
    """Return the keys in `state_directory`. The first of any concurrent callers creates them."""
    path = state_directory / "store-keys.json"
    if not path.exists():
        state_directory.mkdir(parents=True, exist_ok=True)
        with NamedTemporaryFile("w", dir=state_directory) as file, suppress(FileExistsError):
            file.write(generate_store_keys().model_dump_json())
            file.flush()
            os.link(file.name, path)
    return StoreKeys.model_validate_json(path.read_text())


def issue_certificate(subject, issuer, *, is_authority, oid=None):
    """`subject` and `issuer` are pairs of a common name and a private key."""
    (subject_name, subject_key), (issuer_name, issuer_key) = subject, issuer
    key_usage = x509.KeyUsage(
        digital_signature=not is_authority,
        key_cert_sign=is_authority,
        crl_sign=is_authority,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        encipher_only=False,
        decipher_only=False,
    )
    subject_key_id = x509.SubjectKeyIdentifier.from_public_key(subject_key.public_key())
    issuer_key_id = x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key.public_key())
    builder = (
        x509.CertificateBuilder()
        .subject_name(x509.Name.from_rfc4514_string(f"CN={subject_name}"))
        .issuer_name(x509.Name.from_rfc4514_string(f"CN={issuer_name}"))
        .public_key(subject_key.public_key())
        .serial_number(x509.random_serial_number())
        # Wide enough for a development clock that replays past years.
        .not_valid_before(datetime(2000, 1, 1, tzinfo=UTC))
        .not_valid_after(datetime(2099, 1, 1, tzinfo=UTC))
        .add_extension(x509.BasicConstraints(ca=is_authority, path_length=None), critical=True)
        .add_extension(key_usage, critical=True)
        .add_extension(subject_key_id, critical=False)
        .add_extension(issuer_key_id, critical=False)
    )
    if oid:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), b"\x05\x00")
        builder = builder.add_extension(marker, critical=False)
    certificate = builder.sign(issuer_key, hashes.SHA256())
    return certificate.public_bytes(serialization.Encoding.PEM).decode()


def serialize_private_key(private_key):
    return private_key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()


def derive_public_key(private_key_pem, algorithm):
    private_key = serialization.load_pem_private_key(private_key_pem.encode(), None)
    return jwt.Key.load(private_key.public_key(), algorithm)
