"""The benefits of the current request's user."""

from datetime import UTC, datetime

from forecost.benefits.balances import calculate_tier_balances, collect_figures, reset_amounts_met
from forecost.benefits.cache import CachedBenefits, load_cached_benefits
from forecost.benefits.corrections import apply_patch
from forecost.benefits.member_plan import MemberPlan
from forecost.benefits.models import CoverageCorrections
from forecost.benefits.responses import build_benefits_response
from forecost.benefits.schemas import BenefitsPatch, BenefitsResponse
from forecost.benefits.sync import sync_benefits
from forecost.benefits.tasks import finish_benefits_sync
from forecost.clients.insurer_http import InsurerUnavailableError
from forecost.extensions import db
from forecost.links.backoff import defer_read, get_request_deadline
from forecost.links.current import get_active_link, require_coverage, require_plan
from forecost.links.queries import lock_link
from forecost.notifications.events import Event, publish_event


def get_member_plan(*, force_refresh: bool = False) -> MemberPlan:
    """Return the member's plan, and first read the insurer's data if the cache is stale."""
    cached = load_cached_benefits()
    if force_refresh or (cached.is_stale and not cached.link.is_in_backoff):
        try:
            sync_benefits(cached.link, get_request_deadline())
        except InsurerUnavailableError as error:
            defer_read(cached.link, error, finish_benefits_sync)
        cached = load_cached_benefits()
    return _build_member_plan(cached)


def correct_benefits(patch: BenefitsPatch) -> BenefitsResponse:
    link = get_active_link()
    lock_link(link)
    coverage_id = require_coverage(link).id
    row = db.session.get(CoverageCorrections, coverage_id)
    if row is None:
        row = CoverageCorrections(coverage_id=coverage_id, corrections_json={})
        db.session.add(row)
    row.corrections = apply_patch(row.corrections, patch, datetime.now(UTC).date())
    db.session.commit()
    publish_event(link.user_id, Event.BENEFITS_CHANGED)
    return get_member_plan().benefits


def _build_member_plan(cached: CachedBenefits) -> MemberPlan:
    plan = require_plan(cached.link)
    cost_shares = cached.summary.cost_shares if cached.summary else None
    figures = collect_figures(plan.terms, cost_shares, cached.corrections)
    return MemberPlan(
        network_id=plan.network_id,
        prices_as_of=plan.network.prices_as_of,
        benefits=build_benefits_response(cached, plan, figures),
        balances=calculate_tier_balances(figures),
        balances_after_reset=calculate_tier_balances(reset_amounts_met(figures)),
    )
