from collections import Counter

import pytest
from sqlalchemy import select

from forecost.errors import SourceError
from forecost.extensions import db
from forecost.imports.plans.loading import replace_plans
from forecost.plans.models import Plan
from tests.support.plan_files import PLAN_ID, write_plan_files
from tests.support.plans import create_insurer, create_network, create_plan


@pytest.fixture
def insurer(app_context, fakes_url):
    return create_insurer(fakes_url)


@pytest.fixture
def import_plan(insurer, tmp_path):
    network = create_network(insurer)

    def import_written_plan(**options):
        paths = write_plan_files(tmp_path, **options)
        replace_plans(insurer.id, *paths, {"11111": network.id}, Counter())

    return import_written_plan


def list_stored_plans():
    return db.session.execute(select(Plan.year, Plan.name).order_by(Plan.year)).all()


def test_import_replaces_the_plans_of_its_year(import_plan):
    import_plan()

    import_plan(attributes={"PlanMarketingName": "Gold"})

    assert list_stored_plans() == [(2026, "Gold")]


def test_import_keeps_the_plans_of_other_years(import_plan):
    import_plan(year=2026)

    import_plan(year=2027)

    assert list_stored_plans() == [(2026, "Silver"), (2027, "Silver")]


@pytest.mark.parametrize(
    ("options", "expected_cause"),
    [
        ({"attributes": {"PlanId": "22222TX0010001-01"}}, "no medical plan"),
        ({"benefit": {"BusinessYear": "2025"}}, "has no readable benefit"),
    ],
)
def test_failed_import_keeps_the_previous_plans(import_plan, options, expected_cause):
    import_plan()

    with pytest.raises(SourceError, match=expected_cause):
        import_plan(**options)

    assert list_stored_plans() == [(2026, "Silver")]


def test_plan_belongs_to_the_network_with_the_longest_prefix(insurer, tmp_path):
    broad_network, narrow_network = create_network(insurer, "ppo"), create_network(insurer, "hmo")
    network_ids = {"11111": broad_network.id, PLAN_ID: narrow_network.id}

    replace_plans(insurer.id, *write_plan_files(tmp_path), network_ids, Counter())

    assert db.session.scalar(select(Plan.network_id)) == narrow_network.id


def test_import_removes_the_plans_of_a_removed_network(insurer, import_plan):
    create_plan(create_network(insurer, "removed"), year=2025)

    import_plan(year=2026)

    assert list_stored_plans() == [(2026, "Silver")]
