from concurrent.futures import ThreadPoolExecutor
from unittest.mock import ANY

import pytest

from tests.support.directories import build_facility_directory
from tests.support.rates import BRAIN_MRI, NPI, SECOND_NPI
from tests.support.search import search_rows


@pytest.fixture
def _import_review(configure_insurer, run_command, tmp_path):
    (tmp_path / "reviews.csv").write_text(f"npi,stars,text,date\n{NPI},4,On time.,2026-01-20\n")
    configure_insurer(reviews_file="reviews.csv")
    run_command("sync")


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


@pytest.mark.usefixtures("_import_review")
def test_removing_the_reviews_file_removes_the_ratings(member, configure_insurer, run_command):
    [previous_row] = search_rows(member, "service", BRAIN_MRI)
    configure_insurer(reviews_file=None)

    run_command("sync")

    [row] = search_rows(member, "service", BRAIN_MRI)
    assert (previous_row["rating"], row["rating"]) == (4, None)
