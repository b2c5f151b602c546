import os
import subprocess
import sys
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from unittest.mock import ANY

import pytest
from sqlalchemy import text

from forecost.extensions import db
from forecost.providers.locking import acquire_read_lock
from tests.support.directories import build_facility_directory
from tests.support.links import link_member
from tests.support.plan_files import PLAN_ID
from tests.support.rates import BRAIN_MRI, NPI, SECOND_NPI
from tests.support.search import search_rows

IS_SWAP_WAITING_QUERY = text("""
    SELECT count(*) FROM pg_locks
    WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid)) AND NOT granted
""")


def wait_until(is_met, timeout_seconds=120):
    end_time = time.monotonic() + timeout_seconds
    while not is_met():
        assert time.monotonic() < end_time, "the condition was not met before the timeout"
        time.sleep(0.05)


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


@pytest.fixture
def member(client, run_command):
    run_command("sync")
    link_member(client, "unmatched")
    client.patch("/links/current", json={"planId": PLAN_ID})
    return client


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


def test_provider_id_survives_a_reimport(member, run_command, write_directory):
    [previous_row] = search_rows(member, "service", BRAIN_MRI)
    write_directory(build_facility_directory(SECOND_NPI, NPI))

    run_command("sync")

    ids_by_npi = {row["npi"]: row["id"] for row in search_rows(member, "service", BRAIN_MRI)}
    assert ids_by_npi == {str(NPI): previous_row["id"], str(SECOND_NPI): ANY}


def test_every_search_during_reimports_succeeds(member, run_command):
    def run_reimports():
        return [run_command("sync", "--force").exit_code for _ in range(3)]

    prices = set()
    with ThreadPoolExecutor() as executor:
        exit_codes = executor.submit(run_reimports)
        while not exit_codes.done():
            [row] = search_rows(member, "service", BRAIN_MRI)
            prices.add(row["quote"]["averagePrice"])

    assert exit_codes.result() == [0, 0, 0]
    assert prices == {"400.00"}
