import pytest

from tests.support.links import link_member
from tests.support.providers import build_price, create_reviews, load_network
from tests.support.search import KNEE_MRI, build_facility


@pytest.fixture
def member(client, network):
    """The client of a member with $500 of the deductible left, and imaging at $50 + 20%."""
    link_member(client)
    client.patch("/benefits", json={"coverageType": "self"})
    return client


@pytest.fixture
def load_providers(app, network):
    def load(entries, prices=None, stars_by_npi=None):
        with app.app_context():
            for npi, star_counts in (stars_by_npi or {}).items():
                create_reviews(network.insurer_id, npi, star_counts)
            load_network(network, entries, prices)

    return load


@pytest.fixture
def load_mri_prices(load_providers):
    """Load one imaging center for each price. The first has NPI 1 and is 1 mile away, and so on."""

    def load(*amounts):
        numbered_amounts = list(enumerate(amounts, start=1))
        load_providers(
            [build_facility(npi, miles=npi) for npi, _ in numbered_amounts],
            {(npi, KNEE_MRI): build_price(amount) for npi, amount in numbered_amounts if amount},
        )

    return load
