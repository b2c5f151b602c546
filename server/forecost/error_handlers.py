"""Turns every failure into an `ErrorResponse`."""

import logging
from http import HTTPStatus
from typing import cast

from flask import Flask, current_app, request
from flask.typing import ResponseReturnValue
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError, SQLAlchemyError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import BadRequest, HTTPException, NotFound

from forecost.api import ErrorResponse, RequestValidationError
from forecost.errors import ApiError, InvalidFieldsError

logger = logging.getLogger(__name__)


def register_error_handlers(app: Flask) -> None:
    app.before_request(_refuse_nul_in_path)
    app.before_request(_require_json_object)
    app.register_error_handler(ApiError, _handle_api_error)
    app.register_error_handler(RequestValidationError, _handle_validation_error)
    app.register_error_handler(HTTPException, _handle_http_error)
    app.register_error_handler(OperationalError, _handle_database_outage)
    app.register_error_handler(PoolTimeoutError, _handle_database_outage)


def _refuse_nul_in_path() -> None:
    # PostgreSQL cannot compare a NUL character, and no schema validates path parameters.
    if "\x00" in request.path:
        raise NotFound


def _require_json_object() -> None:
    """spectree skips the validation of a form body, and reads malformed JSON as `{}`."""
    view = current_app.view_functions.get(request.endpoint or "")
    # A route without a body ignores Content-Type, which axios sets even for an empty POST.
    if view is None or "json" not in view.__annotations__ or request.method == "OPTIONS":
        return
    try:
        body = request.get_json()
    except (BadRequest, RecursionError):
        raise BadRequest("The body is not valid JSON.") from None
    if not isinstance(body, dict):
        raise InvalidFieldsError({"body": "The body must be a JSON object."})


def _handle_api_error(error: ApiError) -> ResponseReturnValue:
    fields = error.fields if isinstance(error, InvalidFieldsError) else None
    body = ErrorResponse(code=error.code, message=str(error), fields=fields)
    return body.model_dump(exclude_none=True), error.status


def _handle_validation_error(error: RequestValidationError) -> ResponseReturnValue:
    details = cast(ValidationError, error.__cause__).errors()
    fields = {".".join(map(str, detail["loc"])) or "body": detail["msg"] for detail in details}
    return _handle_api_error(InvalidFieldsError(fields))


def _handle_http_error(error: HTTPException) -> ResponseReturnValue:
    code = error.name.lower().replace(" ", "_")
    body = ErrorResponse(code=code, message=error.description or error.name)
    headers = [header for header in error.get_headers() if header[0] != "Content-Type"]
    return body.model_dump(exclude_none=True), error.code or 500, headers


def _handle_database_outage(error: SQLAlchemyError) -> ResponseReturnValue:
    logger.error("The database is unavailable: %s", type(error.__cause__ or error).__name__)
    return _handle_api_error(
        ApiError(HTTPStatus.SERVICE_UNAVAILABLE, "unavailable", "The database is unavailable.")
    )
