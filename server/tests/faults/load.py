"""Concurrent devices that submit attendance and check-ins, and retry as the app does."""

from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from itertools import count
from threading import Event
from time import monotonic, sleep
from uuid import uuid4

import requests
from sqlalchemy import select, union_all

from homerow.attendance.models import AttendanceRecord
from homerow.check_ins.models import CheckIn
from homerow.core.clock import get_current_time
from homerow.extensions import db
from tests.factories.accounts import create_headers
from tests.factories.attendance import CourseFactory
from tests.factories.content import EventFactory
from tests.faults.conditions import TIMEOUT_SECONDS, wait_until
from tests.support.times import get_offset_time

THREADS_PER_PATH = 3
# Keeps the total of all threads below the limit of 10,000 writes a minute per address.
REQUEST_INTERVAL_SECONDS = 0.1
CONNECTION_ERROR = "connection_error"


def create_check_in_fields():
    event = EventFactory(start_at=get_offset_time(minutes=-5))
    return {"eventId": str(event.id), "checkInCode": event.check_in_code}


def create_submission_body(fields, student_id="1234567"):
    recorded_at = get_current_time().isoformat()
    return {"id": str(uuid4()), "studentId": student_id, "recordedAt": recorded_at, **fields}


def count_stored_ids():
    statement = union_all(select(AttendanceRecord.id), select(CheckIn.id))
    with db.engine.connect() as connection:
        return Counter(map(str, connection.scalars(statement)))


class WriteLoad:
    def __init__(self):
        self.student_ids = count(7_000_000)
        self.stop_requested = Event()
        self.final_statuses_by_id = {}
        self.retried_errors = set()

    def send_submissions(self, url, fields):
        while not self.stop_requested.is_set():
            body = create_submission_body(fields, str(next(self.student_ids)))
            self.final_statuses_by_id[body["id"]] = self.post_with_retries(url, body)

    def post_with_retries(self, url, body):
        headers = create_headers()
        deadline = monotonic() + TIMEOUT_SECONDS
        while monotonic() < deadline:
            sleep(REQUEST_INTERVAL_SECONDS)
            try:
                response = requests.post(url, json=body, headers=headers, timeout=TIMEOUT_SECONDS)
            except (requests.ConnectionError, requests.exceptions.ChunkedEncodingError):
                self.retried_errors.add(CONNECTION_ERROR)
                continue
            if response.status_code < 500:
                return response.status_code
            self.retried_errors.add(response.status_code)
        raise TimeoutError(f"url={url} still fails with one of {self.retried_errors}")

    def wait_for_responses(self, response_count=30):
        expected_count = len(self.final_statuses_by_id) + response_count
        wait_until(lambda: len(self.final_statuses_by_id) >= expected_count, "write responses")

    def get_final_statuses(self):
        return set(self.final_statuses_by_id.values())

    def count_submitted_ids(self):
        return Counter(self.final_statuses_by_id.keys())


@contextmanager
def run_write_load(server):
    """Yield a WriteLoad, which receives responses both before and after the block."""
    fields_by_path = {
        "/attendance": {"courseId": str(CourseFactory().id)},
        "/checkins": create_check_in_fields(),
    }
    load = WriteLoad()
    with ThreadPoolExecutor(THREADS_PER_PATH * len(fields_by_path)) as executor:
        futures = [
            executor.submit(load.send_submissions, server.url + path, fields)
            for path, fields in fields_by_path.items()
            for _ in range(THREADS_PER_PATH)
        ]
        try:
            load.wait_for_responses()
            yield load
            load.wait_for_responses()
        finally:
            load.stop_requested.set()
    for future in futures:
        future.result()
