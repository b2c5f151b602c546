"""Reads one row of the benefits and cost sharing file: a plan's terms for one category."""

from collections.abc import Mapping

from forecost.catalog.models import BenefitCategory
from forecost.imports.plans.attributes import parse_flag
from forecost.imports.plans.cost_sharing import (
    UnreadableTermError,
    parse_amount,
    parse_copay_unit,
    parse_rule,
)
from forecost.plans.terms import NO_CHARGE, NOT_COVERED, BenefitRule, BenefitTerms, FirstVisits
from forecost.text import normalize_text

REQUIRED_COLUMNS = (
    "BusinessYear",
    "PlanId",
    "BenefitName",
    "IsCovered",
    "CopayInnTier1",
    "CoinsInnTier1",
)
OPTIONAL_COLUMNS = ("CopayInnTier2", "CoinsInnTier2", "IsExclFromInnMOOP", "LimitQty", "LimitUnit")

BENEFIT_NAMES = {
    BenefitCategory.PREVENTIVE: "Preventive Care/Screening/Immunization",
    BenefitCategory.PRIMARY_CARE: "Primary Care Visit to Treat an Injury or Illness",
    BenefitCategory.SPECIALIST: "Specialist Visit",
    BenefitCategory.IMAGING: "Imaging (CT/PET Scans, MRIs)",
    BenefitCategory.XRAY: "X-rays and Diagnostic Imaging",
    BenefitCategory.LAB: "Laboratory Outpatient and Professional Services",
    BenefitCategory.URGENT_CARE: "Urgent Care Centers or Facilities",
    BenefitCategory.MENTAL_HEALTH: "Mental/Behavioral Health Outpatient Services",
    BenefitCategory.PHYSICAL_THERAPY: (
        "Rehabilitative Occupational and Rehabilitative Physical Therapy"
    ),
    BenefitCategory.SPEECH_THERAPY: "Rehabilitative Speech Therapy",
    BenefitCategory.SURGERY_FACILITY: "Outpatient Facility Fee (e.g., Ambulatory Surgery Center)",
    BenefitCategory.SURGERY_PHYSICIAN: "Outpatient Surgery Physician/Surgical Services",
    BenefitCategory.OTHER_PRACTITIONER: (
        "Other Practitioner Office Visit (Nurse, Physician Assistant)"
    ),
    BenefitCategory.CHIROPRACTIC: "Chiropractic Care",
    BenefitCategory.ACUPUNCTURE: "Acupuncture",
    BenefitCategory.ALLERGY_TESTING: "Allergy Testing",
    BenefitCategory.NUTRITION_COUNSELING: "Nutritional Counseling",
    BenefitCategory.INFUSION: "Infusion Therapy",
    BenefitCategory.CHEMOTHERAPY: "Chemotherapy",
    BenefitCategory.RADIATION: "Radiation",
    BenefitCategory.EMERGENCY_ROOM: "Emergency Room Services",
    BenefitCategory.INPATIENT: "Inpatient Hospital Services (e.g., Hospital Stay)",
}
CATEGORIES_BY_NAME = {normalize_text(name): category for category, name in BENEFIT_NAMES.items()}
YEARLY_VISIT_UNITS = ("visit(s) per year", "visit(s) per benefit period")


def find_category(benefit_name: str) -> BenefitCategory | None:
    return CATEGORIES_BY_NAME.get(normalize_text(benefit_name))


def parse_benefit_terms(
    category: BenefitCategory, cells: Mapping[str, str], plan_cells: Mapping[str, str]
) -> BenefitTerms:
    """`plan_cells` is the plan's row in the attributes file."""
    if not _is_covered(cells):
        return BenefitTerms(rule=NOT_COVERED)
    first_visits = None
    if category is BenefitCategory.PRIMARY_CARE:
        first_visits, cells = _separate_first_visits(cells, plan_cells)
    return BenefitTerms(
        rule=_parse_tier_rule(cells, tier=1),
        second_tier_rule=_parse_tier_rule(cells, tier=2),
        first_visits=first_visits,
        copay_unit=parse_copay_unit(cells["CopayInnTier1"]),
        # A preventive limit applies to each service, not to the category as a whole.
        visit_limit=None if category is BenefitCategory.PREVENTIVE else _parse_visit_limit(cells),
    )


def _is_covered(cells: Mapping[str, str]) -> bool:
    match normalize_text(cells["IsCovered"]):
        case "covered" | "yes":
            return True
        case "not covered" | "no":
            return False
        # CMS leaves the whole row blank for some benefits that are not covered.
        case "":
            return bool(cells["CopayInnTier1"] or cells["CoinsInnTier1"])
        case _:
            raise UnreadableTermError(cells["IsCovered"])


def _parse_tier_rule(cells: Mapping[str, str], tier: int) -> BenefitRule | None:
    rule = parse_rule(cells[f"CopayInnTier{tier}"], cells[f"CoinsInnTier{tier}"])
    if rule and parse_flag(cells["IsExclFromInnMOOP"]):
        rule.oop_max_applies = False
    return rule


def _separate_first_visits(
    cells: Mapping[str, str], plan_cells: Mapping[str, str]
) -> tuple[FirstVisits | None, Mapping[str, str]]:
    """Return the terms of the first primary care visits, and the cells of the later ones."""
    copay_count = parse_amount(
        plan_cells["BeginPrimaryCareDeductibleCoinsuranceAfterNumberOfCopays"]
    )
    copay_rule = parse_rule(cells["CopayInnTier1"], coinsurance_text="")
    if copay_count and copay_rule:
        first_rule = copay_rule.model_copy(update={"deductible_applies": False})
        first_visits = FirstVisits(visit_count=int(copay_count), rule=first_rule)
        # A copay "after deductible" continues. A bare copay ends with the first visits.
        if copay_rule.deductible_applies:
            return first_visits, cells
        return first_visits, {**cells, "CopayInnTier1": "", "CopayInnTier2": ""}
    free_count = parse_amount(plan_cells["BeginPrimaryCareCostSharingAfterNumberOfVisits"])
    if free_count:
        return FirstVisits(visit_count=int(free_count), rule=NO_CHARGE), cells
    return None, cells


def _parse_visit_limit(cells: Mapping[str, str]) -> int | None:
    if cells["LimitUnit"].lower() not in YEARLY_VISIT_UNITS:
        return None
    quantity = parse_amount(cells["LimitQty"])
    return int(quantity) if quantity else None
