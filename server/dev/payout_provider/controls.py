"""The routes with which tests and the simulator steer the stand-in."""

from typing import Any

from flask_smorest import Blueprint
from marshmallow import fields, validate

from dev.payout_provider import state
from dev.payout_provider.api import FAILURE_REASON
from dev.payout_provider.state import EVERY_ACCOUNT, Outcome, Record
from dev.payout_provider.webhooks import send_webhook
from dev.vendors import get_account_id
from nowtleft.api.schemas import RequestSchema
from nowtleft.errors import ConflictError, NotFoundError
from nowtleft.payouts.provider import PayoutOutcome

PREVIOUS_STATUSES = {
    PayoutOutcome.PAID: PayoutOutcome.PENDING,
    PayoutOutcome.FAILED: PayoutOutcome.PENDING,
    PayoutOutcome.RETURNED: PayoutOutcome.PAID,
}

blueprint = Blueprint("payout_provider_controls", __name__, url_prefix="/dev")


class VendorFilterSchema(RequestSchema):
    vendor_id = fields.UUID(load_default=None)


class OutcomeRequestSchema(VendorFilterSchema):
    outcome = fields.Enum(Outcome, by_value=True, required=True)


class SettlementRequestSchema(RequestSchema):
    status = fields.String(required=True, validate=validate.OneOf(list(PREVIOUS_STATUSES)))


@blueprint.get("/payout-outcome")
def get_outcome() -> Record:
    return {"outcome": state.get_outcome(EVERY_ACCOUNT)}


@blueprint.post("/payout-outcome")
@blueprint.arguments(OutcomeRequestSchema)
def set_outcome(body: dict[str, Any]) -> Record:
    account_id = get_account_id(body["vendor_id"]) if body["vendor_id"] else EVERY_ACCOUNT
    record = {"outcome": body["outcome"]}
    state.outcomes.save_record(account_id, record)
    return record


@blueprint.get("/payouts")
@blueprint.arguments(VendorFilterSchema, location="query")
def list_payouts(query: dict[str, Any]) -> Record:
    account_id = get_account_id(query["vendor_id"]) if query["vendor_id"] else None
    payouts = [
        payout
        for payout in state.payouts.list_records()
        if account_id in (None, payout["accountId"])
    ]
    payouts.sort(key=lambda payout: payout["createdAt"], reverse=True)
    return {"items": payouts, "nextCursor": None}


@blueprint.post("/payouts/<payout_id>/settle")
@blueprint.arguments(SettlementRequestSchema)
def settle_payout(body: dict[str, Any], payout_id: str) -> Record:
    payout = next((item for item in state.payouts.list_records() if item["id"] == payout_id), None)
    if payout is None:
        raise NotFoundError("payout")
    if payout["status"] != PREVIOUS_STATUSES[body["status"]]:
        message = f"A {payout['status']} payout cannot become {body['status']}."
        raise ConflictError("invalid_transition", message)
    payout["status"] = body["status"]
    payout["failureReason"] = None if body["status"] == PayoutOutcome.PAID else FAILURE_REASON
    state.payouts.save_record(payout["idempotencyKey"], payout)
    send_webhook("payout.updated", payout)
    return payout
