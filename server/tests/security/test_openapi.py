import pytest

from forecost.openapi import build_openapi_document


@pytest.fixture
def operations(app_context):
    paths = build_openapi_document()["paths"]
    return [operation for methods in paths.values() for operation in methods.values()]


def test_operation_ids_are_the_unique_view_names(app, operations):
    view_names = {view.__name__ for view in app.view_functions.values()} - {"get_callback_page"}

    assert sorted(operation["operationId"] for operation in operations) == sorted(view_names)


def test_plan_routes_document_the_link_token_header(operations):
    operation_ids = {
        operation["operationId"]
        for operation in operations
        if any(parameter["name"] == "X-Link-Token" for parameter in operation["parameters"])
    }

    assert operation_ids == {
        "create_estimate",
        "get_benefits",
        "get_comparison",
        "get_provider_details",
        "get_quote",
        "list_catalog",
        "list_provider_services",
        "list_providers",
        "list_reviews",
        "update_benefits",
    }
