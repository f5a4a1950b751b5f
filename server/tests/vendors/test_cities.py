import pytest

from nowtleft.errors import FieldError
from nowtleft.geography import Coordinates
from nowtleft.vendors.cities import CityName, is_edge_postcode, parse_postcode, validate_coordinates


@pytest.mark.parametrize("typed_postcode", ["ls16de", " LS1  6DE ", "LS1\u00a06DE"])
def test_postcode_is_stored_in_canonical_form(typed_postcode):
    assert parse_postcode(typed_postcode, CityName.LEEDS) == "LS1 6DE"


@pytest.mark.parametrize(
    ("typed_postcode", "expected_message"),
    [
        ("LS1", "Enter a full postcode"),
        ("M1 1AE", "only in Leeds and Hull"),
        ("HU1 1TG", "That postcode is in Hull, not Leeds"),
    ],
)
def test_refused_postcode_names_the_cause(typed_postcode, expected_message):
    with pytest.raises(FieldError, match=expected_message):
        parse_postcode(typed_postcode, CityName.LEEDS)


@pytest.mark.parametrize(("postcode", "expected"), [("LS29 8DP", True), ("LS2 8JA", False)])
def test_edge_districts_are_flagged(postcode, expected):
    assert is_edge_postcode(postcode, CityName.LEEDS) is expected


def test_coordinates_in_the_other_city_are_refused():
    with pytest.raises(FieldError, match="the limit is 30 km"):
        validate_coordinates(Coordinates(53.7429, -0.3349), CityName.LEEDS)


def test_cities_route_lists_the_launch_cities(client):
    cities = client.get("/cities").json["items"]

    assert [(city["name"], city["lat"]) for city in cities] == [
        ("Leeds", 53.7967),
        ("Hull", 53.7429),
    ]
