"""The insurer is down when the member unlinks or deletes the account."""

from unittest.mock import Mock

import pytest

from forecost.clients.insurer_http import InsurerStatusError
from forecost.clients.smart import SmartClient
from forecost.links.encryption import decrypt_grant
from tests.support.links import link_member

pytestmark = pytest.mark.usefixtures("mailbox")


@pytest.fixture(autouse=True)
def _start_outage(task_queue, login):
    task_queue.pop_tasks()
    login.set_fault("outage")


@pytest.mark.parametrize("path", ["/links/current", "/account"])
def test_task_revokes_the_grant_after_the_outage(client, login, task_queue, path):
    client.delete(path)
    login.set_fault(None)

    task_queue.run_tasks()

    assert login.grant_state.is_revoked


def test_task_is_retried_until_the_insurer_answers(client, task_queue, monkeypatch):
    client.delete("/links/current")
    revoke_grant = Mock(side_effect=[InsurerStatusError(503), InsurerStatusError(503), None])
    monkeypatch.setattr(SmartClient, "revoke_grant", revoke_grant)

    task_queue.run_tasks()

    assert revoke_grant.call_count == 3


def test_task_sends_no_revocation_after_the_same_patient_relinks(client, login, task_queue):
    client.delete("/links/current")
    login.set_fault(None)
    link_member(client)

    task_queue.run_tasks()

    assert not login.grant_state.is_revoked


def test_queued_task_holds_the_tokens_only_encrypted(app, client, task_queue):
    client.delete("/links/current")

    [(_, arguments)] = task_queue.pop_tasks()

    with app.app_context():
        assert decrypt_grant(arguments[-1]).refresh_token not in repr(arguments)
