import pytest
from sqlalchemy import func, select

from dev.databases import execute_on_server
from nowtleft import circuit_breaker, database
from nowtleft.circuit_breaker import CircuitBreaker
from nowtleft.database import db
from nowtleft.jobs import get_celery


def raise_timeout():
    raise TimeoutError


def test_circuit_skips_calls_after_a_failure():
    circuit = CircuitBreaker("example", (TimeoutError,))
    calls = []
    circuit.call(raise_timeout)

    circuit.call(lambda: calls.append(1))

    assert calls == []


def test_circuit_closes_after_a_successful_trial(monkeypatch):
    circuit = CircuitBreaker("example", (TimeoutError,))
    calls = []
    circuit.call(raise_timeout)
    retry_time = circuit.open_until
    monkeypatch.setattr(circuit_breaker, "monotonic", lambda: retry_time)

    circuit.call(lambda: calls.append(1))
    circuit.call(lambda: calls.append(2))

    assert calls == [1, 2]


def test_idle_connection_that_the_server_closed_is_replaced(config, monkeypatch):
    monkeypatch.setattr(database, "PING_AFTER_IDLE_SECONDS", 0)
    db.session.close()
    db.engine.dispose()
    backend_id = db.session.scalar(select(func.pg_backend_pid()))
    db.session.close()
    execute_on_server(config.database_url, f"SELECT pg_terminate_backend({backend_id}, 10000)")

    assert db.session.scalar(select(func.pg_backend_pid())) != backend_id


@pytest.mark.parametrize(
    ("task_name", "expected_queue"),
    [
        ("nowtleft.mail.outbox.deliver_email", "mail"),
        ("nowtleft.payouts.tasks.refresh_payout_account", "payouts"),
        ("nowtleft.statements.attempts.send_payout", "payouts"),
        ("nowtleft.statements.tasks.send_pending_payouts", "payouts"),
        ("nowtleft.statements.tasks.issue_due_statements", "jobs"),
        ("nowtleft.orders.tasks.mark_no_shows", "jobs"),
    ],
)
def test_task_is_routed_to_its_queue(task_name, expected_queue):
    celery = get_celery()

    assert (
        celery.amqp.router.route({}, celery.tasks[task_name].name)["queue"].name == expected_queue
    )
