from datetime import timedelta

from sqlalchemy import delete

from nowtleft.auth.models import AuthSession, EmailCode
from nowtleft.auth.sessions import IS_UNEXPIRED
from nowtleft.clock import get_now
from nowtleft.database import db, transaction
from nowtleft.jobs import periodic_job


@periodic_job(timedelta(minutes=10))
def delete_expired_credentials() -> None:
    with transaction():
        db.session.execute(delete(EmailCode).where(EmailCode.expires_at <= get_now()))
        db.session.execute(delete(AuthSession).where(~IS_UNEXPIRED))
