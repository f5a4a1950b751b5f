import pytest

from nowtleft.api.pagination import encode_cursor
from tests.clients import create_vendor_client
from tests.factories import create_listing, create_vendor
from tests.order_actions import post_cancel, post_collected
from tests.sql import record_statements
from tests.trading import expire_open_orders, get_amounts, place_ready_order, sell_order


@pytest.fixture
def sell_at(clock, vendor, vendor_client):
    def sell(iso_time):
        clock.set(iso_time)
        sell_order(vendor_client, create_listing(vendor))

    return sell


def get_daily_gross(sales):
    return {day["date"]: day["grossPence"] for day in sales["dailyTotals"] if day["grossPence"]}


def test_new_vendor_has_seven_empty_days_ending_today(vendor_client):
    days = vendor_client.get("/sales").json["dailyTotals"]

    assert [day["date"] for day in days] == [f"2027-01-{day:02}" for day in range(7, 14)]
    assert {get_amounts(day) for day in days} == {(0, 0, 0)}


def test_collected_order_adds_to_today(vendor_client, listing):
    sell_order(vendor_client, listing, quantity=2)

    assert vendor_client.get("/sales").json["today"] == {
        "date": "2027-01-13",
        "startDate": "2027-01-13",
        "endDate": "2027-01-13",
        "grossPence": 900,
        "feePence": 90,
        "netPence": 810,
        "itemsSold": 2,
        "co2SavedKg": 2.6,
    }


@pytest.mark.parametrize(
    ("quantities", "expected_amounts"),
    [([3], (1275, 128, 1147)), ([1], (425, 43, 382)), ([1, 1, 1], (1275, 129, 1146))],
)
def test_fee_is_rounded_half_up_per_order(vendor, vendor_client, quantities, expected_amounts):
    listing = create_listing(vendor, price_pence=425)
    for quantity in quantities:
        sell_order(vendor_client, listing, quantity=quantity)

    assert get_amounts(vendor_client.get("/sales").json["today"]) == expected_amounts


def test_delivery_fee_is_excluded(vendor_client, listing):
    sell_order(vendor_client, listing, fulfilment="delivery", deliveryFeePence=300)

    assert get_amounts(vendor_client.get("/sales").json["today"]) == (450, 45, 405)


def test_paid_no_show_adds_money_but_no_items_or_carbon(vendor_client, listing, clock):
    place_ready_order(vendor_client, listing)
    expire_open_orders(clock)

    today = vendor_client.get("/sales").json["today"]

    assert (today["netPence"], today["itemsSold"], today["co2SavedKg"]) == (405, 0, 0)


def test_cancelled_order_and_unready_no_show_add_nothing(
    vendor_client, order, delivery_order, clock
):
    post_cancel(vendor_client, order)
    expire_open_orders(clock)

    assert get_amounts(vendor_client.get("/sales").json["today"]) == (0, 0, 0)


def test_corrected_no_show_is_counted_once_with_its_items(vendor_client, listing, clock):
    order = place_ready_order(vendor_client, listing)
    expire_open_orders(clock)
    post_collected(vendor_client, order, occurredAt="2027-01-13T21:10:00Z")

    today = vendor_client.get("/sales").json["today"]

    assert (today["netPence"], today["itemsSold"]) == (405, 1)


def test_order_counts_on_its_london_date(vendor_client, sell_at):
    sell_at("2027-06-06T23:10Z")

    sales = vendor_client.get("/sales").json

    assert get_daily_gross(sales) == {"2027-06-07": 450}
    assert (sales["week"]["startDate"], sales["week"]["grossPence"]) == ("2027-06-07", 450)


def test_week_starts_on_monday_while_the_chart_spans_seven_days(vendor_client, sell_at):
    sell_at("2027-01-10T23:59:59Z")
    sell_at("2027-01-11T00:00:00Z")

    sales = vendor_client.get("/sales").json

    assert get_daily_gross(sales) == {"2027-01-10": 450, "2027-01-11": 450}
    assert sales["week"]["grossPence"] == 450


