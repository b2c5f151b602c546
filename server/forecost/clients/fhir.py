"""Searches an insurer's FHIR server for a member's resources."""

from collections.abc import Mapping
from dataclasses import dataclass
from functools import partial
from typing import Any, Literal, TypeVar
from urllib.parse import urlencode, urljoin

import requests
from pydantic import ValidationError

from forecost.clients.fhir_resources import FhirModel, Resource
from forecost.clients.host_policy import get_origin
from forecost.clients.insurer_http import Deadline, InsurerUnavailableError, parse_response
from forecost.clients.smart import Grant

MAXIMUM_PAGE_COUNT = 500
# The FHIR issue types which mean that a search has lost matches.
INCOMPLETE_RESULT_CODES = {
    "exception",
    "incomplete",
    "lock-error",
    "no-store",
    "throttled",
    "timeout",
    "too-costly",
    "transient",
}

ResourceType = TypeVar("ResourceType", bound=Resource)


class Issue(FhirModel):
    severity: str = ""
    code: str = ""


class OperationOutcome(Resource):
    issue: tuple[Issue, ...] = ()


class BundleLink(FhirModel):
    relation: str = ""
    url: str = ""


class BundleEntry(FhirModel):
    resource: Mapping[str, Any] = {}


class Bundle(FhirModel):
    resource_type: Literal["Bundle"]
    link: tuple[BundleLink, ...] = ()
    entry: tuple[BundleEntry, ...] = ()

    def parse_resources(self, model: type[ResourceType]) -> list[ResourceType]:
        try:
            return [
                model.model_validate(entry.resource)
                for entry in self.entry
                if entry.resource.get("resourceType") == model.__name__
            ]
        except ValidationError:
            raise InsurerUnavailableError(f"the reply has an invalid {model.__name__}") from None


@dataclass(frozen=True)
class FhirClient:
    base_url: str
    grant: Grant
    deadline: Deadline

    def search_resources(
        self, path: str, parameters: Mapping[str, str], model: type[ResourceType]
    ) -> list[ResourceType]:
        """Search `path` for the grant's patient, and return each `model` of every page.

        An incomplete result raises, because it would give wrong amounts met.
        """
        patient_parameter = {"patient": self.grant.patient} if self.grant.patient else {}
        query = urlencode({**patient_parameter, **parameters})
        url = f"{self.base_url.rstrip('/')}/{path}?{query}"
        resources: list[ResourceType] = []
        outcomes: list[OperationOutcome] = []
        for _ in range(MAXIMUM_PAGE_COUNT):
            bundle = self._fetch_page(url)
            resources += bundle.parse_resources(model)
            outcomes += bundle.parse_resources(OperationOutcome)
            next_link = next((link.url for link in bundle.link if link.relation == "next"), None)
            if not next_link:
                _require_complete_result(outcomes, has_matches=bool(resources))
                return resources
            url = _resolve_next_link(url, next_link)
        raise InsurerUnavailableError(f"the search has more than {MAXIMUM_PAGE_COUNT} pages")

    def _fetch_page(self, url: str) -> Bundle:
        headers = {
            "Accept": "application/fhir+json",
            "Authorization": f"Bearer {self.grant.access_token}",
        }
        response = self.deadline.send_request(partial(requests.get, url, headers=headers))
        return parse_response(response, Bundle)


def _require_complete_result(outcomes: list[OperationOutcome], has_matches: bool) -> None:
    """Accept an error beside matches, such as an unsupported parameter, if it loses none."""
    for outcome in outcomes:
        for issue in outcome.issue:
            is_incomplete = not has_matches or issue.code in INCOMPLETE_RESULT_CODES
            if issue.severity == "fatal" or (issue.severity == "error" and is_incomplete):
                raise InsurerUnavailableError("an OperationOutcome reports a failed search")


def _resolve_next_link(page_url: str, next_link: str) -> str:
    """Refuse another origin, which would receive the member's access token."""
    try:
        next_url = urljoin(page_url, next_link)
        is_same_origin = get_origin(next_url) == get_origin(page_url)
    except ValueError:
        raise InsurerUnavailableError("the next link is not a valid URL") from None
    if not is_same_origin:
        raise InsurerUnavailableError("the next link has another origin than fhir_base_url")
    return next_url
