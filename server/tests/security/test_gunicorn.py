import re
import socket
import subprocess
import sys

import pytest
import requests
from gunicorn.config import Config

from forecost.gunicorn_config import RedactingLogger
from forecost.settings import INVALID_SETTINGS_EXIT_STATUS
from tests.support.environment import build_environment

COMMAND = [sys.executable, "-m", "gunicorn", "--config=python:forecost.gunicorn_config"]
SENSITIVE_URL = "/providers/provider-1/quote?service=knee"


@pytest.fixture(scope="module")
def gunicorn_log(shared_app):
    """The output of gunicorn after one valid and one malformed request for `SENSITIVE_URL`."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
        process = subprocess.Popen(
            [*COMMAND, f"--bind=fd://{listener.fileno()}"],
            env=build_environment(shared_app.config["SETTINGS"]),
            pass_fds=[listener.fileno()],
            stdout=subprocess.PIPE,
            stderr=subprocess.STDOUT,
            text=True,
        )
    try:
        requests.get(f"http://127.0.0.1:{port}{SENSITIVE_URL}", timeout=60)
        with socket.create_connection(("127.0.0.1", port), timeout=60) as connection:
            connection.sendall(f"GET {SENSITIVE_URL}\r\n\r\n".encode())
            connection.recv(1)
    finally:
        process.terminate()
    return process.communicate()[0]


def test_access_log_names_the_operation(gunicorn_log):
    assert re.search(r"\] GET get_quote 401 \d+ ms$", gunicorn_log, re.MULTILINE)


def test_malformed_request_is_logged(gunicorn_log):
    assert "Invalid HTTP request." in gunicorn_log


@pytest.mark.parametrize("text", ["provider-1", "knee"])
def test_logs_omit_the_path_and_the_query(gunicorn_log, text):
    assert text not in gunicorn_log


def test_exception_outside_flask_is_logged_without_the_url(capsys):
    try:
        raise KeyError(SENSITIVE_URL)
    except KeyError:
        RedactingLogger(Config()).exception("Error handling request %s %s", "GET", SENSITIVE_URL)

    log = capsys.readouterr().err
    assert "KeyError" in log
    assert SENSITIVE_URL not in log


def test_weak_secret_stops_gunicorn_with_one_line(settings):
    environment = build_environment(settings) | {"SESSION_SECRET": "changeme"}

    result = subprocess.run(COMMAND, env=environment, capture_output=True, text=True, timeout=60)

    assert (result.returncode, result.stderr) == (
        INVALID_SETTINGS_EXIT_STATUS,
        "SESSION_SECRET is invalid: must be at least 32 random characters\n",
    )
