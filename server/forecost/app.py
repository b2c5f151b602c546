"""The application factory."""

import json
from pathlib import Path
from urllib.parse import urlencode

import click
from flask import Flask
from flask.cli import with_appcontext

from forecost import health
from forecost.accounts import routes as account_routes
from forecost.api import api
from forecost.benefits import routes as benefit_routes
from forecost.error_handlers import register_error_handlers
from forecost.estimates import routes as estimate_routes
from forecost.extensions import db, jwt, migrate, socketio
from forecost.geocoding import routes as geocoding_routes
from forecost.imports.commands import insurers_cli
from forecost.imports.rates.commands import rates_cli
from forecost.links import routes as link_routes
from forecost.plans import routes as plan_routes
from forecost.search import routes as search_routes
from forecost.settings import Settings
from forecost.task_queue import REDIS_TIMEOUT_OPTIONS, create_celery
from forecost.users import routes as user_routes
from forecost.users.sessions import authenticate_request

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


def create_app(settings: Settings | None = None) -> Flask:
    """Create the application. Without `settings`, read them from environment variables."""
    settings = settings or Settings()
    app = Flask("forecost", static_folder=None)
    app.config.update(
        SETTINGS=settings,
        JWT_SECRET_KEY=settings.session_secret.get_secret_value(),
        MAX_CONTENT_LENGTH=MAXIMUM_BODY_BYTES,
        SQLALCHEMY_DATABASE_URI=settings.database_url,
        SQLALCHEMY_ENGINE_OPTIONS={
            # Parameters hold search terms and coordinates, which must not reach the logs.
            "hide_parameters": True,
            "pool_pre_ping": True,
        },
    )
    _bind_extensions(app, settings)
    app.before_request(authenticate_request)
    register_error_handlers(app)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    for command in (insurers_cli, rates_cli, print_openapi):
        app.cli.add_command(command)
    return app


def _bind_extensions(app: Flask, settings: Settings) -> None:
    db.init_app(app)
    jwt.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))
    socketio.init_app(
        app,
        async_mode="threading",
        message_queue=f"{settings.redis_url}?{urlencode(REDIS_TIMEOUT_OPTIONS)}",
        transports=["websocket"],
    )
    app.extensions["celery"] = create_celery(app, settings.redis_url)


@click.command("openapi")
@with_appcontext
def print_openapi() -> None:
    """Print the OpenAPI document."""
    click.echo(json.dumps(api.spec, indent=2, sort_keys=True))
