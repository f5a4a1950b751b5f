from uuid import uuid4

import pytest
from flask import Flask
from flask_migrate import check, downgrade, upgrade
from sqlalchemy import inspect

from dev.databases import create_database, drop_database, replace_database_name
from nowtleft.database import db, init_database


@pytest.fixture
def empty_database(config):
    database_url = replace_database_name(config.database_url, f"nowtleft_test_{uuid4().hex[:8]}")
    app = Flask(__name__)
    init_database(app, config.model_copy(update={"database_url": database_url}))
    create_database(database_url)
    with app.app_context():
        yield
        db.engine.dispose()
    drop_database(database_url)


def get_table_names():
    return set(inspect(db.engine).get_table_names()) - {"alembic_version"}


def test_upgrade_from_empty_matches_the_models(empty_database):
    upgrade()

    check()
    assert get_table_names() == set(db.metadata.tables)


def test_downgrade_removes_every_table(empty_database):
    upgrade()

    downgrade(revision="base")

    assert get_table_names() == set()


def test_upgrade_works_after_a_downgrade(empty_database):
    upgrade()
    downgrade(revision="base")

    upgrade()

    assert get_table_names() == set(db.metadata.tables)
