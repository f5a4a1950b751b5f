"""Runs jobs and tasks in the current process, so that the caller can wait for them."""

from contextvars import ContextVar

from nowtleft.jobs import get_celery, periodic_job_intervals, send_task
from nowtleft.mail.outbox import deliver_email

is_running_inline = ContextVar("is_running_inline", default=False)


def run_task_inline(task_name: str, arguments: tuple[str, ...] = ()) -> None:
    get_celery().tasks[task_name](*arguments)


def send_or_run_task(task_name: str, arguments: tuple[str, ...]) -> None:
    """Mail is always delivered inline, so that it is in the inbox when the request returns."""
    if is_running_inline.get() or task_name == deliver_email.name:
        run_task_inline(task_name, arguments)
    else:
        send_task(task_name, arguments)


def run_periodic_jobs() -> None:
    """Run every periodic job once, and each task that the jobs queue."""
    token = is_running_inline.set(True)
    try:
        for task_name in periodic_job_intervals:
            run_task_inline(task_name)
    finally:
        is_running_inline.reset(token)
