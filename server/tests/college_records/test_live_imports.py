"""Imports under gunicorn's gevent worker."""

from concurrent.futures import ThreadPoolExecutor, wait
from contextlib import contextmanager
from itertools import count

import psutil
import pytest
import requests
from sqlalchemy import select, text

from homerow.college_records.models import ImportRun
from homerow.extensions import db
from homerow.grades.models import GradeSync
from tests.factories.college_records import create_grades_csv
from tests.support.responses import get_item_values
from tests.support.servers import run_concurrently

pytestmark = pytest.mark.usefixtures("stored_grades")

COUNT_BLOCKED_LOCKS = text(
    "SELECT count(*) FROM pg_locks"
    " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


@pytest.fixture
def post_grades(live_server, staff_headers):
    url = f"{live_server.url}/admin/imports/grades?confirmRemovals=true"
    return lambda content: requests.post(url, files={"file": content}, headers=staff_headers)


@contextmanager
def pause_import_before_commit(post_grades):
    """Block an upload at its last write, when it has already replaced the grades."""
    db.session.execute(select(GradeSync).with_for_update())
    with ThreadPoolExecutor() as executor:
        upload = executor.submit(post_grades, create_grades_csv(5))
        try:
            while not db.session.scalar(COUNT_BLOCKED_LOCKS):
                assert not wait([upload], timeout=0.05).done
            yield
        finally:
            db.session.rollback()


def test_student_reads_the_old_grades_until_the_import_commits(
    live_server, post_grades, get_grades, student_headers
):
    expected_body = get_grades().json

    with pause_import_before_commit(post_grades):
        response = requests.get(f"{live_server.url}/me/grades", headers=student_headers, timeout=30)

    assert response.json() == expected_body
    assert get_item_values(get_grades(), "score") == [64] * 5


def test_killed_worker_changes_nothing(live_server, post_grades, get_grades):
    expected_body = get_grades().json
    (worker,) = psutil.Process(live_server.process.pid).children()

    with pause_import_before_commit(post_grades):
        worker.kill()

    assert get_grades().json == expected_body
    assert db.session.scalars(select(ImportRun.outcome)).all() == ["unfinished"]


def test_concurrent_imports_leave_the_rows_of_one_file(post_grades, get_grades):
    scores = count(60)

    def post_distinct_grades():
        score = next(scores)
        return post_grades(create_grades_csv(500, score).replace(b"Test", b"Test %d" % score))

    responses = run_concurrently(post_distinct_grades, 3)

    assert [response.json()["removedCount"] for response in responses].count(500) == 2
    assert len(set(get_item_values(get_grades(), "score"))) == 1


def test_upload_may_exceed_the_json_body_limit(post_grades):
    assert post_grades(create_grades_csv(10_000)).status_code == 200


def test_upload_over_20_megabytes_returns_413(post_grades):
    assert post_grades(bytes(20 * 1024 * 1024 + 1)).status_code == 413
