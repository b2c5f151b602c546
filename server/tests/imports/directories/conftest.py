import pytest

from forecost.geocoding.places import load_places
from forecost.imports.configuration.loading import load_insurers
from forecost.imports.directories.reading import create_read_context, read_directory
from forecost.imports.downloaders import create_downloader
from tests.support.directories import build_doctor_directory, format_ndjson
from tests.support.insurers_file import (
    build_directory_table,
    build_insurer_table,
    build_network_table,
    write_insurers_file,
)


@pytest.fixture
def read_entries(app_context, settings, tmp_path, discards):
    """Reads the directory that the given keys configure. No geocoder is configured."""
    settings.geocoder_url = None
    load_places()

    def read(**directory_keys):
        network = build_network_table(directory=build_directory_table(**directory_keys))
        path = write_insurers_file(tmp_path, build_insurer_table(networks=[network]))
        [insurer] = load_insurers(path)
        context = create_read_context(create_downloader(insurer), discards)
        return list(read_directory(insurer, insurer.networks[0], context))

    return read


@pytest.fixture
def read_resources(read_entries, tmp_path):
    def read(*resources):
        (tmp_path / "directory.ndjson").write_text(format_ndjson(resources))
        return read_entries()

    return read


@pytest.fixture
def read_doctor(read_resources):
    """Reads a directory of one doctor, in which the given resources replace the default ones."""

    def read(*resources):
        resources_by_key = {
            (resource["resourceType"], resource["id"]): resource
            for resource in (*build_doctor_directory(), *resources)
        }
        return read_resources(*resources_by_key.values())

    return read
