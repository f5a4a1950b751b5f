"""The launch cities: the only definition of where a vendor can trade."""

import re
from dataclasses import dataclass
from enum import StrEnum

from nowtleft.api.fields import remove_invisible_characters
from nowtleft.errors import FieldError
from nowtleft.geography import Coordinates, calculate_distance_km

POSTCODE_PATTERN = re.compile(r"(?P<district>[A-Z]{1,2}[0-9][A-Z0-9]?)(?P<inward>[0-9][A-Z]{2})")
DISTRICT_LEADING_ZERO = re.compile(r"(?<=[A-Z])0(?=[0-9])")
OUTSIDE_CITIES_MESSAGE = "Sorry, we're only in Leeds and Hull for now."


class CityName(StrEnum):
    LEEDS = "Leeds"
    HULL = "Hull"


@dataclass(frozen=True)
class City:
    name: CityName
    centre: Coordinates
    radius_km: int
    core_districts: tuple[str, ...]
    edge_districts: tuple[str, ...]
    """Accepted, and flagged to the reviewer."""

    def has_district(self, district: str) -> bool:
        return district in self.core_districts or district in self.edge_districts


def list_districts(area: str, first_number: int, last_number: int) -> list[str]:
    return [f"{area}{number}" for number in range(first_number, last_number + 1)]


CITIES = {
    CityName.LEEDS: City(
        name=CityName.LEEDS,
        centre=Coordinates(53.7967, -1.5475),
        radius_km=30,
        core_districts=(*list_districts("LS", 1, 23), *list_districts("LS", 25, 28), "WF3", "BD11"),
        edge_districts=("LS24", "LS29", "WF2", "WF10", "WF12", "WF17", "BD3", "BD4", "BD10"),
    ),
    CityName.HULL: City(
        name=CityName.HULL,
        centre=Coordinates(53.7429, -0.3349),
        radius_km=30,
        core_districts=(*list_districts("HU", 1, 9),),
        edge_districts=(*list_districts("HU", 10, 13), "HU16"),
    ),
}


def parse_postcode(typed_postcode: str, city_name: CityName) -> str:
    """Return the canonical form of typed_postcode, which must be in the named city."""
    match = POSTCODE_PATTERN.fullmatch(remove_invisible_characters(typed_postcode).upper())
    if not match:
        raise FieldError("postcode", "Enter a full postcode, like LS1 6DE.")
    district = DISTRICT_LEADING_ZERO.sub("", match["district"])
    city = next((city for city in CITIES.values() if city.has_district(district)), None)
    if city is None:
        raise FieldError("postcode", OUTSIDE_CITIES_MESSAGE)
    if city.name != city_name:
        raise FieldError("postcode", f"That postcode is in {city.name}, not {city_name}.")
    return f"{district} {match['inward']}"


def is_edge_postcode(postcode: str, city_name: CityName) -> bool:
    district, _ = postcode.split()
    return district in CITIES[city_name].edge_districts


def validate_coordinates(coordinates: Coordinates, city_name: CityName) -> None:
    city = CITIES[city_name]
    distance_km = calculate_distance_km(city.centre, coordinates)
    if distance_km > city.radius_km:
        raise FieldError(
            "lat",
            f"lat and lng are {distance_km:.1f} km from the centre of {city.name}; "
            f"the limit is {city.radius_km} km.",
        )
