from datetime import timedelta
from functools import partial

import pytest

from dev.tasks import run_periodic_jobs
from nowtleft.listings.models import ListingStatus
from tests.clients import create_vendor_client, run_concurrently
from tests.factories import create_listing, create_vendor, reload_row
from tests.order_actions import get_error, post_order


def get_session(vendor_client):
    return vendor_client.get("/live").json["session"]


def change_featured(vendor_client, session, *listings):
    body = {"listingIds": [str(listing.id) for listing in listings]}
    return vendor_client.patch(f"/live/{session['token']}", json=body)


def test_live_mode_starts_off(vendor_client):
    assert get_session(vendor_client) is None


def test_opening_returns_a_link_with_a_128_bit_token(session, listing):
    assert len(session["token"]) == 22
    assert session["url"] == f"http://localhost/l/{session['token']}"
    assert (session["orderCount"], session["listingIds"]) == (0, [str(listing.id)])


def test_open_session_is_the_current_one(vendor_client, session):
    assert get_session(vendor_client) == session


def test_opening_marks_the_listing_as_featured(session, listing):
    assert reload_row(listing).live_mode_featured


def test_opening_reaches_the_vendors_other_phones(vendor_socket, session):
    assert vendor_socket.get_payloads("live:update") == [session]


def test_concurrent_opening_creates_one_link(open_session, listing):
    responses = run_concurrently([partial(open_session, listing)] * 6)

    assert len({response.json["token"] for response in responses}) == 1


def test_opening_needs_a_listing(open_session):
    assert list(open_session().json["fields"]) == ["listingIds"]


@pytest.mark.parametrize("status", [ListingStatus.SOLD_OUT, ListingStatus.ENDED])
def test_opening_needs_a_live_listing(vendor, open_session, status):
    response = open_session(create_listing(vendor, status=status))

    assert get_error(response) == (409, "live_listing_required")


def test_opening_omits_a_listing_that_has_just_ended(vendor, open_session, listing):
    response = open_session(listing, create_listing(vendor, status=ListingStatus.ENDED))

    assert response.json["listingIds"] == [str(listing.id)]


def test_opening_refuses_another_vendors_listing(open_session, listing):
    assert open_session(listing, create_listing(create_vendor())).status_code == 404


def test_changing_featured_listings_keeps_the_link(vendor, vendor_client, session):
    replacement = create_listing(vendor)

    body = change_featured(vendor_client, session, replacement).json

    assert (body["token"], body["listingIds"]) == (session["token"], [str(replacement.id)])


def test_closed_session_cannot_be_changed(vendor_client, session, listing):
    vendor_client.delete(f"/live/{session['token']}")

    response = change_featured(vendor_client, session, listing)

    assert get_error(response) == (409, "live_link_closed")


def test_closing_turns_live_mode_off(vendor_client, session, listing):
    response = vendor_client.delete(f"/live/{session['token']}")

    assert response.status_code == 204
    assert get_session(vendor_client) is None
    assert not reload_row(listing).live_mode_featured


def test_repeated_close_leaves_a_newer_session_open(vendor_client, open_session, session, listing):
    vendor_client.delete(f"/live/{session['token']}")
    newer_session = open_session(listing).json

    response = vendor_client.delete(f"/live/{session['token']}")

    assert response.status_code == 204
    assert get_session(vendor_client) == newer_session


def test_another_vendor_cannot_close_the_session(session):
    other_client = create_vendor_client(create_vendor())

    assert other_client.delete(f"/live/{session['token']}").status_code == 404


def test_another_vendor_cannot_change_the_session(session):
    other_vendor = create_vendor()

    response = change_featured(
        create_vendor_client(other_vendor), session, create_listing(other_vendor)
    )

    assert response.status_code == 404


def test_session_stays_open_while_one_featured_listing_remains(
    vendor, vendor_client, open_session, listing
):
    remaining = create_listing(vendor)
    open_session(listing, remaining)

    vendor_client.delete(f"/listings/{listing.id}")

    assert get_session(vendor_client)["listingIds"] == [str(remaining.id)]


def test_session_ends_when_its_listings_end_concurrently(
    vendor, vendor_client, vendor_socket, open_session
):
    listings = [create_listing(vendor) for _ in range(6)]
    open_session(*listings)

    run_concurrently([partial(vendor_client.delete, f"/listings/{each.id}") for each in listings])

    updates = vendor_socket.get_payloads("live:update")
    assert max(updates, key=lambda update: update["version"])["endedAt"] is not None


def test_expiry_job_ends_the_session(vendor_socket, session, clock):
    clock.advance(hours=1)

    run_periodic_jobs()

    assert vendor_socket.get_payloads("live:update")[-1]["endedAt"] == "2027-01-13T21:00:00+00:00"


def test_session_is_closed_at_window_end_before_the_expiry_job_runs(vendor_client, session, clock):
    clock.advance(hours=1)

    assert get_session(vendor_client) is None


def test_expired_link_is_not_reused_before_the_expiry_job_runs(
    vendor, open_session, session, clock
):
    later_listing = create_listing(vendor, window_end=clock.now + timedelta(hours=2))
    clock.advance(hours=1)

    assert open_session(later_listing).json["token"] != session["token"]


def test_live_order_raises_the_count_on_the_phone(platform_client, vendor_socket, session, listing):
    post_order(platform_client, listing, liveToken=session["token"], quantity=2)

    assert vendor_socket.get_payloads("live:update")[-1]["orderCount"] == 1


def test_repeated_live_order_counts_once(platform_client, vendor_client, session, listing):
    for _ in range(2):
        post_order(platform_client, listing, liveToken=session["token"], idempotency_key="same")

    assert get_session(vendor_client)["orderCount"] == 1


def test_concurrent_live_orders_count_only_those_placed(
    vendor, platform_client, vendor_client, open_session
):
    listings = [create_listing(vendor, quantity=3) for _ in range(2)]
    token = open_session(*listings).json["token"]

    run_concurrently(
        [partial(post_order, platform_client, each, liveToken=token) for each in listings * 5]
    )

    assert get_session(vendor_client)["orderCount"] == 6


def test_closed_link_places_no_order(
    platform_client, vendor_client, open_session, session, listing
):
    vendor_client.delete(f"/live/{session['token']}")
    open_session(listing)

    response = post_order(platform_client, listing, liveToken=session["token"])

    assert get_error(response) == (409, "live_link_closed")
    assert reload_row(listing).sold_count == 0


def test_link_places_no_order_for_an_unfeatured_listing(vendor, platform_client, session):
    response = post_order(platform_client, create_listing(vendor), liveToken=session["token"])

    assert get_error(response) == (409, "listing_not_featured")
