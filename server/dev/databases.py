"""Creates and drops databases on the PostgreSQL server that a URL names."""

from contextlib import suppress

import psycopg
from psycopg import sql
from sqlalchemy import make_url


def execute_on_server(database_url: str, statement: str) -> None:
    """Execute statement, with {} replaced by the URL's database name, outside that database."""
    url = make_url(database_url)
    server_url = url.set(drivername="postgresql", database="postgres")
    with psycopg.connect(
        server_url.render_as_string(hide_password=False), autocommit=True
    ) as connection:
        connection.execute(sql.SQL(statement).format(sql.Identifier(url.database or "")))


def create_database(database_url: str) -> None:
    with suppress(psycopg.errors.DuplicateDatabase):
        execute_on_server(database_url, "CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")


def drop_database(database_url: str) -> None:
    execute_on_server(database_url, "DROP DATABASE IF EXISTS {} WITH (FORCE)")


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)
