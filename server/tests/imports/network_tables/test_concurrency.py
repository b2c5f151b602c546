from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import select

from forecost.extensions import db
from forecost.imports.network_tables import partitions
from forecost.plans.models import Network
from forecost.providers.queries import find_prices, get_provider
from forecost.providers.tables import provider_table
from tests.support.plans import create_network
from tests.support.providers import build_entry, build_price, get_provider_id, load_network

PROVIDER_ID = get_provider_id(build_entry())


def import_versions(app, network_id, versions):
    """Each version is both the provider's name and its price in dollars."""
    with app.app_context():
        for version in versions:
            entry = build_entry(name=str(version))
            prices = {(entry.npi, "73721"): build_price(version)}
            load_network(db.session.get(Network, network_id), [entry], prices)


def read_versions(app, network_id):
    """Read the tables in the opposite order to that in which an import replaces them."""
    with app.app_context():
        [price] = find_prices(network_id, [PROVIDER_ID], ["73721"]).values()
        return price.total_cents // 100, int(get_provider(network_id, PROVIDER_ID).name)


def test_reader_never_mixes_versions_while_two_networks_are_imported(app, insurer, network):
    network_ids = [network.id, create_network(insurer, key="hmo").id]
    import_versions(app, network.id, [1])
    observed_versions = set()

    with ThreadPoolExecutor() as executor:
        imports = [executor.submit(import_versions, app, key, range(2, 7)) for key in network_ids]
        while not all(future.done() for future in imports):
            observed_versions.add(read_versions(app, network.id))

    assert [future.exception() for future in imports] == [None, None]
    assert len(observed_versions) > 1
    assert all(price_version == name_version for price_version, name_version in observed_versions)


def test_swap_yields_to_a_slow_reader_and_then_retries(app, network, monkeypatch):
    import_versions(app, network.id, [1])
    slow_reader = db.engine.connect()
    slow_reader.execute(select(provider_table))
    versions_before_retry = []

    def read_and_release(_seconds):
        versions_before_retry.append(read_versions(app, network.id))
        slow_reader.close()

    monkeypatch.setattr(partitions, "sleep", read_and_release)

    import_versions(app, network.id, [2])

    assert versions_before_retry == [(1, 1)]
    assert read_versions(app, network.id) == (2, 2)
