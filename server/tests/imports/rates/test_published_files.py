"""The samples name real hosts. A Downloader without allowed hosts requests none of them."""

import re
from itertools import product

import pytest

from forecost.clients.downloads import Downloader
from forecost.errors import SourceError
from forecost.imports.json_files import map_json_file
from forecost.imports.rates.documents import read_document
from forecost.imports.rates.table_of_contents import select_file_urls
from tests.support.providers import (
    FAMILY_MEDICINE,
    HOSPITAL,
    IMAGING_CENTER,
    LABORATORY,
    SURGERY_CENTER,
)
from tests.support.rates import PricedNetwork, build_profile

PROVIDER_TYPES = (FAMILY_MEDICINE, HOSPITAL, IMAGING_CENTER, LABORATORY, SURGERY_CENTER)


def price_sample(path):
    """Price the first NPIs of the file, each as several types of provider."""
    npis = re.findall(rb'"npi":\s*\[\s*(\d+)', map_json_file(path, Downloader()))
    profiles = [
        build_profile(taxonomy, npi=int(npi), provider_id=index)
        for index, (npi, taxonomy) in enumerate(product(npis[:50], PROVIDER_TYPES), 1)
    ]
    return PricedNetwork([path], profiles)


def select_sample_urls(path, plan_id):
    return select_file_urls(path, read_document(path, Downloader()).reporting_structure, [plan_id])


@pytest.mark.parametrize("pattern", ["payers/*", "cms/v[12].*/examples/in-network-*"])
def test_every_in_network_file_gives_prices_or_discard_reasons(public_samples, pattern):
    networks = [price_sample(path) for path in (public_samples / "rates").glob(pattern)]

    assert networks
    assert all(network.prices or network.discards for network in networks)


@pytest.mark.parametrize("version", ["v1.0.0", "v1.6.2", "v2.0.0", "v2.2.1"])
def test_example_index_gives_the_files_of_a_plan(public_samples, version):
    path = public_samples / f"rates/cms/{version}/examples/table-of-contents-sample.json"

    assert len(select_sample_urls(path, "1111111111")) == 2


def test_product_id_in_an_index_matches_a_plan_id(public_samples):
    path = public_samples / "rates/indexes/fidelis_2026_index.json"

    assert len(select_sample_urls(path, "25303NY0050001")) == 1


def test_issuer_id_selects_the_files_of_all_its_plans(public_samples):
    path = public_samples / "rates/indexes/bcbs_oklahoma_2025_index.json.gz"

    assert len(select_sample_urls(path, "87571")) > 300


@pytest.mark.parametrize("name", ["in-network-rates", "table-of-contents"])
def test_draft_schema_is_named(public_samples, name):
    path = public_samples / f"rates/cms/v3.0-draft/examples/{name}-sample.json"

    with pytest.raises(SourceError, match=r"the 3\.0 draft schema is not supported"):
        PricedNetwork([path])
