"""Auth sessions and their bearer tokens. They expire by real time, not by the business clock."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from flask_jwt_extended import create_access_token
from sqlalchemy import any_, bindparam, delete, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm.exc import StaleDataError

from nowtleft.auth.models import AuthSession
from nowtleft.database import db
from nowtleft.errors import UnauthenticatedError
from nowtleft.realtime.events import VENDOR_NAMESPACE, disconnect_credential
from nowtleft.vendors.models import Vendor

TOKEN_LIFETIME = timedelta(days=30)

IS_UNEXPIRED = AuthSession.expires_at > func.now()
SELECT_ACTIVE_SESSION = select(AuthSession).where(AuthSession.id == bindparam("id"), IS_UNEXPIRED)


@dataclass(frozen=True)
class Authentication:
    token: str
    vendor: Vendor


def start_session(vendor: Vendor) -> Authentication:
    auth_session = AuthSession(vendor=vendor)
    db.session.add(auth_session)
    return issue_token(auth_session)


def issue_token(auth_session: AuthSession) -> Authentication:
    """Extend auth_session by TOKEN_LIFETIME and return a token that expires with it."""
    auth_session.expires_at = datetime.now(UTC) + TOKEN_LIFETIME
    try:
        db.session.flush()
    except StaleDataError:
        # A concurrent request revoked the session after this one was authenticated.
        raise UnauthenticatedError from None
    token = create_access_token(str(auth_session.id), expires_delta=TOKEN_LIFETIME)
    return Authentication(token, auth_session.vendor)


def revoke_session(auth_session: AuthSession) -> None:
    db.session.delete(auth_session)
    disconnect_credential(auth_session.id, VENDOR_NAMESPACE)


def revoke_sessions(vendor: Vendor, kept_session: AuthSession | None = None) -> None:
    statement = delete(AuthSession).where(AuthSession.vendor_id == vendor.id)
    if kept_session:
        statement = statement.where(AuthSession.id != kept_session.id)
    for session_id in db.session.scalars(statement.returning(AuthSession.id)):
        disconnect_credential(session_id, VENDOR_NAMESPACE)


def find_active_session(session_id: UUID) -> AuthSession | None:
    return db.session.scalar(SELECT_ACTIVE_SESSION, {"id": session_id})


def filter_active_session_ids(session_ids: set[UUID]) -> set[UUID]:
    id_array = literal(list(session_ids), ARRAY(AuthSession.id.type))
    statement = select(AuthSession.id).where(AuthSession.id == any_(id_array), IS_UNEXPIRED)
    return set(db.session.scalars(statement))
