from datetime import date, datetime

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSON
from sqlalchemy.orm import Mapped, mapped_column

from forecost.extensions import Model
from forecost.plans.models import Insurer


class ImportStatus(Model):
    """What an insurer's plans, its reviews or one network holds, and how its last sync ended."""

    __tablename__ = "import_status"
    __table_args__ = (UniqueConstraint("insurer_id", "dataset"),)

    id: Mapped[int] = mapped_column(primary_key=True)
    insurer_id: Mapped[str] = mapped_column(ForeignKey(Insurer.id))
    # "plans", "reviews" or "network ID".
    dataset: Mapped[str]

    # The last attempt.
    checked_at: Mapped[datetime | None]
    # Saved as each step begins, so that it remains when the process is killed.
    unfinished_step: Mapped[str | None]
    error: Mapped[str | None]

    # The last successful import.
    imported_at: Mapped[datetime | None]
    fingerprint: Mapped[str | None]
    # By URL. The files that an index names can change while the index does not.
    linked_fingerprints: Mapped[dict[str, str | None]] = mapped_column(JSON, default=dict)
    # After this day, the same files give another result.
    valid_through: Mapped[date | None]
    kept_counts: Mapped[dict[str, int]] = mapped_column(JSON, default=dict)
    discard_counts: Mapped[dict[str, int]] = mapped_column(JSON, default=dict)


class GeocodedAddress(Model):
    """The geocoder's answer for a provider's building. Null coordinates mean no match."""

    __tablename__ = "geocoded_address"

    address: Mapped[str] = mapped_column(primary_key=True)
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    geocoded_on: Mapped[date]
