"""Geocodes buildings once, and never lets the geocoder stall an import."""

import logging
import time
from datetime import timedelta
from functools import cached_property

from sqlalchemy import or_, select
from sqlalchemy.dialects.postgresql import insert

from forecost.clients.geocoder import GeocoderUnavailableError
from forecost.extensions import db
from forecost.geocoding.places import Position, geocode_address
from forecost.imports.directories.validity import Validity
from forecost.imports.models import GeocodedAddress
from forecost.settings import get_settings

MAXIMUM_CONSECUTIVE_FAILURES = 3
MAXIMUM_SECONDS_PER_IMPORT = 30 * 60
NO_MATCH_LIFETIME = timedelta(days=90)

logger = logging.getLogger(__name__)


class CachingGeocoder:
    """Serves one import. What it leaves ungeocoded, the next day's sync continues."""

    def __init__(self, validity: Validity) -> None:
        self._validity = validity
        self._is_configured = get_settings().geocoder_url is not None
        self._consecutive_failure_count = 0
        self._elapsed_seconds = 0.0

    def find_position(self, address: str) -> Position | None:
        if self._is_configured and address not in self._positions:
            if self._is_within_limits():
                self._request_position(address)
            if address not in self._positions:
                self._validity.limit_to(self._validity.today)
        return self._positions.get(address)

    @cached_property
    def _positions(self) -> dict[str, Position | None]:
        is_recent = GeocodedAddress.geocoded_on > self._validity.today - NO_MATCH_LIFETIME
        rows = db.session.execute(
            select(GeocodedAddress.address, GeocodedAddress.lat, GeocodedAddress.lng).where(
                or_(GeocodedAddress.lat.is_not(None), is_recent)
            )
        )
        return {address: Position(lat, lng) if lat and lng else None for address, lat, lng in rows}

    def _is_within_limits(self) -> bool:
        return (
            self._consecutive_failure_count < MAXIMUM_CONSECUTIVE_FAILURES
            and self._elapsed_seconds < MAXIMUM_SECONDS_PER_IMPORT
        )

    def _request_position(self, address: str) -> None:
        start_time = time.monotonic()
        try:
            self._save_position(address, geocode_address(address))
            self._consecutive_failure_count = 0
        except GeocoderUnavailableError as error:
            logger.warning("The geocoder is unavailable: %s", error)
            self._consecutive_failure_count += 1
        self._elapsed_seconds += time.monotonic() - start_time

    def _save_position(self, address: str, position: Position | None) -> None:
        lat, lng = position or (None, None)
        values = {"lat": lat, "lng": lng, "geocoded_on": self._validity.today}
        db.session.execute(
            insert(GeocodedAddress)
            .values(address=address, **values)
            .on_conflict_do_update(index_elements=[GeocodedAddress.address], set_=values)
        )
        db.session.commit()
        self._positions[address] = position
