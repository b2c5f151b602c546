"""Matches the plan that a Coverage names to an imported plan."""

import re
from collections.abc import Mapping

from forecost.clients.fhir_resources import CoverageClass
from forecost.text import tokenize_text

# A normalized HIOS id: issuer, state, product and plan, and an optional variant.
HIOS_ID_PATTERN = re.compile(r"\d{5}[a-z]{2}\d{7}(\d{2})?")


def match_plan(plan: CoverageClass, plan_names_by_id: Mapping[str, str]) -> str | None:
    """Return the id of the only matching plan, or None if no plan or several plans match."""
    plan_ids = _find_candidates(plan, plan_names_by_id)
    return plan_ids[0] if len(plan_ids) == 1 else None


def _find_candidates(plan: CoverageClass, names_by_id: Mapping[str, str]) -> list[str]:
    id_key, name_key = _build_key(plan.value), _build_key(plan.name)
    if HIOS_ID_PATTERN.fullmatch(id_key):
        # Variants share a name, so the name of an unknown variant would match a wrong one.
        return [plan_id for plan_id in names_by_id if _build_key(plan_id).startswith(id_key)]
    id_matches = [plan_id for plan_id in names_by_id if _build_key(plan_id) == id_key]
    if id_matches or not name_key:
        return id_matches
    return [plan_id for plan_id, name in names_by_id.items() if _build_key(name) == name_key]


def _build_key(text: str) -> str:
    # "Silver" and "Silver+" are different plans.
    return "".join(tokenize_text(text.replace("+", "plus")))
