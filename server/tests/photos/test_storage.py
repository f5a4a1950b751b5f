from contextlib import suppress

from nowtleft.database import transaction
from nowtleft.photos.storage import PhotoKind, get_dish_photo_url, get_file_system, save_photo


def test_dish_photo_is_public(client):
    with transaction():
        photo_id = save_photo(PhotoKind.DISH, b"jpeg")

    assert client.get(get_dish_photo_url(photo_id)).data == b"jpeg"


def test_verification_photo_is_not_served_as_a_dish_photo(client):
    with transaction():
        photo_id = save_photo(PhotoKind.VERIFICATION, b"jpeg")

    assert client.get(get_dish_photo_url(photo_id)).status_code == 404


def test_rollback_removes_the_saved_file():
    with suppress(ValueError), transaction():
        save_photo(PhotoKind.DISH, b"jpeg")
        raise ValueError

    assert get_file_system().find("") == []
