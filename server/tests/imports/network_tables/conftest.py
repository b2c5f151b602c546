import pytest

from tests.support.plans import create_insurer, create_network


@pytest.fixture
def insurer(app_context, fakes_url):
    return create_insurer(fakes_url)


@pytest.fixture
def network(insurer):
    return create_network(insurer)
