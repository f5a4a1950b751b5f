"""Receives development mail in place of an SMTP server."""

import json
from typing import cast

from flask_mail import Message

from dev.store import get_redis, get_redis_key
from nowtleft.clock import get_now

INBOX_KEY = "inbox"
INBOX_CAPACITY = 1000


def add_to_inbox(message: Message) -> None:
    email = {
        "to": message.recipients[0],
        "subject": message.subject,
        "body": message.body,
        "html": message.html,
        "sentAt": get_now().isoformat(),
    }
    get_redis().lpush(get_redis_key(INBOX_KEY), json.dumps(email))
    get_redis().ltrim(get_redis_key(INBOX_KEY), 0, INBOX_CAPACITY - 1)


def list_inbox(recipient: str | None) -> list[dict[str, str]]:
    """Return the mail to recipient, or all mail when it is None, newest first."""
    entries = cast(list[str], get_redis().lrange(get_redis_key(INBOX_KEY), 0, -1))
    return [email for email in map(json.loads, entries) if recipient in (None, email["to"])]
