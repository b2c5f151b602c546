"""Builds the rows of CMS's two public use files: plan attributes, and benefits and cost sharing."""

from typing import NamedTuple

from dev.sample_data.files import Json, read_toml
from dev.sample_data.insurers import INSURERS, LARKSPUR, SampleInsurer
from forecost.catalog.models import BenefitCategory
from forecost.imports.plans.benefits import BENEFIT_NAMES

PLANS = read_toml("plans.toml")["plans"]
VISIT_LIMITS = {BenefitCategory.PHYSICAL_THERAPY: 35, BenefitCategory.CHIROPRACTIC: 20}


class PlanVariant(NamedTuple):
    insurer: SampleInsurer
    plan: Json
    suffix: str
    deductible: int
    oop_max: int


def build_attribute_rows(year: int) -> list[Json]:
    return [
        _build_key_cells(variant, year) | _build_attribute_cells(variant)
        for variant in _list_variants()
    ]


def build_benefit_rows(year: int) -> list[Json]:
    return [
        _build_key_cells(variant, year) | _build_benefit_cells(variant.plan, category)
        for variant in _list_variants()
        for category in BenefitCategory
    ]


def _list_variants() -> list[PlanVariant]:
    return [
        PlanVariant(insurer, plan, **variant)
        for insurer in INSURERS.values()
        for plan in (PLANS if insurer == LARKSPUR else PLANS[:1])
        for variant in plan["variants"]
    ]


def _build_key_cells(variant: PlanVariant, year: int) -> Json:
    component_id = variant.insurer.product_id + variant.plan["number"]
    return {
        "BusinessYear": year,
        "StateCode": "TX",
        "IssuerId": variant.insurer.issuer_id,
        "StandardComponentId": component_id,
        "PlanId": f"{component_id}-{variant.suffix}",
    }


def _build_attribute_cells(variant: PlanVariant) -> Json:
    insurer, plan, _, deductible, oop_max = variant
    name = f"{insurer.brand} {plan['name']}"
    deductible_per_person = deductible * 2 if plan.get("has_aggregate_deductible") else deductible
    return {
        "IssuerMarketPlaceMarketingName": insurer.name,
        "PlanMarketingName": name,
        "PlanVariantMarketingName": name,
        "DentalOnlyPlan": "No",
        "IsHSAEligible": "No",
        "IsReferralRequiredForSpecialist": "No",
        "MultipleInNetworkTiers": "Yes" if plan.get("is_tiered") else "No",
        "MedicalDrugDeductiblesIntegrated": "Yes",
        "MedicalDrugMaximumOutofPocketIntegrated": "Yes",
        "BeginPrimaryCareCostSharingAfterNumberOfVisits": "0",
        "BeginPrimaryCareDeductibleCoinsuranceAfterNumberOfCopays": "0",
        "TEHBDedInnTier1Individual": f"${deductible:,} ",
        "TEHBDedInnTier1FamilyPerPerson": f"${deductible_per_person} per person",
        "TEHBDedInnTier1FamilyPerGroup": f"${deductible * 2} per group",
        "TEHBInnTier1IndividualMOOP": f"${oop_max:,} ",
        "TEHBInnTier1FamilyPerPersonMOOP": f"${oop_max} per person",
        "TEHBInnTier1FamilyPerGroupMOOP": f"${oop_max * 2} per group",
        **plan.get("attributes", {}),
    }


def _build_benefit_cells(plan: Json, category: BenefitCategory) -> Json:
    if category in plan["not_covered"]:
        return {"BenefitName": BENEFIT_NAMES[category], "IsCovered": "Not Covered"}
    cells = {
        "BenefitName": BENEFIT_NAMES[category],
        "IsCovered": "Covered",
        "IsExclFromInnMOOP": "No",
    }
    for tier in (1, 2) if plan.get("is_tiered") else (1,):
        copay, coinsurance = _format_cost_sharing(plan, category, multiplier=tier)
        cells |= {f"CopayInnTier{tier}": copay, f"CoinsInnTier{tier}": coinsurance}
    if limit := VISIT_LIMITS.get(category):
        cells |= {
            "QuantLimitOnSvc": "Yes",
            "LimitQty": f"{limit}.0",
            "LimitUnit": "Visit(s) per Year",
        }
    return cells


def _format_cost_sharing(plan: Json, category: BenefitCategory, multiplier: int) -> tuple[str, str]:
    """Return the copay cell and the coinsurance cell."""
    if category is BenefitCategory.PREVENTIVE:
        return "No Charge", "Not Applicable"
    if copay := plan["copays"].get(category):
        return f"${copay * multiplier:.2f}", "Not Applicable"
    coinsurance = f"{plan['coinsurance'] * multiplier:.2f}% Coinsurance after deductible"
    if copay := plan["copays_after_deductible"].get(category):
        return f"${copay * multiplier:.2f} Copay after deductible", coinsurance
    return "Not Applicable", coinsurance
