from concurrent.futures import ThreadPoolExecutor

import pytest
import requests
from sqlalchemy import func, select

from forecost.extensions import db
from tests.support.accounts import complete_export, get_user_id, start_export
from tests.support.links import link_member
from tests.support.sessions import sign_in

pytestmark = pytest.mark.usefixtures("mailbox", "storage")


def count_rows_by_table(app):
    with app.app_context():
        return {
            name: db.session.scalar(select(func.count()).select_from(table))
            for name, table in db.metadata.tables.items()
        }


def test_deletion_removes_every_row_of_the_user_and_no_other(app, login, task_queue):
    expected_row_counts = count_rows_by_table(app)
    second_client = sign_in(app)
    link_member(second_client)
    second_client.patch("/benefits", json={"coverageType": "family"})
    complete_export(second_client, task_queue)

    second_client.delete("/account")

    assert count_rows_by_table(app) == expected_row_counts


def test_deletion_removes_the_export_object(client, task_queue):
    url = complete_export(client, task_queue)["url"]

    client.delete("/account")

    assert requests.get(url).status_code == 404


def test_queued_export_is_not_written_after_deletion(client, task_queue):
    url = complete_export(client, task_queue)["url"]
    start_export(client)

    client.delete("/account")
    task_queue.run_tasks()

    assert requests.get(url).status_code == 404


def test_deletion_ends_the_users_other_session(app):
    first_client, second_client = sign_in(app, "subject-1"), sign_in(app, "subject-1")

    first_client.delete("/account")

    assert second_client.get("/account").json["code"] == "session_expired"


def test_deletion_revokes_the_insurers_grant(client, login):
    client.delete("/account")

    assert login.grant_state.is_revoked


def test_insurer_outage_does_not_prevent_deletion(client, login):
    login.set_fault("outage")

    assert client.delete("/account").status_code == 204


def test_sign_in_after_deletion_creates_a_new_account(app):
    client = sign_in(app, "subject-1")
    deleted_user_id = get_user_id(client)

    client.delete("/account")

    assert get_user_id(sign_in(app, "subject-1")) != deleted_user_id


def test_concurrent_deletions_succeed_or_find_the_session_ended(app):
    clients = [sign_in(app, "subject-1") for _ in range(4)]

    with ThreadPoolExecutor() as executor:
        statuses = set(executor.map(lambda client: client.delete("/account").status_code, clients))

    assert statuses - {401} == {204}
