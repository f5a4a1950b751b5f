"""The stand-in's side of the HTTP contract in docs/payout-provider.md."""

import time
from datetime import timedelta
from secrets import token_urlsafe
from uuid import UUID, uuid4

from flask import Blueprint, request
from flask.typing import ResponseReturnValue

from dev.config import PAYOUT_PROVIDER_PATH
from dev.payout_provider import state
from dev.payout_provider.state import Outcome, Record
from dev.vendors import get_account_id
from nowtleft.clock import get_now
from nowtleft.config import get_config
from nowtleft.errors import UnauthenticatedError, UnavailableError

LINK_LIFETIME = timedelta(minutes=15)
FAILURE_REASON = "The bank account is closed."

blueprint = Blueprint("payout_provider_api", __name__, url_prefix=PAYOUT_PROVIDER_PATH)


@blueprint.before_request
def require_secret() -> None:
    secret = get_config().payout_provider_secret.get_secret_value()
    if request.headers.get("Authorization") != f"Bearer {secret}":
        raise UnauthenticatedError(message="Authorization must carry PAYOUT_PROVIDER_SECRET.")


def simulate_outage(account_id: str) -> None:
    if state.get_outcome(account_id) == Outcome.OUTAGE:
        raise UnavailableError("outage", "The stand-in is simulating an outage.")


@blueprint.post("/accounts")
def create_account() -> Record:
    account_id = get_account_id(UUID(request.get_json()["reference"]))
    simulate_outage(account_id)
    account = {"id": account_id, "status": "incomplete", "version": 1, "bankDetailsVersion": 0}
    return state.accounts.create_record(account_id, account)


@blueprint.get("/accounts/<account_id>")
def get_account(account_id: str) -> Record:
    simulate_outage(account_id)
    return state.get_account(account_id)


@blueprint.post("/accounts/<account_id>/onboarding-links")
def create_onboarding_link(account_id: str) -> Record:
    simulate_outage(account_id)
    token = token_urlsafe()
    link = {
        "accountId": state.get_account(account_id)["id"],
        "returnUrl": request.get_json()["returnUrl"],
        "expiresAt": (get_now() + LINK_LIFETIME).timestamp(),
    }
    state.links.save_record(token, link)
    return {"url": f"{get_config().public_url}{PAYOUT_PROVIDER_PATH}/onboarding/{token}"}


@blueprint.post("/payouts")
def create_payout() -> ResponseReturnValue:
    body = request.get_json()
    idempotency_key = request.headers["Idempotency-Key"]
    simulate_outage(body["accountId"])
    if earlier_payout := state.payouts.find_record(idempotency_key):
        return earlier_payout
    if state.get_account(body["accountId"])["status"] != "active":
        return {"reason": "The account has no bank details."}, 422

    outcome = state.get_outcome(body["accountId"])
    payout = {
        **body,
        "id": f"payout_{uuid4().hex}",
        "idempotencyKey": idempotency_key,
        "status": Outcome.PAID if outcome == Outcome.TIMEOUT else outcome,
        "failureReason": FAILURE_REASON if outcome == Outcome.FAILED else None,
        "createdAt": get_now().isoformat(),
    }
    payout = state.payouts.create_record(idempotency_key, payout)
    if outcome == Outcome.TIMEOUT:
        time.sleep(get_config().payout_provider_timeout_seconds + 1)
    return payout
