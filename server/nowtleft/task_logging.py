"""Logs each Celery task under the id of the request that queued it, or else under its own id."""

import logging
from typing import Any

from celery import signals

from nowtleft.logs import request_id

logger = logging.getLogger(__name__)


def attach_request_id(headers: dict[str, Any], **_: Any) -> None:
    headers["request_id"] = request_id.get() or headers["id"]


def log_queued_task(headers: dict[str, Any], **_: Any) -> None:
    fields = {"requestId": headers["request_id"], "task": headers["task"]}
    logger.info("task queued", extra={"fields": fields})


def start_task(task: Any, **_: Any) -> None:
    request_id.set(task.request.get("request_id"))


def log_finished_task(task: Any, state: str, **_: Any) -> None:
    logger.info("task finished", extra={"fields": {"task": task.name, "state": state}})
    request_id.set(None)


def keep_logging_configuration(**_: Any) -> None:
    """Celery replaces the root logger's handlers unless setup_logging has a receiver."""


def init_task_logging() -> None:
    signals.setup_logging.connect(keep_logging_configuration)
    signals.before_task_publish.connect(attach_request_id)
    signals.after_task_publish.connect(log_queued_task)
    signals.task_prerun.connect(start_task)
    signals.task_postrun.connect(log_finished_task)
