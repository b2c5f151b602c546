from decimal import Decimal

import pytest

from forecost.imports.plans.cost_sharing import (
    UnreadableTermError,
    parse_amount,
    parse_copay_unit,
    parse_rule,
)
from tests.support.plans import build_rule

UNUSED = "Not Applicable"


@pytest.mark.parametrize(
    ("copay_text", "coinsurance_text", "expected"),
    [
        ("$30.00", UNUSED, build_rule(copay=30, deductible_applies=False)),
        ("$30 Copay", "", build_rule(copay=30, deductible_applies=False)),
        ("No Charge", UNUSED, build_rule(deductible_applies=False)),
        ("No Charge after deductible", UNUSED, build_rule()),
        ("$1,500.00 Copay after deductible", UNUSED, build_rule(copay=1500)),
        ("$25.00 Copay before deductible", UNUSED, build_rule(copay=25)),
        ("$100.00 Copay per Day", UNUSED, build_rule(copay=100, deductible_applies=False)),
        ("$450.00 Copay per Stay after deductible", UNUSED, build_rule(copay=450)),
        (UNUSED, "12.50%", build_rule(coinsurance_pct="12.5", deductible_applies=False)),
        (UNUSED, "25.00% Coinsurance after deductible", build_rule(coinsurance_pct=25)),
        ("$300 Copay with deductible", "30% Coinsurance after deductible", build_rule(300, 30)),
        ("No Charge", "25.00% Coinsurance after deductible", build_rule(coinsurance_pct=25)),
        ("No Charge after deductible", "0.00%", build_rule()),
        ("\t$450.0  COPAY AFTER DEDUCTIBLE ", "null", build_rule(copay=450)),
    ],
)
def test_cells_combine_into_a_rule(copay_text, coinsurance_text, expected):
    assert parse_rule(copay_text, coinsurance_text) == expected


def test_two_unused_cells_state_no_rule():
    assert parse_rule(UNUSED, UNUSED) is None


@pytest.mark.parametrize(
    ("copay_text", "coinsurance_text"),
    [
        ("$60.00", "50.00% Coinsurance after deductible"),
        ("See plan brochure", UNUSED),
        ("30,00", UNUSED),
        (UNUSED, "0.2"),
        (UNUSED, "120%"),
    ],
)
def test_ambiguous_cells_are_unreadable(copay_text, coinsurance_text):
    with pytest.raises(UnreadableTermError):
        parse_rule(copay_text, coinsurance_text)


@pytest.mark.parametrize(
    ("text", "expected"),
    [("$30.00", "visit"), ("$100.00 Copay per Day", "day"), ("$1.00 Copay per Stay", "stay")],
)
def test_copay_states_its_unit(text, expected):
    assert parse_copay_unit(text) == expected


@pytest.mark.parametrize("text", ["$2,000 ", "$2000 per person", "$2000 per group", "2000.00"])
def test_limit_spellings_give_the_same_amount(text):
    assert parse_amount(text) == Decimal(2000)


@pytest.mark.parametrize("text", ["", UNUSED, "per person not applicable"])
def test_unused_limit_is_unknown(text):
    assert parse_amount(text) is None
