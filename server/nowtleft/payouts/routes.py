from typing import Any

from flask import Response, render_template, request
from flask_smorest import Blueprint
from marshmallow import fields

from nowtleft.api.schemas import ResponseSchema
from nowtleft.auth.guards import get_current_vendor, limit_attempts_per_ip, vendor_required
from nowtleft.auth.schemas import ReauthenticationSchema
from nowtleft.database import transaction
from nowtleft.errors import UnauthenticatedError
from nowtleft.payouts import accounts
from nowtleft.payouts.provider import InvalidWebhookError, Payout, PayoutAccount, PayoutOutcome
from nowtleft.payouts.signals import payout_status_reported
from nowtleft.payouts.webhook_signatures import SIGNATURE_HEADER
from nowtleft.services import get_services

blueprint = Blueprint("payouts", __name__)


class OnboardingLinkSchema(ResponseSchema):
    url = fields.String()
    return_url = fields.String(
        metadata={"description": "The hosted page ends by navigating to a URL with this prefix."}
    )


@blueprint.post("/payouts/onboarding-link")
@limit_attempts_per_ip
@vendor_required
@blueprint.arguments(ReauthenticationSchema(), required=False)
@blueprint.response(200, OnboardingLinkSchema)
def create_onboarding_link(body: dict[str, Any]) -> accounts.OnboardingLink:
    """Get a link to the provider's page for bank details

    Once hasActivatedPayouts is true, it needs currentPassword or code.
    """
    return accounts.create_onboarding_link(get_current_vendor(), body)


@blueprint.get(accounts.RETURN_PATH)
@blueprint.response(200, {"type": "string"}, content_type="text/html")
def get_return_page() -> Response:
    """Get the page that a browser shows after the provider's page"""
    page = render_template("payouts/return.html", result=request.args.get("result"))
    return Response(page, headers={"Content-Security-Policy": "default-src 'self'"})


@blueprint.post("/payouts/webhook")
@blueprint.doc(
    parameters=[
        {"in": "header", "name": SIGNATURE_HEADER, "required": True, "schema": {"type": "string"}}
    ]
)
@blueprint.response(204)
@transaction()
def receive_webhook() -> None:
    """Receive a signed event from the payout provider"""
    signature = request.headers.get(SIGNATURE_HEADER, "")
    try:
        resource = get_services().payout_provider.verify_webhook(request.get_data(), signature)
    except InvalidWebhookError as error:
        raise UnauthenticatedError("invalid_webhook", str(error)) from error
    if isinstance(resource, PayoutAccount):
        accounts.record_account_report(resource)
    # A pending report adds nothing, and can arrive after the final one.
    elif isinstance(resource, Payout) and resource.status != PayoutOutcome.PENDING:
        payout_status_reported.send(resource)
