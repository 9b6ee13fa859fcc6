from pydantic import BaseModel, SecretStr


class GoogleServiceAccount(BaseModel):
    """The fields in use of a service account's JSON key file."""

    project_id: str
    client_email: str
    private_key: SecretStr
    token_uri: str
