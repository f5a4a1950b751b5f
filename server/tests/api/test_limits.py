import pytest

from nowtleft.api import traffic_limits
from nowtleft.api.traffic_limits import (
    WindowCounter,
    public_request_counter,
    vendor_request_counter,
)
from nowtleft.errors import RateLimitError
from tests.clients import create_vendor_client


@pytest.fixture
def low_limits(config, monkeypatch):
    monkeypatch.setattr(config, "public_requests_per_minute", 1)
    monkeypatch.setattr(config, "vendor_requests_per_minute", 2)
    monkeypatch.setattr(traffic_limits, "monotonic", lambda: 0)
    public_request_counter.start_window()


def get_statuses(client, path, count):
    return [client.get(path).status_code for _ in range(count)]


@pytest.mark.parametrize("path", ["/cities", "/missing", "/socket.io/?EIO=4"])
def test_public_request_over_the_limit_is_told_when_to_retry(client, low_limits, path):
    client.get(path)

    response = client.get(path)

    assert (response.status_code, response.json["code"]) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "60"


def test_ipv6_addresses_of_one_network_share_a_limit(client, low_limits):
    statuses = [
        client.get("/cities", environ_base={"REMOTE_ADDR": address}).status_code
        for address in ["2001:db8::1", "2001:db8::2", "2001:db8:1::1"]
    ]

    assert statuses == [200, 429, 200]


def test_each_phone_has_its_own_limit(vendor, vendor_client, low_limits):
    assert get_statuses(vendor_client, "/me", 3) == [200, 200, 429]
    assert get_statuses(create_vendor_client(vendor), "/me", 1) == [200]


@pytest.mark.parametrize("path", ["/platform/verifications", "/health/live"])
def test_platform_and_liveness_routes_are_not_limited(platform_client, low_limits, path):
    assert 429 not in get_statuses(platform_client, path, 3)


@pytest.mark.parametrize(
    ("path", "headers"),
    [
        ("/me", {}),
        ("/me", {"Authorization": "Bearer invalid"}),
        ("/platform/verifications", {}),
        ("/platform/verifications", {"X-API-Key": "invalid"}),
    ],
)
def test_failed_authentication_counts_as_a_public_request(client, low_limits, path, headers):
    statuses = [client.get(path, headers=headers).status_code for _ in range(2)]

    assert statuses == [401, 429]


def test_revoked_token_counts_as_a_public_request(vendor_client, low_limits):
    vendor_client.post("/auth/logout")
    vendor_request_counter.start_window()

    assert get_statuses(vendor_client, "/me", 2) == [401, 429]


def test_failed_authentication_on_a_public_route_counts_once(client, low_limits):
    assert client.post("/auth/password", json={"password": "new password"}).status_code == 401


def test_failures_do_not_lock_out_valid_credentials_at_the_same_address(
    client, vendor_client, platform_client, low_limits
):
    assert get_statuses(client, "/me", 2) == [401, 429]

    assert vendor_client.get("/me").status_code == 200
    assert platform_client.get("/platform/verifications").status_code == 200


def test_limit_resets_in_the_next_window(monkeypatch):
    counter = WindowCounter()
    counter.count("key", 1)
    window_end = counter.window_end
    monkeypatch.setattr(traffic_limits, "monotonic", lambda: window_end)

    counter.count("key", 1)

    with pytest.raises(RateLimitError):
        counter.count("key", 1)


def test_counter_holds_a_bounded_number_of_keys(monkeypatch):
    monkeypatch.setattr(traffic_limits, "MAXIMUM_KEY_COUNT", 10)
    counter = WindowCounter()

    for index in range(1000):
        counter.count(str(index), 1)

    assert len(counter.counts) <= 10


@pytest.mark.parametrize("limit_per_ip", ["1 per 10 minutes", "100 per 10 minutes"])
def test_limited_code_request_is_told_when_to_retry(client, config, monkeypatch, limit_per_ip):
    monkeypatch.setattr(config, "auth_rate_limit_per_ip", limit_per_ip)

    responses = [client.post("/auth/code", json={"email": "chef@example.com"}) for _ in range(6)]

    assert 0 < int(responses[-1].headers["Retry-After"]) <= 601


@pytest.mark.parametrize(
    ("body", "expected_message"),
    [
        ("[" * 11 + "]" * 11, "The JSON is nested too deeply."),
        (str([0] * 2001), "The JSON has more than 2000 values."),
    ],
    ids=["depth", "value count"],
)
def test_json_beyond_a_shape_limit_is_refused(client, body, expected_message):
    response = client.post("/auth/login", data=body, content_type="application/json")

    assert (response.status_code, response.json["message"]) == (422, expected_message)
