from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import uuid4

import pytest
from flask.testing import FlaskClient

from homerow.attendance.models import AttendanceRecord
from homerow.check_ins.models import CheckIn
from homerow.core.clock import get_current_time
from tests.factories.attendance import CourseFactory
from tests.factories.content import EventFactory
from tests.support.times import get_offset_time


@dataclass
class SubmissionEndpoint:
    """Builds and posts valid submissions, by default from one guest device."""

    client: FlaskClient
    headers: dict
    path: str
    model: type
    default_fields: dict

    def create_body(self, **fields):
        return {
            "id": str(uuid4()),
            "studentId": "1234567",
            "recordedAt": get_current_time().isoformat(),
            **self.default_fields,
            **fields,
        }

    def post(self, headers=None, **fields):
        body = self.create_body(**fields)
        return self.client.post(self.path, json=body, headers=headers or self.headers)


@pytest.fixture(autouse=True)
def clock(time_machine):
    """Frozen at 12:00 on 1 June 2027 in college time, which is then UTC+1."""
    time_machine.move_to(datetime(2027, 6, 1, 11, tzinfo=UTC), tick=False)
    return time_machine


@pytest.fixture
def course():
    return CourseFactory(code="CS101", title="Programming")


@pytest.fixture
def event():
    return EventFactory(
        title="Careers fair",
        check_in_code="K7M4QX",
        start_at=get_offset_time(days=-2),
        end_at=get_offset_time(days=2),
    )


@pytest.fixture
def attendance_endpoint(client, guest_headers, course):
    fields = {"courseId": str(course.id)}
    return SubmissionEndpoint(client, guest_headers, "/attendance", AttendanceRecord, fields)


@pytest.fixture
def check_in_endpoint(client, guest_headers, event):
    fields = {"eventId": str(event.id), "checkInCode": event.check_in_code}
    return SubmissionEndpoint(client, guest_headers, "/checkins", CheckIn, fields)
