from uuid import uuid4

import pytest

from tests.account_actions import (
    count_stored_photos,
    get_field_names,
    list_photo_ids,
    list_photos,
    post_rejection,
    post_verification,
)
from tests.clients import create_vendor_client
from tests.factories import create_vendor
from tests.images import create_image_bytes

PHOTO = create_image_bytes()


def test_submission_is_pending_and_cannot_list(vendor_client):
    body = post_verification(vendor_client).json

    assert (body["verificationStatus"], body["listingBlocker"]) == (
        "pending",
        "verification_required",
    )


@pytest.mark.parametrize(
    ("photo_count", "expected_status"), [(2, 422), (3, 200), (10, 200), (11, 422)]
)
def test_submission_takes_three_to_ten_photos(vendor_client, photo_count, expected_status):
    assert post_verification(vendor_client, [PHOTO] * photo_count).status_code == expected_status


def test_every_bad_field_and_photo_is_reported_at_once(vendor_client):
    response = post_verification(
        vendor_client, [PHOTO, b"text", PHOTO[:-40]], phone="12", postcode="M1 1AE"
    )

    assert get_field_names(response) == {"phone", "postcode", "photos", "photos.1", "photos.2"}


def test_photo_error_names_the_position(vendor_client):
    response = post_verification(vendor_client, [PHOTO, PHOTO, b"text"])

    assert response.json["message"].startswith("Photo 3: That file isn't a photo")


@pytest.mark.parametrize(
    "overrides", [{"photos": [PHOTO, PHOTO, b"text"]}, {"keptPhotoIds": str(uuid4())}]
)
def test_failed_submission_saves_nothing(vendor_client, overrides):
    post_verification(vendor_client, **overrides)

    assert vendor_client.get("/me").json["businessName"] is None
    assert (list_photos(vendor_client), count_stored_photos()) == ([], 0)


def test_failed_resubmission_keeps_the_earlier_photos(vendor_client):
    post_verification(vendor_client)
    photo_ids = list_photo_ids(vendor_client)

    post_verification(vendor_client, keptPhotoIds=str(uuid4()))

    assert (list_photo_ids(vendor_client), count_stored_photos()) == (photo_ids, 3)


def test_repeated_submission_stores_one_set_of_photos(vendor_client):
    post_verification(vendor_client)

    response = post_verification(vendor_client)

    assert (response.status_code, count_stored_photos()) == (200, 3)


def test_retry_with_the_same_key_does_not_undo_a_rejection(vendor, vendor_client, platform_client):
    headers = {"Idempotency-Key": "submission-1"}
    post_verification(vendor_client, headers=headers)
    post_rejection(platform_client, vendor)

    response = post_verification(vendor_client, headers=headers)

    assert (response.json["verificationStatus"], count_stored_photos()) == ("rejected", 3)


def test_resubmission_clears_the_rejection(vendor, vendor_client, platform_client):
    post_verification(vendor_client)
    post_rejection(platform_client, vendor)

    body = post_verification(vendor_client).json

    assert (body["verificationStatus"], body["rejectionReason"]) == ("pending", None)


def test_resubmission_keeps_only_the_chosen_photos(vendor_client):
    post_verification(vendor_client)
    first_id, removed_id, third_id = list_photo_ids(vendor_client)

    post_verification(vendor_client, [PHOTO], keptPhotoIds=[third_id, first_id])

    *kept_ids, new_id = list_photo_ids(vendor_client)
    assert kept_ids == [third_id, first_id]
    assert (new_id != removed_id, count_stored_photos()) == (True, 3)


def test_photos_of_another_vendor_cannot_be_kept(vendor_client):
    other_client = create_vendor_client(create_vendor())
    post_verification(other_client)

    response = post_verification(vendor_client, [], keptPhotoIds=list_photo_ids(other_client))

    assert get_field_names(response) == {"photos"}
