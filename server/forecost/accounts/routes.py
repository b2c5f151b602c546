from http import HTTPStatus
from uuid import UUID

from flask import Blueprint, Response

from forecost.accounts.deletion import delete_user
from forecost.accounts.exports import load_export, start_export
from forecost.accounts.schemas import ExportResponse
from forecost.api import api, declare_responses
from forecost.users.schemas import UserResponse
from forecost.users.sessions import get_current_user

blueprint = Blueprint("accounts", __name__)


@blueprint.get("/account")
@api.validate(resp=declare_responses(UserResponse))
def get_account() -> UserResponse:
    """Return the signed-in user."""
    return UserResponse.model_validate(get_current_user())


@blueprint.delete("/account")
@api.validate(resp=declare_responses(None, HTTPStatus.NO_CONTENT))
def delete_account() -> Response:
    """Delete the account with all of its data, and revoke the insurer's grant."""
    delete_user(get_current_user().id)
    return Response(status=HTTPStatus.NO_CONTENT)


@blueprint.post("/account/exports")
@api.validate(resp=declare_responses(ExportResponse, HTTPStatus.ACCEPTED))
def create_export() -> tuple[ExportResponse, int]:
    """Start preparing a copy of the user's data."""
    return start_export(get_current_user().id), HTTPStatus.ACCEPTED


@blueprint.get("/account/exports/<uuid:export_id>")
@api.validate(resp=declare_responses(ExportResponse))
def get_export(export_id: UUID) -> ExportResponse:
    """Return the status of an export and, once it is ready, a new download URL."""
    return load_export(get_current_user().id, export_id)
