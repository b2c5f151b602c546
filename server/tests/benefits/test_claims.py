from decimal import Decimal

import pytest

from forecost.benefits.claim_amounts import CostShares, sum_cost_shares
from forecost.benefits.claim_selection import select_claims
from forecost.clients.fhir_resources import ExplanationOfBenefit
from tests.support import fhir
from tests.support.fhir import build_amounts, build_concept, build_selected_coverage


def build_claim(deductible=100, service_date="2026-03-01", **overrides):
    return fhir.build_claim(deductible, service_date, **overrides)


def build_status(code, category="benefitpaymentstatus"):
    return {"category": build_concept(category), "reason": build_concept(code)}


def build_item(network, **amounts):
    return {"adjudication": [build_status(network), *build_amounts(**amounts)]}


def build_relation(relationship, identifier):
    return {"relationship": build_concept(relationship), "reference": {"value": identifier}}


def sum_claims(*resources):
    claims = [ExplanationOfBenefit.model_validate(resource) for resource in resources]
    return sum_cost_shares(list(select_claims(claims, build_selected_coverage(2026))))


@pytest.mark.parametrize(
    "overrides",
    [
        {"status": "cancelled"},
        {"status": "draft"},
        {"status": "entered-in-error"},
        {"use": "preauthorization"},
        {"type": build_concept("oral")},
        {"type": build_concept("vision")},
        {"service_date": "2025-12-31T23:00:00-06:00"},
        {"service_date": "2027-01-01"},
        {"related": [build_relation("replacedby", "B")]},
        {"adjudication": [build_status("outofnetwork")]},
        {"total": build_amounts(deductible=100, outofnetwork=0)},
        {"item": [build_item("outofnetwork")]},
        {"patient": {"reference": "Patient/spouse"}},
        {"insurance": [{"focal": True, "coverage": {"reference": "Coverage/other-plan"}}]},
    ],
)
def test_excluded_claim_adds_nothing(overrides):
    assert sum_claims(build_claim(**overrides)) == CostShares()


@pytest.mark.parametrize(
    "overrides",
    [
        {"status": None},
        {"outcome": "partial"},
        {"service_date": "2026-01-01"},
        {"service_date": "2026-12-31"},
        {"billablePeriod": None, "created": "2026-02-01T08:00:00Z"},
        {"billablePeriod": None, "created": "2027-01-05", "item": [{"servicedDate": "2026-12-20"}]},
        {"adjudication": [build_status("other")]},
        {"adjudication": [build_status("outofnetwork", category="billingnetworkstatus")]},
        {"total": build_amounts(deductibleamount=100)},
        {"total": build_amounts(deductible=100.00000000000001)},
        {"insurance": [{"focal": True, "coverage": {"reference": "#contained"}}]},
        {"insurance": [{"focal": False, "coverage": {"reference": "Coverage/secondary"}}]},
    ],
)
def test_included_claim_adds_its_deductible(overrides):
    assert sum_claims(build_claim(**overrides)).medical_deductible == 100


def test_out_of_pocket_adds_deductible_copay_and_coinsurance():
    amounts = build_amounts(deductible=100.1, copay=50, coinsurance=20.2, noncovered=900)

    assert sum_claims(build_claim(total=amounts)).out_of_pocket == Decimal("170.30")


def test_claim_on_two_pages_counts_once():
    assert sum_claims(build_claim(id="1"), build_claim(id="1")).medical_deductible == 100


def test_entry_with_two_matching_codings_counts_once():
    entry = {"category": build_concept("deductible", "deductibleamount"), "amount": {"value": 100}}

    assert sum_claims(build_claim(total=[entry])).medical_deductible == 100


def test_each_category_uses_its_first_populated_level():
    claim = build_claim(
        total=build_amounts(deductible=100),
        adjudication=build_amounts(deductible=999, copay=20),
        item=[build_item("innetwork", deductible=999, copay=999, coinsurance=3)],
    )

    assert sum_claims(claim).out_of_pocket == 123


def test_out_of_network_item_is_left_out_of_a_mixed_claim():
    items = [build_item("innetwork", deductible=30), build_item("outofnetwork", deductible=70)]

    assert sum_claims(build_claim(deductible=100, item=items)).medical_deductible == 30


@pytest.mark.parametrize(
    ("successor_status", "expected_deductible"), [("active", 60), ("cancelled", 0), ("draft", 100)]
)
def test_only_a_processed_successor_replaces_its_prior_claim(successor_status, expected_deductible):
    original = build_claim(100, identifier=[{"value": "A"}])
    successor = build_claim(60, status=successor_status, related=[build_relation("prior", "A")])

    assert sum_claims(original, successor).medical_deductible == expected_deductible


def test_latest_adjustment_counts_when_all_share_one_identifier():
    identifier, related = [{"value": "A"}], [build_relation("prior", "A")]
    original = build_claim(100, identifier=identifier, created="2026-03-05")
    latest = build_claim(40, identifier=identifier, created="2026-05-01", related=related)
    earlier = build_claim(60, identifier=identifier, created="2026-04-01", related=related)

    assert sum_claims(original, latest, earlier).medical_deductible == 40


def test_no_claims_means_that_nothing_is_met():
    assert sum_claims() == CostShares()


def test_sum_is_unknown_when_no_claim_states_a_cost_share():
    assert sum_claims(build_claim(total=build_amounts(submitted=500, deductible=None))) is None


def test_claim_without_a_cost_share_adds_zero_to_the_others():
    assert sum_claims(build_claim(total=[]), build_claim(100)).medical_deductible == 100
