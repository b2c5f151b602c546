"""Stores the plan that a member picks for a coverage and plan year."""

from forecost.errors import NotFoundError
from forecost.extensions import db
from forecost.links.current import require_coverage
from forecost.links.errors import LinkExpiredError, NoActiveCoverageError
from forecost.links.models import InsuranceLink
from forecost.links.queries import lock_link
from forecost.links.schemas import LinkStatus
from forecost.notifications.events import Event, publish_event
from forecost.plans.models import Plan


def choose_plan(link: InsuranceLink, plan_id: str) -> InsuranceLink:
    lock_link(link)
    if link.status is LinkStatus.EXPIRED:
        raise LinkExpiredError
    if link.coverage is None:
        raise NoActiveCoverageError
    coverage = require_coverage(link)
    plan_key = {"insurer_id": link.insurer_id, "year": coverage.plan_year, "id": plan_id}
    if db.session.get(Plan, plan_key) is None:
        raise NotFoundError("plan")
    coverage.plan_id = plan_id
    coverage.is_plan_chosen_by_member = True
    db.session.commit()
    db.session.refresh(coverage)
    publish_event(link.user_id, Event.LINK_CHANGED)
    return link
