"""What an import needs from geocoding: the ZIP code and city tables, and positions."""

from typing import NamedTuple

from psycopg.sql import SQL, Identifier
from sqlalchemy import exists, select, text

from forecost.clients.geocoder import search_addresses
from forecost.extensions import db
from forecost.geocoding.models import City, ZipCode
from forecost.geocoding.parsing import build_city_key
from forecost.geocoding.postal_data import (
    Record,
    build_city_rows,
    build_zip_code_rows,
    read_postal_records,
)


class Position(NamedTuple):
    lat: float
    lng: float


def load_places() -> None:
    """Fill the ZIP code and city tables if they are empty, and commit."""
    # Concurrent imports wait here, so that only one loads. The lock does not block readers.
    db.session.execute(text("LOCK TABLE zip_code IN EXCLUSIVE MODE"))
    if not db.session.scalar(select(exists(ZipCode))):
        records = read_postal_records()
        _copy_rows(ZipCode.__tablename__, build_zip_code_rows(records))
        _copy_rows(City.__tablename__, build_city_rows(records))
    db.session.commit()


def get_zip_positions() -> dict[str, Position]:
    rows = db.session.execute(select(ZipCode.code, ZipCode.lat, ZipCode.lng))
    return {code: Position(lat, lng) for code, lat, lng in rows}


def find_city_position(name: str, state: str) -> Position | None:
    city = db.session.get(City, (build_city_key(name), state.upper()))
    return Position(city.lat, city.lng) if city else None


def geocode_address(address: str) -> Position | None:
    """Return None unless the geocoder knows the street. Raises `GeocoderUnavailableError`."""
    for result in search_addresses(address, limit=1):
        if result.address.road:
            return Position(result.lat, result.lon)
    return None


def _copy_rows(table_name: str, rows: list[Record]) -> None:
    columns = SQL(", ").join(Identifier(column) for column in rows[0])
    statement = SQL("COPY {} ({}) FROM STDIN").format(Identifier(table_name), columns)
    with db.session.connection().connection.cursor().copy(statement) as copy:
        for row in rows:
            copy.write_row(list(row.values()))
