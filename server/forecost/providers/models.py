import datetime

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, SmallInteger
from sqlalchemy.orm import Mapped, mapped_column

from forecost.extensions import Model
from forecost.plans.models import Insurer


class Review(Model):
    """A review of an NPI. It applies to each of the NPI's addresses."""

    __tablename__ = "review"
    __table_args__ = (
        CheckConstraint("stars BETWEEN 1 AND 5", name="stars"),
        Index(None, "insurer_id", "npi", "date", "id"),
    )

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    insurer_id: Mapped[str] = mapped_column(ForeignKey(Insurer.id))
    npi: Mapped[int] = mapped_column(BigInteger)
    stars: Mapped[int] = mapped_column(SmallInteger)
    text: Mapped[str]
    date: Mapped[datetime.date]
