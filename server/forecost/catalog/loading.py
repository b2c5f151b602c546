"""Reads the files in `data`, whose README describes their columns."""

import csv
import tomllib
from importlib.resources import files
from typing import Any

from forecost.catalog.models import (
    BenefitCategory,
    PricingType,
    Service,
    ServiceCategory,
    ServiceGroup,
    Specialty,
)

_DATA_DIRECTORY = files("forecost.catalog") / "data"


def load_specialties() -> list[Specialty]:
    return [
        Specialty(
            code=row["code"],
            label=row["label"],
            synonyms=_split_synonyms(row["synonyms"]),
            taxonomy_prefixes=tuple(row["taxonomy_prefixes"].split()),
            visit_category=BenefitCategory(row["visit_category"]),
        )
        for row in _read_csv("specialties.csv")
    ]


def load_groups() -> list[ServiceGroup]:
    return [
        ServiceGroup(
            code=row["code"],
            label=row["label"],
            description=row["description"],
            synonyms=_split_synonyms(row["synonyms"]),
        )
        for row in _read_csv("groups.csv")
    ]


def load_services() -> list[Service]:
    """Return the services of all categories, ordered by rank and then by row."""
    profiles = _read_toml("profiles.toml")
    provider_sets = _read_toml("provider_sets.toml")
    rows = [
        {**row, "category": category}
        for category in ServiceCategory
        for row in _read_csv(f"services/{category}.csv")
    ]
    rows.sort(key=lambda row: int(row["rank"]))
    return [_build_service(row, profiles[row["profile"]], provider_sets) for row in rows]


def _build_service(
    row: dict[str, str], profile: dict[str, Any], provider_sets: dict[str, list[str]]
) -> Service:
    benefit_category = profile.get("benefit_category")
    return Service(
        code=row["code"],
        billing_code=row["code"].partition("-")[0],
        label=row["label"],
        short_label=row["label"].partition(",")[0],
        description=row["description"],
        synonyms=_split_synonyms(row["synonyms"]),
        category=ServiceCategory(row["category"]),
        group_code=row["group"] or None,
        variant_label=row["variant"] or None,
        pricing_type=PricingType(profile["pricing_type"]),
        benefit_category=BenefitCategory(benefit_category) if benefit_category else None,
        specialty_codes=frozenset(
            code for name in row["providers"].split() for code in provider_sets.get(name, [name])
        ),
        allows_office_delivery=profile.get("allows_office_delivery", True),
        units_per_visit=profile.get("units_per_visit", 1),
        needs_prior_authorization=profile.get("needs_prior_authorization", False),
        preventive_condition=profile.get("preventive_condition"),
        counterpart_code=row["counterpart"] or None,
    )


def _split_synonyms(cell: str) -> tuple[str, ...]:
    return tuple(cell.split("; ")) if cell else ()


def _read_csv(path: str) -> list[dict[str, str]]:
    return list(csv.DictReader((_DATA_DIRECTORY / path).read_text("utf-8").splitlines()))


def _read_toml(path: str) -> dict[str, Any]:
    return tomllib.loads((_DATA_DIRECTORY / path).read_text("utf-8"))
