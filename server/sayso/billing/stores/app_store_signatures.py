"""Verifies the App Store's signed payloads with Apple's server library."""

from collections.abc import Callable
from typing import TypeVar

from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.JWSRenewalInfoDecodedPayload import JWSRenewalInfoDecodedPayload
from appstoreserverlibrary.models.JWSTransactionDecodedPayload import JWSTransactionDecodedPayload
from appstoreserverlibrary.models.ResponseBodyV2DecodedPayload import ResponseBodyV2DecodedPayload
from appstoreserverlibrary.signed_data_verifier import SignedDataVerifier, VerificationException
from cryptography.hazmat.primitives.serialization import Encoding
from cryptography.x509 import load_pem_x509_certificate

from sayso.billing.errors import InvalidPurchaseError
from sayso.core.settings.stores import AppStoreCredentials

Payload = TypeVar("Payload")

# App Review and TestFlight buy in the sandbox from the production build. The other two
# environments, Xcode and LocalTesting, are not signed by Apple.
ACCEPTED_ENVIRONMENTS = (Environment.PRODUCTION, Environment.SANDBOX)


class AppStoreSignatureVerifier:
    def __init__(self, credentials: AppStoreCredentials, bundle_id: str) -> None:
        root_certificate = load_pem_x509_certificate(credentials.root_certificate.encode())
        self._verifiers = [
            SignedDataVerifier(
                root_certificates=[root_certificate.public_bytes(Encoding.DER)],
                # No OCSP request: access is granted only on the reply of Apple's own API.
                enable_online_checks=False,
                environment=environment,
                bundle_id=bundle_id,
                app_apple_id=credentials.app_id,
            )
            for environment in ACCEPTED_ENVIRONMENTS
        ]

    def verify_transaction(self, jws: str) -> JWSTransactionDecodedPayload:
        return self._verify_payload(SignedDataVerifier.verify_and_decode_signed_transaction, jws)

    def verify_renewal_info(self, jws: str) -> JWSRenewalInfoDecodedPayload:
        return self._verify_payload(SignedDataVerifier.verify_and_decode_renewal_info, jws)

    def verify_notification(self, jws: str) -> ResponseBodyV2DecodedPayload:
        return self._verify_payload(SignedDataVerifier.verify_and_decode_notification, jws)

    def _verify_payload(
        self, decode_payload: Callable[[SignedDataVerifier, str], Payload], jws: str
    ) -> Payload:
        for verifier in self._verifiers:
            try:
                return decode_payload(verifier, jws)
            except VerificationException:
                continue
        raise InvalidPurchaseError
