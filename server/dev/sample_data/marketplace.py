"""Builds a provider directory in the marketplace's providers.json format."""

from datetime import date

from babel import Locale

from dev.sample_data.files import Json
from dev.sample_data.insurers import SampleInsurer
from dev.sample_data.models import Person, SampleProvider

LANGUAGE_NAMES = Locale("en").languages


def build_marketplace_directory(
    insurer: SampleInsurer, providers: list[SampleProvider], as_of: date
) -> list[Json]:
    plan = {
        "plan_id_type": "HIOS-PLAN-ID",
        "plan_id": insurer.standard_plan_id.partition("-")[0],
        "network_tier": "PREFERRED",
        "years": [as_of.year],
    }
    return [
        {**_build_entry(provider), "plans": [plan], "last_updated_on": as_of}
        for provider in providers
        if insurer.id in provider.insurer_ids
    ]


def _build_entry(provider: SampleProvider) -> Json:
    address = {
        "address": provider.address.street,
        "city": provider.address.city,
        "state": provider.address.state,
        "zip": provider.address.zip_code,
        "phone": (provider.phone or "").replace("-", ""),
    }
    person = provider.person
    fields = _build_individual(provider, person) if person else _build_facility(provider)
    return {"npi": provider.npi, **fields, "addresses": [address]}


def _build_individual(provider: SampleProvider, person: Person) -> Json:
    return {
        "type": "INDIVIDUAL",
        "name": {
            "first": person.given_name,
            "last": person.family_name,
            "suffix": person.credential,
        },
        "specialty": [provider.specialty.label],
        "accepting": "accepting" if provider.is_accepting_patients else "not accepting",
        "gender": person.gender.capitalize(),
        "languages": [LANGUAGE_NAMES[code] for code in person.languages],
    }


def _build_facility(provider: SampleProvider) -> Json:
    return {
        "type": "FACILITY",
        "facility_name": provider.name,
        "facility_type": [provider.specialty.label],
    }
