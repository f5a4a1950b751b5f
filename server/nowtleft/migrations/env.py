"""Runs migrations on the application's engine. Use it through the flask db command."""

from alembic import context

from nowtleft.database import db

with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=db.metadata)
    with context.begin_transaction():
        context.execute("SET LOCAL statement_timeout = 0")
        context.run_migrations()
