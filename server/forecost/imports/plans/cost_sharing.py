"""The grammar of the amount, copay and coinsurance cells in CMS's plan files."""

import re
from decimal import Decimal
from typing import NamedTuple

from forecost.plans.terms import BenefitRule, CopayUnit

NUMBER = r"(?P<amount>(?:\d{1,3}(?:,\d{3})+|\d+)(?:\.\d{1,2})?)"
DEDUCTIBLE_QUALIFIER = r"(?P<deductible> (?:after|with|before) deductible)?"
AMOUNT_PATTERN = re.compile(rf"\$? ?{NUMBER}(?: per (?:person|group))?")
COPAY_PATTERN = re.compile(
    rf"(?:no charge|\$? ?{NUMBER}(?: copay)?(?: per (?P<unit>day|stay))?){DEDUCTIBLE_QUALIFIER}"
)
COINSURANCE_PATTERN = re.compile(
    rf"(?:no charge|{NUMBER} ?%(?: coinsurance)?){DEDUCTIBLE_QUALIFIER}"
)
UNUSED_PATTERN = re.compile(r"(?:per person |per group )?not applicable|n/a|null|")


class UnreadableTermError(ValueError):
    """A cell is outside the grammar, or two cells contradict each other."""


class CostCell(NamedTuple):
    amount: Decimal
    deductible_applies: bool


def parse_amount(text: str) -> Decimal | None:
    """Read a deductible or a maximum. Return None for an unused cell."""
    match = _match_cell(AMOUNT_PATTERN, text)
    return None if match is None else _get_amount(match)


def parse_copay_unit(copay_text: str) -> CopayUnit:
    match = _match_cell(COPAY_PATTERN, copay_text)
    return CopayUnit(match["unit"]) if match and match["unit"] else CopayUnit.VISIT


def parse_rule(copay_text: str, coinsurance_text: str) -> BenefitRule | None:
    """Combine a covered benefit's two cells. Return None when both are unused.

    "after", "with" and "before deductible" differ in the order of payment, not in the total.
    """
    copay = _parse_cost_cell(COPAY_PATTERN, copay_text)
    coinsurance = _parse_cost_cell(COINSURANCE_PATTERN, coinsurance_text)
    cells = [cell for cell in (copay, coinsurance) if cell]
    if not cells:
        return None
    if coinsurance and coinsurance.amount > 100:
        raise UnreadableTermError(coinsurance_text)
    deductible_applies = any(cell.deductible_applies for cell in cells)
    # "$60" with "50% after deductible" usually means one or the other, by a condition not filed.
    if any(cell.amount and cell.deductible_applies != deductible_applies for cell in cells):
        raise UnreadableTermError(f"{copay_text} with {coinsurance_text}")
    return BenefitRule(
        is_covered=True,
        copay=copay.amount if copay else 0,
        coinsurance_pct=coinsurance.amount if coinsurance else 0,
        deductible_applies=deductible_applies,
    )


def _parse_cost_cell(pattern: re.Pattern[str], text: str) -> CostCell | None:
    match = _match_cell(pattern, text)
    return None if match is None else CostCell(_get_amount(match), bool(match["deductible"]))


def _match_cell(pattern: re.Pattern[str], text: str) -> re.Match[str] | None:
    normalized_text = " ".join(text.lower().split())
    if UNUSED_PATTERN.fullmatch(normalized_text):
        return None
    match = pattern.fullmatch(normalized_text)
    if match is None:
        raise UnreadableTermError(text)
    return match


def _get_amount(match: re.Match[str]) -> Decimal:
    # "No Charge" has no amount.
    return Decimal((match["amount"] or "0").replace(",", ""))
