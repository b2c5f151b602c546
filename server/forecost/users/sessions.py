"""Issues, checks and revokes session tokens."""

from collections.abc import Callable
from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from typing import TypeVar
from uuid import UUID

from flask import current_app, g, request
from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import delete

from forecost.errors import ApiError
from forecost.extensions import db
from forecost.notifications.events import disconnect_sockets
from forecost.users.models import User, UserSession

SESSION_LIFETIME = timedelta(days=30)

View = TypeVar("View", bound=Callable[..., object])

_public_views: set[Callable[..., object]] = set()


class SessionExpiredError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.UNAUTHORIZED,
            "session_expired",
            "The session token is missing, invalid, expired or revoked.",
        )


def create_session_token(user: User) -> str:
    now = datetime.now(UTC)
    db.session.execute(
        delete(UserSession).where(UserSession.user_id == user.id, UserSession.expires_at < now)
    )
    session = UserSession(user_id=user.id, expires_at=now + SESSION_LIFETIME)
    db.session.add(session)
    db.session.commit()
    token: str = create_access_token(
        str(user.id), expires_delta=SESSION_LIFETIME, additional_claims={"jti": str(session.id)}
    )
    return token


def load_session(token: str) -> UserSession:
    """Return the session of `token`, or raise `SessionExpiredError`."""
    try:
        claims = decode_token(token)
    except (JWTExtendedException, PyJWTError) as error:
        raise SessionExpiredError from error
    session = db.session.get(UserSession, UUID(claims["jti"]))
    if session is None:
        raise SessionExpiredError
    return session


def revoke_session(session: UserSession) -> None:
    db.session.execute(delete(UserSession).where(UserSession.id == session.id))
    db.session.commit()
    disconnect_sockets(session.id)


def allow_anonymous(view: View) -> View:
    """Exempt `view` from `authenticate_request`. Apply it directly below the route decorator."""
    _public_views.add(view)
    return view


def authenticate_request() -> None:
    """Require a session on every route that is not marked with `allow_anonymous`."""
    if request.endpoint is None or request.method == "OPTIONS":
        return
    if current_app.view_functions[request.endpoint] in _public_views:
        return
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        raise SessionExpiredError
    g.user_session = load_session(authorization.token)


def get_current_session() -> UserSession:
    session: UserSession = g.user_session
    return session


def get_current_user() -> User:
    return get_current_session().user
