from datetime import UTC, datetime, timedelta

import pytest

from forecost.catalog.models import BenefitCategory
from forecost.plans.terms import BenefitTerms
from tests.support.fhir import build_claim
from tests.support.links import link_member
from tests.support.plans import build_plan_terms, build_rule
from tests.support.sessions import sign_in

RULE = {"isCovered": True, "copay": "75.00", "coinsurancePct": 10, "deductibleApplies": False}


def patch_benefits(client, **fields):
    return client.patch("/benefits", json=fields).json


def get_category(benefits, category):
    return next(entry for entry in benefits["rules"] if entry["category"] == category)


def test_corrected_amount_met_has_a_source_and_a_date(client):
    link_member(client)

    benefits = patch_benefits(client, deductibleMet="1800")

    assert benefits["member"]["deductible"] == {
        "total": "2000.00",
        "totalSource": "plan",
        "met": "1800.00",
        "metSource": "member",
        "metEnteredOn": datetime.now(UTC).date().isoformat(),
        "remaining": "200.00",
    }


@pytest.mark.parametrize(
    ("field", "value", "expected_balances"),
    [
        ("deductibleTotal", "3000", ("1500.00", "5640.00")),
        ("deductibleMet", "0", ("2000.00", "5640.00")),
        ("oopMaxTotal", "2000", ("500.00", "140.00")),
        ("oopMaxMet", "7400", ("500.00", "100.00")),
        ("familyDeductibleMet", "3900", ("100.00", "5640.00")),
        ("familyOopMaxMet", "15000", ("500.00", "0.00")),
    ],
)
def test_each_correction_changes_its_own_balance(client, field, value, expected_balances):
    link_member(client)

    benefits = patch_benefits(client, coverageType="family", **{field: value})

    assert (benefits["deductibleRemaining"], benefits["oopMaxRemaining"]) == expected_balances


def test_null_returns_to_the_insurer_figures(client):
    link_member(client)
    original_benefits = client.get("/benefits").json
    patch_benefits(client, deductibleMet="1800", oopMaxTotal="9000", rules={"imaging": RULE})

    benefits = patch_benefits(client, deductibleMet=None, oopMaxTotal=None, rules={"imaging": None})

    assert benefits == original_benefits


def test_correction_publishes_benefits_changed(client, events):
    link_member(client)
    client.get("/benefits")
    events.clear()

    patch_benefits(client, coverageType="self")

    assert events == ["benefits_changed"]


def test_absent_fields_are_unchanged(client):
    link_member(client)
    corrected_benefits = patch_benefits(client, deductibleMet="1800", rules={"imaging": RULE})

    assert patch_benefits(client) == corrected_benefits


def test_only_claims_after_the_entry_date_add_to_a_correction(client, insurer, time_machine):
    insurer.link_member(client)
    patch_benefits(client, deductibleMet="1000", familyDeductibleMet="3000")
    same_day_claim = build_claim(400)
    time_machine.shift(timedelta(days=2))
    insurer.set_claims(same_day_claim, build_claim(50))

    benefits = client.get("/benefits").json

    assert benefits["member"]["deductible"]["met"] == "1050.00"
    assert benefits["family"]["deductible"]["met"] == "3050.00"


def test_later_claim_adds_once_over_several_reads(client, insurer, time_machine):
    insurer.link_member(client)
    patch_benefits(client, deductibleMet="1000")
    time_machine.shift(timedelta(days=2))
    insurer.set_claims(build_claim(50))
    client.get("/benefits")

    assert client.get("/benefits?refresh=true").json["deductibleMet"] == "1050.00"


def test_member_can_fill_in_an_unknown_amount_during_an_outage(client):
    link_member(client, "outage")

    assert patch_benefits(client, deductibleMet="1500")["deductibleRemaining"] == "500.00"


def test_corrections_survive_a_relink(client):
    link_member(client)
    patch_benefits(client, deductibleMet="1800", coverageType="family")

    link_member(client)

    benefits = client.get("/benefits").json
    assert (benefits["deductibleMet"], benefits["coverageType"]) == ("1800.00", "family")


def test_corrections_do_not_apply_to_another_coverage(client):
    link_member(client)
    patch_benefits(client, deductibleMet="1800")

    link_member(client, "unmet")

    assert client.get("/benefits").json["deductibleMet"] == "0.00"


def test_corrections_do_not_apply_to_another_user_of_the_same_coverage(app, client):
    link_member(client)
    patch_benefits(client, deductibleMet="1800")
    other_client = sign_in(app)

    link_member(other_client)

    assert other_client.get("/benefits").json["deductibleMet"] == "1500.00"


def test_rules_list_every_category_in_display_order(client):
    link_member(client)

    rules = client.get("/benefits").json["rules"]

    assert [entry["category"] for entry in rules] == list(BenefitCategory)


def test_category_that_the_plan_omits_is_unknown(client):
    link_member(client)

    lab = get_category(client.get("/benefits").json, "lab")

    assert (lab["rule"], lab["source"]) == (None, None)


def test_corrected_rule_replaces_the_plan_rule(client):
    link_member(client)

    imaging = get_category(patch_benefits(client, rules={"imaging": RULE}), "imaging")

    assert (imaging["rule"], imaging["source"]) == (RULE | {"oopMaxApplies": True}, "member")


def test_corrected_rule_stays_outside_the_maximum_when_the_plan_rule_is(client, add_plan):
    rule = build_rule(copay=50).model_copy(update={"oop_max_applies": False})
    add_plan(plan_id="other", terms=build_plan_terms(benefits={"imaging": BenefitTerms(rule=rule)}))
    link_member(client)
    client.patch("/links/current", json={"planId": "other"})

    imaging = get_category(patch_benefits(client, rules={"imaging": RULE}), "imaging")

    assert imaging["rule"]["oopMaxApplies"] is False


@pytest.mark.parametrize(
    "body",
    [
        {"deductibleMet": "-1"},
        {"deductibleMet": "NaN"},
        {"oopMaxMet": "1.001"},
        {"coverageType": "couple"},
        {"rules": {"imaging": RULE | {"coinsurancePct": 101}}},
    ],
)
def test_invalid_correction_is_refused(client, body):
    assert client.patch("/benefits", json=body).status_code == 422
