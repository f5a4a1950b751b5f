from math import asin, atan2, cos, degrees, pi, radians, sin

from nowtleft.geography import EARTH_RADIUS_KM, Coordinates
from nowtleft.vendors.cities import CITIES, CityName

LEEDS = CITIES[CityName.LEEDS].centre
HULL = CITIES[CityName.HULL].centre


def move_position(origin, distance_km, bearing_radians=0.0):
    """Return the point distance_km along the great circle that leaves origin on the bearing."""
    arc = distance_km / EARTH_RADIUS_KM
    lat = radians(origin.lat)
    end_lat = asin(sin(lat) * cos(arc) + cos(lat) * sin(arc) * cos(bearing_radians))
    lng_change = atan2(
        sin(bearing_radians) * sin(arc) * cos(lat), cos(arc) - sin(lat) * sin(end_lat)
    )
    return Coordinates(degrees(end_lat), origin.lng + degrees(lng_change))


def choose_position(random, origin, maximum_km, minimum_km=0):
    return move_position(origin, random.uniform(minimum_km, maximum_km), random.uniform(0, 2 * pi))
