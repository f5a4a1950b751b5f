from sqlalchemy import text

from nowtleft.database import db


def wait_until_blocking_another_transaction():
    statement = text(
        "SELECT 1 FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    )
    for _ in range(1000):
        if db.session.scalar(statement):
            return
        db.session.execute(text("SELECT pg_sleep(0.01)"))
    raise TimeoutError("no transaction waited for this one's lock")
