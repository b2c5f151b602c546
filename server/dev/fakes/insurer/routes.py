"""A fake of each sample insurer, which speaks SMART App Launch and CARIN Blue Button."""

from http import HTTPStatus

from flask import Blueprint, abort, request
from flask.typing import ResponseReturnValue

from dev.fakes.insurer import fhir, login, tokens
from dev.fakes.insurer.grants import TokenRejectedError, load_grant
from dev.fakes.insurer.members import Fault
from dev.sample_data.insurers import INSURERS

blueprint = Blueprint("insurer", __name__, url_prefix="/insurers/<insurer_id>")
for module in (fhir, login, tokens):
    blueprint.register_blueprint(module.blueprint)


@blueprint.before_request
def refuse_unknown_insurer() -> None:
    if request.view_args and request.view_args["insurer_id"] not in INSURERS:
        abort(HTTPStatus.NOT_FOUND)


@blueprint.post("/faults")
def set_fault(insurer_id: str) -> ResponseReturnValue:
    """Set or clear the fault of the grant that an authorization code started."""
    body = request.get_json()
    try:
        load_grant(body["code"]).state.fault = Fault(body["fault"]) if body["fault"] else None
    except (KeyError, TokenRejectedError, ValueError):
        abort(
            HTTPStatus.BAD_REQUEST, f"Send a login's code, and a fault: {', '.join(Fault)}, null."
        )
    return "", HTTPStatus.NO_CONTENT
