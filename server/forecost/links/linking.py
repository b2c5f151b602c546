"""Starts a login at an insurer, and turns its result into the user's link."""

import logging
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from datetime import UTC, datetime
from uuid import UUID

from forecost.clients.fhir import FhirClient
from forecost.clients.fhir_resources import Coverage
from forecost.clients.insurer_http import (
    Deadline,
    GrantRejectedError,
    InsurerStatusError,
    InsurerUnavailableError,
)
from forecost.clients.smart import Grant
from forecost.errors import ApiError, NotFoundError
from forecost.extensions import db
from forecost.links.attempts import consume_attempt, get_or_create_attempt
from forecost.links.coverage_selection import SelectedCoverage, select_coverage
from forecost.links.coverages import assign_coverage, fetch_coverages
from forecost.links.encryption import encrypt_grant, hash_patient
from forecost.links.errors import LinkDeniedError, LinkFailedError, NoActiveCoverageError
from forecost.links.member_data import REFUSAL_STATUSES
from forecost.links.models import InsuranceLink, LinkAttempt
from forecost.links.queries import find_link, lock_user
from forecost.links.revocation import revoke_grant
from forecost.links.schemas import CompleteLinkRequest, LinkStatus, StartLinkResponse
from forecost.links.smart_clients import create_smart_client
from forecost.notifications.events import Event, publish_event
from forecost.notifications.notices import PLAN_LINKED
from forecost.plans.models import Insurer
from forecost.users.notices import notify_user

# With a revocation, this stays within the app's timeout of 10 seconds.
LINKING_TIMEOUT_SECONDS = 6.5

logger = logging.getLogger(__name__)


def start_link(user_id: UUID, insurer_id: str) -> StartLinkResponse:
    insurer = db.session.get(Insurer, insurer_id)
    if insurer is None or insurer.is_retired:
        raise NotFoundError("insurer")
    attempt = get_or_create_attempt(user_id, insurer_id)
    with _report_insurer_failure(insurer):
        client = create_smart_client(insurer, Deadline(LINKING_TIMEOUT_SECONDS))
        url = client.build_authorization_url(insurer.scopes, attempt.state, attempt.code_verifier)
    return StartLinkResponse(id=attempt.id, url=url, redirect_url=client.redirect_url)


def complete_link(user_id: UUID, attempt_id: UUID, callback: CompleteLinkRequest) -> InsuranceLink:
    """Replace the user's link. Every failure leaves the previous link as it was."""
    attempt = consume_attempt(user_id, attempt_id, callback.state)
    if callback.error == "access_denied":
        raise LinkDeniedError
    if callback.error or callback.code is None:
        raise LinkFailedError("The login ended without an authorization code.")
    insurer, deadline = attempt.insurer, Deadline(LINKING_TIMEOUT_SECONDS)
    with _report_insurer_failure(insurer):
        client = create_smart_client(insurer, deadline)
        grant = client.exchange_code(callback.code, attempt.code_verifier)
        try:
            return _link_active_coverage(attempt, grant, deadline)
        except ApiError:
            revoke_grant(user_id, insurer.id, encrypt_grant(grant))
            raise


@contextmanager
def _report_insurer_failure(insurer: Insurer) -> Iterator[None]:
    try:
        yield
    except GrantRejectedError:
        raise LinkFailedError("The insurer rejected the authorization code.") from None
    except InsurerUnavailableError as error:
        logger.warning("Linking to insurer %s failed: %s.", insurer.id, error.cause)
        raise


def _link_active_coverage(attempt: LinkAttempt, grant: Grant, deadline: Deadline) -> InsuranceLink:
    try:
        coverages = fetch_coverages(FhirClient(attempt.insurer.fhir_base_url, grant, deadline))
    except InsurerStatusError as error:
        if error.insurer_status in REFUSAL_STATUSES:
            raise LinkFailedError("The insurer refused access to Coverage.") from error
        raise
    grant.patient = grant.patient or _get_only_beneficiary(coverages)
    selected = select_coverage(coverages, grant.patient, datetime.now(UTC).date())
    if selected is None:
        raise NoActiveCoverageError
    return _activate_link(attempt, grant, selected)


def _get_only_beneficiary(coverages: Sequence[Coverage]) -> str:
    """Identify the patient of a token reply that has no `patient`."""
    if not coverages:
        raise NoActiveCoverageError
    patient_id, *other_ids = {coverage.beneficiary.get_id("Patient") for coverage in coverages}
    if patient_id is None or other_ids:
        raise LinkFailedError("The insurer did not identify the member who logged in.")
    return patient_id


def _activate_link(attempt: LinkAttempt, grant: Grant, selected: SelectedCoverage) -> InsuranceLink:
    """Move `attempt` to linked, and store its link in place of the previous one."""
    lock_user(attempt.user_id)
    previous_link = find_link(attempt.user_id)
    if previous_link:
        db.session.delete(previous_link)
        db.session.flush()
    link = _build_link(attempt, grant)
    db.session.add(link)
    assign_coverage(link, selected)
    attempt.status = LinkStatus.LINKED
    db.session.commit()
    publish_event(link.user_id, Event.LINK_CHANGED)
    notify_user(link.user_id, PLAN_LINKED)
    if previous_link:
        revoke_grant(link.user_id, previous_link.insurer_id, previous_link.encrypted_grant)
    return link


def _build_link(attempt: LinkAttempt, grant: Grant) -> InsuranceLink:
    return InsuranceLink(
        id=attempt.id,
        user_id=attempt.user_id,
        insurer_id=attempt.insurer_id,
        status=LinkStatus.LINKED,
        encrypted_grant=encrypt_grant(grant),
        patient_hash=hash_patient(attempt.user_id, attempt.insurer_id, grant),
        linked_at=datetime.now(UTC),
        expires_at=grant.ends_at,
    )
