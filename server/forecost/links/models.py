import secrets
from datetime import UTC, date, datetime
from functools import partial
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint, and_
from sqlalchemy.orm import Mapped, foreign, mapped_column, relationship

from forecost.extensions import Model
from forecost.links.schemas import LinkStatus
from forecost.plans.models import Insurer, Plan
from forecost.users.models import User

_generate_token = partial(secrets.token_urlsafe, 32)


class LinkAttempt(Model):
    """One login at an insurer. If it succeeds, the new link takes its id."""

    __tablename__ = "link_attempt"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    insurer_id: Mapped[str] = mapped_column(ForeignKey(Insurer.id))
    status: Mapped[LinkStatus] = mapped_column(default=LinkStatus.PENDING)
    state: Mapped[str] = mapped_column(default=_generate_token)
    code_verifier: Mapped[str] = mapped_column(default=_generate_token)
    expires_at: Mapped[datetime]

    insurer: Mapped[Insurer] = relationship(lazy="joined", innerjoin=True)


class MemberCoverage(Model):
    """A coverage in one plan year. It outlives links, so that the member's entries do too."""

    __tablename__ = "member_coverage"
    __table_args__ = (UniqueConstraint("user_id", "coverage_hash", "starts_on"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    insurer_id: Mapped[str] = mapped_column(ForeignKey(Insurer.id))
    coverage_hash: Mapped[str]
    starts_on: Mapped[date]
    resets_on: Mapped[date]
    plan_year: Mapped[int]
    # Not a foreign key, because an import replaces the insurer's plans.
    plan_id: Mapped[str | None]
    is_plan_chosen_by_member: Mapped[bool] = mapped_column(default=False)

    plan: Mapped[Plan | None] = relationship(
        primaryjoin=lambda: and_(
            foreign(MemberCoverage.insurer_id) == Plan.insurer_id,
            foreign(MemberCoverage.plan_year) == Plan.year,
            foreign(MemberCoverage.plan_id) == Plan.id,
        ),
        lazy="joined",
        viewonly=True,
    )

    @property
    def has_ended(self) -> bool:
        return datetime.now(UTC).date() >= self.resets_on


class InsuranceLink(Model):
    """A user's one link, whose status is linked or expired."""

    __tablename__ = "insurance_link"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), unique=True)
    insurer_id: Mapped[str] = mapped_column(ForeignKey(Insurer.id))
    # None while the insurer lists no active coverage.
    coverage_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(MemberCoverage.id, ondelete="CASCADE"), index=True
    )
    status: Mapped[LinkStatus]
    link_token: Mapped[str] = mapped_column(default=_generate_token)
    encrypted_grant: Mapped[bytes]
    patient_hash: Mapped[str]
    member_id_last4: Mapped[str | None]
    linked_at: Mapped[datetime]
    expires_at: Mapped[datetime | None]
    # Set while the latest read of the insurer's data has failed or has found no coverage.
    retry_at: Mapped[datetime | None]

    insurer: Mapped[Insurer] = relationship(lazy="joined", innerjoin=True)
    coverage: Mapped[MemberCoverage | None] = relationship(lazy="joined")

    @property
    def has_current_coverage(self) -> bool:
        return self.coverage is not None and not self.coverage.has_ended

    @property
    def is_in_backoff(self) -> bool:
        return self.retry_at is not None and datetime.now(UTC) < self.retry_at
