"""The FHIR data types that Plan-Net resources contain."""

from forecost.clients.fhir_values import split_reference
from forecost.geocoding.places import Position
from forecost.imports.directories.decoding import Element


class FhirElement(Element, frozen=True, rename="camel"):
    pass


class Coding(FhirElement, frozen=True):
    code: str | int = ""
    display: str = ""


class CodeableConcept(FhirElement, frozen=True):
    coding: tuple[Coding, ...] = ()
    text: str = ""

    @property
    def codes(self) -> list[str]:
        return [str(coding.code) for coding in self.coding]

    @property
    def labels(self) -> list[str]:
        return [*(coding.display for coding in self.coding), self.text]


class Reference(FhirElement, frozen=True):
    reference: str = ""

    @property
    def id(self) -> str:
        """Ignores the resource type, because some servers write Network for Organization."""
        return split_reference(self.reference)[1]


class Extension(FhirElement, frozen=True):
    url: str = ""
    extension: tuple["Extension", ...] = ()
    value_codeable_concept: CodeableConcept = CodeableConcept()
    value_reference: Reference = Reference()


class Identifier(FhirElement, frozen=True):
    system: str = ""
    value: str | int = ""
    use: str = ""
    type: CodeableConcept = CodeableConcept()


class HumanName(FhirElement, frozen=True):
    use: str = ""
    text: str = ""
    prefix: tuple[str, ...] = ()
    given: tuple[str, ...] = ()
    family: str = ""
    suffix: tuple[str, ...] = ()


class ContactPoint(FhirElement, frozen=True):
    system: str = ""
    value: str | int = ""
    use: str = ""


class PostalAddress(FhirElement, frozen=True):
    line: tuple[str, ...] = ()
    city: str = ""
    state: str = ""
    postal_code: str | int = ""


class Coordinates(FhirElement, frozen=True):
    latitude: float | str = ""
    longitude: float | str = ""

    def parse_position(self) -> Position | None:
        try:
            return Position(float(self.latitude), float(self.longitude))
        except ValueError:
            return None


class Period(FhirElement, frozen=True):
    start: str = ""
    end: str = ""


class Qualification(FhirElement, frozen=True):
    code: CodeableConcept = CodeableConcept()


class Meta(FhirElement, frozen=True):
    last_updated: str = ""


class Issue(FhirElement, frozen=True):
    severity: str = ""
    code: str = ""
    diagnostics: str = ""
    details: CodeableConcept = CodeableConcept()
