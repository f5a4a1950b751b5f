import json
from contextlib import closing, contextmanager, suppress

import pytest
import requests
import websocket

from nowtleft.realtime.managers import create_event_publisher
from nowtleft.realtime.server import MAXIMUM_PACKET_BYTES

TIMEOUT_SECONDS = 60
ENGINE_CLOSE_PACKET = "1"


@contextmanager
def open_socket(api, connect_packet="40/marketplace,", **options):
    url = f"ws://127.0.0.1:{api.port}/socket.io/?EIO=4&transport=websocket"
    with closing(websocket.create_connection(url, TIMEOUT_SECONDS, **options)) as connection:
        connection.recv()
        connection.send(connect_packet)
        connection.connect_reply = connection.recv()
        yield connection


def receive_until_closed(connection):
    packets = []
    with suppress(ConnectionError, websocket.WebSocketConnectionClosedException):
        while packet := connection.recv():
            packets.append(packet)
    return packets


@pytest.mark.parametrize("path", ["/dev", "/dev/mail", "/dev/vendors", "/dev/clock"])
def test_development_routes_are_absent(api, path):
    assert requests.get(api.url + path).status_code == 404


def test_development_key_is_refused(api):
    response = requests.get(f"{api.url}/platform/orders", headers={"X-API-Key": "dev-platform-key"})

    assert response.status_code == 401


def test_other_origins_are_not_allowed(api):
    response = requests.get(f"{api.url}/cities", headers={"Origin": "https://other.example"})

    assert "Access-Control-Allow-Origin" not in response.headers


def test_forwarded_headers_are_ignored_by_default(api):
    response = requests.get(f"{api.url}/cities", headers={"X-Forwarded-Proto": "https"})

    assert "Strict-Transport-Security" not in response.headers


def test_trusted_proxy_supplies_the_scheme_and_the_limited_address(run_api):
    with run_api(TRUSTED_PROXY_COUNT="1", PUBLIC_REQUESTS_PER_MINUTE="1") as api:
        responses = [
            requests.get(
                f"{api.url}/cities",
                headers={"X-Forwarded-For": addresses, "X-Forwarded-Proto": "https"},
            )
            for addresses in ["192.0.2.1", "192.0.2.2", "192.0.2.3, 192.0.2.2"]
        ]

    assert [response.status_code for response in responses] == [200, 200, 429]
    assert "Strict-Transport-Security" in responses[0].headers


def test_socket_compression_is_declined(api):
    with open_socket(api, header=["Sec-WebSocket-Extensions: permessage-deflate"]) as connection:
        assert "sec-websocket-extensions" not in connection.getheaders()


def test_chunked_body_is_accepted(api):
    chunks = iter([b'{"email": "chef@example.com",', b'"password": "incorrect"}'])

    response = requests.post(
        f"{api.url}/auth/login", data=chunks, headers={"Content-Type": "application/json"}
    )

    assert response.json()["code"] == "invalid_credentials"


def test_oversized_chunked_body_is_refused(api):
    chunks = iter([b'{"email": "chef@example.com"}', b" " * 270_000])

    response = requests.post(
        f"{api.url}/auth/code", data=chunks, headers={"Content-Type": "application/json"}
    )

    assert (response.status_code, response.json()["code"]) == (413, "too_large")


def test_event_from_another_process_reaches_the_socket(api, config, vendor_client):
    with open_socket(api, "40" + json.dumps({"token": vendor_client.token})) as connection:
        create_event_publisher(config).emit("vendor:update", {"id": 1}, namespace="/")

        assert connection.recv() == '42["vendor:update",{"id":1}]'


def test_oversized_packet_closes_the_socket(api):
    with open_socket(api) as connection:
        connection.send(f'42/marketplace,1["subscribe","{"a" * MAXIMUM_PACKET_BYTES}"]')

        assert receive_until_closed(connection) == []


def test_too_many_packets_close_the_socket(run_api):
    with run_api(SOCKET_PACKETS_PER_MINUTE="3") as api, open_socket(api) as connection:
        for _ in range(3):
            connection.send('42/marketplace,1["subscribe",{"lat":53.8,"lng":-1.5}]')

        packets = receive_until_closed(connection)

    assert packets == [*['43/marketplace,1[{"ok":true,"data":null}]'] * 2, ENGINE_CLOSE_PACKET]


def test_handshake_is_refused_while_the_database_is_unavailable(run_api, config, vendor_client):
    connect_packet = "40" + json.dumps({"token": vendor_client.token})

    with (
        run_api(is_awaited=False, DATABASE_URL=config.database_url.replace("_test_", "_x_")) as api,
        open_socket(api, connect_packet) as connection,
    ):
        assert connection.connect_reply == '44{"message":"unavailable"}'


def test_shutdown_closes_sockets_without_waiting_for_the_graceful_timeout(run_api):
    with run_api() as api, open_socket(api) as connection:
        api.process.terminate()

        assert receive_until_closed(connection) == [ENGINE_CLOSE_PACKET]
    assert {entry["level"] for entry in api.read_log()} == {"INFO"}


def test_request_is_logged_by_id_and_route_without_its_url(api):
    response = requests.get(f"{api.url}/l/secret-token?lat=53.7967")

    entry = api.read_log()[-1]
    assert (entry["requestId"], entry["route"], entry["status"]) == (
        response.headers["X-Request-ID"],
        "/l/<token>",
        404,
    )
    assert "secret-token" not in str(entry)
    assert "53.7967" not in str(entry)


def test_start_without_secrets_fails_and_names_them(run_api):
    with run_api(is_awaited=False, SECRET_KEY="", PAYOUT_PROVIDER_SECRET="tiny-value") as api:
        exit_status = api.process.wait(TIMEOUT_SECONDS)

    log = api.log_path.read_text()
    assert exit_status != 0
    assert "SECRET_KEY" in log
    assert "PAYOUT_PROVIDER_SECRET" in log
    assert "tiny-value" not in log
