"""The stored data from which a member's benefits are calculated."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy import and_, bindparam, select

from forecost.benefits.corrections import Corrections
from forecost.benefits.models import ClaimSummary, CoverageCorrections
from forecost.extensions import db
from forecost.links.current import validate_link
from forecost.links.models import InsuranceLink
from forecost.users.sessions import get_current_user

CACHE_LIFETIME = timedelta(hours=24)

# Built once, because every search runs it. The link's relationships join its coverage and plan.
_STATEMENT = (
    select(InsuranceLink, ClaimSummary, CoverageCorrections)
    .select_from(InsuranceLink)
    .outerjoin(
        ClaimSummary,
        and_(
            ClaimSummary.link_id == InsuranceLink.id,
            ClaimSummary.coverage_id == InsuranceLink.coverage_id,
        ),
    )
    .outerjoin(CoverageCorrections, CoverageCorrections.coverage_id == InsuranceLink.coverage_id)
    .where(InsuranceLink.user_id == bindparam("user_id"))
    .execution_options(populate_existing=True)
)


@dataclass(frozen=True)
class CachedBenefits:
    link: InsuranceLink
    # None until the claims of the link's current coverage have been read.
    summary: ClaimSummary | None
    corrections: Corrections

    @property
    def is_stale(self) -> bool:
        return (
            self.summary is None
            or datetime.now(UTC) - self.summary.fetched_at >= CACHE_LIFETIME
            or self.link.retry_at is not None
            or not self.link.has_current_coverage
        )


def load_cached_benefits() -> CachedBenefits:
    """Load the current user's data in one statement, or raise the error of a plan route."""
    row = db.session.execute(_STATEMENT, {"user_id": get_current_user().id}).one_or_none()
    link, summary, corrections_row = row or (None, None, None)
    corrections = corrections_row.corrections if corrections_row else Corrections()
    return CachedBenefits(validate_link(link), summary, corrections)
