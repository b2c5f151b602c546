"""Writes a provider directory as a Da Vinci Plan-Net bulk export: one NDJSON file per type."""

from collections import defaultdict
from datetime import date
from pathlib import Path

from dev.sample_data.files import Json, write_ndjson
from dev.sample_data.insurers import SampleInsurer
from dev.sample_data.models import Person, SampleProvider

PLAN_NET_URL = "http://hl7.org/fhir/us/davinci-pdex-plan-net"
# Holds the providers that are out of network for the sample plans.
OTHER_NETWORK_ID = "employer-select"


def write_plan_net_directory(
    output_directory: Path, insurer: SampleInsurer, providers: list[SampleProvider], as_of: date
) -> None:
    resources = [_build_network(insurer.network_id), _build_network(OTHER_NETWORK_ID)]
    for provider in providers:
        network_id = insurer.network_id if insurer.id in provider.insurer_ids else OTHER_NETWORK_ID
        resources += build_provider_resources(provider, {"reference": f"Organization/{network_id}"})

    resources_by_type = defaultdict(list)
    for resource in resources:
        resource["meta"] = {"lastUpdated": f"{as_of}T12:00:00Z"}
        resources_by_type[resource["resourceType"]].append(resource)
    output_directory.mkdir(exist_ok=True)
    for resource_type, typed_resources in resources_by_type.items():
        write_ndjson(output_directory / f"{resource_type}.ndjson", typed_resources)


def build_provider_resources(provider: SampleProvider, network: Json) -> list[Json]:
    location = _build_location(provider)
    if provider.person:
        practitioner = _build_practitioner(provider.npi, provider.person)
        return [location, practitioner, _build_role(provider, network)]
    return [location, _build_organization(provider), _build_affiliation(provider, network)]


def _build_network(network_id: str) -> Json:
    return {
        **_build_resource("Organization", network_id),
        "type": [_build_concept(f"{PLAN_NET_URL}/CodeSystem/OrgTypeCS", "ntwk")],
        "name": network_id,
    }


def _build_location(provider: SampleProvider) -> Json:
    address = provider.address
    location: Json = {
        "resourceType": "Location",
        "id": provider.npi,
        "status": "active",
        "name": provider.name,
        "extension": [_build_new_patients_extension(provider)],
        "address": {
            "line": [address.street],
            "city": address.city,
            "state": address.state,
            "postalCode": address.zip_code,
        },
        "position": {"latitude": address.lat, "longitude": address.lng},
    }
    if provider.phone:
        location["telecom"] = [{"system": "phone", "value": provider.phone}]
    return location


def _build_practitioner(npi: str, person: Person) -> Json:
    return {
        **_build_resource("Practitioner", npi),
        "identifier": [_build_npi_identifier(npi)],
        "name": [
            {
                "family": person.family_name,
                "given": [person.given_name],
                "suffix": [person.credential],
            }
        ],
        "gender": person.gender,
        "communication": [_build_concept("urn:ietf:bcp:47", code) for code in person.languages],
    }


def _build_organization(provider: SampleProvider) -> Json:
    return {
        **_build_resource("Organization", provider.npi),
        "identifier": [_build_npi_identifier(provider.npi)],
        "name": provider.name,
    }


def _build_role(provider: SampleProvider, network: Json) -> Json:
    network_url = f"{PLAN_NET_URL}/StructureDefinition/network-reference"
    return {
        **_build_membership("PractitionerRole", provider),
        "practitioner": {"reference": f"Practitioner/{provider.npi}"},
        "extension": [
            {"url": network_url, "valueReference": network},
            _build_new_patients_extension(provider),
        ],
    }


def _build_affiliation(provider: SampleProvider, network: Json) -> Json:
    return {
        **_build_membership("OrganizationAffiliation", provider),
        "participatingOrganization": {"reference": f"Organization/{provider.npi}"},
        "network": [network],
    }


def _build_membership(resource_type: str, provider: SampleProvider) -> Json:
    taxonomy_code = provider.specialty.taxonomy_code
    return {
        **_build_resource(resource_type, provider.npi),
        "specialty": [_build_concept("http://nucc.org/provider-taxonomy", taxonomy_code)],
        "location": [{"reference": f"Location/{provider.npi}"}],
    }


def _build_new_patients_extension(provider: SampleProvider) -> Json:
    code = "newpt" if provider.is_accepting_patients else "existptonly"
    concept = _build_concept(f"{PLAN_NET_URL}/CodeSystem/AcceptingPatientsCS", code)
    return {
        "url": f"{PLAN_NET_URL}/StructureDefinition/newpatients",
        "extension": [{"url": "acceptingPatients", "valueCodeableConcept": concept}],
    }


def _build_resource(resource_type: str, resource_id: str) -> Json:
    return {"resourceType": resource_type, "id": resource_id, "active": True}


def _build_npi_identifier(npi: str) -> Json:
    return {"system": "http://hl7.org/fhir/sid/us-npi", "value": npi}


def _build_concept(system: str, code: str) -> Json:
    return {"coding": [{"system": system, "code": code}]}
