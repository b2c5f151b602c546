"""The link of the current request's user."""

from contextlib import suppress

from flask import request

from forecost.clients.insurer_http import InsurerUnavailableError
from forecost.errors import NotFoundError
from forecost.links.backoff import defer_read, get_request_deadline
from forecost.links.coverages import sync_coverage
from forecost.links.errors import LinkChangedError, LinkExpiredError, LinkRequiredError
from forecost.links.models import InsuranceLink, MemberCoverage
from forecost.links.queries import find_link
from forecost.links.schemas import LinkStatus
from forecost.links.tasks import finish_coverage_sync
from forecost.plans.models import Plan
from forecost.users.sessions import get_current_user

LINK_TOKEN_HEADER = "X-Link-Token"


def get_current_link() -> InsuranceLink:
    """Return the link even if it has expired or has no plan."""
    link = find_link(get_current_user().id)
    if link is None:
        raise NotFoundError("link")
    if link.status is LinkStatus.LINKED:
        with suppress(LinkExpiredError):
            _renew_ended_coverage(link)
    return link


def get_active_link() -> InsuranceLink:
    """Return a link that has a current plan, or raise the error of a plan route."""
    link = validate_link(find_link(get_current_user().id))
    _renew_ended_coverage(link)
    require_plan(link)
    return link


def get_member_network_id() -> int:
    return require_plan(get_active_link()).network_id


def validate_link(link: InsuranceLink | None) -> InsuranceLink:
    """Check that `link` exists, matches the request's link token, and has not expired."""
    if link is None:
        raise LinkRequiredError
    link_token = request.headers.get(LINK_TOKEN_HEADER)
    if link_token and link_token != link.link_token:
        raise LinkChangedError
    if link.status is LinkStatus.EXPIRED:
        raise LinkExpiredError
    return link


def require_coverage(link: InsuranceLink) -> MemberCoverage:
    if link.coverage is None:
        raise LinkRequiredError
    if link.coverage.has_ended:
        raise InsurerUnavailableError("the coverage of the new plan year has not been read")
    return link.coverage


def require_plan(link: InsuranceLink) -> Plan:
    plan = require_coverage(link).plan
    if plan is None:
        raise LinkRequiredError
    return plan


def _renew_ended_coverage(link: InsuranceLink) -> None:
    if link.has_current_coverage or link.is_in_backoff:
        return
    try:
        sync_coverage(link, get_request_deadline())
    except InsurerUnavailableError as error:
        defer_read(link, error, finish_coverage_sync)
