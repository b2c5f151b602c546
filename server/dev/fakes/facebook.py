"""Issues and inspects access tokens, as Facebook's Graph API does."""

import hmac
import time
from typing import Any

from flask import Blueprint, request
from flask.typing import ResponseReturnValue
from itsdangerous import BadData, URLSafeSerializer

from dev.settings import FACEBOOK_APP_ID, FACEBOOK_APP_SECRET

TOKEN_LIFETIME_SECONDS = 3600
INVALID_PARAMETER_CODE = 100
INVALID_TOKEN_CODE = 190

blueprint = Blueprint("facebook", __name__, url_prefix="/facebook")
serializer = URLSafeSerializer("fake-facebook")


def issue_access_token(subject: str, **field_overrides: Any) -> str:
    token_data = {
        "is_valid": True,
        "app_id": FACEBOOK_APP_ID,
        "user_id": subject,
        "type": "USER",
        "expires_at": int(time.time()) + TOKEN_LIFETIME_SECONDS,
    }
    return serializer.dumps(token_data | field_overrides)


@blueprint.post("/tokens")
def create_token() -> ResponseReturnValue:
    return {"token": issue_access_token(request.get_json()["subject"])}


@blueprint.get("/debug_token")
def inspect_token() -> ResponseReturnValue:
    if request.args["access_token"] != f"{FACEBOOK_APP_ID}|{FACEBOOK_APP_SECRET}":
        return _build_error(INVALID_TOKEN_CODE, "Invalid application access token.")
    return {"data": serializer.loads(request.args["input_token"])}


@blueprint.get("/me")
def get_profile() -> ResponseReturnValue:
    token = request.args["access_token"]
    expected_proof = hmac.new(FACEBOOK_APP_SECRET.encode(), token.encode(), "sha256").hexdigest()
    if request.args["appsecret_proof"] != expected_proof:
        return _build_error(INVALID_PARAMETER_CODE, "Invalid appsecret_proof.")
    # The profile has no email, like that of a user who declines the permission.
    return {"id": serializer.loads(token)["user_id"], "name": "Sample Member"}


@blueprint.errorhandler(BadData)
def handle_unknown_token(_error: BadData) -> ResponseReturnValue:
    return _build_error(INVALID_TOKEN_CODE, "Invalid OAuth access token.")


def _build_error(code: int, message: str) -> ResponseReturnValue:
    return {"error": {"type": "OAuthException", "code": code, "message": message}}, 400
