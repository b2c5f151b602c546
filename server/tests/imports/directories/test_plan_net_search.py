import json
from functools import partial

import pytest
from werkzeug import Response

from forecost.errors import SourceError
from forecost.imports.directories.plan_net import search
from tests.support.directories import (
    NETWORK_ID,
    build_affiliation,
    build_doctor_directory,
    build_location,
    build_organization,
    build_practitioner,
    build_role,
    build_service,
)
from tests.support.fhir import build_bundle, build_outcome
from tests.support.rates import NPI, SECOND_NPI, THIRD_NPI

ROLES_PATH = "/fhir/PractitionerRole"
AFFILIATIONS_PATH = "/fhir/OrganizationAffiliation"
ERROR_OUTCOME = build_outcome("error")


@pytest.fixture
def read_server(read_entries, httpserver):
    httpserver.expect_request(AFFILIATIONS_PATH).respond_with_json(build_bundle())
    return partial(read_entries, format="plan-net-api", sources=[httpserver.url_for("/fhir")])


@pytest.fixture
def serve_json(httpserver):
    return lambda path, document: httpserver.expect_request(path).respond_with_json(document)


@pytest.fixture
def serve_roles(httpserver):
    """Answers role searches with the result of a function of the query parameters."""

    def serve(build_document):
        httpserver.expect_request(ROLES_PATH).respond_with_handler(
            lambda request: Response(json.dumps(build_document(request.args)))
        )

    return serve


def build_doctors_page(*npis):
    return build_bundle(*map(build_role, npis), *map(build_practitioner, npis), build_location())


def test_search_names_the_network_and_includes_references(read_server, serve_json, httpserver):
    serve_json(ROLES_PATH, build_doctors_page(NPI))

    read_server()

    query = httpserver.log[0][0].args
    assert query["network"] == f"Organization/{NETWORK_ID}"
    assert "PractitionerRole:location" in query.getlist("_include")


def test_pages_are_followed_past_an_empty_one(read_server, serve_json):
    serve_json(ROLES_PATH, build_bundle(*build_doctor_directory(), next_url="/page-2"))
    serve_json("/page-2", build_bundle(next_url="/page-3"))
    serve_json("/page-3", build_doctors_page(SECOND_NPI))

    assert [entry.npi for entry in read_server()] == [NPI, SECOND_NPI]


def test_transient_empty_result_is_retried(read_server, serve_json, httpserver):
    httpserver.expect_oneshot_request(ROLES_PATH).respond_with_json(build_bundle())
    serve_json(ROLES_PATH, build_doctors_page(NPI))

    assert len(read_server()) == 1


def test_cycle_of_pages_is_refused(read_server, serve_json):
    serve_json(ROLES_PATH, build_bundle(build_role(), next_url=ROLES_PATH))

    with pytest.raises(SourceError, match="leads to an earlier page"):
        read_server()


def test_page_size_is_reduced_after_an_operation_outcome(read_server, serve_roles):
    serve_roles(
        lambda query: ERROR_OUTCOME if int(query["_count"]) > 30 else build_doctors_page(NPI)
    )

    assert len(read_server()) == 1


def test_error_among_the_results_fails_the_import(read_server, serve_json):
    serve_json(ROLES_PATH, build_bundle(*build_doctor_directory(), ERROR_OUTCOME))

    with pytest.raises(SourceError, match="Backend failure"):
        read_server()


def test_resources_that_are_not_included_are_read_individually(read_server, serve_json, httpserver):
    services = [{"reference": "HealthcareService/service"}]
    page = build_bundle(build_affiliation(location=[], healthcareService=services))
    httpserver.expect_oneshot_request(AFFILIATIONS_PATH).respond_with_json(page)
    serve_json(ROLES_PATH, build_bundle())
    serve_json(f"/fhir/Organization/{NPI}", build_organization())
    serve_json("/fhir/HealthcareService/service", build_service())
    serve_json("/fhir/Location/office", build_location())

    [entry] = read_server()

    assert (entry.name, entry.street) == ("Lakeside Imaging", "900 Congress Ave")


def test_deleted_practitioner_is_discarded(read_server, serve_json, httpserver, discards):
    serve_json(ROLES_PATH, build_bundle(build_role(), build_location()))
    httpserver.expect_request(f"/fhir/Practitioner/{NPI}").respond_with_data(status=410)

    read_server()

    assert discards == {"reference to a missing provider": 1}


def test_server_without_affiliations_gives_its_doctors(read_server, serve_json, httpserver):
    serve_json(ROLES_PATH, build_doctors_page(NPI))
    httpserver.expect_oneshot_request(AFFILIATIONS_PATH).respond_with_data(status=404)
    serve_json("/fhir/metadata", {"rest": [{"resource": [{"type": "PractitionerRole"}]}]})

    assert len(read_server()) == 1


def test_failure_of_supported_affiliations_fails_the_import(read_server, serve_json, httpserver):
    serve_json(ROLES_PATH, build_doctors_page(NPI))
    httpserver.expect_oneshot_request(AFFILIATIONS_PATH).respond_with_data(status=404)
    serve_json("/fhir/metadata", {"rest": [{"resource": [{"type": "OrganizationAffiliation"}]}]})

    with pytest.raises(SourceError, match="OrganizationAffiliation: the server answered HTTP 404"):
        read_server()


def test_search_that_ends_at_the_limit_is_split_by_zip_code(read_server, serve_roles, monkeypatch):
    monkeypatch.setattr(search, "SEARCH_MATCH_LIMIT", 2)
    zip_codes = {NPI: "78701", SECOND_NPI: "75201", THIRD_NPI: "02138"}

    def build_limited_page(query):
        prefix = query.get("location.address-postalcode", "")
        npis = [npi for npi, zip_code in zip_codes.items() if zip_code.startswith(prefix)]
        return build_doctors_page(*npis[:2])

    serve_roles(build_limited_page)

    assert [entry.npi for entry in read_server()] == list(zip_codes)


def test_limited_search_that_cannot_be_split_is_refused(read_server, serve_json, monkeypatch):
    monkeypatch.setattr(search, "SEARCH_MATCH_LIMIT", 2)
    serve_json(ROLES_PATH, build_doctors_page(NPI, SECOND_NPI))

    with pytest.raises(SourceError, match="cannot be split by ZIP code"):
        read_server()
