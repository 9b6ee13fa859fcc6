from pydantic import BaseModel

from sayso.core.settings.pem import PemPrivateKey


class GoogleServiceAccount(BaseModel):
    """The fields in use of a service account's JSON key file."""

    project_id: str
    client_email: str
    private_key: PemPrivateKey
    token_uri: str
