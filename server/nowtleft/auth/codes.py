"""One-time email codes.

A code is checked and consumed in separate transactions, so that a wrong attempt stays counted
when its request is refused, and a correct code stays usable when its action is refused.
"""

from datetime import timedelta
from hmac import compare_digest
from secrets import randbelow
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from nowtleft.auth.address_limits import CODE_REQUEST_LIMIT
from nowtleft.auth.models import EmailCode
from nowtleft.clock import get_now
from nowtleft.database import db, transaction
from nowtleft.errors import FieldError
from nowtleft.mail.outbox import Email, queue_email
from nowtleft.signing import calculate_keyed_hash

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
CODE_LIFETIME = timedelta(minutes=CODE_LIFETIME_MINUTES)
MAXIMUM_WRONG_ATTEMPTS = 5

VOID_CODE_MESSAGE = "That code has expired or been used. Ask for a new one."


def hash_code(email: str, code: str) -> str:
    return calculate_keyed_hash("email-code", email, code)


def send_code(email: str) -> None:
    """Email a new code, which replaces any earlier one for the address."""
    CODE_REQUEST_LIMIT.count_attempt(email)
    code = str(randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    statement = insert(EmailCode).values(
        email=email,
        code_hash=hash_code(email, code),
        wrong_attempt_count=0,
        expires_at=get_now() + CODE_LIFETIME,
    )
    db.session.execute(
        statement.on_conflict_do_update(index_elements=["email"], set_=statement.excluded)
    )
    queue_email(email, create_code_email(code), CODE_LIFETIME)


def create_code_email(code: str) -> Email:
    return Email(
        subject=f"{code} is your Nowtleft code",
        heading="Here's your code",
        paragraphs=[
            f"Enter it in the Nowtleft app. It works once, for {CODE_LIFETIME_MINUTES} minutes."
        ],
        highlight=code,
        footnote="We'll never ring or message you for it. "
        "If you didn't ask for a code, you can ignore this email.",
    )


def check_code(email: str, code: str) -> UUID:
    """Return the id to pass to consume_code. Call it outside a transaction."""
    with transaction():
        email_code = db.session.scalar(
            select(EmailCode)
            .where(EmailCode.email == email, EmailCode.expires_at > get_now())
            .with_for_update()
        )
        if email_code is None:
            raise FieldError("code", VOID_CODE_MESSAGE)
        if email_code.wrong_attempt_count < MAXIMUM_WRONG_ATTEMPTS:
            if compare_digest(email_code.code_hash, hash_code(email, code)):
                return email_code.id
            email_code.wrong_attempt_count += 1
    if email_code.wrong_attempt_count < MAXIMUM_WRONG_ATTEMPTS:
        raise FieldError("code", "That code isn't right. Check our newest email and try again.")
    raise FieldError("code", "Too many wrong tries. Ask for a new code.")


def consume_code(code_id: UUID) -> None:
    """Delete a checked code. Of concurrent requests with the same code, only one succeeds."""
    statement = delete(EmailCode).where(EmailCode.id == code_id).returning(EmailCode.id)
    if db.session.scalar(statement) is None:
        raise FieldError("code", VOID_CODE_MESSAGE)
