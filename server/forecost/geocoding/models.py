from sqlalchemy.orm import Mapped, mapped_column

from forecost.extensions import Model


class ZipCode(Model):
    __tablename__ = "zip_code"

    code: Mapped[str] = mapped_column(primary_key=True)
    city: Mapped[str]
    state: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]


class City(Model):
    """One name of a city. "nyc" and "newyork" are two rows."""

    __tablename__ = "city"

    search_key: Mapped[str] = mapped_column(primary_key=True)
    state: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    # A proxy for the population, which the source data lacks.
    zip_code_count: Mapped[int]
