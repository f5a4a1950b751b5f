import pytest
from sqlalchemy import func, select

from dev.payout_provider import state
from dev.seed.sample_data import seed_sample_data
from dev.store import get_redis, get_redis_key
from nowtleft.database import db
from nowtleft.vendors.service import find_vendor_by_email
from tests.clients import create_vendor_client


@pytest.fixture(autouse=True)
def remove_stand_in_payouts():
    yield
    get_redis().delete(get_redis_key(state.payouts.name))


def get_items(email, path):
    return create_vendor_client(find_vendor_by_email(email)).get(path).json["items"]


def get_leeds_items(path):
    return get_items("leeds@example.com", path)


def count_rows():
    return {
        table.name: db.session.scalar(select(func.count()).select_from(table))
        for table in db.metadata.sorted_tables
    }


@pytest.mark.parametrize("now", ["2027-06-09T00:05+01:00", "2027-01-13T23:55Z"])
def test_seeded_day_is_in_progress_near_midnight(clock, now):
    clock.set(now)

    seed_sample_data()

    listing_statuses = {listing["status"] for listing in get_leeds_items("/listings")}
    order_statuses = {order["status"] for order in get_leeds_items("/orders")}
    assert listing_statuses == {"live", "sold_out"}
    assert order_statuses == {"placed", "ready", "collected", "cancelled"}


@pytest.mark.parametrize("now", ["2027-03-28T00:00Z", "2027-10-31T23:59:59Z"])
def test_seeding_works_at_the_edges_of_a_clock_change_day(clock, now):
    clock.set(now)

    seed_sample_data()

    assert len(get_leeds_items("/orders")) == 9


def test_seeding_again_on_the_same_day_adds_nothing(clock):
    seed_sample_data()
    first_counts = count_rows()
    clock.advance(minutes=10)

    seed_sample_data()

    assert count_rows() == first_counts


def test_seeding_on_the_next_day_replaces_the_open_orders(clock):
    seed_sample_data()
    clock.advance(days=1)

    seed_sample_data()

    open_orders = [order for order in get_leeds_items("/orders") if order["endedAt"] is None]
    assert [order["createdAt"][:10] for order in open_orders] == ["2027-01-14"] * 4
    assert len(get_leeds_items("/listings?date=2027-01-13")) == 3


def test_seeded_statements_have_every_status_and_match_the_sales_on_a_monday(clock):
    clock.set("2027-01-18T00:01Z")

    seed_sample_data()

    statements = get_items("hull@example.com", "/statements")
    weeks = get_items("hull@example.com", "/sales/weeks")
    assert [item["status"] for item in statements] == ["pending", "failed", *["paid"] * 4]
    assert [item["netPence"] for item in statements] == [week["netPence"] for week in weeks]
