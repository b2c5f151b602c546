import pytest

from tests.support.insurers_file import build_network_table


@pytest.mark.parametrize("rate_files", [None, []], ids=["absent", "empty"])
def test_sync_needs_no_reviews_rate_files_or_geocoder(
    run_command, configure_insurer, settings, rate_files
):
    settings.geocoder_url = None
    configure_insurer(reviews_file=None, networks=[build_network_table(rate_files=rate_files)])

    result = run_command("sync")

    assert result.exit_code == 0
    assert "providers: 1, prices: 0" in result.output


def test_missing_scratch_directory_is_named(run_command, settings, tmp_path):
    settings.scratch_directory = tmp_path / "absent"

    assert f"cause: {settings.scratch_directory}" in run_command("sync").output
