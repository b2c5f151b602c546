import pytest

from dev.fakes.facebook import issue_access_token

pytestmark = pytest.mark.usefixtures("task_queue")


def list_subjects(mailbox):
    return [message["Subject"] for message in mailbox]


def test_linking_mails_the_user(login, task_queue, mailbox):
    task_queue.run_tasks()

    assert [(message["To"], message["Subject"]) for message in mailbox] == [
        ("member@example.com", "Your plan is linked to Forecost")
    ]


def test_expired_link_mails_the_user_once(client, login, task_queue, mailbox):
    task_queue.pop_tasks()
    login.set_fault("rejected")

    client.get("/benefits?refresh=true")
    client.get("/benefits?refresh=true")
    task_queue.run_tasks()

    assert list_subjects(mailbox) == ["Relink your plan in Forecost"]


def test_account_deletion_mails_the_deleted_user(client, task_queue, mailbox):
    client.delete("/account")
    task_queue.run_tasks()

    assert list_subjects(mailbox) == ["Your Forecost account was deleted"]


@pytest.mark.parametrize("field", ["insurerName", "planName", "memberIdLast4"])
def test_notice_omits_plan_details(login, task_queue, mailbox, field):
    task_queue.run_tasks()

    assert login.link[field] not in mailbox[0].get_content()


def test_user_without_an_email_is_deleted_without_a_notice(anonymous_client, task_queue):
    session = anonymous_client.post("/auth/facebook", json={"token": issue_access_token("1")}).json
    headers = {"Authorization": f"Bearer {session['sessionToken']}"}

    response = anonymous_client.delete("/account", headers=headers)

    assert (response.status_code, task_queue.pop_tasks()) == (204, [])
