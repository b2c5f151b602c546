from forecost.benefits.accumulators import Progress, calculate_progress, is_shared_by_family
from forecost.benefits.balances import MemberFigures
from forecost.benefits.cache import CachedBenefits
from forecost.benefits.corrections import Corrections
from forecost.benefits.schemas import (
    Accumulator,
    Accumulators,
    BenefitsResponse,
    CategoryBenefit,
    FigureSource,
)
from forecost.catalog.models import BenefitCategory
from forecost.links.current import require_coverage
from forecost.plans.models import Plan
from forecost.plans.terms import BenefitRule, BenefitTerms, PlanTerms


def build_benefits_response(
    cached: CachedBenefits, plan: Plan, figures: MemberFigures
) -> BenefitsResponse:
    link, summary, terms = cached.link, cached.summary, plan.terms
    deductible = calculate_progress(figures.deductible, figures.coverage_type)
    oop_max = calculate_progress(figures.oop_max, figures.coverage_type)
    return BenefitsResponse(
        link_id=link.id,
        plan_id=plan.id,
        plan_name=plan.name,
        plan_year=plan.year,
        resets_on=require_coverage(link).resets_on,
        coverage_type=figures.coverage_type,
        deductible_total=deductible.effective.total.amount,
        deductible_met=deductible.effective.met.amount,
        deductible_remaining=deductible.effective.remaining,
        oop_max_total=oop_max.effective.total.amount,
        oop_max_met=oop_max.effective.met.amount,
        oop_max_remaining=oop_max.effective.remaining,
        member=_build_accumulators(deductible.member, oop_max.member),
        family=_build_accumulators(deductible.family, oop_max.family),
        is_family_deductible_aggregate=is_shared_by_family(terms.limits.deductible),
        rules=[_build_benefit(category, terms, cached.corrections) for category in BenefitCategory],
        is_referral_required=terms.is_referral_required,
        latest_claim_date=summary.latest_claim_date if summary else None,
        fetched_at=summary.fetched_at if summary else link.linked_at,
        is_stale=cached.is_stale,
    )


def _build_accumulators(deductible: Progress, oop_max: Progress) -> Accumulators:
    return Accumulators(
        deductible=_build_accumulator(deductible), oop_max=_build_accumulator(oop_max)
    )


def _build_accumulator(progress: Progress) -> Accumulator:
    return Accumulator(
        total=progress.total.amount,
        total_source=progress.total.source,
        met=progress.met.amount,
        met_source=progress.met.source,
        met_entered_on=progress.met.entered_on,
        remaining=progress.remaining,
    )


def _build_benefit(
    category: BenefitCategory, plan_terms: PlanTerms, corrections: Corrections
) -> CategoryBenefit:
    terms = plan_terms.benefits.get(category) or BenefitTerms()
    if corrected_rule := corrections.rules.get(category):
        oop_max_applies = terms.rule.oop_max_applies if terms.rule else True
        # The member states what they pay, which also replaces second-tier and first-visit rules.
        return CategoryBenefit(
            category=category,
            source=FigureSource.MEMBER,
            rule=BenefitRule(**dict(corrected_rule), oop_max_applies=oop_max_applies),
            copay_unit=terms.copay_unit,
            visit_limit=terms.visit_limit,
        )
    source = FigureSource.PLAN if terms.rule else None
    return CategoryBenefit(category=category, source=source, **vars(terms))
