"""During each outage, a member signs in, links, searches by ZIP code and gets an estimate."""

import pytest
from sqlalchemy import update

from forecost.benefits.cache import CACHE_LIFETIME
from forecost.benefits.models import ClaimSummary
from forecost.extensions import db
from forecost.plans.models import Insurer
from tests.support.journeys import estimate_knee_mri
from tests.support.links import link_member
from tests.support.sessions import sign_in


def link_and_estimate(client):
    link_member(client)
    return estimate_knee_mri(client)["estimate"]["yourCost"]


@pytest.mark.parametrize("setting", ["redis_url", "smtp_port", "s3_endpoint_url", "geocoder_url"])
def test_member_gets_an_estimate_without_a_service(build_app, facility, unavailable_port, setting):
    addresses = {
        "redis_url": f"redis://127.0.0.1:{unavailable_port}",
        "smtp_port": unavailable_port,
        "s3_endpoint_url": f"http://127.0.0.1:{unavailable_port}",
        "geocoder_url": f"http://127.0.0.1:{unavailable_port}",
    }
    app = build_app(**{setting: addresses[setting]})

    assert link_and_estimate(sign_in(app)) == "680.00"


def test_member_gets_an_estimate_without_a_worker(app, facility):
    assert link_and_estimate(sign_in(app)) == "680.00"


def test_member_gets_an_estimate_while_the_worker_hangs(app, facility, hanging_export_subject):
    assert link_and_estimate(sign_in(app, hanging_export_subject)) == "680.00"


def test_estimate_is_stale_without_the_insurer(app, client, login, unavailable_port, monkeypatch):
    monkeypatch.setattr("forecost.links.backoff.REQUEST_TIMEOUT_SECONDS", 0.2)
    with app.app_context():
        db.session.execute(
            update(Insurer).values(fhir_base_url=f"http://127.0.0.1:{unavailable_port}")
        )
        db.session.execute(
            update(ClaimSummary).values(fetched_at=ClaimSummary.fetched_at - CACHE_LIFETIME)
        )
        db.session.commit()

    quote = estimate_knee_mri(client)

    assert (quote["estimate"]["yourCost"], quote["benefits"]["isStale"]) == ("680.00", True)
