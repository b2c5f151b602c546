"""The parts of FHIR R4 resources that linking reads. Insurers omit even required elements."""

from datetime import date
from decimal import Decimal
from typing import Annotated, Any

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
    model_validator,
)
from pydantic.alias_generators import to_camel

from forecost.clients.fhir_values import parse_end_date, parse_start_date, split_reference


def _discard_invalid_value(value: object, validate: ValidatorFunctionWrapHandler) -> object:
    try:
        return validate(value)
    except ValidationError:
        return None


NoneIfInvalid = WrapValidator(_discard_invalid_value)
StartDate = Annotated[date, BeforeValidator(parse_start_date)]
EndDate = Annotated[date, BeforeValidator(parse_end_date)]
Dollars = Annotated[Decimal, Field(gt=-1e9, lt=1e9), AfterValidator(lambda value: round(value, 2))]


class FhirModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, coerce_numbers_to_str=True, frozen=True, hide_input_in_errors=True
    )

    @model_validator(mode="before")
    @classmethod
    def remove_nulls(cls, data: Any) -> Any:
        if not isinstance(data, dict):
            return data
        return {name: value for name, value in data.items() if value is not None}


class Coding(FhirModel):
    system: str = ""
    code: str = ""


class CodeableConcept(FhirModel):
    coding: tuple[Coding, ...] = ()

    @property
    def codes(self) -> set[str]:
        """Lowercase and without their systems, because insurers vary both."""
        return {coding.code.lower() for coding in self.coding}


class Identifier(FhirModel):
    type: CodeableConcept = CodeableConcept()
    value: str = ""


class Reference(FhirModel):
    reference: str = ""

    def get_id(self, resource_type: str) -> str | None:
        """Return None unless the reference names a `resource_type`."""
        referenced_type, resource_id = split_reference(self.reference)
        return resource_id if resource_id and referenced_type == resource_type else None


class Period(FhirModel):
    start: StartDate | None = None
    end: EndDate | None = None


class Resource(FhirModel):
    """The name of a subclass is its FHIR resource type."""

    id: str | None = None


class CoverageClass(FhirModel):
    type: CodeableConcept = CodeableConcept()
    value: str = ""
    name: str = ""


class Coverage(Resource):
    status: str = ""
    type: CodeableConcept = CodeableConcept()
    identifier: tuple[Identifier, ...] = ()
    subscriber_id: str = ""
    beneficiary: Reference = Reference()
    payor: tuple[Reference, ...] = ()
    period: Period = Period()
    order: int | None = None
    classes: tuple[CoverageClass, ...] = Field(default=(), alias="class")

    @property
    def plan(self) -> CoverageClass:
        return next((item for item in self.classes if "plan" in item.type.codes), CoverageClass())


class Amount(FhirModel):
    value: Dollars | None = None


class Adjudication(FhirModel):
    category: CodeableConcept = CodeableConcept()
    reason: CodeableConcept = CodeableConcept()
    amount: Amount = Amount()


class ClaimItem(FhirModel):
    serviced_date: StartDate | None = None
    serviced_period: Period = Period()
    adjudication: tuple[Adjudication, ...] = ()


class RelatedClaim(FhirModel):
    relationship: CodeableConcept = CodeableConcept()
    reference: Identifier = Identifier()


class ClaimInsurance(FhirModel):
    focal: bool = False
    coverage: Reference = Reference()


class ExplanationOfBenefit(Resource):
    status: str = "active"
    use: str = "claim"
    type: CodeableConcept = CodeableConcept()
    identifier: tuple[Identifier, ...] = ()
    patient: Reference = Reference()
    created: Annotated[StartDate | None, NoneIfInvalid] = None
    billable_period: Period = Period()
    related: tuple[RelatedClaim, ...] = ()
    insurance: tuple[ClaimInsurance, ...] = ()
    total: tuple[Adjudication, ...] = ()
    adjudication: tuple[Adjudication, ...] = ()
    item: tuple[ClaimItem, ...] = ()
