from http import HTTPStatus
from pathlib import Path
from uuid import UUID

from flask import Blueprint, Response

from forecost.api import api, declare_responses
from forecost.links.commands import reencrypt_grants
from forecost.links.current import get_current_link
from forecost.links.linking import complete_link, start_link
from forecost.links.plan_choice import choose_plan
from forecost.links.responses import build_link_response
from forecost.links.schemas import (
    ChoosePlanRequest,
    CompleteLinkRequest,
    LinkResponse,
    StartLinkRequest,
    StartLinkResponse,
)
from forecost.links.smart_clients import CALLBACK_PATH
from forecost.links.unlinking import remove_link
from forecost.users.sessions import allow_anonymous, get_current_user

CALLBACK_PAGE = Path(__file__).with_name("callback.html").read_bytes()

blueprint = Blueprint("links", __name__)
blueprint.cli.help = "Maintain members' insurance links."
blueprint.cli.add_command(reencrypt_grants)


@blueprint.post("/links")
@api.validate(resp=declare_responses(StartLinkResponse))
def start_login(json: StartLinkRequest) -> StartLinkResponse:
    """Start a login at an insurer."""
    return start_link(get_current_user().id, json.insurer_id)


@blueprint.get(CALLBACK_PATH)
@allow_anonymous
def get_callback_page() -> Response:
    """Serve the static page at which a login ends. Its URL holds the authorization code."""
    return Response(CALLBACK_PAGE, mimetype="text/html", headers={"Referrer-Policy": "no-referrer"})


@blueprint.post("/links/<uuid:link_id>/complete")
@api.validate(resp=declare_responses(LinkResponse))
def complete_login(link_id: UUID, json: CompleteLinkRequest) -> LinkResponse:
    """Complete a login with the parameters of its redirect URL, and replace the user's link."""
    return build_link_response(complete_link(get_current_user().id, link_id, json))


@blueprint.get("/links/current")
@api.validate(resp=declare_responses(LinkResponse))
def get_link() -> LinkResponse:
    """Return the user's link."""
    return build_link_response(get_current_link())


@blueprint.patch("/links/current")
@api.validate(resp=declare_responses(LinkResponse))
def update_link(json: ChoosePlanRequest) -> LinkResponse:
    """Choose the plan of the linked coverage."""
    return build_link_response(choose_plan(get_current_link(), json.plan_id))


@blueprint.delete("/links/current")
@api.validate(resp=declare_responses(None, HTTPStatus.NO_CONTENT))
def delete_link() -> Response:
    """Unlink, and revoke the insurer's grant."""
    remove_link(get_current_user().id)
    return Response(status=HTTPStatus.NO_CONTENT)
