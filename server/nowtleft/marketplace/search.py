"""The nearby query.

The GiST index on vendor positions orders by flat distance in degrees, which is not great-circle
order. So a first statement takes any page-full of close listings from the index, and the farthest
of them bounds the page. A second statement sorts exactly within that bound. Neither reads listings
that lie farther out or that have ended.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from math import cos, radians
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Double, and_, func, literal, select, true, tuple_
from sqlalchemy.orm import contains_eager, joinedload

from nowtleft.api.pagination import Page, decode_cursor, encode_cursor
from nowtleft.clock import get_now
from nowtleft.database import db
from nowtleft.dishes.models import Allergen, DietaryTag, Dish
from nowtleft.errors import NotFoundError
from nowtleft.geography import EARTH_RADIUS_KM, Coordinates, calculate_bounding_box
from nowtleft.listings.models import IS_UNENDED, Listing, ListingFulfilment, ListingStatus
from nowtleft.vendors.models import IS_APPROVED, VENDOR_POSITION, Vendor

ROUNDING_MARGIN_KM = 0.001
SATISFYING_TAGS = {DietaryTag.VEGETARIAN: [DietaryTag.VEGETARIAN, DietaryTag.VEGAN]}


@dataclass(frozen=True)
class NearbyQuery:
    lat: float
    lng: float
    radius_km: float
    dietary_tags: Sequence[DietaryTag]
    excluded_allergens: Sequence[Allergen]
    fulfilment: str | None
    limit: int
    cursor: str | None

    @property
    def origin(self) -> Coordinates:
        """Rounded, because PostgreSQL raises an underflow error on squaring 1e-300."""
        return Coordinates(round(self.lat, 12), round(self.lng, 12))


@dataclass(frozen=True)
class NearbyListing:
    """A Listing with its distance from the origin of one query."""

    listing: Listing
    distance_km: float

    def __getattr__(self, name: str) -> Any:
        return getattr(self.listing, name)


def build_distance_km(origin: Coordinates) -> ColumnElement[float]:
    """Return geography.calculate_distance_km from origin to the vendor, as SQL."""
    lat_term = func.power(func.sin(func.radians(Vendor.lat - origin.lat) * 0.5), 2)
    lng_term = func.power(func.sin(func.radians(Vendor.lng - origin.lng) * 0.5), 2)
    haversine = lat_term + lng_term * func.cos(func.radians(Vendor.lat)) * cos(radians(origin.lat))
    return func.asin(func.sqrt(func.least(haversine, 1)), type_=Double) * (2 * EARTH_RADIUS_KM)


def build_vendor_condition(origin: Coordinates, radius_km: float) -> ColumnElement[bool]:
    """Match the approved vendors in the box around the circle."""
    box = calculate_bounding_box(origin, radius_km + ROUNDING_MARGIN_KM)
    corners = func.point(box.west, box.south), func.point(box.east, box.north)
    return and_(IS_APPROVED, VENDOR_POSITION.bool_op("<@")(func.box(*corners)))


def build_dish_condition(query: NearbyQuery) -> ColumnElement[bool]:
    """Return a scalar subquery, because with EXISTS PostgreSQL may scan every dish."""
    is_match = and_(
        ~Dish.allergens.overlap(query.excluded_allergens),
        *(
            Dish.dietary_tags.overlap(SATISFYING_TAGS.get(tag, [tag]))
            for tag in sorted(set(query.dietary_tags))
        ),
    )
    return select(is_match).where(Dish.id == Listing.dish_id).correlate(Listing).scalar_subquery()


def build_listing_conditions(
    query: NearbyQuery, distance_km: ColumnElement[float]
) -> list[ColumnElement[bool]]:
    conditions = [IS_UNENDED, Listing.status == ListingStatus.LIVE, Listing.window_end > get_now()]
    if query.dietary_tags or query.excluded_allergens:
        conditions.append(build_dish_condition(query))
    if query.fulfilment:
        conditions.append(Listing.fulfilment.in_([query.fulfilment, ListingFulfilment.BOTH]))
    if query.cursor:
        cursor_key = tuple_(*map(literal, decode_cursor(query.cursor, [float, UUID])))
        conditions.append(tuple_(distance_km, Listing.id) > cursor_key)
    return conditions


def find_page_radius_km(query: NearbyQuery, row_count: int) -> float:
    """Return a radius, at most query.radius_km, that holds the next row_count results."""
    vendors = (
        select(Vendor.id, build_distance_km(query.origin).label("distance_km"))
        .where(build_vendor_condition(query.origin, query.radius_km))
        .order_by(VENDOR_POSITION.op("<->")(func.point(query.origin.lng, query.origin.lat)))
        .subquery()
    )
    # The lateral LIMIT makes PostgreSQL take vendors one by one, and stop once it has enough.
    listings = (
        select(Listing.id)
        .where(
            Listing.vendor_id == vendors.c.id,
            *build_listing_conditions(query, vendors.c.distance_km),
        )
        .limit(row_count)
        .lateral()
    )
    distances_km: Sequence[float] = db.session.scalars(
        select(vendors.c.distance_km).select_from(vendors).join(listings, true()).limit(row_count)
    ).all()
    if len(distances_km) < row_count:
        return query.radius_km
    return min(max(distances_km), query.radius_km)


def search_nearby(query: NearbyQuery) -> Page[NearbyListing]:
    """Return a page of orderable listings, by great-circle distance and then by id."""
    row_count = query.limit + 1
    page_radius_km = find_page_radius_km(query, row_count)
    distance_km = build_distance_km(query.origin).label("distance_km")
    rows = db.session.execute(
        select(Listing, distance_km)
        .join(Listing.vendor)
        .options(contains_eager(Listing.vendor))
        .where(
            build_vendor_condition(query.origin, page_radius_km),
            distance_km <= query.radius_km,
            *build_listing_conditions(query, distance_km),
        )
        .order_by(distance_km, Listing.id)
        .limit(row_count)
    ).all()
    items = [NearbyListing(*row) for row in rows[: query.limit]]
    if len(rows) < row_count:
        return Page(items)
    return Page(items, encode_cursor([items[-1].distance_km, items[-1].listing.id]))


def get_public_listing(listing_id: UUID) -> Listing:
    """Return a live or sold-out listing of an approved vendor."""
    listing = db.session.get(Listing, listing_id, options=[joinedload(Listing.vendor)])
    if listing is None or listing.has_ended(get_now()) or not listing.vendor.is_approved:
        raise NotFoundError("listing")
    return listing
