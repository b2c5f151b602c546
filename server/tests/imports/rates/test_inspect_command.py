import json

import pytest
from pytest_httpserver import HTTPServer
from werkzeug.utils import redirect

from forecost.catalog.lookup import find_service
from forecost.clients.host_policy import get_host
from tests.support.providers import HOSPITAL, IMAGING_CENTER, SURGERY_CENTER
from tests.support.rates import (
    BRAIN_MRI,
    CHEST_XRAY,
    NPI,
    SECOND_NPI,
    build_facility_fee,
    build_fee,
    build_item,
    build_mri_file,
    build_rate,
    build_rate_file,
    write_json,
)


@pytest.fixture
def inspect_file(app):
    def inspect(file, *options, npi=NPI, code=BRAIN_MRI, taxonomy=IMAGING_CENTER):
        arguments = [file, "--npi", npi, "--code", code, "--taxonomy", taxonomy, *options]
        return app.test_cli_runner().invoke(args=["rates", "inspect", *map(str, arguments)])

    return inspect


def test_report_shows_the_price_its_parts_and_the_providers_discards(inspect_file, tmp_path):
    own_rate = build_rate(build_fee(400), build_fee(500), build_fee(0.01))
    other_rate = build_rate(build_fee(65, negotiated_type="percentage"), npis=[SECOND_NPI])
    rate_file = build_rate_file(build_item(own_rate, other_rate), build_item(code=CHEST_XRAY))

    result = inspect_file(write_json(tmp_path / "rates.json", rate_file))

    assert json.loads(result.stdout) == {
        "service": find_service(BRAIN_MRI).label,
        "price": "450.00",
        "structure": "single",
        "unitsPerVisit": 1,
        "parts": [
            {
                "billingClass": "professional",
                "modifier": None,
                "placeOfService": "11",
                "amount": "450.00",
                "minimum": "400.00",
                "maximum": "500.00",
            }
        ],
        "missingPart": None,
        "lastUpdatedOn": "2026-07-01",
        "discarded": {"price: amount outside the plausible bounds": 1},
    }


def test_incomplete_total_is_null_and_names_the_missing_part(inspect_file, tmp_path):
    rate_file = build_rate_file(build_item(build_rate(build_facility_fee(1200))))

    result = inspect_file(write_json(tmp_path / "rates.json", rate_file), taxonomy=HOSPITAL)

    report = json.loads(result.stdout)
    assert (report["price"], report["missingPart"]["modifier"]) == (None, "26")


def test_url_is_downloaded_through_a_redirect_to_an_allowed_host(inspect_file, httpserver):
    with HTTPServer() as file_server:
        file_server.expect_request("/rates").respond_with_json(build_mri_file(400))
        file_url = file_server.url_for("/rates")
        httpserver.expect_request("/rates").respond_with_response(redirect(file_url))

        result = inspect_file(httpserver.url_for("/rates"), "--allowed-host", get_host(file_url))

    assert json.loads(result.stdout)["price"] == "400.00"


def test_missing_file_is_one_line_and_a_failure(inspect_file, tmp_path):
    path = tmp_path / "rates.json"

    result = inspect_file(path)

    assert (result.exit_code, result.stderr) == (1, f"Error: {path}: No such file or directory\n")


def test_code_outside_the_catalog_is_refused(inspect_file, tmp_path):
    result = inspect_file(tmp_path / "rates.json", code="00100")

    assert "00100 is not in the catalog" in result.stderr


@pytest.mark.parametrize(
    ("file_name", "npi", "code", "taxonomy", "expected_price"),
    [
        ("uhc_new_york_2022", 1508861816, BRAIN_MRI, IMAGING_CENTER, "240.68"),
        ("uhc_new_york_2022", 1083610992, BRAIN_MRI, IMAGING_CENTER, "256.03"),
        ("highmark_new_york_bundles_2026", 1508863242, "27447", SURGERY_CENTER, "22000.00"),
    ],
)
def test_published_file_gives_its_price(
    inspect_file, public_samples, file_name, npi, code, taxonomy, expected_price
):
    path = public_samples / f"rates/payers/{file_name}.json.gz"

    result = inspect_file(path, npi=npi, code=code, taxonomy=taxonomy)

    assert json.loads(result.stdout)["price"] == expected_price
