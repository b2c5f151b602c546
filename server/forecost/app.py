"""The application factory."""

import logging
from pathlib import Path
from typing import Any

from flask import Flask, Response, request
from flask_mail import Mail
from werkzeug.middleware.proxy_fix import ProxyFix

from forecost import health
from forecost.accounts import routes as account_routes
from forecost.benefits import routes as benefit_routes
from forecost.error_handlers import register_error_handlers
from forecost.estimates import routes as estimate_routes
from forecost.extensions import db, jwt, migrate
from forecost.geocoding import routes as geocoding_routes
from forecost.imports.commands import insurers_cli
from forecost.imports.rates.commands import rates_cli
from forecost.links import routes as link_routes
from forecost.openapi import print_openapi
from forecost.plans import routes as plan_routes
from forecost.rate_limits import register_rate_limits
from forecost.search import routes as search_routes
from forecost.settings import Settings, load_settings
from forecost.task_queue import create_celery
from forecost.tracebacks import format_redacted_traceback
from forecost.users import routes as user_routes
from forecost.users.sessions import authenticate_request
from forecost.users.sockets import register_sockets

DATABASE_TIMEOUT_SECONDS = 3
MAXIMUM_BODY_BYTES = 64 * 1024
MIGRATIONS_DIRECTORY = Path(__file__).parent / "migrations"
BLUEPRINTS = (
    account_routes.blueprint,
    benefit_routes.blueprint,
    estimate_routes.blueprint,
    geocoding_routes.blueprint,
    health.blueprint,
    link_routes.blueprint,
    plan_routes.blueprint,
    search_routes.blueprint,
    user_routes.blueprint,
)


class _RedactingFlask(Flask):
    def log_exception(self, exc_info: Any) -> None:
        """Flask would log the request's path and the exception's message."""
        traceback = format_redacted_traceback(exc_info[1])
        self.logger.error("Exception in %s.\n%s", request.endpoint, traceback)


def create_app(settings: Settings | None = None) -> Flask:
    """Create the application. Without `settings`, read them from environment variables."""
    settings = settings or load_settings()
    # The warnings of urllib3 quote URLs, which can hold a token, a patient id or an address.
    logging.getLogger("urllib3").setLevel(logging.ERROR)
    app = _RedactingFlask("forecost", static_folder=None)
    app.config.update(_build_flask_config(settings))
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=settings.trusted_proxy_count)  # type: ignore[method-assign]
    _bind_extensions(app, settings)
    app.before_request(authenticate_request)
    app.after_request(_add_response_headers)
    register_rate_limits(app, settings)
    register_error_handlers(app)
    register_sockets(app, settings)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    for command in (insurers_cli, rates_cli, print_openapi):
        app.cli.add_command(command)
    return app


def _build_flask_config(settings: Settings) -> dict[str, object]:
    return {
        "SETTINGS": settings,
        "JWT_SECRET_KEY": settings.session_secret.get_secret_value(),
        "MAX_CONTENT_LENGTH": MAXIMUM_BODY_BYTES,
        "SQLALCHEMY_DATABASE_URI": settings.database_url,
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "connect_args": {"connect_timeout": DATABASE_TIMEOUT_SECONDS},
            # Parameters hold search terms and coordinates, which must not reach the logs.
            "hide_parameters": True,
            "pool_pre_ping": True,
            "pool_timeout": DATABASE_TIMEOUT_SECONDS,
        },
    }


def _bind_extensions(app: Flask, settings: Settings) -> None:
    db.init_app(app)
    jwt.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))
    Mail(app)
    app.extensions["celery"] = create_celery(app, settings)


def _add_response_headers(response: Response) -> Response:
    response.headers["Cache-Control"] = "no-store"
    response.headers["X-Content-Type-Options"] = "nosniff"
    if request.endpoint:
        # Access logs record this header in place of the URL.
        response.headers["X-Operation-Id"] = request.endpoint.rpartition(".")[2]
    return response
