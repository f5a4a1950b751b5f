"""The Payout-Signature header: t=<Unix time>,v1=<HMAC-SHA256 of "<t>.<body>">."""

import hmac
import re
import time

from nowtleft.payouts.provider import InvalidWebhookError

SIGNATURE_HEADER = "Payout-Signature"
TIMESTAMP_TOLERANCE_SECONDS = 300


def sign_webhook(secret: str, body: bytes, timestamp: int) -> str:
    digest = hmac.new(secret.encode(), f"{timestamp}.".encode() + body, "sha256").hexdigest()
    return f"t={timestamp},v1={digest}"


def verify_signature(secret: str, body: bytes, signature: str) -> None:
    match = re.fullmatch(r"t=([0-9]{1,12}),v1=[0-9a-f]{64}", signature)
    if not match or not hmac.compare_digest(signature, sign_webhook(secret, body, int(match[1]))):
        raise InvalidWebhookError(f"{SIGNATURE_HEADER} is missing or does not match the body.")
    if abs(time.time() - int(match[1])) > TIMESTAMP_TOLERANCE_SECONDS:
        raise InvalidWebhookError(
            f"t={match[1]} is more than {TIMESTAMP_TOLERANCE_SECONDS} seconds from the time here."
        )
