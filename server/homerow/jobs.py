"""Periodic jobs. APScheduler runs them without REDIS_URL, and Celery runs them with it."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, timedelta

from apscheduler.schedulers.gevent import GeventScheduler
from celery import Celery
from flask import Flask
from sqlalchemy.exc import OperationalError

from homerow.accounts.expiry import delete_expired_credentials
from homerow.attachments.operations import delete_unused_attachments
from homerow.college_records.previews import delete_expired_previews
from homerow.college_records.sync import sync_export_directory
from homerow.core.clock import get_current_time
from homerow.notifications.publishing import (
    delete_expired_entries,
    send_announcement_notices,
    send_day_before_notices,
)

# Allows for a difference between the clocks of beat and a worker.
MIN_TASK_LIFETIME = timedelta(seconds=10)


@dataclass(frozen=True)
class Job:
    """An idempotent function that commits its own work."""

    function: Callable[[], None]
    interval: timedelta
    queue: str


JOBS = [
    Job(send_announcement_notices, timedelta(seconds=1), "notifications"),
    Job(send_day_before_notices, timedelta(minutes=1), "notifications"),
    Job(sync_export_directory, timedelta(seconds=30), "maintenance"),
    Job(delete_expired_credentials, timedelta(minutes=10), "maintenance"),
    Job(delete_expired_previews, timedelta(minutes=10), "maintenance"),
    Job(delete_expired_entries, timedelta(hours=1), "maintenance"),
    Job(delete_unused_attachments, timedelta(hours=1), "maintenance"),
]


def run_job(app: Flask, job: Job) -> None:
    with app.app_context():
        try:
            job.function()
        except OperationalError as error:
            # The next run repeats the work, so an outage needs no traceback every second.
            app.logger.error("Database unavailable in %s: %s", job.function.__name__, error.orig)


def start_scheduler(app: Flask) -> None:
    scheduler = GeventScheduler(timezone=UTC)
    for job in JOBS:
        scheduler.add_job(
            run_job,
            "interval",
            args=[app, job],
            name=job.function.__name__,
            seconds=job.interval.total_seconds(),
            next_run_time=get_current_time(),
            max_instances=1,
            coalesce=True,
            misfire_grace_time=None,
        )
    scheduler.start()


def create_celery(app: Flask) -> Celery:
    if not app.config["REDIS_URL"]:
        raise SystemExit("Setting REDIS_URL: Required by Celery.")
    celery = Celery("homerow", broker=app.config["REDIS_URL"])
    celery.conf.update(
        task_queues={job.queue: {"routing_key": job.queue} for job in JOBS},
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        worker_prefetch_multiplier=1,
        broker_connection_max_retries=None,
        # The jobs keep their state in the database, so beat needs no schedule file.
        beat_scheduler="celery.beat:Scheduler",
    )
    for job in JOBS:
        register_task(celery, app, job)
    return celery


def register_task(celery: Celery, app: Flask, job: Job) -> None:
    @celery.task(name=job.function.__name__, queue=job.queue, shared=False)
    def run_task() -> None:
        run_job(app, job)

    # A run expires when the next is due, so a busy or stopped worker has no backlog to execute.
    lifetime = max(job.interval, MIN_TASK_LIFETIME)
    celery.add_periodic_task(job.interval, run_task.s(), expires=lifetime.total_seconds())
