from decimal import Decimal

import pytest

from forecost.benefits.claim_amounts import is_out_of_network, read_cost_shares, sum_cost_shares
from forecost.benefits.claim_selection import select_claims
from forecost.clients.fhir_resources import ExplanationOfBenefit
from tests.support.fhir import build_selected_coverage, load_sample_resources


@pytest.fixture(scope="module")
def claims_by_file(public_samples):
    paths = (public_samples / "fhir/eob").iterdir()
    return {path.name: load_sample_resources(path, ExplanationOfBenefit) for path in paths}


def test_every_sample_claim_is_read(claims_by_file):
    shares = [read_cost_shares(claim) for claims in claims_by_file.values() for claim in claims]

    assert len(shares) == 297


@pytest.mark.parametrize(
    ("year", "expected_deductible"),
    [(2019, "1286.68"), (2021, "883.61"), (2024, "580.51"), (2025, "226.64")],
)
def test_medicare_claims_give_the_deductible_met(claims_by_file, year, expected_deductible):
    claims = claims_by_file["bcda3-ExplanationOfBenefit.ndjson.gz"]
    coverage = build_selected_coverage(year, patient_id="-151627122")

    shares = sum_cost_shares(list(select_claims(claims, coverage)))

    assert shares.medical_deductible + shares.drug_deductible == Decimal(expected_deductible)


def test_payment_status_identifies_the_out_of_network_samples(claims_by_file):
    file_names = {
        name for name, claims in claims_by_file.items() if any(map(is_out_of_network, claims))
    }

    assert file_names == {
        "bcda3-ExplanationOfBenefit.ndjson.gz",
        "carin1-OutpatientEOBExample1.json",
        "carin2-EOBInpatient2.json",
    }


def test_carin_1_claim_gives_its_copay(claims_by_file):
    [claim] = claims_by_file["carin1-InpatientEOBExample1.json"]

    assert read_cost_shares(claim).out_of_pocket == 120
