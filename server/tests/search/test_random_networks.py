"""Compares searches of seeded random networks with sorting every row's own estimate."""

import statistics
from collections import Counter
from decimal import ROUND_HALF_UP, Decimal
from math import inf
from random import Random

import pytest

from forecost.catalog.models import BenefitCategory
from forecost.providers.records import PriceStructure
from tests.support.providers import HOSPITAL, ORTHOPEDICS, build_price
from tests.support.search import ARTHROSCOPY, build_doctor, search_page, search_rows

NPIS = range(1, 301)
RANDOM_RULE_CATEGORIES = ["specialist", "surgery_facility", "surgery_physician"]
PRICE_TYPES = [
    (BenefitCategory.SURGERY_PHYSICIAN, PriceStructure.FACILITY_AND_PHYSICIAN),
    (BenefitCategory.SURGERY_PHYSICIAN, PriceStructure.BUNDLE),
    (BenefitCategory.SURGERY_PHYSICIAN, PriceStructure.SINGLE),
    (BenefitCategory.SPECIALIST, PriceStructure.SINGLE),
    (BenefitCategory.SPECIALIST, PriceStructure.SCAN_AND_INTERPRETATION),
    # The plan has no rule for this category, so the price has no estimate.
    (BenefitCategory.LAB, PriceStructure.SINGLE),
]


def generate_price(random):
    category, structure = random.choice(PRICE_TYPES)
    # Half of the prices repeat, so that ties span pages.
    dollars = random.choice([600, random.randrange(20_000, 300_000) / 100])
    is_split = structure not in (PriceStructure.SINGLE, PriceStructure.BUNDLE)
    fee = random.choice([5_000, 19_000]) if is_split else 0
    return build_price(
        dollars, benefit_category=category, structure=structure, professional_cents=fee
    )


def generate_rule(random):
    return {
        "isCovered": random.random() < 0.9,
        "copay": random.choice([0, 40, 250]),
        "coinsurancePct": random.choice([0, 15, 50]),
        "deductibleApplies": random.random() < 0.6,
    }


@pytest.fixture(params=range(6), ids="seed {}".format, autouse=True)
def random_network(request, member, load_providers):
    random = Random(request.param)
    taxonomies = [(ORTHOPEDICS,), (HOSPITAL,), (HOSPITAL, ORTHOPEDICS)]
    entries = [
        build_doctor(npi, miles=random.randrange(20), taxonomy_codes=random.choice(taxonomies))
        for npi in NPIS
    ]
    prices = {(npi, ARTHROSCOPY): generate_price(random) for npi in random.sample(NPIS, 260)}
    stars = {npi: random.choices([3, 5], k=random.randint(1, 3)) for npi in random.sample(NPIS, 60)}
    load_providers(entries, prices, stars)
    corrections = {
        "deductibleMet": random.choice([0, 1500, 2000]),
        "oopMaxMet": random.choice([2000, 6800]),
        "rules": {category: generate_rule(random) for category in RANDOM_RULE_CATEGORIES},
    }
    assert member.patch("/benefits", json=corrections).status_code == 200


def get_distance_key(row):
    return row["distanceMiles"], row["id"]


def get_rating_key(row):
    return -(row["rating"] or 0), -row["reviewCount"], *get_distance_key(row)


def get_cost_key(row):
    cost = Decimal(row["estimate"]["yourCost"]) if row["estimate"] else inf
    price = Decimal(row["quote"]["averagePrice"]) if row["quote"] else inf
    return cost, price, *get_distance_key(row)


def list_costs(member):
    rows = search_rows(member, "service", ARTHROSCOPY, sort="distance")
    return [Decimal(row["estimate"]["yourCost"]) for row in rows if row["estimate"]]


@pytest.mark.parametrize(
    ("sort", "get_key"),
    [("cost", get_cost_key), ("distance", get_distance_key), ("rating", get_rating_key)],
)
def test_pages_hold_every_match_once_in_sort_order(member, sort, get_key):
    rows = search_rows(member, "service", ARTHROSCOPY, sort=sort)

    assert sorted(int(row["npi"]) for row in rows) == list(NPIS)
    assert list(map(get_key, rows)) == sorted(map(get_key, rows))


def test_summary_has_the_statistics_of_all_costs(member):
    costs = list_costs(member)
    median = statistics.median(costs).quantize(Decimal("0.01"), ROUND_HALF_UP)

    summary = search_page(member, "service", ARTHROSCOPY)["summary"]["costSummary"]

    fields = ("providerCount", "lowestCost", "typicalCost", "highestCost")
    actual = [Decimal(summary[field]) for field in fields]
    assert actual == [len(costs), min(costs), median, max(costs)]


def test_histogram_counts_all_costs_in_twelve_equal_bins(member):
    costs = list_costs(member)
    lowest, width = min(costs), max(costs) - min(costs)
    counts = Counter(min(int((cost - lowest) * 12 // width), 11) for cost in costs)

    bins = search_page(member, "service", ARTHROSCOPY)["summary"]["costSummary"]["bins"]

    assert [item["providerCount"] for item in bins] == [counts[index] for index in range(12)]
