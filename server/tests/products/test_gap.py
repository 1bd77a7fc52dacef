from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from arrivage.products.money import MAX_PRICE_EUR, MIN_PRICE_EUR, compute_gap_percent

prices = st.decimals(MIN_PRICE_EUR, MAX_PRICE_EUR, places=2)


@pytest.mark.parametrize(
    ("price", "expected_gap"),
    [("60", 20), ("50", 0), ("50.24", 0), ("50.25", 1), ("49.75", -1), ("51.25", 3)],
)
def test_gap_rounds_half_away_from_zero(price, expected_gap):
    assert compute_gap_percent(Decimal(price), Decimal(50)) == expected_gap


def test_product_without_rrp_has_no_gap():
    assert compute_gap_percent(Decimal(60), None) is None


@given(prices, prices)
def test_gap_is_within_half_a_percent_of_the_exact_value(price, rrp):
    assert abs(compute_gap_percent(price, rrp) * rrp - (price - rrp) * 100) <= rrp / 2
