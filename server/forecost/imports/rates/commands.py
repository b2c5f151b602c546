"""`flask rates`: commands that read rate files and write nothing."""

import json
from pathlib import Path

import click
from flask.cli import AppGroup

from forecost.catalog.lookup import find_service
from forecost.clients.downloads import Downloader
from forecost.clients.host_policy import get_host
from forecost.command_errors import report_command_errors
from forecost.imports.rates.inspection import inspect_price
from forecost.settings import get_settings

NPI_RANGE = click.IntRange(10**9, 10**10 - 1)

rates_cli = AppGroup("rates", help="Examine insurers' rate files.")


@rates_cli.command("inspect")
@click.argument("file")
@click.option("--npi", type=NPI_RANGE, required=True, help="The provider's 10-digit NPI.")
@click.option("--code", required=True, help="A service code of the catalog, such as 70551.")
@click.option(
    "--taxonomy",
    "taxonomy_codes",
    required=True,
    multiple=True,
    help="The provider's NUCC code. Repeat it for secondary codes.",
)
@click.option(
    "--allowed-host",
    "allowed_hosts",
    multiple=True,
    help="A host that redirects and remote provider references may name. Repeatable.",
)
@report_command_errors()
def inspect_rates(
    file: str, npi: int, code: str, taxonomy_codes: tuple[str, ...], allowed_hosts: tuple[str, ...]
) -> None:
    """Print, as JSON, the price that the in-network FILE (a path or URL) gives one provider."""
    service = find_service(code.strip().lower()) or find_service(code.strip().upper())
    if service is None:
        raise click.BadParameter(f"{code} is not in the catalog.", param_hint="--code")
    taxonomy_codes = tuple(taxonomy_code.strip().upper() for taxonomy_code in taxonomy_codes)
    source = file if "://" in file else Path(file)
    try:
        hosts = [*allowed_hosts, get_host(source)] if isinstance(source, str) else allowed_hosts
        downloader = Downloader(hosts, scratch_directory=get_settings().scratch_directory)
    except ValueError as error:
        raise click.UsageError(f"Invalid host in FILE or --allowed-host: {error}") from None
    report = inspect_price(source, downloader, service, npi, taxonomy_codes)
    click.echo(json.dumps(report, indent=2))
