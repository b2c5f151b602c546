import pytest
from sqlalchemy import update

from forecost.catalog.models import BenefitCategory
from forecost.extensions import db
from forecost.plans.models import Plan
from tests.support.plans import build_plan_terms, build_rule
from tests.support.providers import HOSPITAL, build_price
from tests.support.search import (
    KNEE_MRI,
    NEW_PATIENT_VISIT,
    build_doctor,
    build_facility,
    search_page,
    search_rows,
)


def get_cost_summary(member, term="MRI", **parameters):
    return search_page(member, "service", term, **parameters)["summary"]["costSummary"]


def get_price_levels(member, **parameters):
    return [row["priceLevel"] for row in search_rows(member, "service", "MRI", **parameters)]


@pytest.fixture
def hospital_and_cheaper_centers(load_providers):
    entries = [build_facility(1, taxonomy_codes=(HOSPITAL,)), *map(build_facility, range(2, 6))]
    prices = {(npi, KNEE_MRI): build_price(1200 if npi == 1 else 400) for npi in range(1, 6)}
    load_providers(entries, prices)


def test_saving_is_measured_from_the_typical_cost(member, load_mri_prices):
    load_mri_prices(400, 1200, 3000, None)

    summary = get_cost_summary(member)

    assert (summary["typicalCost"], summary["saving"]) == ("680.00", "280.00")


def test_bins_under_the_typical_cost_are_marked(member, load_mri_prices):
    load_mri_prices(100, 135, 220)

    bins = get_cost_summary(member)["bins"]

    assert [cost_bin["isBelowTypical"] for cost_bin in bins] == [True] * 3 + [False] * 9


def test_costs_one_cent_apart_are_each_counted_once(member, load_mri_prices):
    load_mri_prices(100, 100.01)

    assert sum(cost_bin["providerCount"] for cost_bin in get_cost_summary(member)["bins"]) == 2


def test_there_is_no_summary_without_prices(member, load_mri_prices):
    load_mri_prices(None)

    assert get_cost_summary(member) is None


@pytest.mark.usefixtures("hospital_and_cheaper_centers")
def test_summary_covers_only_filtered_matches(member):
    summary = get_cost_summary(member, isHospital="false")

    assert (summary["providerCount"], summary["highestCost"]) == (4, "400.00")


@pytest.mark.parametrize(
    ("category", "expected_reason"),
    [
        (BenefitCategory.SPECIALIST, "copay"),
        (BenefitCategory.PREVENTIVE, "preventive"),
    ],
)
def test_uniform_cost_names_its_rule(member, load_providers, category, expected_reason):
    prices = {
        (npi, NEW_PATIENT_VISIT): build_price(npi * 100, benefit_category=category)
        for npi in (1, 2)
    }
    load_providers([build_doctor(1), build_doctor(2)], prices)

    summary = get_cost_summary(member, NEW_PATIENT_VISIT)

    assert (summary["uniformReason"], summary["bins"]) == (expected_reason, [])


@pytest.mark.parametrize(
    ("oop_max_met", "expected_reason"), [("7500", "oop_max_reached"), ("7400", "other")]
)
def test_maximum_makes_the_cost_uniform(member, load_mri_prices, oop_max_met, expected_reason):
    load_mri_prices(400, 1200)
    member.patch("/benefits", json={"oopMaxMet": oop_max_met})

    assert get_cost_summary(member)["uniformReason"] == expected_reason


def test_maximum_is_not_the_reason_under_a_rule_that_ignores_it(app, member, load_mri_prices):
    rule = build_rule(deductible_applies=False).model_copy(update={"oop_max_applies": False})
    terms = build_plan_terms(benefits={BenefitCategory.IMAGING: {"rule": rule}})
    with app.app_context():
        db.session.execute(update(Plan).values(terms_json=terms.model_dump(mode="json")))
        db.session.commit()
    load_mri_prices(400, 1200)
    member.patch("/benefits", json={"oopMaxMet": "7500"})

    assert get_cost_summary(member)["uniformReason"] == "other"


def test_price_level_is_low_at_80_percent_and_high_at_125_percent(member, load_mri_prices):
    load_mri_prices(800, 800.01, 1000, 1249.99, 1250)

    assert get_price_levels(member) == ["low", "typical", "typical", "typical", "high"]


def test_there_is_no_price_level_with_fewer_than_five_prices(member, load_mri_prices):
    load_mri_prices(100, 1000, 1000, 5000, None)

    assert get_price_levels(member) == [None] * 5


@pytest.mark.usefixtures("hospital_and_cheaper_centers")
def test_filter_does_not_change_the_price_level(member):
    assert get_price_levels(member, isHospital="true") == ["high"]


def test_price_level_ignores_prices_outside_the_radius(member, load_providers):
    entries = [build_facility(npi, miles=1 if npi <= 5 else 6) for npi in range(1, 12)]
    prices = {(npi, KNEE_MRI): build_price(400 if npi <= 5 else 2000) for npi in range(1, 12)}
    load_providers(entries, prices)

    assert get_price_levels(member, radius=5) == ["typical"] * 5
