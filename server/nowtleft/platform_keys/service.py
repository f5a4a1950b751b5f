from hashlib import sha256
from uuid import UUID

from sqlalchemy import select

from nowtleft.clock import get_now
from nowtleft.database import db
from nowtleft.platform_keys.models import PlatformKey, Scope

IS_ACTIVE = PlatformKey.revoked_at.is_(None)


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


def find_active_key(secret: str) -> PlatformKey | None:
    statement = select(PlatformKey).where(PlatformKey.secret_hash == hash_secret(secret), IS_ACTIVE)
    return db.session.scalar(statement)


def filter_active_key_ids(key_ids: set[UUID]) -> set[UUID]:
    statement = select(PlatformKey.id).where(PlatformKey.id.in_(key_ids), IS_ACTIVE)
    return set(db.session.scalars(statement))
