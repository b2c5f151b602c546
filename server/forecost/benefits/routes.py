from flask import Blueprint

from forecost.api import api, declare_responses
from forecost.benefits.current import correct_benefits, get_member_plan
from forecost.benefits.schemas import BenefitsPatch, BenefitsQuery, BenefitsResponse

blueprint = Blueprint("benefits", __name__)


@blueprint.get("/benefits")
@api.validate(resp=declare_responses(BenefitsResponse))
def get_benefits(query: BenefitsQuery) -> BenefitsResponse:
    """Return the member's balances and benefit rules, with the source of each figure."""
    return get_member_plan(force_refresh=query.refresh).benefits


@blueprint.patch("/benefits")
@api.validate(resp=declare_responses(BenefitsResponse))
def update_benefits(json: BenefitsPatch) -> BenefitsResponse:
    """Store or remove the member's corrections."""
    return correct_benefits(json)
