"""Builds a member's CARIN Blue Button resources, with some that a client must leave out."""

from datetime import date, timedelta
from typing import Any

from dev.fakes.insurer.members import Claim, Member
from dev.sample_data.insurers import SampleInsurer

Json = dict[str, Any]

HL7_SYSTEMS = "http://terminology.hl7.org/CodeSystem"
CARIN_SYSTEMS = "http://hl7.org/fhir/us/carin-bb/CodeSystem"


def build_concept(system: str, code: str) -> Json:
    return {"coding": [{"system": system, "code": code}]}


def build_coverages(insurer: SampleInsurer, member: Member, year: int) -> list[Json]:
    """Return a dental coverage, last year's medical coverage, and this year's."""
    if member.has_imported_plan:
        medical_plan = {"value": insurer.standard_plan_id, "name": insurer.standard_plan_name}
    else:
        medical_plan = {"value": "GRP-77120", "name": f"{insurer.brand} Select"}
    dental_plan = {"value": "DEN-100", "name": f"{insurer.brand} Dental"}
    return [
        _build_coverage(insurer, member, "DENTAL", dental_plan, year),
        _build_coverage(insurer, member, "PPO", medical_plan, year - 1),
        _build_coverage(insurer, member, "PPO", medical_plan, year),
    ]


def build_claims(member: Member, year: int, login_date: date) -> list[Json]:
    """Spread the claims from January 1 to `login_date`, so that their dates never change."""
    first_day = date(year, 1, 1)
    interval = max(login_date - first_day, timedelta(0)) / (len(member.claims) + 1)
    claims = [
        _build_claim(member, f"claim-{year}-{number}", claim, first_day + interval * number)
        for number, claim in enumerate(member.claims, start=1)
    ]
    return [*_build_excluded_claims(member, first_day), *claims]


def _build_excluded_claims(member: Member, first_day: date) -> list[Json]:
    """Return claims that add nothing to the amounts met, if the client reads them correctly."""
    claim = Claim("professional", deductible=250)
    prior_claim = {
        "relationship": build_concept(f"{HL7_SYSTEMS}/ex-relatedclaimrelationship", "prior"),
        "reference": {"value": "replaced"},
    }
    replacement = _build_claim(member, "replacement", Claim("professional"), first_day)
    return [
        _build_claim(member, "prior-year", claim, first_day - timedelta(days=1)),
        _build_claim(member, "cancelled", claim, first_day) | {"status": "cancelled"},
        _build_claim(member, "out-of-network", claim, first_day, "outofnetwork"),
        _build_claim(member, "replaced", claim, first_day),
        replacement | {"related": [prior_claim]},
    ]


def _build_coverage(
    insurer: SampleInsurer, member: Member, type_code: str, plan: Json, year: int
) -> Json:
    return {
        "resourceType": "Coverage",
        "id": f"{member.username}-{type_code}-{year}",
        "status": "active",
        "type": build_concept(f"{HL7_SYSTEMS}/v3-ActCode", type_code),
        "identifier": [
            {"type": build_concept(f"{HL7_SYSTEMS}/v2-0203", "MB"), "value": member.member_id}
        ],
        "subscriberId": member.member_id,
        "beneficiary": {"reference": f"Patient/{member.patient_id}"},
        "relationship": build_concept(f"{HL7_SYSTEMS}/subscriber-relationship", "self"),
        "period": {"start": f"{year}-01-01", "end": f"{year}-12-31"},
        "payor": [{"reference": f"Organization/{insurer.id}", "display": insurer.name}],
        "class": [{"type": build_concept(f"{HL7_SYSTEMS}/coverage-class", "plan"), **plan}],
    }


def _build_claim(
    member: Member, claim_id: str, claim: Claim, service_date: date, network: str = "innetwork"
) -> Json:
    payment_status = {
        "category": build_concept(
            f"{CARIN_SYSTEMS}/C4BBAdjudicationDiscriminator", "benefitpaymentstatus"
        ),
        "reason": build_concept(f"{CARIN_SYSTEMS}/C4BBPayerAdjudicationStatus", network),
    }
    amounts = [
        {
            "category": build_concept(f"{HL7_SYSTEMS}/adjudication", category),
            "amount": {"value": value, "currency": "USD"},
        }
        for category, value in (("deductible", claim.deductible), ("copay", claim.copay))
    ]
    coverage = {"reference": f"Coverage/{member.username}-PPO-{service_date.year}"}
    day = service_date.isoformat()
    return {
        "resourceType": "ExplanationOfBenefit",
        "id": claim_id,
        "identifier": [{"value": claim_id}],
        "status": "active",
        "type": build_concept(f"{HL7_SYSTEMS}/claim-type", claim.type),
        "use": "claim",
        "patient": {"reference": f"Patient/{member.patient_id}"},
        "billablePeriod": {"start": day, "end": day},
        "created": day,
        "outcome": "complete",
        "insurance": [{"focal": True, "coverage": coverage}],
        "item": [{"sequence": 1, "servicedDate": day, "adjudication": [payment_status, *amounts]}],
        "total": amounts,
    }
