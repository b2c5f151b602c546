"""The Plan-Net resources, reduced to the elements that a directory entry needs."""

from collections import Counter
from typing import get_args

import msgspec

from forecost.errors import SourceError
from forecost.imports.directories.decoding import decode_record, describe_invalid_record
from forecost.imports.directories.plan_net.datatypes import (
    CodeableConcept,
    ContactPoint,
    Coordinates,
    Extension,
    FhirElement,
    HumanName,
    Identifier,
    Issue,
    Meta,
    Period,
    PostalAddress,
    Qualification,
    Reference,
)


class Resource(FhirElement, frozen=True, tag_field="resourceType"):
    id: str | int
    # FHIR defines a resource without this element as active.
    active: bool = True
    extension: tuple[Extension, ...] = ()
    telecom: tuple[ContactPoint, ...] = ()


class Practitioner(Resource, frozen=True):
    identifier: tuple[Identifier, ...] = ()
    name: tuple[HumanName, ...] = ()
    gender: str = ""
    qualification: tuple[Qualification, ...] = ()
    communication: tuple[CodeableConcept, ...] = ()


class Organization(Resource, frozen=True):
    identifier: tuple[Identifier, ...] = ()
    name: str = ""


class Location(Resource, frozen=True):
    status: str = "active"
    address: PostalAddress = PostalAddress()
    position: Coordinates = Coordinates()


class HealthcareService(Resource, frozen=True):
    category: tuple[CodeableConcept, ...] = ()
    specialty: tuple[CodeableConcept, ...] = ()
    location: tuple[Reference, ...] = ()


class Membership(Resource, frozen=True):
    """The elements shared by the two resources that put a provider in a network."""

    meta: Meta = Meta()
    period: Period | None = None
    network: tuple[Reference, ...] = ()
    specialty: tuple[CodeableConcept, ...] = ()
    location: tuple[Reference, ...] = ()
    healthcare_service: tuple[Reference, ...] = ()

    @property
    def network_ids(self) -> list[str]:
        return [reference.id for reference in self.network] + [
            extension.value_reference.id
            for extension in self.extension
            if extension.url.endswith("network-reference")
        ]


class PractitionerRole(Membership, frozen=True):
    practitioner: Reference = Reference()


class OrganizationAffiliation(Membership, frozen=True):
    participating_organization: Reference = Reference()


class OperationOutcome(FhirElement, frozen=True, tag_field="resourceType"):
    issue: tuple[Issue, ...] = ()


class OutcomeError(SourceError):
    """A FHIR server sent an error in place of data."""


class _ResourceHeader(FhirElement, frozen=True):
    resource_type: str


DirectoryResource = (
    PractitionerRole
    | OrganizationAffiliation
    | Practitioner
    | Organization
    | Location
    | HealthcareService
)
RESOURCE_TYPE_NAMES = [resource_type.__name__ for resource_type in get_args(DirectoryResource)]

_RESOURCE_DECODER: msgspec.json.Decoder[Resource | OperationOutcome] = msgspec.json.Decoder(
    DirectoryResource | OperationOutcome, strict=False
)


def decode_resource(
    data: bytes | msgspec.Raw, source: str, discards: Counter[str]
) -> Resource | None:
    """Return the resource in `data`, or None for an invalid resource or one of another type.

    Raises msgspec.DecodeError when `data` is not a FHIR resource.
    """
    try:
        resource = decode_record(_RESOURCE_DECODER, data)
    except msgspec.ValidationError as error:
        type_name = read_type_name(data)
        if type_name in RESOURCE_TYPE_NAMES:
            discards[describe_invalid_record(type_name, error)] += 1
        return None
    if isinstance(resource, OperationOutcome):
        raise_for_outcome(resource, source)
        return None
    return resource


def read_type_name(data: bytes | msgspec.Raw) -> str:
    return msgspec.json.decode(data, type=_ResourceHeader).resource_type


def raise_for_outcome(outcome: OperationOutcome, source: str) -> None:
    """Raise OutcomeError if `outcome` reports an error, since the data is then incomplete."""
    for issue in outcome.issue:
        if issue.severity in ("error", "fatal"):
            description = issue.diagnostics or issue.details.text or issue.code
            raise OutcomeError(source, f"the FHIR server reported an error: {description}")
