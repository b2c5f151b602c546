from datetime import UTC, datetime

from forecost.catalog.models import BenefitCategory
from forecost.extensions import db
from forecost.plans.models import Insurer, Network, Plan
from forecost.plans.terms import BenefitRule, BenefitTerms, CostLimit, PlanTerms, TierLimits

STANDARD_PLAN_ID = "99901TX0010002-01"


def build_rule(copay=0, coinsurance_pct=0, deductible_applies=True, is_covered=True):
    return BenefitRule(
        is_covered=is_covered,
        copay=copay,
        coinsurance_pct=coinsurance_pct,
        deductible_applies=deductible_applies,
    )


def build_plan_terms(**overrides):
    rules = {
        BenefitCategory.PREVENTIVE: build_rule(deductible_applies=False),
        BenefitCategory.PRIMARY_CARE: build_rule(copay=25, deductible_applies=False),
        BenefitCategory.SPECIALIST: build_rule(copay=60, deductible_applies=False),
        BenefitCategory.IMAGING: build_rule(copay=50, coinsurance_pct=20),
        BenefitCategory.PHYSICAL_THERAPY: build_rule(copay=30, deductible_applies=False),
        BenefitCategory.SURGERY_FACILITY: build_rule(coinsurance_pct=20),
        BenefitCategory.SURGERY_PHYSICIAN: build_rule(coinsurance_pct=40),
    }
    limits = TierLimits(
        deductible=CostLimit(individual=2000, family_per_person=2000, family_per_group=4000),
        oop_max=CostLimit(individual=7500, family_per_person=7500, family_per_group=15000),
    )
    benefits = {category: BenefitTerms(rule=rule) for category, rule in rules.items()}
    return PlanTerms(**{"limits": limits, "benefits": benefits} | overrides)


def create_insurer(fakes_url, insurer_id="larkspur", name="Larkspur Health"):
    return _save_row(
        Insurer(
            id=insurer_id,
            name=name,
            fhir_base_url=f"{fakes_url}/insurers/{insurer_id}/fhir",
            client_id="forecost",
            scopes="launch/patient offline_access patient/*.read",
        )
    )


def create_network(insurer, key="ppo"):
    return _save_row(Network(insurer_id=insurer.id, key=key))


def create_plan(
    network, plan_id=STANDARD_PLAN_ID, name="Larkspur Silver PPO", year=None, terms=None
):
    return _save_row(
        Plan(
            insurer_id=network.insurer_id,
            network_id=network.id,
            id=plan_id,
            name=name,
            year=year or datetime.now(UTC).year,
            terms_json=(terms or build_plan_terms()).model_dump(mode="json"),
        )
    )


def _save_row(row):
    db.session.add(row)
    db.session.commit()
    return row
