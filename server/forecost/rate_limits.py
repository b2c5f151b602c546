"""Limits requests for each user, and before sign-in for each client address."""

import time
from functools import partial

from flask import Flask, Response, g, request
from flask_limiter import Limiter

from forecost.accounts.routes import blueprint as accounts
from forecost.benefits.routes import blueprint as benefits
from forecost.estimates.routes import blueprint as estimates
from forecost.geocoding.routes import blueprint as geocoding
from forecost.links.routes import blueprint as links
from forecost.plans.routes import blueprint as plans
from forecost.search.routes import blueprint as search
from forecost.settings import Settings
from forecost.task_queue import REDIS_TIMEOUT_OPTIONS
from forecost.users.routes import blueprint as users


def register_rate_limits(app: Flask, settings: Settings) -> None:
    """Call this after registering `authenticate_request`, which identifies the user."""
    limiter = Limiter(
        _get_client_key,
        app=app,
        storage_uri=settings.redis_url,
        storage_options={
            "key_prefix": f"{settings.redis_prefix}:limits",
            **REDIS_TIMEOUT_OPTIONS,  # type: ignore[dict-item]
        },
        # Without Redis, each process counts in its own memory.
        in_memory_fallback_enabled=True,
        # Of the requests in progress when Redis fails, only the first one falls back.
        swallow_errors=True,
    )
    for scope, limit, blueprints, methods in (
        ("sign-in", settings.rate_limit_sign_in, [users], ["POST"]),
        ("linking", settings.rate_limit_linking, [links], ["POST"]),
        ("export", settings.rate_limit_export, [accounts], ["POST"]),
        ("geocoding", settings.rate_limit_geocoding, [geocoding], None),
        ("search", settings.rate_limit_search, [benefits, estimates, plans, search], None),
    ):
        message = f"The {scope} limit of {limit} was reached."
        for blueprint in blueprints:
            limiter.shared_limit(limit, scope, methods=methods, error_message=message)(blueprint)
    app.after_request(partial(_add_retry_after, limiter))


def _add_retry_after(limiter: Limiter, response: Response) -> Response:
    """Flask-Limiter's `headers_enabled` would add Redis calls to every successful request."""
    limit = limiter.current_limit
    if limit and limit.breached:
        response.headers["Retry-After"] = str(max(limit.reset_at - int(time.time()), 1))
    return response


def _get_client_key() -> str:
    session = g.get("user_session")
    return str(session.user_id if session else request.remote_addr)
