from collections.abc import Sequence
from hashlib import sha256
from uuid import UUID

from sqlalchemy import bindparam, select

from nowtleft.clock import get_now
from nowtleft.database import db
from nowtleft.errors import NotFoundError
from nowtleft.platform_keys.models import PlatformKey, Scope
from nowtleft.realtime.events import PLATFORM_NAMESPACE, disconnect_credential

IS_ACTIVE = PlatformKey.revoked_at.is_(None)
SELECT_ACTIVE_KEY = select(PlatformKey).where(
    PlatformKey.secret_hash == bindparam("secret_hash"), IS_ACTIVE
)


def hash_secret(secret: str) -> str:
    """A secret is long and random, so it needs neither a salt nor a slow hash."""
    return sha256(secret.encode(errors="replace")).hexdigest()


def create_platform_key(name: str, secret: str, scopes: list[Scope]) -> PlatformKey:
    key = PlatformKey(
        name=name, secret_hash=hash_secret(secret), scopes=scopes, created_at=get_now()
    )
    db.session.add(key)
    db.session.flush()
    return key


def list_platform_keys() -> Sequence[PlatformKey]:
    return db.session.scalars(select(PlatformKey).order_by(PlatformKey.created_at)).all()


def revoke_platform_key(key_id: UUID) -> PlatformKey:
    key = db.session.get(PlatformKey, key_id)
    if key is None:
        raise NotFoundError("platform key")
    key.revoked_at = key.revoked_at or get_now()
    disconnect_credential(key.id, PLATFORM_NAMESPACE)
    return key


def find_active_key(secret: str) -> PlatformKey | None:
    return db.session.scalar(SELECT_ACTIVE_KEY, {"secret_hash": hash_secret(secret)})


def filter_active_key_ids(key_ids: set[UUID]) -> set[UUID]:
    statement = select(PlatformKey.id).where(PlatformKey.id.in_(key_ids), IS_ACTIVE)
    return set(db.session.scalars(statement))
