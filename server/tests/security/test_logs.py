import logging
from unittest.mock import Mock

import pytest
import urllib3

from forecost.accounts import tasks
from forecost.estimates import routes
from tests.support.accounts import get_session_token, start_export
from tests.support.journeys import estimate_knee_mri
from tests.support.links import link_member
from tests.support.providers import build_entry, get_provider_id
from tests.support.search import KNEE_MRI
from tests.support.sessions import sign_in

PROVIDER_ID = get_provider_id(build_entry())
SENSITIVE_MESSAGE = "member LH884404821"


@pytest.fixture
def failed_response(build_app, facility, monkeypatch):
    """The response of a request that raised an unexpected exception."""
    monkeypatch.setattr(routes, "get_member_plan", Mock(side_effect=KeyError(SENSITIVE_MESSAGE)))
    return sign_in(build_app()).get(f"/providers/{PROVIDER_ID}/quote?service={KNEE_MRI}")


@pytest.fixture
def failure_log(failed_response, caplog):
    [record] = [record for record in caplog.get_records("setup") if record.name == "forecost"]
    return logging.Formatter().format(record)


def test_unexpected_exception_gets_a_json_reply(failed_response):
    assert (failed_response.status_code, failed_response.json["code"]) == (
        500,
        "internal_server_error",
    )


@pytest.mark.parametrize("text", ["estimates.get_quote", "routes.py", "KeyError"])
def test_log_of_an_unexpected_exception_locates_it(failure_log, text):
    assert text in failure_log


@pytest.mark.parametrize("text", [PROVIDER_ID, KNEE_MRI, SENSITIVE_MESSAGE])
def test_log_of_an_unexpected_exception_omits_the_url_and_the_message(failure_log, text):
    assert text not in failure_log


def test_log_of_a_failed_task_has_the_exception_type_without_its_message(
    client, task_queue, monkeypatch, caplog
):
    monkeypatch.setattr(tasks, "upload_json", Mock(side_effect=KeyError(SENSITIVE_MESSAGE)))
    start_export(client)

    task_queue.run_tasks()

    assert "KeyError" in caplog.text
    assert SENSITIVE_MESSAGE not in caplog.text


def test_log_of_a_search_during_an_insurer_outage_has_no_member_data(client, facility, caplog):
    caplog.set_level(logging.INFO)
    login = link_member(client, "outage")

    estimate_knee_mri(client)

    credentials = [get_session_token(client), login.link["linkToken"], *login.callback.values()]
    search_values = ["knee", "78701", "30.27", "-97.74", KNEE_MRI, PROVIDER_ID, "patient-outage"]
    assert "A read from insurer larkspur failed" in caplog.text
    assert [value for value in credentials + search_values if value in caplog.text] == []


def test_retried_request_is_not_logged_with_its_url(app, unavailable_port, caplog):
    url = f"http://127.0.0.1:{unavailable_port}/rates.json?signature=secret"

    with pytest.raises(urllib3.exceptions.MaxRetryError):
        urllib3.request("GET", url, retries=1, timeout=0.1)

    assert "signature" not in caplog.text
