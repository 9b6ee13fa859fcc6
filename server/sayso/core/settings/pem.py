"""Setting types that are parsed at start-up, so that a malformed key fails before its first use."""

from typing import Annotated

from cryptography.hazmat.primitives.serialization import load_pem_private_key
from cryptography.x509 import load_pem_x509_certificate
from pydantic import AfterValidator, SecretStr


def check_private_key(pem: SecretStr) -> SecretStr:
    load_pem_private_key(pem.get_secret_value().encode(), password=None)
    return pem


def check_certificate(pem: str) -> str:
    load_pem_x509_certificate(pem.encode())
    return pem


PemPrivateKey = Annotated[SecretStr, AfterValidator(check_private_key)]
PemCertificate = Annotated[str, AfterValidator(check_certificate)]
