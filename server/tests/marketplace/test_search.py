from datetime import timedelta
from math import pi
from random import Random

import pytest

from nowtleft.database import transaction
from nowtleft.dishes.models import Allergen, DietaryTag
from nowtleft.geography import calculate_distance_km
from nowtleft.listings.models import ListingFulfilment, ListingStatus
from nowtleft.vendors.models import VerificationStatus
from nowtleft.vendors.service import update_vendor
from tests.factories import create_dish, create_listing, create_vendor
from tests.positions import HULL, LEEDS, choose_position, move_position


def search(client, origin=LEEDS, **parameters):
    return client.get("/marketplace/listings", query_string=origin._asdict() | parameters)


def search_all_pages(client, origin=LEEDS, **parameters):
    page = search(client, origin, **parameters).json
    items = page["items"]
    while page["nextCursor"]:
        page = search(client, origin, cursor=page["nextCursor"], **parameters).json
        items += page["items"]
    return items


def search_ids(client, origin=LEEDS, **parameters):
    return [item["id"] for item in search_all_pages(client, origin, **parameters)]


def create_listing_at(coordinates):
    return create_listing(create_vendor(**coordinates._asdict()))


def test_listing_has_public_fields_only(client, vendor):
    listing = create_listing(vendor, sold_count=2, description="With pickles")

    assert search(client).json["items"] == [
        {
            "id": str(listing.id),
            "status": "live",
            "distanceKm": 0,
            "availableCount": 3,
            "pricePence": 450,
            "menuPricePence": 900,
            "windowStart": "2027-01-13T20:00:00+00:00",
            "windowEnd": "2027-01-13T21:00:00+00:00",
            "fulfilment": "both",
            "description": "With pickles",
            "allergens": ["gluten"],
            "version": 1,
            "dish": {
                "id": str(listing.dish_id),
                "name": "Katsu curry",
                "category": "main",
                "photoUrl": None,
                "dietaryTags": [],
                "allergens": ["gluten"],
            },
            "vendor": {
                "id": str(vendor.id),
                "businessName": "Kirkgate Kitchen",
                "cuisine": "Japanese",
                "address": "14 Kirkgate",
                "postcode": "LS1 6BY",
                "city": "Leeds",
                "lat": 53.7967,
                "lng": -1.5475,
                "hygieneRating": 5,
            },
        }
    ]


def test_default_radius_is_five_kilometres(client):
    inside = create_listing_at(move_position(LEEDS, 4.999))
    create_listing_at(move_position(LEEDS, 5.001))

    assert search_ids(client) == [str(inside.id)]


def test_first_page_uses_great_circle_distance_rather_than_degrees(client):
    for distance_km in (1.1, 1.2, 1.3):
        create_listing_at(move_position(LEEDS, distance_km))
    nearest = create_listing_at(move_position(LEEDS, 1, bearing_radians=pi / 2))

    assert [item["id"] for item in search(client, limit=1).json["items"]] == [str(nearest.id)]


def test_pages_split_listings_at_the_same_distance(client, vendor):
    listing_ids = [str(create_listing(vendor).id) for _ in range(5)]

    assert search_ids(client, move_position(LEEDS, 1), limit=2) == sorted(listing_ids)


@pytest.mark.parametrize("status", [ListingStatus.SOLD_OUT, ListingStatus.ENDED])
def test_listing_that_is_not_live_is_excluded(client, vendor, status):
    create_listing(vendor, status=status)

    assert search_ids(client) == []


def test_listing_is_excluded_at_window_end_before_the_expiry_job_runs(client, vendor, clock):
    create_listing(vendor)
    clock.advance(hours=1)

    assert search_ids(client) == []


def test_listing_is_included_before_its_window_starts(client, vendor, clock):
    listing = create_listing(vendor, window_start=clock.now + timedelta(minutes=30))

    assert search_ids(client) == [str(listing.id)]


def test_listing_of_unapproved_vendor_is_excluded(client):
    create_listing(create_vendor(verification_status=VerificationStatus.REJECTED))

    assert search_ids(client) == []


def test_listing_follows_a_vendor_that_moves(client, vendor):
    listing = create_listing(vendor)

    with transaction():
        update_vendor(vendor, **HULL._asdict())

    assert (search_ids(client, LEEDS), search_ids(client, HULL)) == ([], [str(listing.id)])


def test_vegetarian_filter_includes_vegan_dishes(client, vendor):
    vegan = create_listing(vendor, create_dish(vendor, dietary_tags=[DietaryTag.VEGAN]))
    create_listing(vendor)

    assert search_ids(client, dietaryTag="vegetarian") == [str(vegan.id)]


