"""The mail outbox: an email commits with the change that caused it and is retried until sent."""

import logging
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from celery import shared_task
from flask import render_template
from flask_mail import Message
from sqlalchemy import delete, func, select

from nowtleft.database import db, transaction
from nowtleft.jobs import enqueue_task, periodic_job
from nowtleft.mail.encryption import decrypt_content, encrypt_content
from nowtleft.mail.models import OutgoingEmail
from nowtleft.services import get_services

SMTP_TIME_LIMIT_SECONDS = 20
"""Bounds a whole attempt, which the socket timeout does not."""

DEFAULT_EMAIL_LIFETIME = timedelta(days=3)
FIRST_RETRY_DELAY = timedelta(seconds=30)
MAXIMUM_RETRY_DOUBLINGS = 6

IS_EXPIRED = OutgoingEmail.expires_at <= func.now()
IS_DUE = (OutgoingEmail.next_attempt_at <= func.now()) & ~IS_EXPIRED

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Email:
    """Every field is plain text. The layout shows highlight, such as a code, in large type."""

    subject: str
    heading: str
    paragraphs: Sequence[str]
    highlight: str | None = None
    footnote: str | None = None


def queue_email(recipient: str, email: Email, lifetime: timedelta = DEFAULT_EMAIL_LIFETIME) -> None:
    outgoing_email = OutgoingEmail(
        recipient=recipient,
        encrypted_content=encrypt_content(
            subject=" ".join(email.subject.split()),
            text_body=render_template("mail/email.txt", email=email),
            html_body=render_template("mail/email.html", email=email),
        ),
        expires_at=datetime.now(UTC) + lifetime,
    )
    db.session.add(outgoing_email)
    db.session.flush()
    enqueue_task(deliver_email, str(outgoing_email.id))


@shared_task(soft_time_limit=SMTP_TIME_LIMIT_SECONDS)
def deliver_email(email_id: str) -> None:
    with transaction():
        email = db.session.scalar(
            select(OutgoingEmail)
            .where(OutgoingEmail.id == UUID(email_id), IS_DUE)
            .with_for_update(skip_locked=True)
        )
        if email is not None:
            attempt_delivery(email)


def attempt_delivery(email: OutgoingEmail) -> None:
    try:
        subject, text_body, html_body = decrypt_content(email.encrypted_content)
        get_services().send_mail(Message(subject, [email.recipient], text_body, html_body))
    except Exception as error:
        # An SMTP error's text can contain the recipient, so only its type is logged.
        logger.warning("delivery of email_id=%s failed with %s", email.id, type(error).__name__)
        retry_delay = FIRST_RETRY_DELAY * 2 ** min(email.attempt_count, MAXIMUM_RETRY_DOUBLINGS)
        email.next_attempt_at = datetime.now(UTC) + retry_delay
        email.attempt_count += 1
    else:
        db.session.delete(email)


@periodic_job(timedelta(seconds=30))
def retry_due_emails() -> None:
    with transaction():
        db.session.execute(delete(OutgoingEmail).where(IS_EXPIRED))
        for email_id in db.session.scalars(select(OutgoingEmail.id).where(IS_DUE)):
            enqueue_task(deliver_email, str(email_id))
