import re
from datetime import timedelta
from unittest.mock import Mock

import pytest
import requests

from forecost.accounts.tasks import delete_expired_exports
from forecost.clients.smtp import MailUnavailableError, send_mail
from tests.support.accounts import complete_export, start_export
from tests.support.sessions import sign_in

pytestmark = pytest.mark.usefixtures("storage")


@pytest.fixture
def client_without_redis(build_app, unavailable_port):
    return sign_in(build_app(redis_url=f"redis://127.0.0.1:{unavailable_port}"))


def test_export_is_refused_without_redis(client_without_redis):
    response = client_without_redis.post("/account/exports")

    assert (response.status_code, response.json["code"]) == (503, "export_unavailable")


@pytest.mark.parametrize("path", ["/auth/session", "/account"])
def test_sign_out_and_deletion_succeed_without_redis(client_without_redis, path):
    assert client_without_redis.delete(path).status_code == 204


def test_export_fails_after_a_minute_without_a_worker(client, task_queue, time_machine):
    export_path = start_export(client)

    time_machine.move_to(timedelta(seconds=61))

    assert client.get(export_path).json["status"] == "failed"


def test_failed_export_can_be_retried(client, task_queue, time_machine):
    start_export(client)
    time_machine.move_to(timedelta(seconds=61))

    assert complete_export(client, task_queue)["status"] == "ready"


def test_deletion_fails_while_a_hanging_worker_can_still_upload(
    app, hanging_export_subject, monkeypatch
):
    monkeypatch.setattr("forecost.accounts.queries.LOCK_TIMEOUT", "100ms")

    response = sign_in(app, hanging_export_subject).delete("/account")

    assert response.status_code == 503


def test_export_fails_without_the_bucket(client, task_queue, settings, unavailable_port):
    settings.s3_endpoint_url = f"http://127.0.0.1:{unavailable_port}"

    assert complete_export(client, task_queue)["status"] == "failed"


def test_account_is_kept_when_its_export_cannot_be_deleted(
    client, task_queue, settings, unavailable_port
):
    complete_export(client, task_queue)
    settings.s3_endpoint_url = f"http://127.0.0.1:{unavailable_port}"

    response = client.delete("/account")

    assert (response.status_code, response.json["code"]) == (503, "deletion_unavailable")
    assert client.get("/account").status_code == 200


def test_account_without_an_export_is_deleted_without_the_bucket(
    client, settings, unavailable_port
):
    settings.s3_endpoint_url = f"http://127.0.0.1:{unavailable_port}"

    assert client.delete("/account").status_code == 204


def test_cleanup_deletes_an_object_that_an_earlier_run_could_not(
    client, task_queue, settings, httpserver, time_machine, monkeypatch
):
    url = complete_export(client, task_queue)["url"]
    time_machine.move_to(timedelta(hours=24))
    httpserver.expect_request(re.compile(".*")).respond_with_data(status=503)
    with monkeypatch.context() as outage:
        outage.setattr(settings, "s3_endpoint_url", httpserver.url_for("/"))
        delete_expired_exports()

    delete_expired_exports()

    assert requests.get(url).status_code == 404


def test_unavailable_smtp_server_raises_a_retryable_error(app_context, settings, unavailable_port):
    settings.smtp_port = unavailable_port

    with pytest.raises(MailUnavailableError):
        send_mail("member@example.com", "Subject", "Body")


def test_notice_is_retried_until_it_is_sent(client, task_queue, monkeypatch):
    send = Mock(side_effect=[MailUnavailableError, MailUnavailableError, None])
    monkeypatch.setattr("forecost.notifications.notices.send_mail", send)
    client.delete("/account")

    task_queue.run_tasks()

    assert send.call_count == 3


def test_street_address_gets_an_error_without_the_geocoder(client, settings, unavailable_port):
    settings.geocoder_url = f"http://127.0.0.1:{unavailable_port}"

    response = client.get("/geocode?q=1200 Elm Street")

    assert (response.status_code, response.json["code"]) == (503, "geocoder_unavailable")
