import json
import time

import requests

from dev.payout_provider.state import Record
from nowtleft.config import get_config
from nowtleft.payouts.webhook_signatures import SIGNATURE_HEADER, sign_webhook

WEBHOOK_TIMEOUT_SECONDS = 30


def send_webhook(event_type: str, data: Record) -> None:
    config = get_config()
    body = json.dumps({"type": event_type, "data": data}).encode()
    secret = config.payout_provider_secret.get_secret_value()
    requests.post(
        f"{config.public_url}/payouts/webhook",
        data=body,
        headers={
            "Content-Type": "application/json",
            SIGNATURE_HEADER: sign_webhook(secret, body, int(time.time())),
        },
        timeout=WEBHOOK_TIMEOUT_SECONDS,
    ).raise_for_status()
