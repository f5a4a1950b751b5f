from datetime import timedelta

from sqlalchemy import func, select, update

from nowtleft.database import db, transaction
from nowtleft.mail.models import OutgoingEmail
from nowtleft.mail.outbox import Email, deliver_email, queue_email, retry_due_emails

EMAIL = Email(subject="New order", heading="New order", paragraphs=["1 × <b>Pie</b>"])


def queue_during_outage(mailer, **options):
    mailer.is_down = True
    with transaction():
        queue_email("chef@example.com", EMAIL, **options)
    mailer.is_down = False
    with transaction():
        db.session.execute(update(OutgoingEmail).values(next_attempt_at=func.now()))


def test_markup_stays_text_in_both_parts(mailer):
    with transaction():
        queue_email("chef@example.com", EMAIL)

    (message,) = mailer.messages
    assert "1 × <b>Pie</b>" in message.body
    assert "1 × &lt;b&gt;Pie&lt;/b&gt;" in message.html


def test_email_is_sent_once_after_an_outage(mailer):
    queue_during_outage(mailer)

    retry_due_emails()
    retry_due_emails()

    assert [message.recipients for message in mailer.messages] == [["chef@example.com"]]


def test_expired_email_is_not_sent(mailer):
    queue_during_outage(mailer, lifetime=timedelta(minutes=-1))

    retry_due_emails()

    assert mailer.messages == []


def test_task_that_runs_after_the_expiry_sends_nothing(mailer):
    queue_during_outage(mailer, lifetime=timedelta(minutes=-1))

    deliver_email(str(db.session.scalar(select(OutgoingEmail.id))))

    assert mailer.messages == []


def test_queued_content_is_not_readable_in_the_database(mailer):
    queue_during_outage(mailer)

    row = db.session.execute(select(OutgoingEmail.__table__)).one()

    assert "New order" not in str(row)
