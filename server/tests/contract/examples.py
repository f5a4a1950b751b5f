"""One vendor's resources, and a valid request about them for every route and socket event."""

import re
from datetime import timedelta
from io import BytesIO
from urllib.parse import parse_qsl, urlsplit

from flask import current_app

from nowtleft.platform_keys.models import Scope
from tests.account_actions import (
    BUSINESS_DETAILS,
    LEEDS_COORDINATES,
    list_photos,
    post_verification,
)
from tests.clients import create_platform_client, create_vendor_client
from tests.factories import create_dish, create_listing
from tests.images import create_image_bytes
from tests.order_actions import place_order, post_message
from tests.statements.actions import NEXT_MONDAY, get_statements, run_statement_jobs
from tests.trading import place_ready_order, sell_order


def list_routes():
    """Return every route of the application in OpenAPI's form, such as GET /orders/{order_id}."""
    return [
        f"{method} {re.sub(r'<(?:[a-z]+:)?([a-z_]+)>', format_parameter, rule.rule)}"
        for rule in current_app.url_map.iter_rules()
        for method in sorted(rule.methods - {"HEAD", "OPTIONS"})
    ]


def format_parameter(match):
    return "{" + match[1] + "}"


def list_socket_events():
    """Return (namespace, event) for every event that a client can send."""
    return [
        (namespace, event)
        for namespace, handlers in current_app.extensions["socketio"].server.handlers.items()
        for event in handlers
        if event not in ("connect", "disconnect")
    ]


def create_upload():
    return BytesIO(create_image_bytes()), "photo.jpg"


class Examples:
    def __init__(self, vendor, clock):
        self.vendor = vendor
        self.client = client = create_vendor_client(vendor)
        self.platform_client = create_platform_client(*Scope)
        sell_order(client, create_listing(vendor))
        clock.set(NEXT_MONDAY)
        run_statement_jobs()
        self.window_end = (clock.get_now() + timedelta(hours=1)).isoformat()

        listing = create_listing(vendor, quantity=50)
        dish_id = str(create_dish(vendor).id)
        dish = client.put(f"/dishes/{dish_id}/photo", data={"photo": create_upload()}).json
        order = place_order(listing)
        post_message(self.platform_client, order)
        self.ready_order = place_ready_order(client, listing)
        self.delivery_order = place_order(listing, fulfilment="delivery")
        post_verification(client)
        self.dish_photo_url = dish["photoUrl"]
        self.private_photo = list_photos(client)[0]
        self.ids = {
            "vendor_id": str(vendor.id),
            "dish_id": dish_id,
            "listing_id": str(listing.id),
            "order_id": order["id"],
            "photo_id": self.private_photo["id"],
            "statement_id": get_statements(client)[0]["id"],
            "token": client.post("/live", json={"listingIds": [str(listing.id)]}).json["token"],
            "filename": "theme.css",
        }

    def get_path_parameters(self, route):
        overrides = {
            "POST /orders/{order_id}/collected": {"order_id": self.ready_order["id"]},
            "POST /platform/orders/{order_id}/rider": {"order_id": self.delivery_order["id"]},
            "GET /photos/dishes/{photo_id}.jpg": {"photo_id": self.dish_photo_url[-40:-4]},
        }
        values = self.ids | overrides.get(route, {})
        return {name: values[name] for name in re.findall("{([a-z_]+)}", route)}

    def get_query(self, route):
        return {
            "GET /marketplace/listings": LEEDS_COORDINATES,
            "GET /photos/verification/{photo_id}.jpg": dict(
                parse_qsl(urlsplit(self.private_photo["url"]).query)
            ),
            "GET /sales/dishes": {"startDate": "2027-01-11", "endDate": "2027-01-17"},
        }.get(route, {})

    def get_body(self, route):
        message = {"clientId": "message-2", "body": "Hello"}
        featured = {"listingIds": [self.ids["listing_id"]]}
        draft = {
            "dishId": self.ids["dish_id"],
            "quantity": 2,
            "windowEnd": self.window_end,
            "fulfilment": "both",
        }
        dish = {"name": "Leek soup", "category": "soup", "allergens": [], "menuPricePence": 500}
        return {
            "PATCH /me": {"cuisine": "Thai"},
            "POST /auth/code": {"email": self.vendor.email},
            "POST /auth/signup": {"email": "new@example.com", "code": "123456"},
            "POST /auth/login": {"email": self.vendor.email, "code": "123456"},
            "POST /auth/password": {"password": "correct horse", "code": "123456"},
            "POST /dishes": dish,
            "PATCH /dishes/{dish_id}": dish,
            "POST /listings": draft,
            "POST /listings/batch": {"items": [draft]},
            "PATCH /listings/{listing_id}": {"quantity": 40},
            "POST /live": featured,
            "PATCH /live/{token}": featured,
            "POST /orders/seen": {"items": [{"id": self.ids["order_id"]}]},
            "POST /orders/{order_id}/collected": {"pickupCode": self.ready_order["pickupCode"]},
            "POST /orders/{order_id}/cancel": {"reason": "Ran out"},
            "POST /orders/{order_id}/messages": message,
            "PUT /device-tokens": {"token": "device-1", "platform": "ios"},
            "POST /verification/check": BUSINESS_DETAILS,
            "POST /platform/orders": {
                "listingId": self.ids["listing_id"],
                "quantity": 1,
                "fulfilment": "collect",
                "customerInitial": "S",
            },
            "POST /platform/orders/{order_id}/messages": message | {"senderRole": "customer"},
            "POST /platform/orders/{order_id}/messages/read": {"readerRole": "customer"},
            "POST /platform/orders/{order_id}/rider": {"riderId": "rider-1", "status": "assigned"},
            "POST /platform/verifications/{vendor_id}/approve": LEEDS_COORDINATES,
            "POST /platform/verifications/{vendor_id}/reject": {"reason": "The photos are dark."},
        }.get(route, {})

    def get_form(self, route):
        hygiene_details = {"hygieneRating": "5", "hygieneRegisterId": "1234567"}
        photos = {"keptPhotoIds": self.ids["photo_id"], "photos": [create_upload() for _ in "12"]}
        return {
            "PUT /dishes/{dish_id}/photo": {"photo": create_upload()},
            "POST /verification": BUSINESS_DETAILS | hygiene_details | photos,
        }.get(route)

    def get_socket_payload(self, event):
        return {
            "chat:send": {"orderId": self.ids["order_id"], "clientId": "message-3", "body": "Hi"},
            "chat:read": {"orderId": self.ids["order_id"]},
            "subscribe": LEEDS_COORDINATES,
        }[event]

    def send(self, client, route):
        method, path_template = route.split()
        form = self.get_form(route)
        return client.open(
            path_template.format(**self.get_path_parameters(route)),
            method=method,
            query_string=self.get_query(route),
            **({"data": form} if form else {"json": self.get_body(route)}),
        )
