"""The services and specialties that a member can search for."""

from dataclasses import dataclass
from enum import StrEnum, auto


class BenefitCategory(StrEnum):
    """A category for which a plan states one benefit rule, in display order."""

    PREVENTIVE = auto()
    PRIMARY_CARE = auto()
    SPECIALIST = auto()
    IMAGING = auto()
    XRAY = auto()
    LAB = auto()
    URGENT_CARE = auto()
    MENTAL_HEALTH = auto()
    PHYSICAL_THERAPY = auto()
    SPEECH_THERAPY = auto()
    SURGERY_FACILITY = auto()
    SURGERY_PHYSICIAN = auto()
    OTHER_PRACTITIONER = auto()
    CHIROPRACTIC = auto()
    ACUPUNCTURE = auto()
    ALLERGY_TESTING = auto()
    NUTRITION_COUNSELING = auto()
    INFUSION = auto()
    CHEMOTHERAPY = auto()
    RADIATION = auto()
    EMERGENCY_ROOM = auto()
    INPATIENT = auto()


class ServiceCategory(StrEnum):
    """The heading under which a member browses a service."""

    IMAGING = auto()
    LAB = auto()
    VISIT = auto()
    PREVENTIVE = auto()
    PROCEDURE = auto()
    THERAPY = auto()
    OTHER = auto()


class PricingType(StrEnum):
    """Selects a service's plausible price bounds and the components of its total."""

    ADVANCED_IMAGING = auto()
    IMAGING = auto()
    LAB = auto()
    VISIT = auto()
    PROCEDURE = auto()
    THERAPY = auto()
    OTHER = auto()


@dataclass(frozen=True)
class Specialty:
    """A type of doctor or facility, defined by NUCC taxonomy codes."""

    code: str
    label: str
    synonyms: tuple[str, ...]
    taxonomy_prefixes: tuple[str, ...]
    # The benefit category of an office visit to this specialty.
    visit_category: BenefitCategory

    @property
    def taxonomy_code(self) -> str:
        """The code that stands for the whole specialty: its first prefix, padded with zeros."""
        return self.taxonomy_prefixes[0].ljust(9, "0") + "X"


@dataclass(frozen=True)
class ServiceGroup:
    """A common name, such as "MRI", for several services."""

    code: str
    label: str
    description: str
    synonyms: tuple[str, ...]


@dataclass(frozen=True)
class Service:
    # The billing code, with a suffix where services share one: 45378-screening, 73721-hip.
    code: str
    billing_code: str
    label: str
    short_label: str
    description: str
    synonyms: tuple[str, ...]
    category: ServiceCategory
    group_code: str | None
    # Distinguishes the service within its group: "Knee" in "MRI".
    variant_label: str | None
    pricing_type: PricingType
    # None for an office visit, whose category depends on the provider's specialty.
    benefit_category: BenefitCategory | None
    specialty_codes: frozenset[str]
    allows_office_delivery: bool
    units_per_visit: int
    needs_prior_authorization: bool
    # The condition under which a preventive service is free.
    preventive_condition: str | None
    # The diagnostic version of a screening, or the screening version of a diagnostic.
    counterpart_code: str | None
