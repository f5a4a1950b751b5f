"""Arranges codes and submissions through the API."""

import re
from io import BytesIO

from nowtleft.photos.storage import get_file_system
from tests.images import create_image_bytes

BUSINESS_DETAILS = {
    "businessName": "Dill & Bay",
    "address": "3 Call Lane",
    "postcode": "LS1 6DE",
    "city": "Leeds",
    "phone": "0113 496 0000",
    "cuisine": "Nordic",
}

LEEDS_COORDINATES = {"lat": 53.795, "lng": -1.54}


def request_code(client, mailer, email):
    client.post("/auth/code", json={"email": email})
    return re.search("[0-9]{6}", mailer.messages[-1].body)[0]


def get_wrong_code(code):
    return "000000" if code != "000000" else "111111"


def post_verification(client, photos=None, headers=None, **overrides):
    """photos is a list of file contents, and defaults to three JPEGs."""
    contents = [create_image_bytes()] * 3 if photos is None else photos
    form = BUSINESS_DETAILS | {
        "hygieneRating": "5",
        "hygieneRegisterId": "1234567",
        "photos": [(BytesIO(content), "kitchen.jpg") for content in contents],
    }
    return client.post("/verification", data=form | overrides, headers=headers)


def list_photos(vendor_client):
    return vendor_client.get("/verification/photos").json["items"]


def list_photo_ids(vendor_client):
    return [photo["id"] for photo in list_photos(vendor_client)]


def count_stored_photos():
    return len(get_file_system().find(""))


def list_reviews(platform_client):
    return platform_client.get("/platform/verifications").json["items"]


def post_approval(platform_client, vendor, **overrides):
    path = f"/platform/verifications/{vendor.id}/approve"
    return platform_client.post(path, json=LEEDS_COORDINATES | overrides)


def post_rejection(platform_client, vendor, reason="The photos are too dark."):
    path = f"/platform/verifications/{vendor.id}/reject"
    return platform_client.post(path, json={"reason": reason})


def get_field_names(response):
    """Return the names of the fields in a 422 response."""
    assert response.status_code == 422, response.json
    return set(response.json["fields"])
