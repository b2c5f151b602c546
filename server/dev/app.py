"""The development entry point: the real application, pointed at the stand-ins."""

from flask import Flask, Response, got_request_exception, request
from flask_cors import CORS

import forecost.app
from dev.settings import build_dev_settings
from forecost.settings import Settings

# The preview shows the insurer's login in an iframe, whose URL the parent page cannot read.
REPORT_URL_SCRIPT = b"<script>parent.postMessage({ url: location.href }, '*');</script>"


def create_app(settings: Settings | None = None) -> Flask:
    app = forecost.app.create_app(settings or build_dev_settings())
    CORS(app, max_age=3600)
    app.after_request(_report_callback_to_preview)
    got_request_exception.connect(_log_exception_message, app)
    return app


def _log_exception_message(app: Flask, exception: Exception) -> None:
    """The application logs only the stack. Development data is fictional."""
    app.logger.error("%r", exception)


def _report_callback_to_preview(response: Response) -> Response:
    if request.path == "/links/callback":
        response.set_data(response.get_data() + REPORT_URL_SCRIPT)
    return response
