from concurrent.futures import ThreadPoolExecutor
from threading import Event

import pytest

from tests.support.accounts import start_export
from tests.support.sessions import sign_in


@pytest.fixture
def hanging_export_subject(app, task_queue, monkeypatch):
    """The subject of a user whose export task holds its lock until the test ends."""
    upload_started, test_ended = Event(), Event()

    def block_upload(*_):
        upload_started.set()
        test_ended.wait()

    monkeypatch.setattr("forecost.accounts.tasks.upload_json", block_upload)
    start_export(sign_in(app, "subject-1"))
    with ThreadPoolExecutor() as executor:
        executor.submit(task_queue.run_tasks)
        assert upload_started.wait(timeout=30)
        yield "subject-1"
        test_ended.set()
