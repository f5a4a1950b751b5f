from uuid import uuid4

import pytest
from flask import Flask
from flask_migrate import check, downgrade, upgrade
from sqlalchemy import inspect, text

from dev.databases import create_database, drop_database, replace_database_name
from nowtleft.database import db, init_database, transaction


@pytest.fixture
def empty_database(config):
    database_url = replace_database_name(config.database_url, f"nowtleft_test_{uuid4().hex[:8]}")
    app = Flask(__name__)
    init_database(app, config.model_copy(update={"database_url": database_url}))
    create_database(database_url)
    with app.app_context():
        yield
        db.session.remove()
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


@transaction()
def insert_vendor_with_photo(verification_status, position):
    """Use SQL, since the models describe only the latest revision."""
    statement = """
        WITH vendor AS (
            INSERT INTO vendors (
                id, email, verification_status, payout_status, has_activated_payouts,
                payout_account_version, bank_details_version, notify_new_orders, notify_arrivals,
                notify_messages, notify_sound, notify_unseen_by_email, notify_statements_by_email,
                created_at
            )
            VALUES (
                gen_random_uuid(), 'chef@example.com', :verification_status, 'none', false,
                0, 0, true, true, true, true, true, true, now()
            )
            RETURNING id
        )
        INSERT INTO verification_photos (id, vendor_id, position, taken_at)
        SELECT gen_random_uuid(), id, :position, now() FROM vendor
    """
    db.session.execute(
        text(statement), {"verification_status": verification_status, "position": position}
    )


@pytest.mark.parametrize(
    ("verification_status", "expected_positions"), [("approved", (2, 2)), ("pending", (2, None))]
)
def test_revision_0002_approves_only_the_photos_of_approved_vendors(
    empty_database, verification_status, expected_positions
):
    upgrade(revision="0001")
    insert_vendor_with_photo(verification_status, position=2)

    upgrade(revision="0002")

    statement = text("SELECT position, approved_position FROM verification_photos")
    assert db.session.execute(statement).all() == [expected_positions]


def test_downgrade_of_revision_0002_keeps_a_photo_that_is_only_approved(empty_database):
    upgrade(revision="0002")
    insert_vendor_with_photo("approved", position=None)
    with transaction():
        db.session.execute(text("UPDATE verification_photos SET approved_position = 2"))

    downgrade(revision="0001")

    assert db.session.scalars(text("SELECT position FROM verification_photos")).all() == [12]
