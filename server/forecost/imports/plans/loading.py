"""Stores an insurer's plans."""

from collections import Counter
from collections.abc import Mapping, Sequence
from pathlib import Path

from sqlalchemy import delete, or_

from forecost.errors import SourceError
from forecost.extensions import db
from forecost.imports.plans.reading import FiledPlan, PlanKey, read_plans
from forecost.plans.models import Plan


def replace_plans(
    insurer_id: str,
    attribute_paths: Sequence[Path],
    benefit_paths: Sequence[Path],
    network_id_by_prefix: Mapping[str, int],
    discards: Counter[str],
) -> int:
    """Replace the plans of each year that the files hold, and return their number.

    Other years stay, because a July-to-June plan is in force after its file is removed. The plans
    of a removed network do not, because its prices are no longer updated.
    """
    plans = read_plans(attribute_paths, benefit_paths, tuple(network_id_by_prefix), discards)
    if not plans:
        raise SourceError(
            _join_paths(attribute_paths),
            f"no medical plan has an id that starts with {', '.join(network_id_by_prefix)}",
        )
    _require_benefits(plans, benefit_paths)

    is_obsolete = or_(
        Plan.year.in_({key.year for key in plans}),
        Plan.network_id.not_in(network_id_by_prefix.values()),
    )
    db.session.execute(delete(Plan).where(Plan.insurer_id == insurer_id, is_obsolete))
    db.session.add_all(
        Plan(
            insurer_id=insurer_id,
            year=key.year,
            id=key.plan_id,
            network_id=_select_network_id(key.plan_id, network_id_by_prefix),
            name=plan.name,
            terms_json=plan.terms.model_dump(mode="json"),
        )
        for key, plan in plans.items()
    )
    db.session.commit()
    return len(plans)


def _require_benefits(plans: Mapping[PlanKey, FiledPlan], benefit_paths: Sequence[Path]) -> None:
    for key, plan in plans.items():
        if not plan.terms.benefits:
            raise SourceError(
                _join_paths(benefit_paths),
                f"Plan {key.plan_id} of {key.year} has no readable benefit; "
                "the file may be truncated or belong to another year",
            )


def _select_network_id(plan_id: str, network_id_by_prefix: Mapping[str, int]) -> int:
    longest_prefix = max(filter(plan_id.startswith, network_id_by_prefix), key=len)
    return network_id_by_prefix[longest_prefix]


def _join_paths(paths: Sequence[Path]) -> str:
    return ", ".join(map(str, paths))
