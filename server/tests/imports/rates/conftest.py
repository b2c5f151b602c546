import pytest

from tests.support.providers import IMAGING_CENTER
from tests.support.rates import (
    BRAIN_MRI,
    PricedNetwork,
    build_item,
    build_profile,
    build_rate,
    build_rate_file,
    write_json,
)


@pytest.fixture
def price_files(tmp_path):
    def price(*documents, **options):
        paths = [
            write_json(tmp_path / f"rates-{index}.json", document)
            for index, document in enumerate(documents)
        ]
        return PricedNetwork(paths, **options)

    return price


@pytest.fixture
def price_fees(price_files):
    """Prices one service for one provider whose contract lists `fees`."""

    def price(*fees, code=BRAIN_MRI, taxonomy=IMAGING_CENTER, **item_overrides):
        item = build_item(build_rate(*fees), code=code, **item_overrides)
        return price_files(build_rate_file(item), profiles=[build_profile(taxonomy)])

    return price
