"""Verifies Google ID tokens."""

from functools import partial

import requests
from cachetools.func import ttl_cache
from joserfc import jwt
from joserfc.errors import JoseError
from joserfc.jwk import GuestProtocol, Key, KeySet

from forecost.clients.identity import (
    REQUEST_TIMEOUT_SECONDS,
    Identity,
    SignInRefusedError,
    SignInUnavailableError,
)
from forecost.settings import get_settings

ISSUERS = ["accounts.google.com", "https://accounts.google.com"]
CLOCK_SKEW_SECONDS = 60
KEY_CACHE_SECONDS = 3600
# Bounds how often tokens with an unknown key id cause a request to Google.
KEY_SET_CACHE_SECONDS = 60


def verify_google_token(token: str) -> Identity:
    """Check the signature, issuer, audience and expiry of `token`."""
    settings = get_settings()
    # joserfc accepts every audience when the list of values is empty.
    if not settings.google_client_ids:
        raise SignInRefusedError("Google sign-in is disabled: GOOGLE_CLIENT_IDS is not set.")
    required_claims = jwt.JWTClaimsRegistry(
        leeway=CLOCK_SKEW_SECONDS,
        iss={"essential": True, "values": ISSUERS},
        aud={"essential": True, "values": settings.google_client_ids},
        exp={"essential": True},
        sub={"essential": True},
    )
    try:
        select_key = partial(_select_key, settings.google_jwks_url)
        claims = jwt.decode(token, select_key, algorithms=["RS256"]).claims
        required_claims.validate(claims)
    except (JoseError, ValueError) as error:
        raise SignInRefusedError("The Google ID token is invalid.") from error
    email = claims.get("email") if claims.get("email_verified") is True else None
    return Identity(subject=claims["sub"], name=claims.get("name"), email=email)


def _select_key(jwks_url: str, token: GuestProtocol) -> Key:
    return _get_key(jwks_url, str(token.headers().get("kid")))


@ttl_cache(ttl=KEY_CACHE_SECONDS)
def _get_key(jwks_url: str, key_id: str) -> Key:
    return _fetch_key_set(jwks_url).get_by_kid(key_id)


@ttl_cache(ttl=KEY_SET_CACHE_SECONDS)
def _fetch_key_set(jwks_url: str) -> KeySet:
    try:
        response = requests.get(jwks_url, timeout=REQUEST_TIMEOUT_SECONDS)
        response.raise_for_status()
        return KeySet.import_key_set(response.json())
    except requests.RequestException as error:
        raise SignInUnavailableError("Google") from error
