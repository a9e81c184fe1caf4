from typing import Literal

from pydantic import BaseModel, EmailStr, SecretStr


class SmtpSettings(BaseModel):
    host: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    # Empty for a server that takes no login.
    username: str = ""
    password: SecretStr = SecretStr("")
    from_address: EmailStr
