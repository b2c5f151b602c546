from http import HTTPStatus

from flask import Blueprint, Response

from forecost.api import api, declare_responses
from forecost.clients.facebook import verify_facebook_token
from forecost.clients.google import verify_google_token
from forecost.users.models import AuthProvider
from forecost.users.schemas import SignInRequest, SignInResponse
from forecost.users.sessions import allow_anonymous, get_current_session, revoke_session
from forecost.users.sign_in import sign_in_user

blueprint = Blueprint("users", __name__)


@blueprint.post("/auth/google")
@allow_anonymous
@api.validate(resp=declare_responses(SignInResponse), security={})
def sign_in_with_google(json: SignInRequest) -> SignInResponse:
    """Sign in with a Google ID token."""
    return sign_in_user(AuthProvider.GOOGLE, verify_google_token(json.token))


@blueprint.post("/auth/facebook")
@allow_anonymous
@api.validate(resp=declare_responses(SignInResponse), security={})
def sign_in_with_facebook(json: SignInRequest) -> SignInResponse:
    """Sign in with a Facebook access token."""
    return sign_in_user(AuthProvider.FACEBOOK, verify_facebook_token(json.token))


@blueprint.delete("/auth/session")
@api.validate(resp=declare_responses(None, HTTPStatus.NO_CONTENT))
def delete_session() -> Response:
    """Sign out. The session token stops working."""
    revoke_session(get_current_session())
    return Response(status=HTTPStatus.NO_CONTENT)
