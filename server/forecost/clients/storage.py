"""Stores JSON documents in the S3-compatible bucket at S3_BUCKET."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from functools import cache
from typing import TYPE_CHECKING

from botocore.exceptions import BotoCoreError, ClientError
from pydantic import SecretStr

from forecost.settings import get_settings

if TYPE_CHECKING:
    from mypy_boto3_s3 import S3Client

# Account deletion waits for the bucket, within the app's timeout of 10 seconds.
TIMEOUT_SECONDS = 3.0


class StorageUnavailableError(Exception):
    """The bucket did not answer, or refused the request."""


def upload_json(key: str, document: str, file_name: str) -> None:
    """Store `document`, which a browser then saves as `file_name`."""
    with _translate_errors():
        _get_client().put_object(
            Bucket=get_settings().s3_bucket,
            Key=key,
            Body=document.encode(),
            CacheControl="no-store",
            ContentDisposition=f'attachment; filename="{file_name}"',
            ContentType="application/json",
        )


def delete_object(key: str) -> None:
    """Succeed also when `key` does not exist."""
    with _translate_errors():
        _get_client().delete_object(Bucket=get_settings().s3_bucket, Key=key)


def create_download_url(key: str, lifetime: timedelta) -> str:
    settings = get_settings()
    with _translate_errors():
        return _get_client(settings.s3_public_url).generate_presigned_url(
            "get_object",
            Params={"Bucket": settings.s3_bucket, "Key": key},
            ExpiresIn=int(lifetime.total_seconds()),
        )


def _get_client(endpoint_url: str | None = None) -> "S3Client":
    """Return the client of `endpoint_url`, which defaults to S3_ENDPOINT_URL."""
    settings = get_settings()
    return _create_client(
        endpoint_url or settings.s3_endpoint_url,
        settings.s3_region,
        settings.s3_access_key_id,
        settings.s3_secret_access_key,
    )


@cache
def _create_client(
    endpoint_url: str | None, region: str, access_key_id: str | None, secret_key: SecretStr | None
) -> "S3Client":
    # Imported here, because boto3 would slow the start of every process and few requests use it.
    from boto3 import Session
    from botocore.config import Config

    return Session().client(
        "s3",
        endpoint_url=endpoint_url,
        region_name=region,
        aws_access_key_id=access_key_id,
        aws_secret_access_key=secret_key.get_secret_value() if secret_key else None,
        config=Config(
            connect_timeout=TIMEOUT_SECONDS,
            read_timeout=TIMEOUT_SECONDS,
            retries={"total_max_attempts": 1},
            signature_version="s3v4",
        ),
    )


@contextmanager
def _translate_errors() -> Iterator[None]:
    try:
        yield
    except ClientError as error:
        raise StorageUnavailableError(error.response["Error"]["Code"]) from None
    except BotoCoreError as error:
        raise StorageUnavailableError(type(error).__name__) from None
