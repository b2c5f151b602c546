"""Codes and tokens. They are signed and not stored, so that a link survives a restart."""

import time
from collections import defaultdict
from dataclasses import asdict, dataclass
from http import HTTPStatus
from typing import Literal

from flask import abort
from itsdangerous import BadData, URLSafeTimedSerializer

from dev.fakes.insurer.members import MEMBERS, Fault, Member

TokenKind = Literal["code", "access", "refresh"]

LIFETIME_SECONDS: dict[TokenKind, int | None] = {"code": 300, "access": 3600, "refresh": None}
# Longer than the app's timeout.
SLOW_REPLY_SECONDS = 12

_serializer = URLSafeTimedSerializer("fake-insurer")


class TokenRejectedError(Exception):
    """The code or token is invalid, expired, used or revoked."""


@dataclass
class GrantState:
    """What the insurer remembers about a grant until it restarts."""

    latest_generation: int = 0
    is_revoked: bool = False
    fault: Fault | None = None


_states: defaultdict[str, GrantState] = defaultdict(GrantState)


@dataclass(frozen=True)
class Grant:
    id: str
    insurer_id: str
    username: str
    login_date: str
    redirect_uri: str
    code_challenge: str
    # The number of token requests so far. It makes codes and refresh tokens single-use.
    generation: int = 0

    @property
    def member(self) -> Member:
        return MEMBERS[self.username]

    @property
    def state(self) -> GrantState:
        return _states[self.id]


def issue_token(grant: Grant, kind: TokenKind) -> str:
    return _serializer.dumps([kind, asdict(grant)])


def load_grant(token: str) -> Grant:
    """Return the grant of a code or token, even if that is expired, used or revoked."""
    return _decode_token(token, max_age=None)[1]


def verify_token(token: str, expected_kind: TokenKind, insurer_id: str) -> Grant:
    kind, grant = _decode_token(token, LIFETIME_SECONDS[expected_kind])
    if kind != expected_kind or grant.insurer_id != insurer_id or grant.state.is_revoked:
        raise TokenRejectedError
    simulate_fault(grant.state.fault)
    return grant


def simulate_fault(fault: Fault | None) -> None:
    if fault is Fault.REJECTED:
        raise TokenRejectedError
    if fault is Fault.OUTAGE:
        abort(HTTPStatus.SERVICE_UNAVAILABLE)
    if fault is Fault.SLOW:
        time.sleep(SLOW_REPLY_SECONDS)


def _decode_token(token: str, max_age: int | None) -> tuple[str, Grant]:
    try:
        kind, fields = _serializer.loads(token, max_age=max_age)
    except BadData as error:
        raise TokenRejectedError from error
    return kind, Grant(**fields)
