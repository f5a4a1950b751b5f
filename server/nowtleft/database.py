"""The SQLAlchemy session, the model base class and the transaction boundary."""

import enum
import logging
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import datetime
from pathlib import Path
from time import monotonic
from typing import Any, ClassVar, cast
from uuid import UUID, uuid4

import psycopg
from flask import Flask
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import DateTime, Enum, MetaData, Text, make_url
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.exc import InvalidatePoolError
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column
from sqlalchemy.pool import ConnectionPoolEntry

from nowtleft.config import Config

MIGRATIONS_DIRECTORY = Path(__file__).parent / "migrations"

SESSION_OPTIONS = (
    "-c timezone=UTC -c statement_timeout=15s -c lock_timeout=10s "
    "-c idle_in_transaction_session_timeout=60s"
)
POOL_TIMEOUT_SECONDS = 10
PING_AFTER_IDLE_SECONDS = 1

logger = logging.getLogger(__name__)


def create_enum_type(enum_class: type[enum.Enum]) -> Enum:
    """Return a VARCHAR column type that stores the values of enum_class."""
    return Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


class Model(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        enum.StrEnum: create_enum_type(enum.StrEnum),
    }

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)


db = SQLAlchemy(metadata=Model.metadata, session_options={"expire_on_commit": False})


def record_checkin_time(_connection: object, pool_entry: ConnectionPoolEntry) -> None:
    pool_entry.info["checked_in_at"] = monotonic()


def ping_idle_connection(
    connection: psycopg.Connection[Any], pool_entry: ConnectionPoolEntry, _proxy: object
) -> None:
    """Replace a connection that a restart closed. pool_pre_ping would also ping busy ones."""
    if monotonic() - pool_entry.info.get("checked_in_at", monotonic()) > PING_AFTER_IDLE_SECONDS:
        try:
            db.engine.dialect.do_ping(cast(DBAPIConnection, connection))
        except psycopg.Error as error:
            raise InvalidatePoolError from error


def init_database(app: Flask, config: Config) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = make_url(config.database_url).set(
        drivername="postgresql+psycopg"
    )
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "pool_size": config.database_pool_size,
        "max_overflow": 0,
        "hide_parameters": True,
        "pool_timeout": POOL_TIMEOUT_SECONDS,
        "pool_events": [(record_checkin_time, "checkin"), (ping_idle_connection, "checkout")],
        "connect_args": {
            "options": SESSION_OPTIONS,
            "connect_timeout": 5,
            # These two end a connection to a host that vanished without closing it.
            "keepalives_idle": 10,
            "tcp_user_timeout": 20_000,
        },
    }
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))


@contextmanager
def transaction() -> Iterator[None]:
    """Commit the session on exit, or roll it back on an exception. Also usable as a decorator."""
    after_commit: list[Callable[[], object]] = []
    after_rollback: list[Callable[[], object]] = []
    db.session.info.update(after_commit=after_commit, after_rollback=after_rollback, events=[])
    try:
        yield
        db.session.commit()
    except BaseException:
        db.session.rollback()
        run_callbacks(after_rollback)
        raise
    run_callbacks(after_commit)


def release_connection() -> None:
    """Return the connection to the pool before slow work. Call it outside transaction()."""
    db.session.commit()


def call_after_commit(callback: Callable[[], object]) -> None:
    db.session.info["after_commit"].append(callback)


def call_after_rollback(callback: Callable[[], object]) -> None:
    db.session.info["after_rollback"].append(callback)


def run_callbacks(callbacks: list[Callable[[], object]]) -> None:
    """Run every callback. A failure is logged, because the transaction's outcome is final."""
    for callback in callbacks:
        try:
            callback()
        except Exception:
            logger.exception("transaction callback failed")
