"""The stand-in's page for bank details. It checks their format and stores none of them."""

from flask import Blueprint, Response, redirect, render_template, request
from flask.typing import ResponseReturnValue

from dev.config import PAYOUT_PROVIDER_PATH
from dev.payout_provider import state
from dev.payout_provider.state import Outcome, Record
from dev.payout_provider.webhooks import send_webhook
from nowtleft.api.fields import Digits, Text
from nowtleft.api.schemas import RequestSchema
from nowtleft.clock import get_now
from nowtleft.errors import NotFoundError
from nowtleft.payouts.accounts import RETURN_PATH

blueprint = Blueprint(
    "payout_provider_page",
    __name__,
    url_prefix=PAYOUT_PROVIDER_PATH,
    static_folder="static",
    template_folder="templates",
)


class BankDetailsSchema(RequestSchema):
    account_holder = Text(max_length=140, required=True)
    sort_code = Digits(6, 6, "Enter the 6-digit sort code.", required=True)
    account_number = Digits(8, 8, "Enter the 8-digit account number.", required=True)


@blueprint.route("/onboarding/<token>", methods=["GET", "POST"])
def show_onboarding_page(token: str) -> ResponseReturnValue:
    link = state.links.find_record(token)
    if link is None:
        raise NotFoundError("link")
    if state.get_outcome(link["accountId"]) == Outcome.OUTAGE:
        return render_template("payout_provider/notice.html", link=link, is_outage=True), 503
    if link["expiresAt"] <= get_now().timestamp():
        return render_template("payout_provider/notice.html", link=link, is_outage=False)

    errors = BankDetailsSchema().validate(request.form) if request.method == "POST" else {}
    if request.method == "GET" or errors:
        return render_template("payout_provider/form.html", link=link, errors=errors)
    state.links.save_record(token, link | {"expiresAt": 0})
    activate_account(state.get_account(link["accountId"]))
    return redirect(f"{link['returnUrl']}?result=completed", 303)


def activate_account(account: Record) -> None:
    account["status"] = "active"
    account["version"] += 1
    account["bankDetailsVersion"] += 1
    state.accounts.save_record(account["id"], account)
    send_webhook("account.updated", account)


@blueprint.after_app_request
def add_return_script(response: Response) -> Response:
    """The browser preview's web view is a frame, which must report reaching the return URL."""
    if request.path == RETURN_PATH and response.mimetype == "text/html":
        script = f'<script src="{PAYOUT_PROVIDER_PATH}/static/report-return.js"></script>'
        response.set_data(response.get_data(as_text=True).replace("</body>", f"{script}</body>"))
    return response
