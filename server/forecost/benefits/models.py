from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from forecost.benefits.claim_amounts import CostShares
from forecost.benefits.corrections import Corrections
from forecost.extensions import Model
from forecost.links.models import InsuranceLink, MemberCoverage


class ClaimSummary(Model):
    """The cached sums of a link's claims. The claims themselves are never stored."""

    __tablename__ = "claim_summary"

    link_id: Mapped[UUID] = mapped_column(
        ForeignKey(InsuranceLink.id, ondelete="CASCADE"), primary_key=True
    )
    # The sums apply only while this is the link's coverage.
    coverage_id: Mapped[UUID] = mapped_column(
        ForeignKey(MemberCoverage.id, ondelete="CASCADE"), index=True
    )
    # None when the claims state no cost share.
    cost_shares_json: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    latest_claim_date: Mapped[date | None]
    fetched_at: Mapped[datetime]

    @property
    def cost_shares(self) -> CostShares | None:
        return CostShares.model_validate(self.cost_shares_json) if self.cost_shares_json else None


class CoverageCorrections(Model):
    __tablename__ = "coverage_corrections"

    coverage_id: Mapped[UUID] = mapped_column(
        ForeignKey(MemberCoverage.id, ondelete="CASCADE"), primary_key=True
    )
    corrections_json: Mapped[dict[str, Any]] = mapped_column(JSONB)

    @property
    def corrections(self) -> Corrections:
        return Corrections.model_validate(self.corrections_json)

    @corrections.setter
    def corrections(self, corrections: Corrections) -> None:
        self.corrections_json = corrections.model_dump(mode="json", exclude_none=True)