def test_clock_change_day_lasts_25_hours(vendor_client, sell_at):
    sell_at("2027-10-31T00:00+01:00")
    sell_at("2027-10-31T23:59Z")

    assert get_daily_gross(vendor_client.get("/sales").json) == {"2027-10-31": 900}


def test_date_selects_an_earlier_week(vendor_client, sell_at):
    sell_at("2027-01-05T20:00Z")
    sell_at("2027-01-12T20:00Z")

    sales = vendor_client.get("/sales?date=2027-01-10").json

    assert get_daily_gross(sales) == {"2027-01-05": 450}


@pytest.mark.parametrize("date", ["0001-01-01", "9999-12-31", "yesterday"])
def test_invalid_date_is_a_field_error(vendor_client, date):
    assert list(vendor_client.get(f"/sales?date={date}").json["fields"]) == ["date"]


def test_other_vendors_sales_are_excluded(vendor_client, listing):
    sell_order(vendor_client, listing)

    assert create_vendor_client(create_vendor()).get("/sales").json["week"]["grossPence"] == 0


def test_past_weeks_are_paged_back_to_the_first_sale(vendor_client, sell_at):
    sell_at("2026-12-27T20:00Z")
    sell_at("2027-01-04T20:00Z")
    sell_at("2027-01-13T20:00Z")

    first_page = vendor_client.get("/sales/weeks?limit=2").json
    last_page = vendor_client.get(f"/sales/weeks?limit=2&cursor={first_page['nextCursor']}").json

    weeks = first_page["items"] + last_page["items"]
    assert [(week["startDate"], week["netPence"]) for week in weeks] == [
        ("2027-01-04", 405),
        ("2026-12-28", 0),
        ("2026-12-21", 405),
    ]
    assert last_page["nextCursor"] is None


def test_past_weeks_exclude_the_current_week(vendor_client, listing):
    sell_order(vendor_client, listing)

    assert vendor_client.get("/sales/weeks").json == {"items": [], "nextCursor": None}


def test_page_of_weeks_without_a_sale_leads_to_earlier_ones(vendor_client, sell_at, clock):
    sell_at("2027-01-13T20:00Z")
    clock.advance(weeks=2)

    page = vendor_client.get("/sales/weeks?limit=1").json

    assert [(week["startDate"], week["netPence"]) for week in page["items"]] == [("2027-01-18", 0)]
    assert page["nextCursor"] is not None


def test_past_weeks_divide_at_london_midnight(vendor_client, sell_at, clock):
    sell_at("2027-06-06T23:59:59+01:00")
    sell_at("2027-06-07T00:00:00+01:00")
    clock.advance(weeks=1)

    page = vendor_client.get("/sales/weeks?limit=2").json

    weeks = [(week["startDate"], week["endDate"], week["itemsSold"]) for week in page["items"]]
    assert weeks == [("2027-06-07", "2027-06-13", 1), ("2027-05-31", "2027-06-06", 1)]
    assert page["nextCursor"] is None


def test_new_vendor_has_no_past_weeks(vendor_client):
    assert vendor_client.get("/sales/weeks").json == {"items": [], "nextCursor": None}


@pytest.mark.parametrize(("date", "expected_count"), [("0001-01-01", 0), ("9999-12-31", 1)])
def test_cursor_outside_the_history_is_clamped(vendor_client, sell_at, clock, date, expected_count):
    sell_at("2027-01-13T20:00Z")
    clock.advance(weeks=1)

    response = vendor_client.get("/sales/weeks", query_string={"cursor": encode_cursor([date])})

    assert len(response.json["items"]) == expected_count


def test_past_weeks_take_one_query_after_authentication(vendor_client, sell_at, clock):
    sell_at("2027-01-13T20:00Z")
    clock.advance(weeks=20)

    with record_statements() as statements:
        vendor_client.get("/sales/weeks")

    assert len(statements) == 2
