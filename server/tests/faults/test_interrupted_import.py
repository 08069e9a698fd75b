"""A scheduled import is killed after it has replaced the rows, and before it commits."""

import os
import signal
from contextlib import contextmanager

import psutil
import pytest
import requests
from sqlalchemy import select, text

from homerow.college_records.models import ImportRun
from homerow.extensions import db
from homerow.grades.models import GradeSync
from tests.factories.accounts import create_student_user
from tests.factories.college_records import create_grades_csv
from tests.factories.content import ModuleFactory
from tests.faults.conditions import TIMEOUT_SECONDS, wait_for_blocked_backend, wait_until
from tests.faults.load import count_stored_ids, run_write_load
from tests.support.celery_processes import run_celery
from tests.support.times import get_offset_time

ROW_COUNT = 20
OLD_SCORE = 50
NEW_SCORE = 64


@pytest.fixture
def student():
    return create_student_user(student_id="1234567")


@pytest.fixture(autouse=True)
def stored_grades(live_server, student, staff_headers):
    ModuleFactory(code="CS101")
    requests.post(
        f"{live_server.url}/admin/imports/grades",
        files={"file": create_grades_csv(ROW_COUNT, OLD_SCORE)},
        headers=staff_headers,
        timeout=TIMEOUT_SECONDS,
    ).raise_for_status()


@pytest.fixture
def sync_environment(private_environment, tmp_path):
    """The environment of a running beat, whose export directory has new grades."""
    path = tmp_path / "grades.csv"
    path.write_bytes(create_grades_csv(ROW_COUNT, NEW_SCORE))
    modified_at = get_offset_time(minutes=-2).timestamp()
    os.utime(path, (modified_at, modified_at))
    environment = private_environment | {"COLLEGE_EXPORT_DIRECTORY": str(tmp_path)}
    with run_celery(environment, "beat"):
        yield environment


@pytest.fixture
def get_scores(live_server, student_headers):
    def request_scores():
        url = f"{live_server.url}/me/grades"
        response = requests.get(url, headers=student_headers, timeout=TIMEOUT_SECONDS)
        return [item["score"] for item in response.json()["items"]]

    return request_scores


def run_worker(environment):
    return run_celery(environment, "worker --queues maintenance --concurrency 1")


@contextmanager
def block_import(environment):
    """Start a sync before beat does, and enter once it waits to store the sync time."""
    with db.engine.begin() as connection:
        connection.execute(text(f"LOCK TABLE {GradeSync.__tablename__} IN EXCLUSIVE MODE"))
        with run_celery(environment, "call sync_export_directory --queue maintenance"):
            wait_for_blocked_backend("relation")
        yield


def list_sync_outcomes():
    statement = select(ImportRun.outcome).filter_by(source="sync").order_by(ImportRun.started_at)
    return db.session.scalars(statement).all()


def wait_for_applied_sync():
    wait_until(lambda: "applied" in list_sync_outcomes(), "an applied sync")


def test_import_is_repeated_after_its_pool_process_is_killed(
    live_server, sync_environment, get_scores
):
    with run_worker(sync_environment) as worker, run_write_load(live_server) as load:
        with block_import(sync_environment):
            (pool_process,) = psutil.Process(worker.pid).children()
            pool_process.kill()
        wait_for_applied_sync()

    assert list_sync_outcomes() == ["unfinished", "applied"]
    assert get_scores() == [NEW_SCORE] * ROW_COUNT
    assert (load.retried_errors, count_stored_ids()) == (set(), load.count_submitted_ids())


def test_old_grades_remain_until_a_new_worker_repeats_the_import(sync_environment, get_scores):
    with run_worker(sync_environment) as worker, block_import(sync_environment):
        os.killpg(worker.pid, signal.SIGKILL)
    scores_after_kill = get_scores()

    with run_worker(sync_environment):
        wait_for_applied_sync()

    assert list_sync_outcomes() == ["unfinished", "applied"]
    assert (scores_after_kill, get_scores()) == ([OLD_SCORE] * ROW_COUNT, [NEW_SCORE] * ROW_COUNT)
