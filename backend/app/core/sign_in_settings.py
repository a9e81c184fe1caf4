from pydantic import BaseModel, SecretStr


class OAuthClientSettings(BaseModel):
    client_id: str
    client_secret: SecretStr


class AppleClientSettings(BaseModel):
    # The Services ID.
    client_id: str
    team_id: str
    key_id: str
    # The contents of the .p8 file.
    private_key: SecretStr
