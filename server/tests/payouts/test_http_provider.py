"""Runs the HTTP implementation against a scripted server on this machine."""

from dataclasses import replace
from threading import Event, Thread
from uuid import UUID

import pytest
from werkzeug import Request, Response
from werkzeug.serving import make_server

from nowtleft.payouts.http_provider import HttpPayoutProvider
from nowtleft.payouts.provider import (
    Payout,
    PayoutAccount,
    PayoutOutcome,
    ProviderRefusalError,
    ProviderUnavailableError,
)


class ScriptedServer:
    def __init__(self):
        self.status = 200
        self.body = '{"id": "p1", "idempotencyKey": "key-1", "status": "paid", "newField": 1}'
        self.can_respond = Event()
        self.can_respond.set()

    def respond(self, request):
        request.get_data()
        self.request = request
        self.can_respond.wait()
        return Response(self.body, self.status)


@pytest.fixture
def server():
    return ScriptedServer()


@pytest.fixture
def provider(server):
    http_server = make_server("127.0.0.1", 0, Request.application(server.respond))
    thread = Thread(target=http_server.serve_forever, kwargs={"poll_interval": 0.01})
    thread.start()
    yield HttpPayoutProvider(f"http://127.0.0.1:{http_server.port}/v1/", "secret", 30)
    server.can_respond.set()
    http_server.shutdown()
    thread.join()


def create_payout(provider):
    return provider.create_payout("account_1", 1350, "Week 2", "key-1")


def test_payout_request_follows_the_contract(provider, server):
    create_payout(provider)

    request = server.request
    assert (request.method, request.path) == ("POST", "/v1/payouts")
    assert (request.authorization.token, request.headers["Idempotency-Key"]) == ("secret", "key-1")
    assert request.json == {"accountId": "account_1", "amountPence": 1350, "reference": "Week 2"}


def test_payout_response_may_have_unknown_fields(provider):
    assert create_payout(provider) == Payout("p1", "key-1", PayoutOutcome.PAID)


def test_account_is_created_with_the_vendor_id_as_its_key(provider, server):
    server.body = '{"id": "a1", "status": "incomplete", "version": 1, "bankDetailsVersion": 0}'

    account = provider.create_account(UUID(int=1), "chef@example.com")

    assert account == PayoutAccount("a1", "incomplete", 1, 0)
    assert server.request.headers["Idempotency-Key"] == str(UUID(int=1))


def test_422_with_a_reason_is_a_refusal(provider, server):
    server.status, server.body = 422, '{"reason": "Account closed"}'

    with pytest.raises(ProviderRefusalError, match="Account closed"):
        create_payout(provider)


@pytest.mark.parametrize("status", [200, 302, 401, 404, 422, 429, 500])
@pytest.mark.parametrize("body", ["<html>", "{}"])
def test_any_other_response_is_an_unknown_outcome(provider, server, status, body):
    server.status, server.body = status, body

    with pytest.raises(ProviderUnavailableError):
        create_payout(provider)


def test_timeout_is_an_unknown_outcome(provider, server):
    server.can_respond.clear()

    with pytest.raises(ProviderUnavailableError, match="timed out"):
        create_payout(replace(provider, timeout_seconds=0.05))
