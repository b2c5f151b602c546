"""The Austin providers that tests and screenshots refer to by name."""

from collections.abc import Iterator

from dev.sample_data.files import read_csv
from dev.sample_data.insurers import INSURERS
from dev.sample_data.metros import AUSTIN
from dev.sample_data.models import SPECIALTIES, Address, Person, SampleProvider


def read_fixed_providers(npis: Iterator[str]) -> list[SampleProvider]:
    return [_build_provider(row, next(npis)) for row in read_csv("austin_providers.csv")]


def _build_provider(row: dict[str, str], npi: str) -> SampleProvider:
    return SampleProvider(
        npi=npi,
        name=row["name"],
        person=_build_person(row) if row["credential"] else None,
        specialty=SPECIALTIES[row["specialty"]],
        address=Address(
            street=row["street"],
            city=row["city"],
            state=AUSTIN.state,
            zip_code=row["zip_code"],
            lat=float(row["lat"]),
            lng=float(row["lng"]),
        ),
        phone=f"{AUSTIN.area_code}-555-{row['phone']}" if row["phone"] else None,
        is_accepting_patients=True,
        insurer_ids=frozenset() if row["status"] == "out_of_network" else frozenset(INSURERS),
        price_factor=None if row["status"] == "unpriced" else float(row["price_factor"]),
        rating=float(row["rating"] or 0),
        review_count=int(row["review_count"]),
    )


def _build_person(row: dict[str, str]) -> Person:
    given_name, family_name = row["name"].split()
    languages = ("en", *row["language"].split())
    return Person(given_name, family_name, row["credential"], row["gender"], languages)
