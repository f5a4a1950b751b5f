"""Arranges orders through the API, so that stock, events and the timeline are all real."""

from tests.clients import create_platform_client


def post_order(platform_client, listing, idempotency_key=None, **overrides):
    body = {
        "listingId": str(listing.id),
        "quantity": 1,
        "fulfilment": "collect",
        "customerInitial": "S",
    }
    headers = {"Idempotency-Key": idempotency_key} if idempotency_key else {}
    return platform_client.post("/platform/orders", json=body | overrides, headers=headers)


def place_order(listing, **overrides):
    """Return the placed order as the platform sees it."""
    response = post_order(create_platform_client("customer"), listing, **overrides)
    assert response.status_code == 201, response.json
    return response.json


def get_order(vendor_client, order):
    return vendor_client.get(f"/orders/{order['id']}").json


def post_ready(vendor_client, order, **body):
    return vendor_client.post(f"/orders/{order['id']}/ready", json=body)


def post_collected(vendor_client, order, **overrides):
    body = {"pickupCode": order["pickupCode"]} | overrides
    return vendor_client.post(f"/orders/{order['id']}/collected", json=body)


def post_cancel(vendor_client, order, **overrides):
    body = {"reason": "Ran out"} | overrides
    return vendor_client.post(f"/orders/{order['id']}/cancel", json=body)


def post_arrival(platform_client, order):
    return platform_client.post(f"/platform/orders/{order['id']}/arrival")


def post_rider(platform_client, order, status, rider_id="rider-1"):
    body = {"riderId": rider_id, "status": status}
    return platform_client.post(f"/platform/orders/{order['id']}/rider", json=body)


def post_message(platform_client, order, **overrides):
    body = {"senderRole": "customer", "clientId": "message-1", "body": "On my way"} | overrides
    return platform_client.post(f"/platform/orders/{order['id']}/messages", json=body)


def get_wrong_pickup_code(order):
    return "0000" if order["pickupCode"] != "0000" else "1111"


def get_timeline_types(order):
    return [entry["type"] for entry in order["timeline"]]


def get_error(response):
    return response.status_code, response.json["code"]
