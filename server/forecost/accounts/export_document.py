"""Collects everything that the server holds about a user, except credentials and hashes."""

from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import select

from forecost.benefits.models import ClaimSummary, CoverageCorrections
from forecost.extensions import Model, db
from forecost.links.models import InsuranceLink, LinkAttempt, MemberCoverage
from forecost.links.queries import find_link
from forecost.users.models import User, UserSession

Section = dict[str, object]


def build_export_document(user_id: UUID) -> str:
    link = find_link(user_id)
    sessions = db.session.scalars(select(UserSession).filter_by(user_id=user_id))
    attempts = db.session.scalars(select(LinkAttempt).filter_by(user_id=user_id))
    coverages = db.session.scalars(
        select(MemberCoverage).filter_by(user_id=user_id).order_by(MemberCoverage.starts_on)
    )
    document = {
        "account": _describe_user(db.session.get_one(User, user_id)),
        "sessions": [_read_fields(session, "created_at", "expires_at") for session in sessions],
        "insurer_logins": [
            _read_fields(attempt, "insurer_id", "status", "expires_at") for attempt in attempts
        ],
        "insurance_link": _describe_link(link) if link else None,
        "coverages": [_describe_coverage(coverage) for coverage in coverages],
    }
    return to_json(document, indent=2, by_alias=False).decode()


def _describe_user(user: User) -> Section:
    return _read_fields(
        user, "id", "auth_provider", "subject", "display_name", "email", "created_at"
    )


def _describe_link(link: InsuranceLink) -> Section:
    return {
        "insurer_name": link.insurer.name,
        **_read_fields(link, "insurer_id", "member_id_last4", "status", "linked_at", "expires_at"),
    }


def _describe_coverage(coverage: MemberCoverage) -> Section:
    summary = db.session.scalar(select(ClaimSummary).filter_by(coverage_id=coverage.id))
    corrections = db.session.get(CoverageCorrections, coverage.id)
    return {
        **_read_fields(coverage, "insurer_id", "plan_year", "starts_on", "resets_on", "plan_id"),
        "plan_name": coverage.plan.name if coverage.plan else None,
        "is_plan_chosen_by_member": coverage.is_plan_chosen_by_member,
        "claim_totals": _describe_claim_summary(summary) if summary else None,
        "corrections": corrections.corrections_json if corrections else None,
    }


def _describe_claim_summary(summary: ClaimSummary) -> Section:
    return _read_fields(summary, "cost_shares", "latest_claim_date", "fetched_at")


def _read_fields(row: Model, *names: str) -> Section:
    return {name: getattr(row, name) for name in names}
