import logging
import traceback
from functools import partial

import pytest
import requests
from cryptography.fernet import Fernet
from pydantic import SecretStr
from sqlalchemy import select

from forecost.benefits.models import ClaimSummary
from forecost.clients.insurer_http import Deadline, InsurerUnavailableError
from forecost.extensions import db
from forecost.links.models import InsuranceLink, LinkAttempt, MemberCoverage
from tests.support.fhir import MEMBER_ID, PATIENT_ID, build_claim, build_coverage
from tests.support.links import link_member
from tests.support.scripted_insurer import AUTHORIZATION_CODE

SECRETS = ("access-token", "refresh-token", "claim-1", AUTHORIZATION_CODE, MEMBER_ID, PATIENT_ID)


def find_secrets(text):
    return [secret for secret in SECRETS if secret in text]


def generate_key():
    return SecretStr(Fernet.generate_key().decode())


def test_database_holds_no_token_identifier_or_claim(app, client, insurer):
    insurer.set_coverages(build_coverage(id=MEMBER_ID))
    insurer.set_claims(build_claim(id="claim-1"))
    insurer.link_member(client)
    client.get("/benefits")

    with app.app_context():
        models = (LinkAttempt, MemberCoverage, InsuranceLink, ClaimSummary)
        rows = [tuple(db.session.execute(select(model.__table__)).one()) for model in models]

    assert find_secrets(repr(rows)) == []


@pytest.mark.parametrize(
    ("path", "reply"),
    [
        ("token", ({"error": "invalid_request", "error_description": AUTHORIZATION_CODE}, 400)),
        ("token", {"refresh_token": "refresh-token-1"}),
        ("Coverage", (MEMBER_ID, 500)),
        ("Coverage", build_coverage()),
    ],
)
def test_failure_is_reported_without_secrets(client, insurer, caplog, path, reply):
    # The werkzeug logger is the scripted insurer's own access log.
    caplog.set_level(logging.ERROR, logger="werkzeug")
    caplog.set_level(logging.INFO)
    insurer.set_replies(path, reply)

    response = insurer.link_member(client)

    assert "Linking to insurer larkspur failed" in caplog.text
    assert find_secrets(caplog.text + response.text) == []


def test_request_error_traceback_omits_the_url():
    send = partial(requests.get, f"no-scheme/Coverage?patient={PATIENT_ID}")

    with pytest.raises(InsurerUnavailableError) as raised:
        Deadline(5).send_request(send)

    assert find_secrets("".join(traceback.format_exception(raised.value))) == []


def test_reencrypted_link_works_without_the_old_key(app, client, settings):
    link_member(client)
    new_key = generate_key()
    settings.token_encryption_keys = [new_key, *settings.token_encryption_keys]

    result = app.test_cli_runner().invoke(args="links reencrypt")
    settings.token_encryption_keys = [new_key]

    assert result.output == "Re-encrypted 1 of 1 links.\n"
    assert client.get("/benefits").json["isStale"] is False


def test_reencrypt_fails_when_a_key_is_missing(app, client, settings):
    link_member(client)
    settings.token_encryption_keys = [generate_key()]

    result = app.test_cli_runner().invoke(args="links reencrypt")

    assert result.exit_code == 1
    assert "TOKEN_ENCRYPTION_KEYS lacks the key" in result.output


def test_missing_key_does_not_expire_the_link(client, settings):
    link_member(client)
    settings.token_encryption_keys = [generate_key()]

    assert client.get("/benefits").json["isStale"] is True


def test_missing_key_does_not_prevent_an_unlink(client, settings):
    link_member(client)
    settings.token_encryption_keys = [generate_key()]

    assert client.delete("/links/current").status_code == 204
