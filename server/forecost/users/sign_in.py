"""Exchanges a verified identity for a session."""

from sqlalchemy.dialects.postgresql import insert

from forecost.clients.identity import Identity
from forecost.extensions import db
from forecost.users.models import AuthProvider, User
from forecost.users.schemas import SignInResponse, UserResponse
from forecost.users.sessions import create_session_token

DEFAULT_DISPLAY_NAME = "Member"


def sign_in_user(auth_provider: AuthProvider, identity: Identity) -> SignInResponse:
    user = _upsert_user(auth_provider, identity)
    return SignInResponse(
        session_token=create_session_token(user), user=UserResponse.model_validate(user)
    )


def _upsert_user(auth_provider: AuthProvider, identity: Identity) -> User:
    """Use one statement, so that concurrent first sign-ins create one account."""
    profile = {"display_name": identity.name or DEFAULT_DISPLAY_NAME, "email": identity.email}
    statement = (
        insert(User)
        .values(auth_provider=auth_provider, subject=identity.subject, **profile)
        .on_conflict_do_update(index_elements=[User.auth_provider, User.subject], set_=profile)
        .returning(User)
    )
    return db.session.scalars(statement).one()
