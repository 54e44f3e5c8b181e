"""Settings, read from environment variables."""

from pathlib import Path
from typing import Annotated

from pydantic import (
    AnyUrl,
    EmailStr,
    HttpUrl,
    ImportString,
    SecretStr,
    UrlConstraints,
    field_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10

SmtpUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    database_pool_size: int = 16
    jwt_secret: SecretStr
    media_directory: Path
    smtp_url: SmtpUrl | None = None
    email_from: EmailStr | None = None
    # The operator's address, which the app shows to everyone.
    contact_email: EmailStr | None = None
    public_url: HttpUrl | None = None
    # A class that implements `PushSender`, as "module:Class".
    push_sender: ImportString[type] | None = None

    @field_validator("jwt_secret")
    @classmethod
    def validate_jwt_secret(cls, secret: SecretStr) -> SecretStr:
        value = secret.get_secret_value()
        if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
            raise ValueError(
                f"JWT_SECRET must have at least {MIN_SECRET_LENGTH} random characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret
