import json
from pathlib import Path

import pytest

from nowtleft import money

VECTORS = json.loads((Path(__file__).parents[2] / "test-vectors" / "money.json").read_text())


@pytest.mark.parametrize("vector", VECTORS["platformFee"])
def test_platform_fee_rounds_half_up(vector):
    assert money.calculate_platform_fee(vector["itemTotalPence"]) == vector["feePence"]


@pytest.mark.parametrize("vector", VECTORS["listingPrice"])
def test_default_price_is_half_rounded_to_ten_pence(vector):
    assert money.calculate_default_price(vector["menuPricePence"]) == vector["defaultPence"]


@pytest.mark.parametrize("vector", VECTORS["listingPrice"])
def test_price_bounds_round_into_the_allowed_range(vector):
    expected_bounds = (vector["minimumPence"], vector["maximumPence"])

    assert money.calculate_price_bounds(vector["menuPricePence"]) == expected_bounds


def test_format_pence_groups_thousands():
    assert money.format_pence(123405) == "£1,234.05"
