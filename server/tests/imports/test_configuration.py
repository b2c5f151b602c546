import codecs

import pytest

from forecost.errors import SourceError
from forecost.imports.configuration.loading import load_insurers
from tests.support.insurers_file import (
    build_directory_table,
    build_insurer_table,
    build_network_table,
    write_insurers_file,
)


@pytest.fixture
def load_insurer(tmp_path):
    def load(**overrides):
        return load_insurers(write_insurers_file(tmp_path, build_insurer_table(**overrides)))[0]

    return load


@pytest.mark.parametrize("source", ["data/reviews.csv", "data\\reviews.csv", " data/reviews.csv "])
def test_path_is_relative_to_the_insurers_file(load_insurer, tmp_path, source):
    assert load_insurer(reviews_file=source).reviews_file == tmp_path / "data" / "reviews.csv"


def test_url_stays_a_url(load_insurer):
    url = "https://files.larkspur.example/reviews.csv?signature=a%2Fb"

    assert load_insurer(reviews_file=url).reviews_file == url


def test_byte_order_mark_and_crlf_give_the_same_configuration(tmp_path):
    path = write_insurers_file(tmp_path, build_insurer_table())
    expected = load_insurers(path)

    path.write_bytes(codecs.BOM_UTF8 + path.read_bytes().replace(b"\n", b"\r\n"))

    assert load_insurers(path) == expected


def test_single_value_stands_for_a_list(load_insurer):
    assert load_insurer(plan_attributes_files="plans.csv") == load_insurer()


def test_plan_ids_become_trimmed_uppercase_text(load_insurer):
    insurer = load_insurer(networks=[build_network_table(plan_ids=[" 11111tx001 ", 22222])])

    assert insurer.networks[0].plan_ids == ["11111TX001", "22222"]


def test_allowed_host_can_be_written_as_a_url(load_insurer):
    insurer = load_insurer(allowed_hosts=["https://Files.Larkspur.example/mrf/", "*.cdn.example"])

    assert insurer.allowed_hosts == ["files.larkspur.example", "*.cdn.example"]


def test_unknown_key_is_named(load_insurer):
    with pytest.raises(SourceError, match=r"insurers\[0\].networks\[0\].rate_file: unknown key"):
        load_insurer(networks=[build_network_table(rate_file="rates.json")])


def test_missing_key_is_named(load_insurer):
    with pytest.raises(SourceError, match=r"insurers\[0\].client_id: missing key"):
        load_insurer(client_id=None)


def test_duplicate_insurer_id_is_named(tmp_path):
    path = write_insurers_file(tmp_path, build_insurer_table(), build_insurer_table())

    with pytest.raises(SourceError, match="duplicate insurer id: larkspur"):
        load_insurers(path)


def test_duplicate_network_id_is_named(load_insurer):
    with pytest.raises(SourceError, match="duplicate network id: ppo"):
        load_insurer(networks=[build_network_table(), build_network_table(plan_ids=["22222"])])


def test_plan_cannot_belong_to_two_networks(load_insurer):
    networks = [build_network_table(), build_network_table(id="hmo", plan_ids=["11111"])]

    with pytest.raises(SourceError, match="11111TX001 matches the plan_ids of two networks"):
        load_insurer(networks=networks)


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"network_ids": None}, "needs network_ids"),
        ({"format": "marketplace"}, "remove network_ids"),
        ({"format": "plan-net-api"}, "needs one source, the FHIR base URL"),
        ({"api_key": {"header": "X-APIKEY", "key_variable": "KEY"}}, "reads public files"),
        ({"format": "fhir"}, "'plan-net-api' or 'marketplace'"),
    ],
)
def test_directory_keys_must_fit_the_format(load_insurer, overrides, expected_message):
    with pytest.raises(SourceError, match=expected_message):
        load_insurer(networks=[build_network_table(directory=build_directory_table(**overrides))])


def test_secret_in_place_of_a_variable_name_is_refused_without_printing_it(load_insurer):
    with pytest.raises(SourceError, match="client_secret_variable") as error_info:
        load_insurer(client_secret_variable="s3cr3t-value")

    assert "s3cr3t" not in str(error_info.value)


def test_syntax_error_names_its_line(tmp_path):
    path = tmp_path / "insurers.toml"
    path.write_text("[[insurers]]\nid = “larkspur”\n")

    with pytest.raises(SourceError, match=r"invalid TOML.*line 2"):
        load_insurers(path)


def test_utf16_file_is_refused_with_the_remedy(tmp_path):
    path = tmp_path / "insurers.toml"
    path.write_text("[[insurers]]", encoding="utf-16")

    with pytest.raises(SourceError, match="save the file as UTF-8"):
        load_insurers(path)


def test_missing_file_is_named(tmp_path):
    with pytest.raises(SourceError, match=r"absent\.toml: No such file"):
        load_insurers(tmp_path / "absent.toml")
