"""Distances on the earth's surface."""

from math import asin, cos, degrees, radians, sin, sqrt
from typing import NamedTuple

EARTH_RADIUS_KM = 6371.0088


class Coordinates(NamedTuple):
    lat: float
    lng: float


class BoundingBox(NamedTuple):
    south: float
    west: float
    north: float
    east: float


def calculate_distance_km(origin: Coordinates, destination: Coordinates) -> float:
    """Return the great-circle distance by the haversine formula."""
    haversine = (
        sin(radians(destination.lat - origin.lat) / 2) ** 2
        + cos(radians(origin.lat))
        * cos(radians(destination.lat))
        * sin(radians(destination.lng - origin.lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_KM * asin(sqrt(min(haversine, 1)))


def calculate_bounding_box(centre: Coordinates, radius_km: float) -> BoundingBox:
    """Return a box around every point within radius_km. It does not wrap at the antimeridian."""
    radius_radians = radius_km / EARTH_RADIUS_KM
    lat_span = degrees(radius_radians)
    lng_span_sine = sin(radius_radians) / cos(radians(centre.lat))
    lng_span = degrees(asin(lng_span_sine)) if lng_span_sine < 1 else 360
    return BoundingBox(
        south=max(centre.lat - lat_span, -90),
        west=max(centre.lng - lng_span, -180),
        north=min(centre.lat + lat_span, 90),
        east=min(centre.lng + lng_span, 180),
    )
