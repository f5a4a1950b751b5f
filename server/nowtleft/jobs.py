"""Celery set-up, periodic job registration and task queueing."""

import logging
from collections.abc import Callable, Iterable
from datetime import timedelta
from time import monotonic
from typing import Any
from uuid import UUID

from celery import Celery, Task, shared_task
from flask import Flask, current_app
from kombu.exceptions import OperationalError
from redis import RedisError

from nowtleft.circuit_breaker import CircuitBreaker
from nowtleft.config import Config
from nowtleft.database import call_after_commit
from nowtleft.services import get_services

TASK_TIME_LIMIT_SECONDS = 600
RUN_TIME_LIMIT = timedelta(minutes=4)

DEFAULT_QUEUE = "jobs"
QUEUES_BY_TASK_PATTERN = {
    "nowtleft.mail.*": "mail",
    "nowtleft.payouts.*": "payouts",
    "nowtleft.statements.attempts.send_payout": "payouts",
    "nowtleft.statements.tasks.send_pending_payouts": "payouts",
}
"""A task that waits for another company's server has its own queue, so that it delays no other."""

broker_circuit = CircuitBreaker("queueing a task", (OperationalError, RedisError))

periodic_job_intervals: dict[str, timedelta] = {}

logger = logging.getLogger(__name__)


def periodic_job(interval: timedelta) -> Callable[[Callable[[], None]], "Task[[], None]"]:
    """Register a task that runs every interval. It must be idempotent and catch up by itself."""

    def register_job(function: Callable[[], None]) -> "Task[[], None]":
        task_name = f"{function.__module__}.{function.__name__}"
        periodic_job_intervals[task_name] = interval
        return shared_task(name=task_name)(function)

    return register_job


def process_each(function: Callable[[UUID], object], row_ids: Iterable[UUID]) -> None:
    """A row that fails, or is not reached within RUN_TIME_LIMIT, is left for the next run."""
    deadline = monotonic() + RUN_TIME_LIMIT.total_seconds()
    for row_id in row_ids:
        if monotonic() > deadline:
            return
        try:
            function(row_id)
        except Exception:
            logger.exception("%s failed for id=%s", function.__name__, row_id)


def init_celery(app: Flask, config: Config) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        broker_url=config.redis_url,
        broker_transport_options={
            "global_keyprefix": f"{config.redis_namespace}:",
            "socket_timeout": 2,
            "socket_connect_timeout": 2,
            "max_retries": 0,
        },
        broker_connection_max_retries=None,
        task_default_queue=DEFAULT_QUEUE,
        task_queues={
            name: {"exchange": name, "routing_key": name}
            for name in {DEFAULT_QUEUE, *QUEUES_BY_TASK_PATTERN.values()}
        },
        task_routes={pattern: {"queue": name} for pattern, name in QUEUES_BY_TASK_PATTERN.items()},
        task_publish_retry=False,
        task_ignore_result=True,
        task_soft_time_limit=TASK_TIME_LIMIT_SECONDS,
        worker_cancel_long_running_tasks_on_connection_loss=True,
        worker_enable_remote_control=False,
        worker_prefetch_multiplier=1,
        beat_schedule={
            task_name: {
                "task": task_name,
                "schedule": interval,
                "options": {"expires": interval.total_seconds()},
            }
            for task_name, interval in periodic_job_intervals.items()
        },
    )
    celery.set_default()
    app.extensions["celery"] = celery


def get_celery() -> Celery:
    celery: Celery = current_app.extensions["celery"]
    return celery


def send_task(task_name: str, arguments: tuple[str, ...]) -> None:
    broker_circuit.call(lambda: get_celery().tasks[task_name].apply_async(arguments))


def enqueue_task(task: "Task[Any, Any]", *arguments: str) -> None:
    """Queue task after the commit. It is lost if Redis is down, so a periodic job must catch up."""
    call_after_commit(lambda: get_services().send_task(task.name, arguments))
