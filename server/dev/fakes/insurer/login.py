"""The authorization endpoint: the login form that the app shows in its web view."""

from datetime import UTC, datetime
from http import HTTPStatus
from urllib.parse import urlencode
from uuid import uuid4

from flask import Blueprint, abort, redirect, render_template, request
from flask.typing import ResponseReturnValue

from dev.fakes.insurer.grants import Grant, issue_token
from dev.fakes.insurer.members import MEMBERS, PASSWORD
from dev.sample_data.insurers import INSURERS

CLIENT_ID = "forecost"
BRAND_COLORS = {
    "alder": "#1f6b45",
    "bluestem": "#1d4f9c",
    "harborlight": "#0b6672",
    "larkspur": "#5b3fa8",
    "tamarack": "#9a4a12",
}

blueprint = Blueprint("login", __name__, template_folder="templates")


@blueprint.before_request
def validate_authorization_request() -> None:
    query = request.args
    validity_by_parameter = {
        "response_type": query["response_type"] == "code",
        "client_id": query["client_id"] == CLIENT_ID,
        "redirect_uri": query["redirect_uri"].endswith("/links/callback"),
        "aud": query["aud"].endswith(request.path.replace("/authorize", "/fhir")),
        "scope": "patient/" in query["scope"],
        "state": query["state"] != "",
        "code_challenge": query["code_challenge"] != "",
        "code_challenge_method": query["code_challenge_method"] == "S256",
    }
    for parameter, is_valid in validity_by_parameter.items():
        if not is_valid:
            abort(HTTPStatus.BAD_REQUEST, f"The parameter {parameter} is invalid.")


@blueprint.get("/authorize")
def show_login_form(insurer_id: str) -> ResponseReturnValue:
    return _render_form(insurer_id, is_login_refused=False)


@blueprint.post("/authorize")
def submit_login_form(insurer_id: str) -> ResponseReturnValue:
    if "deny" in request.form:
        return _redirect_to_client(error="access_denied")
    username = request.form["username"].strip().lower()
    if username not in MEMBERS or request.form["password"] != PASSWORD:
        return _render_form(insurer_id, is_login_refused=True)
    grant = Grant(
        id=uuid4().hex,
        insurer_id=insurer_id,
        username=username,
        login_date=datetime.now(UTC).date().isoformat(),
        redirect_uri=request.args["redirect_uri"],
        code_challenge=request.args["code_challenge"],
    )
    return _redirect_to_client(code=issue_token(grant, "code"))


def _render_form(insurer_id: str, is_login_refused: bool) -> str:
    return render_template(
        "insurer_login.html",
        insurer=INSURERS[insurer_id],
        brand_color=BRAND_COLORS[insurer_id],
        members=MEMBERS.values(),
        password=PASSWORD,
        is_login_refused=is_login_refused,
    )


def _redirect_to_client(**parameters: str) -> ResponseReturnValue:
    query = urlencode({**parameters, "state": request.args["state"]})
    return redirect(f"{request.args['redirect_uri']}?{query}")
