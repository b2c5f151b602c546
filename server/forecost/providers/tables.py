"""The tables that hold each network's providers and prices, one partition per network.

Rows are never updated: an import replaces all partitions of a network in one transaction. The
tables have no foreign keys, because attaching a partition would validate them under that
transaction's exclusive lock.

An office visit can match 100,000 providers, and reading a row for each is too slow. A row of an
`_index` table therefore holds all matches in one map cell, as fixed-size binary `records`.
"""

import re
from enum import StrEnum
from typing import Any

import numpy as np
from sqlalchemy import (
    BigInteger,
    Boolean,
    Column,
    Date,
    Double,
    Enum,
    Index,
    Integer,
    LargeBinary,
    SmallInteger,
    Table,
    Text,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.schema import SchemaItem

from forecost.catalog.models import BenefitCategory
from forecost.extensions import Model
from forecost.providers.records import BillingSide, Gender, PriceStructure, ProviderType

# A cell is 35 miles high and about 27 wide.
BANDS_PER_DEGREE = 2

# Big-endian, as PostgreSQL's send functions encode numbers. Positions are accurate to 3 feet.
_POSITION_FIELDS = [("provider_id", ">i8"), ("lat", ">f4"), ("lng", ">f4")]
PROVIDER_RECORD = np.dtype([*_POSITION_FIELDS, ("rating_tenths", ">i4"), ("review_count", ">i4")])
PRICE_RECORD = np.dtype([*_POSITION_FIELDS, ("total_cents", ">i4"), ("professional_cents", ">i4")])

# Bytewise order sorts fastest, and makes all tokens with one prefix a contiguous index range.
_KEY_TYPE = Text(collation="C")


def _define_table(name: str, *items: SchemaItem) -> Table:
    return Table(
        name,
        Model.metadata,
        *items,
        Column("network_id", Integer, nullable=False),
        postgresql_partition_by="LIST (network_id)",
    )


def _define_enum(enum_class: type[StrEnum]) -> Enum:
    # COPY writes a member's value, whereas SQLAlchemy would store its name.
    return Enum(enum_class, values_callable=lambda members: [member.value for member in members])


def _define_cell_columns() -> list[Column[Any]]:
    return [
        Column("latitude_band", SmallInteger, nullable=False),
        Column("longitude_band", SmallInteger, nullable=False),
        Column("records", LargeBinary, nullable=False),
    ]


def _define_filter_columns() -> list[Column[Any]]:
    return [
        Column("is_hospital", Boolean, nullable=False),
        Column("accepts_new_patients", Boolean),
        Column("type", _define_enum(ProviderType), nullable=False),
        Column("gender", _define_enum(Gender)),
        Column("languages", ARRAY(Text), nullable=False),
    ]


provider_table = _define_table(
    "provider",
    Column("provider_id", BigInteger, nullable=False),
    Column("npi", BigInteger, nullable=False),
    Column("name", Text, nullable=False),
    Column("name_tokens", ARRAY(Text), nullable=False),
    Column("taxonomy_codes", ARRAY(Text, as_tuple=True), nullable=False),
    Column("specialty_codes", ARRAY(Text), nullable=False),
    Column("street", Text, nullable=False),
    Column("city", Text, nullable=False),
    Column("state", Text, nullable=False),
    Column("zip_code", Text, nullable=False),
    Column("lat", Double, nullable=False),
    Column("lng", Double, nullable=False),
    Column("is_position_approximate", Boolean, nullable=False),
    Column("phone", Text),
    Column("rating", Double),
    Column("review_count", Integer, nullable=False),
    *_define_filter_columns(),
    Column("updated_on", Date),
    Index(None, "provider_id"),
)

price_table = _define_table(
    "price",
    Column("provider_id", BigInteger, nullable=False),
    Column("service_code", _KEY_TYPE, nullable=False),
    Column("structure", _define_enum(PriceStructure), nullable=False),
    Column("benefit_category", _define_enum(BenefitCategory), nullable=False),
    Column("total_cents", Integer, nullable=False),
    Column("professional_cents", Integer, nullable=False),
    Column("typical_side", _define_enum(BillingSide)),
    Column("minimum_cents", Integer, nullable=False),
    Column("maximum_cents", Integer, nullable=False),
    Index(None, "provider_id", "service_code"),
)

price_index_table = _define_table(
    "price_index",
    Column("service_code", _KEY_TYPE, nullable=False),
    *_define_cell_columns(),
    Column("structure", _define_enum(PriceStructure), nullable=False),
    Column("benefit_category", _define_enum(BenefitCategory), nullable=False),
    Index(None, "service_code", "latitude_band", "longitude_band"),
)

specialty_index_table = _define_table(
    "specialty_index",
    Column("specialty_code", _KEY_TYPE, nullable=False),
    *_define_cell_columns(),
    *_define_filter_columns(),
    Index(None, "specialty_code", "latitude_band", "longitude_band"),
)

name_index_table = _define_table(
    "name_index",
    *_define_cell_columns(),
    Column("token", _KEY_TYPE, nullable=False),
    # Every token of the name, each with a space before and after it.
    Column("all_tokens", _KEY_TYPE, nullable=False),
    *_define_filter_columns(),
    Index(None, "latitude_band", "token", "longitude_band"),
)

# The distinct tokens of name_index, against which a misspelled word is corrected.
name_token_table = _define_table(
    "name_token",
    Column("token", _KEY_TYPE, nullable=False),
    Index(None, "token"),
)

NETWORK_TABLES = (
    provider_table,
    price_table,
    price_index_table,
    specialty_index_table,
    name_index_table,
    name_token_table,
)


def build_partition_name(table: Table, network_id: int) -> str:
    return f"{table.name}_{network_id}"


def is_partition_name(name: str) -> bool:
    """Return whether an import, and not a migration, creates the table called `name`."""
    return any(re.fullmatch(rf"{table.name}_\d+", name) for table in NETWORK_TABLES)
