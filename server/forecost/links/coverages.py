"""Reads a member's coverages from the insurer, and stores the selected one."""

from datetime import UTC, datetime
from http import HTTPStatus

from sqlalchemy import select

from forecost.clients.fhir import FhirClient
from forecost.clients.fhir_resources import Coverage
from forecost.clients.insurer_http import Deadline, InsurerStatusError
from forecost.extensions import db
from forecost.links.backoff import start_backoff
from forecost.links.coverage_selection import SelectedCoverage, select_coverage
from forecost.links.encryption import hash_identifiers
from forecost.links.member_data import read_member_data
from forecost.links.models import InsuranceLink, MemberCoverage
from forecost.links.plan_matching import match_plan
from forecost.links.queries import lock_link
from forecost.links.responses import build_link_response
from forecost.notifications.events import Event, publish_event
from forecost.plans.models import Plan


def fetch_coverages(client: FhirClient) -> list[Coverage]:
    try:
        return client.search_resources("Coverage", {}, Coverage)
    except InsurerStatusError as error:
        if error.insurer_status != HTTPStatus.BAD_REQUEST:
            raise
    # CARIN Blue Button requires this search, but not a search of Coverage by patient.
    parameters = {"_include": "ExplanationOfBenefit:coverage"}
    return client.search_resources("ExplanationOfBenefit", parameters, Coverage)


def sync_coverage(link: InsuranceLink, deadline: Deadline) -> SelectedCoverage | None:
    """Update `link` to the coverage that is active today, and return that coverage."""
    selected = read_member_data(link, _fetch_active_coverage, deadline)
    lock_link(link)
    previous_response = build_link_response(link)
    if selected:
        assign_coverage(link, selected)
    else:
        link.coverage = None
        start_backoff(link)
    db.session.commit()
    if build_link_response(link) != previous_response:
        publish_event(link.user_id, Event.LINK_CHANGED)
    return selected


def assign_coverage(link: InsuranceLink, selected: SelectedCoverage) -> None:
    """Store `selected` as the coverage of `link`. The caller holds the user's lock, and commits."""
    coverage = _get_or_create_coverage(link, selected)
    coverage.resets_on = selected.resets_on
    if not coverage.is_plan_chosen_by_member:
        coverage.plan_id = match_plan(selected.plan, _get_plan_names_by_id(coverage))
    if link.coverage is not coverage:
        link.coverage = coverage
        link.retry_at = None
    link.member_id_last4 = selected.member_id_last4
    db.session.flush()
    db.session.refresh(coverage)


def _fetch_active_coverage(client: FhirClient) -> SelectedCoverage | None:
    patient_id = client.grant.patient
    assert patient_id, "A stored grant has a patient id."
    return select_coverage(fetch_coverages(client), patient_id, datetime.now(UTC).date())


def _get_or_create_coverage(link: InsuranceLink, selected: SelectedCoverage) -> MemberCoverage:
    key = {
        "user_id": link.user_id,
        "coverage_hash": hash_identifiers(
            link.patient_hash, selected.coverage_id, selected.plan.value
        ),
        "starts_on": selected.starts_on,
    }
    coverage = db.session.scalar(select(MemberCoverage).filter_by(**key))
    if coverage is None:
        plan_year = selected.starts_on.year
        coverage = MemberCoverage(**key, insurer_id=link.insurer_id, plan_year=plan_year)
        db.session.add(coverage)
    return coverage


def _get_plan_names_by_id(coverage: MemberCoverage) -> dict[str, str]:
    statement = select(Plan.id, Plan.name).filter_by(
        insurer_id=coverage.insurer_id, year=coverage.plan_year
    )
    return {plan.id: plan.name for plan in db.session.execute(statement)}
