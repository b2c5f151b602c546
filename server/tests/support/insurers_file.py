"""Writes insurers files."""

import json

from tests.support.directories import NETWORK_ID


def build_directory_table(**overrides):
    table = {
        "format": "plan-net-files",
        "sources": ["directory.ndjson"],
        "network_ids": [NETWORK_ID],
    }
    return table | overrides


def build_network_table(**overrides):
    return {
        "id": "ppo",
        "plan_ids": ["11111TX001"],
        "rate_files": ["rates.json"],
        "directory": build_directory_table(),
    } | overrides


def build_insurer_table(**overrides):
    return {
        "id": "larkspur",
        "name": "Larkspur Health",
        "fhir_base_url": "https://fhir.larkspur.example",
        "client_id": "forecost",
        "plan_attributes_files": ["plans.csv"],
        "plan_benefits_files": ["benefits.csv"],
        "networks": [build_network_table()],
    } | overrides


def write_insurers_file(directory, *insurer_tables):
    lines = []
    for table in insurer_tables:
        lines += ["[[insurers]]", *_format_pairs(table)]
    path = directory / "insurers.toml"
    path.write_text("\n".join(lines))
    return path


def _format_pairs(table):
    return [f"{key} = {_format_value(value)}" for key, value in table.items() if value is not None]


def _format_value(value):
    if isinstance(value, dict):
        return f"{{ {', '.join(_format_pairs(value))} }}"
    if isinstance(value, list):
        return f"[{', '.join(map(_format_value, value))}]"
    return json.dumps(value, default=str)
