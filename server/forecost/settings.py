"""Configuration, read from environment variables."""

import os
import sys
from pathlib import Path
from typing import Annotated, Literal

from cryptography.fernet import Fernet
from flask import current_app
from limits import parse_many
from pydantic import AfterValidator, BeforeValidator, Field, SecretStr, ValidationError
from pydantic_core import ErrorDetails
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MINIMUM_SECRET_LENGTH = 32
MINIMUM_DISTINCT_SECRET_CHARACTERS = 12
# gunicorn reads this status as a failure to load, and stops instead of restarting the worker.
INVALID_SETTINGS_EXIT_STATUS = 4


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


def _validate_rate_limit(limit: str) -> str:
    parse_many(limit)
    return limit


def _normalize_database_scheme(url: str) -> str:
    """Hosting services issue postgres:// URLs, which SQLAlchemy refuses."""
    return url.replace("postgres://", "postgresql://", 1)


def _remove_trailing_slash(url: str) -> str:
    return url.rstrip("/")


CommaSeparated = BeforeValidator(_split_on_commas)
StrongSecret = Annotated[SecretStr, AfterValidator(_validate_secret_strength)]
FernetKey = Annotated[StrongSecret, AfterValidator(_validate_fernet_key)]
BaseUrl = Annotated[str, Field(pattern=r"^https?://"), AfterValidator(_remove_trailing_slash)]
DatabaseUrl = Annotated[
    str, Field(pattern=r"^postgres[a-z+]*://"), AfterValidator(_normalize_database_scheme)
]
RateLimit = Annotated[str, AfterValidator(_validate_rate_limit)]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: DatabaseUrl
    redis_url: Annotated[str, Field(pattern=r"^rediss?://")]
    # Starts every key and channel, so that several deployments can share a Redis server.
    redis_prefix: str = "forecost"
    public_url: BaseUrl
    # How many reverse proxies append to X-Forwarded-For.
    trusted_proxy_count: Annotated[int, Field(ge=0)] = 1

    session_secret: StrongSecret
    # The first key encrypts. Every key decrypts, so that keys can rotate.
    token_encryption_keys: Annotated[list[FernetKey], NoDecode, CommaSeparated, Field(min_length=1)]

    google_client_ids: Annotated[list[str], NoDecode, CommaSeparated] = []
    google_jwks_url: str = "https://www.googleapis.com/oauth2/v3/certs"
    facebook_app_id: str | None = None
    facebook_app_secret: SecretStr | None = None
    facebook_graph_url: BaseUrl = "https://graph.facebook.com/v26.0"

    geocoder_url: BaseUrl | None = None

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: str

    s3_bucket: str
    s3_region: str = "us-east-1"
    # None means Amazon S3.
    s3_endpoint_url: BaseUrl | None = None
    # The endpoint in download URLs, for when a phone cannot reach s3_endpoint_url.
    s3_public_url: BaseUrl | None = None
    # None means boto3's credential chain.
    s3_access_key_id: str | None = None
    s3_secret_access_key: SecretStr | None = None

    rate_limit_sign_in: RateLimit = "30/minute"
    rate_limit_linking: RateLimit = "20/minute"
    rate_limit_export: RateLimit = "10/hour"
    rate_limit_geocoding: RateLimit = "60/minute"
    rate_limit_search: RateLimit = "300/minute"

    insurers_file: Path = Path("insurers.toml")
    # Holds downloaded and decompressed files during an import. None means the system default.
    scratch_directory: Path | None = None


def load_settings() -> Settings:
    """Read the environment, or exit with one line for each missing or invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        for details in error.errors():
            print(_describe_invalid_variable(details), file=sys.stderr)
        sys.exit(INVALID_SETTINGS_EXIT_STATUS)


def _describe_invalid_variable(details: ErrorDetails) -> str:
    name = str(details["loc"][0]).upper()
    if details["type"] == "missing":
        return f"{name} is not set."
    return f"{name} is invalid: {details['msg'].removeprefix('Value error, ')}"


def get_settings() -> Settings:
    settings: Settings = current_app.config["SETTINGS"]
    return settings


def find_secret(variable_name: str) -> str | None:
    """Return a secret whose environment variable the insurers file names."""
    # A secret that is mounted from a file usually ends with a line break.
    return os.environ.get(variable_name, "").strip() or None
