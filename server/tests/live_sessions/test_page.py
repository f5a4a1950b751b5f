from datetime import timedelta

import pytest

from nowtleft.dishes.models import Allergen
from nowtleft.listings.models import ListingStatus
from tests.factories import create_dish, create_listing, save_row


def test_page_shows_price_portions_and_allergens(client, vendor, open_session):
    dish = create_dish(vendor, allergens=[Allergen.TREE_NUTS, Allergen.SOYA])
    session = open_session(create_listing(vendor, dish, sold_count=2)).json

    html = client.get(session["url"]).text

    for expected in ("Katsu curry", "£4.50", "3 left", "until 21:00", "Contains tree nuts, soya"):
        assert expected in html


def test_page_shows_the_start_of_a_later_window(client, vendor, open_session, clock):
    listing = create_listing(vendor, window_start=clock.now + timedelta(minutes=30))

    assert "20:30–21:00" in client.get(open_session(listing).json["url"]).text


def test_page_omits_unfeatured_listings(client, vendor, session):
    create_listing(vendor, create_dish(vendor, name="Leek soup"))

    assert "Leek soup" not in client.get(session["url"]).text


def test_page_has_link_preview_tags(client, session):
    html = client.get(session["url"]).text

    assert '<meta property="og:title" content="Kirkgate Kitchen is live">' in html
    assert '<meta property="og:description" content="Katsu curry £4.50. Order before' in html
    assert '<meta property="og:image" content="http://localhost/static/icon.png">' in html


@pytest.mark.parametrize(
    ("checkout_url", "expected_prefix"),
    [
        ("https://app.example/pay", "https://app.example/pay?"),
        ("https://app.example/pay?from=live", "https://app.example/pay?from=live&amp;"),
    ],
)
def test_order_button_links_to_the_configured_checkout(
    client, config, monkeypatch, session, listing, checkout_url, expected_prefix
):
    monkeypatch.setattr(config, "checkout_url", checkout_url)

    html = client.get(session["url"]).text

    assert f'"{expected_prefix}listingId={listing.id}&amp;liveToken={session["token"]}"' in html


def test_sold_out_listing_has_no_order_button(client, session, listing):
    listing.sold_count, listing.status = 5, ListingStatus.SOLD_OUT
    save_row(listing)

    html = client.get(session["url"]).text

    assert "Sold out" in html
    assert "liveToken" not in html


def test_markup_stays_text(client, vendor, open_session):
    markup = '"><b>Pie</b>'
    vendor.business_name = vendor.cuisine = vendor.address = markup
    listing = create_listing(vendor, create_dish(vendor, name=markup), description=markup)

    html = client.get(open_session(listing).json["url"]).text

    assert "<b>" not in html
    assert "<h3>&#34;&gt;&lt;b&gt;Pie&lt;/b&gt;</h3>" in html


def test_page_allows_only_its_own_scripts(client, session):
    policy = client.get(session["url"]).headers["Content-Security-Policy"]

    assert policy.startswith("default-src 'none'; script-src 'self';")


def test_unchanged_page_is_not_sent_again(client, session):
    etag = client.get(session["url"]).headers["ETag"]

    assert client.get(session["url"], headers={"If-None-Match": etag}).status_code == 304


def test_closed_link_is_gone_even_during_a_newer_session(
    client, vendor_client, open_session, session, listing
):
    vendor_client.delete(f"/live/{session['token']}")
    open_session(listing)

    response = client.get(session["url"])

    assert response.status_code == 410
    assert "No longer available" in response.text


def test_link_is_gone_at_window_end_before_the_expiry_job_runs(client, session, clock):
    clock.advance(hours=1)

    assert client.get(session["url"]).status_code == 410


@pytest.mark.parametrize("token", ["unknown", "%00", "%ED%A0%80"])
def test_unknown_link_shows_the_closed_page(client, token):
    response = client.get(f"/l/{token}")

    assert response.status_code == 404
    assert "No longer available" in response.text
