from datetime import date
from functools import cached_property
from typing import Any

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from forecost.extensions import Model
from forecost.plans.terms import PlanTerms


class Insurer(Model):
    __tablename__ = "insurer"

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    fhir_base_url: Mapped[str]
    client_id: Mapped[str]
    # The name of the environment variable that holds the secret. None for a public client.
    client_secret_variable: Mapped[str | None]
    # Separated by spaces, as OAuth sends them.
    scopes: Mapped[str]
    # The insurers file no longer lists it, so it accepts no new link.
    is_retired: Mapped[bool] = mapped_column(default=False)


class Network(Model):
    """The providers and prices that a set of plans shares."""

    __tablename__ = "network"
    __table_args__ = (UniqueConstraint("insurer_id", "key"),)

    id: Mapped[int] = mapped_column(primary_key=True)
    insurer_id: Mapped[str] = mapped_column(ForeignKey(Insurer.id))
    # The network's id in the insurers file.
    key: Mapped[str]
    prices_as_of: Mapped[date | None]


class Plan(Model):
    __tablename__ = "plan"

    insurer_id: Mapped[str] = mapped_column(ForeignKey(Insurer.id), primary_key=True)
    year: Mapped[int] = mapped_column(primary_key=True)
    # For a marketplace plan, the HIOS id with its variant suffix: 40220TX0080024-01.
    id: Mapped[str] = mapped_column(primary_key=True)
    network_id: Mapped[int] = mapped_column(ForeignKey(Network.id))
    name: Mapped[str]
    terms_json: Mapped[dict[str, Any]] = mapped_column(JSONB)

    network: Mapped[Network] = relationship(lazy="joined", innerjoin=True)

    @cached_property
    def terms(self) -> PlanTerms:
        return PlanTerms.model_validate(self.terms_json)
