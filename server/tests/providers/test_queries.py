import pytest

from forecost.errors import NotFoundError
from forecost.providers.queries import find_prices, find_providers, get_prices_as_of, get_provider
from forecost.providers.records import BillingSide, PriceStructure
from tests.support.plans import create_insurer, create_network
from tests.support.providers import (
    PRICES_AS_OF,
    build_entry,
    build_price,
    get_provider_id,
    load_network,
)

ENTRY = build_entry()
PROVIDER_ID = get_provider_id(ENTRY)


@pytest.fixture
def insurer(app_context, fakes_url):
    return create_insurer(fakes_url)


@pytest.fixture
def network(insurer):
    return create_network(insurer)


def test_provider_has_a_one_line_address(network):
    load_network(network, [ENTRY])

    provider = get_provider(network.id, PROVIDER_ID)

    assert provider.address == "1200 W 38th St, Austin, TX 78701"


def test_provider_of_another_network_is_not_found(insurer, network):
    load_network(network, [ENTRY])
    other_network = create_network(insurer, key="hmo")

    assert find_providers(other_network.id, [PROVIDER_ID]) == {}


@pytest.mark.parametrize("provider_id", ["", "12", "f" * 16, "0" * 15 + "\x00", "é" * 16])
def test_malformed_provider_id_is_not_found(network, provider_id):
    with pytest.raises(NotFoundError):
        get_provider(network.id, provider_id)


def test_price_is_read_as_it_was_stored(network):
    price = build_price(
        1290,
        structure=PriceStructure.SCAN_AND_INTERPRETATION,
        professional_cents=9000,
        typical_side=BillingSide.PROFESSIONAL,
        minimum_cents=119000,
        maximum_cents=139000,
    )
    load_network(network, [ENTRY], {(ENTRY.npi, "73721"): price})

    prices = find_prices(network.id, [PROVIDER_ID], ["73721", "70551"])

    assert prices == {(PROVIDER_ID, "73721"): price}


def test_prices_have_the_date_of_their_import(network):
    load_network(network, [ENTRY])

    assert get_prices_as_of(network.id) == PRICES_AS_OF
