"""Generates the providers of a metro area. The same metro always gives the same providers."""

from collections.abc import Iterator
from random import Random

from dev.sample_data.files import Json, read_csv, read_toml
from dev.sample_data.insurers import INSURERS, LARKSPUR
from dev.sample_data.metros import AUSTIN, Metro
from dev.sample_data.models import SPECIALTIES, Address, Person, SampleProvider

NAMES = read_toml("names.toml")
PROVIDER_TYPES = read_csv("provider_types.csv")
METRO_RADIUS_DEGREES = 0.16
OFFICE_BUILDING_COUNT = 40
PRICE_FACTORS = (0.7, 0.78, 0.85, 0.9, 0.95, 1.0, 1.05, 1.12, 1.2, 1.35, 1.55, 1.9)
SURGERY_CENTER_DISCOUNT = 0.55
REVIEW_COUNTS = (0, 2, 3, 4, 5, 6, 7, 8, 9, 12, 14, 17, 26, 38)


class ProviderGenerator:
    def __init__(self, metro: Metro, postal_records: list[Json], npis: Iterator[str]) -> None:
        self._metro = metro
        self._npis = npis
        self._random = Random(metro.city)
        self._postal_records = _filter_local_records(postal_records, metro)
        self._office_buildings = [self._build_address() for _ in range(OFFICE_BUILDING_COUNT)]
        prefixes = NAMES["facility_prefixes"]
        self._unused_prefixes = self._random.sample(prefixes, len(prefixes))
        self._used_names: set[str] = set()

    def generate_providers(self) -> list[SampleProvider]:
        count_column = "austin_count" if self._metro == AUSTIN else "other_count"
        return [
            self._build_provider(provider_type, is_complete=index == 0)
            for provider_type in PROVIDER_TYPES
            for index in range(int(provider_type[count_column]))
        ]

    def _build_provider(self, provider_type: dict[str, str], is_complete: bool) -> SampleProvider:
        """With `is_complete`, the provider is in every network and has prices and reviews."""
        specialty_code, credential = provider_type["specialty"], provider_type["credential"]
        person = self._build_person(credential) if credential else None
        has_reviews = is_complete or specialty_code == "cardiology"
        has_prices = is_complete or self._draw_boolean(0.95)
        return SampleProvider(
            npi=next(self._npis),
            name=person.name if person else self._build_facility_name(provider_type),
            person=person,
            specialty=SPECIALTIES[specialty_code],
            address=self._random.choice(self._office_buildings)
            if person
            else self._build_address(),
            phone=self._build_phone() if self._draw_boolean(0.95) else None,
            is_accepting_patients=person is None or self._draw_boolean(0.8),
            insurer_ids=frozenset(INSURERS) if is_complete else self._draw_insurer_ids(),
            price_factor=self._draw_price_factor(specialty_code) if has_prices else None,
            rating=self._random.triangular(3.0, 5.0, 4.7),
            review_count=self._random.choice(REVIEW_COUNTS[1:] if has_reviews else REVIEW_COUNTS),
        )

    def _build_person(self, credential: str) -> Person:
        weights = [name_set["weight"] for name_set in NAMES["name_sets"]]
        while True:
            [name_set] = self._random.choices(NAMES["name_sets"], weights)
            gender = self._random.choice(["female", "male"])
            person = Person(
                given_name=self._random.choice(name_set[gender]),
                family_name=self._random.choice(name_set["family"]),
                credential=credential,
                gender=gender,
                languages=tuple(name_set["languages"]),
            )
            if person.name not in self._used_names:
                self._used_names.add(person.name)
                return person

    def _build_facility_name(self, provider_type: dict[str, str]) -> str:
        suffix = self._random.choice(provider_type["facility_names"].split("; "))
        return f"{self._unused_prefixes.pop()} {suffix}"

    def _build_address(self) -> Address:
        postal_record = self._random.choice(self._postal_records)
        house_number = self._random.randrange(100, 6000, 10)
        return Address(
            street=f"{house_number} {self._random.choice(NAMES['streets'])}",
            city=postal_record["city"],
            state=postal_record["state"],
            zip_code=postal_record["zip_code"],
            lat=round(float(postal_record["lat"]) + self._random.uniform(-0.003, 0.003), 4),
            lng=round(float(postal_record["long"]) + self._random.uniform(-0.003, 0.003), 4),
        )

    def _build_phone(self) -> str:
        # 555-0100 to 555-0199 are reserved for fiction.
        return f"{self._metro.area_code}-555-01{self._random.randrange(100):02}"

    def _draw_insurer_ids(self) -> frozenset[str]:
        return frozenset(
            insurer.id
            for insurer in INSURERS.values()
            if self._draw_boolean(0.93 if insurer == LARKSPUR else 0.35)
        )

    def _draw_price_factor(self, specialty_code: str) -> float:
        factor = self._random.choice(PRICE_FACTORS)
        return factor * SURGERY_CENTER_DISCOUNT if specialty_code == "surgery_center" else factor

    def _draw_boolean(self, probability: float) -> bool:
        return self._random.random() < probability


def _filter_local_records(postal_records: list[Json], metro: Metro) -> list[Json]:
    return [
        record
        for record in postal_records
        if record["state"] == metro.state
        and record["zip_code_type"] == "STANDARD"
        and metro.get_distance_degrees(record) < METRO_RADIUS_DEGREES
    ]
