from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from unittest.mock import ANY, Mock

import pytest
import requests

from forecost.accounts.tasks import delete_expired_exports
from tests.support.accounts import complete_export, get_user_id, start_export
from tests.support.links import parse_query
from tests.support.sessions import sign_in

pytestmark = pytest.mark.usefixtures("mailbox", "storage", "task_queue")


def test_new_export_is_pending(client):
    response = client.post("/account/exports")

    assert (response.status_code, response.json) == (
        202,
        {"id": ANY, "status": "pending", "url": None, "createdAt": ANY, "expiresAt": ANY},
    )


def test_ready_export_downloads_as_a_file(client, task_queue):
    download = requests.get(complete_export(client, task_queue)["url"])

    assert download.headers["Content-Disposition"] == 'attachment; filename="forecost-data.json"'


def test_download_url_expires_after_five_minutes(client, task_queue):
    url = complete_export(client, task_queue)["url"]

    assert parse_query(url)["X-Amz-Expires"] == "300"


def test_download_url_has_the_public_endpoint(client, task_queue, settings):
    settings.s3_public_url = "https://files.forecost.example"

    url = complete_export(client, task_queue)["url"]

    assert url.startswith("https://files.forecost.example/")


def test_ready_export_publishes_an_event(app, client, task_queue, monkeypatch):
    monkeypatch.setattr(app.extensions["socketio"], "emit", emit := Mock())

    complete_export(client, task_queue)

    emit.assert_called_once_with("export_ready", to=str(get_user_id(client)))


def test_concurrent_requests_create_one_export(app):
    clients = [sign_in(app, "subject-1") for _ in range(4)]

    with ThreadPoolExecutor() as executor:
        export_paths = set(executor.map(start_export, clients))

    assert len(export_paths) == 1


def test_request_after_completion_creates_no_second_export(client, task_queue):
    first_export = complete_export(client, task_queue)

    second_export = complete_export(client, task_queue)

    assert second_export["id"] == first_export["id"]


def test_repeated_request_exports_current_data(client, login, task_queue):
    complete_export(client, task_queue)
    client.delete("/links/current")

    url = complete_export(client, task_queue)["url"]

    assert requests.get(url).json()["insurance_link"] is None


def test_another_user_cannot_read_an_export(app, client):
    export_path, other_client = start_export(client), sign_in(app)
    start_export(other_client)

    response = other_client.get(export_path)

    assert (response.status_code, response.json["code"]) == (404, "export_not_found")


def test_export_expires_after_24_hours(client, task_queue, time_machine):
    export = complete_export(client, task_queue)

    time_machine.move_to(timedelta(hours=24))

    assert client.get(f"/account/exports/{export['id']}").status_code == 404


@pytest.mark.parametrize(("age_hours", "expected_status"), [(23, 200), (24, 404)])
def test_cleanup_deletes_only_an_expired_object(
    client, task_queue, time_machine, age_hours, expected_status
):
    url = complete_export(client, task_queue)["url"]
    time_machine.move_to(timedelta(hours=age_hours))

    delete_expired_exports()

    # moto does not check the expiry of a URL.
    assert requests.get(url).status_code == expected_status
