from hypothesis import given, settings
from hypothesis import strategies as st

from forecost.estimates.formula import calculate_cost_share
from forecost.estimates.visits import VisitSequence, sum_member_cost
from forecost.plans.terms import BenefitTerms
from tests.support.member_plans import build_balances, build_member_plan
from tests.support.plans import build_rule
from tests.support.providers import build_price
from tests.support.quotes import build_procedure_price, quote_price

amounts = st.decimals(0, 20000, places=2)
copays, percentages = st.decimals(0, 1000, places=2), st.decimals(0, 100, places=2)
covered_rules = st.builds(build_rule, copays, percentages, st.booleans())
rules = st.builds(build_rule, copays, percentages, st.booleans(), st.booleans())
prices = st.builds(build_price, amounts) | st.builds(build_procedure_price, amounts, amounts)


def build_member_plan_strategy(rule_strategy):
    terms = rule_strategy.map(lambda rule: BenefitTerms(rule=rule))
    categories = dict.fromkeys(["imaging", "surgery_facility", "surgery_physician"], terms)
    return st.builds(build_member_plan, amounts, amounts, **categories)


member_plans = build_member_plan_strategy(rules)


@settings(max_examples=300)
@given(prices, member_plans)
def test_cost_is_between_zero_and_the_price(price, member_plan):
    quote, estimate = quote_price(price, member_plan)

    assert 0 <= estimate.your_cost <= quote.average_price


@settings(max_examples=300)
@given(prices, member_plans)
def test_member_and_plan_together_pay_the_price(price, member_plan):
    quote, estimate = quote_price(price, member_plan)

    assert estimate.your_cost + estimate.plan_pays == quote.average_price


@settings(max_examples=300)
@given(prices, member_plans)
def test_lines_add_up_to_the_cost(price, member_plan):
    _, estimate = quote_price(price, member_plan)

    assert sum(line.amount for line in estimate.lines) == estimate.your_cost


@settings(max_examples=300)
@given(amounts, amounts, rules, st.builds(build_balances, amounts, st.none() | amounts))
def test_cost_never_falls_as_the_price_rises(price, increase, rule, balances):
    lower_share = calculate_cost_share(price, rule, balances)
    higher_share = calculate_cost_share(price + increase, rule, balances)

    assert lower_share.your_cost <= higher_share.your_cost


@settings(max_examples=300)
@given(st.lists(prices, max_size=10), build_member_plan_strategy(covered_rules))
def test_covered_sequence_never_passes_the_maximum(visit_prices, member_plan):
    sequence = VisitSequence(member_plan, member_plan.balances)

    total_cost = sum(sum_member_cost(sequence.add_visits(price)) for price in visit_prices)

    assert total_cost <= member_plan.balances.first_tier.oop_max_remaining
