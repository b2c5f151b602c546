import os
import subprocess
import sys
from contextlib import contextmanager

import pytest
from sqlalchemy import text

from forecost.extensions import db
from forecost.providers.locking import acquire_read_lock
from tests.support.waiting import wait_until

IS_SWAP_WAITING_QUERY = text("""
    SELECT count(*) FROM pg_locks
    WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid)) AND NOT granted
""")


@pytest.fixture
def pause_import(app, settings, run_command, write_mri_price, pytestconfig):
    """Runs an import of a $450 price in another process, and holds it just before its swap."""
    run_command("sync")
    write_mri_price(450)
    variables = {
        "DATABASE_URL": settings.database_url,
        "INSURERS_FILE": str(settings.insurers_file),
    }
    command = [sys.executable, "-m", "flask", "--app", "dev.app", "insurers", "sync"]

    @contextmanager
    def pause():
        with app.app_context():
            acquire_read_lock()
            process = subprocess.Popen(
                command, cwd=pytestconfig.rootpath, env=os.environ | variables
            )
            wait_until(lambda: db.session.scalar(IS_SWAP_WAITING_QUERY))
            # A second context gives the test a session that does not hold the lock.
            with app.app_context():
                yield process
        process.wait()

    return pause


def test_killed_worker_keeps_the_previous_data(pause_import, run_command, get_served_dollars):
    with pause_import() as process:
        process.kill()
        wait_until(lambda: "running" not in run_command("status").output)

    _, details = run_command("status").output.split("larkspur network ppo: interrupted")
    assert "rates.json" in details
    assert "stopped or killed" in details
    assert get_served_dollars() == [400]


def test_sync_after_a_killed_worker_completes(pause_import, run_command, get_served_dollars):
    with pause_import() as process:
        process.kill()
        wait_until(lambda: "running" not in run_command("status").output)

    run_command("sync")

    assert get_served_dollars() == [450]


def test_duplicate_task_leaves_the_network_to_the_first(
    pause_import, run_command, get_served_dollars
):
    with pause_import():
        duplicate_result = run_command("sync")

    assert "network ppo: skipped, because another process" in duplicate_result.output
    assert get_served_dollars() == [450]
