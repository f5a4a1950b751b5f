from uuid import uuid4

import pytest


@pytest.fixture
def run_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=["platform-keys", *arguments])


@pytest.fixture
def key(run_command):
    output = run_command("create", "Back office", "--scope", "reviewer").output
    return dict(line.split(": ") for line in output.splitlines())


def get_queue_status(client, key):
    return client.get("/platform/verifications", headers={"X-API-Key": key["secret"]}).status_code


def test_created_key_works(client, key):
    assert get_queue_status(client, key) == 200


def test_list_shows_the_key_without_its_secret(run_command, key):
    assert run_command("list").output == f"{key['id']}  active   reviewer  Back office\n"


def test_revoked_key_loses_http_and_its_socket(client, connect_socket, run_command, key):
    socket = connect_socket("/platform", {"apiKey": key["secret"]})
    assert socket.is_connected()

    run_command("revoke", key["id"])

    assert (get_queue_status(client, key), socket.is_connected()) == (401, False)


def test_revoking_an_unknown_key_fails(run_command):
    result = run_command("revoke", str(uuid4()))

    assert (result.exit_code, result.output) == (1, "Error: We couldn't find that platform key.\n")
