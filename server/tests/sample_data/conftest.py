import pytest

from dev.sample_data.writing import write_sample_data


@pytest.fixture(scope="session")
def insurers_file(tmp_path_factory, fakes_url):
    return write_sample_data(tmp_path_factory.mktemp("sample_data"), fakes_url)
