import os
from contextlib import redirect_stderr
from io import StringIO
from unittest.mock import patch

import pytest

from forecost.app import create_app
from forecost.settings import Settings, load_settings
from tests.support.environment import build_environment
from tests.support.sessions import sign_in


@pytest.fixture
def environment(settings):
    with patch.dict(os.environ, build_environment(settings)):
        yield os.environ


def get_startup_error():
    with redirect_stderr(StringIO()) as stderr, pytest.raises(SystemExit):
        create_app()
    return stderr.getvalue().strip()


def test_settings_are_read_from_the_environment(environment, settings):
    assert load_settings().model_dump() == settings.model_dump()


@pytest.mark.parametrize("name", ["SESSION_SECRET", "TOKEN_ENCRYPTION_KEYS"])
def test_missing_secret_stops_startup(environment, name):
    del environment[name]

    assert get_startup_error() == f"{name} is not set."


@pytest.mark.parametrize("secret", ["changeme", "A" * 43 + "="], ids=["short", "repetitive"])
@pytest.mark.parametrize("name", ["SESSION_SECRET", "TOKEN_ENCRYPTION_KEYS"])
def test_weak_secret_stops_startup(environment, name, secret):
    environment[name] = secret

    assert get_startup_error() == f"{name} is invalid: must be at least 32 random characters"


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "sqlite://"),
        ("RATE_LIMIT_SEARCH", "many"),
        ("REDIS_URL", "localhost"),
        ("SMTP_SECURITY", "yes"),
        ("TOKEN_ENCRYPTION_KEYS", "long-enough-but-not-a-fernet-key-01234"),
    ],
)
def test_startup_error_names_the_invalid_variable(environment, name, value):
    environment[name] = value

    assert get_startup_error().startswith(f"{name} is invalid: ")


def test_postgres_scheme_is_accepted(environment):
    environment["DATABASE_URL"] = "postgres:///forecost"

    assert load_settings().database_url == "postgresql:///forecost"


def test_redis_url_may_have_a_query(build_app, settings, require_redis):
    redis_url = f"{settings.redis_url.partition('?')[0]}?health_check_interval=30"

    response = sign_in(build_app(redis_url=redis_url)).post("/account/exports")

    assert response.status_code == 202


def test_task_queue_verifies_the_certificate_of_redis(build_app):
    celery = build_app(redis_url="rediss://redis.example?ssl_ca_certs=ca.pem").extensions["celery"]

    tls_options = celery.connection_for_write().ssl

    assert tls_options == {"ssl_cert_reqs": "required", "ssl_ca_certs": "ca.pem"}


def test_every_setting_is_documented(pytestconfig):
    manual = (pytestconfig.rootpath.parent / "docs" / "deployment.md").read_text()

    assert [name for name in Settings.model_fields if f"`{name.upper()}`" not in manual] == []
