"""Itemizes a price into its bills, and an estimate into its lines."""

from collections.abc import Iterable

from forecost.estimates.formula import convert_cents
from forecost.estimates.schemas import EstimateLine, LineKind, PartKind, PricePart
from forecost.estimates.visits import ChargeEstimate
from forecost.providers.records import BillingSide, Price, PriceStructure

PART_KINDS = {
    PriceStructure.SINGLE: [PartKind.COMPLETE],
    PriceStructure.BUNDLE: [PartKind.BUNDLE],
    PriceStructure.SCAN_AND_INTERPRETATION: [PartKind.SCAN, PartKind.INTERPRETATION],
    PriceStructure.FACILITY_AND_PHYSICIAN: [PartKind.FACILITY, PartKind.PHYSICIAN],
}


def list_price_parts(price: Price) -> list[PricePart]:
    sides = [
        (BillingSide.FACILITY, price.total_cents - price.professional_cents),
        (BillingSide.PROFESSIONAL, price.professional_cents),
    ]
    # A price with one bill has one part kind, and its whole amount is on the first side.
    return [
        PricePart(kind=kind, amount=convert_cents(cents), is_typical=side == price.typical_side)
        for kind, (side, cents) in zip(PART_KINDS[price.structure], sides, strict=False)
    ]


def list_estimate_lines(estimates: Iterable[ChargeEstimate]) -> list[EstimateLine]:
    return [line for estimate in estimates for line in _list_charge_lines(estimate)]


def _list_charge_lines(estimate: ChargeEstimate) -> list[EstimateLine]:
    charge, rule, balances, share = estimate
    uncovered_amount = 0 if rule.is_covered else charge.amount
    amounts = [
        (LineKind.DEDUCTIBLE, share.deductible_portion, balances.deductible_remaining),
        (LineKind.COPAY, share.copay_portion, rule.copay),
        (LineKind.COINSURANCE, share.coinsurance_portion, share.coinsurance_base),
        (LineKind.OOP_MAX, -share.oop_max_reduction, balances.oop_max_remaining),
        (LineKind.NOT_COVERED, uncovered_amount, charge.amount),
    ]
    return [
        EstimateLine(
            kind=kind,
            benefit_category=charge.category,
            amount=amount,
            base_amount=base_amount,
            coinsurance_pct=rule.coinsurance_pct if kind is LineKind.COINSURANCE else None,
        )
        for kind, amount, base_amount in amounts
        if amount
    ]
