"""The insurers and plans from which a member chooses."""

from sqlalchemy import select

from forecost.errors import NotFoundError
from forecost.extensions import db
from forecost.plans.models import Insurer, Plan
from forecost.plans.schemas import InsurerResponse, PlanResponse
from forecost.text import tokenize_text


def search_insurers(text: str) -> list[InsurerResponse]:
    insurers = db.session.scalars(
        select(Insurer).filter_by(is_retired=False).order_by(Insurer.name)
    )
    return [
        InsurerResponse.model_validate(insurer)
        for insurer in insurers
        if _contains_all_words(insurer.name, text)
    ]


def search_plans(insurer_id: str, year: int, text: str) -> list[PlanResponse]:
    if db.session.get(Insurer, insurer_id) is None:
        raise NotFoundError("insurer")
    plans = db.session.scalars(
        select(Plan).filter_by(insurer_id=insurer_id, year=year).order_by(Plan.name, Plan.id)
    )
    return [
        _build_plan_response(plan)
        for plan in plans
        if _contains_all_words(f"{plan.name} {plan.id}", text)
    ]


def _contains_all_words(candidate: str, text: str) -> bool:
    # Spaces are ignored, so that "bluecross" and "blue cross" find the same names.
    joined_candidate = "".join(tokenize_text(candidate))
    return all(word in joined_candidate for word in tokenize_text(text))


def _build_plan_response(plan: Plan) -> PlanResponse:
    limits = plan.terms.limits
    return PlanResponse(
        id=plan.id,
        name=plan.name,
        year=plan.year,
        deductible=limits.deductible.individual,
        oop_max=limits.oop_max.individual,
    )
