from dev.sample_data.fee_schedules import BASE_PRICES
from dev.sample_data.insurers import INSURERS
from dev.sample_data.writing import write_sample_data
from forecost.catalog.lookup import list_services
from forecost.imports.configuration.loading import load_insurers


def read_files(directory):
    return {path.relative_to(directory): path.read_bytes() for path in directory.rglob("*.*")}


def test_insurers_file_lists_every_sample_insurer(insurers_file):
    assert [insurer.id for insurer in load_insurers(insurers_file)] == list(INSURERS)


def test_second_run_writes_identical_files(insurers_file, fakes_url, tmp_path):
    write_sample_data(tmp_path, fakes_url)

    assert read_files(tmp_path) == read_files(insurers_file.parent)


def test_base_prices_cover_exactly_the_catalog():
    assert set(BASE_PRICES) == {service.billing_code for service in list_services()}
