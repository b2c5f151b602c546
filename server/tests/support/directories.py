"""Builds the records of small provider directories."""

import json

from tests.support.fhir import build_concept
from tests.support.providers import AUSTIN, CARDIOLOGY, IMAGING_CENTER
from tests.support.rates import NPI

NETWORK_ID = "larkspur-ppo"
PLAN_NET_URL = "http://hl7.org/fhir/us/davinci-pdex-plan-net/StructureDefinition"


def build_network_extension(reference=f"Organization/{NETWORK_ID}"):
    return {"url": f"{PLAN_NET_URL}/network-reference", "valueReference": {"reference": reference}}


def build_new_patient_extension(code, network_id=None):
    parts = [{"url": "acceptingPatients", "valueCodeableConcept": build_concept(code)}]
    if network_id:
        reference = {"reference": f"Organization/{network_id}"}
        parts.append({"url": "fromNetwork", "valueReference": reference})
    return {"url": f"{PLAN_NET_URL}/newpatients", "extension": parts}


def build_location(**overrides):
    return {
        "resourceType": "Location",
        "id": "office",
        "status": "active",
        "address": {
            "line": ["900 Congress Ave"],
            "city": "Austin",
            "state": "TX",
            "postalCode": "78701",
        },
        "position": {"latitude": AUSTIN["lat"], "longitude": AUSTIN["lng"]},
        "telecom": [{"system": "phone", "value": "(512) 555-0142"}],
    } | overrides


def build_practitioner(npi=NPI, **overrides):
    name = {"given": ["Ana"], "family": "Ruiz", "suffix": ["MD"]}
    return _build_provider("Practitioner", npi) | {"name": [name]} | overrides


def build_organization(npi=NPI, **overrides):
    return _build_provider("Organization", npi) | {"name": "Lakeside Imaging"} | overrides


def build_role(npi=NPI, **overrides):
    return {
        **_build_membership("PractitionerRole", npi, CARDIOLOGY),
        "extension": [build_network_extension()],
        "practitioner": {"reference": f"Practitioner/{npi}"},
    } | overrides


def build_affiliation(npi=NPI, **overrides):
    return {
        **_build_membership("OrganizationAffiliation", npi, IMAGING_CENTER),
        "network": [{"reference": f"Organization/{NETWORK_ID}"}],
        "participatingOrganization": {"reference": f"Organization/{npi}"},
    } | overrides


def build_service(category="hosp", **overrides):
    return {
        "resourceType": "HealthcareService",
        "id": "service",
        "category": [build_concept(category)],
        "location": [{"reference": "Location/office"}],
    } | overrides


def build_doctor_directory():
    return [build_role(), build_practitioner(), build_location()]


def build_facility_directory(*npis):
    """Return the resources that list each of `npis` as an imaging center in Austin."""
    return [*map(build_affiliation, npis), *map(build_organization, npis), build_location()]


def build_office(**overrides):
    return {
        "address": "900 Congress Ave",
        "city": "Austin",
        "state": "TX",
        "zip": "78701",
        "phone": "5125550142",
    } | overrides


def build_marketplace_record(**overrides):
    return {
        "npi": str(NPI),
        "type": "INDIVIDUAL",
        "name": {"first": "Ana", "last": "Ruiz", "suffix": "MD"},
        "addresses": [build_office()],
        "specialty": ["Cardiology"],
        "plans": [{"plan_id_type": "HIOS-PLAN-ID", "plan_id": "11111TX0010001"}],
    } | overrides


def format_ndjson(resources):
    return "".join(f"{json.dumps(resource)}\n" for resource in resources)


def _build_provider(resource_type, npi):
    identifier = {"system": "http://hl7.org/fhir/sid/us-npi", "value": str(npi)}
    return {
        "resourceType": resource_type,
        "id": str(npi),
        "active": True,
        "identifier": [identifier],
    }


def _build_membership(resource_type, npi, taxonomy_code):
    return {
        "resourceType": resource_type,
        "id": str(npi),
        "active": True,
        "specialty": [build_concept(taxonomy_code)],
        "location": [{"reference": "Location/office"}],
    }
