"""Published files, from the import to GET /providers."""

import pytest

from tests.support.directories import build_facility_directory
from tests.support.insurers_file import build_directory_table, build_network_table
from tests.support.links import link_member
from tests.support.rates import BRAIN_MRI
from tests.support.search import search_rows
from tests.support.sessions import sign_in

BOSTON = {"lat": 42.3601, "lng": -71.0589}
OSTERVILLE = {"lat": 41.63, "lng": -70.38}
COPAY_PLAN_ID = "13262AR0230002-05"
DEDUCTIBLE_PLAN_ID = "40220TX0080024-01"


@pytest.fixture
def link_to_network(app, public_samples, configure_insurer, run_command, time_machine):
    """Imports a network for one of CMS's 2026 plans, and returns a member with nothing met."""
    time_machine.move_to("2026-06-15")

    def link(plan_id, **network_keys):
        configure_insurer(
            plan_attributes_files=[public_samples / "plans/plan-attributes-puf.csv"],
            plan_benefits_files=[public_samples / "plans/benefits-and-cost-sharing-puf.csv"],
            networks=[build_network_table(plan_ids=[plan_id], **network_keys)],
        )
        result = run_command("sync")
        assert result.exit_code == 0, result.output
        member = sign_in(app)
        link_member(member, "unmatched")
        member.patch("/links/current", json={"planId": plan_id})
        member.patch("/benefits", json={"coverageType": "self"})
        return member

    return link


@pytest.fixture
def hl7_member(link_to_network, public_samples):
    directory = build_directory_table(
        sources=[public_samples / "fhir/plan-net"], network_ids=["plannet-network-HPID010000"]
    )
    return link_to_network(COPAY_PLAN_ID, directory=directory, rate_files=[])


def test_hl7_directory_lists_the_cardiologists_near_boston(hl7_member):
    counts = [
        len(search_rows(hl7_member, "specialty", "cardiology", **BOSTON, radius=radius))
        for radius in (5, 10, 25, 50)
    ]

    # 3, 7, 8 and 8 general cardiologists, and an interventional cardiologist in Cambridge.
    assert counts == [4, 8, 9, 9]


def test_hl7_location_that_points_to_kansas_is_placed_at_its_zip_code(hl7_member):
    rows = search_rows(hl7_member, "specialty", "primary care", **OSTERVILLE, radius=5)

    assert {(row["city"], row["isPositionApproximate"]) for row in rows} == {("Osterville", True)}


@pytest.mark.parametrize(
    ("plan_id", "expected_costs"),
    [(COPAY_PLAN_ID, ["5.00", "5.00"]), (DEDUCTIBLE_PLAN_ID, ["240.68", "256.03"])],
)
def test_unitedhealthcare_rates_give_the_cost_under_a_cms_plan(
    link_to_network, write_directory, public_samples, plan_id, expected_costs
):
    write_directory(build_facility_directory(1508861816, 1083610992))
    rate_file = public_samples / "rates/payers/uhc_new_york_2022.json.gz"
    member = link_to_network(plan_id, rate_files=[rate_file])

    rows = search_rows(member, "service", BRAIN_MRI)

    prices = {row["npi"]: row["quote"]["averagePrice"] for row in rows}
    assert prices == {"1508861816": "240.68", "1083610992": "256.03"}
    assert [row["estimate"]["yourCost"] for row in rows] == expected_costs
