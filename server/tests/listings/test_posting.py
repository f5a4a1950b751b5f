import pytest

from tests.clients import create_vendor_client, run_concurrently
from tests.factories import create_dish, create_vendor


@pytest.fixture
def dish(vendor):
    return create_dish(vendor, default_description="With sticky rice")


def create_draft(dish, **overrides):
    draft = {"dishId": str(dish.id), "quantity": 3, "fulfilment": "both"}
    return draft | {"windowEnd": "2027-01-13T21:00:00Z"} | overrides


def post_listing(client, dish, **overrides):
    return client.post("/listings", json=create_draft(dish, **overrides))


def count_listings(client):
    return len(client.get("/listings").json["items"])


@pytest.mark.parametrize(
    "overrides",
    [{}, {"pricePence": None, "windowStart": None, "description": None, "clientId": None}],
    ids=["omitted", "null"],
)
def test_optional_fields_take_their_defaults(vendor_client, dish, overrides):
    response = post_listing(vendor_client, dish, **overrides)

    assert response.status_code == 201
    expected = {
        "status": "live",
        "pricePence": 450,
        "menuPricePence": 900,
        "windowStart": "2027-01-13T20:00:00+00:00",
        "description": "With sticky rice",
    }
    assert response.json.items() >= expected.items()


def test_default_price_rounds_half_up(vendor, vendor_client):
    dish = create_dish(vendor, menu_price_pence=850)

    assert post_listing(vendor_client, dish).json["pricePence"] == 430


def test_empty_description_overrides_the_default(vendor_client, dish):
    assert post_listing(vendor_client, dish, description="").json["description"] == ""


def test_post_is_published_only_to_its_vendor(vendor_client, vendor_socket, connect_socket, dish):
    other_socket = connect_socket(auth={"token": create_vendor_client(create_vendor()).token})

    response = post_listing(vendor_client, dish)

    assert vendor_socket.get_payloads("listing:update") == [response.json]
    assert other_socket.get_payloads("listing:update") == []


@pytest.mark.parametrize(
    "overrides",
    [
        {"pricePence": 180},
        {"pricePence": 630},
        {"quantity": 1},
        {"quantity": 50},
        {"windowStart": "2027-01-13T19:59:00Z"},
        {"windowEnd": "2027-01-13T20:15:00Z"},
        {"windowEnd": "2027-01-13T23:58:00Z"},
    ],
)
def test_limits_are_inclusive(vendor_client, dish, overrides):
    assert post_listing(vendor_client, dish, **overrides).status_code == 201


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("pricePence", 179),
        ("pricePence", 631),
        ("pricePence", 10**30),
        ("quantity", 0),
        ("quantity", 51),
        ("quantity", 1.5),
        ("windowStart", "2027-01-13T19:58:59Z"),
        ("windowStart", "2027-01-13T20:00:00"),
        ("windowEnd", "2027-01-13T19:30:00Z"),
        ("windowEnd", "2027-01-13T20:14:59Z"),
        ("windowEnd", "2027-01-13T23:59:00Z"),
        ("description", "A" * 201),
        ("description", "Pie\x00"),
        ("fulfilment", "post"),
    ],
)
def test_invalid_value_is_a_field_error(vendor_client, dish, field_name, value):
    response = post_listing(vendor_client, dish, **{field_name: value})

    assert response.status_code == 422
    assert list(response.json["fields"]) == [field_name]


@pytest.mark.parametrize(("end_time", "expected_status"), [("16:00:00", 201), ("16:00:01", 422)])
def test_window_lasts_at_most_four_hours(vendor_client, dish, clock, end_time, expected_status):
    clock.set("2027-01-13T12:00Z")

    response = post_listing(vendor_client, dish, windowEnd=f"2027-01-13T{end_time}Z")

    assert response.status_code == expected_status


def test_window_across_london_midnight_is_refused(vendor_client, dish, clock):
    clock.set("2027-06-09T23:00+01:00")
    window = {"windowStart": "2027-06-09T23:30+01:00", "windowEnd": "2027-06-10T00:15+01:00"}

    response = post_listing(vendor_client, dish, **window)

    assert response.json["fields"] == {"windowEnd": ["Collection must end by 23:58 today."]}


def test_window_tomorrow_is_refused(vendor_client, dish):
    window = {"windowStart": "2027-01-14T12:00Z", "windowEnd": "2027-01-14T13:00Z"}

    response = post_listing(vendor_client, dish, **window)

    assert response.json["fields"]["windowStart"] == ["Collection must start today."]


