from contextlib import contextmanager

from sqlalchemy import event

from nowtleft.database import db


@contextmanager
def record_statements():
    statements = []

    def record_statement(connection, cursor, statement, *_):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    yield statements
    event.remove(db.engine, "before_cursor_execute", record_statement)
