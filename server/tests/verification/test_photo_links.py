import re

import pytest

from tests.account_actions import list_photos, post_verification
from tests.clients import create_vendor_client
from tests.factories import create_vendor


@pytest.fixture
def photos(vendor_client):
    post_verification(vendor_client)
    return list_photos(vendor_client)


def test_link_serves_the_photo_uncached(client, photos):
    response = client.get(photos[0]["url"])

    assert (response.mimetype, response.headers["Cache-Control"]) == ("image/jpeg", "no-store")


def test_link_expires_after_an_hour(client, clock, photos):
    clock.advance(hours=1)

    assert client.get(photos[0]["url"]).status_code == 404


@pytest.mark.parametrize(
    ("pattern", "replacement"),
    [(r"\?.*", ""), ("expires=", "expires=9"), ("signature=", "signature=é")],
)
def test_altered_link_is_refused(client, photos, pattern, replacement):
    assert client.get(re.sub(pattern, replacement, photos[0]["url"])).status_code == 404


def test_link_does_not_open_another_photo(client, photos):
    url = photos[0]["url"].replace(photos[0]["id"], photos[1]["id"])

    assert client.get(url).status_code == 404


def test_another_vendor_gets_no_links(photos):
    assert list_photos(create_vendor_client(create_vendor())) == []