def test_last_15_minutes_of_the_day_are_explained(vendor_client, dish, clock):
    clock.set("2027-01-13T23:44Z")

    response = post_listing(vendor_client, dish, windowEnd="2027-01-13T23:58Z")

    assert "less than 15 minutes of today" in response.json["message"]


def test_duration_is_elapsed_time_across_the_clock_change(vendor_client, dish, clock):
    clock.set("2027-03-28T00:15Z")
    window = {"windowStart": "2027-03-28T00:30+00:00", "windowEnd": "2027-03-28T02:30+01:00"}

    post_listing(vendor_client, dish, **window)

    assert vendor_client.get(f"/dishes/{dish.id}").json["lastDurationMinutes"] == 60


@pytest.mark.parametrize(
    ("vendor_values", "expected_code"),
    [
        ({"verification_status": "pending", "payout_status": "none"}, "verification_required"),
        ({"verification_status": "rejected"}, "verification_required"),
        ({"payout_status": "incomplete"}, "payout_required"),
    ],
)
def test_blocked_vendor_is_told_the_missing_step(vendor_values, expected_code):
    vendor = create_vendor(**vendor_values)

    response = post_listing(create_vendor_client(vendor), create_dish(vendor))

    assert (response.status_code, response.json["code"]) == (403, expected_code)


def test_other_vendors_dish_cannot_be_listed(vendor_client):
    assert post_listing(vendor_client, create_dish(create_vendor())).status_code == 404


def test_archived_dish_cannot_be_listed(vendor, vendor_client):
    assert post_listing(vendor_client, create_dish(vendor, archived=True)).status_code == 404


def test_post_is_remembered_on_the_dish(vendor_client, dish, clock):
    clock.advance(seconds=20)

    post_listing(vendor_client, dish, quantity=6, pricePence=300, fulfilment="collect")

    expected = {
        "listingCount": 1,
        "lastQuantity": 6,
        "lastPricePence": 300,
        "lastFulfilment": "collect",
        "lastDurationMinutes": 60,
    }
    assert vendor_client.get(f"/dishes/{dish.id}").json.items() >= expected.items()


def test_retry_returns_the_first_listing_even_after_its_window(vendor_client, dish, clock):
    first_listing = post_listing(vendor_client, dish, clientId="key").json
    clock.advance(hours=2)

    assert post_listing(vendor_client, dish, clientId="key").json == first_listing


def test_concurrent_retries_post_one_listing(vendor_client, dish):
    request = {"json": create_draft(dish), "headers": {"Idempotency-Key": "key"}}

    responses = run_concurrently([lambda: vendor_client.post("/listings", **request)] * 8)

    assert {response.status_code for response in responses} == {201}
    assert count_listings(vendor_client) == 1


def test_idempotency_key_is_scoped_to_the_vendor(vendor_client, dish):
    other_vendor = create_vendor()
    post_listing(create_vendor_client(other_vendor), create_dish(other_vendor), clientId="key")

    assert post_listing(vendor_client, dish, clientId="key").json["dishId"] == str(dish.id)


def test_batch_posts_every_draft_in_order(vendor_client, dish):
    items = [create_draft(dish, quantity=quantity) for quantity in (2, 4)]

    response = vendor_client.post("/listings/batch", json={"items": items})

    assert [listing["quantity"] for listing in response.json["items"]] == [2, 4]


def test_batch_takes_null_as_omitted(vendor_client, dish):
    body = {"items": [create_draft(dish, pricePence=None)], "clientId": None}

    response = vendor_client.post("/listings/batch", json=body)

    assert [listing["pricePence"] for listing in response.json["items"]] == [450]


def test_batch_reports_each_invalid_draft_and_posts_none(vendor_client, vendor_socket, dish):
    other_dish = create_dish(create_vendor())
    items = [create_draft(dish), create_draft(dish, pricePence=1), create_draft(other_dish)]

    response = vendor_client.post("/listings/batch", json={"items": items})

    assert list(response.json["fields"]) == ["items.1.pricePence", "items.2.dishId"]
    assert count_listings(vendor_client) == 0
    assert vendor_socket.get_payloads("listing:update") == []


def test_batch_retry_returns_the_first_listings(vendor_client, dish):
    body = {"items": [create_draft(dish), create_draft(dish)], "clientId": "key"}
    first_response = vendor_client.post("/listings/batch", json=body)

    assert vendor_client.post("/listings/batch", json=body).json == first_response.json


def test_empty_batch_is_refused(vendor_client):
    response = vendor_client.post("/listings/batch", json={"items": []})

    assert list(response.json["fields"]) == ["items"]
