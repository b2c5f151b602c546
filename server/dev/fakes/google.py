"""Issues ID tokens and publishes their signing key, as Google does."""

import time
from functools import cache
from typing import Any

from flask import Blueprint, request
from joserfc import jwt
from joserfc.jwk import KeySet, KeySetSerialization, RSAKey

from dev.settings import GOOGLE_CLIENT_ID

TOKEN_LIFETIME_SECONDS = 3600

blueprint = Blueprint("google", __name__, url_prefix="/google")


@cache
def get_signing_key() -> RSAKey:
    return RSAKey.generate_key(2048, auto_kid=True)


def issue_id_token(subject: str, **claim_overrides: Any) -> str:
    claims = {
        "iss": "https://accounts.google.com",
        "aud": GOOGLE_CLIENT_ID,
        "sub": subject,
        "exp": int(time.time()) + TOKEN_LIFETIME_SECONDS,
        "name": "Sample Member",
        "email": "member@example.com",
        "email_verified": True,
    }
    key = get_signing_key()
    return jwt.encode({"alg": "RS256", "kid": key.kid}, claims | claim_overrides, key)


@blueprint.post("/tokens")
def create_token() -> dict[str, str]:
    return {"token": issue_id_token(request.get_json()["subject"])}


@blueprint.get("/keys")
def list_keys() -> KeySetSerialization:
    return KeySet([get_signing_key()]).as_dict(private=False)
