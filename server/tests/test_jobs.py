"""A periodic job carries on past a row that fails."""

from unittest.mock import DEFAULT, patch

import pytest

from nowtleft.listings import tasks as listing_tasks
from nowtleft.orders import tasks as order_tasks
from tests.factories import create_listing, create_order, create_vendor, reload_row


@pytest.fixture
def listings():
    return [create_listing(create_vendor()) for _ in range(2)]


@pytest.fixture
def orders(listings):
    return [create_order(listing) for listing in listings]


def fail_first_call(module, function_name):
    function = getattr(module, function_name)
    return patch.object(module, function_name, wraps=function, side_effect=[RuntimeError, DEFAULT])


def test_one_failure_does_not_stop_other_listings_from_ending(listings, clock):
    clock.advance(hours=2)

    with fail_first_call(listing_tasks, "end_listing"):
        listing_tasks.end_expired_listings()

    assert {reload_row(listing).status for listing in listings} == {"live", "ended"}


def test_one_failure_does_not_stop_other_no_shows(orders, clock):
    clock.advance(hours=2)

    with fail_first_call(order_tasks, "mark_no_show"):
        order_tasks.mark_no_shows()

    assert {reload_row(order).status for order in orders} == {"placed", "no_show"}


def test_one_failure_does_not_stop_other_alert_emails(orders, clock, mailer):
    clock.advance(minutes=2)

    with fail_first_call(order_tasks, "email_overdue_alerts"):
        order_tasks.email_unseen_alerts()

    assert len(mailer.messages) == 1
