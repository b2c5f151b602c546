"""The FHIR server: SMART discovery, and searches for Coverage and ExplanationOfBenefit."""

from datetime import UTC, date, datetime
from http import HTTPStatus
from urllib.parse import urlencode

from flask import Blueprint, abort, request
from flask.typing import ResponseReturnValue

from dev.fakes.insurer.grants import Grant, TokenRejectedError, simulate_fault, verify_token
from dev.fakes.insurer.resources import Json, build_claims, build_coverages
from dev.sample_data.insurers import INSURERS
from dev.settings import DEV_HOST

PAGE_SIZE = 4

blueprint = Blueprint("fhir", __name__, url_prefix="/fhir")


@blueprint.errorhandler(TokenRejectedError)
def handle_rejected_token(_error: TokenRejectedError) -> ResponseReturnValue:
    issue = {"severity": "error", "code": "login"}
    return {"resourceType": "OperationOutcome", "issue": [issue]}, HTTPStatus.UNAUTHORIZED


@blueprint.get("/.well-known/smart-configuration")
def get_smart_configuration(insurer_id: str) -> Json:
    path = f"insurers/{insurer_id}"
    # The phone opens the authorization endpoint. Only the API server calls the others.
    public_host = f"{DEV_HOST}:{request.environ['SERVER_PORT']}"
    return {
        "authorization_endpoint": f"http://{public_host}/{path}/authorize",
        "token_endpoint": f"{request.host_url}{path}/token",
        "revocation_endpoint": f"{request.host_url}{path}/revoke",
        "grant_types_supported": ["authorization_code", "refresh_token"],
        "code_challenge_methods_supported": ["S256"],
        "capabilities": ["launch-standalone", "client-public", "context-standalone-patient"],
    }


@blueprint.get("/Coverage")
def search_coverages(insurer_id: str) -> Json:
    grant = _authorize_search(insurer_id)
    return _build_page(build_coverages(INSURERS[insurer_id], grant.member, datetime.now(UTC).year))


@blueprint.get("/ExplanationOfBenefit")
def search_claims(insurer_id: str) -> Json:
    """Ignore the service-date parameter, so that the client has to filter by date itself."""
    grant = _authorize_search(insurer_id)
    simulate_fault(grant.member.fault_after_linking)
    login_date = date.fromisoformat(grant.login_date)
    return _build_page(build_claims(grant.member, datetime.now(UTC).year, login_date))


def _authorize_search(insurer_id: str) -> Grant:
    token = request.headers.get("Authorization", "").removeprefix("Bearer ")
    grant = verify_token(token, "access", insurer_id)
    if request.args["patient"] != grant.member.patient_id:
        abort(HTTPStatus.FORBIDDEN)
    return grant


def _build_page(resources: list[Json]) -> Json:
    start_index = request.args.get("startIndex", default=0, type=int)
    end_index = start_index + PAGE_SIZE
    links = [{"relation": "self", "url": request.url}]
    if end_index < len(resources):
        query = urlencode({**request.args, "startIndex": end_index})
        links.append({"relation": "next", "url": f"{request.base_url}?{query}"})
    return {
        "resourceType": "Bundle",
        "type": "searchset",
        "total": len(resources),
        "link": links,
        "entry": [{"resource": resource} for resource in resources[start_index:end_index]],
    }
