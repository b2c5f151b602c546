from datetime import UTC, datetime

import pytest
from sqlalchemy import select

from forecost.extensions import db
from forecost.plans.models import Network
from forecost.providers.tables import price_table
from tests.support.directories import build_facility_directory, format_ndjson
from tests.support.insurers_file import (
    build_insurer_table,
    build_network_table,
    write_insurers_file,
)
from tests.support.links import link_member
from tests.support.plan_files import PLAN_ID, write_plan_files
from tests.support.rates import NPI, build_mri_file, write_json


@pytest.fixture
def configure_insurer(settings, tmp_path, fakes_url):
    def configure(**overrides):
        fhir_base_url = f"{fakes_url}/insurers/larkspur/fhir"
        table = build_insurer_table(fhir_base_url=fhir_base_url) | overrides
        settings.insurers_file = write_insurers_file(tmp_path, table)

    return configure


@pytest.fixture
def configure_network(configure_insurer):
    return lambda **overrides: configure_insurer(networks=[build_network_table(**overrides)])


@pytest.fixture
def write_directory(tmp_path):
    return lambda resources: (tmp_path / "directory.ndjson").write_text(format_ndjson(resources))


@pytest.fixture
def write_mri_price(tmp_path):
    return lambda dollars: write_json(tmp_path / "rates.json", build_mri_file(dollars))


@pytest.fixture(autouse=True)
def _write_insurer_files(configure_insurer, write_directory, write_mri_price, tmp_path):
    """One plan, and one imaging center with a $400 brain MRI."""
    configure_insurer()
    write_plan_files(tmp_path, year=datetime.now(UTC).year)
    write_directory(build_facility_directory(NPI))
    write_mri_price(400)


@pytest.fixture
def run_command(app):
    runner = app.test_cli_runner()
    return lambda *arguments: runner.invoke(args=["insurers", *arguments], catch_exceptions=False)


@pytest.fixture
def get_served_dollars(app):
    def get_dollars():
        query = select(price_table.c.total_cents).join(
            Network, Network.id == price_table.c.network_id
        )
        with app.app_context():
            return [cents / 100 for cents in db.session.scalars(query)]

    return get_dollars


@pytest.fixture
def member(client, run_command):
    run_command("sync")
    link_member(client, "unmatched")
    client.patch("/links/current", json={"planId": PLAN_ID})
    return client
