"""Walks every route and socket event. A new one must be guarded, or be listed as public here."""

import pytest

from nowtleft.database import db
from nowtleft.platform_keys.models import Scope
from tests.clients import create_platform_client, create_vendor_client
from tests.contract.examples import list_routes, list_socket_events
from tests.factories import create_vendor

PUBLIC_ROUTES = {
    "GET /cities",
    "GET /clock",
    "GET /health",
    "GET /health/live",
    "GET /l/{token}",
    "GET /marketplace/listings",
    "GET /marketplace/listings/{listing_id}",
    "GET /payouts/return",
    "GET /photos/dishes/{photo_id}.jpg",
    "GET /photos/verification/{photo_id}.jpg",
    "GET /static/{filename}",
    "GET /version",
    "POST /auth/code",
    "POST /auth/login",
    "POST /auth/signup",
}
PUBLIC_NAMESPACES = {"/marketplace"}

PLATFORM_ROUTE_SCOPES = {
    "GET /platform/orders": {"customer", "rider"},
    "POST /platform/orders": {"customer"},
    "GET /platform/orders/{order_id}": {"customer", "rider"},
    "POST /platform/orders/{order_id}/arrival": {"customer"},
    "POST /platform/orders/{order_id}/rider": {"rider"},
    "GET /platform/orders/{order_id}/messages": {"customer", "rider"},
    "POST /platform/orders/{order_id}/messages": {"customer", "rider"},
    "POST /platform/orders/{order_id}/messages/read": {"customer", "rider"},
    "GET /platform/verifications": {"reviewer"},
    "POST /platform/verifications/{vendor_id}/approve": {"reviewer"},
    "POST /platform/verifications/{vendor_id}/reject": {"reviewer"},
}


def list_guarded_routes():
    return [route for route in list_routes() if route not in PUBLIC_ROUTES]


def list_platform_routes():
    return [route for route in list_routes() if " /platform/" in route]


def list_vendor_routes():
    return [route for route in list_guarded_routes() if route not in list_platform_routes()]


def get_statuses(examples, client, routes):
    return {route: examples.send(client, route).status_code for route in routes}


def list_rows():
    db.session.rollback()
    return {
        repr(row)
        for table in db.metadata.sorted_tables
        for row in db.session.execute(table.select())
    }


def list_guarded_namespaces(app):
    return set(app.extensions["socketio"].server.handlers) - PUBLIC_NAMESPACES


def test_no_development_route_is_registered():
    assert [route for route in list_routes() if " /dev" in route.replace("/device", "")] == []


def test_guarded_routes_refuse_a_missing_credential(examples, client):
    routes = list_guarded_routes()

    assert get_statuses(examples, client, routes) == dict.fromkeys(routes, 401)


def test_vendor_routes_refuse_a_platform_key(examples):
    routes = list_vendor_routes()

    assert get_statuses(examples, examples.platform_client, routes) == dict.fromkeys(routes, 401)


def test_platform_routes_refuse_a_vendor_token(examples):
    routes = list_platform_routes()

    assert get_statuses(examples, examples.client, routes) == dict.fromkeys(routes, 401)


@pytest.mark.parametrize("scope", Scope)
def test_platform_routes_refuse_a_key_of_the_wrong_scope(examples, scope):
    routes = [r for r in list_platform_routes() if scope not in PLATFORM_ROUTE_SCOPES[r]]

    statuses = get_statuses(examples, create_platform_client(scope), routes)

    assert statuses == dict.fromkeys(routes, 403)


def test_routes_with_an_id_hide_it_from_another_vendor(examples):
    routes = [route for route in list_vendor_routes() if "{" in route]

    statuses = get_statuses(examples, create_vendor_client(create_vendor()), routes)

    assert statuses == dict.fromkeys(routes, 404)


def test_no_route_shows_a_resource_to_another_vendor(examples):
    other_vendor = create_vendor()

    for route in list_vendor_routes():
        response = examples.send(create_vendor_client(other_vendor), route)

        assert [value for value in examples.ids.values() if value in response.text] == [], route


def test_no_route_lets_another_vendor_change_a_resource(examples):
    original_rows = list_rows()
    other_vendor = create_vendor()

    for route in list_vendor_routes():
        examples.send(create_vendor_client(other_vendor), route)

        assert original_rows <= list_rows(), route


@pytest.mark.parametrize(
    "auth",
    [None, "text", [1], {"token": "wrong", "apiKey": "wrong"}, {"token": 1, "apiKey": ["\ud800"]}],
)
def test_guarded_namespaces_refuse_a_bad_credential(app, connect_socket, auth):
    namespaces = list_guarded_namespaces(app)

    results = {
        namespace: connect_socket(namespace, auth).is_connected() for namespace in namespaces
    }

    assert results == dict.fromkeys(namespaces, False)


def test_platform_namespace_refuses_a_vendor_token(connect_socket, vendor_client):
    auth = {"token": vendor_client.token, "apiKey": vendor_client.token}

    assert not connect_socket("/platform", auth).is_connected()


def test_guarded_events_refuse_another_vendor(examples, connect_socket):
    auth = {"token": create_vendor_client(create_vendor()).token}

    statuses = {
        event: connect_socket(namespace, auth).emit(event, examples.get_socket_payload(event))[
            "status"
        ]
        for namespace, event in list_socket_events()
        if namespace not in PUBLIC_NAMESPACES
    }

    assert set(statuses.values()) == {404}, statuses


def test_no_order_event_reaches_another_vendor_or_a_reviewer_key(examples, connect_socket):
    sockets = [
        connect_socket("/", {"token": create_vendor_client(create_vendor()).token}),
        connect_socket("/platform", {"apiKey": create_platform_client(Scope.REVIEWER).secret}),
    ]

    get_statuses(examples, examples.platform_client, [r for r in list_routes() if "/orders" in r])

    assert [socket.client.get_received(socket.namespace) for socket in sockets] == [[], []]
