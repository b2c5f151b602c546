"""Verifies Facebook access tokens through the Graph API."""

import hmac
import time
from typing import Any

import requests

from forecost.clients.identity import (
    REQUEST_TIMEOUT_SECONDS,
    Identity,
    SignInRefusedError,
    SignInUnavailableError,
)
from forecost.settings import get_settings

INVALID_TOKEN_MESSAGE = "The Facebook access token is invalid."
REFUSAL_STATUSES = (400, 401)


def verify_facebook_token(token: str) -> Identity:
    """Check that `token` is a current user token of this app."""
    settings = get_settings()
    if settings.facebook_app_id is None or settings.facebook_app_secret is None:
        raise SignInRefusedError(
            "Facebook sign-in is disabled: FACEBOOK_APP_ID or FACEBOOK_APP_SECRET is not set."
        )
    app_id, app_secret = settings.facebook_app_id, settings.facebook_app_secret.get_secret_value()

    inspection = _read_graph(
        "debug_token", input_token=token, access_token=f"{app_id}|{app_secret}"
    )
    if not _is_current_user_token(inspection.get("data", {}), app_id):
        raise SignInRefusedError(INVALID_TOKEN_MESSAGE)

    proof = hmac.new(app_secret.encode(), token.encode(), "sha256").hexdigest()
    profile = _read_graph("me", fields="id,name,email", access_token=token, appsecret_proof=proof)
    return Identity(subject=profile["id"], name=profile.get("name"), email=profile.get("email"))


def _is_current_user_token(token_data: dict[str, Any], app_id: str) -> bool:
    # An expires_at of 0 marks a token without an expiry.
    is_expired = 0 < token_data.get("expires_at", 0) < time.time()
    return (
        token_data.get("is_valid") is True
        and token_data.get("app_id") == app_id
        and token_data.get("type") == "USER"
        and not is_expired
    )


def _read_graph(path: str, **parameters: str) -> dict[str, Any]:
    url = f"{get_settings().facebook_graph_url}/{path}"
    try:
        response = requests.get(url, params=parameters, timeout=REQUEST_TIMEOUT_SECONDS)
        if response.status_code in REFUSAL_STATUSES:
            raise SignInRefusedError(INVALID_TOKEN_MESSAGE)
        response.raise_for_status()
        body: dict[str, Any] = response.json()
    except requests.RequestException:
        # The exception's text holds the URL, and with it the token and the app secret.
        raise SignInUnavailableError("Facebook") from None
    return body
