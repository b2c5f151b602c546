"""Reads and adds up what claims charged to the member."""

from collections.abc import Iterable, Sequence
from datetime import date
from decimal import Decimal
from typing import NamedTuple

from pydantic import BaseModel, ConfigDict

from forecost.clients.fhir_resources import Adjudication, ExplanationOfBenefit

ZERO = Decimal(0)
# The second code of each set is Humana's.
DEDUCTIBLE_CODES = {"deductible", "deductibleamount"}
COPAY_CODES = {"copay", "copaymentamount"}
COINSURANCE_CODES = {"coinsurance", "coinsuranceamount"}


class CostShares(BaseModel):
    model_config = ConfigDict(frozen=True)

    medical_deductible: Decimal = ZERO
    drug_deductible: Decimal = ZERO
    # Both deductibles, copays and coinsurance.
    out_of_pocket: Decimal = ZERO


class CountedClaim(NamedTuple):
    service_date: date
    # None when the claim states no cost share.
    cost_shares: CostShares | None


def sum_cost_shares(claims: Sequence[CountedClaim]) -> CostShares | None:
    """Return None, for unknown, when claims exist and none of them states a cost share."""
    shares = [claim.cost_shares for claim in claims if claim.cost_shares]
    if claims and not shares:
        return None
    return CostShares(
        medical_deductible=sum((share.medical_deductible for share in shares), ZERO),
        drug_deductible=sum((share.drug_deductible for share in shares), ZERO),
        out_of_pocket=sum((share.out_of_pocket for share in shares), ZERO),
    )


def read_cost_shares(claim: ExplanationOfBenefit) -> CostShares | None:
    deductible = _read_amount(claim, DEDUCTIBLE_CODES)
    copay = _read_amount(claim, COPAY_CODES)
    coinsurance = _read_amount(claim, COINSURANCE_CODES)
    out_of_pocket = _sum_stated_amounts([deductible, copay, coinsurance])
    if out_of_pocket is None:
        return None
    if "pharmacy" in claim.type.codes:
        return CostShares(drug_deductible=deductible or ZERO, out_of_pocket=out_of_pocket)
    return CostShares(medical_deductible=deductible or ZERO, out_of_pocket=out_of_pocket)


def is_out_of_network(claim: ExplanationOfBenefit) -> bool:
    """Return whether the insurer paid all of `claim` as out of network."""
    if _has_out_of_network_status([*claim.total, *claim.adjudication]):
        return True
    item_flags = [_has_out_of_network_status(item.adjudication) for item in claim.item]
    return bool(item_flags) and all(item_flags)


def _has_out_of_network_status(adjudications: Iterable[Adjudication]) -> bool:
    # CARIN 2 states the payment status as a reason, and CARIN 1 as a category.
    codes: set[str] = set()
    for entry in adjudications:
        is_payment_status = "benefitpaymentstatus" in entry.category.codes
        codes |= entry.reason.codes if is_payment_status else entry.category.codes
    return "outofnetwork" in codes and "innetwork" not in codes


def _read_amount(claim: ExplanationOfBenefit, codes: set[str]) -> Decimal | None:
    """Return the category's amount at the first level that states it. Levels repeat each other."""
    in_network_entries: list[Adjudication] = []
    out_of_network_entries: list[Adjudication] = []
    for item in claim.item:
        if _has_out_of_network_status(item.adjudication):
            out_of_network_entries += item.adjudication
        else:
            in_network_entries += item.adjudication
    if _sum_category(out_of_network_entries, codes):
        # The levels above the items include the out-of-network amount.
        return _sum_category(in_network_entries, codes) or ZERO
    levels = (claim.total, claim.adjudication, in_network_entries)
    amounts = (_sum_category(level, codes) for level in levels)
    return next((amount for amount in amounts if amount is not None), None)


def _sum_category(entries: Iterable[Adjudication], codes: set[str]) -> Decimal | None:
    return _sum_stated_amounts(
        entry.amount.value for entry in entries if entry.category.codes & codes
    )


def _sum_stated_amounts(amounts: Iterable[Decimal | None]) -> Decimal | None:
    stated_amounts = [amount for amount in amounts if amount is not None]
    return sum(stated_amounts, ZERO) if stated_amounts else None
