"""Sends webhooks as the payout provider does."""

import json
import time

from nowtleft.config import get_config
from nowtleft.payouts.http_provider import AccountSchema, PayoutSchema
from nowtleft.payouts.provider import Payout
from nowtleft.payouts.webhook_signatures import SIGNATURE_HEADER, sign_webhook


def post_signed_body(client, body, secret=None, age_seconds=0):
    secret = secret or get_config().payout_provider_secret.get_secret_value()
    signature = sign_webhook(secret, body, int(time.time()) - age_seconds)
    return client.post("/payouts/webhook", data=body, headers={SIGNATURE_HEADER: signature})


def send_webhook(client, resource, **options):
    """Report resource, which is a Payout or a PayoutAccount."""
    if isinstance(resource, Payout):
        event = {"type": "payout.updated", "data": PayoutSchema().dump(resource)}
    else:
        event = {"type": "account.updated", "data": AccountSchema().dump(resource)}
    return post_signed_body(client, json.dumps(event).encode(), **options)
