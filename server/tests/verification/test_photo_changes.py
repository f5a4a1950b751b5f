import pytest

from tests.account_actions import (
    count_stored_photos,
    list_photo_ids,
    list_reviews,
    post_approval,
    post_rejection,
    post_verification,
)
from tests.images import create_image_bytes


@pytest.fixture
def approved_ids(vendor, vendor_client, platform_client):
    post_verification(vendor_client)
    post_approval(platform_client, vendor)
    return list_photo_ids(vendor_client)


@pytest.fixture
def submitted_ids(approved_ids, vendor_client):
    """A change of address that keeps the last approved photo and adds two."""
    photos = [create_image_bytes()] * 2
    post_verification(vendor_client, photos, address="9 Briggate", keptPhotoIds=approved_ids[2:])
    return list_photo_ids(vendor_client)


def test_reviewer_sees_only_the_submitted_photos(submitted_ids, platform_client):
    (review,) = list_reviews(platform_client)

    assert [photo["id"] for photo in review["photos"]] == submitted_ids
    assert len(submitted_ids) == 3


def test_withdrawal_restores_the_approved_photos(approved_ids, submitted_ids, vendor_client):
    vendor_client.delete("/me/pending-change")

    assert (list_photo_ids(vendor_client), count_stored_photos()) == (approved_ids, 3)


def test_rejection_keeps_both_sets(submitted_ids, vendor, vendor_client, platform_client):
    post_rejection(platform_client, vendor)

    assert (list_photo_ids(vendor_client), count_stored_photos()) == (submitted_ids, 5)


def test_dismissing_a_rejection_restores_the_approved_photos(
    approved_ids, submitted_ids, vendor, vendor_client, platform_client
):
    post_rejection(platform_client, vendor)

    vendor_client.delete("/me/pending-change")

    assert (list_photo_ids(vendor_client), count_stored_photos()) == (approved_ids, 3)


def test_approval_deletes_the_photos_left_out(
    submitted_ids, vendor, vendor_client, platform_client
):
    post_approval(platform_client, vendor)

    assert (list_photo_ids(vendor_client), count_stored_photos()) == (submitted_ids, 3)


def test_resubmission_deletes_only_the_unapproved_photos(submitted_ids, vendor_client):
    post_verification(vendor_client, address="9 Briggate")

    assert count_stored_photos() == 6


def test_new_photos_alone_need_a_review(approved_ids, vendor_client):
    assert post_verification(vendor_client).json["pendingChange"]["status"] == "pending"


def test_approved_address_does_not_withdraw_new_photos(submitted_ids, vendor_client):
    body = vendor_client.patch("/me", json={"address": "3 Call Lane"}).json

    assert body["pendingChange"]["status"] == "pending"
    assert list_photo_ids(vendor_client) == submitted_ids


def test_approved_details_and_photos_withdraw_the_change(
    approved_ids, submitted_ids, vendor_client
):
    body = post_verification(vendor_client, [], keptPhotoIds=approved_ids).json

    assert (body["pendingChange"], count_stored_photos()) == (None, 3)


def test_withdrawal_leaves_the_photos_of_a_first_application(vendor_client):
    post_verification(vendor_client)

    vendor_client.delete("/me/pending-change")

    assert len(list_photo_ids(vendor_client)) == 3
