import pytest
from sqlalchemy import text

from forecost.errors import SourceError
from forecost.extensions import db
from forecost.imports.network_tables.loading import replace_network_data
from forecost.providers.queries import find_providers, get_provider
from forecost.providers.tables import is_partition_name
from tests.support.plans import create_network
from tests.support.providers import build_entry, build_price, get_provider_id, load_network

OLD_ENTRY = build_entry(npi=1, name="Old")
NEW_ENTRY = build_entry(npi=2, name="New")


def list_served_names(network):
    providers = find_providers(network.id, map(get_provider_id, [OLD_ENTRY, NEW_ENTRY]))
    return [provider.name for provider in providers.values()]


def list_table_names():
    return set(db.session.scalars(text("SELECT tablename FROM pg_tables")))


def reject_rate_file(_profiles):
    raise SourceError("rates.json", "the file is truncated")


def terminate_import_connection(_profiles):
    """End the connection as a killed worker's would end."""
    statement = """
        SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND state = 'idle in transaction'
    """
    db.session.execute(text(statement))
    return []


def calculate_no_prices(_profiles):
    return []


FAILURES = [reject_rate_file, terminate_import_connection, calculate_no_prices]


def test_import_replaces_the_previous_providers(network):
    load_network(network, [OLD_ENTRY])

    load_network(network, [NEW_ENTRY])

    assert list_served_names(network) == ["New"]


def test_import_leaves_other_networks_unchanged(insurer, network):
    load_network(network, [OLD_ENTRY])

    load_network(create_network(insurer, key="hmo"), [NEW_ENTRY])

    assert list_served_names(network) == ["Old"]


def test_repeated_npi_and_address_is_counted_and_priced_once(network):
    streets = ["1 Main Street", "2 Oak St", "1 MAIN ST"]
    entries = [build_entry(npi=1, street=street) for street in streets]

    counts = load_network(network, entries, {(1, "73721"): build_price(400)})

    assert (counts.provider_count, counts.price_count) == (2, 2)


def test_text_with_delimiters_is_stored_unchanged(network):
    value = 'A\tB\\N "C", {D}\n'
    entry = build_entry(name=value, languages=(value,))
    load_network(network, [entry])

    provider = get_provider(network.id, get_provider_id(entry))

    assert (provider.name, provider.languages) == (value, [value])


def test_empty_directory_is_refused(network):
    with pytest.raises(SourceError, match="lists no provider"):
        load_network(network, [])


@pytest.mark.parametrize("calculate_prices", FAILURES)
def test_failed_import_leaves_the_previous_data(network, calculate_prices):
    load_network(network, [OLD_ENTRY])

    with pytest.raises(SourceError):
        replace_network_data(network, [NEW_ENTRY], calculate_prices, None)

    assert list_served_names(network) == ["Old"]


@pytest.mark.parametrize("calculate_prices", FAILURES)
def test_failed_import_leaves_no_table_behind(network, calculate_prices):
    table_names = list_table_names()

    with pytest.raises(SourceError):
        replace_network_data(network, [NEW_ENTRY], calculate_prices, None)

    assert list_table_names() == table_names


def test_every_table_that_an_import_adds_is_recognized_as_a_partition(network):
    table_names = list_table_names()

    load_network(network, [NEW_ENTRY])

    assert set(map(is_partition_name, list_table_names() - table_names)) == {True}
