from typing import Literal

from flask import Blueprint
from sqlalchemy import select

from forecost.api import ApiModel, api, declare_responses
from forecost.extensions import db
from forecost.users.sessions import allow_anonymous

blueprint = Blueprint("health", __name__)


class HealthResponse(ApiModel):
    status: Literal["ok"]


@blueprint.get("/health")
@allow_anonymous
@api.validate(resp=declare_responses(HealthResponse), security={})
def get_health() -> HealthResponse:
    """Report whether the server can reach its database."""
    db.session.execute(select(1))
    return HealthResponse(status="ok")
