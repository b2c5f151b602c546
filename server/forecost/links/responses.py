from datetime import UTC, datetime

from forecost.links.models import InsuranceLink
from forecost.links.schemas import LinkResponse


def build_link_response(link: InsuranceLink) -> LinkResponse:
    coverage = link.coverage
    plan = coverage.plan if coverage else None
    return LinkResponse(
        id=link.id,
        user_id=link.user_id,
        insurer_id=link.insurer_id,
        insurer_name=link.insurer.name,
        has_active_coverage=coverage is not None,
        plan_id=plan.id if plan else None,
        plan_name=plan.name if plan else None,
        member_id_last4=link.member_id_last4,
        plan_year=coverage.plan_year if coverage else datetime.now(UTC).year,
        status=link.status,
        link_token=link.link_token,
        linked_at=link.linked_at,
        expires_at=link.expires_at,
    )