def test_every_dietary_tag_must_match(client, vendor):
    tags = [DietaryTag.VEGAN, DietaryTag.GLUTEN_FREE]
    match = create_listing(vendor, create_dish(vendor, dietary_tags=tags, allergens=[]))
    create_listing(vendor, create_dish(vendor, dietary_tags=[DietaryTag.VEGAN]))

    assert search_ids(client, dietaryTag=["vegan", "gluten_free"]) == [str(match.id)]


def test_any_excluded_allergen_removes_a_listing(client, vendor):
    milk, _, _ = (
        create_listing(vendor, create_dish(vendor, allergens=[allergen]))
        for allergen in (Allergen.MILK, Allergen.PEANUTS, Allergen.SESAME)
    )

    assert search_ids(client, excludeAllergen=["peanuts", "sesame"]) == [str(milk.id)]


def test_fulfilment_filter_includes_listings_that_offer_both(client, vendor):
    for fulfilment in ListingFulfilment:
        create_listing(vendor, fulfilment=fulfilment)

    items = search_all_pages(client, fulfilment="delivery")

    assert sorted(item["fulfilment"] for item in items) == ["both", "delivery"]


@pytest.mark.parametrize(
    ("parameters", "expected_field"),
    [
        ({"lat": "91"}, "lat"),
        ({"lat": "nan"}, "lat"),
        ({"lat": None}, "lat"),
        ({"lng": "west"}, "lng"),
        ({"lng": "-180.1"}, "lng"),
        ({"radiusKm": "0"}, "radiusKm"),
        ({"radiusKm": "25.1"}, "radiusKm"),
        ({"radiusKm": "inf"}, "radiusKm"),
        ({"cursor": "abc"}, "cursor"),
        ({"limit": "101"}, "limit"),
        ({"fulfilment": "drone"}, "fulfilment"),
        ({"excludeAllergen": "nuts"}, "excludeAllergen.0"),
        ({"excludeAlergen": "milk"}, "excludeAlergen"),
    ],
)
def test_invalid_parameter_gets_a_field_error(client, parameters, expected_field):
    response = search(client, **parameters)

    assert (response.status_code, list(response.json["fields"])) == (422, [expected_field])


@pytest.mark.parametrize(("lat", "lng"), [(90, 0), (-90, 180), (0, -180), (0, 0)])
def test_extreme_coordinates_find_nothing(client, vendor, lat, lng):
    create_listing(vendor)

    assert search_ids(client, lat=lat, lng=lng, radiusKm=25) == []


def test_coordinate_that_underflows_a_square_finds_the_listing(client):
    listing = create_listing(create_vendor(lat=53.74, lng=0))

    assert search_ids(client, lat=53.74, lng=1e-300) == [str(listing.id)]


def create_random_listings(random):
    listings = []
    for _ in range(60):
        position = choose_position(random, random.choice([LEEDS, HULL]), random.choice([3, 30]))
        vendor = create_vendor(**position._asdict())
        dish = create_dish(vendor, allergens=random.sample(list(Allergen), 4))
        statuses = random.choices(list(ListingStatus), [4, 1, 1], k=random.randint(0, 4))
        listings += [create_listing(vendor, dish, status=status) for status in statuses]
    return listings


@pytest.mark.parametrize("seed", range(3))
def test_paged_search_equals_brute_force(client, seed):
    random = Random(seed)
    listings = create_random_listings(random)

    for _ in range(15):
        origin = choose_position(random, random.choice([LEEDS, HULL]), 8)
        radius_km = random.uniform(1, 25)
        excluded_allergens = random.sample(list(Allergen), random.randint(0, 1))
        candidates = sorted(
            (calculate_distance_km(origin, listing.vendor.coordinates), str(listing.id))
            for listing in listings
            if listing.status == ListingStatus.LIVE
            and set(excluded_allergens).isdisjoint(listing.dish.allergens)
        )

        items = search_all_pages(
            client,
            origin,
            radiusKm=radius_km,
            limit=random.randint(2, 15),
            excludeAllergen=excluded_allergens,
        )

        assert [(item["distanceKm"], item["id"]) for item in items] == [
            (pytest.approx(distance_km), listing_id)
            for distance_km, listing_id in candidates
            if distance_km <= radius_km
        ]


def test_sold_out_listing_can_be_read_by_id(client, vendor):
    listing = create_listing(vendor, sold_count=5, status=ListingStatus.SOLD_OUT)

    body = client.get(f"/marketplace/listings/{listing.id}").json

    assert (body["status"], body["availableCount"]) == ("sold_out", 0)


def test_expired_listing_cannot_be_read_by_id(client, vendor, clock):
    listing = create_listing(vendor)
    clock.advance(hours=1)

    assert client.get(f"/marketplace/listings/{listing.id}").status_code == 404


def test_listing_of_unapproved_vendor_cannot_be_read_by_id(client):
    listing = create_listing(create_vendor(verification_status=VerificationStatus.PENDING))

    assert client.get(f"/marketplace/listings/{listing.id}").status_code == 404
