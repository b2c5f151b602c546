"""The schema of the insurers file."""

from collections import Counter
from collections.abc import Iterable
from enum import StrEnum
from itertools import permutations
from typing import Self

from pydantic import BaseModel, ConfigDict, model_validator

from forecost.clients.downloads import Source
from forecost.imports.configuration.fields import (
    FhirId,
    Host,
    Identifier,
    OneOrMore,
    PlanIdPrefix,
    ResolvedSource,
    Url,
    VariableName,
    ZeroOrMore,
)

DEFAULT_SCOPES = [
    "launch/patient",
    "openid",
    "fhirUser",
    "offline_access",
    "patient/Patient.read",
    "patient/Coverage.read",
    "patient/ExplanationOfBenefit.read",
]


class DirectoryFormat(StrEnum):
    PLAN_NET_FILES = "plan-net-files"
    PLAN_NET_EXPORT = "plan-net-export"
    PLAN_NET_API = "plan-net-api"
    MARKETPLACE = "marketplace"

    @property
    def is_plan_net(self) -> bool:
        return self.startswith("plan-net")

    @property
    def is_fhir_server(self) -> bool:
        return self in (DirectoryFormat.PLAN_NET_EXPORT, DirectoryFormat.PLAN_NET_API)


class _Table(BaseModel):
    model_config = ConfigDict(
        extra="forbid", coerce_numbers_to_str=True, str_strip_whitespace=True, str_min_length=1
    )


class ApiKeyConfig(_Table):
    header: str
    key_variable: VariableName


class OAuthConfig(_Table):
    token_url: Url
    client_id: str
    client_secret_variable: VariableName
    scopes: ZeroOrMore[str] = []


class DirectoryConfig(_Table):
    format: DirectoryFormat
    sources: OneOrMore[ResolvedSource]
    network_ids: ZeroOrMore[FhirId] = []
    api_key: ApiKeyConfig | None = None
    oauth: OAuthConfig | None = None

    @model_validator(mode="after")
    def _validate_format_options(self) -> Self:
        if self.format.is_plan_net and not self.network_ids:
            raise ValueError(f"format {self.format} needs network_ids")
        if not self.format.is_plan_net and self.network_ids:
            raise ValueError(f"format {self.format} matches by plan_ids; remove network_ids")
        is_one_url = len(self.sources) == 1 and isinstance(self.sources[0], str)
        if self.format.is_fhir_server and not is_one_url:
            raise ValueError(f"format {self.format} needs one source, the FHIR base URL")
        if not self.format.is_fhir_server and (self.api_key or self.oauth):
            raise ValueError(f"format {self.format} reads public files; remove api_key and oauth")
        return self


class NetworkConfig(_Table):
    id: Identifier
    plan_ids: OneOrMore[PlanIdPrefix]
    rate_files: ZeroOrMore[ResolvedSource] = []
    directory: DirectoryConfig


class InsurerConfig(_Table):
    id: Identifier
    name: str
    fhir_base_url: Url
    client_id: str
    client_secret_variable: VariableName | None = None
    scopes: OneOrMore[str] = DEFAULT_SCOPES
    allowed_hosts: ZeroOrMore[Host] = []
    plan_attributes_files: OneOrMore[ResolvedSource]
    plan_benefits_files: OneOrMore[ResolvedSource]
    reviews_file: ResolvedSource | None = None
    networks: OneOrMore[NetworkConfig]

    @property
    def plan_files(self) -> list[Source]:
        return self.plan_attributes_files + self.plan_benefits_files

    @property
    def review_files(self) -> list[Source]:
        return [self.reviews_file] if self.reviews_file else []

    @model_validator(mode="after")
    def _validate_networks(self) -> Self:
        _require_unique_ids("network", (network.id for network in self.networks))
        for network, other_network in permutations(self.networks, 2):
            for plan_id in network.plan_ids:
                if plan_id.startswith(tuple(other_network.plan_ids)):
                    raise ValueError(
                        f"plan id {plan_id} matches the plan_ids of two networks:"
                        f" {network.id} and {other_network.id}"
                    )
        return self


class InsurersFile(_Table):
    insurers: OneOrMore[InsurerConfig]

    @model_validator(mode="after")
    def _validate_insurers(self) -> Self:
        _require_unique_ids("insurer", (insurer.id for insurer in self.insurers))
        return self


def _require_unique_ids(table_name: str, ids: Iterable[str]) -> None:
    if duplicate_ids := [id_ for id_, count in Counter(ids).items() if count > 1]:
        raise ValueError(f"duplicate {table_name} id: {', '.join(duplicate_ids)}")
