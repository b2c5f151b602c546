"""Selects the claims that count toward a coverage's deductible and maximum."""

from collections.abc import Iterator, Sequence
from datetime import date

from forecost.benefits.claim_amounts import CountedClaim, is_out_of_network, read_cost_shares
from forecost.clients.fhir_resources import ExplanationOfBenefit
from forecost.links.coverage_selection import SelectedCoverage

UNPROCESSED_STATUSES = {"draft", "entered-in-error"}
NON_MEDICAL_TYPES = {"oral", "vision"}


def select_claims(
    claims: Sequence[ExplanationOfBenefit], coverage: SelectedCoverage
) -> Iterator[CountedClaim]:
    unique_claims = {claim.id or index: claim for index, claim in enumerate(claims)}.values()
    processed_claims = [
        claim
        for claim in unique_claims
        if claim.use == "claim" and claim.status not in UNPROCESSED_STATUSES
    ]
    # A claim that does not count, such as a cancellation, still supersedes its prior claim.
    for claim in _remove_superseded_claims(processed_claims):
        service_date = _get_service_date(claim)
        if service_date is None or not coverage.starts_on <= service_date < coverage.resets_on:
            continue
        if _is_in_network_medical_claim(claim) and _belongs_to_coverage(claim, coverage):
            yield CountedClaim(service_date, read_cost_shares(claim))


def _remove_superseded_claims(claims: list[ExplanationOfBenefit]) -> list[ExplanationOfBenefit]:
    # Adjustments can keep the original's identifier, so the latest one is its successor.
    successors_by_identifier = {
        related.reference.value: claim
        for claim in sorted(claims, key=lambda claim: claim.created or date.min)
        for related in claim.related
        if "prior" in related.relationship.codes and related.reference.value
    }

    def is_superseded(claim: ExplanationOfBenefit) -> bool:
        if any("replacedby" in related.relationship.codes for related in claim.related):
            return True
        successors = [successors_by_identifier.get(item.value) for item in claim.identifier]
        return any(successor and successor is not claim for successor in successors)

    return [claim for claim in claims if not is_superseded(claim)]


def _get_service_date(claim: ExplanationOfBenefit) -> date | None:
    item_dates = [item.serviced_date or item.serviced_period.start for item in claim.item]
    return claim.billable_period.start or min(filter(None, item_dates), default=claim.created)


def _is_in_network_medical_claim(claim: ExplanationOfBenefit) -> bool:
    return (
        claim.status != "cancelled"
        and claim.type.codes.isdisjoint(NON_MEDICAL_TYPES)
        and not is_out_of_network(claim)
    )


def _belongs_to_coverage(claim: ExplanationOfBenefit, coverage: SelectedCoverage) -> bool:
    """Return False only for a claim that names another patient or another plan's Coverage."""
    if claim.patient.get_id("Patient") not in (None, coverage.patient_id):
        return False
    focal_ids = {item.coverage.get_id("Coverage") for item in claim.insurance if item.focal}
    return focal_ids <= {None, *coverage.same_plan_coverage_ids}
