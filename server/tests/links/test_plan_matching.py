import pytest

from forecost.clients.fhir_resources import CoverageClass
from forecost.links.plan_matching import match_plan

PLAN_NAMES_BY_ID = {
    "12345TX0010001-01": "Silver PPO",
    "12345TX0010001-05": "Silver PPO",
    "12345TX0010002-01": "Gold HMO",
    "H3642-001-000": "Advantage Plus",
}


@pytest.mark.parametrize(
    ("value", "name", "expected_plan_id"),
    [
        pytest.param("12345TX0010001-05", "", "12345TX0010001-05", id="id with variant"),
        pytest.param(" 12345tx001000105", "", "12345TX0010001-05", id="id in another format"),
        pytest.param("12345TX0010002", "", "12345TX0010002-01", id="id of the only variant"),
        pytest.param("H3642001000", "Gold HMO", "H3642-001-000", id="id before name"),
        pytest.param("G7", "GOLD  hmo", "12345TX0010002-01", id="unique name"),
    ],
)
def test_unique_match_gives_the_plan(value, name, expected_plan_id):
    assert match_plan(CoverageClass(value=value, name=name), PLAN_NAMES_BY_ID) == expected_plan_id


@pytest.mark.parametrize(
    ("value", "name"),
    [
        pytest.param("12345TX0010001", "", id="id of several variants"),
        pytest.param("12345TX0010002-03", "Gold HMO", id="variant that is not imported"),
        pytest.param("S1", "Silver PPO", id="shared name"),
        pytest.param("G7", "Gold", id="partial name"),
        pytest.param("G7", "Gold+ HMO", id="name with a plus sign"),
        pytest.param("", "", id="no plan class"),
    ],
)
def test_ambiguous_or_unknown_plan_has_no_match(value, name):
    assert match_plan(CoverageClass(value=value, name=name), PLAN_NAMES_BY_ID) is None
