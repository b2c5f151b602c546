from datetime import UTC, datetime

from flask import Blueprint

from forecost.api import api, declare_responses
from forecost.plans.listing import search_insurers, search_plans
from forecost.plans.schemas import InsurerPage, InsurerQuery, PlanPage, PlanQuery

blueprint = Blueprint("plans", __name__)


@blueprint.get("/insurers")
@api.validate(resp=declare_responses(InsurerPage))
def list_insurers(query: InsurerQuery) -> InsurerPage:
    """List the insurers that a member can link."""
    return InsurerPage(items=search_insurers(query.q))


@blueprint.get("/insurers/<insurer_id>/plans")
@api.validate(resp=declare_responses(PlanPage))
def list_plans(insurer_id: str, query: PlanQuery) -> PlanPage:
    """List an insurer's plans of one year."""
    year = query.year or datetime.now(UTC).year
    return PlanPage(items=search_plans(insurer_id, year, query.q))
