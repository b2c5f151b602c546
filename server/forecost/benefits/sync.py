"""Reads a member's claims and caches their sums."""

from datetime import UTC, datetime
from functools import partial
from uuid import UUID

from forecost.benefits.claim_amounts import CountedClaim, sum_cost_shares
from forecost.benefits.claim_selection import select_claims
from forecost.benefits.corrections import apply_later_claims
from forecost.benefits.models import ClaimSummary, CoverageCorrections
from forecost.clients.fhir import FhirClient
from forecost.clients.fhir_resources import ExplanationOfBenefit
from forecost.clients.insurer_http import Deadline
from forecost.extensions import db
from forecost.links.coverage_selection import SelectedCoverage
from forecost.links.coverages import sync_coverage
from forecost.links.member_data import read_member_data
from forecost.links.models import InsuranceLink
from forecost.links.queries import lock_link
from forecost.notifications.events import Event, publish_event


def sync_benefits(link: InsuranceLink, deadline: Deadline) -> None:
    """Read the coverage, which can change or end during a plan year, and then its claims."""
    coverage = sync_coverage(link, deadline)
    coverage_id = link.coverage_id
    if coverage is None or coverage_id is None:
        return
    claims = read_member_data(link, partial(_fetch_claims, coverage), deadline)
    lock_link(link)
    db.session.merge(_summarize_claims(link.id, coverage_id, claims))
    if row := db.session.get(CoverageCorrections, coverage_id, populate_existing=True):
        row.corrections = apply_later_claims(row.corrections, claims)
    link.retry_at = None
    db.session.commit()
    publish_event(link.user_id, Event.BENEFITS_CHANGED)


def _fetch_claims(coverage: SelectedCoverage, client: FhirClient) -> list[CountedClaim]:
    parameters = {"service-date": f"ge{coverage.starts_on}"}
    claims = client.search_resources("ExplanationOfBenefit", parameters, ExplanationOfBenefit)
    return list(select_claims(claims, coverage))


def _summarize_claims(link_id: UUID, coverage_id: UUID, claims: list[CountedClaim]) -> ClaimSummary:
    cost_shares = sum_cost_shares(claims)
    return ClaimSummary(
        link_id=link_id,
        coverage_id=coverage_id,
        cost_shares_json=cost_shares.model_dump(mode="json") if cost_shares else None,
        latest_claim_date=max((claim.service_date for claim in claims), default=None),
        fetched_at=datetime.now(UTC),
    )
