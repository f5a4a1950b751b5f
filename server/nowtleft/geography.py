"""Distances on the earth's surface."""

from math import asin, cos, radians, sin, sqrt
from typing import NamedTuple

EARTH_RADIUS_KM = 6371.0088


class Coordinates(NamedTuple):
    lat: float
    lng: float


def calculate_distance_km(origin: Coordinates, destination: Coordinates) -> float:
    """Return the great-circle distance by the haversine formula."""
    haversine = (
        sin(radians(destination.lat - origin.lat) / 2) ** 2
        + cos(radians(origin.lat))
        * cos(radians(destination.lat))
        * sin(radians(destination.lng - origin.lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_KM * asin(sqrt(min(haversine, 1)))
