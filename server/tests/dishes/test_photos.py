from io import BytesIO

import pytest

from nowtleft.photos.storage import get_file_system
from tests.factories import create_dish, create_vendor
from tests.images import create_image_bytes


@pytest.fixture
def dish(vendor):
    return create_dish(vendor)


def upload_photo(client, dish, content=None):
    upload = (BytesIO(content or create_image_bytes()), "photo.jpg", "image/jpg")
    return client.put(f"/dishes/{dish.id}/photo", data={"photo": upload})


def test_mislabelled_photo_is_served_as_jpeg(vendor_client, client, dish):
    photo_url = upload_photo(vendor_client, dish, create_image_bytes("HEIF")).json["photoUrl"]

    assert client.get(photo_url).data.startswith(b"\xff\xd8")


def test_15_megabyte_photo_is_accepted(vendor_client, dish):
    content = create_image_bytes() + bytes(15 * 1024 * 1024)

    assert upload_photo(vendor_client, dish, content).status_code == 200


def test_replacing_a_photo_deletes_the_previous_one(vendor_client, client, dish):
    urls = [upload_photo(vendor_client, dish).json["photoUrl"] for _ in range(2)]

    assert [client.get(url).status_code for url in urls] == [404, 200]


def test_removing_a_photo_deletes_its_file(vendor_client, dish):
    upload_photo(vendor_client, dish)

    response = vendor_client.delete(f"/dishes/{dish.id}/photo")

    assert response.json["photoUrl"] is None
    assert get_file_system().find("") == []


def test_deleting_an_unlisted_dish_deletes_its_photo(vendor_client, dish):
    upload_photo(vendor_client, dish)

    vendor_client.delete(f"/dishes/{dish.id}")

    assert get_file_system().find("") == []


def test_text_file_is_a_field_error_and_keeps_the_photo(vendor_client, client, dish):
    photo_url = upload_photo(vendor_client, dish).json["photoUrl"]

    response = upload_photo(vendor_client, dish, b"Leek soup")

    assert list(response.json["fields"]) == ["photo"]
    assert client.get(photo_url).status_code == 200


def test_missing_photo_is_a_field_error(vendor_client, dish):
    response = vendor_client.put(f"/dishes/{dish.id}/photo")

    assert response.json["fields"] == {"photo": ["Choose a photo."]}


def test_upload_to_another_vendors_dish_stores_nothing(vendor_client):
    response = upload_photo(vendor_client, create_dish(create_vendor()))

    assert response.status_code == 404
    assert get_file_system().find("") == []
