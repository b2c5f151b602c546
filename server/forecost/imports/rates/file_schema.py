"""The fields that we read from Transparency in Coverage files, in schemas 1.x and 2.x.

Types are wider than the schemas' because published files deviate from them. Free text is
undeclared or Raw, since some files encode it in Windows-1252. A Raw field is a view of the mapped
file, decoded only when it is needed.
"""

from decimal import Decimal

from msgspec import UNSET, Raw, Struct, UnsetType, field

from forecost.imports.rates.field_values import CodeList, normalize_billing_code, normalize_keyword

JSON_NULL = Raw(b"null")

# Some files have fractional ids, such as 690.64470.
GroupId = int | Decimal


def _require_hashable(group_ids: object) -> None:
    """Decimal accepts "sNaN" but cannot hash it. msgspec reports the TypeError with its path."""
    hash(group_ids)


class ProviderGroup(Struct, gc=False):
    npi: list[int | float | str | None] | None = None
    uppercase_npi: list[int | float | str | None] | None = field(default=None, name="NPI")


class ProviderReference(Struct, gc=False):
    provider_group_id: GroupId
    provider_groups: Raw = JSON_NULL
    location: str | None = None

    def __post_init__(self) -> None:
        _require_hashable(self.provider_group_id)


class RemoteProviderReference(Struct):
    provider_groups: list[ProviderGroup] | None


class NegotiatedPrice(Struct, frozen=True, gc=False):
    negotiated_type: str | None = None
    negotiated_rate: float | str | None = None
    billing_class: str | None = None
    expiration_date: str | None = None
    setting: str | None = None
    service_code: CodeList = None
    billing_code_modifier: CodeList = None


class NegotiatedRate(Struct, gc=False):
    provider_references: tuple[GroupId, ...] | None = None
    provider_groups: list[ProviderGroup] | None = None
    negotiated_prices: Raw = JSON_NULL

    def __post_init__(self) -> None:
        _require_hashable(self.provider_references)


class InNetworkItem(Struct, gc=False):
    negotiation_arrangement: str | None = None
    billing_code_type: str | None = None
    billing_code: str | int | None = None
    negotiated_rates: Raw = JSON_NULL

    def __post_init__(self) -> None:
        # These functions return cached strings, which a file's millions of items then share.
        self.negotiation_arrangement = normalize_keyword(self.negotiation_arrangement)
        self.billing_code_type = normalize_keyword(self.billing_code_type)
        self.billing_code = normalize_billing_code(self.billing_code)


class ReportingPlan(Struct, gc=False):
    plan_name: Raw = JSON_NULL
    plan_id_type: str | None = None
    plan_id: str | int | None = None


class FileLocation(Struct, gc=False):
    location: str


class ReportingStructure(Struct, gc=False):
    reporting_plans: Raw = JSON_NULL
    in_network_files: Raw = JSON_NULL
    # Present when the root of the file is an array of whole tables of contents.
    reporting_structure: "list[ReportingStructure] | None" = None


class RateDocument(Struct):
    """The root of an in-network file or a table of contents. `version` is too unreliable to use."""

    last_updated_on: str | None = None
    provider_references: list[ProviderReference] | None = None
    in_network: list[InNetworkItem] | UnsetType | None = UNSET
    reporting_structure: list[ReportingStructure] | None = None
    # Only the 3.0 draft has these keys.
    schema_version: Raw = JSON_NULL
    reporting_entity: Raw = JSON_NULL
