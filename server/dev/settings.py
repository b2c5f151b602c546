"""Development secrets, and the addresses of the stand-ins."""

import os
from pathlib import Path
from urllib.parse import urlsplit

from forecost.settings import Settings

API_PORT = 5001
FAKES_PORT = 5002
STORAGE_PORT = 5003
SMTP_PORT = 5004
# The host in URLs that the app opens. A phone needs this computer's address on the network.
DEV_HOST = os.environ.get("DEV_HOST", "localhost")
DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql:///forecost")
REDIS_URL = os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/0")
SAMPLE_INSURERS_FILE = Path(__file__).parent / "generated" / "insurers.toml"

GOOGLE_CLIENT_ID = "forecost-development.apps.example"
FACEBOOK_APP_ID = "100000000000001"
FACEBOOK_APP_SECRET = "development-facebook-app-secret"
S3_BUCKET = "forecost-exports"
# Tests and benchmarks send many requests from one address. The limiter still counts them.
RATE_LIMIT = "1000000/minute"


def build_fakes_url(fakes_port: int) -> str:
    return f"http://127.0.0.1:{fakes_port}"


def build_dev_settings(
    database_url: str = DATABASE_URL,
    api_port: int = API_PORT,
    fakes_port: int = FAKES_PORT,
    storage_port: int = STORAGE_PORT,
    smtp_port: int = SMTP_PORT,
) -> Settings:
    fakes_url = build_fakes_url(fakes_port)
    return Settings(
        database_url=database_url,
        redis_url=REDIS_URL,
        # Each temporary database gets its own queues, sockets and rate limits.
        redis_prefix=urlsplit(database_url).path.lstrip("/"),
        public_url=f"http://{DEV_HOST}:{api_port}",
        session_secret="development-session-secret-0123456789",
        token_encryption_keys=["ZGV2ZWxvcG1lbnQtZW5jcnlwdGlvbi1rZXktMDEyMzQ="],
        google_client_ids=[GOOGLE_CLIENT_ID],
        google_jwks_url=f"{fakes_url}/google/keys",
        facebook_app_id=FACEBOOK_APP_ID,
        facebook_app_secret=FACEBOOK_APP_SECRET,
        facebook_graph_url=f"{fakes_url}/facebook",
        geocoder_url=f"{fakes_url}/geocoder",
        smtp_host="127.0.0.1",
        smtp_port=smtp_port,
        smtp_security="none",
        mail_sender="Forecost <notices@forecost.example>",
        s3_bucket=S3_BUCKET,
        s3_endpoint_url=build_fakes_url(storage_port),
        s3_public_url=f"http://{DEV_HOST}:{storage_port}",
        s3_access_key_id="development-access-key",
        s3_secret_access_key="development-secret-key",
        rate_limit_sign_in=RATE_LIMIT,
        rate_limit_linking=RATE_LIMIT,
        rate_limit_export=RATE_LIMIT,
        rate_limit_geocoding=RATE_LIMIT,
        rate_limit_search=RATE_LIMIT,
        insurers_file=os.environ.get("INSURERS_FILE", SAMPLE_INSURERS_FILE),
    )
