import json
from datetime import date

import pytest

from tests.support.rates import (
    NPI,
    SECOND_NPI,
    PricedNetwork,
    build_fee,
    build_item,
    build_mri_file,
    build_rate,
    build_rate_file,
    build_reference,
    build_referencing_rate,
)

REFERENCING_ITEM = build_item(build_referencing_rate(1, build_fee(400)))


@pytest.mark.parametrize("key_order", [list, reversed])
def test_references_resolve_before_or_after_the_rates(price_files, key_order):
    rate_file = build_rate_file(REFERENCING_ITEM, provider_references=[build_reference(1, NPI)])

    network = price_files(dict(key_order(rate_file.items())))

    assert network.get_dollars() == 400


@pytest.mark.parametrize(
    ("own_id", "other_id"),
    [(690.6447, 690.6448), (3010000000055, 3010000000056), (10**24, 10**24 + 1), ("7", "8")],
)
def test_similar_group_ids_stay_distinct(price_files, own_id, other_id):
    item = build_item(
        build_referencing_rate(own_id, build_fee(400)),
        build_referencing_rate(other_id, build_fee(900)),
    )
    references = [build_reference(own_id, NPI), build_reference(other_id, SECOND_NPI)]

    network = price_files(build_rate_file(item, provider_references=references))

    assert network.get_dollars() == 400


def test_group_ids_are_local_to_their_file(price_files):
    other_item = build_item(build_referencing_rate(1, build_fee(900)))

    network = price_files(
        build_rate_file(REFERENCING_ITEM, provider_references=[build_reference(1, NPI)]),
        build_rate_file(other_item, provider_references=[build_reference(1, SECOND_NPI)]),
    )

    assert network.get_dollars() == 400


def test_median_spans_hundreds_of_files(price_files):
    network = price_files(*map(build_mri_file, range(100, 501)))

    assert network.get_dollars() == 300


def test_code_that_recurs_in_several_items_is_merged(price_files):
    items = [build_item(build_rate(build_fee(dollars))) for dollars in (400, 600)]

    network = price_files(build_rate_file(*items))

    assert network.get_dollars() == 500


@pytest.mark.parametrize(
    "group",
    [
        {"npi": [str(NPI)]},
        {"npi": [float(NPI)]},
        {"npi": [123456789, 0, NPI]},
        {"npi": ["", None, "N/A", 10**30, NPI]},
        {"NPI": [NPI]},
    ],
)
def test_npi_spellings_are_read(price_files, group):
    rate = {"provider_groups": [group], "negotiated_prices": [build_fee(400)]}

    network = price_files(build_rate_file(build_item(rate)))

    assert network.get_dollars() == 400


@pytest.mark.parametrize(
    "overrides",
    [
        {"billing_code_modifier": [""]},
        {"billing_code_modifier": [" ", None]},
        {"billing_code_modifier": None},
        {"negotiated_rate": "400.00"},
        {"negotiated_type": "Negotiated", "billing_class": "PROFESSIONAL"},
        {"expiration_date": "12/31/9999"},
        {"expiration_date": "9999-12-31T00:00:00Z"},
        {"expiration_date": ""},
    ],
)
def test_price_spellings_are_read(price_fees, overrides):
    network = price_fees(build_fee(400, **overrides))

    assert network.get_dollars() == 400


@pytest.mark.parametrize("code", [70551, " 70551 "])
def test_billing_code_spellings_are_read(price_fees, code):
    network = price_fees(build_fee(400), code=code)

    assert network.get_dollars() == 400


def test_null_arrays_are_empty(price_files):
    null_rate = dict.fromkeys(["provider_references", "provider_groups", "negotiated_prices"])
    rate_file = build_rate_file(
        build_item(negotiated_rates=None),
        build_item(null_rate, build_rate() | {"negotiated_prices": None}),
        build_item(build_rate(build_fee(400))),
        provider_references=[{"provider_group_id": 1, "provider_groups": None}],
    )

    network = price_files(rate_file, build_rate_file(in_network=None, provider_references=None))

    assert network.get_dollars() == 400


@pytest.mark.parametrize("version", ["1", "CAREFIRST", "3.0.0", 2, None])
def test_version_field_is_ignored(price_files, version):
    network = price_files(build_mri_file(400, version=version))

    assert network.get_dollars() == 400


@pytest.mark.parametrize("encoding", ["windows-1252", "utf-8-sig"])
def test_encoding_of_descriptions_does_not_matter(tmp_path, encoding):
    rate_file = build_rate_file(build_item(build_rate(build_fee(400)), name="Crâne – IRM"))
    path = tmp_path / "rates.json"
    path.write_text(json.dumps(rate_file, ensure_ascii=False), encoding)

    network = PricedNetwork([path])

    assert network.get_dollars() == 400


@pytest.mark.parametrize("text", ["2022-10-05", "10/05/2022", "2022-10-05T08:30:00-05:00"])
def test_file_date_spellings_are_read(price_files, text):
    network = price_files(build_mri_file(400, last_updated_on=text))

    assert network.last_updated_on == date(2022, 10, 5)


@pytest.mark.parametrize("text", ["2020-08-27", "monthly", None])
def test_implausible_file_date_is_unknown_and_keeps_the_prices(price_files, text):
    network = price_files(build_mri_file(400, last_updated_on=text))

    assert (network.last_updated_on, network.get_dollars()) == (None, 400)


def test_network_is_as_old_as_its_oldest_file(price_files):
    network = price_files(build_mri_file(400), build_mri_file(400, last_updated_on="2026-05-01"))

    assert network.last_updated_on == date(2026, 5, 1)
