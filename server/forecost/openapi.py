"""Builds the OpenAPI document, from which the app's API types are generated."""

import json
from copy import deepcopy
from typing import Any

import click
from flask import current_app
from flask.cli import with_appcontext

from forecost.api import api
from forecost.links.current import LINK_TOKEN_HEADER

# Every route of these blueprints needs a linked plan.
PLAN_BLUEPRINT_NAMES = ("benefits", "estimates", "search")
LINK_TOKEN_PARAMETER = {
    "name": LINK_TOKEN_HEADER,
    "in": "header",
    "required": False,
    "description": "The link's `linkToken`. The token of an earlier link gets 409 `link_changed`.",
    "schema": {"type": "string"},
}


def build_openapi_document() -> dict[str, Any]:
    document: dict[str, Any] = deepcopy(api.spec)
    for operations in document["paths"].values():
        for operation in operations.values():
            if _is_plan_route(operation["operationId"]):
                operation["parameters"].append(LINK_TOKEN_PARAMETER)
    return document


def _is_plan_route(view_name: str) -> bool:
    return any(f"{name}.{view_name}" in current_app.view_functions for name in PLAN_BLUEPRINT_NAMES)


@click.command("openapi")
@with_appcontext
def print_openapi() -> None:
    """Print the OpenAPI document."""
    click.echo(json.dumps(build_openapi_document(), indent=2, sort_keys=True))
