"""Builds the FHIR JSON of one patient, and loads sample files."""

import gzip
import json
from datetime import UTC, date, datetime

from forecost.clients.fhir import Bundle
from forecost.clients.fhir_resources import Coverage
from forecost.links.coverage_selection import select_coverage
from tests.support.plans import STANDARD_PLAN_ID

PATIENT_ID = "patient-1"
MEMBER_ID = "W1234-567890"


def build_concept(*codes, system="https://codes.example"):
    return {"coding": [{"system": system, "code": code} for code in codes]}


def build_coverage(plan_id=STANDARD_PLAN_ID, **overrides):
    return {
        "resourceType": "Coverage",
        "id": "coverage-1",
        "status": "active",
        "identifier": [{"type": build_concept("MB"), "value": MEMBER_ID}],
        "beneficiary": {"reference": f"Patient/{PATIENT_ID}"},
        "class": [
            {"type": build_concept("group"), "value": "employer-1"},
            {"type": build_concept("plan"), "value": plan_id},
        ],
    } | overrides


def build_selected_coverage(year, patient_id=PATIENT_ID):
    resource = build_coverage(beneficiary={"reference": f"Patient/{patient_id}"})
    return select_coverage([Coverage.model_validate(resource)], patient_id, date(year, 1, 1))


def build_amounts(**values_by_category):
    return [
        {"category": build_concept(category), "amount": {"value": value}}
        for category, value in values_by_category.items()
    ]


def build_claim(deductible=100, service_date=None, **overrides):
    return {
        "resourceType": "ExplanationOfBenefit",
        "status": "active",
        "use": "claim",
        "type": build_concept("professional"),
        "billablePeriod": {"start": service_date or datetime.now(UTC).date().isoformat()},
        "total": build_amounts(deductible=deductible),
    } | overrides


def build_outcome(severity, code="processing"):
    issue = {"severity": severity, "code": code, "diagnostics": "Backend failure"}
    return {"resourceType": "OperationOutcome", "issue": [issue]}


def build_bundle(*resources, next_url=None):
    return {
        "resourceType": "Bundle",
        "link": [{"relation": "next", "url": next_url}] if next_url else [],
        "entry": [{"resource": resource} for resource in resources],
    }


def load_sample_resources(path, model):
    """Return each `model` in a file that holds a resource, a Bundle or compressed NDJSON."""
    content = path.read_bytes()
    texts = gzip.decompress(content).splitlines() if path.suffix == ".gz" else [content]
    documents = [json.loads(text) for text in texts]
    bundle = documents[0] if documents[0]["resourceType"] == "Bundle" else build_bundle(*documents)
    return Bundle.model_validate(bundle).parse_resources(model)
