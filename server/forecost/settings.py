"""Configuration, read from environment variables."""

from pathlib import Path
from typing import Annotated

from cryptography.fernet import Fernet
from flask import current_app
from pydantic import AfterValidator, BeforeValidator, Field, SecretStr
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MINIMUM_SECRET_LENGTH = 32
MINIMUM_DISTINCT_SECRET_CHARACTERS = 12


def _split_on_commas(value: str | list[str]) -> list[str]:
    items = value.split(",") if isinstance(value, str) else value
    return [item.strip() for item in items if item.strip()]


def _validate_secret_strength(secret: SecretStr) -> SecretStr:
    text = secret.get_secret_value()
    if len(text) < MINIMUM_SECRET_LENGTH or len(set(text)) < MINIMUM_DISTINCT_SECRET_CHARACTERS:
        raise ValueError(f"must be at least {MINIMUM_SECRET_LENGTH} random characters")
    return secret


def _validate_fernet_key(key: SecretStr) -> SecretStr:
    Fernet(key.get_secret_value())
    return key


def _remove_trailing_slash(url: str) -> str:
    return url.rstrip("/")


CommaSeparated = BeforeValidator(_split_on_commas)
StrongSecret = Annotated[SecretStr, AfterValidator(_validate_secret_strength)]
FernetKey = Annotated[StrongSecret, AfterValidator(_validate_fernet_key)]
BaseUrl = Annotated[str, Field(pattern=r"^https?://"), AfterValidator(_remove_trailing_slash)]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    redis_url: str
    public_url: BaseUrl
    session_secret: StrongSecret
    # The first key encrypts. Every key decrypts, so that keys can rotate.
    token_encryption_keys: Annotated[list[FernetKey], NoDecode, CommaSeparated, Field(min_length=1)]

    google_client_ids: Annotated[list[str], NoDecode, CommaSeparated] = []
    google_jwks_url: str = "https://www.googleapis.com/oauth2/v3/certs"
    facebook_app_id: str | None = None
    facebook_app_secret: SecretStr | None = None
    facebook_graph_url: BaseUrl = "https://graph.facebook.com/v26.0"

    geocoder_url: BaseUrl | None = None

    insurers_file: Path = Path("insurers.toml")
    # Holds downloaded and decompressed files during an import. None means the system default.
    scratch_directory: Path | None = None


def get_settings() -> Settings:
    settings: Settings = current_app.config["SETTINGS"]
    return settings
