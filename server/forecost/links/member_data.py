"""Reads a linked member's data, and decides whether a failure expires the link."""

from collections.abc import Callable
from http import HTTPStatus

from forecost.clients.fhir import FhirClient
from forecost.clients.insurer_http import Deadline, GrantRejectedError, InsurerStatusError, Result
from forecost.extensions import db
from forecost.links.encryption import decrypt_grant
from forecost.links.errors import LinkExpiredError
from forecost.links.models import InsuranceLink
from forecost.links.queries import lock_link
from forecost.links.schemas import LinkStatus
from forecost.links.token_refresh import refresh_tokens
from forecost.notifications.events import Event, publish_event
from forecost.notifications.notices import LINK_EXPIRED
from forecost.users.notices import notify_user

# CARIN Blue Button allows 403 and 404, as well as 401, for an unauthorized request.
REFUSAL_STATUSES = (HTTPStatus.UNAUTHORIZED, HTTPStatus.FORBIDDEN, HTTPStatus.NOT_FOUND)


def read_member_data(
    link: InsuranceLink, read: Callable[[FhirClient], Result], deadline: Deadline
) -> Result:
    """Call `read` with a valid token, or raise `LinkExpiredError` or `InsurerUnavailableError`."""
    # Return the database connection to the pool while the insurer answers.
    db.session.commit()
    try:
        return _read_with_refresh(link, read, deadline)
    except GrantRejectedError:
        _expire_link(link)
        raise LinkExpiredError from None


def _read_with_refresh(
    link: InsuranceLink, read: Callable[[FhirClient], Result], deadline: Deadline
) -> Result:
    base_url, grant = link.insurer.fhir_base_url, decrypt_grant(link.encrypted_grant)
    if not grant.refresh_token:
        return _read_without_refresh(read, FhirClient(base_url, grant, deadline))
    if not grant.is_access_token_expired:
        try:
            return read(FhirClient(base_url, grant, deadline))
        except InsurerStatusError as error:
            if error.insurer_status not in REFUSAL_STATUSES:
                raise
    new_grant = refresh_tokens(link.id, grant, deadline)
    return _read_without_refresh(read, FhirClient(base_url, new_grant, deadline))


def _read_without_refresh(read: Callable[[FhirClient], Result], client: FhirClient) -> Result:
    try:
        return read(client)
    except InsurerStatusError as error:
        if error.insurer_status == HTTPStatus.UNAUTHORIZED:
            raise GrantRejectedError from error
        if error.insurer_status in REFUSAL_STATUSES and client.grant.is_access_token_expired:
            raise GrantRejectedError from error
        raise


def _expire_link(link: InsuranceLink) -> None:
    """Move `link` from linked to expired. Of concurrent calls, only the first notifies."""
    lock_link(link)
    was_linked = link.status is LinkStatus.LINKED
    link.status = LinkStatus.EXPIRED
    db.session.commit()
    if was_linked:
        publish_event(link.user_id, Event.LINK_CHANGED)
        notify_user(link.user_id, LINK_EXPIRED)
