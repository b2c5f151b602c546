"""Joins the two CMS plan files into the terms of each plan variant."""

from collections import Counter
from collections.abc import Collection, Iterable, Iterator
from pathlib import Path
from typing import NamedTuple

from forecost.errors import SourceError
from forecost.imports.csv_files import CsvRow, read_csv_rows
from forecost.imports.plans import attributes, benefits
from forecost.imports.plans.cost_sharing import UnreadableTermError
from forecost.plans.terms import PlanTerms


class PlanKey(NamedTuple):
    year: int
    plan_id: str


class FiledPlan(NamedTuple):
    name: str
    terms: PlanTerms
    attribute_cells: dict[str, str]


def read_plans(
    attribute_paths: Iterable[Path],
    benefit_paths: Iterable[Path],
    plan_prefixes: tuple[str, ...],
    discards: Counter[str],
) -> dict[PlanKey, FiledPlan]:
    """Return the medical plans whose id starts with one of `plan_prefixes`."""
    plans = _read_attributes(attribute_paths, plan_prefixes, discards)
    rows = _read_plan_rows(
        benefit_paths, benefits.REQUIRED_COLUMNS, benefits.OPTIONAL_COLUMNS, plan_prefixes
    )
    for key, cells in rows:
        plan, category = plans.get(key), benefits.find_category(cells["BenefitName"])
        if plan is None or category is None:
            continue
        try:
            terms = benefits.parse_benefit_terms(category, cells, plan.attribute_cells)
        except UnreadableTermError as error:
            discards[f"benefit left unknown: {error}"] += 1
        else:
            plan.terms.benefits[category] = terms
    return plans


def _read_attributes(
    paths: Iterable[Path], plan_prefixes: tuple[str, ...], discards: Counter[str]
) -> dict[PlanKey, FiledPlan]:
    plans = {}
    rows = _read_plan_rows(
        paths, attributes.REQUIRED_COLUMNS, attributes.OPTIONAL_COLUMNS, plan_prefixes
    )
    for key, cells in rows:
        if attributes.parse_flag(cells["DentalOnlyPlan"]):
            discards["dental-only plan"] += 1
            continue
        name = cells["PlanVariantMarketingName"] or cells["PlanMarketingName"]
        plans[key] = FiledPlan(name, attributes.parse_plan_terms(cells, discards), cells)
    return plans


def _read_plan_rows(
    paths: Iterable[Path],
    required_columns: Collection[str],
    optional_columns: Collection[str],
    plan_prefixes: tuple[str, ...],
) -> Iterator[tuple[PlanKey, dict[str, str]]]:
    for path in paths:
        for row in read_csv_rows(path, required_columns, optional_columns):
            plan_id = row.cells["PlanId"].upper()
            if plan_id.startswith(plan_prefixes):
                yield PlanKey(_parse_year(path, row), plan_id), row.cells


def _parse_year(path: Path, row: CsvRow) -> int:
    text = row.cells["BusinessYear"].removesuffix(".0")
    if not (text.isdecimal() and len(text) == 4):
        raise SourceError(
            path, f"line {row.line_number}: BusinessYear {text!r} is not a four-digit year"
        )
    return int(text)
