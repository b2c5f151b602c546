"""The token and revocation endpoints."""

from dataclasses import replace
from http import HTTPStatus
from threading import Lock

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from flask import Blueprint, request
from flask.typing import ResponseReturnValue

from dev.fakes.insurer.grants import (
    LIFETIME_SECONDS,
    Grant,
    TokenRejectedError,
    issue_token,
    load_grant,
    simulate_fault,
    verify_token,
)
from dev.fakes.insurer.login import CLIENT_ID

blueprint = Blueprint("tokens", __name__)
_generation_lock = Lock()


@blueprint.before_request
def authenticate_client() -> ResponseReturnValue | None:
    if request.form.get("client_id") != CLIENT_ID:
        return {"error": "invalid_client"}, HTTPStatus.UNAUTHORIZED
    return None


@blueprint.errorhandler(TokenRejectedError)
def handle_rejected_token(_error: TokenRejectedError) -> ResponseReturnValue:
    return {"error": "invalid_grant"}, HTTPStatus.BAD_REQUEST


@blueprint.post("/token")
def create_tokens(insurer_id: str) -> ResponseReturnValue:
    if request.form["grant_type"] == "authorization_code":
        grant = _verify_code(insurer_id)
    else:
        grant = verify_token(request.form["refresh_token"], "refresh", insurer_id)
        simulate_fault(grant.member.fault_after_linking)
    grant = _increment_generation(grant)
    return {
        "access_token": issue_token(grant, "access"),
        "refresh_token": issue_token(grant, "refresh"),
        "token_type": "Bearer",
        "expires_in": LIFETIME_SECONDS["access"],
        "scope": "launch/patient offline_access patient/*.read",
        "patient": grant.member.patient_id,
    }


@blueprint.post("/revoke")
def revoke_token(insurer_id: str) -> ResponseReturnValue:
    state = load_grant(request.form["token"]).state
    simulate_fault(state.fault)
    state.is_revoked = True
    return {}


def _verify_code(insurer_id: str) -> Grant:
    grant = verify_token(request.form["code"], "code", insurer_id)
    code_challenge = create_s256_code_challenge(request.form["code_verifier"])
    if code_challenge != grant.code_challenge or request.form["redirect_uri"] != grant.redirect_uri:
        raise TokenRejectedError
    return grant


def _increment_generation(grant: Grant) -> Grant:
    """Use up a code or refresh token. A second use revokes the grant, as at strict insurers."""
    with _generation_lock:
        if grant.generation < grant.state.latest_generation:
            grant.state.is_revoked = True
            raise TokenRejectedError
        grant.state.latest_generation = grant.generation + 1
    return replace(grant, generation=grant.generation + 1)
