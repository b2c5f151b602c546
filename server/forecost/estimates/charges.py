"""Divides a price into the amounts to which separate benefit rules apply."""

from decimal import Decimal
from typing import NamedTuple

from forecost.catalog.models import BenefitCategory
from forecost.estimates.formula import convert_cents
from forecost.providers.records import Price, PriceStructure


class Charge(NamedTuple):
    category: BenefitCategory
    amount: Decimal


def list_charges(price: Price) -> list[Charge]:
    """Only a procedure that is billed in two parts has two charges, the facility's first."""
    total = convert_cents(price.total_cents)
    match price.benefit_category, price.structure:
        case BenefitCategory.SURGERY_PHYSICIAN, PriceStructure.FACILITY_AND_PHYSICIAN:
            physician_fee = convert_cents(price.professional_cents)
            return [
                Charge(BenefitCategory.SURGERY_FACILITY, total - physician_fee),
                Charge(BenefitCategory.SURGERY_PHYSICIAN, physician_fee),
            ]
        case BenefitCategory.SURGERY_PHYSICIAN, PriceStructure.BUNDLE:
            return [Charge(BenefitCategory.SURGERY_FACILITY, total)]
        case _:
            return [Charge(price.benefit_category, total)]
