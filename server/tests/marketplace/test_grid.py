from random import Random

import pytest

from nowtleft.geography import Coordinates
from nowtleft.marketplace.grid import get_cell, list_cells_in_reach
from tests.positions import HULL, LEEDS, choose_position


def count_reached_vendors(centre, minimum_km, maximum_km):
    """Place 100 vendors in a ring around each of 200 subscribers, and count those in reach."""
    random = Random(0)
    reached_count = 0
    for _ in range(200):
        subscriber = choose_position(random, centre, 35)
        cells = set(list_cells_in_reach(subscriber))
        vendors = [choose_position(random, subscriber, maximum_km, minimum_km) for _ in range(100)]
        reached_count += sum(get_cell(vendor) in cells for vendor in vendors)
    return reached_count


@pytest.mark.parametrize("centre", [LEEDS, HULL])
@pytest.mark.parametrize("minimum_km", [0, 5])
def test_every_vendor_within_five_kilometres_is_in_reach(centre, minimum_km):
    assert count_reached_vendors(centre, minimum_km, 5) == 20_000


@pytest.mark.parametrize("centre", [LEEDS, HULL])
@pytest.mark.parametrize("maximum_km", [8, 20])
def test_no_vendor_beyond_eight_kilometres_is_in_reach(centre, maximum_km):
    assert count_reached_vendors(centre, 8, maximum_km) == 0


@pytest.mark.parametrize("lat", [-90, -89.96, 0, 53.8, 89.95, 90])
@pytest.mark.parametrize("lng", [-180, 0, 180])
def test_subscriber_joins_a_bounded_number_of_cells_anywhere(lat, lng):
    assert 1 <= len(list_cells_in_reach(Coordinates(lat, lng))) <= 50
