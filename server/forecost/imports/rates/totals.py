"""The pricing rule's choice of the components that add up to a service's total."""

from collections.abc import Callable, Sequence
from typing import NamedTuple

from forecost.catalog.models import BenefitCategory, PricingType, Service
from forecost.imports.rates.components import (
    HOSPITAL,
    SURGERY_CENTER,
    Component,
    Part,
    reduce_component,
)
from forecost.imports.rates.price_rows import (
    BUNDLE,
    INSTITUTIONAL,
    INTERPRETATION_MODIFIER,
    NO_MODIFIER,
    PROFESSIONAL,
    TECHNICAL_MODIFIER,
    PriceRow,
)
from forecost.providers.records import BillingSide, Price, PriceStructure

FACILITY_PLACES_OF_SERVICE = (HOSPITAL, SURGERY_CENTER)
IMAGING_TYPES = (PricingType.ADVANCED_IMAGING, PricingType.IMAGING)
# Some insurers list these services for the office only.
OFFICE_FALLBACK_TYPES = (PricingType.LAB, PricingType.VISIT)


class Bill(NamedTuple):
    """What a provider's own rows say about the total of a service."""

    structure: PriceStructure
    parts: tuple[Part, ...]
    # The second component, when the total needs it and another provider bills it.
    missing_component: Component | None = None


def build_bill(rows: Sequence[PriceRow], service: Service, place_of_service: str) -> Bill | None:
    """Return None when `rows` lack the first component, which must be the provider's own."""
    bundle = Component(BUNDLE, NO_MODIFIER, place_of_service, accepts_both_classes=False)
    if part := reduce_component(rows, bundle):
        return Bill(PriceStructure.BUNDLE, (part,))
    if service.pricing_type in IMAGING_TYPES:
        return _build_imaging_bill(rows, place_of_service)

    is_facility = place_of_service in FACILITY_PLACES_OF_SERVICE
    if service.pricing_type is PricingType.PROCEDURE and is_facility:
        return _build_surgery_bill(rows, INSTITUTIONAL, PROFESSIONAL, place_of_service)
    if service.pricing_type is PricingType.PROCEDURE and not service.allows_office_delivery:
        return _build_surgery_bill(rows, PROFESSIONAL, INSTITUTIONAL, HOSPITAL)

    has_office_fallback = service.pricing_type in OFFICE_FALLBACK_TYPES
    professional = Component(PROFESSIONAL, NO_MODIFIER, place_of_service, has_office_fallback)
    institutional = Component(INSTITUTIONAL, NO_MODIFIER, place_of_service)
    if service.pricing_type is PricingType.PROCEDURE:
        part = reduce_component(rows, professional)
    elif service.pricing_type is PricingType.LAB and is_facility:
        part = reduce_component(rows, institutional)
    else:
        part = _find_first_part(rows, professional, institutional)
    return Bill(PriceStructure.SINGLE, (part,)) if part else None


def complete_bill(bill: Bill, find_typical_cents: Callable[[Component], int | None]) -> Bill:
    """Fill in the missing component of `bill` with its typical amount, if one exists."""
    if bill.missing_component and (cents := find_typical_cents(bill.missing_component)):
        typical_part = Part(bill.missing_component, cents, cents, cents, is_typical=True)
        return Bill(bill.structure, (*bill.parts, typical_part))
    return bill


def calculate_price(bill: Bill, service: Service, benefit_category: BenefitCategory) -> Price:
    """Return the total of a complete `bill` for one visit."""
    unit_count = 1 if bill.structure is PriceStructure.BUNDLE else service.units_per_visit
    total_cents = professional_cents = minimum_cents = maximum_cents = 0
    typical_side = None
    for part in bill.parts:
        is_professional = part.component.billing_class == PROFESSIONAL
        total_cents += part.cents * unit_count
        minimum_cents += part.minimum_cents * unit_count
        maximum_cents += part.maximum_cents * unit_count
        if is_professional and len(bill.parts) > 1:
            professional_cents = part.cents * unit_count
        if part.is_typical:
            typical_side = BillingSide.PROFESSIONAL if is_professional else BillingSide.FACILITY
    return Price(
        bill.structure,
        benefit_category,
        total_cents,
        professional_cents,
        typical_side,
        minimum_cents,
        maximum_cents,
    )


def _build_imaging_bill(rows: Sequence[PriceRow], place_of_service: str) -> Bill | None:
    scan_components = [
        Component(INSTITUTIONAL, NO_MODIFIER, place_of_service),
        Component(INSTITUTIONAL, TECHNICAL_MODIFIER, place_of_service),
    ]
    if place_of_service not in FACILITY_PLACES_OF_SERVICE:
        # The global price already includes the scan and its interpretation.
        if part := reduce_component(rows, Component(PROFESSIONAL, NO_MODIFIER, place_of_service)):
            return Bill(PriceStructure.SINGLE, (part,))
        scan_components.insert(0, Component(PROFESSIONAL, TECHNICAL_MODIFIER, place_of_service))
    scan = _find_first_part(rows, *scan_components)
    if scan is None:
        return None
    interpretation = Component(
        PROFESSIONAL, INTERPRETATION_MODIFIER, place_of_service, has_office_fallback=True
    )
    return _add_second_part(rows, PriceStructure.SCAN_AND_INTERPRETATION, scan, interpretation)


def _build_surgery_bill(
    rows: Sequence[PriceRow], first_class: str, second_class: str, place_of_service: str
) -> Bill | None:
    """A row of both classes is the first fee if no other row is, and otherwise the second."""
    first = Component(first_class, NO_MODIFIER, place_of_service)
    second = Component(second_class, NO_MODIFIER, place_of_service)
    structure = PriceStructure.FACILITY_AND_PHYSICIAN
    exclusive_part = reduce_component(rows, first._replace(accepts_both_classes=False))
    if exclusive_part and (second_part := reduce_component(rows, second)):
        return Bill(structure, (exclusive_part, second_part))
    first_part = exclusive_part or reduce_component(rows, first)
    if first_part is None:
        return None
    exclusive_second = second._replace(accepts_both_classes=False)
    bill = _add_second_part(rows, structure, first_part, exclusive_second)
    # A facility whose only price is for both classes bills nothing else.
    if bill.missing_component and not exclusive_part and first_class == INSTITUTIONAL:
        return Bill(PriceStructure.BUNDLE, bill.parts)
    return bill


def _add_second_part(
    rows: Sequence[PriceRow], structure: PriceStructure, first_part: Part, second: Component
) -> Bill:
    if second_part := reduce_component(rows, second):
        return Bill(structure, (first_part, second_part))
    return Bill(structure, (first_part,), missing_component=second)


def _find_first_part(rows: Sequence[PriceRow], *components: Component) -> Part | None:
    for component in components:
        if part := reduce_component(rows, component):
            return part
    return None
